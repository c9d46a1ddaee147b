import { mapRange, offsetPolar, type Point, type Transform } from '@/artwork/engine/core/geometry';

/** Spaces `count` outward-pointing instances from `startAngle` to `endAngle` inclusive. */
export function repeatInArc(options: {
  count: number;
  startAngle: number;
  endAngle: number;
  center?: Point;
  radius?: number;
}): Transform[] {
  const { count, startAngle, endAngle, center = [0, 0], radius = 0 } = options;
  return mapRange(count, (_, fraction) => {
    const rotation = startAngle + (endAngle - startAngle) * fraction;
    return { rotation, offset: offsetPolar(center, rotation, radius) };
  });
}
