import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import type { Shape } from '@/artwork/engine/characters/shapes';
import { mapRange, offsetPolar } from '@/artwork/engine/core/geometry';

const { orange, white, yellow } = COLORS;

/** The origin is the base of a pumpkin 140 units wide. */
export function createPatchPumpkin({
  color,
  isCarved,
}: {
  color: string;
  isCarved?: boolean;
}): Drawing {
  return {
    stem: { shape: { tube: '0,-96,20 2,-116,13 14,-128,11', hasFlatEnd: true }, fill: '#5a8a48' },
    outerLobes: {
      shape: [
        { center: [-32, -52], radius: [40, 50] },
        { center: [32, -52], radius: [40, 50] },
      ],
      fill: getShadowColor(color, 0.45),
    },
    middleLobe: { shape: { center: [0, -52], radius: [40, 53] }, fill: color },
    ribs: {
      line: ['-8,-100 -18,-52 -8,-4', '8,-100 18,-52 8,-4'],
      stroke: getShadowColor(color, 0.45),
      width: 2.5,
    },
    carving: isCarved && {
      shape: [
        '-38,-56! -25,-78! -12,-56!',
        '12,-56! 25,-78! 38,-56!',
        '-40,-42! -14,-37! -12,-28! -2,-28! 0,-36! 40,-42! 22,-18 -20,-18',
      ],
      fill: '#fff0a8',
    },
  };
}

export const BAT_SILHOUETTE: Shape =
  'M0 -6L7 -16L10 -4Q26 -8 34 -22Q52 -14 58 6Q44 0 38 12Q26 4 20 16Q10 10 0 22Q-10 10 -20 16Q-26 4 -38 12Q-44 0 -58 6Q-52 -14 -34 -22Q-26 -8 -10 -4L-7 -16Z';

/** The origin is the base of a bare tree 520 units tall that leans right. */
export const CURLY_TREE: Shape[] = [
  { tube: '0,0,84 14,-140,50 -6,-300,38 24,-440,20 74,-500,12 104,-476,8 84,-456,4' },
  { tube: '8,-190,28 80,-250,19 140,-256,13 160,-292,9 134,-302,4' },
  { tube: '0,-320,22 -54,-380,14 -60,-440,5' },
  { tube: '4,-350,18 66,-372,11 100,-410,4' },
  { tube: '76,-248,12 88,-300,4' },
];

/** The origin is the hub. `ringCount` rings are 62 units apart. */
export function createOrbWeb({ color, ringCount }: { color: string; ringCount: number }): Drawing {
  const formatPoint = (angle: number, radius: number): string =>
    offsetPolar([0, 0], angle, radius).map(Math.round).join(',');
  const strands = mapRange(ringCount, (index) => {
    const radius = (index + 1) * 62;
    return `${formatPoint(0, radius)} ${formatPoint(15, radius * 0.91)} ${formatPoint(30, radius)}`;
  });
  return {
    sectors: {
      line: [`0,0 0,${-ringCount * 62 - 20}`, ...strands],
      stroke: color,
      width: 3,
      copies: mapRange(12, (index) => ({ rotation: index * 30 })),
    },
  };
}

export const CANDY_CORN_KERNEL: Drawing = {
  kernel: {
    shape: '0,-30 12,-14 23,20 0,28 -23,20 -12,-14',
    fill: orange,
    markings: {
      tip: { shape: 'M-30 -34H30V-10H-30Z', fill: white },
      base: { shape: 'M-30 12H30V34H-30Z', fill: yellow },
    },
  },
};

export const NIGHTSHADE_COLORS = {
  envelope: '#452a72',
  liner: '#fdebd2',
  accent: '#f0853a',
  tint: '#f3edfa',
};
export const PUMPKIN_COLORS = {
  envelope: '#96400f',
  liner: '#fff1dc',
  accent: '#8557bd',
  tint: '#fdf1e2',
};
export const SWAMP_COLORS = {
  envelope: '#17494f',
  liner: '#f1f7d8',
  accent: '#f0853a',
  tint: '#e9f4f0',
};
