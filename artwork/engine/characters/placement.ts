import { getDistance, mapRange, type Point, type Transform } from '@/artwork/engine/core/geometry';
import { createRandom, getItem, type Random } from '@/artwork/engine/core/random';
import type { Box } from '@/domain/design';
import { sampleSpline, type Spline } from './splines';

interface CurvePlacement {
  offset: Point;
  /** Aligns a part's x axis with the curve. */
  rotation: number;
  /** The position along the curve, from 0 to 1. */
  fraction: number;
  /** The spline's interpolated `size`. */
  size: number;
}

/** Returns the midpoints of `count` equally long sections of an open spline. */
export function distributeAlong(spline: Spline, count: number): CurvePlacement[] {
  const samples = sampleSpline(spline);
  let totalLength = 0;
  const distances = samples.map((sample, index) => {
    totalLength += getDistance((samples[index - 1] ?? sample).point, sample.point);
    return totalLength;
  });
  return mapRange(count, (index) => {
    const fraction = (index + 0.5) / count;
    const sampleIndex = distances.findIndex((distance) => distance >= fraction * totalLength);
    const { point, angle, size } = getItem(samples, sampleIndex);
    return { offset: point, rotation: angle - 90, fraction, size };
  });
}

export interface Scatter {
  seed: string;
  count: number;
  area: Box;
}

/** Calls `createItem` with `count` random offsets in `area`. Equal seeds give equal offsets. */
export function scatterItems<Item>(
  { seed, count, area }: Scatter,
  createItem: (placement: { offset: Point; index: number; random: Random }) => Item,
): Item[] {
  const random = createRandom(seed);
  return mapRange(count, (index) => {
    const x = random.getNumber(area.x, area.x + area.width);
    const y = random.getNumber(area.y, area.y + area.height);
    return createItem({ offset: [x, y], index, random });
  });
}

interface Grid {
  origin: Point;
  spacing: Point;
  columnCount: number;
  rowCount: number;
}

/** Returns a grid whose odd rows are shifted right by half a column. */
export function createStaggeredGrid({ origin, spacing, columnCount, rowCount }: Grid): Transform[] {
  return mapRange(rowCount, (row) =>
    mapRange(columnCount, (column): Transform => ({
      offset: [origin[0] + (column + (row % 2) / 2) * spacing[0], origin[1] + row * spacing[1]],
    })),
  ).flat();
}
