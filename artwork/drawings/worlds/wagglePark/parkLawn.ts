import { createGround, createHedge } from '@/artwork/drawings/scenery/ground';
import {
  createCloudGroup,
  createFlowerBed,
  createPennantString,
  createShadeTree,
  createShrubRow,
} from '@/artwork/drawings/scenery/parkland';
import { createGrass } from '@/artwork/drawings/scenery/plants';
import { createBackdrop } from '@/artwork/drawings/scenery/sky';
import type { Drawing, Part } from '@/artwork/engine/characters/drawing';
import { COLORS, getHighlightColor, getShadowColor } from '@/artwork/engine/characters/palette';
import type { Setting } from '@/artwork/engine/characters/world';
import { mapRange } from '@/artwork/engine/core/geometry';

const { cocoa, coral, cream, green, navy, pink, teal, white, yellow } = COLORS;

interface LawnPalette {
  skyGradient: string[];
  cloud: string;
  skyline: string;
  shrubs: string;
  lawn: string;
  hedge: string;
  trees: [string, string];
}

export function createParkSkyline({ baseY, color }: { baseY: number; color: string }): Part[] {
  return [250, 330, 280, 370, 260, 340, 290].map((height, index) => ({
    shape: `-50,0! -50,${-height}! 0,${-height - (index % 2) * 38}! 50,${-height}! 50,0!`,
    fill: getHighlightColor(color, (index % 3) * 0.12),
    offset: [176 + index * 108, baseY],
    markings: {
      windows: {
        line: [-24, 0, 24].map((x) => `M${x} ${28 - height}V0`),
        stroke: cream,
        width: 10,
        dashArray: '10 32',
        opacity: 0.7,
      },
    },
  }));
}

function createParkLawn(palette: LawnPalette): Drawing {
  return {
    backdrop: createBackdrop(palette.skyGradient),
    clouds: createCloudGroup({ points: '70,290,220 950,380,200', color: palette.cloud }),
    pennants: [
      createPennantString({
        wire: '-10,90 250,70 510,-10',
        count: 8,
        colors: [coral, yellow, teal, white],
      }),
      createPennantString({
        wire: '490,-10 750,70 1010,90',
        count: 8,
        colors: [white, teal, yellow, coral],
      }),
    ],
    skyline: createParkSkyline({ baseY: 1060, color: palette.skyline }),
    shrubs: createShrubRow({ y: 1010, color: palette.shrubs }),
    railings: {
      line: [
        '-10,1030 1010,1030',
        ...mapRange(21, (index) => `M${index * 50 - 20} 1120V1010a20 20 0 0 1 40 0V1120`),
      ],
      stroke: getShadowColor(palette.shrubs),
      width: 5,
    },
    lawn: createGround({ ridge: '-40,1104! 300,1086 700,1096 1040,1084!', color: palette.lawn }),
    trees: [
      { parts: createShadeTree(palette.trees[0]), offset: [36, 1124], scale: 1.3 },
      {
        parts: createShadeTree(palette.trees[1]),
        offset: [972, 1120],
        scale: 1.22,
        isFlipped: true,
      },
    ],
    footpath: {
      shape: '-40,1200! 400,1168 1040,1190! 1040,1330! -40,1330!',
      fill: getHighlightColor(palette.lawn, 0.3),
    },
    grass: createGrass({
      color: getShadowColor(palette.lawn),
      offsets: [
        [130, 1160],
        [330, 1136],
        [640, 1146],
        [880, 1156],
      ],
    }),
    hedge: createHedge({
      ridge: '-40,1320! 500,1314 1040,1320!',
      color: palette.hedge,
      backColor: palette.shrubs,
      leafScale: 0.42,
    }),
    flowers: createFlowerBed({
      points: '40,1400,140 104,1410,100 900,1410,100 962,1400,136',
      colors: [pink, yellow, white, coral],
      stemColor: green,
    }),
  };
}

const HEDGE_INKS = { titleColor: cream, bodyColor: cream };

export const PARK_LAWN: Setting = {
  id: 'waggle-lawn',
  textAreas: [
    { box: { x: 180, y: 170, width: 640, height: 420 }, content: 'body' },
    { box: { x: 170, y: 1326, width: 660, height: 64 }, content: 'name' },
  ],
  backdrops: [
    {
      name: 'Summer',
      swatch: ['#bfe5f2', '#7fbf6e'],
      colors: { envelope: '#2b6b57', liner: '#dff1f6', accent: '#e2503f', tint: '#e9f6f8' },
      inks: [{ titleColor: '#cc4131', bodyColor: navy }, HEDGE_INKS],
      drawing: createParkLawn({
        skyGradient: ['#a9dcf0', '#d9f1f6', '#f3f8e6', '#f3f8e6'],
        cloud: white,
        skyline: '#a9d0e2',
        shrubs: '#5ba87c',
        lawn: '#8fc56c',
        hedge: '#245c4b',
        trees: ['#4f9d6c', '#7ab85f'],
      }),
    },
    {
      name: 'Autumn',
      swatch: ['#fcd9a8', '#d9683f'],
      colors: { envelope: '#8a3f27', liner: '#fdecd0', accent: '#d9973a', tint: '#fdf1e0' },
      inks: [{ titleColor: '#1d6f70', bodyColor: cocoa }, HEDGE_INKS],
      drawing: createParkLawn({
        skyGradient: ['#fbd09e', '#fdebc8', '#fbd3b0', '#f8bd9c'],
        cloud: '#fff6e4',
        skyline: '#d9a5a8',
        shrubs: '#8b9a5a',
        lawn: '#b7b862',
        hedge: '#66382e',
        trees: ['#dd6a3f', '#eeae3d'],
      }),
    },
  ],
};
