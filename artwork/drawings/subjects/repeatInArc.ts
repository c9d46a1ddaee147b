import { mapRange, offsetPolar, type Point, type Transform } from '@/artwork/engine/core/geometry';

/** Returns `count` outward-pointing instances over `sweep` degrees, symmetric about the vertical. */
export function repeatInArc(options: {
  count: number;
  sweep: number;
  radius?: number;
  center?: Point;
}): Transform[] {
  const { count, sweep, radius = 0, center = [0, 0] } = options;
  return mapRange(count, (_, fraction) => {
    const rotation = (fraction - 0.5) * sweep;
    return { rotation, offset: offsetPolar(center, rotation, radius) };
  });
}
