import { renderAsync, Resvg } from '@resvg/resvg-js';
import sharp, { type Sharp } from 'sharp';
import { formatDocument } from '@/artwork/engine/core/svg';
import { drawLettering, type Lettering } from '@/artwork/engine/lettering';
import { FULL_SIZE_WIDTH, type FullSizeArtwork } from '@/artwork/engine/singleLayerDesign';
import { CARD_SIZE, type Box } from '@/domain/design';
import {
  addDefinition,
  createPaperGrainFilter,
  createRoughEdgeFilter,
  type DefinitionMap,
} from './definitions';
import type { Drawing } from './drawing';
import { removeEffects } from './drawingTree';
import { paintDrawing } from './paint';

interface Headline extends Lettering {
  fill: string | readonly string[];
  shadowColor?: string;
}

/** A drawing with decorative lettering over it. */
export interface Painting {
  drawing: Drawing;
  headlines?: Headline[];
}

/** resvg samples `feDisplacementMap` by nearest neighbour; supersampling removes the aliasing. */
const SUPERSAMPLE_FACTOR = 1.5;
const HEADLINE_SHADOW_OFFSET_EM = { x: 0.022, y: 0.03 };

function drawHeadline({ shadowColor, ...lettering }: Headline): string {
  if (!shadowColor) return drawLettering(lettering);
  const shadow = drawLettering({
    ...lettering,
    x: lettering.x + lettering.fontSize * HEADLINE_SHADOW_OFFSET_EM.x,
    y: lettering.y + lettering.fontSize * HEADLINE_SHADOW_OFFSET_EM.y,
    fill: shadowColor,
  });
  return shadow + drawLettering(lettering);
}

/** Returns an SVG document of the part of `painting` that lies in `box`. */
export function formatPainting(
  { drawing, headlines = [] }: Painting,
  box: Box,
  { hasGrain }: { hasGrain: boolean },
): string {
  const definitions: DefinitionMap = new Map();
  const layers = [
    `<g filter="${addDefinition(definitions, createRoughEdgeFilter(box))}">${paintDrawing(drawing, definitions)}</g>`,
    ...headlines.map(drawHeadline),
  ];
  if (hasGrain) {
    const filter = addDefinition(definitions, createPaperGrainFilter(box));
    layers.push(`<rect width="100%" height="100%" filter="${filter}"/>`);
  }
  return formatDocument(
    `<defs>${[...definitions.values()].join('')}</defs><g transform="translate(${-box.x} ${-box.y})">${layers.join('')}</g>`,
    box,
  );
}

/** Returns the bounds of the painting's shapes, without the spread of their filters. */
export function measurePainting({ drawing, headlines = [] }: Painting): Box {
  const markup =
    paintDrawing(removeEffects(drawing), new Map()) + headlines.map(drawHeadline).join('');
  const bounds = new Resvg(formatDocument(markup, CARD_SIZE), {
    font: { loadSystemFonts: false },
  }).getBBox();
  if (!bounds) throw new Error('The painting has no visible part');
  const { x, y, width, height } = bounds;
  return {
    x: Math.round(x),
    y: Math.round(y),
    width: Math.round(width),
    height: Math.round(height),
  };
}

export async function rasterizePainting(svg: string, outputWidth: number): Promise<Sharp> {
  const { pixels, width, height } = await renderAsync(svg, {
    font: { loadSystemFonts: false },
    fitTo: { mode: 'width', value: Math.round(outputWidth * SUPERSAMPLE_FACTOR) },
  });
  return sharp(pixels, { raw: { width, height, channels: 4, premultiplied: true } }).resize(
    outputWidth,
  );
}

/** `painting` is in card coordinates and covers the card. */
export function createPaintedArtwork(painting: Painting): FullSizeArtwork {
  const formatSvg = (): string =>
    formatPainting(painting, { x: 0, y: 0, ...CARD_SIZE }, { hasGrain: true });
  return {
    getFingerprint: formatSvg,
    rasterize: async () => (await rasterizePainting(formatSvg(), FULL_SIZE_WIDTH)).removeAlpha(),
  };
}
