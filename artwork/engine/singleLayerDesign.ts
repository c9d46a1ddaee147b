import type { Sharp } from 'sharp';
import { CARD_SIZE, type DesignDefinition, type Layer, type PhotoSlot } from '@/domain/design';
import type { BitmapSource, DesignSource } from './designSource';
import { createListing, type CompositionListing } from './listing';

/** Smaller bitmaps exaggerate the paper grain. */
export const FULL_SIZE_WIDTH = 1080;
const WEBP_QUALITY = 84;

type OwnFields = 'collection' | 'theme' | 'colors' | 'textBlocks' | 'defaultWording' | 'sampleText';

/** A bespoke composition, a painted scene or licensed art: one full-size bitmap under the text. */
export interface SingleLayerDesign
  extends
    CompositionListing,
    Pick<DesignDefinition, OwnFields>,
    Partial<Pick<DesignDefinition, 'compositionId' | 'colorway' | 'characters' | 'license'>> {}

export interface FullSizeArtwork {
  /** See `BitmapSource.getFingerprint`. */
  getFingerprint: () => string;
  /** Returns the image at `FULL_SIZE_WIDTH`. */
  rasterize: () => Promise<Sharp>;
}

export function createFullSizeBitmap(
  name: string,
  { getFingerprint, rasterize }: FullSizeArtwork,
  quality = WEBP_QUALITY,
): BitmapSource {
  return {
    file: `${name}.webp`,
    getFingerprint,
    render: async () => (await rasterize()).webp({ quality, smartSubsample: true }).toBuffer(),
  };
}

export function createFullSizeLayer({ file }: BitmapSource): Layer {
  return { type: 'bitmap', file, box: { x: 0, y: 0, ...CARD_SIZE } };
}

/** `photo` adds a photo slot above the artwork, and a transparent bitmap above the slot. */
export function createSingleLayerDesign(
  design: SingleLayerDesign,
  artwork: FullSizeArtwork,
  photo?: { slot: PhotoSlot; overlay: FullSizeArtwork },
): DesignSource {
  const { id, compositionId = id, colorway = null, characters = [] } = design;
  const { collection, theme, license, colors, textBlocks, defaultWording, sampleText } = design;
  const bitmap = createFullSizeBitmap(`compositions/${id}`, artwork);
  const bitmaps = [bitmap];
  const layers = [createFullSizeLayer(bitmap)];
  if (photo) {
    const overlay = createFullSizeBitmap(`compositions/${id}-overlay`, photo.overlay);
    bitmaps.push(overlay);
    layers.push({ type: 'photo', ...photo.slot }, createFullSizeLayer(overlay));
  }
  const definition: DesignDefinition = {
    id,
    ...createListing(design, []),
    compositionId,
    collection,
    theme,
    layout: compositionId,
    characters,
    colorway,
    license,
    supportsPhoto: photo !== undefined,
    colors,
    textBlocks,
    defaultWording,
    sampleText,
    layers,
  };
  return { definition, bitmaps };
}
