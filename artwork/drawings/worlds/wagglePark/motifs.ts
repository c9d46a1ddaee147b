import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS } from '@/artwork/engine/characters/palette';
import type { Shape } from '@/artwork/engine/characters/shapes';

const { white } = COLORS;

export const PAW_PRINT: Shape[] = [
  '0,-6 16,6 20,22 0,22 -20,22 -16,6',
  { dots: '-25,-8,8 -10,-22,8.5 10,-22,8.5 25,-8,8' },
];

export const DOG_BONE: Shape[] = [
  { x: -34, y: -10, width: 68, height: 20, cornerRadius: 0 },
  { dots: '-36,-10,13 -36,10,13 36,-10,13 36,10,13' },
];

export const FISH_TREAT: Shape[] = ['-22,0! 6,-17 38,0! 6,17', '-16,0! -38,-16! -33,0! -38,16!'];

export const FETCH_BALL: Drawing = {
  ball: {
    shape: { center: [0, 0], radius: 24 },
    fill: '#cfe04e',
    shadowWidth: 5,
    markings: {
      seams: { line: ['-20,-18 -8,0 -20,18', '20,-18 8,0 20,18'], stroke: white, width: 3 },
    },
  },
};
