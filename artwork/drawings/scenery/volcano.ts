import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS } from '@/artwork/engine/characters/palette';
import { distributeAlong } from '@/artwork/engine/characters/placement';
import { getItem } from '@/artwork/engine/core/random';

const { coral, rose, teal, white, yellow } = COLORS;

/** The origin is the centre of the crater. */
export function createVolcano({ color, lavaColor }: { color: string; lavaColor: string }): Drawing {
  return {
    cone: {
      shape: '-206,230! -86,110 -38,0! 38,0! 94,110 234,230!',
      fill: color,
      shadowWidth: 22,
      markings: {
        lava: {
          shape: '-66,-16! 74,-16! 70,66 46,54 30,90 10,54 -12,74 -30,50 -60,70',
          fill: lavaColor,
        },
      },
    },
    jets: {
      line: ['-16,-16 -30,-46 -50,-62', '0,-20 0,-70', '16,-16 30,-46 52,-60'],
      stroke: lavaColor,
      width: 7,
    },
    confetti: distributeAlong('-108,-40 -66,-92 0,-104 66,-92 108,-40', 15).map(
      ({ offset: [x, y] }, index) => ({
        line: '-5,0 0,-2 5,0',
        stroke: getItem([rose, yellow, teal, white, coral], index),
        width: 7,
        offset: [x, y + (index % 2 ? 12 : -8)],
        rotation: index * 67,
      }),
    ),
  };
}
