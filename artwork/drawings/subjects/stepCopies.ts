import { mapRange, type Point, type Transform } from '@/artwork/engine/core/geometry';

/** Returns `count` instances, the first at `start` and each next one offset by `step`. */
export function repeatWithStep(options: { count: number; start: Point; step: Point }): Transform[] {
  const { count, start, step } = options;
  return mapRange(count, (index) => ({
    offset: [start[0] + step[0] * index, start[1] + step[1] * index],
  }));
}
