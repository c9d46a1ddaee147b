import { CASTLE } from '@/artwork/drawings/scenery/castle';
import { createGround, createGroundShadow, createHedge } from '@/artwork/drawings/scenery/ground';
import {
  createBlossom,
  createFlower,
  createGrass,
  createSprig,
} from '@/artwork/drawings/scenery/plants';
import {
  createBackdrop,
  createBrushStreaks,
  createRainbow,
  createSparkles,
} from '@/artwork/drawings/scenery/sky';
import { BLOSSOM_TREE } from '@/artwork/drawings/scenery/trees';
import { createBiped } from '@/artwork/engine/characters/biped';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { createFreeform } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';
import { scatterItems } from '@/artwork/engine/characters/placement';
import { AMARA, SORBETTA } from './characters';

const { butter, forest, mint, pink, rose, white, yellow } = COLORS;

export const UNICORN_TALE_DRAWING: Drawing = {
  backdrop: createBackdrop(['#cdb9ec', '#f8cfdc', '#ffe9d6']),
  haze: createBrushStreaks({
    seed: 'haze',
    count: 16,
    top: 0,
    bottom: 330,
    color: white,
    opacity: 0.25,
  }),
  rainbow: { parts: createRainbow({ radius: 484, innerColor: '#fff6ec' }), offset: [500, 520] },
  outerSparkles: createSparkles({
    points: '70,70,24 170,44,14 44,190,13 930,70,26 836,44,13 960,190,16',
    color: white,
  }),
  innerSparkles: createSparkles({
    points: '500,190,14 166,500,14 170,610,10 834,500,14 830,610,10',
    color: yellow,
  }),
  glow: { shape: { center: [500, 820], radius: [400, 110] }, fill: '#fbcfd6', edgeBlur: 30 },
  clouds: {
    shape: [
      { center: [50, 740], radius: [150, 84], lobeCount: 9, lobeDepth: 0.16 },
      { center: [970, 750], radius: [150, 104], lobeCount: 9, lobeDepth: 0.16 },
    ],
    fill: '#fde6ee',
    shadowWidth: 16,
  },
  farHills: createGround({
    ridge: '-40,820! 110,790 260,830 460,750 680,830 860,800 1040,830!',
    color: '#bba2e0',
    highlightWidth: 26,
  }),
  nearHills: createGround({
    ridge: '-40,930! 200,910 520,960 830,916 1040,940!',
    color: '#9585cc',
  }),
  castle: { parts: CASTLE, offset: [836, 944], scale: 0.86 },
  trees: {
    parts: BLOSSOM_TREE,
    copies: [
      { offset: [40, 950] },
      { offset: [100, 940], scale: 0.7 },
      { offset: [700, 956], scale: 0.6 },
      { offset: [968, 960], scale: 0.85 },
    ],
  },
  farMeadow: createGround({ ridge: '-40,1050! 300,1030 700,1040 1040,1000!', color: '#6dbba6' }),
  nearMeadow: createGround({ ridge: '-40,1170! 300,1140 700,1170 1040,1140!', color: '#92d0b2' }),
  grass: createGrass({
    color: '#5dab92',
    offsets: [
      [90, 1200],
      [630, 1210],
      [570, 1270],
      [910, 1210],
    ],
  }),
  daisies: scatterItems(
    { seed: 'daisies', count: 30, area: { x: 20, y: 1070, width: 960, height: 210 } },
    ({ offset, index, random }) =>
      createBlossom({
        center: offset,
        radius: random.getNumber(6, 10),
        color: index % 3 ? white : pink,
      }),
  ),
  shadows: [
    createGroundShadow({ center: [340, 1256], radius: 170, color: forest }),
    createGroundShadow({ center: [770, 1274], radius: 60, color: forest }),
  ],
  unicorn: { parts: createFreeform(SORBETTA), offset: [340, 1250], scale: 1.18 },
  fairy: {
    parts: createBiped(AMARA),
    offset: [770, 1272],
    rotation: -4,
    scale: 0.8,
    isFlipped: true,
  },
  hedge: createHedge({
    ridge: '-40,1316! 240,1312 500,1308 800,1312 1040,1312!',
    color: '#24666e',
    backColor: '#3f9c94',
    leafScale: 0.55,
  }),
  sprig: { parts: createSprig({ color: mint }), offset: [6, 1390], rotation: -4, scale: 0.8 },
  flowers: [
    { parts: createFlower({ color: rose, stemColor: mint }), offset: [56, 1400], scale: 1.2 },
    {
      parts: createFlower({ color: butter, stemColor: mint }),
      offset: [130, 1424],
      rotation: 12,
      scale: 0.9,
    },
    { parts: createFlower({ color: pink, stemColor: mint }), offset: [946, 1410], scale: 1.3 },
    {
      parts: createFlower({ color: white, stemColor: mint }),
      offset: [876, 1426],
      rotation: -14,
      scale: 0.8,
    },
  ],
};
