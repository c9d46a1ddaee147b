import { containsPoint, type Point } from '@/artwork/engine/core/geometry';
import { rasterizeMarkup } from '@/artwork/engine/core/raster';
import { CARD } from './layout';

export type Mask = (point: Point) => boolean;

const CELL_SIZE = 4;

/** Returns a test for points that lie on the card and at least `inset` inside `path`. */
export function createMask(path: string, inset: number): Mask {
  const width = CARD.width / CELL_SIZE;
  const stroke = `stroke="${inset > 0 ? '#000' : '#fff'}" stroke-width="${Math.abs(inset) * 2}" stroke-linejoin="round"`;
  const { pixels } = rasterizeMarkup(
    `<svg viewBox="0 0 ${CARD.width} ${CARD.height}"><path d="${path}" fill="#fff" ${stroke}/></svg>`,
    { width, height: CARD.height / CELL_SIZE },
  );
  return (point) => {
    const cell = Math.floor(point[1] / CELL_SIZE) * width + Math.floor(point[0] / CELL_SIZE);
    return containsPoint(CARD, point) && (pixels[cell * 4] ?? 0) > 127;
  };
}
