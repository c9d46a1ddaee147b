import { createCardBand, formatPanel, parseCopies } from '@/artwork/drawings/scenery/cardShapes';
import { createGround } from '@/artwork/drawings/scenery/ground';
import { CLOUD, createBackdrop } from '@/artwork/drawings/scenery/sky';
import { createBrickPatches, createStreetTrees } from '@/artwork/drawings/scenery/townscape';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import type { Shape } from '@/artwork/engine/characters/shapes';
import type { Setting } from '@/artwork/engine/characters/world';
import { mapRange } from '@/artwork/engine/core/geometry';

const { coral, cream, navy, white } = COLORS;

interface BridgePalette {
  sky: string[];
  mountains: string;
  hills: string;
  trees: string;
  stone: string;
  opening: string[];
  river: string;
}

const ARCH = 'M90,1420V1090Q90,850 380,850H620Q910,850 910,1090V1420';

const DINGHY: Drawing = {
  sails: { shape: ['4,-24! 4,-110! 54,-24!', '-6,-24! -6,-90! -40,-24!'], fill: white },
  hull: { shape: '-52,-16! 60,-16! 38,10! -36,10!', fill: coral, shadowWidth: 5 },
};

function createBridge(palette: BridgePalette): Drawing {
  return {
    sky: createBackdrop(palette.sky),
    clouds: {
      shape: CLOUD,
      fill: white,
      copies: parseCopies('70,130,0.95 930,100,0.7 960,330,0.85 130,340,0.55'),
    },
    mountains: {
      shape: '-40,620! 130,410! 290,560! 420,470! 600,590! 830,400! 1040,610! 1040,800! -40,800!',
      fill: palette.mountains,
      outset: 6,
      markings: {
        snow: {
          shape: [
            '60,480! 110,466! 134,492! 160,464! 210,478! 130,380!',
            '740,470! 800,456! 830,486! 856,454! 910,470! 830,370!',
          ],
          fill: white,
        },
      },
    },
    hills: createGround({
      ridge: '-40,620! 160,590 460,670 780,610 1040,630!',
      color: palette.hills,
    }),
    trees: createStreetTrees('50,700,0.8 140,680,0.55 860,690,0.6 950,720,0.9', palette.trees),
    masonry: createCardBand({ top: 770, bottom: 1420, color: palette.stone }),
    stones: createBrickPatches(
      '70,860,1 930,866,1 20,1010,0.8 980,1040,0.8 24,1200,0.8 972,1220,0.8',
      getShadowColor(palette.stone, 0.6),
    ),
    opening: { shape: `${ARCH}Z`, fill: { gradient: palette.opening } },
    archRing: { line: ARCH, stroke: getShadowColor(palette.stone), width: 46 },
    archStones: { line: ARCH, stroke: cream, width: 28, dashArray: '26 38' },
    deck: createCardBand({ top: 748, bottom: 786, color: '#8b90ac' }),
    cornice: createCardBand({ top: 782, bottom: 804, color: cream }),
    river: {
      shape: [
        formatPanel([-20, 1356], [1020, 1420]),
        ...mapRange(14, (index): Shape => ({ center: [index * 78, 1360], radius: [48, 22] })),
      ],
      fill: palette.river,
    },
    ripples: {
      line: ['250,1376 320,1376', '470,1384 560,1384', '680,1372 740,1372'],
      stroke: white,
      width: 5,
      opacity: 0.7,
    },
    dinghies: {
      parts: DINGHY,
      copies: [{ offset: [96, 1366] }, { offset: [910, 1372], scale: 0.8, isFlipped: true }],
    },
  };
}

export const RIVER_BRIDGE: Setting = {
  id: 'beeptown-river-bridge',
  textAreas: [{ box: { x: 180, y: 924, width: 640, height: 400 } }],
  backdrops: [
    {
      name: 'Summer',
      swatch: ['#8fd0ee', '#e08a62'],
      colors: { envelope: '#22608f', liner: '#fdf0d0', accent: '#e2764f', tint: '#e8f4f9' },
      inks: [{ titleColor: '#1f5fa0', bodyColor: navy }],
      drawing: createBridge({
        sky: ['#86cbee', '#d8f0f6', cream, cream],
        mountains: '#a9c4e4',
        hills: '#b4da92',
        trees: '#5aa86c',
        stone: '#e08a62',
        opening: ['#fffaf0', '#dff3f6'],
        river: '#4fa8d8',
      }),
    },
    {
      name: 'Autumn',
      swatch: ['#fbd2a4', '#6f7fae'],
      colors: { envelope: '#45507f', liner: '#fde9cf', accent: '#e2764f', tint: '#fcf1e4' },
      inks: [{ titleColor: '#bf4528', bodyColor: navy }],
      drawing: createBridge({
        sky: ['#f9bfa4', '#fde9c4', cream, cream],
        mountains: '#d5b0c4',
        hills: '#e6cf84',
        trees: '#e2763f',
        stone: '#7585b4',
        opening: ['#fffaf0', '#fde8c8'],
        river: '#3f9c9c',
      }),
    },
  ],
};
