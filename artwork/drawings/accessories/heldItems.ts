import { createBlossom } from '@/artwork/drawings/scenery/plants';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS } from '@/artwork/engine/characters/palette';

const { brown, coral, cream, rose, silver, sky, teal, white, yellow } = COLORS;

// A held item's origin is the point at which the hand grips it.

export function createTeacup(color: string): Drawing {
  return {
    handle: { line: '-2,-33 -18,-29 0,-15', stroke: color, width: 5 },
    cup: { shape: '-8,-41! 44,-41! 36,-11 18,-5 0,-11', fill: color, shadowWidth: 5 },
    spots: { shape: { dots: '6,-27,4 20,-19,4 32,-29,4' }, fill: rose },
    tea: { shape: { center: [18, -41], radius: [26, 5] }, fill: brown },
    saucer: { shape: { center: [18, -4], radius: [32, 5] }, fill: teal },
  };
}

export const POURING_TEAPOT: Drawing = {
  teapot: {
    offset: [52, 10],
    rotation: 20,
    parts: {
      handle: { line: '-30,-14 -56,-4 -30,22', stroke: sky, width: 8 },
      pot: {
        shape: [{ center: [0, 4], radius: [40, 34] }, { tube: '30,14,20 52,2,14 66,-18,10' }],
        fill: sky,
        shadowWidth: 7,
      },
      decoration: createBlossom({ center: [0, 6], radius: 16, color: white }),
      lid: { shape: '-22,-25! 0,-38 22,-25!', fill: cream },
      knob: { shape: { center: [0, -42], radius: 6 }, fill: coral },
    },
  },
};

export const WAND: Drawing = {
  stick: { line: '-5,18 20,-70', stroke: brown, width: 5 },
  star: { shape: { center: [23, -84], radius: 26, tipCount: 5 }, fill: yellow, outset: 3 },
  sparkles: {
    shape: [
      { center: [62, -108], radius: 11, tipCount: 4, innerRatio: 0.3 },
      { center: [60, -58], radius: 8, tipCount: 4, innerRatio: 0.3 },
    ],
    fill: yellow,
  },
};

export const FLAG: Drawing = {
  pole: { line: '-4,50 10,-130', stroke: silver, width: 6 },
  cloth: {
    shape: '10,-128! 50,-130 98,-114! 78,-94! 94,-68! 48,-78 6,-74!',
    fill: coral,
    shadowWidth: 7,
  },
  star: { shape: { center: [42, -103], radius: 13, tipCount: 5 }, fill: cream, outset: 1 },
};
