import { createGround, createHedge, createPebbles } from '@/artwork/drawings/scenery/ground';
import { createBlossom } from '@/artwork/drawings/scenery/plants';
import { CLOUD, createBackdrop } from '@/artwork/drawings/scenery/sky';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS, getHighlightColor, getShadowColor } from '@/artwork/engine/characters/palette';
import type { Setting } from '@/artwork/engine/characters/world';
import { mapRange } from '@/artwork/engine/core/geometry';
import { createFarmBunting, SMILING_SUN, TALL_SUNFLOWER } from './farmScenery';

const { butter, green, white } = COLORS;

interface BarnPalette {
  sky: string[];
  wall: string;
  roof: string;
  interior: string;
  yard: string;
}

function createBarn(palette: BarnPalette): Drawing {
  const roofLine = '20,520! 150,220! 500,84! 850,220! 980,520!';
  return {
    sky: createBackdrop(palette.sky),
    sun: { parts: SMILING_SUN, offset: [104, 96], scale: 0.8 },
    clouds: {
      shape: CLOUD,
      fill: white,
      copies: [
        { offset: [880, 120], scale: 0.9 },
        { offset: [1000, 300], scale: 0.6 },
      ],
    },
    hills: createGround({ ridge: '-40,900! 500,960 1040,890!', color: green }),
    weathervane: {
      line: [
        '500,80 500,22',
        '456,40 544,40',
        '530,28! 546,40! 530,52!',
        '450,30! 462,40! 450,50!',
      ],
      stroke: palette.roof,
      width: 6,
    },
    wall: {
      shape: '56,1160! 56,480! 160,226! 500,94! 840,226! 944,480! 944,1160!',
      fill: palette.wall,
      markings: {
        boards: {
          line: mapRange(15, (index) => `${80 + index * 60},80 ${80 + index * 60},1160`),
          stroke: getShadowColor(palette.wall, 0.5),
          width: 4,
        },
      },
    },
    roof: { line: roofLine, stroke: palette.roof, width: 40 },
    fascia: { line: roofLine, stroke: white, width: 16, offset: [0, 24] },
    loftWindow: { shape: { center: [500, 186], radius: 36 }, fill: butter },
    loftFrame: {
      line: [{ center: [500, 186], radius: 36 }, '464,186 536,186', '500,150 500,222'],
      stroke: white,
      width: 8,
    },
    doorway: {
      shape: { x: 220, y: 720, width: 560, height: 440, cornerRadius: 0 },
      fill: palette.interior,
      markings: {
        haystack: {
          shape: [
            { center: [300, 1170], radius: [190, 150], lobeCount: 20, lobeDepth: 0.06 },
            { center: [700, 1170], radius: [200, 120], lobeCount: 20, lobeDepth: 0.06 },
          ],
          fill: getHighlightColor(palette.interior, 0.14),
        },
      },
    },
    doors: {
      line: ['70,720! 220,720! 220,1150! 70,1150! 70,720! 220,935! 70,1150!', '70,935 220,935'],
      stroke: '#f6e3d6',
      width: 13,
      copies: [{}, { offset: [1000, 0], isFlipped: true }],
    },
    lintel: { line: '60,714 940,714', stroke: white, width: 20 },
    bunting: [
      createFarmBunting('220,722 360,746 500,722', 5),
      createFarmBunting('500,722 640,746 780,722', 5),
    ],
    yard: createGround({ ridge: '-40,1146! 500,1140 1040,1146!', color: palette.yard }),
    straw: createPebbles({
      seed: 'yard',
      count: 50,
      area: { x: 0, y: 1170, width: 1000, height: 190 },
      color: getShadowColor(palette.yard, 0.7),
    }),
    sunflowers: {
      parts: TALL_SUNFLOWER,
      copies: [{ offset: [24, 1180] }, { offset: [976, 1180], isFlipped: true }],
    },
    verge: createHedge({
      ridge: '-40,1376! 500,1392 1040,1376!',
      color: '#4c9158',
      backColor: green,
      leafScale: 0.55,
    }),
    daisies: [40, 130, 870, 960].map((x, index) =>
      createBlossom({ center: [x, index % 3 ? 1376 : 1350], radius: 22, color: white }),
    ),
  };
}

export const BIG_BARN: Setting = {
  id: 'farm-barn',
  textAreas: [{ box: { x: 180, y: 270, width: 640, height: 416 } }],
  backdrops: [
    {
      name: 'Red',
      swatch: ['#b0362f', '#b5e0ee'],
      colors: { envelope: '#a3302b', liner: '#fff3dc', accent: '#f0b23c', tint: '#fcefe8' },
      inks: [{ titleColor: butter, bodyColor: white }],
      drawing: createBarn({
        sky: ['#a9dbee', '#eaf7ee'],
        wall: '#b0362f',
        roof: '#54475a',
        interior: '#b9814c',
        yard: '#efd391',
      }),
    },
    {
      name: 'Pink',
      swatch: ['#f8c6cb', '#cdeee4'],
      colors: { envelope: '#9c3559', liner: '#fdeef0', accent: '#2a9d9a', tint: '#fdf0f2' },
      inks: [{ titleColor: '#a02c55', bodyColor: '#57303a' }],
      drawing: createBarn({
        sky: ['#b4e3da', '#fff6dc'],
        wall: '#f8c6cb',
        roof: '#a8566f',
        interior: '#62a39e',
        yard: '#c9e0a0',
      }),
    },
  ],
};
