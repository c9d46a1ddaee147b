import { formatPanel, parseCopies } from '@/artwork/drawings/scenery/cardShapes';
import { createGround, createHedge } from '@/artwork/drawings/scenery/ground';
import { createBlossom } from '@/artwork/drawings/scenery/plants';
import { CLOUD, createBackdrop, createSparkles } from '@/artwork/drawings/scenery/sky';
import { createRoadway, createStreetTrees } from '@/artwork/drawings/scenery/townscape';
import type { Drawing, Part } from '@/artwork/engine/characters/drawing';
import { COLORS } from '@/artwork/engine/characters/palette';
import type { Setting } from '@/artwork/engine/characters/world';
import { mapRange } from '@/artwork/engine/core/geometry';
import { getItem } from '@/artwork/engine/core/random';

const { butter, cream, navy, white } = COLORS;

interface StreetPalette {
  sky: string[];
  clouds: string;
  hill: string;
  houses: string[];
  roofs: string;
  windows: string;
  trees: string;
  road: string;
  isNight: boolean;
}

const ROOF_SHAPES = [
  'M-82,2L0,-78L82,2Z',
  'M-78,2L-56,-52H56L78,2Z',
  'M-72,2V-22H-44V-46H-18V-70H18V-46H44V-22H72V2Z',
];

function createHouses({ houses, roofs, windows }: StreetPalette): Part[] {
  return [730, 830, 880, 850, 890, 820, 740].map((top, index) => ({
    offset: [62 + index * 146, top],
    parts: {
      wall: { shape: formatPanel([-72, 0], [72, 1110 - top]), fill: getItem(houses, index) },
      roof: { shape: getItem(ROOF_SHAPES, index), fill: roofs, outset: 2 },
      atticWindow: { shape: { center: [0, -24], radius: 11 }, fill: windows },
      windows: {
        shape: 'M-13,40V12C-13,-4 13,-4 13,12V40Z',
        fill: windows,
        copies: mapRange(3 * Math.floor((1000 - top) / 62), (cell) => ({
          offset: [(cell % 3) * 42 - 42, 20 + Math.floor(cell / 3) * 62],
        })),
      },
      shop: {
        offset: [0, 1100 - top],
        parts: {
          front: {
            shape: [formatPanel([-54, -60], [10, -16]), formatPanel([24, -60], [54, 0])],
            fill: windows,
          },
          awning: {
            shape: '-58,-88! 58,-88! 68,-56! -68,-56!',
            fill: roofs,
            markings: {
              stripes: {
                line: 'M-44,-90V-50M-15,-90V-50M15,-90V-50M44,-90V-50',
                stroke: cream,
                width: 13,
              },
            },
          },
        },
      },
    },
  }));
}

function createStreet(palette: StreetPalette): Drawing {
  return {
    sky: createBackdrop(palette.sky),
    stars:
      palette.isNight &&
      createSparkles({
        points:
          '300,60,14 470,100,16 640,50,12 60,330,18 944,400,14 90,560,14 920,590,12 780,110,14 300,700,10 700,690,14',
        color: butter,
      }),
    sunRays: !palette.isNight && {
      shape: { center: [104, 100], radius: 108, tipCount: 14, innerRatio: 0.74 },
      fill: butter,
      outset: 3,
    },
    sunOrMoon: {
      shape: palette.isNight
        ? 'M120,40C20,40 20,180 116,176Q150,172 168,144C90,156 70,80 120,40Z'
        : { center: [104, 100], radius: 64 },
      fill: COLORS.yellow,
    },
    clouds: {
      shape: CLOUD,
      fill: palette.clouds,
      copies: parseCopies('880,150,1.1 560,84,0.55 10,470,0.85 1000,520,0.8'),
    },
    hill: createGround({
      ridge: '-40,840! 260,760 560,790 800,750 1040,830!',
      color: palette.hill,
    }),
    houses: createHouses(palette),
    road: createRoadway({ top: 1122, markingY: 1214, color: palette.road }),
    trees: createStreetTrees('136,1108,0.9 866,1108,0.9', palette.trees),
    verge: createHedge({
      ridge: '-40,1322! 500,1316 1040,1322!',
      color: '#21564b',
      backColor: palette.trees,
      leafScale: 0.4,
    }),
    flowers: [
      createBlossom({ center: [56, 1352], radius: 24, color: COLORS.pink }),
      createBlossom({ center: [108, 1376], radius: 15, color: white }),
      createBlossom({ center: [944, 1354], radius: 24, color: COLORS.coral }),
    ],
  };
}

export const DAYTIME_STREET = createStreet({
  sky: ['#a5daf0', '#dcf2f6', cream, cream],
  clouds: white,
  hill: '#c3e2b4',
  houses: ['#f8bfae', '#fbe0a0', '#b7dfd6', '#d9cbee', '#fbd3b4'],
  roofs: '#8aa3c8',
  windows: white,
  trees: '#6db36a',
  road: '#9a9fb8',
  isNight: false,
});

const VERGE_INKS = { titleColor: cream, bodyColor: cream };

export const MAIN_STREET: Setting = {
  id: 'beeptown-main-street',
  textAreas: [
    { box: { x: 150, y: 196, width: 700, height: 420 }, content: 'body' },
    { box: { x: 150, y: 1328, width: 700, height: 62 }, content: 'name' },
  ],
  backdrops: [
    {
      name: 'Sunny',
      swatch: ['#a5daf0', '#e2503f'],
      colors: { envelope: '#b23628', liner: '#fdf0d0', accent: '#f9c13f', tint: '#e8f4f9' },
      inks: [{ titleColor: '#cf3f2e', bodyColor: navy }, VERGE_INKS],
      drawing: DAYTIME_STREET,
    },
    {
      name: 'Evening',
      swatch: ['#2b3874', '#fde296'],
      colors: { envelope: '#2b3874', liner: '#fdf0d0', accent: '#ee7a5f', tint: '#ebedf9' },
      inks: [{ titleColor: butter, bodyColor: cream }, VERGE_INKS],
      drawing: createStreet({
        sky: ['#1f2a60', '#35448a', '#9a7cb8', '#f3b0a0'],
        clouds: '#4f5ca4',
        hill: '#4f5a9c',
        houses: ['#a98cc0', '#8d94cf', '#c49ab8', '#86a6c8'],
        roofs: '#464a88',
        windows: butter,
        trees: '#4f9a7c',
        road: '#a5a3c8',
        isNight: true,
      }),
    },
  ],
};
