import { createCanvas, ImageData, type Canvas, type SKRSContext2D } from '@napi-rs/canvas';
import sharp, { type Sharp } from 'sharp';
import { CARD_SIZE, type Box } from '@/domain/design';

/** Its coordinates are canvas units, whatever its size in pixels. */
export type CardContext = SKRSContext2D;

/** Returns a transparent context. `width` and `height` are in pixels. */
export function createCardContext(
  width: number,
  height = Math.round((width * CARD_SIZE.height) / CARD_SIZE.width),
): CardContext {
  const context = createCanvas(width, height).getContext('2d');
  context.scale(width / CARD_SIZE.width, width / CARD_SIZE.width);
  return context;
}

/** Converts `length` from canvas units to a whole number of pixels. */
export function toPixels({ canvas }: CardContext, length: number): number {
  return Math.max(1, Math.round((length * canvas.width) / CARD_SIZE.width));
}

export function rotateAroundCenter(context: CardContext, box: Box, degrees: number): void {
  const centerX = box.x + box.width / 2;
  const centerY = box.y + box.height / 2;
  context.translate(centerX, centerY);
  context.rotate((degrees * Math.PI) / 180);
  context.translate(-centerX, -centerY);
}

/** Returns `image` in a form that `drawImage` accepts. */
export async function toCanvas(image: Sharp): Promise<Canvas> {
  const { data, info } = await image
    .toColorspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const canvas = createCanvas(info.width, info.height);
  const pixels = new Uint8ClampedArray(data.buffer, data.byteOffset, data.length);
  canvas.getContext('2d').putImageData(new ImageData(pixels, info.width, info.height), 0, 0);
  return canvas;
}

export function toSharp(context: CardContext): Sharp {
  const { width, height } = context.canvas;
  const { data } = context.getImageData(0, 0, width, height);
  return sharp(Buffer.from(data.buffer), { raw: { width, height, channels: 4 } });
}
