// The intermediate raster holds the plates: red is the line ink, green the second ink, blue the depth.
import { mapChannels, parseColor, type Rgb } from '@/artwork/engine/core/color';
import { clampUnit, createHatchLines, getLength, sliceLine } from '@/artwork/engine/core/geometry';
import { createRaster, getNoise, rasterizeMarkup, samplePixel } from '@/artwork/engine/core/raster';
import { clipMarkup, strokeLine } from '@/artwork/engine/core/svg';
import type { Painter, Region } from './figure';
import { createContourLines, createVeins, drawMark, fillRegion, isFlatRegion } from './marks';
import type { PaletteRole } from './palette';

const PAPER = '#000000';
const LINE_INK = '#ff00ff';
const SECOND_INK = '#00ffd0';
const BLIND = '#0000ff';
const PLATES: Record<PaletteRole, string> = {
  primary: SECOND_INK,
  secondary: PAPER,
  accent: SECOND_INK,
  contrast: LINE_INK,
  foliage: LINE_INK,
  paleFoliage: BLIND,
  wood: LINE_INK,
  cream: PAPER,
  ink: LINE_INK,
  blush: PAPER,
};
const PAPER_COLOR = parseColor('#fcfaf3');
const BLIND_COLOR = parseColor('#f1ede1');
const SHADOW_COLOR = parseColor('#33261a');
const HIGHLIGHT_COLOR = parseColor('#ffffff');
const BEVEL_FILTER =
  '<filter id="bevel" color-interpolation-filters="sRGB"><feGaussianBlur stdDeviation="2"/></filter>';

const mixChannels = (from: Rgb, to: Rgb, ratio: number): Rgb =>
  mapChannels((channel) => from[channel] + (to[channel] - from[channel]) * ratio);

function engraveRegion(region: Region, color: string): string[] {
  if (region.kind === 'leaf')
    return createVeins(region, region.radius < 34 ? 0 : 4).map((vein) =>
      drawMark(vein, { color, width: 2.6 }),
    );
  if (region.kind === 'petal')
    return createContourLines(region, 13).map((line, index) =>
      drawMark(sliceLine(line, 0.05, index % 2 ? 0.6 : 0.8), { color, width: 1.5 }),
    );
  if (region.radius < 24) return [];
  return createHatchLines(region.outline, { angle: 100, spacing: 8 }).map((line) =>
    drawMark(sliceLine(line, 1 - Math.min(0.24, 44 / getLength(line)), 1), { color, width: 1.8 }),
  );
}

/** A stroke has no keyline, so only the line ink and bare paper are distinct enough for it. */
function paintStroke(region: Region): string {
  return fillRegion(region, region.role === 'cream' && region.kind !== 'stem' ? PAPER : LINE_INK);
}

function paintRegion(region: Region): string {
  if (region.strokeWidth > 0) return paintStroke(region);
  const plate = PLATES[region.role];
  const lineColor = plate === LINE_INK || plate === BLIND ? PAPER : LINE_INK;
  const isFlat = isFlatRegion(region);
  if (isFlat && lineColor === PAPER) return fillRegion(region, plate);
  const keyline = strokeLine(region.outline, {
    color: lineColor,
    width: isFlat ? 3 : 5,
    isClosed: true,
  });
  const engraving = isFlat ? '' : clipMarkup(region, engraveRegion(region, lineColor));
  return keyline + fillRegion(region, plate) + engraving;
}

export const paintLetterpress: Painter = (figure) => {
  const markup = figure.regions.map(paintRegion).join('');
  const plates = rasterizeMarkup(markup, figure);
  const bevels = rasterizeMarkup(`${BEVEL_FILTER}<g filter="url(#bevel)">${markup}</g>`, figure);
  const lineInk = parseColor(figure.palette.colors.ink);
  const secondInk = parseColor(figure.palette.colors.primary);
  const getDepth = (x: number, y: number): number => {
    const { color, alpha } = samplePixel(bevels, x, y);
    return (color[2] / 255) * alpha;
  };
  return createRaster(figure, (x, y) => {
    const { color: plate, alpha } = samplePixel(plates, x, y);
    const coverage = (0.96 + getNoise(x / 2.2, y / 2.2) * 0.04) / 255;
    const paper = mixChannels(PAPER_COLOR, BLIND_COLOR, plate[2] / 255);
    const tinted = mixChannels(paper, secondInk, plate[1] * coverage);
    const printed = mixChannels(tinted, lineInk, plate[0] * coverage);
    // The walls of the impression are translucent, so that they also shade the stock around it.
    const slope = getDepth(x + 1.5, y + 2.5) - getDepth(x - 2.5, y - 4.5);
    const wallAlpha = clampUnit(slope > 0 ? slope * 0.46 : -slope * (0.9 - plate[0] / 340));
    const totalAlpha = alpha + wallAlpha * (1 - alpha);
    const wallColor = slope > 0 ? SHADOW_COLOR : HIGHLIGHT_COLOR;
    return {
      color: mixChannels(printed, wallColor, totalAlpha > 0 ? wallAlpha / totalAlpha : 0),
      alpha: totalAlpha,
    };
  });
};
