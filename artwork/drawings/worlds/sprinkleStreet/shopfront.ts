import { createCake } from '@/artwork/drawings/scenery/party';
import { createBackdrop } from '@/artwork/drawings/scenery/sky';
import { createCheckeredFloor, parseScaledCopies } from '@/artwork/drawings/scenery/storybook';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS, getHighlightColor } from '@/artwork/engine/characters/palette';
import { createStaggeredGrid } from '@/artwork/engine/characters/placement';
import type { Setting } from '@/artwork/engine/characters/world';
import { CHOCOLATE_COLORS, createStripedAwning, RASPBERRY_COLORS } from './scenery';

const { brown, butter, cocoa, coral, cream, ink, lilac, pink, rose, tan, teal, white, yellow } =
  COLORS;

interface ShopPalette {
  wall: string;
  awning: string;
  frame: string;
  pane: string;
  pavement: [string, string];
}

const TOPIARY: Drawing = {
  trunk: { line: '0,-60 0,-200', stroke: brown, width: 10 },
  crown: {
    shape: { center: [0, -250], radius: 70, lobeCount: 11, lobeDepth: 0.1 },
    fill: '#5fae84',
    shadowWidth: 12,
  },
  cherries: {
    shape: { dots: '-30,-270,9 14,-292,9 36,-250,9 -4,-240,9 -36,-222,8 18,-208,8' },
    fill: pink,
  },
  pot: {
    shape: '-50,-80! 50,-80! 36,0! -36,0!',
    fill: cream,
    shadowWidth: 7,
    markings: {
      pleats: { line: ['-26,-80 -18,0', '0,-80 0,0', '26,-80 18,0'], stroke: tan, width: 5 },
    },
  },
};

function createShopfront({ wall, awning, frame, pane, pavement }: ShopPalette): Drawing {
  return {
    wall: createBackdrop([wall, wall]),
    bricks: {
      shape: { x: 0, y: 0, width: 82, height: 36, cornerRadius: 6 },
      fill: getHighlightColor(wall, 0.22),
      copies: createStaggeredGrid({
        origin: [-60, 150],
        spacing: [90, 44],
        columnCount: 12,
        rowCount: 24,
      }),
    },
    windowFrame: {
      shape: { x: 104, y: 100, width: 792, height: 790, cornerRadius: 20 },
      fill: frame,
      shadowWidth: 8,
    },
    pane: { shape: { x: 130, y: 120, width: 740, height: 744, cornerRadius: 10 }, fill: pane },
    displayCakes: [rose, yellow, teal, lilac].map((color, index) => ({
      parts: createCake({ color, candleCount: index % 2 ? 1 : 3 }),
      offset: [230 + index * 180, 860],
      scale: 0.85,
    })),
    sill: {
      shape: { x: 84, y: 862, width: 832, height: 36, cornerRadius: 12 },
      fill: frame,
      shadowWidth: 8,
    },
    awningShadow: {
      line: '0,156 1000,156',
      stroke: ink,
      width: 100,
      dashArray: '0.1 99.9',
      opacity: 0.12,
    },
    awning: { parts: createStripedAwning({ color: awning, stripeCount: 11 }), offset: [-50, -4] },
    pavement: createCheckeredFloor({ top: 1180, colors: pavement }),
    topiaries: { parts: TOPIARY, copies: parseScaledCopies('54,1210,1 946,1210,1') },
  };
}

export const BAKERY_SHOPFRONT: Setting = {
  id: 'sprinkle-shopfront',
  textAreas: [{ box: { x: 170, y: 230, width: 660, height: 440 } }],
  backdrops: [
    {
      name: 'Strawberry',
      swatch: ['#f6b3c2', '#2a9d9a'],
      colors: RASPBERRY_COLORS,
      inks: [{ titleColor: '#cc3a6c', bodyColor: cocoa }],
      drawing: createShopfront({
        wall: '#d9708f',
        awning: '#48b3a8',
        frame: '#fbd0da',
        pane: '#fff1dc',
        pavement: ['#fdf0e2', '#bfe3d6'],
      }),
    },
    {
      name: 'Blueberry',
      swatch: ['#2f3870', '#f9c13f'],
      colors: CHOCOLATE_COLORS,
      inks: [{ titleColor: butter, bodyColor: white }],
      drawing: createShopfront({
        wall: '#9c88d8',
        awning: coral,
        frame: cream,
        pane: '#2f3870',
        pavement: ['#fdf0d4', '#f3cf8c'],
      }),
    },
  ],
};
