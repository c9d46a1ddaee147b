import type { Canvas } from '@napi-rs/canvas';
import { LRUCache } from 'lru-cache';
import sharp from 'sharp';
import { toCanvas } from './canvas';

/** `width` and `height` are in output pixels. */
interface BitmapRequest {
  path: string;
  width: number;
  height: number;
}

const MAX_CACHE_BYTES = 48 * 1024 * 1024;
const BYTES_PER_PIXEL = 4;

/** sharp scales the bitmap, because its filter keeps more detail than that of a canvas. */
function decodeBitmap({ path, width, height }: BitmapRequest): Promise<Canvas> {
  // With the aspect ratio unchanged, the WebP decoder scales the image and no second pass runs.
  return toCanvas(sharp(path).resize({ width, height, fit: 'outside' }));
}

const bitmapCache = new LRUCache<string, Canvas, BitmapRequest>({
  maxSize: MAX_CACHE_BYTES,
  sizeCalculation: ({ width, height }) => width * height * BYTES_PER_PIXEL,
  ignoreFetchAbort: true,
  fetchMethod: (_key, _staleBitmap, { context }) => decodeBitmap(context),
});

/** Returns the scaled bitmap. It is cached because many designs share each stock. */
export function loadBitmap(request: BitmapRequest): Promise<Canvas> {
  const { path, width, height } = request;
  return bitmapCache.forceFetch(`${path} ${width}x${height}`, { context: request });
}
