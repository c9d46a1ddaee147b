import { createGround, createGroundShadow, createHedge } from '@/artwork/drawings/scenery/ground';
import { createFern } from '@/artwork/drawings/scenery/plants';
import { CLOUD, createBackdrop, createBrushStreaks } from '@/artwork/drawings/scenery/sky';
import { createBiped } from '@/artwork/engine/characters/biped';
import type { Drawing, Part } from '@/artwork/engine/characters/drawing';
import { createFreeform } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';
import { LUMO, MOPANE, NASRA, NUDGE } from './characters';
import { createAcacia, createTussock, SAFARI_TRUCK_DRAWING } from './scenery';

const { cream, white } = COLORS;

export const SAFARI_RIDE_DRAWING: Drawing = {
  air: createBackdrop(['#fff3d8', '#fde8c2', '#f9c08e', '#ef8f6c', '#ef8f6c']),
  streaks: createBrushStreaks({
    seed: 'safari ride',
    count: 12,
    top: 600,
    bottom: 1000,
    color: cream,
    opacity: 0.3,
  }),
  sun: { shape: { center: [540, 930], radius: 310 }, fill: '#fff2cc' },
  clouds: {
    shape: CLOUD,
    fill: white,
    copies: [
      { offset: [30, 400], scale: 0.9 },
      { offset: [970, 520], scale: 0.9, isFlipped: true },
    ],
  },
  boughs: {
    offset: [500, 0],
    copies: [{}, { isFlipped: true }],
    parts: {
      fronds: ['#728f4a', '#a3b05c', '#4f7a48'].map((color, index): Part => ({
        parts: createFern(color),
        offset: [-520, -20],
        rotation: 88 + index * 30,
        scale: 0.9 - index * 0.06,
      })),
    },
  },
  hills: createGround({
    ridge: '-40,1030! 140,1000 400,1050 680,1040 880,996 1040,1020!',
    color: '#cf7a5c',
    highlightWidth: 0,
  }),
  trees: {
    parts: createAcacia({ color: '#728f4a', trunkColor: '#6f4632' }),
    copies: [
      { offset: [940, 1120], scale: 1.3, isFlipped: true },
      { offset: [10, 1110], scale: 0.7 },
    ],
  },
  plain: createGround({ ridge: '-40,1100! 300,1090 640,1104 1040,1092!', color: '#d5c56e' }),
  track: { shape: '-20,1210! 500,1196 1020,1206! 1020,1330! -20,1330!', fill: '#efcf94' },
  shadow: createGroundShadow({ center: [490, 1282], radius: 400 }),
  giraffe: { parts: createFreeform(MOPANE), offset: [232, 1186], scale: 1.22 },
  lion: { parts: createFreeform(LUMO), offset: [412, 1124], scale: 0.74 },
  ranger: {
    parts: createBiped({ ...NASRA, heldItem: undefined }),
    offset: [604, 1130],
    scale: 0.92,
  },
  truck: { parts: SAFARI_TRUCK_DRAWING, offset: [490, 1280], stretch: [1.14, 1.05] },
  meerkat: { parts: createFreeform(NUDGE), offset: [830, 1044], scale: 0.56 },
  tussocks: {
    parts: createTussock({ color: '#4c5f34', seedColor: cream }),
    copies: [{ offset: [24, 1330] }, { offset: [976, 1330], isFlipped: true }],
  },
  verge: createHedge({
    ridge: '-40,1320! 500,1314 1040,1320!',
    color: '#4c5f34',
    backColor: '#728f4a',
    leafScale: 0.45,
  }),
};
