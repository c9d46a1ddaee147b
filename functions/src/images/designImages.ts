import sharp from 'sharp';
import type { DesignDefinition } from '@/domain/design';
import { translate } from '@/locales/i18n';
import { createCardContext, toSharp } from './canvas';
import { drawLayers, drawOverlay } from './drawLayers';
import { drawLinkPreviewBackground, LINK_PREVIEW_CARD_BOX } from './drawLinkPreview';
import { renderCard } from './renderCard';

/** About 2.8 pixels per point on a 171-point tile. */
const THUMBNAIL_WIDTH = 480;
/** 3 pixels per point on a 72-point circle. */
const PORTRAIT_WIDTH = 216;

/** 3 pixels per point on a 360-point preview. */
const ART_WIDTH = 1080;
const ART_ENCODING = { quality: 86, effort: 2 };

/** Returns a WebP of the design with its sample text. */
export async function renderThumbnail(
  design: DesignDefinition,
  assetDirectory: string,
): Promise<Buffer> {
  const text = design.sampleText;
  const card = await renderCard({ design, text, width: THUMBNAIL_WIDTH, assetDirectory });
  return card.webp({ quality: 78, effort: 2 }).toBuffer();
}

/** Returns a square, transparent WebP of the face of the design's lead character. */
export async function renderPortrait(
  { portraitLayer }: DesignDefinition,
  assetDirectory: string,
): Promise<Buffer> {
  const context = createCardContext(PORTRAIT_WIDTH, PORTRAIT_WIDTH);
  await drawLayers(context, portraitLayer ? [portraitLayer] : [], { assetDirectory });
  return toSharp(context).webp(ART_ENCODING).toBuffer();
}

/** Returns a WebP of the design without text, and without the layers above its photo slot. */
export async function renderArt(design: DesignDefinition, assetDirectory: string): Promise<Buffer> {
  const slotIndex = design.layers.findIndex((layer) => layer.type === 'photo');
  const layers = slotIndex < 0 ? design.layers : design.layers.slice(0, slotIndex);
  const card = await renderCard({
    design: { ...design, layers },
    text: {},
    width: ART_WIDTH,
    assetDirectory,
  });
  return card.webp(ART_ENCODING).toBuffer();
}

/** Returns a transparent WebP of what lies above the design's photo. */
export async function renderOverlay(
  design: DesignDefinition,
  assetDirectory: string,
): Promise<Buffer> {
  const context = createCardContext(ART_WIDTH);
  await drawOverlay(context, design.layers, { assetDirectory });
  return toSharp(context).webp(ART_ENCODING).toBuffer();
}

/** Returns the JPEG that messaging apps show for a link. It is public, so it has no name or photo. */
export async function renderLinkPreview(
  design: DesignDefinition,
  assetDirectory: string,
): Promise<Buffer> {
  const text = { title: translate(`guestPage:linkPreview.${design.kind}`) };
  const card = await renderCard({
    design,
    text,
    width: LINK_PREVIEW_CARD_BOX.width,
    assetDirectory,
  });
  const { x: left, y: top } = LINK_PREVIEW_CARD_BOX;
  return sharp(Buffer.from(drawLinkPreviewBackground(design.colors)))
    .composite([{ input: await card.png().toBuffer(), left, top }])
    .jpeg({ quality: 88, chromaSubsampling: '4:4:4' })
    .toBuffer();
}
