import { basename, dirname } from 'node:path';
import { LRUCache } from 'lru-cache';
import sharp from 'sharp';
import { createPngUri } from './rasterizeSvg';

/** `width` and `height` are in output pixels. */
interface BitmapRequest {
  path: string;
  width: number;
  height: number;
}

const MAX_CACHE_BYTES = 24 * 1024 * 1024;
const OPAQUE_DIRECTORIES = ['stocks', 'backdrops'];
const MIN_JPEG_PIXEL_COUNT = 200_000;
const JPEG_OPTIONS = { quality: 97, chromaSubsampling: '4:4:4', optimiseCoding: false };

/** Large opaque bitmaps become JPEG: grain compresses badly in PNG, which resvg parses per use. */
async function encodeBitmap({ path, width, height }: BitmapRequest): Promise<string> {
  // With the aspect ratio unchanged, the WebP decoder scales the image and no second pass runs.
  const image = sharp(path).resize({ width, height, fit: 'outside' });
  const isOpaque = OPAQUE_DIRECTORIES.includes(basename(dirname(path)));
  if (!isOpaque || width * height < MIN_JPEG_PIXEL_COUNT) return createPngUri(image);
  const jpeg = await image.jpeg(JPEG_OPTIONS).toBuffer();
  return `data:image/jpeg;base64,${jpeg.toString('base64')}`;
}

const uriCache = new LRUCache<string, string, BitmapRequest>({
  maxSize: MAX_CACHE_BYTES,
  sizeCalculation: (uri) => uri.length,
  ignoreFetchAbort: true,
  fetchMethod: (_key, _staleUri, { context }) => encodeBitmap(context),
});

/** Returns a data URI of the scaled bitmap. It is cached because many designs share each stock. */
export function loadBitmapUri(request: BitmapRequest): Promise<string> {
  const { path, width, height } = request;
  return uriCache.forceFetch(`${path} ${width}x${height}`, { context: request });
}
