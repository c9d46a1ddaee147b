import { createLeaf } from '@/artwork/drawings/scenery/plants';
import type { Drawing, Part } from '@/artwork/engine/characters/drawing';
import { createFace } from '@/artwork/engine/characters/face';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import { distributeAlong } from '@/artwork/engine/characters/placement';
import type { Spline } from '@/artwork/engine/characters/splines';
import { mapRange, type Transform } from '@/artwork/engine/core/geometry';
import { getItem } from '@/artwork/engine/core/random';

const { cream, pink, silver, tan, teal, white, yellow } = COLORS;

/** The origin is the base of the stem. */
export const TALL_SUNFLOWER: Drawing = {
  stem: { line: '0,0 -6,-150 0,-300', stroke: '#4c8f52', width: 10 },
  leaves: {
    parts: createLeaf('#5da35c'),
    copies: [
      { offset: [-4, -70], rotation: -56, scale: 1.2 },
      { offset: [-5, -120], rotation: 56, scale: 1.2 },
      { offset: [-5, -180], rotation: -60 },
    ],
  },
  petals: {
    shape: '0,-20! -13,-46 0,-72! 13,-46',
    fill: yellow,
    offset: [0, -300],
    copies: mapRange(14, (index) => ({ rotation: (index * 360) / 14 })),
  },
  disc: { shape: { center: [0, -300], radius: 31 }, fill: '#7d4c34' },
  seeds: {
    line: [
      { center: [0, -300], radius: 20 },
      { center: [0, -300], radius: 8 },
    ],
    stroke: tan,
    width: 4,
    dashArray: '0.1 10',
  },
};

/** The origin is the centre of the base. */
export const DISTANT_BARN: Drawing = {
  silo: {
    shape: 'M84 0V-170A36 36 0 0 1 156 -170V0Z',
    fill: silver,
    markings: { dome: { shape: '80,-168! 160,-168! 160,-210! 80,-210!', fill: teal } },
  },
  wall: { shape: '-96,0! -96,-100! -62,-160! 0,-190! 62,-160! 96,-100! 96,0!', fill: '#d4503f' },
  trim: {
    line: [
      '-106,-88! -64,-162! 0,-192! 64,-162! 106,-88!',
      '-42,-3! -42,-84! 42,-84! 42,-3! -42,-84!',
      '-42,-3 42,-84',
      { center: [0, -130], radius: 15 },
    ],
    stroke: white,
    width: 8,
  },
};

/** Spans the card. `baseY` is the y coordinate of the bottom of the posts. */
export function createRailFence({ baseY, color }: { baseY: number; color: string }): Part {
  return {
    offset: [0, baseY],
    parts: {
      rails: {
        line: ['-20,-72 1020,-72', '-20,-34 1020,-34'],
        stroke: getShadowColor(color, 0.35),
        width: 14,
      },
      posts: {
        shape: '-10,0! -10,-92! 0,-104! 10,-92! 10,0!',
        fill: color,
        copies: mapRange(9, (index): Transform => ({ offset: [20 + index * 120, 0] })),
      },
    },
  };
}

export function createFarmBunting(cord: Spline, count: number): Part {
  return {
    parts: {
      cord: { line: cord, stroke: cream, width: 4 },
      pennants: distributeAlong(cord, count).map(({ offset, rotation }, index) => ({
        shape: '-22,0! 22,0! 0,46!',
        fill: getItem([yellow, teal, white, pink], index),
        offset,
        rotation,
      })),
    },
  };
}

export const SMILING_SUN: Drawing = {
  rays: {
    line: '0,-80 0,-102',
    stroke: yellow,
    width: 10,
    copies: mapRange(12, (index) => ({ rotation: index * 30 })),
  },
  disc: { shape: { center: [0, 0], radius: 64 }, fill: '#fdd35f' },
  face: { parts: createFace({ expression: 'calm', eyeDistance: 50 }), offset: [0, -6], scale: 0.9 },
};

/** Fills the card below `ridge` with a field of crop rows. */
export function createCropField({
  ridge,
  color,
  slant,
}: {
  ridge: Spline;
  color: string;
  slant: number;
}): Part {
  return {
    shape: `${ridge} 1040,1440! -40,1440!`,
    fill: color,
    markings: {
      rows: {
        line: mapRange(
          44,
          (index) => `${index * 70 - 1000 - slant},400 ${index * 70 - 1000 + slant},1400`,
        ),
        stroke: getShadowColor(color, 0.3),
        width: 9,
      },
    },
  };
}
