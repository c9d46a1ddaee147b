import { createTeacup, POURING_TEAPOT } from '@/artwork/drawings/accessories/heldItems';
import { createGround, createGroundShadow, createHedge } from '@/artwork/drawings/scenery/ground';
import { createCake, createStringLights, PICNIC_TABLE } from '@/artwork/drawings/scenery/party';
import { createGrass, createMushroom } from '@/artwork/drawings/scenery/plants';
import { createBackdrop } from '@/artwork/drawings/scenery/sky';
import { BIRCH_TRUNK, FIR_TREE } from '@/artwork/drawings/scenery/trees';
import { AUTUMN_WREATH } from '@/artwork/drawings/scenery/wreath';
import { createBiped } from '@/artwork/engine/characters/biped';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { createFreeform } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';
import { BURR, CRUMPET, DAMSON, OATCAKE, SORREL } from './characters';

const { butter, forest, mint, orange, red, rose, tan } = COLORS;

export const WOODLAND_TEA_DRAWING: Drawing = {
  backdrop: createBackdrop(['#1f463d', '#28584a', '#2f6853']),
  glow: { shape: { center: [500, 1020], radius: [400, 220] }, fill: '#4a8463', edgeBlur: 30 },
  firs: {
    shape: FIR_TREE,
    fill: '#235043',
    outset: 3,
    copies: [
      { offset: [150, 1100], scale: 1.2 },
      { offset: [340, 1100], scale: 0.92 },
      { offset: [670, 1090], scale: 0.95 },
      { offset: [860, 1100], scale: 1.2 },
    ],
  },
  birches: {
    parts: BIRCH_TRUNK,
    copies: [{ offset: [14, 1140] }, { offset: [987, 1140], isFlipped: true }],
  },
  lawn: createGround({ ridge: '-40,1090! 240,1100 600,1086 1040,1094!', color: '#8fb46e' }),
  grass: createGrass({
    color: '#5d8f58',
    offsets: [
      [90, 1230],
      [300, 1250],
      [720, 1250],
      [920, 1160],
    ],
  }),
  wreath: { parts: AUTUMN_WREATH, offset: [500, 400] },
  branch: { shape: { tube: '975,214,24 900,196,18 826,200,10' }, fill: '#d9bf9c' },
  owl: { parts: createFreeform(DAMSON), offset: [890, 190], scale: 0.5, isFlipped: true },
  lights: createStringLights({ wire: '40,712 500,792 960,712', bulbCount: 17 }),
  shadows: [
    createGroundShadow({ center: [500, 1276], radius: 220, color: forest }),
    createGroundShadow({ center: [186, 1266], radius: 90, color: forest }),
    createGroundShadow({ center: [822, 1264], radius: 90, color: forest }),
  ],
  bear: { parts: createBiped(OATCAKE), offset: [500, 1200], scale: 0.98 },
  table: { parts: PICNIC_TABLE, offset: [500, 1270] },
  cake: { parts: createCake({ color: rose, candleCount: 5 }), offset: [524, 1156], scale: 0.74 },
  leftCup: { parts: createTeacup(butter), offset: [406, 1160], scale: 0.85 },
  rightCup: { parts: createTeacup(mint), offset: [616, 1160], scale: 0.85 },
  teaStream: { line: '412,1082 420,1100 421,1124', stroke: tan, width: 5 },
  fox: {
    parts: createBiped({ ...SORREL, heldItem: POURING_TEAPOT }),
    offset: [188, 1264],
    scale: 0.95,
  },
  rabbit: { parts: createBiped(CRUMPET), offset: [826, 1262], isFlipped: true },
  hedge: createHedge({
    ridge: '-40,1314! 240,1310 500,1308 800,1310 1040,1312!',
    color: '#21493f',
    backColor: '#4c8a62',
    leafScale: 0.55,
  }),
  mushrooms: [
    { parts: createMushroom(red), offset: [76, 1388], rotation: -6, scale: 0.95 },
    { parts: createMushroom(orange), offset: [146, 1392], rotation: 10, scale: 0.55 },
  ],
  hedgehog: { parts: createFreeform(BURR), offset: [908, 1386], scale: 0.48, isFlipped: true },
};
