import { createGround, createHedge } from '@/artwork/drawings/scenery/ground';
import { createGrass } from '@/artwork/drawings/scenery/plants';
import { createBackdrop } from '@/artwork/drawings/scenery/sky';
import type { Drawing, Part } from '@/artwork/engine/characters/drawing';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import { parseSpline } from '@/artwork/engine/characters/splines';
import type { Setting } from '@/artwork/engine/characters/world';
import { mapRange } from '@/artwork/engine/core/geometry';
import { getItem } from '@/artwork/engine/core/random';
import { createTussock, SAVANNA_ENVELOPES } from './scenery';

const { cocoa, coral, cream, mint, navy, yellow } = COLORS;

interface WovenBorderPalette {
  cloth: string;
  motifs: string[];
  panel: string;
  air: string[];
  sun: string;
  farLand: string;
  tree: string;
  plain: string;
}

function createMotifRow(colors: string[], count: number): Drawing {
  return {
    motifs: mapRange(count, (index): Part => ({
      offset: [index * 66.7 + 33, 0],
      parts: {
        triangle: { shape: '-29,56! 0,10! 29,56!', fill: getItem(colors, index) },
        bead: { shape: { center: [33, 20], radius: 6 }, fill: cream },
      },
    })),
  };
}

function createBaobab(color: string): Drawing {
  return {
    trunk: {
      shape: [
        '-62,0! -50,-120 -40,-240! 40,-240! 52,-120 64,0!',
        ...[
          '-24,-230,34 -70,-290,20 -120,-310,10',
          '0,-230,34 -6,-310,20 -20,-356,10',
          '24,-230,34 66,-296,20 112,-326,10',
        ].map((tube) => ({ tube })),
      ],
      fill: '#96624a',
      shadowWidth: 12,
    },
    crowns: {
      shape: { center: [0, 0], radius: [72, 32], lobeCount: 10, lobeDepth: 0.18 },
      fill: color,
      copies: [{ offset: [-120, -324] }, { offset: [-12, -372] }, { offset: [108, -338] }],
    },
  };
}

function createWovenBorder(palette: WovenBorderPalette): Drawing {
  return {
    cloth: createBackdrop([palette.cloth, palette.cloth]),
    rows: {
      parts: createMotifRow(palette.motifs, 13),
      copies: [{ offset: [67, 0] }, { offset: [933, 1400], rotation: 180 }],
    },
    columns: {
      parts: createMotifRow(palette.motifs, 19),
      copies: [
        { offset: [1000, 67], rotation: 90 },
        { offset: [0, 1333], rotation: -90 },
      ],
    },
    cornerSuns: {
      shape: parseSpline('35,35 965,35 35,1365 965,1365').map(({ point }) => ({
        center: point,
        radius: 26,
        tipCount: 10,
        innerRatio: 0.6,
      })),
      fill: yellow,
    },
    panel: {
      shape: { x: 68, y: 68, width: 864, height: 1264, cornerRadius: 8 },
      fill: { gradient: palette.air },
      markings: {
        rays: {
          shape: '-16,-290! 0,-356! 16,-290!',
          fill: palette.sun,
          outset: 3,
          offset: [500, 716],
          copies: mapRange(24, (index) => ({ rotation: index * 15 })),
        },
        sun: { shape: { center: [500, 716], radius: 270 }, fill: palette.sun },
        hills: createGround({
          ridge: '-40,880! 200,850 480,900 780,850 1040,880!',
          color: palette.farLand,
          highlightWidth: 0,
        }),
        baobabs: {
          parts: createBaobab(palette.tree),
          copies: [
            { offset: [110, 960], scale: 1.05 },
            { offset: [890, 960], scale: 0.8, isFlipped: true },
          ],
        },
        plain: createGround({ ridge: '-40,950! 300,936 640,950 1040,936!', color: palette.plain }),
        grass: createGrass({
          color: getShadowColor(palette.plain, 1.2),
          offsets: [
            [200, 1010],
            [420, 990],
            [640, 1000],
            [820, 1020],
          ],
        }),
        tussocks: {
          parts: createTussock({ color: palette.tree, seedColor: cream }),
          copies: [
            { offset: [96, 1116], scale: 0.8 },
            { offset: [904, 1116], scale: 0.8, isFlipped: true },
          ],
        },
        footer: createHedge({
          ridge: '-40,1112! 500,1108 1040,1112!',
          color: palette.panel,
          backColor: palette.tree,
          leafScale: 0.4,
        }),
      },
    },
  };
}

const CLAY_INKS = { titleColor: '#ad4526', bodyColor: cocoa };
const INDIGO_INKS = { titleColor: '#1c6a70', bodyColor: navy };

export const SAVANNA_WOVEN_BORDER: Setting = {
  id: 'savanna-woven-border',
  textAreas: [
    { box: { x: 115, y: 100, width: 770, height: 236 }, content: 'heading' },
    { box: { x: 130, y: 1122, width: 740, height: 198 }, content: 'details' },
  ],
  backdrops: [
    {
      name: 'Clay',
      swatch: ['#a84c2e', '#fdf0d4'],
      colors: SAVANNA_ENVELOPES.clay,
      inks: [CLAY_INKS, CLAY_INKS],
      drawing: createWovenBorder({
        cloth: '#a84c2e',
        motifs: [yellow, cream, '#4a2f2c'],
        panel: '#fdf0d4',
        air: ['#fff5de', '#fdebc8', '#fbd9a8'],
        sun: '#f5a27a',
        farLand: '#c9b070',
        tree: '#62844a',
        plain: '#b4bf6c',
      }),
    },
    {
      name: 'Indigo',
      swatch: ['#27356b', '#8fd0c4'],
      colors: SAVANNA_ENVELOPES.dusk,
      inks: [INDIGO_INKS, INDIGO_INKS],
      drawing: createWovenBorder({
        cloth: '#27356b',
        motifs: [coral, mint, yellow],
        panel: '#f4f8ec',
        air: ['#f4f8ec', '#e2f3e8', '#cdeae0'],
        sun: '#86cdc4',
        farLand: '#5fa694',
        tree: '#2f7a66',
        plain: '#ecd48a',
      }),
    },
  ],
};
