import { createBackdrop, createSparkles } from '@/artwork/drawings/scenery/sky';
import { createCheckeredFloor, parseScaledCopies } from '@/artwork/drawings/scenery/storybook';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import type { Setting } from '@/artwork/engine/characters/world';
import { mapRange } from '@/artwork/engine/core/geometry';
import { getItem } from '@/artwork/engine/core/random';
import { createPotionFlask, KEEP_MOUNTAIN, MOSS_COLORS, ROYAL_BLUE_COLORS } from './scenery';

const { brown, butter, cocoa, cream, lilac, lime, orange, red, rose, teal, yellow } = COLORS;

interface StudyPalette {
  wall: string[];
  wood: string;
  floor: [string, string];
  rug: string;
}

const BOOK_ROW: Drawing = {
  books: [red, teal, yellow, lilac].map((fill, index) => ({
    shape: {
      x: -52 + index * 26,
      y: -88 - (index % 2) * 18,
      width: 24,
      height: 88 + (index % 2) * 18,
      cornerRadius: 3,
    },
    fill,
    markings: { bands: { line: ['-60,-20 60,-20', '-60,-70 60,-70'], stroke: cream, width: 4 } },
  })),
};
const CANDLE_PAIR: Drawing = {
  candles: {
    parts: {
      glow: { shape: { center: [0, -92], radius: 34 }, fill: butter, opacity: 0.25 },
      wax: { shape: { x: -13, y: -70, width: 26, height: 70, cornerRadius: 5 }, fill: cream },
      flame: { shape: '0,-112! 10,-86 0,-74 -10,-86', fill: yellow },
    },
    copies: parseScaledCopies('-20,0,1.1 24,0,0.75'),
  },
};
const SHELF_ITEMS = [
  BOOK_ROW,
  createPotionFlask(rose),
  CANDLE_PAIR,
  BOOK_ROW,
  createPotionFlask(lime),
  BOOK_ROW,
  createPotionFlask(orange),
];
const ALCOVE = 'M230 1160V990A270 220 0 0 1 770 990V1160Z';

function createStudy({ wall, wood, floor, rug }: StudyPalette): Drawing {
  return {
    wall: createBackdrop(wall),
    window: {
      shape: ALCOVE,
      fill: { gradient: ['#a9d4ee', '#fde9c4'] },
      markings: {
        mountains: {
          shape: KEEP_MOUNTAIN,
          fill: '#b4b2dc',
          copies: parseScaledCopies('330,1170,0.6 660,1170,0.75'),
        },
      },
    },
    windowStones: { line: ALCOVE, stroke: floor[0], width: 26 },
    floor: createCheckeredFloor({ top: 1160, colors: floor }),
    rug: {
      shape: { center: [500, 1306], radius: [440, 72] },
      fill: rug,
      markings: {
        border: {
          line: { center: [500, 1306], radius: [410, 56] },
          stroke: yellow,
          width: 5,
          dashArray: '16 12',
        },
      },
    },
    bookcases: [66, 934].map((x, side) => ({
      offset: [x, 0],
      parts: {
        back: { shape: 'M-76 -20H76V1180H-76Z', fill: getShadowColor(cocoa) },
        items: mapRange(7, (index) => ({
          parts: getItem(SHELF_ITEMS, index + side * 4),
          offset: [0, 150 + index * 168],
        })),
        frame: {
          line: [
            '-74,-20 -74,1176',
            '74,-20 74,1176',
            ...mapRange(7, (index) => `-74,${158 + index * 168} 74,${158 + index * 168}`),
          ],
          stroke: wood,
          width: 18,
        },
      },
    })),
    sparkles: createSparkles({
      points:
        '230,44,14 360,36,16 500,42,22 640,36,16 770,44,14 200,760,18 250,700,10 800,750,20 740,700,10',
      color: yellow,
    }),
    parchment: {
      shape:
        '184,110! 816,110! 810,300! 796,312! 810,322! 818,610! 182,610! 190,470! 204,458! 190,448!',
      fill: '#fdf0d2',
      shadowWidth: 7,
    },
    rollers: {
      parts: {
        knobs: { line: '160,0 840,0', stroke: yellow, width: 20 },
        roll: {
          shape: { x: 174, y: -22, width: 652, height: 44, cornerRadius: 16 },
          fill: '#f0d6a2',
          shadowWidth: 9,
        },
      },
      copies: parseScaledCopies('0,108,1 0,616,1'),
    },
  };
}

export const WIZARD_STUDY: Setting = {
  id: 'keep-wizard-study',
  textAreas: [{ box: { x: 218, y: 146, width: 564, height: 432 } }],
  backdrops: [
    {
      name: 'Amethyst',
      swatch: ['#4f3587', '#fdf0d2'],
      colors: ROYAL_BLUE_COLORS,
      inks: [{ titleColor: '#63359c', bodyColor: cocoa }],
      drawing: createStudy({
        wall: ['#35286a', '#65459c', '#8a62b4'],
        wood: brown,
        floor: ['#b3a4cf', '#9686ba'],
        rug: '#d9798a',
      }),
    },
    {
      name: 'Emerald',
      swatch: ['#1f6468', '#fdf0d2'],
      colors: MOSS_COLORS,
      inks: [{ titleColor: '#b23a2c', bodyColor: cocoa }],
      drawing: createStudy({
        wall: ['#17474e', '#2a7a72', '#58a488'],
        wood: '#c98c52',
        floor: ['#e0c79c', '#c9a878'],
        rug: '#7f9fd6',
      }),
    },
  ],
};
