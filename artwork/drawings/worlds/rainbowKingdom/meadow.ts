import { CASTLE } from '@/artwork/drawings/scenery/castle';
import { createGround, createHedge } from '@/artwork/drawings/scenery/ground';
import { createBlossom } from '@/artwork/drawings/scenery/plants';
import { CLOUD, createBackdrop, createSparkles } from '@/artwork/drawings/scenery/sky';
import { parseScaledCopies } from '@/artwork/drawings/scenery/storybook';
import { BLOSSOM_TREE } from '@/artwork/drawings/scenery/trees';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS } from '@/artwork/engine/characters/palette';
import { scatterItems } from '@/artwork/engine/characters/placement';
import type { Setting } from '@/artwork/engine/characters/world';
import { BERRY_COLORS, createGardenRose, createRainbowRings, VIOLET_COLORS } from './scenery';

const { butter, pink, rose, white, yellow } = COLORS;

interface MeadowPalette {
  sky: string[];
  cloud: string;
  farHills: string;
  nearHills: string;
  lawn: string;
  hedge: string;
}

function createMeadow(palette: MeadowPalette): Drawing {
  return {
    sky: createBackdrop(palette.sky),
    threads: {
      line: ['50,60 50,400', '112,60 112,250', '950,60 950,360', '890,60 890,210'],
      stroke: palette.cloud,
      width: 3,
    },
    hangingStars: {
      shape: { center: [0, 0], radius: 24, tipCount: 5 },
      fill: yellow,
      outset: 3,
      copies: parseScaledCopies('50,410,1 112,260,0.8 950,370,1 890,220,0.8'),
    },
    topClouds: {
      shape: { dots: '-10,120,80 80,70,84 176,30,66 262,-6,56' },
      fill: palette.cloud,
      shadowWidth: 14,
      copies: [{}, { offset: [1000, 0], isFlipped: true }],
    },
    sparkles: createSparkles({
      points: '400,56,12 500,70,22 600,56,12 110,520,20 60,620,12 900,500,22 946,610,14 190,660,14',
      color: white,
    }),
    rainbow: createRainbowRings({ center: [500, 1110], radius: 470, bandWidth: 27 }),
    lowClouds: {
      shape: CLOUD,
      fill: palette.cloud,
      shadowWidth: 8,
      copies: parseScaledCopies('70,930,1.6 950,900,1.5'),
    },
    farHills: createGround({
      ridge: '-40,950! 150,930 420,1010 780,960 1040,990!',
      color: palette.farHills,
    }),
    castle: { parts: CASTLE, offset: [800, 1010], scale: 1.08 },
    nearHills: createGround({
      ridge: '-40,1040! 240,1060 560,1040 820,1010 1040,1040!',
      color: palette.nearHills,
    }),
    trees: {
      parts: BLOSSOM_TREE,
      copies: parseScaledCopies('44,1080,1.6 120,1076,1.05 620,1050,0.8 966,1070,1.4'),
    },
    lawn: createGround({ ridge: '-40,1160! 300,1130 700,1160 1040,1130!', color: palette.lawn }),
    daisies: scatterItems(
      { seed: 'meadow', count: 26, area: { x: 20, y: 1170, width: 960, height: 170 } },
      ({ offset, index, random }) =>
        createBlossom({
          center: offset,
          radius: random.getNumber(7, 11),
          color: index % 3 ? white : pink,
        }),
    ),
    hedge: createHedge({
      ridge: '-40,1370! 500,1390 1040,1370!',
      color: palette.hedge,
      backColor: palette.nearHills,
      leafScale: 0.7,
    }),
    roses: [
      { parts: createGardenRose(rose), copies: parseScaledCopies('44,1340,1.1 880,1384,0.8') },
      { parts: createGardenRose(pink), copies: parseScaledCopies('126,1384,0.85 962,1340,1.1') },
    ],
  };
}

export const CASTLE_MEADOW: Setting = {
  id: 'rainbow-meadow',
  textAreas: [{ box: { x: 170, y: 130, width: 660, height: 450 } }],
  backdrops: [
    {
      name: 'Blush',
      swatch: ['#fbd9e4', '#92d0b2'],
      colors: BERRY_COLORS,
      inks: [{ titleColor: '#c43a74', bodyColor: '#5c3a80' }],
      drawing: createMeadow({
        sky: ['#f9cfe0', '#ffeee6', '#e3cdf2', '#e3cdf2'],
        cloud: white,
        farHills: '#bba2e0',
        nearHills: '#6dbba6',
        lawn: '#92d0b2',
        hedge: '#2f7f7c',
      }),
    },
    {
      name: 'Starlight',
      swatch: ['#372d73', '#fde296'],
      colors: VIOLET_COLORS,
      inks: [{ titleColor: butter, bodyColor: white }],
      drawing: createMeadow({
        sky: ['#282560', '#4a3a8c', '#b078be', '#f0a6c0'],
        cloud: '#9f8ad6',
        farHills: '#6f5cb0',
        nearHills: '#43869a',
        lawn: '#5ba8a4',
        hedge: '#234a66',
      }),
    },
  ],
};
