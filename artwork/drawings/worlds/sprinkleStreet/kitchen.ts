import { createBackdrop } from '@/artwork/drawings/scenery/sky';
import { parseScaledCopies } from '@/artwork/drawings/scenery/storybook';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS, getHighlightColor, getShadowColor } from '@/artwork/engine/characters/palette';
import { createStaggeredGrid } from '@/artwork/engine/characters/placement';
import type { Setting } from '@/artwork/engine/characters/world';
import { mapRange } from '@/artwork/engine/core/geometry';
import { BAKER_WHISK } from './baker';
import { CHOCOLATE_COLORS, SPEARMINT_COLORS } from './scenery';

const { brown, butter, cocoa, coral, glass, rose, white, yellow } = COLORS;

interface KitchenPalette {
  tile: string;
  cabinet: string;
  board: string;
  check: string;
}

const createSweetJar = (color: string): Drawing => ({
  jar: { shape: { x: -34, y: -84, width: 68, height: 84, cornerRadius: 16 }, fill: glass },
  sweets: {
    shape: { dots: '-17,-15,11 6,-14,11 20,-30,10 -4,-35,11 -20,-48,9 12,-54,10' },
    fill: color,
  },
  lid: { shape: [{ tube: '-28,-88,13 28,-88,13' }, { dots: '0,-100,9' }], fill: coral },
});

function createKitchen({ tile, cabinet, board, check }: KitchenPalette): Drawing {
  return {
    grout: createBackdrop([getHighlightColor(tile, 0.55), getHighlightColor(tile, 0.55)]),
    tiles: {
      shape: { x: 0, y: 0, width: 119, height: 60, cornerRadius: 6 },
      fill: tile,
      copies: createStaggeredGrid({
        origin: [-70, -10],
        spacing: [125, 66],
        columnCount: 9,
        rowCount: 15,
      }),
    },
    cords: { line: ['260,-10 260,50', '740,-10 740,50'], stroke: cocoa, width: 5 },
    signFrame: {
      shape: { x: 100, y: 40, width: 800, height: 296, cornerRadius: 34 },
      fill: '#d9a066',
      shadowWidth: 7,
    },
    sign: { shape: { x: 120, y: 60, width: 760, height: 256, cornerRadius: 20 }, fill: board },
    jars: [
      { parts: createSweetJar(rose), copies: parseScaledCopies('44,510,1 956,720,1') },
      { parts: createSweetJar(yellow), copies: parseScaledCopies('118,510,0.8 950,510,1.1') },
      { parts: createSweetJar(brown), copies: parseScaledCopies('874,510,0.75') },
    ],
    shelves: {
      line: ['-20,518 160,518', '840,518 1020,518', '900,728 1020,728'],
      stroke: brown,
      width: 16,
    },
    whisk: { parts: BAKER_WHISK, offset: [44, 560], rotation: 124, scale: 1.3 },
    spoon: {
      shape: [{ tube: '112,534,10 112,640,12' }, { center: [112, 662], radius: [20, 30] }],
      fill: '#d9a066',
    },
    cabinet: { shape: 'M-20 1040H1020V1420H-20Z', fill: cabinet },
    doors: {
      line: [-120, 900].map((x) => ({ x, y: 1110, width: 220, height: 260, cornerRadius: 12 })),
      stroke: getShadowColor(cabinet),
      width: 7,
    },
    counter: { shape: 'M-20 970H1020V1070H-20Z', fill: '#ecc48e', highlightWidth: 10 },
    counterEdge: { line: '-20,1066 1020,1066', stroke: '#c9925a', width: 22 },
    cloth: {
      shape: 'M150 990H850L884 1056V1376H116V1056Z',
      fill: white,
      markings: {
        columns: {
          line: mapRange(13, (index) => `${128 + index * 62},980 ${128 + index * 62},1390`),
          stroke: check,
          width: 31,
          opacity: 0.45,
        },
        rows: {
          line: mapRange(7, (index) => `100,${1000 + index * 60} 900,${1000 + index * 60}`),
          stroke: check,
          width: 30,
          opacity: 0.45,
        },
      },
    },
    label: { shape: { x: 160, y: 1096, width: 680, height: 244, cornerRadius: 26 }, fill: white },
    stitching: {
      line: { x: 170, y: 1106, width: 660, height: 224, cornerRadius: 20 },
      stroke: check,
      width: 3,
      dashArray: '10 9',
    },
  };
}

const LABEL_INKS = { titleColor: cocoa, bodyColor: cocoa };

export const BAKERY_KITCHEN: Setting = {
  id: 'sprinkle-kitchen',
  textAreas: [
    { box: { x: 150, y: 72, width: 700, height: 232 }, content: 'heading' },
    { box: { x: 188, y: 1114, width: 624, height: 208 }, content: 'details' },
  ],
  backdrops: [
    {
      name: 'Mint',
      swatch: ['#8fd0c4', '#e2503f'],
      colors: SPEARMINT_COLORS,
      inks: [{ titleColor: '#cc3a4c', bodyColor: cocoa }, LABEL_INKS],
      drawing: createKitchen({
        tile: '#86cbc4',
        cabinet: '#2f8c8a',
        board: '#fff6e4',
        check: '#ee6a6a',
      }),
    },
    {
      name: 'Peach',
      swatch: ['#f9c2a8', '#35424f'],
      colors: CHOCOLATE_COLORS,
      inks: [{ titleColor: butter, bodyColor: white }, LABEL_INKS],
      drawing: createKitchen({
        tile: '#f9bfae',
        cabinet: '#d9707e',
        board: '#35424f',
        check: '#5b9bd8',
      }),
    },
  ],
};
