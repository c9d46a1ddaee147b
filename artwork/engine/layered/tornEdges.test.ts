import { getDistance, samplePath } from '@/artwork/engine/core/geometry';
import { formatCircle } from '@/artwork/engine/layouts/outlines';
import { tearPath } from './tornEdges';

it('keeps the torn edge of a path with relative arcs near its outline', () => {
  const { facePath } = tearPath(formatCircle([500, 700], 300));
  const deviations = samplePath(facePath).map((point) =>
    Math.abs(getDistance(point, [500, 700]) - 300),
  );
  expect(Math.max(...deviations)).toBeGreaterThan(2);
  expect(Math.max(...deviations)).toBeLessThan(11);
});

it('tears every subpath separately', () => {
  const { facePath } = tearPath(formatCircle([200, 200], 90) + formatCircle([700, 700], 90));
  expect(facePath.match(/M/g)).toHaveLength(2);
});

it('leaves a path of small dots unchanged', () => {
  const path = formatCircle([200, 200], 9) + formatCircle([700, 700], 5);
  expect(tearPath(path)).toEqual({ backing: [], facePath: path });
});
