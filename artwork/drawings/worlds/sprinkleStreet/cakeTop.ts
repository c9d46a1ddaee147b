import { createBackdrop } from '@/artwork/drawings/scenery/sky';
import { createPennantLine, parseScaledCopies } from '@/artwork/drawings/scenery/storybook';
import { createSprinkleScatter } from '@/artwork/drawings/species/snackLimbs';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS, getHighlightColor, getShadowColor } from '@/artwork/engine/characters/palette';
import { createStaggeredGrid } from '@/artwork/engine/characters/placement';
import type { Setting } from '@/artwork/engine/characters/world';
import { mapRange } from '@/artwork/engine/core/geometry';
import { CHOCOLATE_COLORS, ICING_DRIPS, RASPBERRY_COLORS } from './scenery';

const { cocoa, coral, cream, lilac, orange, pink, rose, teal, white, yellow } = COLORS;

interface CakePalette {
  wall: string[];
  icing: string;
  sponge: string;
  piping: string;
  stand: string;
}

function createTallCandle(color: string): Drawing {
  return {
    glow: { shape: { center: [0, -282], radius: 52 }, fill: cream, opacity: 0.35 },
    wax: {
      shape: { x: -17, y: -240, width: 34, height: 240, cornerRadius: 8 },
      fill: color,
      markings: {
        stripes: {
          line: mapRange(6, (index) => `-20,${-10 - index * 42} 20,${-32 - index * 42}`),
          stroke: white,
          width: 11,
        },
      },
    },
    flame: {
      shape: '0,-322! 20,-270 0,-246 -20,-270',
      fill: yellow,
      markings: { core: { shape: { center: [0, -260], radius: [9, 16] }, fill: orange } },
    },
  };
}

function createCakeTop({ wall, icing, sponge, piping, stand }: CakePalette): Drawing {
  return {
    wall: createBackdrop(wall),
    dots: {
      shape: { center: [0, 0], radius: 13 },
      fill: white,
      opacity: 0.3,
      copies: createStaggeredGrid({
        origin: [0, 30],
        spacing: [125, 84],
        columnCount: 9,
        rowCount: 16,
      }),
    },
    pennants: ['-20,150 120,90 240,-20', '760,-20 880,90 1020,150'].map((cord) =>
      createPennantLine({ cord, count: 5, colors: [rose, yellow, white, lilac, coral] }),
    ),
    sponge: {
      shape: { x: 44, y: 760, width: 912, height: 610, cornerRadius: 40 },
      fill: sponge,
      shadowWidth: 16,
      markings: {
        drips: { shape: ICING_DRIPS, fill: icing, offset: [0, 800], shadowWidth: 7 },
        band: { shape: 'M0 740H1000V812H0Z', fill: icing },
      },
    },
    top: { shape: { center: [500, 776], radius: [458, 58] }, fill: getHighlightColor(icing, 0.22) },
    sprinkles: createSprinkleScatter({
      seed: 'cake top',
      count: 44,
      area: { x: 110, y: 750, width: 780, height: 76 },
    }),
    candles: [
      { parts: createTallCandle(rose), copies: parseScaledCopies('84,776,1') },
      { parts: createTallCandle(teal), copies: parseScaledCopies('916,776,1') },
    ],
    stand: { shape: { x: 6, y: 1362, width: 988, height: 60, cornerRadius: 22 }, fill: stand },
    piping: {
      shape: { center: [0, 0], radius: [31, 25] },
      fill: piping,
      markings: {
        ridge: { line: '-18,8 0,-8 20,-4', stroke: getShadowColor(piping, 0.7), width: 3 },
      },
      copies: mapRange(17, (index) => ({ offset: [60 + index * 55, 1354] })),
    },
  };
}

export const CAKE_TOP: Setting = {
  id: 'sprinkle-cake-top',
  textAreas: [{ box: { x: 140, y: 950, width: 720, height: 370 } }],
  backdrops: [
    {
      name: 'Vanilla',
      swatch: ['#fff1d6', '#f48fb0'],
      colors: RASPBERRY_COLORS,
      inks: [{ titleColor: '#cc3a6c', bodyColor: cocoa }],
      drawing: createCakeTop({
        wall: ['#7cc6e4', '#c2e8f0'],
        icing: '#f48fb0',
        sponge: '#fff3dc',
        piping: pink,
        stand: teal,
      }),
    },
    {
      name: 'Chocolate',
      swatch: ['#5a352e', '#8fd6c0'],
      colors: CHOCOLATE_COLORS,
      inks: [{ titleColor: '#ffc9d6', bodyColor: cream }],
      drawing: createCakeTop({
        wall: ['#f8a99c', '#fddcb4'],
        icing: '#7fcfb8',
        sponge: '#5a352e',
        piping: cream,
        stand: rose,
      }),
    },
  ],
};
