import { createCardBand, formatPanel, parseCopies } from '@/artwork/drawings/scenery/cardShapes';
import { createGround, createPebbles } from '@/artwork/drawings/scenery/ground';
import { CLOUD, createBackdrop } from '@/artwork/drawings/scenery/sky';
import { createTowerRow } from '@/artwork/drawings/scenery/townscape';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS, getHighlightColor } from '@/artwork/engine/characters/palette';
import { createStaggeredGrid } from '@/artwork/engine/characters/placement';
import type { Setting } from '@/artwork/engine/characters/world';

const { cream, silver, slate, white, yellow } = COLORS;

interface ScaffoldPalette {
  sky: string[];
  skyline: string;
  wall: string;
  poles: string;
  trim: string;
}

const BANNER = { x: 130, y: 716, width: 740, height: 456, cornerRadius: 14 };

function createScaffold(palette: ScaffoldPalette): Drawing {
  return {
    sky: createBackdrop(palette.sky),
    sun: {
      shape: { center: [900, 90], radius: 104, tipCount: 14, innerRatio: 0.78 },
      fill: '#fde9a8',
      outset: 3,
    },
    sunDisc: { shape: { center: [900, 90], radius: 66 }, fill: yellow },
    clouds: { shape: CLOUD, fill: white, copies: parseCopies('100,130,1 950,300,0.8 50,330,0.55') },
    skyline: createTowerRow({
      towers:
        '-20,430,120 110,480,100 230,420,110 360,500,110 500,450,110 630,500,100 750,410,110 880,460,130',
      bottom: 660,
      colors: [palette.skyline],
      windowColor: getHighlightColor(palette.skyline, 0.55),
    }),
    wall: createCardBand({ top: 650, bottom: 1320, color: getHighlightColor(palette.wall, 0.4) }),
    bricks: {
      shape: { x: 0, y: 0, width: 84, height: 36, cornerRadius: 5 },
      fill: palette.wall,
      copies: createStaggeredGrid({
        origin: [-50, 672],
        spacing: [90, 42],
        columnCount: 12,
        rowCount: 15,
      }),
    },
    poles: {
      line: [
        'M30,560V1310M100,560V1310M30,580H100M30,700L100,850H30L100,1000H30L100,1150H30L100,1300',
      ],
      stroke: palette.poles,
      width: 12,
      copies: [{}, { offset: [1000, 0], isFlipped: true }],
    },
    ropes: {
      line: ['170,670 170,744', '830,670 830,744', '500,670 500,730'],
      stroke: cream,
      width: 7,
    },
    deck: {
      shape: formatPanel([-20, 630], [1020, 678]),
      fill: '#dca868',
      shadowWidth: 9,
      markings: {
        joints: {
          line: ['200,630 200,680', '500,630 500,680', '800,630 800,680'],
          stroke: '#b0703f',
          width: 4,
        },
      },
    },
    bannerShadow: { shape: BANNER, fill: slate, opacity: 0.25, offset: [-6, 12] },
    banner: { shape: BANNER, fill: '#fffaf0' },
    bannerTrim: { line: BANNER, stroke: palette.trim, width: 14 },
    eyelets: { shape: { dots: '160,746,7 840,746,7 160,1142,7 840,1142,7' }, fill: silver },
    ground: createGround({
      ridge: '-40,1290! 120,1270 400,1296 760,1290 920,1268 1040,1284!',
      color: '#efc88e',
    }),
    pebbles: createPebbles({
      seed: 'scaffold',
      count: 44,
      area: { x: 0, y: 1310, width: 1000, height: 86 },
      color: '#cf9c62',
    }),
  };
}

export const BRICK_SCAFFOLD: Setting = {
  id: 'site-scaffold',
  textAreas: [{ box: { x: 176, y: 744, width: 648, height: 400 } }],
  backdrops: [
    {
      name: 'Red Brick',
      swatch: ['#d4674a', '#b5e0ee'],
      colors: { envelope: '#96402c', liner: '#fdeab4', accent: '#f0913a', tint: '#fbeee6' },
      inks: [{ titleColor: '#c23f2a', bodyColor: slate }],
      drawing: createScaffold({
        sky: ['#9fd6ee', '#e6f5f2', cream, cream],
        skyline: '#bfdfe6',
        wall: '#d4674a',
        poles: slate,
        trim: yellow,
      }),
    },
    {
      name: 'Teal Brick',
      swatch: ['#35908f', '#fde296'],
      colors: { envelope: '#1d6467', liner: '#fdeab4', accent: '#f0853a', tint: '#e6f4f0' },
      inks: [{ titleColor: '#17706f', bodyColor: slate }],
      drawing: createScaffold({
        sky: ['#fbd0a8', '#fff0d2', cream, cream],
        skyline: '#f3cdb0',
        wall: '#35908f',
        poles: yellow,
        trim: COLORS.orange,
      }),
    },
  ],
};
