import { createGround, createGroundShadow, createHedge } from '@/artwork/drawings/scenery/ground';
import { createBackdrop, createSparkles } from '@/artwork/drawings/scenery/sky';
import { parseScaledCopies } from '@/artwork/drawings/scenery/storybook';
import { createBiped } from '@/artwork/engine/characters/biped';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { createFreeform } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';
import { PEEKLEY, PIPISTREL, ROCIO, SOOTSY, SPINDLE } from './characters';
import { BUBBLING_CAULDRON } from './props';
import { createOrbWeb, createPatchPumpkin, CURLY_TREE } from './scenery';

const { butter, forest, lilac, orange, white } = COLORS;

export const BREWING_DRAWING: Drawing = {
  sky: createBackdrop(['#241a4a', '#54348e', '#c283bc', '#f9bc9c', '#f9bc9c']),
  stars: createSparkles({
    points: '50,50,16 40,560,14 960,520,14 900,700,18 250,760,10 740,770,12',
    color: butter,
  }),
  web: { parts: createOrbWeb({ color: lilac, ringCount: 3 }), offset: [1000, 0], scale: 1.2 },
  hills: createGround({
    ridge: '-40,1040! 220,1000 560,1050 820,1000 1040,1030!',
    color: '#61449a',
  }),
  trees: {
    shape: CURLY_TREE,
    fill: '#241a42',
    copies: [{ offset: [20, 1160] }, { offset: [984, 1160], isFlipped: true }],
  },
  lawn: createGround({ ridge: '-40,1150! 500,1120 1040,1150!', color: '#7fa468' }),
  steam: {
    shape: [
      { center: [500, 366], radius: [410, 320], lobeCount: 13, lobeDepth: 0.09 },
      { tube: '520,620,240 570,780,100 510,920,60 530,1090,110' },
    ],
    fill: '#e9f7b8',
    shadowWidth: 12,
  },
  bubbles: {
    shape: { center: [0, 0], radius: 20 },
    fill: '#b4e05c',
    markings: { glint: { shape: { dots: '7,-7,5' }, fill: white } },
    copies: parseScaledCopies(
      '440,750,1.1 660,740,0.8 610,880,1 110,600,0.9 760,680,1.1 850,110,0.7',
    ),
  },
  thread: { line: '920,100 920,540', stroke: lilac, width: 3 },
  spider: { parts: createFreeform(SPINDLE), offset: [910, 640], scale: 0.38 },
  bat: { parts: createFreeform(PIPISTREL), offset: [150, 200], rotation: -18, scale: 0.5 },
  ghost: {
    parts: createFreeform(PEEKLEY),
    offset: [800, 1010],
    rotation: -8,
    scale: 0.74,
    isFlipped: true,
  },
  shadows: [
    createGroundShadow({ center: [260, 1276], radius: 110 }),
    createGroundShadow({ center: [530, 1284], radius: 140 }),
    createGroundShadow({ center: [810, 1286], radius: 120 }),
  ],
  witch: { parts: createBiped(ROCIO), offset: [240, 1274], scale: 1.1, isFlipped: true },
  cauldron: { parts: BUBBLING_CAULDRON.drawing, offset: [530, 1286], scale: 1.05 },
  cat: { parts: createFreeform(SOOTSY), offset: [820, 1282], scale: 0.72, isFlipped: true },
  hedge: createHedge({
    ridge: '-40,1320! 500,1316 1040,1320!',
    color: '#241a42',
    backColor: forest,
    leafScale: 0.42,
  }),
  lanterns: {
    parts: createPatchPumpkin({ color: orange, isCarved: true }),
    copies: parseScaledCopies('76,1392,0.95 930,1394,0.8'),
  },
};
