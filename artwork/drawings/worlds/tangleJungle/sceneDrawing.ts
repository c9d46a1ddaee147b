import { createGround, createGroundShadow, createHedge } from '@/artwork/drawings/scenery/ground';
import { createBackdrop } from '@/artwork/drawings/scenery/sky';
import { createBiped } from '@/artwork/engine/characters/biped';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { createFreeform } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';
import { LOQUAT, MARACA, MASALA, MOSEY, OKRA } from './characters';
import { BONGO_DRAWING, createJungleBlooms, createJungleFoliage, JUNGLE_BOUGH } from './scenery';

const { coral, lime, yellow } = COLORS;

const LEAF_COLORS = ['#2f9068', '#7dc060', '#237058', '#4fae74'];

export const JUNGLE_JAM_DRAWING: Drawing = {
  air: createBackdrop(['#123830', '#17483c', '#2f8064', '#9fd08a', '#9fd08a']),
  sunbeams: {
    shape: ['380,-10! 450,-10! 330,1200! 120,1200!', '560,-10! 640,-10! 880,1200! 620,1200!'],
    fill: lime,
    opacity: 0.07,
  },
  undergrowth: createJungleFoliage({
    spline: '40,1150 500,1170 960,1150',
    count: 10,
    colors: ['#4a9c70'],
    scale: 1.1,
  }),
  floor: createGround({ ridge: '-40,1130! 260,1120 620,1136 1040,1120!', color: '#c4d67c' }),
  frame: createJungleFoliage({
    spline: '1060,1240 1070,700 1050,160 860,-70 500,-120 140,-70 -50,160 -70,700 -60,1240',
    count: 40,
    colors: LEAF_COLORS,
    scale: 0.68,
  }),
  bough: { parts: JUNGLE_BOUGH, offset: [500, 716], stretch: [1, 0.7] },
  toucan: { parts: createFreeform(MARACA), offset: [96, 708], scale: 0.46 },
  sloth: { parts: createFreeform(MOSEY), offset: [800, 716], scale: 0.68, isFlipped: true },
  shadows: [
    createGroundShadow({ center: [490, 1282], radius: 130 }),
    createGroundShadow({ center: [190, 1278], radius: 130 }),
    createGroundShadow({ center: [800, 1278], radius: 100 }),
  ],
  gorilla: {
    parts: createFreeform({ ...OKRA, expression: 'laugh' }),
    offset: [500, 1196],
    scale: 1.08,
    isFlipped: true,
  },
  bongos: { parts: BONGO_DRAWING, offset: [510, 1282], scale: 0.9 },
  tiger: { parts: createFreeform(MASALA), offset: [196, 1274], scale: 0.88 },
  monkey: { parts: createBiped(LOQUAT), offset: [796, 1278], scale: 0.88, isFlipped: true },
  verge: createHedge({
    ridge: '-40,1320! 500,1314 1040,1320!',
    color: '#12362e',
    backColor: '#2f9068',
    leafScale: 0.5,
  }),
  blooms: createJungleBlooms({ points: '96,104,56 936,170,46 60,1336,48', color: coral }),
  smallBlooms: createJungleBlooms({
    points: '176,54,32 866,70,38 940,1340,42 956,520,30',
    color: yellow,
  }),
};
