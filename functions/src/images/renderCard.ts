import type { Sharp } from 'sharp';
import type { CardText } from '@/domain/cardText';
import { CARD_SIZE, type DesignDefinition } from '@/domain/design';
import { layoutCardText } from '@/domain/textLayout';
import { drawLayers } from './drawLayers';
import type { PhotoImage } from './drawPhoto';
import { drawText } from './drawText';
import { rasterizeSvg } from './rasterizeSvg';

interface RenderCardOptions {
  design: Pick<DesignDefinition, 'layers' | 'textBlocks'>;
  /** An empty object gives the text-free artwork. */
  text: CardText;
  /** Drawn in the design's photo slot. */
  photo?: PhotoImage;
  /** The output width in pixels. */
  width: number;
  /** The directory that contains `layers/`. */
  assetDirectory: string;
}

/** Composes a design's layers and text. The caller chooses the encoding. */
export async function renderCard({
  design,
  text,
  photo,
  width,
  assetDirectory,
}: RenderCardOptions): Promise<Sharp> {
  const [artMarkup, textMarkup] = await Promise.all([
    drawLayers(design.layers, { assetDirectory, scale: width / CARD_SIZE.width, photo }),
    drawText(layoutCardText(design.textBlocks, text)),
  ]);
  return rasterizeSvg(artMarkup + textMarkup, { viewBox: CARD_SIZE, width });
}
