import { createGround } from '@/artwork/drawings/scenery/ground';
import { createBlossom, createGrass } from '@/artwork/drawings/scenery/plants';
import { CLOUD, createBackdrop, createBrushStreaks } from '@/artwork/drawings/scenery/sky';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS, getHighlightColor, getShadowColor } from '@/artwork/engine/characters/palette';
import type { Setting } from '@/artwork/engine/characters/world';
import { createAcacia, createSnowcap, createTussock, SAVANNA_ENVELOPES } from './scenery';

const { butter, green, pink, white } = COLORS;

interface WaterholePalette {
  air: string[];
  sun: string;
  mountain: string;
  scrub: string;
  tree: string;
  bank: string;
  water: string;
  reed: string;
}

const POOL = '-40,930! 160,892 500,900 840,888 1040,926! 1040,1440! -40,1440!';

function createWaterhole(palette: WaterholePalette): Drawing {
  return {
    air: createBackdrop(palette.air),
    streaks: createBrushStreaks({
      seed: 'waterhole',
      count: 8,
      top: 40,
      bottom: 480,
      color: white,
      opacity: 0.3,
    }),
    sun: { shape: { center: [850, 140], radius: 84 }, fill: palette.sun },
    clouds: {
      shape: CLOUD,
      fill: white,
      opacity: 0.9,
      copies: [
        { offset: [930, 220], scale: 0.9 },
        { offset: [110, 130], scale: 0.9, isFlipped: true },
      ],
    },
    mountain: { parts: createSnowcap(palette.mountain), offset: [600, 680], scale: 1.4 },
    scrub: createGround({
      ridge: '-40,660! 200,640 520,672 820,650 1040,660!',
      color: palette.scrub,
      highlightWidth: 0,
    }),
    trees: {
      parts: createAcacia({ color: palette.tree, trunkColor: '#7a5038' }),
      copies: [
        { offset: [50, 750], scale: 1.4 },
        { offset: [930, 730], scale: 0.7, isFlipped: true },
      ],
    },
    bank: createGround({ ridge: '-40,730! 300,716 640,730 1040,716!', color: palette.bank }),
    grass: createGrass({
      color: getShadowColor(palette.bank, 1.2),
      offsets: [
        [120, 800],
        [300, 770],
        [540, 860],
        [720, 776],
        [890, 810],
      ],
    }),
    shore: { shape: POOL, fill: getShadowColor(palette.bank, 0.7), outset: 14 },
    water: { shape: POOL, fill: palette.water, highlightWidth: 14 },
    ripples: {
      line: ['30,1010 120,1010', '60,1032 134,1032', '880,1060 970,1060', '866,1082 930,1082'],
      stroke: getHighlightColor(palette.water, 0.5),
      width: 5,
    },
    lilyPads: {
      shape: '0,0! 50,-14! 20,-26 -36,-22 -58,2 -24,24 34,22 58,4!',
      fill: green,
      shadowWidth: 5,
      copies: [{ offset: [70, 1116] }, { offset: [930, 990], scale: 0.9, isFlipped: true }],
    },
    lilies: [
      createBlossom({ center: [62, 1100], radius: 25, color: pink }),
      createBlossom({ center: [938, 976], radius: 21, color: white }),
    ],
    reeds: {
      parts: createTussock({ color: palette.reed, seedColor: '#d9974e' }),
      copies: [
        { offset: [30, 1420], scale: 1.3 },
        { offset: [972, 1420], scale: 1.4, isFlipped: true },
        { offset: [24, 920], scale: 0.7 },
        { offset: [980, 910], scale: 0.7 },
      ],
    },
  };
}

export const SAVANNA_WATERHOLE: Setting = {
  id: 'savanna-waterhole',
  textAreas: [{ box: { x: 160, y: 945, width: 680, height: 415 } }],
  backdrops: [
    {
      name: 'Morning',
      swatch: ['#c4e8ea', '#1d6670'],
      colors: SAVANNA_ENVELOPES.sage,
      inks: [{ titleColor: butter, bodyColor: white }],
      drawing: createWaterhole({
        air: ['#9fd8e4', '#e6f4e6', '#e6f4e6'],
        sun: '#fbd35e',
        mountain: '#9dc0c8',
        scrub: '#93b56c',
        tree: '#5c9358',
        bank: '#ecd48a',
        water: '#1d6670',
        reed: '#8fbf6a',
      }),
    },
    {
      name: 'Apricot',
      swatch: ['#f9b79a', '#d9efe8'],
      colors: SAVANNA_ENVELOPES.clay,
      inks: [{ titleColor: '#b5472f', bodyColor: '#27505a' }],
      drawing: createWaterhole({
        air: ['#f5a08e', '#fde0b4', '#fde0b4'],
        sun: '#fff0c4',
        mountain: '#cf94a2',
        scrub: '#b0775f',
        tree: '#7d8a4a',
        bank: '#f3d9a4',
        water: '#d3ede8',
        reed: '#4f8a6a',
      }),
    },
  ],
};
