import sharp from 'sharp';
import { mapChannels, parseColor } from '@/artwork/engine/core/color';
import { createRaster, getFractalNoise, getNoise } from '@/artwork/engine/core/raster';

/** A paper or fabric that covers the whole card. */
export interface Stock {
  id: string;
  color: string;
  /** A search tag. */
  colorName: string;
  texture: 'cotton' | 'kraft' | 'linen';
  isDark: boolean;
}

const BITMAP_SIZE = { width: 1080, height: 1512 };
/** Lower qualities flatten the grain in patches. */
const WEBP_QUALITY = 90;

/** Each function returns a lightness offset in 8-bit channel units. */
const TEXTURES: Record<Stock['texture'], (x: number, y: number) => number> = {
  cotton: (x, y) =>
    (getFractalNoise(x / 7, y / 7) - getFractalNoise((x + 1.5) / 7, (y + 1.5) / 7)) * 8,
  kraft: (x, y) =>
    getFractalNoise(x / 90, y / 60) * 4 +
    getNoise(x / 7, y / 1.6) * 6 -
    Math.max(0, getNoise(x / 2.5, y / 2) - 0.9) * 300,
  linen: (x, y) =>
    getNoise(x / 2.4, y / 42) * 7 +
    getNoise(x / 42 + 99, y / 2.4) * 7 +
    Math.sin(x * 0.9) * Math.sin(y * 0.9) * 4,
};

export function renderStock(stock: Stock): Promise<Buffer> {
  const base = parseColor(stock.color);
  const { pixels, width, height } = createRaster(BITMAP_SIZE, (x, y) => {
    const lightness = TEXTURES[stock.texture](x, y);
    return { color: mapChannels((channel) => base[channel] + lightness), alpha: 1 };
  });
  return sharp(pixels, { raw: { width, height, channels: 4 } })
    .removeAlpha()
    .webp({ quality: WEBP_QUALITY })
    .toBuffer();
}
