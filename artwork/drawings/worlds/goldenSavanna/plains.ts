import { createGround, createHedge } from '@/artwork/drawings/scenery/ground';
import { createFern, createGrass } from '@/artwork/drawings/scenery/plants';
import {
  CLOUD,
  createBackdrop,
  createBrushStreaks,
  createSparkles,
} from '@/artwork/drawings/scenery/sky';
import type { Drawing, Part } from '@/artwork/engine/characters/drawing';
import { COLORS, getHighlightColor, getShadowColor } from '@/artwork/engine/characters/palette';
import type { Setting } from '@/artwork/engine/characters/world';
import { createAcacia, createTussock, SAVANNA_ENVELOPES } from './scenery';

const { butter, cocoa, cream } = COLORS;

interface PlainsPalette {
  air: string[];
  sun: string;
  cloud: string;
  farLand: string;
  tree: string;
  trunk: string;
  plain: string;
  verge: string;
  hasStars?: boolean;
}

function createPlains(palette: PlainsPalette): Drawing {
  return {
    air: createBackdrop(palette.air),
    streaks: createBrushStreaks({
      seed: 'plains',
      count: 9,
      top: 600,
      bottom: 980,
      color: cream,
      opacity: 0.22,
    }),
    stars:
      palette.hasStars &&
      createSparkles({
        points: '70,200,12 110,380,16 50,500,8 930,260,18 890,420,10 950,530,12 420,50,8 600,70,14',
        color: butter,
      }),
    halo: { shape: { center: [500, 980], radius: 380 }, fill: palette.sun, opacity: 0.3 },
    sun: { shape: { center: [500, 980], radius: 310 }, fill: palette.sun },
    clouds: {
      shape: CLOUD,
      fill: palette.cloud,
      copies: [
        { offset: [50, 620], scale: 1.1 },
        { offset: [950, 660], scale: 0.9, isFlipped: true },
      ],
    },
    boughs: {
      offset: [500, 0],
      copies: [{}, { isFlipped: true }],
      parts: {
        fronds: [palette.tree, getHighlightColor(palette.tree, 0.25), palette.tree].map(
          (color, index): Part => ({
            parts: createFern(color),
            offset: [-520, -20],
            rotation: 88 + index * 30,
            scale: 1 - index * 0.1,
          }),
        ),
      },
    },
    hills: createGround({
      ridge: '-40,1030! 140,1000 400,1050 680,1040 880,996 1040,1020!',
      color: palette.farLand,
      highlightWidth: 0,
    }),
    farTrees: {
      parts: createAcacia({ color: palette.farLand, trunkColor: palette.farLand }),
      copies: [
        { offset: [290, 1040], scale: 0.36 },
        { offset: [730, 1040], scale: 0.42, isFlipped: true },
      ],
    },
    trees: {
      parts: createAcacia({ color: palette.tree, trunkColor: palette.trunk }),
      copies: [
        { offset: [50, 1120], scale: 1.15 },
        { offset: [960, 1120], isFlipped: true },
      ],
    },
    plain: createGround({ ridge: '-40,1100! 300,1090 640,1104 1040,1092!', color: palette.plain }),
    grass: createGrass({
      color: getShadowColor(palette.plain, 1.2),
      offsets: [
        [150, 1170],
        [330, 1150],
        [520, 1280],
        [700, 1160],
        [880, 1190],
      ],
    }),
    tussocks: {
      parts: createTussock({ color: palette.verge, seedColor: cream }),
      copies: [{ offset: [30, 1330] }, { offset: [972, 1330], isFlipped: true }],
    },
    verge: createHedge({
      ridge: '-40,1320! 500,1314 1040,1320!',
      color: palette.verge,
      backColor: palette.tree,
      leafScale: 0.45,
    }),
  };
}

const VERGE_INKS = { titleColor: cream, bodyColor: cream };

export const SAVANNA_PLAINS: Setting = {
  id: 'savanna-plains',
  textAreas: [
    { box: { x: 190, y: 166, width: 620, height: 410 }, content: 'body' },
    { box: { x: 160, y: 1326, width: 680, height: 64 }, content: 'name' },
  ],
  backdrops: [
    {
      name: 'Sunrise',
      swatch: ['#fbd9a0', '#c8613a'],
      colors: SAVANNA_ENVELOPES.clay,
      inks: [{ titleColor: '#b84a28', bodyColor: cocoa }, VERGE_INKS],
      drawing: createPlains({
        air: ['#fff3d8', '#fde8c2', '#f9c08e', '#ef8f6c', '#ef8f6c'],
        sun: '#fff2cc',
        cloud: '#fff6e4',
        farLand: '#cf7a5c',
        tree: '#728f4a',
        trunk: '#6f4632',
        plain: '#d5c56e',
        verge: '#4c5f34',
      }),
    },
    {
      name: 'Dusk',
      swatch: ['#3c2f6b', '#f0a078'],
      colors: SAVANNA_ENVELOPES.dusk,
      inks: [{ titleColor: butter, bodyColor: cream }, VERGE_INKS],
      drawing: createPlains({
        air: ['#2b2658', '#43337a', '#8c4f8e', '#e8857e', '#e8857e'],
        sun: '#fbd9c0',
        cloud: '#9a68a4',
        farLand: '#8a5388',
        tree: '#3f7a74',
        trunk: '#3a2a48',
        plain: '#c9a074',
        verge: '#2f2850',
        hasStars: true,
      }),
    },
  ],
};
