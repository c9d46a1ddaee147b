import {
  getAngle,
  getDistance,
  offsetPolar,
  samplePath,
  type Point,
} from '@/artwork/engine/core/geometry';
import { getItem } from '@/artwork/engine/core/random';

/**
 * Space-separated points on a smooth curve, each written `x,y` or `x,y,size`. A trailing `!`
 * makes the point a corner: `0,0! -17,-30 0,-70! 17,-34` is a leaf with two sharp ends.
 */
export type Spline = string;

interface SplineNode {
  point: Point;
  size: number;
  isCorner: boolean;
}

export interface SplineSample {
  point: Point;
  size: number;
  /** The direction of the curve in degrees, clockwise; 0 points up. */
  angle: number;
}

interface Segment {
  start: SplineNode;
  end: SplineNode;
  /** The SVG `C` command from `start` to `end`. */
  command: string;
}

const formatPoint = ([x, y]: Point): string => `${x.toFixed(1)} ${y.toFixed(1)}`;
const normalizeAngle = (angle: number): number => angle - 360 * Math.round(angle / 360);

export function parseSpline(spline: Spline): SplineNode[] {
  return spline
    .trim()
    .split(/\s+/)
    .map((token) => {
      const [x = NaN, y = NaN, size = 0] = token.replace(/!$/, '').split(',').map(Number);
      if (!Number.isFinite(x + y + size))
        throw new SyntaxError(`Invalid point "${token}" in spline "${spline}"`);
      return { point: [x, y], size, isCorner: token.endsWith('!') };
    });
}

/** Returns the control point for which a cubic segment approximates a circular arc. */
function getControlPoint(from: Point, to: Point, deflection: number): Point {
  const length = getDistance(from, to) / (3 * Math.cos((deflection * Math.PI) / 360) ** 2);
  return offsetPolar(from, getAngle(from, to) + deflection, length);
}

function createSegments(nodes: SplineNode[], { isClosed }: { isClosed: boolean }): Segment[] {
  // The angle between each node's tangent and its chords. Corners and open ends have no tangent.
  const halfTurns = nodes.map(({ point, isCorner }, index) => {
    const isOpenEnd = !isClosed && (index === 0 || index === nodes.length - 1);
    if (isCorner || isOpenEnd) return null;
    const incomingAngle = getAngle(getItem(nodes, index - 1).point, point);
    const outgoingAngle = getAngle(point, getItem(nodes, index + 1).point);
    return normalizeAngle(outgoingAngle - incomingAngle) / 2;
  });
  return (isClosed ? nodes : nodes.slice(0, -1)).map((start, index) => {
    const end = getItem(nodes, index + 1);
    const startTurn = getItem(halfTurns, index);
    const endTurn = getItem(halfTurns, index + 1);
    const points = [
      getControlPoint(start.point, end.point, -(startTurn ?? endTurn ?? 0)),
      getControlPoint(end.point, start.point, endTurn ?? startTurn ?? 0),
      end.point,
    ];
    return { start, end, command: `C${points.map(formatPoint).join(' ')}` };
  });
}

/** Returns SVG path data. */
export function formatSpline(spline: Spline, { isClosed }: { isClosed: boolean }): string {
  const nodes = parseSpline(spline);
  const commands = createSegments(nodes, { isClosed }).map(({ command }) => command);
  return `M${formatPoint(getItem(nodes, 0).point)}${commands.join('')}${isClosed ? 'Z' : ''}`;
}

/** Samples an open spline every few units, interpolating `size` between its points. */
export function sampleSpline(spline: Spline): SplineSample[] {
  const segments = createSegments(parseSpline(spline), { isClosed: false });
  const samples = segments.flatMap(({ start, end, command }, segmentIndex) =>
    samplePath(`M${formatPoint(start.point)}${command}`)
      .map((point, index, points) => ({
        point,
        size: start.size + ((end.size - start.size) * index) / (points.length - 1),
      }))
      .slice(segmentIndex === 0 ? 0 : 1),
  );
  return samples.map((sample, index) => ({
    ...sample,
    angle: getAngle((samples[index - 1] ?? sample).point, (samples[index + 1] ?? sample).point),
  }));
}
