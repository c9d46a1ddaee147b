import {
  createArc,
  createStar,
  mapRange,
  offsetPolar,
  type Point,
  type Polyline,
} from '@/artwork/engine/core/geometry';
import { getItem } from '@/artwork/engine/core/random';
import { formatPoints } from '@/artwork/engine/core/svg';
import type { Box } from '@/domain/design';
import { formatSpline, parseSpline, sampleSpline, type Spline, type SplineSample } from './splines';

interface Ellipse {
  center: Point;
  radius: number | readonly [x: number, y: number];
}

/** An ellipse with a lobed edge, such as a pompom or a blossom. */
interface Scallop extends Ellipse {
  lobeCount: number;
  /** A fraction of `radius`. */
  lobeDepth: number;
}

interface Star {
  center: Point;
  radius: number;
  tipCount: number;
  innerRatio?: number;
}

interface RoundedBox extends Box {
  cornerRadius: number;
}

/** A stroke through `x,y,width` points. */
interface Tube {
  tube: Spline;
  hasFlatEnd?: boolean;
}

/** One circle per `x,y,radius` point. */
interface Dots {
  dots: string;
}

/** A string is SVG path data if it starts with `M`, and a `Spline` otherwise. */
export type Shape = string | Ellipse | Scallop | Star | RoundedBox | Tube | Dots;

const getRadii = ({ radius }: Ellipse): Point =>
  typeof radius === 'number' ? [radius, radius] : radius;

function formatEllipse(ellipse: Ellipse): string {
  const [x, y] = ellipse.center;
  const [radiusX, radiusY] = getRadii(ellipse);
  const halfArc = `A${radiusX} ${radiusY} 0 1 1`;
  return `M${x - radiusX} ${y}${halfArc} ${x + radiusX} ${y}${halfArc} ${x - radiusX} ${y}Z`;
}

function formatScallop({ lobeCount, lobeDepth, ...ellipse }: Scallop): string {
  const [centerX, centerY] = ellipse.center;
  const [radiusX, radiusY] = getRadii(ellipse);
  const points = mapRange(lobeCount * 2, (index) => {
    const isNotch = index % 2 === 1;
    const irregularity = 0.16 * Math.sin(index * 2.3);
    const angle = ((index + irregularity) * 180) / lobeCount;
    const [x, y] = offsetPolar([0, 0], angle, isNotch ? 1 - lobeDepth : 1);
    return `${centerX + x * radiusX},${centerY + y * radiusY}${isNotch ? '!' : ''}`;
  });
  return formatSpline(points.join(' '), { isClosed: true });
}

function formatStar({ center, radius, tipCount, innerRatio = 0.5 }: Star): string {
  return `${formatPoints(createStar(center, radius, { tipCount, innerRatio }))}Z`;
}

function formatRoundedBox({ x, y, width, height, cornerRadius }: RoundedBox): string {
  const right = x + width;
  const bottom = y + height;
  return [
    `M${x + cornerRadius} ${y}`,
    `H${right - cornerRadius}Q${right} ${y} ${right} ${y + cornerRadius}`,
    `V${bottom - cornerRadius}Q${right} ${bottom} ${right - cornerRadius} ${bottom}`,
    `H${x + cornerRadius}Q${x} ${bottom} ${x} ${bottom - cornerRadius}`,
    `V${y + cornerRadius}Q${x} ${y} ${x + cornerRadius} ${y}Z`,
  ].join('');
}

function formatTube({ tube, hasFlatEnd = false }: Tube): string {
  const samples = sampleSpline(tube);
  const createEdge = (side: number): Point[] =>
    samples.map(({ point, angle, size }) => offsetPolar(point, angle + side * 90, size / 2));
  const createCap = ({ point, angle, size }: SplineSample, side: number): Polyline => {
    const startAngle = angle + side * 90;
    return createArc(point, size / 2, { startAngle, endAngle: startAngle + 180, count: 11 });
  };
  const outline = [
    ...createEdge(-1),
    ...(hasFlatEnd ? [] : createCap(getItem(samples, -1), -1)),
    ...createEdge(1).reverse(),
    ...createCap(getItem(samples, 0), 1),
  ];
  return `${formatPoints(outline)}Z`;
}

function formatDots({ dots }: Dots): string {
  return parseSpline(dots)
    .map(({ point, size }) => formatEllipse({ center: point, radius: size }))
    .join('');
}

/** Returns SVG path data. `isClosed` applies to splines only. */
export function formatShape(shape: Shape, { isClosed }: { isClosed: boolean }): string {
  if (typeof shape === 'string')
    return shape.startsWith('M') ? shape : formatSpline(shape, { isClosed });
  if ('tube' in shape) return formatTube(shape);
  if ('dots' in shape) return formatDots(shape);
  if ('cornerRadius' in shape) return formatRoundedBox(shape);
  if ('tipCount' in shape) return formatStar(shape);
  if ('lobeCount' in shape) return formatScallop(shape);
  return formatEllipse(shape);
}
