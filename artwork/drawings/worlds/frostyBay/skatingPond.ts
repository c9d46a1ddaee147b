import { createGround } from '@/artwork/drawings/scenery/ground';
import { createBackdrop } from '@/artwork/drawings/scenery/sky';
import { FIR_TREE } from '@/artwork/drawings/scenery/trees';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS } from '@/artwork/engine/characters/palette';
import { distributeAlong } from '@/artwork/engine/characters/placement';
import type { Setting } from '@/artwork/engine/characters/world';
import { mapRange, type Transform } from '@/artwork/engine/core/geometry';
import { getItem } from '@/artwork/engine/core/random';
import { createSnowfall, createSnowflakes, createSnowyFir } from './snowScenery';

const { butter, coral, rose, slate, teal, white, yellow } = COLORS;

interface PondPalette {
  wool: string;
  sky: string[];
  farFirs: string;
  nearFirs: string;
  ice: string;
}

const TEXT_BOX = { x: 150, y: 196, width: 700, height: 420 };

/** One repeat of the knitting chart; `x` marks a stitch in the contrast colour. */
const KNIT_CHART = [
  'x.x.x.x.x.',
  '..........',
  '..x.x.....',
  '..xxx.....',
  'xx.x.xx.x.',
  '.xx.xx.xxx',
  'xx.x.xx.x.',
  '..xxx.....',
  '..x.x.....',
  '..........',
  'x.x.x.x.x.',
];

const STITCH_SIZE = 12.5;

function createKnitBand(color: string): Drawing {
  const stitches = KNIT_CHART.flatMap((row, rowIndex) =>
    [...row].flatMap((symbol, columnIndex) =>
      symbol === 'x' ? [`M${columnIndex * STITCH_SIZE} ${12 + rowIndex * 11.5}l4 7l4 -7`] : [],
    ),
  );
  return {
    band: { shape: { x: -20, y: -10, width: 1040, height: 160, cornerRadius: 0 }, fill: color },
    stitches: {
      line: stitches,
      stroke: white,
      width: 5,
      copies: mapRange(9, (index): Transform => ({ offset: [index * STITCH_SIZE * 10 - 42, 0] })),
    },
  };
}

function createSkatingPond(palette: PondPalette): Drawing {
  return {
    sky: createBackdrop(palette.sky),
    farFirs: {
      shape: FIR_TREE,
      fill: palette.farFirs,
      copies: mapRange(11, (index): Transform => ({
        offset: [index * 100, 1050],
        scale: 0.8 + (index % 3) * 0.13,
      })),
    },
    snowbank: createGround({ ridge: '-40,1010! 300,1030 700,1026 1040,1006!', color: '#f4f9fe' }),
    nearFirs: {
      parts: createSnowyFir(palette.nearFirs),
      copies: [
        { offset: [30, 1070], scale: 1.5 },
        { offset: [970, 1070], scale: 1.5 },
      ],
    },
    cord: { line: '30,640 500,690 970,640', stroke: slate, width: 2.5 },
    bulbs: distributeAlong('30,652 500,702 970,652', 17).map(({ offset }, index) => ({
      shape: { center: offset, radius: [9, 12] },
      fill: getItem([coral, yellow, teal, rose], index),
    })),
    pond: {
      shape: { center: [500, 1190], radius: [560, 124] },
      fill: palette.ice,
      highlightWidth: 14,
    },
    skateTracks: {
      line: [
        '60,1190 240,1130 420,1160 300,1200 260,1160 560,1110 900,1160',
        '520,1236 760,1220 930,1190',
      ],
      stroke: white,
      width: 3.5,
      opacity: 0.8,
    },
    snowfall: createSnowfall({
      seed: 'pond',
      count: 110,
      area: { x: 0, y: 160, width: 1000, height: 860 },
      excludedArea: TEXT_BOX,
    }),
    snowflakes: createSnowflakes('70,240,36 930,260,32 90,420,22 920,450,26'),
    knitBands: { parts: createKnitBand(palette.wool), copies: [{}, { offset: [0, 1262] }] },
  };
}

export const SKATING_POND: Setting = {
  id: 'frosty-skating-pond',
  textAreas: [{ box: TEXT_BOX }],
  backdrops: [
    {
      name: 'Berry',
      swatch: ['#c23a44', '#d3ecf2'],
      colors: { envelope: '#a32c3a', liner: '#eef8fa', accent: '#2a9d9a', tint: '#edf6f8' },
      inks: [{ titleColor: '#b52f3c', bodyColor: '#1f4a52' }],
      drawing: createSkatingPond({
        wool: '#c23a44',
        sky: ['#cde9f1', '#dff2f4', '#a4d6dc', '#a4d6dc'],
        farFirs: '#78b8bc',
        nearFirs: '#2a7a68',
        ice: '#a4d8ec',
      }),
    },
    {
      name: 'Twilight',
      swatch: ['#3b3478', '#3aa5a8'],
      colors: { envelope: '#3b3478', liner: '#f1edfb', accent: '#3aa5a8', tint: '#f0eef9' },
      inks: [{ titleColor: butter, bodyColor: white }],
      drawing: createSkatingPond({
        wool: '#2f979c',
        sky: ['#2c2a66', '#413a84', '#a583c4', '#f0b4c8'],
        farFirs: '#7d6cb4',
        nearFirs: '#2f7484',
        ice: '#b0c8f0',
      }),
    },
  ],
};
