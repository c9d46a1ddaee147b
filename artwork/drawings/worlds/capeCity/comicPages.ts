import { createCardBand, parseCopies } from '@/artwork/drawings/scenery/cardShapes';
import { CLOUD, createBackdrop } from '@/artwork/drawings/scenery/sky';
import { createRoadway, createTowerRow } from '@/artwork/drawings/scenery/townscape';
import type { Drawing, Part } from '@/artwork/engine/characters/drawing';
import { COLORS, getHighlightColor, getShadowColor } from '@/artwork/engine/characters/palette';
import { createStaggeredGrid } from '@/artwork/engine/characters/placement';
import type { Shape } from '@/artwork/engine/characters/shapes';
import type { Setting } from '@/artwork/engine/characters/world';
import { getDistance, mapRange, type Point } from '@/artwork/engine/core/geometry';

const { butter, cream, ink, navy, teal, white, yellow } = COLORS;

interface ComicPalette {
  ground: string;
  rays: string;
  towers: string[];
  accent: string;
}

function createActionRays(offset: Point, color: string): Part {
  return {
    shape: 'M0,0L1300,-114V114Z',
    fill: color,
    offset,
    copies: mapRange(18, (index) => ({ rotation: index * 20 })),
  };
}

/** Dots that shrink with their distance from `center` and vanish at `radius`. */
function createHalftone({
  center,
  radius,
  color,
}: {
  center: Point;
  radius: number;
  color: string;
}): Part {
  const columnCount = Math.ceil(radius / 17);
  const dots = createStaggeredGrid({
    origin: [-radius, -radius],
    spacing: [34, 28],
    columnCount,
    rowCount: Math.ceil(radius / 14),
  })
    .map(({ offset = [0, 0] }) => ({
      center: offset,
      radius: 14 * (1 - getDistance(offset, [0, 0]) / radius),
    }))
    .filter((dot) => dot.radius > 2);
  return { shape: dots, fill: color, offset: center };
}

function createBurstPage(palette: ComicPalette): Drawing {
  const burst: Shape = { center: [0, 0], radius: 480, tipCount: 18, innerRatio: 0.84 };
  return {
    ground: createBackdrop([palette.ground, palette.ground]),
    rays: createActionRays([500, 390], palette.rays),
    halftones: [
      createHalftone({ center: [0, 0], radius: 340, color: getShadowColor(palette.ground) }),
      createHalftone({ center: [1000, 0], radius: 340, color: getShadowColor(palette.ground) }),
    ],
    clouds: {
      shape: CLOUD,
      fill: white,
      copies: parseCopies('190,1010,1.7 820,1000,1.8 500,1060,2'),
    },
    towers: createTowerRow({
      towers:
        '-14,790,120 108,930,116 226,1020,120 348,1050,150 500,1040,140 642,1010,126 770,940,116 888,800,124',
      bottom: 1270,
      colors: palette.towers,
      windowColor: cream,
    }),
    street: createRoadway({ top: 1264, markingY: 1376, color: '#7f83a8' }),
    burst: {
      offset: [500, 384],
      stretch: [1, 0.76],
      parts: {
        flash: { shape: burst, fill: palette.accent, rotation: 10, scale: 1.04 },
        outline: { shape: burst, fill: ink, outset: 8 },
        paper: { shape: burst, fill: '#fffaf0' },
      },
    },
  };
}

const PANELS = { main: 'M36,36H964V760L36,820Z', caption: 'M36,850L964,790V1364H36Z' };
const SPEECH_BUBBLE =
  'M220,890H560L540,800L660,890H780Q890,890 890,1000V1226Q890,1336 780,1336H220Q110,1336 110,1226V1000Q110,890 220,890Z';

function createPanelPage(palette: ComicPalette): Drawing {
  return {
    paper: createBackdrop([cream, cream]),
    mainPanel: {
      shape: PANELS.main,
      fill: palette.ground,
      markings: {
        rays: createActionRays([500, 520], palette.rays),
        halftone: createHalftone({ center: [964, 36], radius: 320, color: white }),
        clouds: { shape: CLOUD, fill: white, copies: parseCopies('130,330,0.9 880,440,0.9') },
        towers: createTowerRow({
          towers:
            '30,430,110 142,530,110 254,600,120 376,630,130 508,620,120 630,590,110 742,540,110 854,470,116',
          bottom: 740,
          colors: palette.towers,
          windowColor: cream,
        }),
        roof: createCardBand({ top: 700, bottom: 830, color: '#d9d3e8' }),
      },
    },
    captionPanel: {
      shape: PANELS.caption,
      fill: palette.accent,
      markings: {
        halftones: [
          createHalftone({
            center: [36, 1364],
            radius: 420,
            color: getHighlightColor(palette.accent, 0.5),
          }),
          createHalftone({
            center: [964, 800],
            radius: 420,
            color: getHighlightColor(palette.accent, 0.5),
          }),
        ],
      },
    },
    borders: { line: Object.values(PANELS), stroke: ink, width: 10 },
    bubble: { shape: SPEECH_BUBBLE, fill: white },
    bubbleOutline: { line: SPEECH_BUBBLE, stroke: ink, width: 9 },
  };
}

const BLUE_COLORS = { envelope: '#24508f', liner: '#fdefc0', accent: '#e2503f', tint: '#e8f2fa' };
const PINK_COLORS = { envelope: '#6a3590', liner: '#fde9ee', accent: '#ea7295', tint: '#faeef6' };

export const COMIC_BURST: Setting = {
  id: 'cape-comic-burst',
  textAreas: [{ box: { x: 186, y: 186, width: 628, height: 398 } }],
  backdrops: [
    {
      name: 'Sky Blue',
      swatch: ['#6fc0ec', '#f9c13f'],
      colors: BLUE_COLORS,
      inks: [{ titleColor: '#d23a2c', bodyColor: navy }],
      drawing: createBurstPage({
        ground: '#6fc0ec',
        rays: '#9ad6f4',
        towers: ['#3f6cb8', '#6590d0'],
        accent: yellow,
      }),
    },
    {
      name: 'Bubblegum',
      swatch: ['#f7a3bd', '#74498c'],
      colors: PINK_COLORS,
      inks: [{ titleColor: '#7a35a8', bodyColor: navy }],
      drawing: createBurstPage({
        ground: '#f7a8c0',
        rays: '#fbc8d4',
        towers: ['#9678c8', '#b9a0e0'],
        accent: teal,
      }),
    },
  ],
};

export const COMIC_PANELS: Setting = {
  id: 'cape-comic-panels',
  textAreas: [{ box: { x: 156, y: 914, width: 688, height: 400 } }],
  backdrops: [
    {
      name: 'Golden',
      swatch: ['#fde296', '#e2503f'],
      colors: BLUE_COLORS,
      inks: [{ titleColor: '#d23a2c', bodyColor: navy }],
      drawing: createPanelPage({
        ground: butter,
        rays: '#fef0c4',
        towers: ['#6aa6dc', '#94c4e8'],
        accent: COLORS.red,
      }),
    },
    {
      name: 'Mint',
      swatch: ['#b4e6d8', '#8a62c9'],
      colors: PINK_COLORS,
      inks: [{ titleColor: '#7a35a8', bodyColor: navy }],
      drawing: createPanelPage({
        ground: '#b4e6d8',
        rays: '#d8f4ea',
        towers: ['#b49be0', '#d0bdee'],
        accent: '#8a62c9',
      }),
    },
  ],
};
