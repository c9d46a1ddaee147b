import { createBackdrop } from '@/artwork/drawings/scenery/sky';
import { createPalm } from '@/artwork/drawings/scenery/trees';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS, getHighlightColor } from '@/artwork/engine/characters/palette';
import type { Setting } from '@/artwork/engine/characters/world';
import { mapRange } from '@/artwork/engine/core/geometry';
import { createDoubloons, createSeaRipples, DISTANT_GALLEON, ISLE_ENVELOPES } from './scenery';

const { brown, cocoa, cream, navy, red, white, yellow } = COLORS;

interface ChartPalette {
  table: string;
  stripe: string;
  paper: string;
  sea: string;
  land: string;
}

const SHEET =
  '44,40! 250,32 420,44! 436,64! 452,40! 720,34 958,42! 966,300 954,420! 930,436! 960,456! 966,900 956,1360! 700,1370 590,1358! 574,1346! 556,1364! 280,1368 42,1358! 34,1100 46,980! 68,964! 40,944! 34,480';
const COAST =
  '190,760 250,620 380,560 470,470 640,490 720,600 830,680 850,860 800,1000 620,1060 420,1044 240,1040 150,920';

const COMPASS_ROSE: Drawing = {
  dial: { shape: { center: [0, 0], radius: 56 }, fill: cream },
  ring: { line: { center: [0, 0], radius: 56 }, stroke: cocoa, width: 4 },
  minorPoints: {
    shape: { center: [0, 0], radius: 54, tipCount: 4, innerRatio: 0.3 },
    fill: navy,
    rotation: 45,
  },
  majorPoints: {
    shape: { center: [0, 0], radius: 84, tipCount: 4, innerRatio: 0.22 },
    fill: red,
    shadowWidth: 6,
  },
  pivot: { shape: { center: [0, 0], radius: 8 }, fill: yellow },
};

function createChart(palette: ChartPalette): Drawing {
  return {
    table: createBackdrop([palette.table, palette.table]),
    stripes: {
      line: mapRange(15, (index) => `-20,${index * 100} 1020,${index * 100}`),
      stroke: palette.stripe,
      width: 50,
    },
    scorchedEdge: { shape: SHEET, fill: '#b9814c', outset: 5 },
    sheet: {
      shape: SHEET,
      fill: palette.paper,
      markings: {
        sea: {
          shape:
            '0,350! 180,322 420,346 700,318 1000,346! 1000,1104! 760,1126 480,1104 220,1124 0,1100!',
          fill: palette.sea,
        },
        graticule: {
          line: [
            ...mapRange(5, (index) => `${180 + index * 160},340 ${180 + index * 160},1106`),
            ...mapRange(5, (index) => `0,${410 + index * 160} 1000,${410 + index * 160}`),
          ],
          stroke: palette.paper,
          width: 2,
          opacity: 0.45,
        },
        patina: { line: SHEET, stroke: '#d9a45e', width: 44, opacity: 0.3 },
      },
    },
    shoal: { shape: COAST, fill: getHighlightColor(palette.sea, 0.4), outset: 24 },
    coast: { shape: COAST, fill: '#f8dc9f', shadowWidth: 12 },
    upland: {
      shape: '290,690 400,610 490,520 620,536 690,640 780,730 700,800 480,770 330,790',
      fill: palette.land,
    },
    peaks: {
      shape: '-70,0! 0,-110! 70,0!',
      fill: '#a88a78',
      shadowWidth: 14,
      outset: 3,
      copies: [
        { offset: [560, 610] },
        { offset: [640, 646], scale: 0.75 },
        { offset: [486, 640], scale: 0.6 },
      ],
    },
    palms: {
      parts: createPalm({ color: '#3f9a68', trunkColor: brown }),
      copies: [
        { offset: [220, 780], scale: 0.36, isFlipped: true },
        { offset: [780, 740], scale: 0.4 },
      ],
    },
    route: {
      line: '230,500 330,470 370,560 270,700 200,880 300,1000 520,1010 660,900 770,880',
      stroke: '#c8453c',
      width: 7,
      dashArray: '14 20',
    },
    cross: { line: ['764,836 826,898', '826,836 764,898'], stroke: red, width: 18 },
    ship: { parts: DISTANT_GALLEON, offset: [160, 520], rotation: -5, scale: 0.21 },
    ripples: createSeaRipples({
      points: '130,534 196,530 400,400 620,390 110,680 890,600 110,1050 880,1056',
      color: white,
    }),
    compass: { parts: COMPASS_ROSE, offset: [840, 450], rotation: 10 },
    coins: createDoubloons('74,1320 108,1344 66,1356 930,1330 900,1352'),
  };
}

const RED_INKS = { titleColor: '#b5362e', bodyColor: cocoa };
const NAVY_INKS = { titleColor: navy, bodyColor: cocoa };

export const ISLE_CHART: Setting = {
  id: 'isle-chart',
  textAreas: [
    { box: { x: 110, y: 86, width: 780, height: 226 }, content: 'heading' },
    { box: { x: 140, y: 1134, width: 720, height: 200 }, content: 'details' },
  ],
  backdrops: [
    {
      name: 'Crimson',
      swatch: ['#d2483c', '#fbebc4'],
      colors: ISLE_ENVELOPES.rust,
      inks: [RED_INKS, RED_INKS],
      drawing: createChart({
        table: cream,
        stripe: '#d2483c',
        paper: '#fbebc4',
        sea: '#92d2cc',
        land: '#b9d58a',
      }),
    },
    {
      name: 'Navy',
      swatch: ['#243262', '#fdf3da'],
      colors: ISLE_ENVELOPES.night,
      inks: [NAVY_INKS, NAVY_INKS],
      drawing: createChart({
        table: '#dfeaf2',
        stripe: navy,
        paper: '#fdf3da',
        sea: '#4586b8',
        land: '#a3cf98',
      }),
    },
  ],
};
