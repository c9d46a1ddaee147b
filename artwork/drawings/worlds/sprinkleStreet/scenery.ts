import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import type { Shape } from '@/artwork/engine/characters/shapes';
import { mapRange } from '@/artwork/engine/core/geometry';
import { getItem } from '@/artwork/engine/core/random';

const { white } = COLORS;

/** The origin is the base of the stick. The candy's centre is 260 units above it. */
export function createLollipopTree(color: string): Drawing {
  return {
    stick: { line: '0,0 0,-200', stroke: white, width: 14 },
    candy: {
      shape: { center: [0, 0], radius: 78 },
      fill: color,
      offset: [0, -260],
      shadowWidth: 8,
      markings: {
        swirl: {
          shape: 'M0 0Q40 -30 20 -84L56 -70Q56 -14 0 0Z',
          fill: white,
          opacity: 0.9,
          copies: mapRange(6, (index) => ({ rotation: index * 60 })),
        },
      },
    },
  };
}

export function createGumdrop(color: string): Drawing {
  return {
    drop: { shape: '-40,0! -32,-48 0,-68 32,-48 40,0! 0,5', fill: color },
    sugar: {
      shape: { dots: '-16,-42,2.5 6,-54,2.5 18,-32,2.5 -4,-24,2.5 -24,-14,2.5 24,-10,2.5' },
      fill: white,
    },
  };
}

/** Icing across the card. It fills the 60 units below y = 0, and drips up to 90 units further. */
export const ICING_DRIPS: Shape = `M-20 0V60${mapRange(11, (index) => {
  const length = getItem([46, 14, 62, 26, 8, 52, 20], index);
  return `a24 24 0 0 1 48 0v${length}a24 24 0 0 0 48 0v${-length}`;
}).join('')}V0Z`;

interface StripedAwningOptions {
  color: string;
  stripeCount: number;
}

/** The origin is the top left corner. Each stripe is 100 units wide and 190 tall. */
export function createStripedAwning({ color, stripeCount }: StripedAwningOptions): Drawing {
  return {
    stripes: mapRange(stripeCount, (index) => {
      const fill = index % 2 ? white : color;
      return {
        parts: {
          flap: { shape: 'M0 110H100V140A50 50 0 0 1 0 140Z', fill: getShadowColor(fill, 0.35) },
          slope: { shape: 'M0 0H101V116H0Z', fill },
        },
        offset: [index * 100, 0],
      };
    }),
  };
}

export const RASPBERRY_COLORS = {
  envelope: '#a8305c',
  liner: '#fdeaf0',
  accent: '#2a9d9a',
  tint: '#fdf0f2',
};
export const SPEARMINT_COLORS = {
  envelope: '#1c6663',
  liner: '#e6f6ef',
  accent: '#ea7295',
  tint: '#edf8f3',
};
export const CHOCOLATE_COLORS = {
  envelope: '#5f3d35',
  liner: '#fff0d8',
  accent: '#ea7295',
  tint: '#fbf2e6',
};
