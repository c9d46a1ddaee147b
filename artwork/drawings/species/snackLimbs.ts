import type { Part } from '@/artwork/engine/characters/drawing';
import { COLORS } from '@/artwork/engine/characters/palette';
import { scatterItems, type Scatter } from '@/artwork/engine/characters/placement';
import { parseSpline, type Spline } from '@/artwork/engine/characters/splines';
import type { Point } from '@/artwork/engine/core/geometry';
import { getItem } from '@/artwork/engine/core/random';

const { coral, lilac, teal, white, yellow } = COLORS;

interface SnackLimbOptions {
  color: string;
  shoeColor: string; /** Each spline runs from the body to the hand. */
  arms: Spline[]; /** Each spline runs from the body to the ankle. A shoe at a negative x points left. */
  legs?: Spline[];
}

const STANDING_LEGS = ['-32,-80 -36,-16', '32,-80 38,-16'];

const getEndPoint = (spline: Spline): Point => getItem(parseSpline(spline), -1).point;

/** The arms, hands, legs and shoes of a food character, drawn behind its body. */
export function createSnackLimbs({
  color,
  shoeColor,
  arms,
  legs = STANDING_LEGS,
}: SnackLimbOptions): Part {
  return {
    parts: {
      limbs: { line: [...arms, ...legs], stroke: color, width: 15 },
      hands: {
        shape: [{ center: [0, 0], radius: 17 }, { tube: '0,0,13 -18,-11,12' }],
        fill: color,
        copies: arms.map(getEndPoint).map((offset) => ({ offset, isFlipped: offset[0] < 0 })),
      },
      shoes: {
        shape: '-16,-12! 10,-12! 22,-4 40,4 38,18! -18,18!',
        fill: shoeColor,
        shadowWidth: 3,
        markings: {
          sole: { line: '-20,17 44,17', stroke: white, width: 10 },
          laces: { line: ['8,-6 4,0', '18,-2 14,4'], stroke: white, width: 3 },
        },
        copies: legs.map(getEndPoint).map((offset) => ({ offset, isFlipped: offset[0] < 0 })),
      },
    },
  };
}

/** Short strokes in five colours, at random positions and angles. */
export function createSprinkleScatter(scatter: Scatter): Part[] {
  return scatterItems(scatter, ({ offset, index, random }) => ({
    line: '-6,0 6,0',
    stroke: getItem([yellow, teal, white, coral, lilac], index),
    width: 7,
    offset,
    rotation: random.getNumber(0, 180),
  }));
}
