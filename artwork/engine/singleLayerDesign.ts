import type { Sharp } from 'sharp';
import { CARD_SIZE, type DesignDefinition } from '@/domain/design';
import type { DesignSource } from './designSource';

/** Smaller bitmaps exaggerate the paper grain. */
const BITMAP_WIDTH = 1080;
const WEBP_QUALITY = 84;

/** A bespoke composition or a painted scene: one full-size bitmap under the text. */
export interface SingleLayerDrawing
  extends
    Omit<DesignDefinition, 'layers' | 'compositionId' | 'colorway' | 'supportsPhoto' | 'premium'>,
    Partial<Pick<DesignDefinition, 'compositionId' | 'colorway'>> {
  /** Returns the text-free artwork as SVG. It must be deterministic. */
  drawArtwork: () => string;
}

export type Rasterize = (svg: string, width: number) => Promise<Sharp>;

export function createSingleLayerDesign(
  { drawArtwork, ...drawing }: SingleLayerDrawing,
  rasterize: Rasterize,
): DesignSource {
  const file = `compositions/${drawing.id}.webp`;
  const render = async (): Promise<Buffer> => {
    const image = await rasterize(drawArtwork(), BITMAP_WIDTH);
    return image.removeAlpha().webp({ quality: WEBP_QUALITY, smartSubsample: true }).toBuffer();
  };
  const definition: DesignDefinition = {
    compositionId: drawing.id,
    colorway: null,
    supportsPhoto: false,
    premium: false,
    ...drawing,
    layers: [{ type: 'bitmap', file, box: { x: 0, y: 0, ...CARD_SIZE } }],
  };
  return {
    id: drawing.id,
    bitmaps: [{ file, getFingerprint: drawArtwork, render }],
    createDefinition: () => definition,
  };
}
