import { createGround, createPebbles } from '@/artwork/drawings/scenery/ground';
import { createCloudGroup, createPicketFence } from '@/artwork/drawings/scenery/parkland';
import { createFern, createLeaf } from '@/artwork/drawings/scenery/plants';
import { createBackdrop } from '@/artwork/drawings/scenery/sky';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { createFace } from '@/artwork/engine/characters/face';
import { COLORS, getHighlightColor, getShadowColor } from '@/artwork/engine/characters/palette';
import type { Shape } from '@/artwork/engine/characters/shapes';
import type { Setting } from '@/artwork/engine/characters/world';
import { mapRange } from '@/artwork/engine/core/geometry';
import { createGrassBlades } from './flora';

const { butter, cream, green, orange, pink, white, yellow } = COLORS;

interface BedPalette {
  skyGradient: string[];
  sun: string;
  fence: string;
  shrubs: string;
  turf: string;
  soil: string;
}

const CARROT_PLANT: Drawing = {
  tops: {
    parts: createFern('#4a9a66'),
    copies: [
      { rotation: -6, scale: 0.75 },
      { rotation: 4, scale: 0.62, isFlipped: true },
    ],
  },
  root: {
    shape: { tube: '0,30,74 4,130,54 -4,270,8' },
    fill: orange,
    shadowWidth: 11,
    markings: {
      creases: {
        line: ['-36,50 -6,54', '36,96 8,98', '-26,146 0,148', '22,190 4,192'],
        stroke: '#c55f2c',
        width: 4,
      },
    },
  },
};

const RADISH: Drawing = {
  leaves: {
    parts: createLeaf(green),
    offset: [0, -34],
    copies: [{ rotation: -26 }, { rotation: 22, scale: 0.9 }],
  },
  root: {
    shape: [{ center: [0, 0], radius: 40 }, { tube: '0,26,26 2,56,8 12,84,3' }],
    fill: '#dd4668',
    shadowWidth: 7,
    markings: { tip: { shape: { center: [2, 62], radius: 36 }, fill: cream, edgeBlur: 4 } },
  },
};

const EARTHWORM: Drawing = {
  body: { shape: { tube: '-50,70,18 -8,56,26 -18,10,28 0,-34,36' }, fill: pink, shadowWidth: 5 },
  features: {
    parts: createFace({ expression: 'smile', eyeDistance: 44 }),
    offset: [1, -36],
    scale: 0.32,
  },
};

function createVegetableBed(palette: BedPalette): Drawing {
  return {
    backdrop: createBackdrop(palette.skyGradient),
    sunRays: {
      line: '0,-92 0,-122',
      stroke: palette.sun,
      width: 10,
      offset: [110, 110],
      copies: mapRange(12, (index) => ({ rotation: index * 30 })),
    },
    sun: { shape: { center: [110, 110], radius: 70 }, fill: palette.sun, highlightWidth: 10 },
    clouds: createCloudGroup({ points: '890,150,240 60,380,180', color: white }),
    fence: { ...createPicketFence({ baseY: 800, color: palette.fence }), scale: 2.4 },
    grass: createGrassBlades({ baseY: 800, height: 170, color: palette.shrubs }),
    soil: createGround({ ridge: '-40,800! 1040,800!', color: palette.soil, highlightWidth: 0 }),
    subsoil: createGround({
      ridge: '-40,1340! 240,1366 560,1352 1040,1364!',
      color: getShadowColor(palette.soil),
      highlightWidth: 0,
    }),
    stones: [20, 860].map((x) =>
      createPebbles({
        seed: `soil ${x}`,
        count: 26,
        area: { x, y: 880, width: 120, height: 500 },
        color: getHighlightColor(palette.soil, 0.25),
      }),
    ),
    turf: {
      shape: [
        '-40,776! 500,762 1040,776! 1040,840! -40,840!',
        ...mapRange(21, (index): Shape => ({ center: [index * 50, 838], radius: [28, 22] })),
      ],
      fill: palette.turf,
      shadowWidth: 8,
    },
    carrots: {
      parts: CARROT_PLANT,
      copies: [
        { offset: [62, 812], rotation: -3 },
        { offset: [942, 816], rotation: 3, scale: 0.9, isFlipped: true },
      ],
    },
    radish: { parts: RADISH, offset: [916, 1256], rotation: 12 },
    worm: { parts: EARTHWORM, offset: [100, 1230], scale: 1.25 },
  };
}

export const VEGETABLE_BED: Setting = {
  id: 'clover-vegetable-bed',
  textAreas: [{ box: { x: 165, y: 896, width: 670, height: 436 } }],
  backdrops: [
    {
      name: 'Noon',
      swatch: ['#9fd8ee', '#5a3a30'],
      colors: { envelope: '#5a3a30', liner: '#e2f3f6', accent: '#f0853a', tint: '#edf6f6' },
      inks: [{ titleColor: butter, bodyColor: cream }],
      drawing: createVegetableBed({
        skyGradient: ['#8fd0ec', '#c9ecf2', '#c9ecf2'],
        sun: yellow,
        fence: '#eef9f6',
        shrubs: '#a3d39a',
        turf: '#62ad62',
        soil: '#5a3a30',
      }),
    },
    {
      name: 'Sunset',
      swatch: ['#f9b9a8', '#4c2f52'],
      colors: { envelope: '#4c2f52', liner: '#fde3d2', accent: '#ea7295', tint: '#fdeee8' },
      inks: [{ titleColor: pink, bodyColor: cream }],
      drawing: createVegetableBed({
        skyGradient: ['#f3a9b6', '#fcd2ae', '#fcd2ae'],
        sun: butter,
        fence: '#feeadb',
        shrubs: '#8cc2a6',
        turf: '#469a84',
        soil: '#4c2f52',
      }),
    },
  ],
};
