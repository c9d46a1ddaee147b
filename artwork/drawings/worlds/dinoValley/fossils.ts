import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS } from '@/artwork/engine/characters/palette';
import { distributeAlong } from '@/artwork/engine/characters/placement';
import type { Shape } from '@/artwork/engine/characters/shapes';

const { cream } = COLORS;

export const FOSSIL_BONE: Shape[] = [
  { tube: '-36,0,16 36,0,16' },
  { dots: '-42,-9,12 -42,9,12 42,-9,12 42,9,12' },
];

export const THEROPOD_FOOTPRINT: Shape = '0,26 -18,12 -34,-24! -10,-8! 0,-44! 10,-8! 34,-24! 18,12';

export function createAmmonite(rockColor: string): Drawing {
  return {
    shell: { shape: { center: [0, 0], radius: 42, lobeCount: 14, lobeDepth: 0.08 }, fill: cream },
    spiral: {
      line: '0,0 8,-4 8,10 -10,10 -14,-10 8,-20 25,0 14,26 -16,30 -36,18',
      stroke: rockColor,
      width: 4.5,
    },
  };
}

export function createFossilSkull(rockColor: string): Drawing {
  return {
    skull: {
      shape: [
        '-70,10 -62,-42 -10,-56 30,-38 76,-28 82,6! -24,10! -10,34 64,40! 56,56 -20,56 -56,40',
      ],
      fill: cream,
    },
    teeth: {
      shape: '-6,0! 0,15! 6,0!',
      fill: cream,
      copies: [...distributeAlong('-4,7 80,5', 5), ...distributeAlong('60,41 6,38', 3)],
    },
    sockets: { shape: { dots: '-30,-22,15 12,-14,9 60,-14,5' }, fill: rockColor },
  };
}
