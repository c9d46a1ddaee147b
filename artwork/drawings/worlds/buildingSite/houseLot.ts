import { TRAFFIC_CONE } from '@/artwork/drawings/scenery/buildingSite';
import { createCardBand, parseCopies } from '@/artwork/drawings/scenery/cardShapes';
import { createGround, createPebbles } from '@/artwork/drawings/scenery/ground';
import { CLOUD, createBackdrop } from '@/artwork/drawings/scenery/sky';
import {
  createBrickPatches,
  createStreetTrees,
  createTowerRow,
} from '@/artwork/drawings/scenery/townscape';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS, getHighlightColor, getShadowColor } from '@/artwork/engine/characters/palette';
import { distributeAlong } from '@/artwork/engine/characters/placement';
import type { Setting } from '@/artwork/engine/characters/world';
import { mapRange } from '@/artwork/engine/core/geometry';
import { getItem } from '@/artwork/engine/core/random';

const { butter, cream, slate, white, yellow } = COLORS;

interface LotPalette {
  sky: string[];
  sun: string;
  skyline: string;
  crane: string;
  trees: string;
  fence: string;
  ground: string;
}

const TIMBER_FRAME: Drawing = {
  studs: {
    line: [
      '-90,0 -90,-230',
      '-30,0 -30,-310',
      '30,0 30,-310',
      '90,0 90,-230',
      '-90,-120 90,-120',
      '30,-120 90,-230',
    ],
    stroke: '#c98f56',
    width: 12,
  },
  rafters: {
    line: ['-124,-212! 0,-340! 124,-212!', '-104,-232 104,-232'],
    stroke: '#b0703f',
    width: 16,
  },
  wall: {
    shape: 'M-100,0V-110H-40V-80H20V-50H100V0Z',
    fill: '#dd7a5a',
    markings: { bricks: createBrickPatches('-60,-66,0.7 20,-24,0.7', '#efa384') },
  },
};

function createLot(palette: LotPalette): Drawing {
  const truss: Drawing = {
    braces: {
      line: mapRange(29, (index) => `${index * 40},${index % 2 ? 22 : -22}!`).join(' '),
      stroke: getShadowColor(palette.crane, 0.5),
      width: 6,
    },
    chords: { line: ['0,-24 1120,-24', '0,24 1120,24'], stroke: palette.crane, width: 11 },
  };
  return {
    sky: createBackdrop(palette.sky),
    sun: { shape: { center: [170, 760], radius: 100 }, fill: palette.sun },
    clouds: {
      shape: CLOUD,
      fill: white,
      opacity: 0.9,
      copies: parseCopies('30,330,0.9 60,640,0.7 800,720,0.8'),
    },
    skyline: createTowerRow({
      towers: '170,860,100 280,800,110 400,880,100 520,820,110 640,870,100 750,810,120',
      bottom: 1100,
      colors: [palette.skyline],
      windowColor: getHighlightColor(palette.skyline, 0.5),
    }),
    crane: {
      parts: truss,
      copies: [{ offset: [936, 1120], rotation: -90 }, { offset: [-40, 56] }],
    },
    bunting: distributeAlong('0,84 230,124 460,84! 690,124 910,84', 14).map(
      ({ offset, rotation }, index) => ({
        shape: '-27,0! 27,0! 0,52!',
        fill: getItem([COLORS.teal, COLORS.orange, white, slate], index),
        offset,
        rotation,
      }),
    ),
    trees: createStreetTrees('850,1090,1.2 250,1080,0.95', palette.trees),
    fence: {
      shape: '0,0! 0,-92! 22,-106! 44,-92! 44,0!',
      fill: palette.fence,
      copies: mapRange(21, (index) => ({ offset: [index * 49 - 10, 1120] })),
    },
    house: { parts: TIMBER_FRAME, offset: [76, 1120] },
    ground: createGround({
      ridge: '-40,1112! 300,1104 640,1112 1040,1100!',
      color: palette.ground,
    }),
    pebbles: createPebbles({
      seed: 'lot',
      count: 70,
      area: { x: 0, y: 1134, width: 1000, height: 160 },
      color: getShadowColor(palette.ground),
    }),
    road: createCardBand({ top: 1300, bottom: 1420, color: '#41435c' }),
    kerb: { line: '-10,1304 1010,1304', stroke: yellow, width: 12, dashArray: '36 40' },
    cones: { parts: TRAFFIC_CONE, copies: parseCopies('64,1386,1.05 940,1386,1.05') },
  };
}

const ROAD_INKS = { titleColor: butter, bodyColor: butter };

export const HOUSE_LOT: Setting = {
  id: 'site-house-lot',
  textAreas: [
    { box: { x: 140, y: 204, width: 720, height: 420 }, content: 'body' },
    { box: { x: 140, y: 1324, width: 720, height: 64 }, content: 'name' },
  ],
  backdrops: [
    {
      name: 'Morning',
      swatch: ['#b5e0ee', '#f9c13f'],
      colors: { envelope: '#41435c', liner: '#fdeab4', accent: '#f0913a', tint: '#e8f4f6' },
      inks: [{ titleColor: '#c8452c', bodyColor: '#34364f' }, ROAD_INKS],
      drawing: createLot({
        sky: ['#a9dbee', '#d9f0f2', cream, cream],
        sun: butter,
        skyline: '#bfdfe6',
        crane: yellow,
        trees: '#7fbd7a',
        fence: '#8fcbc4',
        ground: '#efc88e',
      }),
    },
    {
      name: 'Peach',
      swatch: ['#fbd3c0', '#2a9d9a'],
      colors: { envelope: '#1d6467', liner: '#fde6d8', accent: '#ee7a5f', tint: '#fdf0e8' },
      inks: [{ titleColor: '#17706f', bodyColor: '#4a3446' }, ROAD_INKS],
      drawing: createLot({
        sky: ['#fac4b8', '#fde6d0', '#fdedc8', butter],
        sun: '#f9b06a',
        skyline: '#ecc3c4',
        crane: '#ea7295',
        trees: '#59ab98',
        fence: '#fff8ec',
        ground: '#e6b784',
      }),
    },
  ],
};
