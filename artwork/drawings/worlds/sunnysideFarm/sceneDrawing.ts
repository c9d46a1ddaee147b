import { createPartyHat } from '@/artwork/drawings/accessories/hats';
import { createGround, createGroundShadow, createHedge } from '@/artwork/drawings/scenery/ground';
import { CLOUD, createBackdrop } from '@/artwork/drawings/scenery/sky';
import { createBiped } from '@/artwork/engine/characters/biped';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { createFreeform } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';
import { BOBBIN, BUTTERMILK, CAYENNE, CHUGWELL, DABBLE, DUMPLING } from './characters';
import {
  createCropField,
  createRailFence,
  DISTANT_BARN,
  SMILING_SUN,
  TALL_SUNFLOWER,
} from './farmScenery';
import { PRODUCE_WAGON } from './props';

const { green, red, white } = COLORS;

export const HAYRIDE_DRAWING: Drawing = {
  sky: createBackdrop(['#b2e0f0', '#e9f7f2', '#fff3cf', '#fff3cf']),
  sun: { parts: SMILING_SUN, offset: [910, 84], scale: 0.7 },
  clouds: {
    shape: CLOUD,
    fill: white,
    copies: [
      { offset: [70, 110] },
      { offset: [40, 520], scale: 0.8 },
      { offset: [960, 480], scale: 0.7 },
    ],
  },
  barn: { parts: DISTANT_BARN, offset: [880, 812], scale: 0.68 },
  farField: createCropField({
    ridge: '-40,790! 240,790 640,850 1040,860!',
    color: '#f0d478',
    slant: 700,
  }),
  nearField: createCropField({
    ridge: '-40,960! 400,900 800,810 1040,790!',
    color: '#86bf78',
    slant: -700,
  }),
  lawn: createGround({ ridge: '-40,1050! 500,1040 1040,1050!', color: '#acd37a' }),
  fence: createRailFence({ baseY: 1070, color: '#d9ac78' }),
  track: { shape: '-20,1120! 500,1110 1020,1120! 1020,1214! 500,1206 -20,1214!', fill: '#efd7a0' },
  shadows: [
    createGroundShadow({ center: [250, 1172], radius: 220 }),
    createGroundShadow({ center: [730, 1172], radius: 230 }),
    createGroundShadow({ center: [230, 1298], radius: 80 }),
    createGroundShadow({ center: [520, 1298], radius: 50 }),
  ],
  cow: {
    parts: createFreeform({ ...BUTTERMILK, hat: createPartyHat(red) }),
    offset: [290, 1040],
    scale: 0.92,
  },
  pig: { parts: createBiped(DUMPLING), offset: [150, 1030], scale: 0.78 },
  wagon: { parts: PRODUCE_WAGON.drawing, offset: [250, 1172], scale: 1.3 },
  tractor: { parts: createFreeform(CHUGWELL), offset: [740, 1172], scale: 1.08 },
  hen: { parts: createFreeform(CAYENNE), offset: [676, 784], scale: 0.44 },
  sheep: { parts: createFreeform(BOBBIN), offset: [230, 1298], scale: 0.56 },
  duckling: { parts: createFreeform(DABBLE), offset: [520, 1296], scale: 0.46 },
  hedge: createHedge({
    ridge: '-40,1320! 500,1316 1040,1320!',
    color: '#2a6244',
    backColor: green,
    leafScale: 0.45,
  }),
  sunflowers: {
    parts: TALL_SUNFLOWER,
    copies: [
      { offset: [56, 1540], scale: 0.72 },
      { offset: [944, 1530], scale: 0.75 },
      { offset: [866, 1500], scale: 0.45 },
    ],
  },
};
