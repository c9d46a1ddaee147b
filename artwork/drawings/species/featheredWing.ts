import type { Drawing } from '@/artwork/engine/characters/drawing';
import { mapRange } from '@/artwork/engine/core/geometry';
import { getItem } from '@/artwork/engine/core/random';

interface WingOptions {
  color: string; /** Cycled from the lowest flight feather to the highest. */
  featherColors: string[];
}

/** The origin is the shoulder. The wing fans upwards and to the left, about 200 units long. */
export function createFeatheredWing({ color, featherColors }: WingOptions): Drawing {
  return {
    flightFeathers: mapRange(6, (index) => ({
      shape: '-10,0! -27,-110 -22,-172 -4,-198! 22,-150 24,-70 12,0!',
      fill: getItem(featherColors, index),
      shadowWidth: 6,
      rotation: -88 + index * 15,
      scale: 0.66 + index * 0.075,
    })),
    coverts: {
      shape: '16,8 -30,16 -74,2 -62,-18! -84,-38 -60,-52! -70,-84 -40,-84! -30,-122 -2,-112 20,-56',
      fill: color,
      shadowWidth: 6,
    },
  };
}
