import { interleaveLists } from './lists';

it('alternates between lists and ends with the rest of the longest', () => {
  expect(
    interleaveLists([
      [1, 3],
      [2, 4, 5, 6],
    ]),
  ).toEqual([1, 2, 3, 4, 5, 6]);
});
