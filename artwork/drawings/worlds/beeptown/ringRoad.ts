import { createCardBand, formatPanel, parseCopies } from '@/artwork/drawings/scenery/cardShapes';
import { createGround } from '@/artwork/drawings/scenery/ground';
import { CLOUD, createBackdrop } from '@/artwork/drawings/scenery/sky';
import { createStreetTrees, createTowerRow } from '@/artwork/drawings/scenery/townscape';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS, getHighlightColor, getShadowColor } from '@/artwork/engine/characters/palette';
import { createStaggeredGrid } from '@/artwork/engine/characters/placement';
import type { Setting } from '@/artwork/engine/characters/world';
import type { Transform } from '@/artwork/engine/core/geometry';
import { getItem } from '@/artwork/engine/core/random';

const { coral, cream, glass, lilac, navy, red, sky, slate, teal, white, yellow } = COLORS;

interface RingRoadPalette {
  grass: string;
  road: string;
  marking: string;
  infield: string[];
  skyline: string;
  hill: string;
}

const CIRCUIT = { x: 62, y: 62, width: 876, height: 1276, cornerRadius: 170 };

const TRAFFIC: Transform[] = [
  { offset: [290, 62] },
  { offset: [720, 62] },
  { offset: [938, 330], rotation: 90 },
  { offset: [938, 700], rotation: 90 },
  { offset: [938, 1060], rotation: 90 },
  { offset: [690, 1338], rotation: 180 },
  { offset: [300, 1338], rotation: 180 },
  { offset: [62, 900], rotation: -90 },
  { offset: [62, 560], rotation: -90 },
  { offset: [62, 280], rotation: -90 },
];

function createOverheadCar(color: string): Drawing {
  return {
    tyres: {
      line: ['-34,-25 -20,-25', '20,-25 34,-25', '-34,25 -20,25', '20,25 34,25'],
      stroke: COLORS.ink,
      width: 10,
    },
    body: { shape: { x: -52, y: -26, width: 104, height: 52, cornerRadius: 22 }, fill: color },
    windows: {
      shape: ['12,-17! 28,-20! 33,0 28,20! 12,17!', '-26,-16! -37,-17! -40,0 -37,17! -26,16!'],
      fill: glass,
    },
  };
}

function createRingRoad(palette: RingRoadPalette): Drawing {
  return {
    grass: createBackdrop([palette.grass, palette.grass]),
    infield: {
      shape: CIRCUIT,
      fill: { gradient: palette.infield },
      markings: {
        clouds: { shape: CLOUD, fill: white, copies: parseCopies('170,770,0.8 840,730,0.7') },
        skyline: createTowerRow({
          towers:
            '110,900,100 220,960,100 330,880,110 460,950,100 570,900,100 680,960,100 790,870,110',
          bottom: 1160,
          colors: [palette.skyline],
          windowColor: white,
        }),
        hill: createGround({
          ridge: '-40,1080! 220,1070 520,1110 800,1066 1040,1090!',
          color: palette.hill,
        }),
        trees: createStreetTrees('160,1130,0.9 846,1126,0.8', getShadowColor(palette.grass, 0.4)),
        lane: createCardBand({
          top: 1170,
          bottom: 1320,
          color: getHighlightColor(palette.road, 0.55),
        }),
      },
    },
    kerb: { line: CIRCUIT, stroke: white, width: 108 },
    road: { line: CIRCUIT, stroke: palette.road, width: 90 },
    marking: { line: CIRCUIT, stroke: palette.marking, width: 6, dashArray: '30 30' },
    finishLine: {
      shape: formatPanel([464, 17], [536, 107]),
      fill: white,
      markings: {
        checks: {
          shape: formatPanel([0, 0], [18, 18]),
          fill: COLORS.ink,
          copies: createStaggeredGrid({
            origin: [464, 17],
            spacing: [36, 18],
            columnCount: 2,
            rowCount: 5,
          }),
        },
      },
    },
    traffic: TRAFFIC.map((transform, index) => ({
      parts: createOverheadCar(getItem([red, yellow, sky, coral, lilac, COLORS.mint], index)),
      ...transform,
    })),
    shrubs: {
      shape: { center: [0, 0], radius: 38, lobeCount: 8, lobeDepth: 0.16 },
      fill: getShadowColor(palette.grass),
      copies: parseCopies('16,16,1 984,16,1 16,1384,1 984,1384,1'),
    },
  };
}

export const RING_ROAD: Setting = {
  id: 'beeptown-ring-road',
  textAreas: [{ box: { x: 170, y: 170, width: 660, height: 450 } }],
  backdrops: [
    {
      name: 'Asphalt',
      swatch: ['#4b4d68', '#8cc878'],
      colors: { envelope: '#41435c', liner: '#fdf0d0', accent: '#e2503f', tint: '#eef6ea' },
      inks: [{ titleColor: '#cf3f2e', bodyColor: navy }],
      drawing: createRingRoad({
        grass: '#8cc878',
        road: slate,
        marking: yellow,
        infield: ['#fffaf0', '#fffaf0', '#c9e9f5', '#c9e9f5'],
        skyline: '#a9d3e8',
        hill: '#b9dc98',
      }),
    },
    {
      name: 'Sherbet',
      swatch: ['#2a9d9a', '#f9b7bb'],
      colors: { envelope: '#1d6467', liner: '#fde9e6', accent: '#ea7295', tint: '#fdf0ee' },
      inks: [{ titleColor: '#17787a', bodyColor: navy }],
      drawing: createRingRoad({
        grass: '#f9b7bb',
        road: teal,
        marking: cream,
        infield: ['#fff6e2', '#fff6e2', '#fcd9c8', '#fcd9c8'],
        skyline: '#f3bdb8',
        hill: '#fbe3a0',
      }),
    },
  ],
};
