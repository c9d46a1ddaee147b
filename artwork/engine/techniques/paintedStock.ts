import sharp from 'sharp';
import { formatMarkup } from '@/artwork/engine/bespoke/markup';
import { drawBrushwork } from '@/artwork/engine/bespoke/techniques/tornPaper';
import { createRectangle, mapRange } from '@/artwork/engine/core/geometry';
import { createRandom } from '@/artwork/engine/core/random';
import { rasterizeMarkup } from '@/artwork/engine/core/raster';
import { fillPolygon } from '@/artwork/engine/core/svg';
import type { Stock } from './stock';

const SHEET = { x: 0, y: 0, width: 1080, height: 1512 };
const BRUSH_SCALE = 2;
const COAT_COUNT = 3;
const WEBP_QUALITY = 82;

/** Renders a sheet that is brushed with the colour of `stock`, for collages. */
export function renderPaintedStock({ id, color, isDark }: Stock): Promise<Buffer> {
  const random = createRandom(id);
  const area = { ...SHEET, width: SHEET.width / BRUSH_SCALE, height: SHEET.height / BRUSH_SCALE };
  const coats = formatMarkup(mapRange(COAT_COUNT, () => drawBrushwork(random, area, color)));
  // Pale strokes on a dark sheet would lower the contrast of its text.
  const brushwork = `<g transform="scale(${BRUSH_SCALE})" opacity="${isDark ? 0.3 : 0.9}">${coats}</g>`;
  const { pixels, width, height } = rasterizeMarkup(
    fillPolygon(createRectangle(SHEET), color) + brushwork,
    SHEET,
  );
  return sharp(pixels, { raw: { width, height, channels: 4 } })
    .removeAlpha()
    .webp({ quality: WEBP_QUALITY })
    .toBuffer();
}
