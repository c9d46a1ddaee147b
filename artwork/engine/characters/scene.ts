import { renderAsync } from '@resvg/resvg-js';
import sharp, { type Sharp } from 'sharp';
import { formatDocument } from '@/artwork/engine/core/svg';
import type { DesignSource } from '@/artwork/engine/designSource';
import { drawLettering, type Lettering } from '@/artwork/engine/lettering';
import {
  createSingleLayerDesign,
  type SingleLayerDrawing,
} from '@/artwork/engine/singleLayerDesign';
import { CARD_SIZE } from '@/domain/design';
import {
  addDefinition,
  PAPER_GRAIN_FILTER,
  ROUGH_EDGE_FILTER,
  type DefinitionMap,
} from './definitions';
import type { Drawing } from './drawing';
import { paintDrawing } from './paint';

interface Headline extends Lettering {
  fill: string | readonly string[];
  shadowColor?: string;
}

/** A painted scene and the listing, text slots and wording of its design. */
export interface Scene extends Omit<SingleLayerDrawing, 'collection' | 'drawArtwork'> {
  /** In card coordinates. */
  drawing: Drawing;
  headlines: Headline[];
}

/** resvg samples `feDisplacementMap` by nearest neighbour; supersampling removes the aliasing. */
const SUPERSAMPLE_FACTOR = 2;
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

function drawScene(drawing: Drawing, headlines: Headline[]): string {
  const definitions: DefinitionMap = new Map();
  const layers = [
    `<g filter="${addDefinition(definitions, ROUGH_EDGE_FILTER)}">${paintDrawing(drawing, definitions)}</g>`,
    ...headlines.map(drawHeadline),
    `<rect width="100%" height="100%" filter="${addDefinition(definitions, PAPER_GRAIN_FILTER)}"/>`,
  ];
  const markup = `<defs>${[...definitions.values()].join('')}</defs>${layers.join('')}`;
  return formatDocument(markup, CARD_SIZE);
}

async function rasterizeScene(svg: string, outputWidth: number): Promise<Sharp> {
  const { pixels, width, height } = await renderAsync(svg, {
    font: { loadSystemFonts: false },
    fitTo: { mode: 'width', value: outputWidth * SUPERSAMPLE_FACTOR },
  });
  return sharp(pixels, { raw: { width, height, channels: 4 } }).resize(outputWidth);
}

export function createSceneDesign({ drawing, headlines, ...design }: Scene): DesignSource {
  return createSingleLayerDesign(
    { ...design, collection: 'characters', drawArtwork: () => drawScene(drawing, headlines) },
    rasterizeScene,
  );
}
