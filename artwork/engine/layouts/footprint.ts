import { mapRange, type Point, type Polyline } from '@/artwork/engine/core/geometry';
import { memoize } from '@/artwork/engine/core/memoize';
import { rasterizeMarkup } from '@/artwork/engine/core/raster';
import type { Size } from '@/artwork/engine/core/svg';
import { createFigureGeometry } from '@/artwork/engine/techniques/figure';
import { fillRegion } from '@/artwork/engine/techniques/marks';
import type { Subject } from '@/artwork/engine/techniques/subject';

/** The size and opaque sample points of a motif, centred on the origin, with a longest side of 1. */
interface Footprint extends Size {
  points: Polyline;
  /** Every `SPARSE_STRIDE`th of `points`. */
  sparsePoints: Polyline;
}

const RESOLUTION = 28;
const MIN_ALPHA = 12;
const SPARSE_STRIDE = 17;

function measureFootprint(subject: Subject): Footprint {
  const { regions, width, height } = createFigureGeometry(subject);
  const silhouette = regions.map((region) => fillRegion({ ...region, color: '#000000' })).join('');
  const { pixels } = rasterizeMarkup(`<svg viewBox="0 0 ${width} ${height}">${silhouette}</svg>`, {
    width: RESOLUTION,
    height: RESOLUTION,
  });
  const normalizeCell = (cell: number): number => (cell + 0.5) / RESOLUTION - 0.5;
  const points = mapRange(RESOLUTION ** 2, (index): Point => [
    normalizeCell(index % RESOLUTION),
    normalizeCell(Math.floor(index / RESOLUTION)),
  ]).filter((_, index) => (pixels[index * 4 + 3] ?? 0) >= MIN_ALPHA);
  const longestSide = Math.max(width, height);
  const sparsePoints = points.filter((_, index) => index % SPARSE_STRIDE === 0);
  return { width: width / longestSide, height: height / longestSide, points, sparsePoints };
}

export const getFootprint = memoize(measureFootprint);
