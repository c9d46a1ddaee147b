import sharp from 'sharp';
import { formatDocument } from '@/artwork/engine/core/svg';
import type { DesignSource } from '@/artwork/engine/designSource';
import {
  createSingleLayerDesign,
  FULL_SIZE_WIDTH,
  type FullSizeArtwork,
  type SingleLayerDesign,
} from '@/artwork/engine/singleLayerDesign';
import { CARD_SIZE, type PhotoSlot } from '@/domain/design';
import { applyFilter, lightNoise } from './filters';
import { fillCanvas, formatMarkup, WHITE, type Markup } from './markup';
import { createPaintContext, type PaintContext } from './paintContext';

const PAPER_GRAINS = {
  coldPress: { frequency: 0.17, depth: 0.085 },
  cotton: { frequency: 0.3, depth: 0.075 },
  smooth: { frequency: 0.45, depth: 0.075 },
};

interface Artwork {
  /** Selects the random sequence, and with it every hand-made irregularity. */
  seed: string;
  paper: keyof typeof PAPER_GRAINS;
  paint: (context: PaintContext) => Markup;
}

export interface BespokeComposition extends SingleLayerDesign {
  artwork: Artwork;
  /** `drawOverlay` returns an SVG document of what lies above the photo. */
  photo?: { slot: PhotoSlot; drawOverlay: () => string };
}

/** Returns an SVG document of the artwork with the paper's grain over it. */
export function formatArtwork({ seed, paper, paint }: Artwork): string {
  const context = createPaintContext(seed);
  const { frequency, depth } = PAPER_GRAINS[paper];
  const primitives = lightNoise(depth, { frequency, octaveCount: 3, seed: 4 });
  const grain = applyFilter(context, { primitives, blendMode: 'hard-light' }, fillCanvas(WHITE));
  return formatDocument(formatMarkup([paint(context), grain]), CARD_SIZE);
}

/** Returns an SVG document with a transparent background, and therefore no grain. */
export function formatOverlay({ seed, paint }: Omit<Artwork, 'paper'>): string {
  return formatDocument(formatMarkup(paint(createPaintContext(seed))), CARD_SIZE);
}

/** The filters are tuned for sharp's SVG renderer. `unlimited` lifts its 10 MB input limit. */
function createSvgArtwork(drawSvg: () => string): FullSizeArtwork {
  return {
    getFingerprint: drawSvg,
    rasterize: () =>
      Promise.resolve(
        sharp(Buffer.from(drawSvg()), { unlimited: true }).resize({ width: FULL_SIZE_WIDTH }),
      ),
  };
}

export function createBespokeDesign({
  artwork,
  photo,
  ...design
}: BespokeComposition): DesignSource {
  return createSingleLayerDesign(
    design,
    createSvgArtwork(() => formatArtwork(artwork)),
    photo && { slot: photo.slot, overlay: createSvgArtwork(photo.drawOverlay) },
  );
}
