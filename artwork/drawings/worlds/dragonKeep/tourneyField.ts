import { createGround, createHedge } from '@/artwork/drawings/scenery/ground';
import { createGrass, createMushroom } from '@/artwork/drawings/scenery/plants';
import { CLOUD, createBackdrop } from '@/artwork/drawings/scenery/sky';
import { createPennantLine, parseScaledCopies } from '@/artwork/drawings/scenery/storybook';
import { FIR_TREE } from '@/artwork/drawings/scenery/trees';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS } from '@/artwork/engine/characters/palette';
import type { Setting } from '@/artwork/engine/characters/world';
import { createKeep, EMBER_COLORS, KEEP_MOUNTAIN, ROYAL_BLUE_COLORS } from './scenery';

const { cocoa, cream, forest, navy, red, tan, teal, white, yellow } = COLORS;

interface FieldPalette {
  sky: string[];
  cloud: string;
  mountains: string;
  stone: string;
  hill: string;
  lawn: string;
  hedge: string;
}

function createPavilion(color: string): Drawing {
  return {
    flag: { shape: '0,-290! 56,-276! 4,-260! 4,-230! 0,-230!', fill: yellow, outset: 1 },
    wall: {
      shape: '-92,-134! 92,-134! 106,0! -106,0!',
      fill: cream,
      markings: {
        stripes: {
          line: ['-72,-134 -84,0', '-24,-134 -28,0', '24,-134 28,0', '72,-134 84,0'],
          stroke: color,
          width: 25,
        },
        opening: { shape: '0,-120! 16,-50 44,0! -44,0! -16,-50', fill: cocoa },
      },
    },
    valance: { line: '-96,-134 100,-134', stroke: yellow, width: 28, dashArray: '0.1 27.3' },
    roof: { shape: '-114,-134! -44,-182 2,-240! 46,-182 114,-134!', fill: color, shadowWidth: 9 },
  };
}

function createTourneyField(palette: FieldPalette): Drawing {
  return {
    sky: createBackdrop(palette.sky),
    clouds: {
      shape: CLOUD,
      fill: palette.cloud,
      copies: parseScaledCopies('30,340,1 985,460,1.1 130,690,1.2 600,720,0.7'),
    },
    pennants: ['-20,10 240,56 500,4', '500,4 760,56 1020,10'].map((cord) =>
      createPennantLine({ cord, count: 8, colors: [red, yellow, teal, cream] }),
    ),
    mountains: {
      shape: KEEP_MOUNTAIN,
      fill: palette.mountains,
      markings: {
        snow: {
          shape: '-60,-220! -24,-236! -4,-206! 20,-238! 60,-220! 0,-330!',
          fill: palette.cloud,
        },
      },
      copies: parseScaledCopies('160,1040,1.1 480,1040,0.85 940,1020,1'),
    },
    keep: { parts: createKeep(palette.stone), offset: [770, 980], scale: 0.76 },
    hill: createGround({ ridge: '-40,1020! 300,1030 760,970 1040,1000!', color: palette.hill }),
    firs: {
      shape: FIR_TREE,
      fill: palette.hedge,
      copies: parseScaledCopies('250,1060,0.4 310,1066,0.3 550,1030,0.36 976,1040,0.5'),
    },
    lawn: createGround({ ridge: '-40,1110! 300,1100 700,1130 1040,1100!', color: palette.lawn }),
    path: {
      shape: '744,976! 796,976! 770,1060 860,1200 800,1420! 220,1420! 560,1220 690,1080',
      fill: tan,
      opacity: 0.7,
    },
    pavilion: { parts: createPavilion(red), offset: [84, 1130], scale: 1.1 },
    grass: createGrass({
      color: palette.hedge,
      offsets: [
        [70, 1230],
        [230, 1180],
        [920, 1200],
        [180, 1330],
      ],
    }),
    hedge: createHedge({
      ridge: '-40,1376! 500,1410 1040,1376!',
      color: palette.hedge,
      backColor: palette.hill,
      leafScale: 0.7,
    }),
    toadstools: {
      parts: createMushroom(red),
      copies: parseScaledCopies('54,1396,0.8 950,1398,0.7'),
    },
  };
}

export const TOURNEY_FIELD: Setting = {
  id: 'keep-tourney-field',
  textAreas: [{ box: { x: 165, y: 140, width: 670, height: 440 } }],
  backdrops: [
    {
      name: 'Morning',
      swatch: ['#bfe4f2', '#e2503f'],
      colors: EMBER_COLORS,
      inks: [{ titleColor: '#bd3a2e', bodyColor: navy }],
      drawing: createTourneyField({
        sky: ['#b2def2', '#e6f5f2', '#fdf0cf', '#fdf0cf'],
        cloud: white,
        mountains: '#a9bfe0',
        stone: '#c3c2d4',
        hill: '#7fbb78',
        lawn: '#aed07e',
        hedge: forest,
      }),
    },
    {
      name: 'Dusk',
      swatch: ['#26336e', '#f9c13f'],
      colors: ROYAL_BLUE_COLORS,
      inks: [{ titleColor: '#fdd36a', bodyColor: cream }],
      drawing: createTourneyField({
        sky: ['#1d2a5e', '#2b3676', '#524a94', '#e894a0', '#fbc48e', '#fbc48e'],
        cloud: '#9c90cf',
        mountains: '#6661a6',
        stone: '#b7aed2',
        hill: '#3f827c',
        lawn: '#6aa684',
        hedge: '#1c454c',
      }),
    },
  ],
};
