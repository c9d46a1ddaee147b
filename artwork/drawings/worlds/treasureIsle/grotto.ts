import { createGround } from '@/artwork/drawings/scenery/ground';
import { CLOUD, createBackdrop, createSparkles } from '@/artwork/drawings/scenery/sky';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS, getHighlightColor } from '@/artwork/engine/characters/palette';
import { parseSpline } from '@/artwork/engine/characters/splines';
import type { Setting } from '@/artwork/engine/characters/world';
import { getItem } from '@/artwork/engine/core/random';
import { createDoubloons, createSeaRipples, ISLE_ENVELOPES } from './scenery';

const { butter, cream, orange, red, rose, tan, teal, white } = COLORS;

interface GrottoPalette {
  air: string[];
  sea: string;
  innerRock: string;
  outerRock: string;
  floor: string;
  cloud: string;
}

const SHIP_LANTERN: Drawing = {
  chain: { line: '0,-300 0,-44', stroke: tan, width: 5, dashArray: '8 9' },
  halo: { shape: { dots: '0,0,62' }, fill: butter, opacity: 0.2 },
  flameGlass: { shape: '-20,-28! 20,-28! 26,28! -26,28!', fill: butter },
  flame: { shape: '0,-16! 9,8 0,18 -9,8', fill: orange },
  caps: { shape: ['-26,-26! 0,-50! 26,-26!', '-30,26! 30,26! 24,38! -24,38!'], fill: '#d18a26' },
};

const GOLD_HEAP: Drawing = {
  heap: {
    shape: { center: [0, 0], radius: [220, 190], lobeCount: 26, lobeDepth: 0.06 },
    fill: '#f3b63c',
    highlightWidth: 12,
  },
  coins: createDoubloons(
    '20,-160 70,-140 30,-110 110,-104 70,-70 150,-60 20,-50 120,-24 180,-16 60,-14',
  ),
  gems: parseSpline('60,-178 150,-112 24,-78').map(({ point }, index) => ({
    shape: '-14,-17! 14,-17! 26,-2! 0,24! -26,-2!',
    fill: getItem([rose, teal, red], index),
    highlightWidth: 7,
    offset: point,
    rotation: index * 24 - 10,
  })),
};

function createGrotto(palette: GrottoPalette): Drawing {
  return {
    air: createBackdrop(palette.air),
    clouds: {
      shape: CLOUD,
      fill: palette.cloud,
      copies: [
        { offset: [240, 800], scale: 1.1 },
        { offset: [760, 960], scale: 1.6, isFlipped: true },
      ],
    },
    sea: createGround({ ridge: '-40,956! 1040,956!', color: palette.sea, highlightWidth: 8 }),
    ripples: createSeaRipples({
      points: '220,1000 460,1030 700,996 300,1090 760,1080',
      color: getHighlightColor(palette.sea, 0.6),
    }),
    innerRock: {
      shape:
        '-20,-20! 1020,-20! 1020,1240! 880,1240! 906,1000! 884,860! 912,700! 890,520! 884,330! 810,190! 740,150! 716,196! 690,126! 560,96! 538,146! 514,94! 370,110! 344,170! 318,126! 190,190! 116,340! 108,540! 86,690! 116,880! 94,1020! 124,1240! -20,1240!',
      fill: palette.innerRock,
      outset: 5,
    },
    outerRock: {
      shape:
        '-20,-20! 1020,-20! 1020,1240! 950,1240! 966,940! 944,780! 962,560! 936,300! 860,140! 820,110! 800,150! 776,84! 620,44! 440,40! 420,84! 398,46! 240,86! 220,130! 200,104! 130,150! 60,320! 40,600! 58,820! 36,980! 54,1240! -20,1240!',
      fill: palette.outerRock,
      outset: 5,
    },
    cracks: {
      line: [
        '20,60 70,90! 60,140',
        '150,20 170,56! 214,50',
        '860,30 900,70! 960,64',
        '976,170 950,210! 974,250',
      ],
      stroke: palette.innerRock,
      width: 5,
    },
    lanterns: { parts: SHIP_LANTERN, copies: [{ offset: [84, 250] }, { offset: [920, 290] }] },
    heaps: {
      parts: GOLD_HEAP,
      copies: [
        { offset: [10, 1190], scale: 1.15 },
        { offset: [996, 1190], scale: 1.05, isFlipped: true },
      ],
    },
    floor: createGround({
      ridge: '-40,1190! 260,1176 520,1164 780,1176 1040,1190!',
      color: palette.floor,
    }),
    coins: createDoubloons('60,1220 120,1246 200,1210 900,1230 950,1260 820,1206 520,1290'),
    sparkles: createSparkles({ points: '40,900,9 150,960,20 950,920,10 880,980,18', color: white }),
    ledge: createGround({
      ridge: '-40,1270! 70,1282! 130,1316! 420,1310! 640,1318! 870,1312! 940,1284! 1040,1274!',
      color: palette.outerRock,
      highlightWidth: 0,
    }),
  };
}

const LEDGE_INKS = { titleColor: cream, bodyColor: cream };

export const ISLE_GROTTO: Setting = {
  id: 'isle-grotto',
  textAreas: [
    { box: { x: 185, y: 214, width: 630, height: 410 }, content: 'body' },
    { box: { x: 150, y: 1326, width: 700, height: 64 }, content: 'name' },
  ],
  backdrops: [
    {
      name: 'Dawn',
      swatch: ['#4a3560', '#fde3b8'],
      colors: ISLE_ENVELOPES.rust,
      inks: [{ titleColor: '#b93c3c', bodyColor: '#4a3560' }, LEDGE_INKS],
      drawing: createGrotto({
        air: ['#fff3dc', '#fff0d4', '#fcd2ae', '#f9b9a0'],
        sea: '#6cc4c4',
        innerRock: '#7d5c8e',
        outerRock: '#4a3560',
        floor: '#efd0a0',
        cloud: '#fff4e4',
      }),
    },
    {
      name: 'Moonlit',
      swatch: ['#16384a', '#f3b63c'],
      colors: ISLE_ENVELOPES.sea,
      inks: [{ titleColor: '#fdd85f', bodyColor: white }, LEDGE_INKS],
      drawing: createGrotto({
        air: ['#1b2858', '#21407a', '#3a76a4', '#8fd0d0', '#8fd0d0'],
        sea: '#2f93aa',
        innerRock: '#2f6c78',
        outerRock: '#16384a',
        floor: '#cfd6c0',
        cloud: '#8cbdd2',
      }),
    },
  ],
};
