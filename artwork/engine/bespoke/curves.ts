import {
  createArc,
  getAngle,
  getAngleAt,
  getBounds,
  getDistance,
  getPointAt,
  interpolatePoint,
  mapRange,
  offsetPolar,
  type Point,
  type Polyline,
} from '@/artwork/engine/core/geometry';
import { getItem } from '@/artwork/engine/core/random';

export interface Circle {
  center: Point;
  radius: number;
}

/** The base, direction and length of a stem, leaf or stroke. `angle` is clockwise from up. */
export interface Axis {
  origin: Point;
  angle: number;
  length: number;
  /** The change of `angle` from base to tip. */
  bend?: number;
}

export interface Ribbon {
  spine: Polyline;
  left: Polyline;
  right: Polyline;
  outline: Polyline;
}

interface StemNode {
  origin: Point;
  angle: number;
  /** 0 for the first node and 1 for the node at the tip. */
  fraction: number;
}

export const GOLDEN_ANGLE = 137.5;

/** Signs for the two halves of a symmetric shape. */
export const SIDES = [-1, 1] as const;

/** Parses the syntax of the SVG `points` attribute, such as `0,0 10,5`. */
export function parsePoints(source: string): Polyline {
  return source
    .trim()
    .split(/\s+/)
    .map((pair) => {
      const [x = NaN, y = NaN] = pair.split(',').map(Number);
      if (Number.isNaN(x + y)) throw new SyntaxError(`Expected an x,y pair but found "${pair}"`);
      return [x, y];
    });
}

/** Samples a Catmull-Rom spline through `controls`. A repeated control point makes a corner. */
export function sampleSpline(
  controls: string | Polyline,
  { isClosed = false, stepCount = 12 } = {},
): Polyline {
  const points = typeof controls === 'string' ? parsePoints(controls) : controls;
  const getControl = (index: number): Point =>
    getItem(points, isClosed ? index : Math.max(0, Math.min(points.length - 1, index)));
  const getCoordinate = (index: number, fraction: number, dimension: 0 | 1): number => {
    const before = getControl(index - 1)[dimension];
    const start = getControl(index)[dimension];
    const end = getControl(index + 1)[dimension];
    const after = getControl(index + 2)[dimension];
    const linear = (end - before) * fraction;
    const quadratic = (2 * before - 5 * start + 4 * end - after) * fraction ** 2;
    const cubic = (3 * start - before - 3 * end + after) * fraction ** 3;
    return start + (linear + quadratic + cubic) / 2;
  };
  const samples = mapRange(isClosed ? points.length : points.length - 1, (index) =>
    mapRange(stepCount, (step): Point => [
      getCoordinate(index, step / stepCount, 0),
      getCoordinate(index, step / stepCount, 1),
    ]),
  ).flat();
  return isClosed ? samples : [...samples, getItem(points, -1)];
}

export function sampleClosedSpline(controls: string | Polyline): Polyline {
  return sampleSpline(controls, { isClosed: true });
}

export function closeLine(line: Polyline): Polyline {
  return [...line, getItem(line, 0)];
}

/** Returns points that are `spacing` apart along `line`, starting with its first point. */
export function resampleLine(line: Polyline, spacing: number): Polyline {
  const samples: Point[] = [];
  let offset = 0;
  line.slice(1).forEach((end, index) => {
    const start = getItem(line, index);
    const length = getDistance(start, end);
    for (; offset < length; offset += spacing)
      samples.push(interpolatePoint(start, end, offset / length));
    offset -= length;
  });
  return samples;
}

export function createEllipse(
  center: Point,
  {
    radiusX,
    radiusY,
    ...angles
  }: { radiusX: number; radiusY: number; startAngle?: number; endAngle?: number },
): Polyline {
  return createArc([0, 0], 1, { ...angles, count: 50 }).map(([x, y]) => [
    center[0] + x * radiusX,
    center[1] + y * radiusY,
  ]);
}

/** Fills a circle evenly with `count` points, arranged like sunflower seeds from the centre out. */
export function createSeedSpiral({ center, radius }: Circle, count: number): Polyline {
  return mapRange(count, (index, fraction) =>
    offsetPolar(center, index * GOLDEN_ANGLE, radius * Math.sqrt(fraction)),
  );
}

/** Returns the circle that has the centre and the longer side of the bounding box of `points`. */
export function getExtent(points: Polyline): Circle {
  const { x, y, width, height } = getBounds(points);
  return { center: [x + width / 2, y + height / 2], radius: Math.max(width, height) / 2 };
}

export function createSpine({ origin, angle, length, bend = 0 }: Axis, pointCount = 20): Polyline {
  const stepCount = pointCount - 1;
  const points = [origin];
  for (let step = 1; step <= stepCount; step++) {
    points.push(
      offsetPolar(getItem(points, -1), angle + (bend * step) / stepCount, length / stepCount),
    );
  }
  return points;
}

/** Widens `spine` into a shape. `side` is -1 for the left edge and 1 for the right edge. */
export function createRibbon(
  spine: Polyline,
  getHalfWidth: (fraction: number, side: number) => number,
): Ribbon {
  const lastIndex = spine.length - 1;
  const createEdge = (side: number): Polyline =>
    spine.map((point, index) => {
      const previous = getItem(spine, Math.max(0, index - 1));
      const next = getItem(spine, Math.min(lastIndex, index + 1));
      return offsetPolar(
        point,
        getAngle(previous, next) + 90 * side,
        getHalfWidth(index / lastIndex, side),
      );
    });
  const left = createEdge(-1);
  const right = createEdge(1);
  return { spine, left, right, outline: joinEdges(left, right) };
}

/** Returns the outline of the area between two edges that run in the same direction. */
export function joinEdges(first: Polyline, second: Polyline): Polyline {
  return [...first, ...second.toReversed()];
}

/**
 * Spaces `count` nodes from the fraction `start` of `stem` to its tip. They point `spread` degrees
 * to alternate sides, except that the last one continues the stem.
 */
export function getStemNodes(
  stem: Polyline,
  { count, start, spread }: { count: number; start: number; spread: number },
): StemNode[] {
  return mapRange(count, (index, fraction) => {
    const position = start + (1 - start) * fraction;
    const deflection = index === count - 1 ? 0 : getItem(SIDES, index) * spread;
    return {
      origin: getPointAt(stem, position),
      angle: getAngleAt(stem, position) + deflection,
      fraction,
    };
  });
}
