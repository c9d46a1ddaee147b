import type { Sharp } from 'sharp';
import { CARD_SIZE, type DesignDefinition, type Layer, type PhotoSlot } from '@/domain/design';
import type { BitmapSource, DesignSource } from './designSource';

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
  /** Adds a photo slot above the artwork, and a transparent bitmap above the slot. */
  photo?: { slot: PhotoSlot; drawOverlay: () => string };
}

export type Rasterize = (svg: string, width: number) => Promise<Sharp>;

function createBitmap(name: string, drawSvg: () => string, rasterize: Rasterize): BitmapSource {
  return {
    file: `compositions/${name}.webp`,
    getFingerprint: drawSvg,
    async render() {
      const image = await rasterize(drawSvg(), BITMAP_WIDTH);
      return image.webp({ quality: WEBP_QUALITY, smartSubsample: true }).toBuffer();
    },
  };
}

function createFullSizeLayer({ file }: BitmapSource): Layer {
  return { type: 'bitmap', file, box: { x: 0, y: 0, ...CARD_SIZE } };
}

export function createSingleLayerDesign(
  { drawArtwork, photo, ...drawing }: SingleLayerDrawing,
  rasterize: Rasterize,
): DesignSource {
  const rasterizeOpaque: Rasterize = async (svg, width) =>
    (await rasterize(svg, width)).removeAlpha();
  const artwork = createBitmap(drawing.id, drawArtwork, rasterizeOpaque);
  const bitmaps = [artwork];
  const layers = [createFullSizeLayer(artwork)];
  if (photo) {
    const overlay = createBitmap(`${drawing.id}-overlay`, photo.drawOverlay, rasterize);
    bitmaps.push(overlay);
    layers.push({ type: 'photo', ...photo.slot }, createFullSizeLayer(overlay));
  }
  const definition: DesignDefinition = {
    compositionId: drawing.id,
    colorway: null,
    supportsPhoto: photo !== undefined,
    premium: false,
    ...drawing,
    layers,
  };
  return {
    id: drawing.id,
    bitmaps,
    createDefinition: () => definition,
  };
}
