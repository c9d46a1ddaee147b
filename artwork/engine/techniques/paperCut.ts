import { mapChannels, shadeColor } from '@/artwork/engine/core/color';
import { getPointAt, transformPoints } from '@/artwork/engine/core/geometry';
import type { Random } from '@/artwork/engine/core/random';
import { applyTexture, getNoise, rasterizeMarkup, type Pixel } from '@/artwork/engine/core/raster';
import { fillLinear, fillPolygon } from '@/artwork/engine/core/svg';
import type { Painter, Region } from './figure';
import { drawCastShadow, fillRegion, getBladeHalf, isFlatRegion } from './marks';

function paintRegion(region: Region, random: Random): string {
  if (isFlatRegion(region))
    return drawCastShadow(region, { blur: 1.6, opacity: 0.35 }) + fillRegion(region);
  const color = shadeColor(region.color, random.getJitter(0.08));
  const cutEdge = fillPolygon(
    transformPoints(region.outline, { offset: [-0.9, -1.5] }),
    shadeColor(color, 0.6),
  );
  const face = fillLinear(region.outline, {
    id: region.id,
    from: getPointAt(region.axis, 0),
    to: getPointAt(region.axis, 1),
    stops: [{ color: shadeColor(color, -0.1) }, { color: shadeColor(color, 0.1) }],
  });
  const fold =
    region.kind === 'leaf'
      ? fillPolygon(getBladeHalf(region, 'left'), shadeColor(color, -0.36), 0.8)
      : '';
  return (
    drawCastShadow(region, { blur: region.kind === 'dot' ? 2.6 : 6, opacity: 0.68 }) +
    cutEdge +
    face +
    fold
  );
}

function shadePixel({ color, alpha }: Pixel, x: number, y: number): Pixel {
  const lightness = getNoise(x / 1.4, y / 2.6) * 5;
  return { color: mapChannels((channel) => color[channel] + lightness), alpha };
}

export const paintPaperCut: Painter = (figure, random) => {
  const markup = figure.regions.map((region) => paintRegion(region, random)).join('');
  return applyTexture(rasterizeMarkup(markup, figure), { roughness: 0.5, shadePixel });
};
