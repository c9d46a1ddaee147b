import { createGround } from '@/artwork/drawings/scenery/ground';
import { createFlower, createGrass } from '@/artwork/drawings/scenery/plants';
import { createBackdrop } from '@/artwork/drawings/scenery/sky';
import type { Drawing, Part } from '@/artwork/engine/characters/drawing';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import { distributeAlong } from '@/artwork/engine/characters/placement';
import type { Shape } from '@/artwork/engine/characters/shapes';
import type { Spline } from '@/artwork/engine/characters/splines';
import type { Setting } from '@/artwork/engine/characters/world';
import { mapRange, type Transform } from '@/artwork/engine/core/geometry';
import { createRandom, getItem } from '@/artwork/engine/core/random';
import { LARGE_ACORN } from './campGear';

const { butter, cocoa, coral, forest, tan, teal, white } = COLORS;

interface OakPalette {
  sky: string[];
  farTrees: string;
  leaves: [string, string, string, string];
  lawn: string;
  flowers: string;
}

const OAK_LEAF: Shape =
  '0,0! -14,-12 -10,-22! -24,-34 -14,-46! -20,-62 -9,-66! 0,-84 9,-66! 20,-62 14,-46! 24,-34 10,-22! 14,-12';

const BARK_COLOR = '#8d5d42';

function createOakLeaves(curve: Spline, count: number, colors: string[]): Part[] {
  const random = createRandom(curve);
  return distributeAlong(curve, count).map(({ offset: [x, y] }, index) => ({
    parts: {
      blade: { shape: OAK_LEAF, fill: getItem(colors, index) },
      midrib: { line: '0,6 0,-64', stroke: getShadowColor(getItem(colors, index)), width: 2.5 },
    },
    offset: [x, y + random.getJitter(18)],
    rotation: 180 + random.getJitter(100),
    scale: random.getNumber(0.7, 0.95),
  }));
}

function createOldOak(palette: OakPalette): Drawing {
  const [shade, ...leafColors] = palette.leaves;
  return {
    sky: createBackdrop(palette.sky),
    farTrees: {
      shape: [
        { center: [0, -200], radius: [104, 120], lobeCount: 9, lobeDepth: 0.09 },
        { tube: '0,-100,18 0,0,26' },
      ],
      fill: palette.farTrees,
      copies: mapRange(5, (index): Transform => ({
        offset: [220 + index * 185, 1150],
        scale: 0.85 + (index % 2) * 0.25,
      })),
    },
    lawn: createGround({ ridge: '-40,1120! 300,1136 700,1116 1040,1130!', color: palette.lawn }),
    trunk: {
      shape: [
        '-20,0! 130,0! 112,400 118,900 150,1110 220,1190! 90,1184! -20,1204!',
        { tube: '80,230,84 300,166,56 640,160,42 1020,130,26' },
      ],
      fill: BARK_COLOR,
      markings: {
        bark: {
          line: [
            '30,300 40,420 28,520',
            '80,360 74,500',
            '24,740 34,860 24,960',
            '84,760 84,900 96,980',
            '220,184 400,156 560,160',
          ],
          stroke: cocoa,
          width: 5,
          opacity: 0.6,
        },
      },
    },
    hollow: { shape: { center: [54, 630], radius: [30, 46] }, fill: cocoa },
    door: {
      shape: 'M14 1170V1070A44 44 0 0 1 102 1070V1170Z',
      fill: teal,
      shadowWidth: 7,
      markings: { pane: { shape: { dots: '58,1072,16 86,1122,5' }, fill: butter } },
    },
    ropes: { line: ['290,140 290,270', '810,130 810,270'], stroke: tan, width: 10 },
    signFrame: {
      shape: { x: 160, y: 244, width: 780, height: 490, cornerRadius: 44 },
      fill: '#b98555',
      shadowWidth: 8,
    },
    sign: { shape: { x: 180, y: 262, width: 740, height: 452, cornerRadius: 30 }, fill: '#fff4de' },
    nails: { shape: { dots: '290,254,8 810,254,8' }, fill: cocoa },
    crown: {
      shape: mapRange(6, (index): Shape => ({
        center: [index * 200, 0],
        radius: [150, index % 5 ? 116 : 200],
        lobeCount: 11,
        lobeDepth: 0.1,
      })),
      fill: shade,
    },
    leaves: [
      ...createOakLeaves('-20,0 500,-10 1020,0', 26, leafColors),
      ...createOakLeaves('-10,190 160,90 500,70 860,80 1020,180', 34, leafColors),
      ...createOakLeaves('0,90 60,70 110,30', 4, leafColors),
    ],
    acorns: {
      parts: LARGE_ACORN,
      copies: [
        { offset: [430, 224], scale: 0.5 },
        { offset: [670, 220], scale: 0.5 },
      ],
    },
    grass: createGrass({
      color: getShadowColor(palette.lawn),
      offsets: [
        [80, 1270],
        [330, 1190],
        [520, 1360],
        [700, 1180],
        [930, 1220],
      ],
    }),
    undergrowth: {
      parts: { leaves: createOakLeaves('-20,10 500,-24 1020,10', 30, palette.leaves) },
      offset: [1000, 1400],
      rotation: 180,
    },
    flowers: {
      parts: createFlower({ color: palette.flowers, stemColor: forest }),
      copies: [
        { offset: [40, 1400] },
        { offset: [96, 1410], scale: 0.75 },
        { offset: [960, 1400] },
      ],
    },
  };
}

export const OLD_OAK: Setting = {
  id: 'bramble-old-oak',
  textAreas: [{ box: { x: 214, y: 282, width: 672, height: 412 } }],
  backdrops: [
    {
      name: 'Summer',
      swatch: ['#cde9e6', '#5d9a5f'],
      colors: { envelope: '#2b6b57', liner: '#f4f6dc', accent: '#e58a45', tint: '#ebf5ee' },
      inks: [{ titleColor: forest, bodyColor: cocoa }],
      drawing: createOldOak({
        sky: ['#a9dbe4', '#cdebe6', '#f3f8dc'],
        farTrees: '#b2d8b4',
        leaves: ['#2f6b50', '#6fae62', '#a8c96c', '#4c9160'],
        lawn: '#a9cd7c',
        flowers: white,
      }),
    },
    {
      name: 'Harvest',
      swatch: ['#6b4470', '#e58a3c'],
      colors: { envelope: '#5e3a63', liner: '#fbeed6', accent: '#e08a3c', tint: '#f8efe6' },
      inks: [{ titleColor: '#b0432b', bodyColor: cocoa }],
      drawing: createOldOak({
        sky: ['#3f2b55', '#4c3260', '#643d66', '#b4666c', '#f0a880'],
        farTrees: '#472f58',
        leaves: ['#8a3f2c', '#e58a3c', '#f3c052', '#cf5a38'],
        lawn: '#dcc276',
        flowers: coral,
      }),
    },
  ],
};
