import { createGround } from '@/artwork/drawings/scenery/ground';
import {
  createCloudGroup,
  createPennantString,
  createShrubRow,
} from '@/artwork/drawings/scenery/parkland';
import { createBackdrop } from '@/artwork/drawings/scenery/sky';
import type { Drawing, Part } from '@/artwork/engine/characters/drawing';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import { distributeAlong } from '@/artwork/engine/characters/placement';
import { parseSpline } from '@/artwork/engine/characters/splines';
import type { Setting } from '@/artwork/engine/characters/world';
import { mapRange } from '@/artwork/engine/core/geometry';

const { butter, navy, red, sky, white, yellow } = COLORS;

interface PoolPalette {
  skyGradient: string[];
  sun: string;
  shrubs: string;
  deck: string;
  water: string[];
  ripple: string;
}

const LANE_ROPE = '130,880 40,1420';

const WATER_SLIDE: Drawing = {
  ladder: {
    line: ['M70 0V-330', 'M130 0V-330', ...mapRange(7, (index) => `M70 ${-30 - index * 42}h60`)],
    stroke: white,
    width: 9,
  },
  chute: {
    shape: { tube: '120,-310,44 40,-290,44 -20,-150,44 -110,-40,44 -170,-30,40' },
    fill: '#6fb7e6',
    shadowWidth: 9,
    highlightWidth: 8,
  },
};

const POOL_PARASOL: Drawing = {
  pole: { line: '0,0 0,-340', stroke: white, width: 9 },
  canopy: {
    shape:
      '-160,-250! -100,-322 0,-346 100,-322 160,-250! 106,-260 54,-246! 0,-258 -54,-246! -106,-260',
    fill: yellow,
    shadowWidth: 7,
    markings: { panel: { shape: '0,-350! 40,-306 54,-240! -54,-240! -40,-306', fill: white } },
  },
};

function createSwimmingPool(palette: PoolPalette): Drawing {
  return {
    backdrop: createBackdrop(palette.skyGradient),
    sun: { shape: { center: [880, 210], radius: 68 }, fill: palette.sun, highlightWidth: 10 },
    clouds: createCloudGroup({ points: '90,240,210 950,280,180', color: white }),
    pennants: createPennantString({
      wire: '-10,10 500,50 1010,10',
      count: 16,
      colors: [red, white, '#2878bd', yellow],
    }),
    shrubs: createShrubRow({ y: 660, color: palette.shrubs }),
    deck: createGround({ ridge: '-40,700! 1040,700!', color: palette.deck }),
    deckJoints: {
      line: [
        '-10,756 1010,756',
        ...mapRange(11, (index) => `${index * 100},704 ${index * 116 - 80},830`),
      ],
      stroke: getShadowColor(palette.deck, 0.4),
      width: 3,
    },
    slide: { parts: WATER_SLIDE, offset: [870, 724] },
    parasol: { parts: POOL_PARASOL, offset: [60, 730], rotation: 5 },
    water: { shape: '-20,840! 1020,840! 1020,1420! -20,1420!', fill: { gradient: palette.water } },
    ripples: {
      line: 'M-36 0q12 12 24 0q12 12 24 0q12 12 24 0',
      stroke: palette.ripple,
      width: 5,
      copies: parseSpline(
        '46,950 30,1130 960,980 976,1160 260,1368 500,1380 740,1366 300,896 700,898',
      ).map(({ point }) => ({ offset: point })),
    },
    laneRopes: {
      copies: [{}, { offset: [1000, 0], isFlipped: true }],
      parts: {
        floats: distributeAlong(LANE_ROPE, 18).map(({ offset, fraction }, index): Part => ({
          shape: { center: [0, 0], radius: [19, 16] },
          fill: index % 4 < 2 ? red : white,
          offset,
          scale: 0.9 + fraction * 0.4,
        })),
      },
    },
    tiles: mapRange(25, (index): Part => ({
      shape: { x: index * 40, y: 840, width: 40, height: 34, cornerRadius: 2 },
      fill: index % 2 ? white : '#2878bd',
    })),
    coping: { line: '-10,832 1010,832', stroke: white, width: 20 },
  };
}

export const SWIMMING_POOL: Setting = {
  id: 'champion-swimming-pool',
  textAreas: [{ box: { x: 170, y: 918, width: 660, height: 428 } }],
  backdrops: [
    {
      name: 'Aqua',
      swatch: ['#a9e6ea', '#e2503f'],
      colors: { envelope: '#1f6aa8', liner: '#d9f4f4', accent: '#e2503f', tint: '#e8f8f8' },
      inks: [{ titleColor: '#17559a', bodyColor: navy }],
      drawing: createSwimmingPool({
        skyGradient: ['#8fd0ec', '#e6f6ee', '#e6f6ee'],
        sun: yellow,
        shrubs: '#6fb884',
        deck: '#fbe3bc',
        water: ['#c4f0f0', '#86d6e6'],
        ripple: white,
      }),
    },
    {
      name: 'Sundown',
      swatch: ['#fbc49c', '#1c4f8a'],
      colors: { envelope: '#1c4f8a', liner: '#fde3c8', accent: '#f47c64', tint: '#fdf0e6' },
      inks: [{ titleColor: butter, bodyColor: white }],
      drawing: createSwimmingPool({
        skyGradient: ['#c9a4dc', '#fdd9a8', '#fdd9a8'],
        sun: butter,
        shrubs: '#4f9a94',
        deck: '#f3d2c0',
        water: ['#1f64a0', '#1a3a74'],
        ripple: sky,
      }),
    },
  ],
};
