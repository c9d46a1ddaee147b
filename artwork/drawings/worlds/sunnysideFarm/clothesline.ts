import { createGround, createHedge } from '@/artwork/drawings/scenery/ground';
import { createBlossom, createGrass } from '@/artwork/drawings/scenery/plants';
import { CLOUD, createBackdrop } from '@/artwork/drawings/scenery/sky';
import type { Drawing, Part } from '@/artwork/engine/characters/drawing';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import type { Setting } from '@/artwork/engine/characters/world';
import { insetBox, mapRange } from '@/artwork/engine/core/geometry';
import { getItem } from '@/artwork/engine/core/random';
import { createCropField, DISTANT_BARN, TALL_SUNFLOWER } from './farmScenery';

const { brown, cocoa, coral, green, pink, plum, teal, white, yellow } = COLORS;

interface GardenPalette {
  sky: string[];
  field: string;
  lawn: string;
  patches: string[];
  flowers: string;
}

const QUILT_BOX = { x: 110, y: 110, width: 780, height: 540 };

const PATCH_SIZE = 60;

function createQuiltPatches(colors: string[]): Part[] {
  const columnCount = QUILT_BOX.width / PATCH_SIZE;
  return mapRange((columnCount * QUILT_BOX.height) / PATCH_SIZE, (index): Part => ({
    offset: [
      QUILT_BOX.x + (index % columnCount) * PATCH_SIZE,
      QUILT_BOX.y + Math.floor(index / columnCount) * PATCH_SIZE,
    ],
    parts: {
      patch: {
        shape: { x: 0, y: 0, width: PATCH_SIZE, height: PATCH_SIZE, cornerRadius: 3 },
        fill: getItem(colors, index),
      },
      motif: {
        shape:
          index % 2
            ? { dots: '16,16,4 44,16,4 30,30,4 16,44,4 44,44,4' }
            : { center: [30, 30], radius: 19, tipCount: 8 },
        fill: white,
      },
    },
  }));
}

function createClothesline(palette: GardenPalette): Drawing {
  return {
    sky: createBackdrop(palette.sky),
    clouds: {
      shape: CLOUD,
      fill: white,
      opacity: 0.7,
      copies: [
        { offset: [220, 70], scale: 0.7 },
        { offset: [800, 60], scale: 0.55 },
        { offset: [330, 810], scale: 0.8 },
        { offset: [700, 770], scale: 0.6 },
      ],
    },
    barn: { parts: DISTANT_BARN, offset: [800, 926], scale: 0.6 },
    field: createCropField({
      ridge: '-40,940! 300,960 760,920 1040,930!',
      color: palette.field,
      slant: -600,
    }),
    lawn: createGround({ ridge: '-40,1060! 400,1050 1040,1084!', color: palette.lawn }),
    posts: { line: ['34,70 34,1130', '966,70 966,1130'], stroke: brown, width: 22 },
    cord: { line: '34,96 130,108 500,110 870,108 966,96', stroke: cocoa, width: 5 },
    patches: createQuiltPatches(palette.patches),
    panel: { shape: { ...insetBox(QUILT_BOX, PATCH_SIZE), cornerRadius: 0 }, fill: '#fffaee' },
    pegs: {
      line: [140, 380, 620, 860].map((x) => `${x},88 ${x},126`),
      stroke: '#c98f55',
      width: 13,
    },
    grass: createGrass({
      color: getShadowColor(palette.lawn),
      offsets: [
        [200, 1130],
        [420, 1100],
        [520, 1330],
        [760, 1140],
      ],
    }),
    sunflowers: {
      parts: {
        plants: {
          parts: TALL_SUNFLOWER,
          copies: [
            { offset: [44, 1130], scale: 1.2 },
            { offset: [104, 1170], rotation: 4, scale: 0.8 },
            { offset: [20, 1290], scale: 0.75 },
          ],
        },
      },
      copies: [{}, { offset: [1000, 0], isFlipped: true }],
    },
    verge: createHedge({
      ridge: '-40,1366! 500,1380 1040,1366!',
      color: '#3f8556',
      backColor: green,
      leafScale: 0.6,
    }),
    flowers: mapRange(11, (index) =>
      createBlossom({
        center: [30 + index * 94, 1362 + (index % 2) * 16],
        radius: index % 2 ? 16 : 22,
        color: index % 2 ? white : palette.flowers,
      }),
    ),
  };
}

export const CLOTHESLINE: Setting = {
  id: 'farm-clothesline',
  textAreas: [{ box: { x: 188, y: 180, width: 624, height: 402 } }],
  backdrops: [
    {
      name: 'Summer',
      swatch: ['#8fcfe8', '#f47c64'],
      colors: { envelope: '#1f6f6d', liner: '#fffaee', accent: '#f47c64', tint: '#eaf5f8' },
      inks: [{ titleColor: '#cf4a36', bodyColor: cocoa }],
      drawing: createClothesline({
        sky: ['#86c9e6', '#b2e0ee', '#e6f6ee'],
        field: '#e6cf74',
        lawn: '#96c672',
        patches: [coral, teal, yellow, '#4d7fbd'],
        flowers: coral,
      }),
    },
    {
      name: 'Spring',
      swatch: ['#d3c2ee', '#a6dec6'],
      colors: { envelope: '#6b4690', liner: '#fdf3f0', accent: '#ea7295', tint: '#f5f0fa' },
      inks: [{ titleColor: plum, bodyColor: '#54475a' }],
      drawing: createClothesline({
        sky: ['#cbb9ec', '#f6cdd8', '#fde8d0'],
        field: '#b2d8a8',
        lawn: '#8ccaa4',
        patches: ['#f29ab0', '#7fcdb4', '#f7d271', '#a387d6'],
        flowers: pink,
      }),
    },
  ],
};
