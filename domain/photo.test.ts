import { getStoredSize } from './photo';

describe('getStoredSize', () => {
  it.each([
    [3000, 4000, 1536, 2048],
    [4000, 3000, 2048, 1536],
    [640, 480, 640, 480],
    [20_000, 2, 2048, 1],
  ])('stores %d × %d as %d × %d', (width, height, expectedWidth, expectedHeight) => {
    expect(getStoredSize({ width, height })).toEqual({
      width: expectedWidth,
      height: expectedHeight,
    });
  });
});
