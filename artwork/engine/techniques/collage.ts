import { closeLine, resampleLine } from '@/artwork/engine/bespoke/curves';
import { fillAndStroke, formatMarkup, type Markup } from '@/artwork/engine/bespoke/markup';
import { CORE_COLOR, drawBrushwork, tearEdge } from '@/artwork/engine/bespoke/techniques/tornPaper';
import { mapChannels, shadeColor } from '@/artwork/engine/core/color';
import { getBounds, getLength, sliceLine, type Polyline } from '@/artwork/engine/core/geometry';
import { getItem, type Random } from '@/artwork/engine/core/random';
import {
  applyTexture,
  getFractalNoise,
  rasterizeMarkup,
  type Pixel,
} from '@/artwork/engine/core/raster';
import { clipMarkup, fillPolygon } from '@/artwork/engine/core/svg';
import type { Painter, Region } from './figure';
import {
  createContourLines,
  createVeins,
  drawCastShadow,
  drawMark,
  fillRegion,
  isFlatRegion,
} from './marks';

/** Narrower pieces have cut edges, because a white core would hide their colour. */
const MIN_TORN_THICKNESS = 9;
const MAX_ROUGHNESS = 6.5;

/** Returns twice the area of `outline` divided by its perimeter: the width of a long strip. */
function getThickness(outline: Polyline): number {
  const doubleArea = outline.reduce((sum, [x, y], index) => {
    const [nextX, nextY] = getItem(outline, index + 1);
    return sum + x * nextY - nextX * y;
  }, 0);
  return Math.abs(doubleArea) / getLength(closeLine(outline));
}

/** Returns the pale lines that are scratched into the wet paint of leaves and petals. */
function scratchRegion(region: Region): Markup {
  const style = { color: shadeColor(region.color, 0.6), width: 2.8, opacity: 0.75 };
  if (region.kind === 'leaf') return createVeins(region, 3).map((vein) => drawMark(vein, style));
  if (region.kind !== 'petal') return [];
  return createContourLines(region, 26).map((line) => drawMark(sliceLine(line, 0.3, 0.8), style));
}

function paintRegion(region: Region, random: Random): Markup {
  if (region.strokeWidth > 0) return fillRegion(region);
  const thickness = getThickness(region.outline);
  if (thickness < MIN_TORN_THICKNESS)
    return [drawCastShadow(region, { blur: 1.4, opacity: 0.3 }), fillRegion(region)];

  const roughness = Math.min(MAX_ROUGHNESS, 1.4 + thickness * 0.09);
  const edge = tearEdge(random, resampleLine(closeLine(region.outline), 2.5), roughness * 0.4);
  const face = { ...region, outline: tearEdge(random, edge, roughness * 0.5) };
  const color = shadeColor(region.color, random.getJitter(0.1));
  const paintedFace = [
    fillPolygon(face.outline, color),
    clipMarkup(face, [
      formatMarkup([drawBrushwork(random, getBounds(edge), color), scratchRegion(region)]),
    ]),
  ];
  if (isFlatRegion(region)) return [drawCastShadow(face, { blur: 1.6, opacity: 0.3 }), paintedFace];

  // The core is torn separately from the face, so that its visible width varies.
  const core = { ...region, outline: tearEdge(random, edge, roughness * 0.8) };
  return [
    drawCastShadow(core, { blur: 4.5, opacity: 0.6 }),
    fillAndStroke(core.outline, { fill: CORE_COLOR, width: roughness * 1.4 }),
    paintedFace,
  ];
}

/** Adds the streaks of a wide, dry brush. */
function shadePixel({ color, alpha }: Pixel, x: number, y: number): Pixel {
  const streak = getFractalNoise((x + y * 0.5) / 70, (y - x * 0.5) / 11) * 0.16;
  return {
    color: mapChannels((channel) => color[channel] + (255 - color[channel]) * streak),
    alpha,
  };
}

export const paintCollage: Painter = (figure, random) => {
  const markup = formatMarkup(figure.regions.map((region) => paintRegion(region, random)));
  return applyTexture(rasterizeMarkup(markup, figure), { roughness: 1, shadePixel });
};
