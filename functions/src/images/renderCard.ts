import type { Sharp } from 'sharp';
import type { CardText } from '@/domain/cardText';
import { CARD_SIZE, type DesignDefinition } from '@/domain/design';
import { createCardContext, toSharp } from './canvas';
import { drawLayers } from './drawLayers';
import type { PhotoImage } from './drawPhoto';
import { drawText } from './drawText';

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
  const context = createCardContext(width);
  context.fillStyle = '#ffffff';
  context.fillRect(0, 0, CARD_SIZE.width, CARD_SIZE.height);
  await drawLayers(context, design.layers, { assetDirectory, photo });
  await drawText(context, design.textBlocks, text);
  return toSharp(context).removeAlpha();
}
