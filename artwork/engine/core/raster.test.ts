import { createRectangle } from './geometry';
import { rasterizeMarkup, samplePixel } from './raster';
import { fillPolygon } from './svg';

const SIZE = { width: 8, height: 8 };
const raster = rasterizeMarkup(
  fillPolygon(createRectangle({ x: 0, y: 0, ...SIZE }), '#ff0000', 0.5),
  SIZE,
);

it('samples a translucent pixel with straight alpha', () => {
  expect(samplePixel(raster, 3, 3)).toEqual({ color: [255, 0, 0], alpha: expect.closeTo(0.5) });
});

it('samples a point outside the raster as transparent', () => {
  expect(samplePixel(raster, -1, 3).alpha).toBe(0);
});
