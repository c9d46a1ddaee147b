import { createRandom, getItem } from './random';

function drawNumbers(seed: string): number[] {
  const random = createRandom(seed);
  return Array.from({ length: 200 }, () => random.getNumber(5, 10));
}

it('repeats its sequence for the same seed', () => {
  expect(drawNumbers('rose')).toEqual(drawNumbers('rose'));
});

it('gives another sequence for another seed', () => {
  expect(drawNumbers('rose')).not.toEqual(drawNumbers('lemon'));
});

it('stays within the requested range', () => {
  expect(drawNumbers('rose').filter((value) => value < 5 || value >= 10)).toEqual([]);
});

it('wraps an index around both ends of a list', () => {
  expect([-1, 3].map((index) => getItem(['a', 'b', 'c'], index))).toEqual(['c', 'a']);
});

it('throws for an item of an empty list', () => {
  expect(() => getItem([], 0)).toThrow(RangeError);
});
