import type { DesignDefinition } from '@/domain/design';
import { translate } from '@/locales/i18n';
import { drawLinkPreview, LINK_PREVIEW_CARD_BOX, LINK_PREVIEW_SIZE } from './drawLinkPreview';
import { createPngUri, rasterizeSvg } from './rasterizeSvg';
import { renderCard } from './renderCard';

/** About 2.8 pixels per point on a 171-point tile. */
const THUMBNAIL_WIDTH = 480;
/** 3 pixels per point on a 360-point preview. */
const ART_WIDTH = 1080;

/** Returns a WebP of the design with its sample text. */
export async function renderThumbnail(
  design: DesignDefinition,
  assetDirectory: string,
): Promise<Buffer> {
  const text = design.sampleText;
  const card = await renderCard({ design, text, width: THUMBNAIL_WIDTH, assetDirectory });
  return card.webp({ quality: 78, effort: 2 }).toBuffer();
}

/** Returns a WebP of the design without text. */
export async function renderArt(design: DesignDefinition, assetDirectory: string): Promise<Buffer> {
  const card = await renderCard({ design, text: {}, width: ART_WIDTH, assetDirectory });
  return card.webp({ quality: 86, effort: 2 }).toBuffer();
}

/** Returns the JPEG that messaging apps show for a link. It is public, so it names nobody. */
export async function renderLinkPreview(
  design: DesignDefinition,
  assetDirectory: string,
): Promise<Buffer> {
  const text = { title: translate('guestPage:linkPreview.title') };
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
