import type { Firestore } from 'firebase-admin/firestore';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { etag, RETAINED_304_HEADERS } from 'hono/etag';
import { addDesignUrls } from '@/domain/catalogueIndex';
import {
  designTemplateSchema,
  findPhotoLayer,
  type DesignDocument,
  type DesignTemplate,
} from '@/domain/design';
import {
  getDesignFileUrl,
  getShortRevision,
  IMAGE_FILES,
  type ImageFile,
} from '@/domain/designUrls';
import type { Instant } from '@/domain/primitives';
import { compressResponse } from '@/functions/src/http/compressResponse';
import { createDesignStore } from './designStore';
import { createImageCache } from './imageCache';

interface CatalogueOptions {
  firestore: Firestore;
  /** The directory that contains `layers/`. */
  assetDirectory: string;
  /** The public address of this app, without a trailing slash. */
  baseUrl: string;
  getNow: () => Instant;
}

const SHORT_CACHE_CONTROL = 'public, max-age=60';
const IMMUTABLE_CACHE_CONTROL = 'public, max-age=31536000, immutable';
const CONTENT_TYPES: Record<ImageFile, string> = {
  'thumbnail.webp': 'image/webp',
  'portrait.webp': 'image/webp',
  'art.webp': 'image/webp',
  'overlay.webp': 'image/webp',
  'link-preview.jpg': 'image/jpeg',
};

/** The tag is weak because it covers every content encoding. */
const addEtag = etag({
  weak: true,
  retainedHeaders: [...RETAINED_304_HEADERS, 'access-control-allow-origin'],
});

function createTemplate(design: DesignDocument, baseUrl: string): DesignTemplate {
  const artUrl = getDesignFileUrl(baseUrl, design, 'art.webp');
  const overlayUrl = getDesignFileUrl(baseUrl, design, 'overlay.webp');
  const photoLayer = findPhotoLayer(design.layers);
  const photoSlot = photoLayer && { ...photoLayer, overlayUrl };
  return designTemplateSchema.parse({ ...design, designId: design.id, artUrl, photoSlot });
}

/** Serves the public catalogue: its index, and each design's template and images. */
export function createCatalogueApp({
  firestore,
  assetDirectory,
  baseUrl,
  getNow,
}: CatalogueOptions): Hono {
  const designStore = createDesignStore(firestore, getNow);
  const imageCache = createImageCache(assetDirectory);
  const app = new Hono();

  app.use(cors({ allowMethods: ['GET', 'HEAD'], exposeHeaders: ['ETag'] }), compressResponse);

  const shortCacheHeaders = { 'Cache-Control': SHORT_CACHE_CONTROL };

  app.get('/index.json', addEtag, async (context) =>
    context.json(await designStore.listEntries(), 200, shortCacheHeaders),
  );

  app.get('/designs.json', addEtag, async (context) => {
    const designs = (await designStore.listEntries()).map((entry) => addDesignUrls(entry, baseUrl));
    return context.json(designs, 200, shortCacheHeaders);
  });

  app.get('/designs/:designId/template.json', addEtag, async (context) => {
    const design = await designStore.getDesign(context.req.param('designId'));
    if (!design) return context.notFound();
    return context.json(createTemplate(design, baseUrl), 200, shortCacheHeaders);
  });

  for (const file of ['template.json', ...IMAGE_FILES] as const) {
    app.get(`/designs/:designId/:revision/${file}`, async (context) => {
      const { designId, revision } = context.req.param();
      const design = await designStore.getDesign(designId, revision);
      if (!design || (file === 'portrait.webp' && !design.portraitLayer)) return context.notFound();
      if (getShortRevision(design) !== revision) {
        return context.redirect(getDesignFileUrl(baseUrl, design, file));
      }

      const headers = { 'Cache-Control': IMMUTABLE_CACHE_CONTROL };
      if (file === 'template.json')
        return context.json(createTemplate(design, baseUrl), 200, headers);
      const image = await imageCache.getImage({ design, file });
      return context.body(image, 200, { ...headers, 'Content-Type': CONTENT_TYPES[file] });
    });
  }

  return app;
}
