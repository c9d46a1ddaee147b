import {
  createGround,
  createGroundShadow,
  createHedge,
  createPebbles,
} from '@/artwork/drawings/scenery/ground';
import { createBackdrop, createBrushStreaks } from '@/artwork/drawings/scenery/sky';
import { createBiped } from '@/artwork/engine/characters/biped';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { createFreeform } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';
import { parseSpline } from '@/artwork/engine/characters/splines';
import { getItem } from '@/artwork/engine/core/random';
import { THRUM, TOTE, VERBENA, WHORL, WICKLET, WISTERIA, YESENIA, ZEPHYRINE } from './characters';
import {
  createCloverHead,
  createDaisyHead,
  createGrassBlades,
  createTallPlant,
  createTulipHead,
} from './flora';
import { BERRY_CUPCAKE, TOADSTOOL_SEAT } from './props';

const { green, pink, rose, white } = COLORS;

const STEM_COLOR = '#4a9a66';
const FLOWER_HEADS = [
  createDaisyHead(white),
  createTulipHead(rose),
  createDaisyHead(pink),
  createCloverHead(STEM_COLOR),
];

export const BUG_PICNIC_DRAWING: Drawing = {
  backdrop: createBackdrop(['#fde9b0', '#fff6dc', '#e9f5d6', '#d5eec6']),
  streaks: createBrushStreaks({
    seed: 'bug picnic',
    count: 8,
    top: 30,
    bottom: 640,
    color: white,
    opacity: 0.5,
  }),
  farGrass: createGrassBlades({ baseY: 1120, height: 380, color: '#c9e5b0' }),
  nearGrass: createGrassBlades({ baseY: 1130, height: 220, color: '#98cd94' }),
  plants: parseSpline('60,1120,680 130,1120,430 950,1120,690 964,1120,450').map(
    ({ point, size }, index) => ({
      parts: createTallPlant({
        height: size,
        stemColor: STEM_COLOR,
        head: getItem(FLOWER_HEADS, index),
      }),
      offset: point,
      isFlipped: index > 1,
    }),
  ),
  flightTrail: {
    line: '250,60 400,40 520,66 560,36 524,20 520,56 740,50',
    stroke: '#d99a2e',
    width: 5,
    dashArray: '4 16',
  },
  butterfly: { parts: createFreeform(WISTERIA), offset: [150, 214], rotation: -16, scale: 0.52 },
  bee: {
    parts: createFreeform(THRUM),
    offset: [880, 222],
    rotation: -8,
    scale: 0.54,
    isFlipped: true,
  },
  dragonfly: { parts: createFreeform(ZEPHYRINE), offset: [740, 890], rotation: 14, scale: 0.58 },
  firefly: { parts: createFreeform(WICKLET), offset: [300, 870], scale: 0.52 },
  ground: createGround({ ridge: '-40,1110! 500,1080 1040,1110!', color: '#cfa678' }),
  pebbles: createPebbles({
    seed: 'bug picnic',
    count: 36,
    area: { x: 0, y: 1130, width: 1000, height: 170 },
    color: '#b5845e',
  }),
  toadstool: { parts: TOADSTOOL_SEAT.drawing, offset: [520, 1170], scale: 0.95 },
  cupcake: { parts: BERRY_CUPCAKE.drawing, offset: [520, 988], scale: 0.85 },
  ant: { parts: createFreeform(TOTE), offset: [844, 1150], scale: 0.66, isFlipped: true },
  shadows: [
    createGroundShadow({ center: [140, 1284], radius: 90 }),
    createGroundShadow({ center: [440, 1296], radius: 100 }),
    createGroundShadow({ center: [730, 1300], radius: 110 }),
  ],
  gardener: { parts: createBiped(YESENIA), offset: [136, 1282], scale: 1.1 },
  ladybug: { parts: createFreeform(VERBENA), offset: [430, 1296], scale: 0.56 },
  snail: { parts: createFreeform(WHORL), offset: [716, 1300], scale: 0.6, isFlipped: true },
  hedge: createHedge({
    ridge: '-40,1322! 500,1318 1040,1322!',
    color: '#245243',
    backColor: STEM_COLOR,
    leafScale: 0.38,
  }),
  clovers: {
    parts: createCloverHead(green),
    copies: [
      { offset: [50, 1360], rotation: 14, scale: 0.7 },
      { offset: [944, 1330], rotation: -16 },
    ],
  },
};
