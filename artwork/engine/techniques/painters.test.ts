import { PALETTES } from '@/artwork/drawings/palettes';
import { lemon } from '@/artwork/drawings/subjects/citrus';
import { createRandom } from '@/artwork/engine/core/random';
import { samplePixel } from '@/artwork/engine/core/raster';
import { createFigure } from './figure';
import { PAINTERS } from './painters';

const figure = createFigure({ ...lemon, pixelSize: 90 }, PALETTES.lemon);

describe.each(Object.entries(PAINTERS))('the %s technique', (_, paintFigure) => {
  const raster = paintFigure(figure, createRandom('seed'));

  it('paints an opaque subject on a transparent background', () => {
    expect(samplePixel(raster, figure.width / 2, figure.height * 0.6).alpha).toBeCloseTo(1);
    expect(samplePixel(raster, 0, figure.height - 2).alpha).toBe(0);
  });

  it('paints the same pixels for the same seed', () => {
    const { pixels } = paintFigure(figure, createRandom('seed'));
    expect(Buffer.from(pixels).equals(Buffer.from(raster.pixels))).toBe(true);
  });
});
