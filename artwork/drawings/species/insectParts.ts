import type { Drawing, Part } from '@/artwork/engine/characters/drawing';

/** The origin is the centre of a head about 160 units wide. */
export function createAntennae({ color, tipColor }: { color: string; tipColor: string }): Part {
  return {
    parts: {
      stalk: { line: '-22,-60 -32,-100 -56,-122', stroke: color, width: 6 },
      tip: { shape: { center: [-58, -123], radius: 11 }, fill: tipColor },
    },
    copies: [{}, { isFlipped: true }],
  };
}

/** A translucent wing, 170 units long, that extends right from its root at the origin. */
export const MEMBRANE_WING: Drawing = {
  membrane: { shape: '0,0! 70,-38 146,-38 170,0 140,34 66,30', fill: '#e4f5fb', opacity: 0.92 },
  veins: {
    line: [
      '0,0 70,-38 146,-38 170,0 140,34 66,30 0,0',
      '10,0 80,-4 146,-2',
      '66,-4 100,-18 126,-24',
      '80,-4 104,10 124,18',
    ],
    stroke: '#94c8e0',
    width: 3,
  },
};
