import { createGround, createHedge } from '@/artwork/drawings/scenery/ground';
import { createStringLights } from '@/artwork/drawings/scenery/party';
import { createGrass, createMushroom, createSprig } from '@/artwork/drawings/scenery/plants';
import { createBackdrop } from '@/artwork/drawings/scenery/sky';
import { BIRCH_TRUNK, FIR_TREE } from '@/artwork/drawings/scenery/trees';
import type { Drawing, Part } from '@/artwork/engine/characters/drawing';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import { distributeAlong } from '@/artwork/engine/characters/placement';
import type { Setting } from '@/artwork/engine/characters/world';
import { mapRange, type Transform } from '@/artwork/engine/core/geometry';
import { createRandom, getItem } from '@/artwork/engine/core/random';

const { cocoa, cream, forest, orange, red } = COLORS;

interface GladePalette {
  sky: string[];
  farTrees: string;
  nearTrees: string;
  lawn: string;
  hedge: string;
  leaves: string[];
}

function createCanopy(colors: string[]): Part[] {
  const random = createRandom('canopy');
  return distributeAlong('-30,330 120,40 500,-70 880,40 1030,330', 34).map(
    ({ offset, rotation }, index) => ({
      parts: createSprig({ color: getItem(colors, index), hasBerries: index % 5 === 0 }),
      offset,
      rotation: rotation + (index % 2 ? 125 : -115) + random.getJitter(40),
      scale: random.getNumber(0.7, 0.85),
    }),
  );
}

function createGlade(palette: GladePalette): Drawing {
  return {
    sky: createBackdrop(palette.sky),
    farTrees: {
      shape: FIR_TREE,
      fill: palette.farTrees,
      outset: 3,
      copies: mapRange(9, (index): Transform => ({
        offset: [index * 125, 1110],
        scale: 0.9 + (index % 3) * 0.14,
      })),
    },
    nearTrees: {
      shape: FIR_TREE,
      fill: palette.nearTrees,
      shadowWidth: 14,
      copies: [
        { offset: [120, 1130], scale: 1.5 },
        { offset: [890, 1130], scale: 1.6 },
      ],
    },
    birches: {
      parts: BIRCH_TRUNK,
      copies: [{ offset: [14, 1140] }, { offset: [987, 1140], isFlipped: true }],
    },
    lights: createStringLights({ wire: '40,630 500,712 960,630', bulbCount: 15 }),
    canopyShade: {
      shape: '-20,-20! 1020,-20! 1020,300! 880,70 500,0 120,70 -20,300!',
      fill: palette.hedge,
    },
    canopy: createCanopy(palette.leaves),
    lawn: createGround({ ridge: '-40,1100! 240,1110 600,1090 1040,1104!', color: palette.lawn }),
    grass: createGrass({
      color: getShadowColor(palette.lawn),
      offsets: [
        [90, 1230],
        [260, 1170],
        [480, 1280],
        [720, 1190],
        [920, 1240],
      ],
    }),
    hedge: createHedge({
      ridge: '-40,1318! 500,1310 1040,1318!',
      color: palette.hedge,
      backColor: palette.nearTrees,
      leafScale: 0.5,
    }),
    mushrooms: [
      { parts: createMushroom(red), offset: [70, 1390], rotation: -6, scale: 0.9 },
      { parts: createMushroom(orange), offset: [930, 1392], rotation: 10, scale: 0.7 },
    ],
  };
}

const HEDGE_INKS = { titleColor: cream, bodyColor: cream };

export const GLADE: Setting = {
  id: 'bramble-glade',
  textAreas: [
    { box: { x: 190, y: 200, width: 620, height: 430 }, content: 'body' },
    { box: { x: 170, y: 1322, width: 660, height: 66 }, content: 'name' },
  ],
  backdrops: [
    {
      name: 'Autumn',
      swatch: ['#fbe3bd', '#c96a3d'],
      colors: { envelope: '#8a3f27', liner: '#fbeed6', accent: '#d9973a', tint: '#fbf0df' },
      inks: [{ titleColor: '#b8482e', bodyColor: cocoa }, HEDGE_INKS],
      drawing: createGlade({
        sky: ['#fdf1d8', '#fdf1d8', '#f9e4bc', '#f6d8a8'],
        farTrees: '#c9cba0',
        nearTrees: '#7f9a72',
        lawn: '#c9bd6c',
        hedge: '#6b3a2b',
        leaves: ['#e08a3c', '#c9553a', '#f0bc4e', '#a3a34e'],
      }),
    },
    {
      name: 'Twilight',
      swatch: ['#24504a', '#fde296'],
      colors: { envelope: '#1f5f47', liner: '#f8efd2', accent: '#c98f35', tint: '#e6f1ea' },
      inks: [{ titleColor: '#fde296', bodyColor: cream }, HEDGE_INKS],
      drawing: createGlade({
        sky: ['#1c3f42', '#23524c', '#3f7f68', '#74ad80'],
        farTrees: '#35705c',
        nearTrees: forest,
        lawn: '#8fb46e',
        hedge: '#173530',
        leaves: ['#5d9a6a', '#8fbf76', '#3f7f62', '#c9cf7a'],
      }),
    },
  ],
};
