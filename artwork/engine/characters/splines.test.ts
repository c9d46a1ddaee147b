import { getDistance, samplePath } from '@/artwork/engine/core/geometry';
import { formatSpline, parseSpline, sampleSpline } from './splines';

test('an invalid point is rejected with its text in the message', () => {
  expect(() => parseSpline('0,0 10;20')).toThrow('"10;20"');
});

test('a closed spline through four points of a circle follows that circle', () => {
  const outline = samplePath(formatSpline('0,-100 100,0 0,100 -100,0', { isClosed: true }));
  for (const point of outline) expect(getDistance([0, 0], point)).toBeCloseTo(100, 0);
});

test('the segment between two corners is straight', () => {
  const samples = sampleSpline('0,50 0,0! 100,0! 100,50');
  const topEdge = samples.filter(({ point: [x] }) => x > 0 && x < 100);
  expect(Math.max(...topEdge.map(({ point: [, y] }) => Math.abs(y)))).toBe(0);
});

test('size is interpolated between the points', () => {
  for (const { point, size } of sampleSpline('0,0,10 100,0,30')) {
    expect(size).toBeCloseTo(10 + point[0] * 0.2, 1);
  }
});
