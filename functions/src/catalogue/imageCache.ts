import { LRUCache } from 'lru-cache';
import type { DesignDocument } from '@/domain/design';
import type { ImageFile } from '@/domain/designUrls';
import { limitImageWork } from '@/functions/src/images/limitImageWork';

type Image = Uint8Array<ArrayBuffer>;

interface ImageRequest {
  design: DesignDocument;
  file: ImageFile;
}

interface ImageCache {
  /** Concurrent calls for one image share a single render. */
  getImage: (request: ImageRequest) => Promise<Image>;
}

const MAX_CACHE_BYTES = 48 * 1024 * 1024;

async function renderImage(
  { design, file }: ImageRequest,
  assetDirectory: string,
): Promise<Buffer> {
  // The import is lazy so that functions which draw nothing do not load sharp.
  const images = await import('@/functions/src/images/designImages');
  switch (file) {
    case 'thumbnail.webp':
      return images.renderThumbnail(design, assetDirectory);
    case 'portrait.webp':
      return images.renderPortrait(design, assetDirectory);
    case 'art.webp':
      return images.renderArt(design, assetDirectory);
    case 'overlay.webp':
      return images.renderOverlay(design, assetDirectory);
    case 'link-preview.jpg':
      return images.renderLinkPreview(design, assetDirectory);
  }
}

export function createImageCache(assetDirectory: string): ImageCache {
  const cache = new LRUCache<string, Image, ImageRequest>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (image) => image.byteLength,
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _staleImage, { context }) =>
      new Uint8Array(await limitImageWork(() => renderImage(context, assetDirectory))),
  });
  return {
    getImage: ({ design, file }) =>
      cache.forceFetch(`${design.id}/${design.revision}/${file}`, { context: { design, file } }),
  };
}
