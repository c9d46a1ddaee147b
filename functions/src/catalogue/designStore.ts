import type { Firestore } from 'firebase-admin/firestore';
import { LRUCache } from 'lru-cache';
import { designIdSchema, designSchema, type Design, type DesignDocument } from '@/domain/design';
import { getDesignFileUrl, getShortRevision } from './designUrls';

interface DesignStore {
  /** Returns the JSON of every `Design`, grouped by theme, which compresses best. */
  getIndexJson: () => Promise<string>;
  /** Reads Firestore again when the cached design does not have `shortRevision`. */
  getDesign: (designId: string, shortRevision?: string) => Promise<DesignDocument | undefined>;
}

type IndexedFields = Omit<Design, 'svgTemplateUrl' | 'thumbUrl'> & Pick<DesignDocument, 'revision'>;

/** A newly published design is served after at most this delay. */
const CACHE_TTL_MS = 60_000;
const MAX_CACHED_DESIGN_COUNT = 500;
const INDEXED_FIELDS = [
  ...designSchema.omit({ svgTemplateUrl: true, thumbUrl: true }).keyof().options,
  'revision',
];

export function createDesignStore(firestore: Firestore, baseUrl: string): DesignStore {
  const designs = firestore.collection('designs');

  async function readIndex(): Promise<Design[]> {
    const { docs } = await designs
      .orderBy('theme')
      .select(...INDEXED_FIELDS)
      .get();
    return docs.map((snapshot) => {
      const design = snapshot.data() as IndexedFields;
      // Parsing also fixes the key order, so that every instance computes the same ETag.
      return designSchema.parse({
        ...design,
        svgTemplateUrl: getDesignFileUrl(baseUrl, design, 'template.json'),
        thumbUrl: getDesignFileUrl(baseUrl, design, 'thumbnail.webp'),
      });
    });
  }

  const indexCache = new LRUCache<'index', string>({
    max: 1,
    ttl: CACHE_TTL_MS,
    fetchMethod: async () => JSON.stringify(await readIndex()),
  });
  const designCache = new LRUCache<string, DesignDocument>({
    max: MAX_CACHED_DESIGN_COUNT,
    ttl: CACHE_TTL_MS,
    ignoreFetchAbort: true,
    fetchMethod: async (designId) =>
      (await designs.doc(designId).get()).data() as DesignDocument | undefined,
  });

  return {
    getIndexJson: () => indexCache.forceFetch('index'),
    getDesign: async (designId, shortRevision) => {
      if (!designIdSchema.safeParse(designId).success) return undefined;
      const design = await designCache.fetch(designId);
      const isMismatch = design && shortRevision && getShortRevision(design) !== shortRevision;
      return isMismatch ? designCache.fetch(designId, { forceRefresh: true }) : design;
    },
  };
}
