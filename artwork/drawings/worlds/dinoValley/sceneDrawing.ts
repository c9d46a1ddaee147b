import {
  createGround,
  createGroundShadow,
  createHedge,
  createPebbles,
} from '@/artwork/drawings/scenery/ground';
import { createCake } from '@/artwork/drawings/scenery/party';
import {
  createFern,
  createFlower,
  createGrass,
  createLeaf,
} from '@/artwork/drawings/scenery/plants';
import {
  CLOUD,
  createBackdrop,
  createBrushStreaks,
  createSparkles,
  createStarField,
} from '@/artwork/drawings/scenery/sky';
import { createPalm } from '@/artwork/drawings/scenery/trees';
import { createVolcano } from '@/artwork/drawings/scenery/volcano';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { createFreeform } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';
import { KUMQUAT, RUMPUS, SWOOPSY, WILLA } from './characters';
import type { DinoRoarPalette } from './sceneColorways';

const { butter, coral, green, pink, rose } = COLORS;

const NIGHT_SKY: Drawing = {
  stars: createStarField({
    seed: 'stars',
    count: 170,
    area: { x: 10, y: 10, width: 980, height: 840 },
    excludedArea: { x: 215, y: 50, width: 570, height: 580 },
  }),
  sparkles: createSparkles({
    points: '270,44,11 160,400,17 760,56,12 830,290,16 60,450,11 400,690,15 950,340,10 770,740,13',
    color: butter,
  }),
  moon: { shape: '884,34! 826,84 856,142 930,126! 872,98', fill: butter, shadowWidth: 7 },
};

const DAY_SKY: Drawing = {
  sun: { shape: { center: [900, 120], radius: 72 }, fill: '#fdd57e', highlightWidth: 18 },
};

function createBackground(palette: DinoRoarPalette): Drawing {
  return {
    backdrop: createBackdrop(palette.skyGradient),
    lowHaze: createBrushStreaks({
      seed: 'low haze',
      count: 16,
      top: 640,
      bottom: 860,
      color: palette.haze,
      opacity: 0.35,
    }),
    highHaze: createBrushStreaks({
      seed: 'high haze',
      count: 9,
      top: 0,
      bottom: 300,
      color: palette.cloud,
      opacity: 0.35,
    }),
    sky: { parts: palette.isNight ? NIGHT_SKY : DAY_SKY },
    clouds: {
      shape: CLOUD,
      fill: palette.cloud,
      copies: [
        { offset: [70, 330], scale: 0.7 },
        { offset: [940, 220], scale: 0.9, isFlipped: true },
      ],
    },
    pteranodon: { parts: createFreeform(SWOOPSY), offset: [140, 186], rotation: -10, scale: 0.48 },
    volcano: {
      parts: createVolcano({ color: palette.volcano, lavaColor: coral }),
      offset: [596, 750],
    },
    farHills: createGround({
      ridge: '-40,830! 140,816 400,906 700,904 1040,830!',
      color: palette.farHills,
    }),
    palm: {
      parts: createPalm({ color: palette.palm, trunkColor: '#cf9560' }),
      offset: [14, 1030],
      scale: 0.96,
    },
    nearHills: createGround({
      ridge: '-40,960! 260,950 640,964 1040,930!',
      color: palette.nearHills,
    }),
    brachiosaurusShadow: createGroundShadow({ center: [890, 1036], radius: 170 }),
    brachiosaurus: {
      parts: createFreeform({ ...WILLA, color: palette.brachiosaurus }),
      offset: [1000, 1034],
      scale: 1.24,
      isFlipped: true,
    },
  };
}

function createForeground(palette: DinoRoarPalette): Drawing {
  return {
    ground: createGround({
      ridge: '-40,1070! 300,1046 700,1066 1040,1060!',
      color: palette.ground,
    }),
    pebbles: createPebbles({
      seed: 'pebbles',
      count: 60,
      area: { x: 0, y: 1080, width: 1000, height: 220 },
      color: palette.pebbles,
    }),
    grass: createGrass({
      color: palette.grass,
      offsets: [
        [470, 1000],
        [560, 994],
        [630, 1030],
        [410, 1076],
      ],
    }),
    shadows: [
      createGroundShadow({ center: [260, 1208], radius: 140 }),
      createGroundShadow({ center: [800, 1232], radius: 150 }),
      createGroundShadow({ center: [526, 1240], radius: 110 }),
    ],
    tyrannosaurus: {
      parts: createFreeform({ ...RUMPUS, color: palette.tyrannosaurus }),
      offset: [256, 1206],
      scale: 1.16,
    },
    triceratops: {
      parts: createFreeform({ ...KUMQUAT, color: palette.triceratops }),
      offset: [806, 1228],
      scale: 0.92,
      isFlipped: true,
    },
    rock: {
      shape: '430,1240! 444,1196 526,1184 610,1196 622,1240!',
      fill: '#b7a3ad',
      shadowWidth: 10,
    },
    cake: { parts: createCake({ color: rose, candleCount: 4 }), offset: [526, 1190] },
    ferns: {
      parts: createFern(palette.fern),
      copies: [
        { offset: [-16, 1380], rotation: 4, scale: 0.85 },
        { offset: [1020, 1400], rotation: -6, scale: 0.8, isFlipped: true },
      ],
    },
    hedge: createHedge({
      ridge: '-40,1320! 200,1302 500,1298 800,1302 1040,1320!',
      color: palette.hedge,
      backColor: palette.hedgeBack,
      leafScale: 0.7,
    }),
    leaf: { parts: createLeaf(palette.palm), offset: [30, 1420], rotation: 20, scale: 1.9 },
    nearFern: {
      parts: createFern(green),
      offset: [1010, 1440],
      rotation: -36,
      scale: 0.55,
      isFlipped: true,
    },
    flowers: [
      {
        parts: createFlower({ color: coral, stemColor: green }),
        offset: [96, 1410],
        rotation: 8,
        scale: 0.85,
      },
      {
        parts: createFlower({ color: butter, stemColor: green }),
        offset: [138, 1424],
        rotation: 16,
        scale: 0.6,
      },
      { parts: createFlower({ color: pink, stemColor: green }), offset: [930, 1410], scale: 0.9 },
    ],
  };
}

export function createDinoRoarDrawing(palette: DinoRoarPalette): Drawing {
  return {
    background: { parts: createBackground(palette) },
    foreground: { parts: createForeground(palette) },
  };
}
