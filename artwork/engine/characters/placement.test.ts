import { distributeAlong, scatterItems } from './placement';

test('placements are evenly spaced when the points of the spline are not', () => {
  const placements = distributeAlong('0,0 50,0 400,0', 4);
  const roundedPositions = placements.map(({ offset: [x] }) => Math.round(x / 10) * 10);
  expect(roundedPositions).toEqual([50, 150, 250, 350]);
});

test('a placement on a downward curve is rotated a quarter turn clockwise', () => {
  expect(distributeAlong('0,0 0,100', 1)[0]?.rotation).toBeCloseTo(90);
});

test('equal seeds scatter items to equal offsets', () => {
  const scatter = { seed: 'stars', count: 5, area: { x: 0, y: 0, width: 100, height: 100 } };
  const getOffsets = () => scatterItems(scatter, ({ offset }) => offset);
  expect(getOffsets()).toEqual(getOffsets());
});
