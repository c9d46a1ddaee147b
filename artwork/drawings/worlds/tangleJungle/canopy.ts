import { createGround } from '@/artwork/drawings/scenery/ground';
import { createBackdrop } from '@/artwork/drawings/scenery/sky';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS } from '@/artwork/engine/characters/palette';
import { parseSpline } from '@/artwork/engine/characters/splines';
import type { Setting } from '@/artwork/engine/characters/world';
import { getItem } from '@/artwork/engine/core/random';
import {
  createJungleBlooms,
  createJungleFoliage,
  createLiana,
  JUNGLE_BOUGH,
  JUNGLE_ENVELOPES,
} from './scenery';

const { cocoa, coral, yellow } = COLORS;

interface CanopyPalette {
  air: string[];
  sun: string;
  farLeaves: string;
  leaves: string[];
  board: string;
  bloom: string;
}

function createCanopy(palette: CanopyPalette): Drawing {
  return {
    air: createBackdrop(palette.air),
    sun: { shape: { center: [500, 430], radius: 300 }, fill: palette.sun },
    treetops: {
      shape: parseSpline('60,760,220 360,830,200 660,820,200 950,750,220').map(
        ({ point, size }) => ({ center: point, radius: size, lobeCount: 16, lobeDepth: 0.08 }),
      ),
      fill: palette.farLeaves,
    },
    understory: createGround({
      ridge: '-40,880! 500,900 1040,880!',
      color: palette.farLeaves,
      highlightWidth: 0,
    }),
    lianas: ['70,0 50,200 84,380 60,560', '930,0 956,180 920,340 944,480'].map((spline) =>
      createLiana({ spline, color: getItem(palette.leaves, 3), leafCount: 12 }),
    ),
    crown: createJungleFoliage({
      spline: '1070,180 940,-50 500,-120 60,-50 -70,180',
      count: 17,
      colors: palette.leaves,
      scale: 0.66,
    }),
    undergrowth: createJungleFoliage({
      spline: '-70,840 -50,1300 140,1460 500,1490 860,1460 1050,1300 1070,840',
      count: 25,
      colors: palette.leaves,
      scale: 0.9,
    }),
    bough: { parts: JUNGLE_BOUGH, offset: [500, 762] },
    ropes: {
      line: ['220,742 220,880', '234,742 232,786', '780,742 780,880', '766,742 768,784'],
      stroke: '#e8c88c',
      width: 10,
    },
    frame: {
      shape: { x: 116, y: 846, width: 768, height: 480, cornerRadius: 34 },
      fill: '#b57c4c',
      shadowWidth: 10,
    },
    board: {
      shape: { x: 138, y: 866, width: 724, height: 438, cornerRadius: 20 },
      fill: palette.board,
    },
    blooms: createJungleBlooms({ points: '116,868,50 886,1304,54 90,90,40', color: palette.bloom }),
    smallBlooms: createJungleBlooms({
      points: '84,940,30 920,1230,32 110,1320,38 900,70,34',
      color: yellow,
    }),
  };
}

export const JUNGLE_CANOPY: Setting = {
  id: 'jungle-canopy',
  textAreas: [{ box: { x: 170, y: 880, width: 660, height: 410 } }],
  backdrops: [
    {
      name: 'Mist',
      swatch: ['#bfe8dc', '#2f8058'],
      colors: JUNGLE_ENVELOPES.leaf,
      inks: [{ titleColor: '#1f7050', bodyColor: cocoa }],
      drawing: createCanopy({
        air: ['#9fdcd6', '#d5f0dc', '#d5f0dc'],
        sun: '#fbf6d0',
        farLeaves: '#8cc9a0',
        leaves: ['#2f8058', '#7dbb58', '#1f6650', '#4fa56a'],
        board: '#fdf0d0',
        bloom: coral,
      }),
    },
    {
      name: 'Guava',
      swatch: ['#f7a3a0', '#1f6f6c'],
      colors: JUNGLE_ENVELOPES.guava,
      inks: [{ titleColor: '#c03c5c', bodyColor: '#1c4a4c' }],
      drawing: createCanopy({
        air: ['#f28e9c', '#fbc79c', '#fbc79c'],
        sun: '#fde9bc',
        farLeaves: '#dd8a8c',
        leaves: ['#1f7f78', '#5cb592', '#1a5560', '#2f9484'],
        board: '#fff5e6',
        bloom: '#e8507c',
      }),
    },
  ],
};
