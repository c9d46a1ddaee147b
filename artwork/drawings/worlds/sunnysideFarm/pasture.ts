import { createGround } from '@/artwork/drawings/scenery/ground';
import { createBlossom, createGrass, createLeaf } from '@/artwork/drawings/scenery/plants';
import { CLOUD, createBackdrop } from '@/artwork/drawings/scenery/sky';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import type { Setting } from '@/artwork/engine/characters/world';
import { mapRange } from '@/artwork/engine/core/geometry';
import { createCropField, createRailFence, DISTANT_BARN, SMILING_SUN } from './farmScenery';

const { brown, cocoa, green, navy, red, white, yellow } = COLORS;

interface PasturePalette {
  sky: string[];
  fields: [string, string];
  lawn: string;
  gingham: string;
}

function createPasture(palette: PasturePalette): Drawing {
  return {
    sky: createBackdrop(palette.sky),
    clouds: {
      shape: CLOUD,
      fill: white,
      opacity: 0.85,
      copies: [
        { offset: [930, 310], scale: 0.8 },
        { offset: [560, 360], scale: 0.55 },
      ],
    },
    sun: { parts: SMILING_SUN, offset: [96, 356], scale: 0.72 },
    barn: { parts: DISTANT_BARN, offset: [880, 492], scale: 0.65 },
    farField: createCropField({
      ridge: '-40,560! 400,530 800,484 1040,490!',
      color: palette.fields[0],
      slant: -700,
    }),
    nearField: createCropField({
      ridge: '-40,480! 200,496 600,590 1040,620!',
      color: palette.fields[1],
      slant: 700,
    }),
    lawn: createGround({ ridge: '-40,664! 500,656 1040,664!', color: palette.lawn }),
    fence: createRailFence({ baseY: 680, color: '#d9ac78' }),
    grass: createGrass({
      color: getShadowColor(palette.lawn),
      offsets: [
        [50, 760],
        [230, 720],
        [520, 812],
        [760, 726],
        [950, 780],
      ],
    }),
    cloth: {
      shape: { x: -20, y: 836, width: 1040, height: 590, cornerRadius: 0 },
      fill: white,
      markings: {
        warp: {
          line: mapRange(13, (index) => `${20 + index * 80},800 ${20 + index * 80},1440`),
          stroke: palette.gingham,
          width: 40,
          opacity: 0.5,
        },
        weft: {
          line: mapRange(8, (index) => `-20,${856 + index * 80} 1020,${856 + index * 80}`),
          stroke: palette.gingham,
          width: 40,
          opacity: 0.5,
        },
      },
    },
    label: { shape: { x: 84, y: 884, width: 832, height: 470, cornerRadius: 44 }, fill: '#fffaee' },
    stitching: {
      line: { x: 100, y: 900, width: 800, height: 438, cornerRadius: 32 },
      stroke: palette.gingham,
      width: 4,
      dashArray: '12 11',
    },
    cornerFlowers: {
      parts: {
        leaves: { parts: createLeaf(green), copies: [{ rotation: 90 }, { rotation: 180 }] },
        blossom: createBlossom({ center: [0, 0], radius: 38, color: yellow, centerColor: brown }),
      },
      copies: [{ offset: [98, 898] }, { offset: [902, 1340], rotation: 180 }],
    },
  };
}

export const PASTURE: Setting = {
  id: 'farm-pasture',
  textAreas: [{ box: { x: 150, y: 920, width: 700, height: 400 } }],
  backdrops: [
    {
      name: 'Cherry',
      swatch: ['#e2503f', '#b5e0ee'],
      colors: { envelope: '#a3302b', liner: '#fffaee', accent: '#5da35c', tint: '#fcf0ea' },
      inks: [{ titleColor: '#c23a2e', bodyColor: cocoa }],
      drawing: createPasture({
        sky: ['#a5d9ee', '#dff3f2', '#dff3f2', '#dff3f2'],
        fields: ['#f0d478', '#86bf78'],
        lawn: '#acd37a',
        gingham: red,
      }),
    },
    {
      name: 'Cornflower',
      swatch: ['#5b8fd0', '#fcd9b0'],
      colors: { envelope: '#2f5596', liner: '#fffaee', accent: '#f0b23c', tint: '#edf2fa' },
      inks: [{ titleColor: '#2f5ea8', bodyColor: navy }],
      drawing: createPasture({
        sky: ['#fde9bd', '#f9c3a8', '#f9c3a8', '#f9c3a8'],
        fields: ['#c2a9d6', '#8fbfa0'],
        lawn: '#bccf84',
        gingham: '#5b8fd0',
      }),
    },
  ],
};
