import {
  CRANE_WITH_SIGN,
  DIRT_PILE,
  DISTANT_BUILDING,
  TRAFFIC_CONE,
} from '@/artwork/drawings/scenery/buildingSite';
import { createGround, createGroundShadow, createPebbles } from '@/artwork/drawings/scenery/ground';
import { createCake, createConfetti, createGift } from '@/artwork/drawings/scenery/party';
import { CLOUD, createBackdrop, createBrushStreaks } from '@/artwork/drawings/scenery/sky';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { createFreeform } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';
import { GRAVEL, SWIRL, TRUNDLE } from './characters';

const { red, teal, white, yellow } = COLORS;

export const DIG_IT_DRAWING: Drawing = {
  backdrop: createBackdrop(['#b5e0ee', '#dff2f0', '#fff3dc']),
  haze: createBrushStreaks({
    seed: 'haze',
    count: 18,
    top: 0,
    bottom: 860,
    color: white,
    opacity: 0.35,
  }),
  clouds: {
    shape: CLOUD,
    fill: white,
    copies: [
      { offset: [900, 180], scale: 0.85 },
      { offset: [260, 170], scale: 0.6 },
    ],
  },
  skyline: {
    parts: DISTANT_BUILDING,
    copies: [
      { offset: [110, 820] },
      { offset: [240, 770], scale: 0.92 },
      { offset: [420, 850], scale: 1.08 },
      { offset: [560, 790], scale: 0.92 },
      { offset: [680, 840] },
      { offset: [860, 780], scale: 1.08 },
    ],
  },
  crane: { parts: CRANE_WITH_SIGN },
  hill: createGround({ ridge: '-40,1040! 200,1020 480,966 720,932 1040,950!', color: '#dcab74' }),
  mixerShadow: createGroundShadow({ center: [690, 962], radius: 120 }),
  mixer: { parts: createFreeform(SWIRL), offset: [694, 962], scale: 0.6, isFlipped: true },
  ground: createGround({ ridge: '-40,1130! 300,1110 640,1090 1040,1110!', color: '#efc88e' }),
  pebbles: createPebbles({
    seed: 'pebbles',
    count: 70,
    area: { x: 0, y: 1134, width: 1000, height: 166 },
    color: '#cf9c62',
  }),
  dirtPile: { parts: DIRT_PILE, offset: [500, 1190] },
  shadows: [
    createGroundShadow({ center: [190, 1188], radius: 170 }),
    createGroundShadow({ center: [770, 1284], radius: 190 }),
  ],
  excavator: { parts: createFreeform(TRUNDLE), offset: [266, 1184], scale: 1.14 },
  confetti: createConfetti({
    seed: 'confetti',
    count: 16,
    area: { x: 366, y: 1020, width: 74, height: 110 },
  }),
  dumpTruck: {
    parts: createFreeform({ ...GRAVEL, heldItem: createCake({ color: teal, candleCount: 2 }) }),
    offset: [762, 1284],
    scale: 0.94,
    isFlipped: true,
  },
  road: createGround({
    ridge: '-40,1286! 500,1282 1040,1286!',
    color: '#41435c',
    highlightWidth: 0,
  }),
  roadMarking: { line: '-10,1300 1010,1300', stroke: yellow, width: 5, dashArray: '36 28' },
  cones: {
    parts: TRAFFIC_CONE,
    copies: [
      { offset: [80, 1376], scale: 1.1 },
      { offset: [450, 1270], scale: 0.8 },
      { offset: [930, 1384], scale: 0.9 },
    ],
  },
  gifts: [
    { parts: createGift(teal), offset: [230, 1278], scale: 0.75 },
    { parts: createGift(red), offset: [300, 1279], scale: 0.55 },
  ],
};
