import {
  createHatchLines,
  createRectangle,
  getAngle,
  getBounds,
  getLength,
  offsetPolar,
  samplePath,
  transformPoints,
} from './geometry';

const expectPoint = (x: number, y: number) => [expect.closeTo(x), expect.closeTo(y)];

it('measures angles clockwise from straight up', () => {
  expect(offsetPolar([0, 0], 0, 10)).toEqual(expectPoint(0, -10));
  expect(getAngle([0, 0], [10, 0])).toBe(90);
});

it('flips a point before it rotates, scales and offsets it', () => {
  const points = transformPoints([[1, 0]], {
    isFlipped: true,
    rotation: 90,
    scale: 2,
    offset: [10, 10],
  });
  expect(points).toEqual([expectPoint(10, 8)]);
});

it('samples a curve through its apex instead of its control point', () => {
  expect(getBounds(samplePath('M0 0 Q50 100 100 0'))).toEqual({
    x: 0,
    y: 0,
    width: 100,
    height: expect.closeTo(50, 1),
  });
});

it('hatches an outline from edge to edge', () => {
  const outline = createRectangle({ x: 0, y: 0, width: 40, height: 30 });
  expect(createHatchLines(outline, { angle: 90, spacing: 10 }).map(getLength)).toEqual([
    40, 40, 40,
  ]);
});
