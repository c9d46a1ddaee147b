import { renderAsync } from '@resvg/resvg-js';
import sharp, { type Sharp } from 'sharp';

interface RasterOptions {
  viewBox: { width: number; height: number };
  /** The output width in pixels. */
  width: number;
  /** Keeps the alpha channel. The background is otherwise white. */
  isTransparent?: boolean;
}

/** Bitmaps are embedded as PNG because resvg silently drops WebP. */
export async function createPngUri(image: Sharp): Promise<string> {
  const png = await image.png({ compressionLevel: 1 }).toBuffer();
  return `data:image/png;base64,${png.toString('base64')}`;
}

/** Renders SVG elements to an image. */
export async function rasterizeSvg(
  markup: string,
  { viewBox, width, isTransparent = false }: RasterOptions,
): Promise<Sharp> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${viewBox.width} ${viewBox.height}">${markup}</svg>`;
  const image = await renderAsync(svg, {
    background: isTransparent ? undefined : '#ffffff',
    fitTo: { mode: 'width', value: width },
    font: { loadSystemFonts: false },
  });
  const raw = {
    width: image.width,
    height: image.height,
    channels: 4,
    premultiplied: isTransparent,
  } as const;
  const pixels = sharp(image.pixels, { raw });
  return isTransparent ? pixels : pixels.removeAlpha();
}
