import {
  createArc,
  transformPoints,
  type Point,
  type Polyline,
} from '@/artwork/engine/core/geometry';
import type { Random } from '@/artwork/engine/core/random';
import { getNoise } from '@/artwork/engine/core/raster';
import type { Box } from '@/domain/design';
import {
  createRibbon,
  createSpine,
  sampleSpline,
  type Axis,
  type Circle,
  type Ribbon,
} from './curves';

export interface LeafProfile {
  /** Below 1 the widest point is nearer the base; above 1 it is nearer the tip. */
  skew?: number;
  /** Below 1 the ends are blunter. */
  sharpness?: number;
}

export interface Leaf extends Axis, LeafProfile {
  width: number;
}

/** A petal of length 1 and width 1 that points up from the origin. */
const UNIT_PETAL = sampleSpline(
  '0,0 -.24,-.28 -.49,-.62 -.38,-.88 -.08,-1 .2,-.97 .42,-.84 .48,-.6 .24,-.28',
  { isClosed: true, stepCount: 7 },
);

export function pickPoint(random: Random, { x, y, width, height }: Box): Point {
  return [random.getNumber(x, x + width), random.getNumber(y, y + height)];
}

/** Moves each coordinate by up to `amplitude`, using noise that varies over `cellSize` units. */
export function distortPoints(
  random: Random,
  points: Polyline,
  { amplitude, cellSize }: { amplitude: number; cellSize: number },
): Polyline {
  const phase = random.getNumber(0, 200);
  return points.map(([x, y]) => [
    x + amplitude * getNoise(x / cellSize + phase, y / cellSize),
    y + amplitude * getNoise(x / cellSize, y / cellSize + phase),
  ]);
}

/** Returns a hand-drawn circle. `irregularity` is a fraction of `radius`. */
export function createBlob(
  random: Random,
  { center, radius, irregularity = 0.07 }: Circle & { irregularity?: number },
): Polyline {
  const circle = createArc(center, radius, { count: Math.min(90, 10 + Math.round(radius)) });
  return distortPoints(random, circle, { amplitude: radius * irregularity, cellSize: radius });
}

export function createLeaf(
  random: Random,
  { width, skew = 0.85, sharpness = 1, ...axis }: Leaf,
): Ribbon {
  const phase = random.getNumber(0, 99);
  return createRibbon(createSpine(axis, axis.length < 40 ? 12 : 26), (fraction, side) => {
    const profile = Math.sin(Math.PI * fraction ** skew) ** sharpness;
    const variation = 1 + 0.1 * getNoise(fraction * 3.5 + phase, side * 5);
    return (width / 2) * profile * variation;
  });
}

/** Returns an outline that starts at `origin` and runs clockwise. `ruffle` is a fraction of `length`. */
export function createPetal(
  random: Random,
  {
    origin,
    angle,
    length,
    width,
    ruffle = 0.035,
  }: Omit<Axis, 'bend'> & { width: number; ruffle?: number },
): Polyline {
  const upright = UNIT_PETAL.map(([x, y]): Point => [x * width, y * length]);
  const outline = transformPoints(upright, { offset: origin, rotation: angle });
  return distortPoints(random, outline, { amplitude: length * ruffle, cellSize: length / 6 });
}
