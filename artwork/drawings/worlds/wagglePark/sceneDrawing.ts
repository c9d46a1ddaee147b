import { createGround, createGroundShadow, createHedge } from '@/artwork/drawings/scenery/ground';
import {
  createCloudGroup,
  createFlowerBed,
  createPennantString,
  createShadeTree,
  createShrubRow,
} from '@/artwork/drawings/scenery/parkland';
import { createBackdrop, createBrushStreaks } from '@/artwork/drawings/scenery/sky';
import { createBiped } from '@/artwork/engine/characters/biped';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { createFreeform } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';
import { TANGELO, TIBBET, TOGGLE, TRILLO, VIVETTE, WONTON, ZAIRE, ZIGZAG } from './characters';
import { createParkSkyline } from './parkLawn';
import { BISCUIT_CAKE, PET_WAGON } from './props';

const { coral, green, pink, teal, white, yellow } = COLORS;

export const PET_PARADE_DRAWING: Drawing = {
  backdrop: createBackdrop(['#9ed8ee', '#d9f1f6', '#fdf6dc', '#fdf6dc']),
  streaks: createBrushStreaks({
    seed: 'pet parade',
    count: 8,
    top: 40,
    bottom: 600,
    color: white,
    opacity: 0.35,
  }),
  clouds: createCloudGroup({ points: '70,420,220 960,470,200', color: white }),
  pennants: [
    createPennantString({
      wire: '-10,130 150,84 300,-10',
      count: 5,
      colors: [coral, yellow, teal],
    }),
    createPennantString({
      wire: '700,-10 850,84 1010,130',
      count: 5,
      colors: [yellow, coral, teal],
    }),
  ],
  skyline: createParkSkyline({ baseY: 1040, color: '#b7d8e6' }),
  shrubs: createShrubRow({ y: 870, color: '#5ba87c' }),
  farLawn: createGround({ ridge: '-40,920! 400,884 1040,910!', color: '#82bd68' }),
  trees: [
    { parts: createShadeTree('#4f9d6c'), offset: [24, 940], scale: 1.05 },
    { parts: createShadeTree('#6fb062'), offset: [980, 930] },
  ],
  dalmatian: { parts: createFreeform(ZIGZAG), offset: [180, 952], scale: 0.82 },
  cake: { parts: BISCUIT_CAKE.drawing, offset: [440, 924], scale: 0.78 },
  pug: { parts: createFreeform(WONTON), offset: [650, 932], scale: 0.7, isFlipped: true },
  poodle: { parts: createFreeform(VIVETTE), offset: [866, 972], scale: 0.72, isFlipped: true },
  nearLawn: createGround({ ridge: '-40,1040! 500,1016 1040,1050!', color: '#acd47c' }),
  shadows: [
    createGroundShadow({ center: [210, 1282], radius: 180 }),
    createGroundShadow({ center: [540, 1286], radius: 80 }),
    createGroundShadow({ center: [790, 1288], radius: 140 }),
  ],
  kitten: { parts: createFreeform(TIBBET), offset: [130, 1192], scale: 0.6 },
  goldfish: { parts: createFreeform(TANGELO), offset: [300, 1186], scale: 0.52 },
  wagon: { parts: PET_WAGON.drawing, offset: [208, 1280], scale: 0.82 },
  boy: { parts: createBiped(ZAIRE), offset: [536, 1288], scale: 0.86 },
  dachshund: { parts: createFreeform(TOGGLE), offset: [796, 1288], scale: 0.7 },
  budgie: { parts: createFreeform(TRILLO), offset: [752, 1192], scale: 0.36 },
  hedge: createHedge({
    ridge: '-40,1318! 500,1314 1040,1318!',
    color: '#245c4b',
    backColor: '#5ba87c',
    leafScale: 0.4,
  }),
  flowers: createFlowerBed({
    points: '44,1410,110 110,1416,84 890,1416,84 956,1410,110',
    colors: [pink, yellow, white, coral],
    stemColor: green,
  }),
};
