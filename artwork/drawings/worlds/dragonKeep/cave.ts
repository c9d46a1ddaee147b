import { createGround } from '@/artwork/drawings/scenery/ground';
import { createBackdrop, createSparkles } from '@/artwork/drawings/scenery/sky';
import { parseScaledCopies } from '@/artwork/drawings/scenery/storybook';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS, getHighlightColor } from '@/artwork/engine/characters/palette';
import { scatterItems } from '@/artwork/engine/characters/placement';
import type { Setting } from '@/artwork/engine/characters/world';
import { MOSS_COLORS, ROYAL_BLUE_COLORS } from './scenery';

const { butter, coral, cream, rose, white, yellow } = COLORS;

interface CavePalette {
  rock: string;
  middleRock: string;
  innerRock: string;
  glow: string[];
  crystals: [string, string];
}

const CAVE_MOUTH =
  '-400,330! -424,90! -380,-110! -290,-240! -130,-310! 60,-322! 260,-262! 376,-130! 426,70! 404,330!';

function createCrystalCluster(color: string): Drawing {
  return {
    crystals: {
      parts: {
        prism: { shape: '-16,0! -26,-104! 0,-146! 26,-104! 16,0!', fill: color },
        facet: { shape: '0,0! 0,-146! 26,-104! 16,0!', fill: getHighlightColor(color, 0.45) },
      },
      copies: [
        { offset: [-18, 0], rotation: -28, scale: 0.7 },
        { offset: [18, 0], rotation: 26, scale: 0.78 },
        {},
      ],
    },
  };
}

function createCave({ rock, middleRock, innerRock, glow, crystals }: CavePalette): Drawing {
  return {
    rock: createBackdrop([rock, rock]),
    outerArch: {
      shape: CAVE_MOUTH,
      fill: middleRock,
      outset: 14,
      offset: [500, 716],
      stretch: [1.2, 1.16],
    },
    innerArch: {
      shape: CAVE_MOUTH,
      fill: innerRock,
      outset: 12,
      offset: [500, 720],
      stretch: [1.08, 1.07],
    },
    chamber: {
      shape: CAVE_MOUTH,
      fill: { gradient: glow },
      offset: [500, 724],
      markings: {
        stalactites: {
          shape: '-30,-60! 30,-60! 14,20 0,84! -14,16',
          fill: innerRock,
          copies: parseScaledCopies(
            '-330,-150,1.2 -262,-230,1 -180,-280,0.7 200,-270,0.8 280,-210,1.2 350,-120,0.9',
          ),
        },
      },
    },
    hoard: {
      shape: '60,1060! 110,900 220,850 380,930 560,940 760,830 890,880 950,1060!',
      fill: yellow,
      highlightWidth: 14,
      markings: {
        coins: scatterItems(
          { seed: 'hoard', count: 90, area: { x: 80, y: 840, width: 860, height: 190 } },
          ({ offset, index, random }) => ({
            shape: { center: [0, 0], radius: [15, 8] },
            fill: index % 2 ? butter : '#e09c2c',
            offset,
            rotation: random.getJitter(30),
          }),
        ),
      },
    },
    glints: createSparkles({ points: '170,780,12 210,700,22 830,760,12 790,670,22', color: white }),
    ledge: createGround({ ridge: '-40,1010! 240,996 700,1000 1040,1006!', color: innerRock }),
    crystals: [
      {
        parts: createCrystalCluster(crystals[0]),
        copies: parseScaledCopies('50,1080,1.6 890,1090,0.8 950,1410,1.1'),
      },
      {
        parts: createCrystalCluster(crystals[1]),
        copies: parseScaledCopies('962,1080,1.7 126,1090,0.75'),
      },
    ],
    foreground: createGround({
      ridge: '-40,1056! 160,1076! 420,1088! 800,1082! 1040,1054!',
      color: rock,
      highlightWidth: 0,
    }),
    nearCrystals: [
      { parts: createCrystalCluster(crystals[1]), offset: [50, 1414], rotation: 10 },
      { parts: createCrystalCluster(crystals[0]), offset: [950, 1414], rotation: -10 },
      { parts: createCrystalCluster(crystals[0]), offset: [20, -10], rotation: 150 },
      { parts: createCrystalCluster(crystals[1]), offset: [980, -10], rotation: -150 },
    ],
    sparkles: createSparkles({
      points: '70,230,12 100,330,18 930,230,12 900,330,18 80,1180,12 920,1180,16',
      color: yellow,
    }),
  };
}

const CAVE_INKS = { titleColor: '#fdd36a', bodyColor: cream };

export const TREASURE_CAVE: Setting = {
  id: 'keep-treasure-cave',
  textAreas: [
    { box: { x: 150, y: 60, width: 700, height: 245 }, content: 'heading' },
    { box: { x: 160, y: 1120, width: 680, height: 225 }, content: 'details' },
  ],
  backdrops: [
    {
      name: 'Violet',
      swatch: ['#33245a', '#f9c13f'],
      colors: ROYAL_BLUE_COLORS,
      inks: [CAVE_INKS, CAVE_INKS],
      drawing: createCave({
        rock: '#2e2152',
        middleRock: '#4a3578',
        innerRock: '#7558a4',
        glow: ['#cdb2ea', '#ffe9cf', '#ffe9cf'],
        crystals: ['#5cc9c4', rose],
      }),
    },
    {
      name: 'Jade',
      swatch: ['#143f45', '#a6dec6'],
      colors: MOSS_COLORS,
      inks: [CAVE_INKS, CAVE_INKS],
      drawing: createCave({
        rock: '#133a41',
        middleRock: '#1f5a5c',
        innerRock: '#3b8579',
        glow: ['#a6dec6', '#f6f6d4', '#f6f6d4'],
        crystals: [coral, '#a98ae0'],
      }),
    },
  ],
};
