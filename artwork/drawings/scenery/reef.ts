import type { Drawing, Part } from '@/artwork/engine/characters/drawing';
import { COLORS, getHighlightColor, getShadowColor } from '@/artwork/engine/characters/palette';
import type { Shape } from '@/artwork/engine/characters/shapes';
import { parseSpline } from '@/artwork/engine/characters/splines';

const { cream, ink, orange, white } = COLORS;

export function createKelp(color: string): Drawing {
  return {
    blade: {
      shape: { tube: '0,0,16 -16,-90,40 14,-180,30 -12,-270,38 14,-350,22 2,-420,3' },
      fill: color,
    },
    midrib: {
      line: '0,0 -16,-90 14,-180 -12,-270 14,-350',
      stroke: getHighlightColor(color, 0.25),
      width: 3,
    },
  };
}

export function createCoral(color: string): Drawing {
  return {
    branches: {
      shape: [
        { tube: '0,0,30 2,-90,22 -6,-180,18' },
        { tube: '0,-40,22 -52,-74,19 -64,-136,17' },
        { tube: '0,-62,22 48,-96,19 56,-160,17' },
        { tube: '-50,-74,16 -86,-74,15 -104,-100,14' },
        { tube: '44,-92,16 82,-92,15 98,-120,14' },
        { tube: '0,-120,15 20,-150,14 24,-196,14' },
      ],
      fill: color,
      shadowWidth: 5,
    },
    polyps: { shape: { dots: '2,-60,3 -4,-150,3 -60,-100,3 54,-126,3 4,-100,3' }, fill: cream },
  };
}

export function createSmallFish(color: string): Drawing {
  return {
    tail: { shape: '-24,0! -48,-16! -42,0! -48,16!', fill: getShadowColor(color), outset: 2 },
    body: { shape: '-32,0! 2,-21 34,0 2,20', fill: color },
    spots: { shape: { dots: '-14,-2,3 -2,-9,3 -2,6,3' }, fill: cream },
    eye: { shape: { center: [19, -4], radius: 3.4 }, fill: ink },
  };
}

export const STARFISH: Drawing = {
  body: {
    shape: { center: [0, 0], radius: 25, tipCount: 5, innerRatio: 0.42 },
    fill: orange,
    outset: 5,
  },
  spots: { shape: { dots: '0,0,3 0,-13,2 12,-4,2 -12,-4,2 8,11,2 -8,11,2' }, fill: cream },
};

const BUBBLE_RADIUS = 14;

/** Draws one bubble per `x,y,radius` point. */
export function createBubbles(points: string): Part {
  const circle: Shape = { center: [0, 0], radius: BUBBLE_RADIUS };
  return {
    parts: {
      air: { shape: circle, fill: white, opacity: 0.25 },
      rim: { line: circle, stroke: white, width: 2 },
      glint: { line: '2,-8 6,-6 8,-2', stroke: white, width: 2.5 },
    },
    copies: parseSpline(points).map(({ point, size }) => ({
      offset: point,
      scale: size / BUBBLE_RADIUS,
    })),
  };
}
