import { CASTLE } from '@/artwork/drawings/scenery/castle';
import {
  CLOUD,
  createBackdrop,
  createBrushStreaks,
  createSparkles,
} from '@/artwork/drawings/scenery/sky';
import { createPuffRow, parseScaledCopies } from '@/artwork/drawings/scenery/storybook';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS } from '@/artwork/engine/characters/palette';
import type { Setting } from '@/artwork/engine/characters/world';
import { createRainbowRings, LAGOON_COLORS, VIOLET_COLORS } from './scenery';

const { butter, lilac, navy, plum, white, yellow } = COLORS;

interface CloudPalette {
  sky: string[];
  farClouds: string;
  middleClouds: string;
}

function createCloudTops(palette: CloudPalette): Drawing {
  return {
    sky: createBackdrop(palette.sky),
    haze: createBrushStreaks({
      seed: 'cloud tops',
      count: 12,
      top: 0,
      bottom: 420,
      color: white,
      opacity: 0.2,
    }),
    rainbow: createRainbowRings({ center: [500, 730], radius: 460, bandWidth: 30 }),
    sparkles: createSparkles({
      points: '60,70,22 150,40,16 50,330,16 130,270,20 940,70,22 850,44,16 950,380,14 880,300,20',
      color: butter,
    }),
    driftingClouds: {
      shape: CLOUD,
      fill: white,
      opacity: 0.8,
      copies: parseScaledCopies('30,220,0.9 980,250,0.9'),
    },
    castle: { parts: CASTLE, offset: [900, 690], scale: 0.66 },
    farClouds: createPuffRow({
      ridge: '-40,660! 200,750 500,790 800,750 1040,700!',
      color: palette.farClouds,
      count: 11,
      radius: 72,
    }),
    middleClouds: createPuffRow({
      ridge: '-40,790! 300,830 700,830 1040,790!',
      color: palette.middleClouds,
      count: 11,
      radius: 66,
    }),
    nearClouds: createPuffRow({
      ridge: '-40,890! 300,930 700,930 1040,890!',
      color: white,
      count: 10,
      radius: 70,
    }),
    cornerClouds: {
      shape: { dots: '-10,1290,70 56,1366,72 156,1412,58' },
      fill: palette.middleClouds,
      copies: [{}, { offset: [1000, 0], isFlipped: true }],
    },
    goldStars: createSparkles({
      points: '70,1000,20 100,1180,16 930,1160,20 906,990,16',
      color: yellow,
    }),
    lilacStars: createSparkles({ points: '46,1110,11 956,1070,14', color: lilac }),
  };
}

export const CLOUD_TOPS: Setting = {
  id: 'rainbow-cloud-tops',
  textAreas: [{ box: { x: 160, y: 925, width: 680, height: 410 } }],
  backdrops: [
    {
      name: 'Sky',
      swatch: ['#86c8ee', '#f283a0'],
      colors: LAGOON_COLORS,
      inks: [{ titleColor: '#d6457f', bodyColor: navy }],
      drawing: createCloudTops({
        sky: ['#74bdea', '#a8dff0', '#d8f3ee'],
        farClouds: '#c9bdf0',
        middleClouds: '#e2d9f8',
      }),
    },
    {
      name: 'Sunset',
      swatch: ['#a883dc', '#fbb6b8'],
      colors: VIOLET_COLORS,
      inks: [{ titleColor: '#7c48b8', bodyColor: plum }],
      drawing: createCloudTops({
        sky: ['#8f72d2', '#e592c6', '#fdc0a4', '#fdc0a4'],
        farClouds: '#f6aac4',
        middleClouds: '#fcd5df',
      }),
    },
  ],
};
