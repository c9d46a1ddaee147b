import { createGround, createGroundShadow, createPebbles } from '@/artwork/drawings/scenery/ground';
import {
  createBubbles,
  createCoral,
  createKelp,
  createSmallFish,
  STARFISH,
} from '@/artwork/drawings/scenery/reef';
import { createBackdrop, createBrushStreaks } from '@/artwork/drawings/scenery/sky';
import { createBiped } from '@/artwork/engine/characters/biped';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { createFreeform } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';
import { mapRange, type Transform } from '@/artwork/engine/core/geometry';
import { CLACKETY, FATHOM, MARISOL, NOODLE, PADDLE, WIBBLE } from './characters';

const { butter, coral, pink, rose, tan, teal, white, yellow } = COLORS;

const WAVE_POSITIONS = mapRange(11, (index): Transform => ({ offset: [index * 100, 0] }));

export const UNDER_THE_SEA_DRAWING: Drawing = {
  backdrop: createBackdrop([
    '#5fbdd0',
    '#a9e0e0',
    '#e0f5ee',
    '#d9f3ec',
    '#86d0d2',
    '#3fa3b8',
    '#3fa3b8',
  ]),
  upperCurrent: createBrushStreaks({
    seed: 'upper current',
    count: 14,
    top: 60,
    bottom: 400,
    color: white,
    opacity: 0.22,
  }),
  lowerCurrent: createBrushStreaks({
    seed: 'lower current',
    count: 12,
    top: 880,
    bottom: 1120,
    color: white,
    opacity: 0.2,
  }),
  sunbeams: {
    shape: [
      '120,-10! 220,-10! 60,900! -80,900!',
      '400,-10! 470,-10! 440,900! 280,900!',
      '680,-10! 790,-10! 900,900! 700,900!',
    ],
    fill: '#e4f7f0',
    edgeBlur: 30,
    opacity: 0.4,
  },
  waves: { shape: { center: [0, 0], radius: [62, 40] }, fill: '#3f9fbf', copies: WAVE_POSITIONS },
  foam: { shape: { center: [-50, -12], radius: [60, 34] }, fill: white, copies: WAVE_POSITIONS },
  whale: { parts: createFreeform(FATHOM), offset: [400, 432], rotation: -6, scale: 1.01 },
  turtle: {
    parts: createFreeform(PADDLE),
    offset: [830, 300],
    rotation: 12,
    scale: 0.66,
    isFlipped: true,
  },
  upperShoal: {
    offset: [840, 366],
    rotation: 6,
    scale: 0.72,
    isFlipped: true,
    parts: {
      yellowFish: {
        parts: createSmallFish(yellow),
        copies: [{ offset: [110, 2] }, { offset: [-4, -42] }, { offset: [-116, -4] }],
      },
      pinkFish: { parts: createSmallFish(rose), offset: [0, 44] },
    },
  },
  largeJellyfish: { parts: createFreeform(WIBBLE), offset: [108, 520], rotation: -12, scale: 0.48 },
  smallJellyfish: {
    parts: createFreeform({ ...WIBBLE, color: pink, expression: 'smile' }),
    offset: [912, 590],
    rotation: 12,
    scale: 0.33,
  },
  lowerShoal: {
    parts: createSmallFish(butter),
    offset: [470, 1004],
    rotation: -8,
    scale: 0.56,
    copies: [{}, { offset: [70, 92] }, { offset: [-48, 112] }],
  },
  bubbles: createBubbles(
    '660,190,14 684,140,9 662,104,7 70,320,13 48,270,8 96,620,10 560,970,12 580,926,7',
  ),
  farKelp: {
    parts: createKelp('#74c6bb'),
    copies: [
      { offset: [40, 1240], scale: 1.4 },
      { offset: [960, 1240], scale: 1.3, isFlipped: true },
    ],
  },
  reef: createGround({
    ridge: '-40,1130! 140,1100 380,1170 640,1140 860,1090 1040,1130!',
    color: '#4aa9b6',
  }),
  farCoral: {
    parts: createCoral('#6dc0c6'),
    copies: [
      { offset: [400, 1240], rotation: -6, scale: 0.6 },
      { offset: [590, 1240], rotation: 8, scale: 0.7 },
    ],
  },
  nearKelp: {
    parts: createKelp(teal),
    copies: [
      { offset: [-4, 1300], rotation: 4, scale: 1.2 },
      { offset: [1000, 1300], rotation: -3, scale: 1.2 },
    ],
  },
  sand: createGround({
    ridge: '-40,1230! 240,1216 560,1236 820,1212 1040,1226!',
    color: '#f8dfa9',
  }),
  pebbles: createPebbles({
    seed: 'pebbles',
    count: 44,
    area: { x: 0, y: 1244, width: 1000, height: 54 },
    color: tan,
  }),
  shadows: [
    createGroundShadow({ center: [750, 1256], radius: 150 }),
    createGroundShadow({ center: [476, 1284], radius: 80 }),
  ],
  mermaid: { parts: createBiped(MARISOL), offset: [250, 1228], rotation: 8, scale: 0.98 },
  octopus: { parts: createFreeform(NOODLE), offset: [772, 1260], scale: 0.98, isFlipped: true },
  crab: { parts: createFreeform(CLACKETY), offset: [470, 1282], scale: 0.62 },
  nearCoral: [
    { parts: createCoral(coral), offset: [60, 1410], rotation: 8 },
    { parts: createCoral(yellow), offset: [950, 1420], rotation: -8, scale: 0.95 },
  ],
  rocks: {
    shape: ['-30,1420! 30,1352 130,1366 170,1420!', '840,1420! 900,1368 990,1356 1040,1420!'],
    fill: '#377f9b',
    highlightWidth: 10,
  },
  starfish: { parts: STARFISH, offset: [150, 1366], rotation: 14 },
};
