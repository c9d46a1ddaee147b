import { createGround, createHedge } from '@/artwork/drawings/scenery/ground';
import { createGrass } from '@/artwork/drawings/scenery/plants';
import { createBackdrop } from '@/artwork/drawings/scenery/sky';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import type { Setting } from '@/artwork/engine/characters/world';
import { getItem } from '@/artwork/engine/core/random';
import { createJungleBlooms, createJungleFoliage, JUNGLE_ENVELOPES } from './scenery';

const { coral, cream, rose, yellow } = COLORS;

interface ClearingPalette {
  air: string[];
  farLeaves: string;
  leaves: string[];
  floor: string;
  verge: string;
  bloom: string;
}

const FRAME = '1060,1240 1070,700 1050,160 860,-60 500,-100 140,-60 -50,160 -70,700 -60,1240';

function createClearing(palette: ClearingPalette): Drawing {
  return {
    air: createBackdrop(palette.air),
    undergrowth: createJungleFoliage({
      spline: '40,1170 500,1190 960,1170',
      count: 10,
      colors: [palette.farLeaves],
      scale: 1.1,
    }),
    floor: createGround({ ridge: '-40,1140! 260,1130 620,1146 1040,1130!', color: palette.floor }),
    grass: createGrass({
      color: getShadowColor(palette.floor),
      offsets: [
        [200, 1200],
        [480, 1284],
        [640, 1190],
        [820, 1220],
      ],
    }),
    frame: createJungleFoliage({ spline: FRAME, count: 40, colors: palette.leaves, scale: 0.72 }),
    verge: createHedge({
      ridge: '-40,1320! 500,1314 1040,1320!',
      color: palette.verge,
      backColor: getItem(palette.leaves, 0),
      leafScale: 0.5,
    }),
    blooms: createJungleBlooms({
      points: '96,110,56 930,170,46 50,620,38 950,760,40 66,1320,50',
      color: palette.bloom,
    }),
    smallBlooms: createJungleBlooms({
      points: '176,60,32 860,76,38 936,1330,42 40,930,30',
      color: yellow,
    }),
  };
}

const VERGE_INKS = { titleColor: cream, bodyColor: cream };

export const JUNGLE_CLEARING: Setting = {
  id: 'jungle-clearing',
  textAreas: [
    { box: { x: 190, y: 190, width: 620, height: 410 }, content: 'body' },
    { box: { x: 160, y: 1326, width: 680, height: 64 }, content: 'name' },
  ],
  backdrops: [
    {
      name: 'Daylight',
      swatch: ['#f9f4d6', '#3f9462'],
      colors: JUNGLE_ENVELOPES.leaf,
      inks: [{ titleColor: '#cf4f26', bodyColor: '#1f503f' }, VERGE_INKS],
      drawing: createClearing({
        air: ['#fdf7de', '#fdf7de', '#e9f1c6', '#cfe6b0'],
        farLeaves: '#b4d9a0',
        leaves: ['#2f8058', '#7dbb58', '#1f6650', '#4fa56a'],
        floor: '#b9d274',
        verge: '#1c4a3a',
        bloom: coral,
      }),
    },
    {
      name: 'Night',
      swatch: ['#14384a', '#5cc4a0'],
      colors: JUNGLE_ENVELOPES.night,
      inks: [{ titleColor: '#fdd85f', bodyColor: cream }, VERGE_INKS],
      drawing: createClearing({
        air: ['#112c40', '#15404f', '#2f8580', '#6fc0a0'],
        farLeaves: '#3a9486',
        leaves: ['#2f9080', '#6cc48a', '#27707a', '#4aae94'],
        floor: '#86b87c',
        verge: '#102c3a',
        bloom: rose,
      }),
    },
  ],
};
