import { CASTLE } from '@/artwork/drawings/scenery/castle';
import { createGround } from '@/artwork/drawings/scenery/ground';
import { createLeaf } from '@/artwork/drawings/scenery/plants';
import { CLOUD, createBackdrop, createSparkles } from '@/artwork/drawings/scenery/sky';
import { parseScaledCopies } from '@/artwork/drawings/scenery/storybook';
import { BLOSSOM_TREE } from '@/artwork/drawings/scenery/trees';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS } from '@/artwork/engine/characters/palette';
import type { Shape } from '@/artwork/engine/characters/shapes';
import type { Setting } from '@/artwork/engine/characters/world';
import { mapRange, offsetPolar, type Point } from '@/artwork/engine/core/geometry';
import { getItem } from '@/artwork/engine/core/random';
import { createGardenRose, createRainbowRings, LAGOON_COLORS, VIOLET_COLORS } from './scenery';

const { butter, glass, pink, rose, white, yellow } = COLORS;

interface LakePalette {
  paper: string;
  stripe: string;
  sky: string[];
  hills: string;
  water: string[];
}

const VIGNETTE: Shape = { center: [500, 705], radius: [410, 365] };

const getWreathPoint = (angle: number): Point => {
  const [x, y] = offsetPolar([0, 0], angle, 1);
  return [500 + x * 418, 705 + y * 368];
};

function createLake(palette: LakePalette): Drawing {
  return {
    paper: createBackdrop([palette.paper, palette.paper]),
    scallops: {
      line: { x: 0, y: 0, width: 1000, height: 1400, cornerRadius: 0 },
      stroke: palette.stripe,
      width: 56,
      dashArray: '0.1 49.9',
    },
    vignette: {
      shape: VIGNETTE,
      fill: { gradient: palette.sky },
      markings: {
        rainbow: createRainbowRings({ center: [500, 800], radius: 360, bandWidth: 18 }),
        clouds: { shape: CLOUD, fill: white, copies: parseScaledCopies('190,660,0.9 770,520,0.6') },
        hills: createGround({
          ridge: '-40,760! 220,730 480,790 760,740 1040,770!',
          color: palette.hills,
        }),
        castle: { parts: CASTLE, offset: [770, 790], scale: 0.7 },
        trees: { parts: BLOSSOM_TREE, copies: parseScaledCopies('160,810,0.9 220,806,0.65') },
        water: { shape: 'M60 820H940V1080H60Z', fill: { gradient: palette.water } },
        ripples: {
          line: [
            '140,856 260,856',
            '690,850 840,850',
            '740,884 800,884',
            '200,930 290,930',
            '420,1040 560,1040',
            '680,960 760,960',
          ],
          stroke: glass,
          width: 5,
          opacity: 0.7,
        },
      },
    },
    rim: { line: VIGNETTE, stroke: '#eab84e', width: 14 },
    leaves: {
      parts: createLeaf('#86c7a4'),
      copies: [60, 240].flatMap((start) =>
        mapRange(14, (index) => {
          const angle = start - 22 + index * 8;
          return {
            offset: getWreathPoint(angle),
            rotation: angle + (index % 2 ? 40 : -40),
            scale: 0.9,
          };
        }),
      ),
    },
    roses: [48, 66, 84, 102, 120, 136, 224, 240, 258, 276, 294, 312].map((angle, index) => ({
      parts: createGardenRose(getItem([pink, rose, butter], index)),
      offset: getWreathPoint(angle),
      rotation: angle,
      scale: getItem([0.85, 1.05, 0.7], index),
    })),
    sparkles: createSparkles({
      points:
        '90,100,18 80,330,22 910,100,18 920,330,22 90,1300,18 84,1090,22 910,1300,18 916,1090,22',
      color: yellow,
    }),
  };
}

export const ROSE_LAKE: Setting = {
  id: 'rainbow-rose-lake',
  textAreas: [
    { box: { x: 150, y: 66, width: 700, height: 240 }, content: 'heading' },
    { box: { x: 160, y: 1110, width: 680, height: 225 }, content: 'details' },
  ],
  backdrops: [
    {
      name: 'Mint',
      swatch: ['#dff4ea', '#f283a0'],
      colors: LAGOON_COLORS,
      inks: [
        { titleColor: '#c43a74', bodyColor: '#1f5a62' },
        { titleColor: '#c43a74', bodyColor: '#1f5a62' },
      ],
      drawing: createLake({
        paper: '#e6f6ee',
        stripe: '#9cd8c2',
        sky: ['#f6b8d0', '#ffe3d2', '#ffe3d2'],
        hills: '#bba2e0',
        water: ['#8ed3dc', '#4fabc4'],
      }),
    },
    {
      name: 'Plum',
      swatch: ['#5a3277', '#f9b7bb'],
      colors: VIOLET_COLORS,
      inks: [
        { titleColor: '#ffd3de', bodyColor: white },
        { titleColor: white, bodyColor: white },
      ],
      drawing: createLake({
        paper: '#5a3277',
        stripe: '#9469b8',
        sky: ['#93c9f0', '#dcf0f6', '#dcf0f6'],
        hills: '#7cc4a8',
        water: ['#98b8ee', '#6b86d4'],
      }),
    },
  ],
};
