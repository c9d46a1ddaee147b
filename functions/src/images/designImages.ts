import { CARD_SIZE, type DesignDefinition } from '@/domain/design';
import { translate } from '@/locales/i18n';
import { drawLayers, drawOverlay } from './drawLayers';
import { drawLinkPreview, LINK_PREVIEW_CARD_BOX, LINK_PREVIEW_SIZE } from './drawLinkPreview';
import { createPngUri, rasterizeSvg } from './rasterizeSvg';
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
  const { width } = CARD_SIZE;
  const markup = await drawLayers(portraitLayer ? [portraitLayer] : [], {
    assetDirectory,
    scale: PORTRAIT_WIDTH / width,
  });
  const portrait = await rasterizeSvg(markup, {
    viewBox: { width, height: width },
    width: PORTRAIT_WIDTH,
    isTransparent: true,
  });
  return portrait.webp(ART_ENCODING).toBuffer();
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
  const scale = ART_WIDTH / CARD_SIZE.width;
  const overlay = await rasterizeSvg(await drawOverlay(design.layers, { assetDirectory, scale }), {
    viewBox: CARD_SIZE,
    width: ART_WIDTH,
    isTransparent: true,
  });
  return overlay.webp(ART_ENCODING).toBuffer();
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
  const preview = await rasterizeSvg(drawLinkPreview(await createPngUri(card), design.colors), {
    viewBox: LINK_PREVIEW_SIZE,
    width: LINK_PREVIEW_SIZE.width,
  });
  return preview.jpeg({ quality: 88, chromaSubsampling: '4:4:4' }).toBuffer();
}
