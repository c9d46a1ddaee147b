import { createLeaf } from '@/artwork/drawings/scenery/plants';
import type { Drawing, Part } from '@/artwork/engine/characters/drawing';
import { getShadowColor } from '@/artwork/engine/characters/palette';
import type { Point } from '@/artwork/engine/core/geometry';

const BAND_COLORS = ['#f283a0', '#f9ad80', '#fbdc8a', '#9cdbbd', '#92bdf0', '#b79be6'];

/** Six concentric rings. The ground or a cloud hides their lower half. */
export function createRainbowRings({
  center,
  radius,
  bandWidth,
}: {
  center: Point;
  radius: number;
  bandWidth: number;
}): Part[] {
  return BAND_COLORS.map((stroke, index) => ({
    line: { center, radius: radius - index * bandWidth },
    stroke,
    width: bandWidth + 2,
  }));
}

/** The origin is the centre of a bloom 80 units wide. */
export function createGardenRose(color: string): Drawing {
  return {
    leaves: {
      parts: createLeaf('#5dab92'),
      copies: [{ rotation: -70 }, { rotation: 110 }, { rotation: 160, scale: 0.85 }],
    },
    bloom: { shape: { center: [0, 0], radius: 40, lobeCount: 7, lobeDepth: 0.12 }, fill: color },
    petals: {
      line: [
        '0,0 8,-4 4,-13 -10,-8 -9,8 8,13 20,-2',
        '-22,-14 -6,-26 16,-21',
        '-25,6 -12,24 10,27',
      ],
      stroke: getShadowColor(color),
      width: 3.5,
    },
  };
}

export const WATER_LILY_BLOOM: Drawing = {
  pad: { shape: { center: [0, 2], radius: [66, 15] }, fill: '#58ab86' },
  outerPetals: {
    shape: '0,0! -15,-28 0,-58! 15,-28',
    fill: '#f28fb0',
    copies: [-68, -24, 24, 68].map((rotation) => ({ rotation })),
  },
  innerPetals: {
    shape: '0,0! -15,-28 0,-58! 15,-28',
    fill: '#fdd6e0',
    copies: [-44, 44, 0].map((rotation) => ({ rotation, scale: 0.9 })),
  },
};

export const BERRY_COLORS = {
  envelope: '#a3356a',
  liner: '#fdeaf0',
  accent: '#ea86a6',
  tint: '#fdf0f4',
};
export const VIOLET_COLORS = {
  envelope: '#553a8c',
  liner: '#f1e9fb',
  accent: '#d9a53c',
  tint: '#f5eefb',
};
export const LAGOON_COLORS = {
  envelope: '#1f646c',
  liner: '#e6f6f1',
  accent: '#ea86a6',
  tint: '#edf8f5',
};
