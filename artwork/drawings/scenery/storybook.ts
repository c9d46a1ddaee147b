import type { Drawing, Part } from '@/artwork/engine/characters/drawing';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import { distributeAlong } from '@/artwork/engine/characters/placement';
import type { Shape } from '@/artwork/engine/characters/shapes';
import { parseSpline, type Spline } from '@/artwork/engine/characters/splines';
import { mapRange, type Transform } from '@/artwork/engine/core/geometry';
import { getItem } from '@/artwork/engine/core/random';

const { butter, tan } = COLORS;

interface PuffRowOptions {
  /** The line through the centres of the puffs. */
  ridge: Spline;
  color: string;
  count: number;
  radius: number;
}

/** Fills the card below `ridge`, with a top edge of overlapping circles: clouds or bushes. */
export function createPuffRow({ ridge, color, count, radius }: PuffRowOptions): Part {
  const puffs = distributeAlong(ridge, count).map(({ offset }, index): Shape => ({
    center: offset,
    radius: radius * getItem([1, 0.74, 1.12, 0.84, 0.96], index),
  }));
  return { shape: [`${ridge} 1040,1440! -40,1440!`, ...puffs], fill: color, highlightWidth: 12 };
}

interface PennantLineOptions {
  cord: Spline;
  count: number;
  colors: string[];
}

export function createPennantLine({ cord, count, colors }: PennantLineOptions): Part {
  return {
    parts: {
      cord: { line: cord, stroke: tan, width: 3 },
      pennants: distributeAlong(cord, count).map(({ offset, rotation }, index) => ({
        shape: '-26,0! 26,0! 0,60!',
        fill: getItem(colors, index),
        offset,
        rotation,
      })),
    },
  };
}

/** Returns one transform per `x,y,scale` point. */
export function parseScaledCopies(points: string): Transform[] {
  return parseSpline(points).map(({ point, size }) => ({ offset: point, scale: size }));
}

/** A checkered floor in perspective, from `top` to the bottom of the card. */
export function createCheckeredFloor({
  top,
  colors,
}: {
  top: number;
  colors: [string, string];
}): Part {
  const formatCorner = (column: number, row: number): string =>
    `${500 + (column - 6) * (92 + row * 13)},${top + row * 36 + row * row * 5}!`;
  const tiles = mapRange(6, (row) =>
    mapRange(6, (index) => {
      const column = index * 2 + (row % 2);
      return [
        formatCorner(column, row),
        formatCorner(column + 1, row),
        formatCorner(column + 1, row + 1),
        formatCorner(column, row + 1),
      ].join(' ');
    }),
  ).flat();
  return {
    parts: {
      base: { shape: `M-20 ${top}H1020V1420H-20Z`, fill: colors[0] },
      tiles: { shape: tiles, fill: colors[1] },
    },
  };
}

/** An arched ribbon 760 units wide, for lettering on a baseline of radius 1100 through the origin. */
export function createStitchedRibbon(color: string): Drawing {
  return {
    tails: {
      shape: '-270,-6! -384,22! -350,58! -364,110! -250,80!',
      fill: getShadowColor(color),
      copies: [{}, { isFlipped: true }],
    },
    band: { shape: 'M-322 -32Q0 -124 322 -32L294 70Q0 -10 -294 70Z', fill: color, shadowWidth: 5 },
    stitching: {
      line: ['M-308 -25Q0 -111 308 -25', 'M-286 57Q0 -17 286 57'],
      stroke: butter,
      width: 2.5,
      dashArray: '9 9',
    },
  };
}
