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

/** Returns `count` instances, the first at `start` and each next one offset by `step`. */
export function repeatWithStep(options: { count: number; start: Point; step: Point }): Transform[] {
  const { count, start, step } = options;
  return mapRange(count, (index) => ({
    offset: [start[0] + step[0] * index, start[1] + step[1] * index],
  }));
}
