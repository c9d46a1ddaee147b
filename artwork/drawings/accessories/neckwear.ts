import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import { FLOWER_CROWN } from './hats';

const { cream } = COLORS;

// The origin of neckwear is the front of the neck.

export const FLOWER_GARLAND: Drawing = {
  flowers: { parts: FLOWER_CROWN, offset: [0, 10], rotation: 180 },
};

export function createBowTie(color: string): Drawing {
  return {
    loops: { shape: ['0,0! -32,-18 -34,16', '0,0! 32,-18 34,16'], fill: color, shadowWidth: 3 },
    knot: { shape: { center: [0, 0], radius: 9 }, fill: getShadowColor(color) },
    spots: { shape: { dots: '-26,-6,3 -22,8,3 26,-6,3 24,8,3' }, fill: cream },
  };
}

export function createScarf(color: string): Drawing {
  return {
    looseEnd: {
      shape: { tube: '-34,2,18 -66,8,24 -98,34,28', hasFlatEnd: true },
      fill: getShadowColor(color, 0.5),
      markings: { stripes: { line: ['-66,-10 -56,30', '-92,4 -70,38'], stroke: cream, width: 6 } },
    },
    loop: {
      shape: { tube: '-38,-4,24 0,5,28 38,-2,24' },
      fill: color,
      shadowWidth: 5,
      markings: {
        stripes: {
          line: ['-22,-20 -26,24', '2,-20 2,24', '26,-20 30,24'],
          stroke: cream,
          width: 6,
        },
      },
    },
  };
}
