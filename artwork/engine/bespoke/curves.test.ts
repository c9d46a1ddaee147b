import {
  createRibbon,
  createSpine,
  getStemNodes,
  parsePoints,
  resampleLine,
  sampleSpline,
} from './curves';

test('parsePoints reads pairs that any whitespace separates', () => {
  expect(parsePoints(' 0,1\n  -.5,2 ')).toEqual([
    [0, 1],
    [-0.5, 2],
  ]);
});

test('parsePoints rejects a pair without a y coordinate', () => {
  expect(() => parsePoints('0,0 12')).toThrow('Expected an x,y pair but found "12"');
});

test('an open spline passes through every control point', () => {
  const controls = parsePoints('0,0 10,20 30,5');
  const spline = sampleSpline(controls, { stepCount: 4 });
  expect([spline[0], spline[4], spline[8]]).toEqual(controls);
});

test('a closed spline curves from its last control point to its first', () => {
  const spline = sampleSpline('0,0 8,0 8,8 0,8', { isClosed: true, stepCount: 2 });
  expect(spline.at(-1)).toEqual([-1, 4]);
});

test('resampleLine keeps its spacing around a corner', () => {
  expect(resampleLine(parsePoints('0,0 6,0 6,8'), 4)).toEqual(parsePoints('0,0 4,0 6,2 6,6'));
});

test('a spine with angle 0 points up', () => {
  expect(createSpine({ origin: [5, 20], angle: 0, length: 10 }, 3)).toEqual(
    parsePoints('5,20 5,15 5,10'),
  );
});

test('the left edge of an upward ribbon is left of its spine', () => {
  const { left } = createRibbon(parsePoints('10,20 10,10'), () => 3);
  expect(left).toEqual(parsePoints('7,20 7,10'));
});

test('stem nodes alternate sides and the last one continues the stem', () => {
  const nodes = getStemNodes(parsePoints('0,100 0,0'), { count: 4, start: 0.25, spread: 40 });
  expect(nodes.map(({ angle }) => angle)).toEqual([-40, 40, -40, 0]);
});
