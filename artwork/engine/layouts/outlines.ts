// SVG path data for panels and rules.
import {
  createRectangle,
  getDistance,
  interpolatePoint,
  mapRange,
  offsetPolar,
  type Point,
  type Polyline,
} from '@/artwork/engine/core/geometry';
import { getItem } from '@/artwork/engine/core/random';
import type { Box } from '@/domain/design';
import { CARD } from './layout';

export const formatRectangle = ({ x, y, width, height }: Box): string =>
  `M${x} ${y}h${width}v${height}h${-width}Z`;

export function formatArch({ x, y, width, height }: Box): string {
  const radius = width / 2;
  return `M${x} ${y + height}V${y + radius}a${radius} ${radius} 0 0 1 ${width} 0V${y + height}Z`;
}

export function formatOval({ x, y, width, height }: Box): string {
  const arc = `a${width / 2} ${height / 2} 0 0 1`;
  return `M${x} ${y + height / 2}${arc} ${width} 0${arc} ${-width} 0Z`;
}

export function formatNotchedRectangle({ x, y, width, height }: Box): string {
  const radius = 38;
  const arc = `a${radius} ${radius} 0 0 0`;
  return `M${x + radius} ${y}H${x + width - radius}${arc} ${radius} ${radius}V${y + height - radius}${arc} ${-radius} ${radius}H${x + radius}${arc} ${-radius} ${-radius}V${y + radius}${arc} ${radius} ${-radius}Z`;
}

/**
 * Returns the area of the card below `y`, with a top edge of `count` curves. A negative `depth`
 * gives scallops and a positive `depth` gives wave crests. `phase` shifts them, in curve widths.
 */
export function formatBand(y: number, { count = 14, depth = -40, phase = 0 } = {}): string {
  const pitch = CARD.width / count;
  const curve = `q${(pitch / 2).toFixed(1)} ${depth} ${pitch.toFixed(2)} 0`;
  // The other three edges lie outside the card, so that a stroke shows only along the top.
  const left = (-pitch * (1 + phase)).toFixed(1);
  return `M${left} ${y}${curve.repeat(count + 3)}V${CARD.height + 10}H${left}Z`;
}

export const formatPolygon = (points: Polyline): string =>
  `M${points.map(([x, y]) => `${Math.round(x)} ${Math.round(y)}`).join('L')}Z`;

export const formatCircle = ([x, y]: Point, radius: number): string =>
  formatOval({
    x: Math.round(x - radius),
    y: Math.round(y - radius),
    width: radius * 2,
    height: radius * 2,
  });

export function formatHeart({ x, y, width, height }: Box): string {
  const unitPath =
    'M50 17C42 -8 0 -6 0 31C0 60 32 80 50 100C68 80 100 60 100 31C100 -6 58 -8 50 17Z';
  return unitPath.replace(
    /(-?\d+) (-?\d+)/g,
    (_, percentX: string, percentY: string) =>
      `${Math.round(x + (Number(percentX) * width) / 100)} ${Math.round(y + (Number(percentY) * height) / 100)}`,
  );
}

export function formatHexagon({ x, y, width, height }: Box): string {
  const rise = Math.round(width * 0.29);
  return `M${x + width / 2} ${y}l${width / 2} ${rise}V${y + height - rise}l${-width / 2} ${rise}l${-width / 2} ${-rise}V${y + rise}Z`;
}

/** Returns points about `pitch` apart, clockwise around `box` and including its corners. */
export function listPerimeterPoints(box: Box, pitch: number): Polyline {
  return createRectangle(box).flatMap((start, cornerIndex, corners) => {
    const end = getItem(corners, cornerIndex + 1);
    const count = Math.round(getDistance(start, end) / pitch);
    return mapRange(count, (index) => interpolatePoint(start, end, index / count));
  });
}

/** Joins evenly spaced, clockwise `points` with outward arcs. */
function formatScallops(points: Polyline): string {
  const radius = Math.round(getDistance(getItem(points, 0), getItem(points, 1)) * 0.58);
  const coordinates = [...points, getItem(points, 0)].map((point) =>
    point.map(Math.round).join(' '),
  );
  return `M${coordinates.join(`A${radius} ${radius} 0 0 1 `)}Z`;
}

export const formatScallopedRectangle = (box: Box): string =>
  formatScallops(listPerimeterPoints(box, 72));

export const formatScallopedCircle = (center: Point, radius: number): string =>
  formatScallops(mapRange(30, (index) => offsetPolar(center, index * 12, radius)));

/** Returns `box` with a perforated edge. */
export function formatStamp(box: Box): string {
  const edges = listPerimeterPoints(box, 38).map((start, index, points) => {
    const formatAt = (fraction: number): string =>
      interpolatePoint(start, getItem(points, index + 1), fraction)
        .map(Math.round)
        .join(' ');
    return `${formatAt(0)}L${formatAt(0.24)}A9 9 0 0 0 ${formatAt(0.76)}`;
  });
  return `M${edges.join('L')}Z`;
}
