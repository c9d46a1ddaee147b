import { createGround, createHedge } from '@/artwork/drawings/scenery/ground';
import { createBackdrop } from '@/artwork/drawings/scenery/sky';
import { createPalm } from '@/artwork/drawings/scenery/trees';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS, getHighlightColor, getShadowColor } from '@/artwork/engine/characters/palette';
import { parseSpline } from '@/artwork/engine/characters/splines';
import type { Setting } from '@/artwork/engine/characters/world';
import { getItem } from '@/artwork/engine/core/random';
import { createJungleBlooms, createJungleFoliage, createLiana, JUNGLE_ENVELOPES } from './scenery';

const { cocoa, cream, red, rose, white } = COLORS;

interface FallsPalette {
  air: string[];
  farLeaves: string;
  cliff: string;
  water: string;
  leaves: string[];
  bank: string;
  verge: string;
  bloom: string;
}

function createFalls(palette: FallsPalette): Drawing {
  return {
    air: createBackdrop(palette.air),
    farPalms: {
      parts: createPalm({ color: palette.farLeaves, trunkColor: palette.farLeaves }),
      copies: [
        { offset: [70, 1020], scale: 0.8 },
        { offset: [560, 1040], scale: 0.66, isFlipped: true },
      ],
    },
    treetops: {
      shape: parseSpline('40,1020,170 300,1050,160 560,1030,170').map(({ point, size }) => ({
        center: point,
        radius: size,
        lobeCount: 14,
        lobeDepth: 0.09,
      })),
      fill: palette.farLeaves,
    },
    cliff: {
      shape:
        '1020,110! 790,120! 746,170! 754,380! 726,430! 736,650! 690,710! 696,900! 640,1060! 1020,1060!',
      fill: palette.cliff,
      outset: 6,
      markings: {
        ledges: {
          line: [
            '740,300 800,310',
            '730,440 790,432',
            '720,580 790,590',
            '690,720 780,712',
            '680,900 770,910',
            '960,400 1010,390',
            '970,760 1010,770',
          ],
          stroke: getShadowColor(palette.cliff),
          width: 7,
        },
      },
    },
    cascade: {
      shape: '812,112! 940,108! 956,500 976,1060! 764,1060! 796,500',
      fill: getHighlightColor(palette.water, 0.3),
      markings: {
        streams: {
          line: [
            '830,120 820,500 796,1050',
            '862,170 858,500 846,1050',
            '894,110 896,500 900,1050',
            '922,200 932,500 946,1050',
          ],
          stroke: white,
          width: 8,
          dashArray: '130 50 40 60',
          opacity: 0.8,
        },
      },
    },
    pool: createGround({ ridge: '-40,1040! 1040,1040!', color: palette.water, highlightWidth: 8 }),
    spray: {
      shape: { center: [866, 1040], radius: [160, 48], lobeCount: 13, lobeDepth: 0.22 },
      fill: white,
      shadowWidth: 8,
    },
    ripples: {
      line: ['90,1084 200,1084', '330,1110 460,1110', '560,1080 660,1080', '760,1120 900,1120'],
      stroke: white,
      width: 5,
      opacity: 0.7,
    },
    clifftop: createJungleFoliage({
      spline: '810,140 900,120 1030,140',
      count: 6,
      colors: palette.leaves,
      scale: 0.56,
    }),
    lianas: [
      createLiana({
        spline: '-20,30 180,70 400,36 600,60 790,20',
        color: getItem(palette.leaves, 3),
        leafCount: 22,
      }),
      createLiana({
        spline: '770,130 756,260 776,400 750,540',
        color: getItem(palette.leaves, 1),
        leafCount: 11,
      }),
    ],
    bank: createGround({ ridge: '-40,1150! 260,1146 620,1166 1040,1180!', color: palette.bank }),
    leftThicket: createJungleFoliage({
      spline: '-60,860 -50,1150 0,1380',
      count: 7,
      colors: palette.leaves,
      scale: 0.66,
    }),
    rightThicket: createJungleFoliage({
      spline: '1000,1400 1050,1260 1060,1120',
      count: 4,
      colors: palette.leaves,
      scale: 0.62,
    }),
    verge: createHedge({
      ridge: '-40,1320! 500,1314 1040,1320!',
      color: palette.verge,
      backColor: getItem(palette.leaves, 0),
      leafScale: 0.5,
    }),
    blooms: createJungleBlooms({
      points: '800,132,38 960,136,30 56,1300,46 950,1320,40',
      color: palette.bloom,
    }),
  };
}

const VERGE_INKS = { titleColor: cream, bodyColor: cream };

export const JUNGLE_FALLS: Setting = {
  id: 'jungle-falls',
  textAreas: [
    { box: { x: 70, y: 140, width: 620, height: 430 }, content: 'body', isLeftAligned: true },
    { box: { x: 160, y: 1326, width: 680, height: 64 }, content: 'name' },
  ],
  backdrops: [
    {
      name: 'Mango',
      swatch: ['#fde2a0', '#4fbcc4'],
      colors: JUNGLE_ENVELOPES.leaf,
      inks: [{ titleColor: '#1c6b52', bodyColor: cocoa }, VERGE_INKS],
      drawing: createFalls({
        air: ['#fde7a8', '#fff2cc', '#fdd9a0', '#fbc890'],
        farLeaves: '#b9cf86',
        cliff: '#a8846e',
        water: '#5cc4cc',
        leaves: ['#2f8058', '#7dbb58', '#1f6650', '#4fa56a'],
        bank: '#b9d274',
        verge: '#1c4a3a',
        bloom: red,
      }),
    },
    {
      name: 'Twilight',
      swatch: ['#3a2f72', '#6fd0d0'],
      colors: JUNGLE_ENVELOPES.night,
      inks: [{ titleColor: '#fdd0a0', bodyColor: white }, VERGE_INKS],
      drawing: createFalls({
        air: ['#2a2660', '#463884', '#a070b0', '#f3aab0', '#f3aab0'],
        farLeaves: '#8a6cb0',
        cliff: '#4f5484',
        water: '#56b4d0',
        leaves: ['#2f9080', '#6cc48a', '#27707a', '#4aae94'],
        bank: '#8cbf94',
        verge: '#1c2c4c',
        bloom: rose,
      }),
    },
  ],
};
