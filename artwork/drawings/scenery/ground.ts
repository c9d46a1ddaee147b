import type { Part } from '@/artwork/engine/characters/drawing';
import { COLORS } from '@/artwork/engine/characters/palette';
import { distributeAlong, scatterItems, type Scatter } from '@/artwork/engine/characters/placement';
import type { Shape } from '@/artwork/engine/characters/shapes';
import type { Spline } from '@/artwork/engine/characters/splines';
import type { Point } from '@/artwork/engine/core/geometry';
import { createRandom } from '@/artwork/engine/core/random';

const { cocoa } = COLORS;

interface GroundOptions {
  /** The top edge, from x = -40 to x = 1040. */
  ridge: Spline;
  color: string;
  highlightWidth?: number;
}

/** Fills the card below `ridge`. */
export function createGround({ ridge, color, highlightWidth = 18 }: GroundOptions): Part {
  return { shape: `${ridge} 1040,1440! -40,1440!`, fill: color, highlightWidth };
}

interface GroundShadowOptions {
  center: Point;
  radius: number;
  color?: string;
}

export function createGroundShadow({ center, radius, color = cocoa }: GroundShadowOptions): Part {
  return { shape: { center, radius: [radius, radius * 0.1] }, fill: color, opacity: 0.17 };
}

export function createPebbles({ color, ...scatter }: Scatter & { color: string }): Part {
  const pebbles = scatterItems(scatter, ({ offset, random }): Shape => ({
    center: offset,
    radius: [random.getNumber(3, 8), 2.6],
  }));
  return { shape: pebbles, fill: color };
}

interface HedgeOptions {
  ridge: Spline;
  color: string;
  backColor: string;
  leafScale: number;
}

/** A foreground band whose top edge is two rows of leaves, taller towards the sides. */
export function createHedge({ ridge, color, backColor, leafScale }: HedgeOptions): Part {
  const random = createRandom(ridge);
  const createLeafRow = (fill: string, offsetY: number): Part => ({
    shape: '0,0! -14,-30 0,-70! 14,-34',
    fill,
    copies: distributeAlong(ridge, 44).map(({ offset: [x, y], fraction }) => ({
      offset: [x + random.getJitter(10), y + offsetY],
      rotation: random.getJitter(42),
      scale: leafScale * random.getNumber(0.6, 1) * (0.8 + 5 * (fraction - 0.5) ** 2),
    })),
  });
  return {
    parts: {
      backLeaves: createLeafRow(backColor, 14),
      frontLeaves: createLeafRow(color, 20),
      band: createGround({ ridge, color, highlightWidth: 0 }),
    },
  };
}
