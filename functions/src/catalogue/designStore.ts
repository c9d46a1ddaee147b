import type { Firestore } from 'firebase-admin/firestore';
import { LRUCache } from 'lru-cache';
import {
  designIdSchema,
  isLicenseExpired,
  type Design,
  type DesignDocument,
} from '@/domain/design';
import type { Instant } from '@/domain/primitives';
import { getDesignFileUrl, getShortRevision, type DesignFile } from './designUrls';
import { readStoredIndex, type IndexEntry } from './storedIndex';

interface DesignStore {
  /** Returns the JSON of every `Design` whose licence has not expired. */
  getIndexJson: () => Promise<string>;
  /** Reads Firestore again when the cached design does not have `shortRevision`. */
  getDesign: (designId: string, shortRevision?: string) => Promise<DesignDocument | undefined>;
}

/** A newly published design is served after at most this delay. */
const CACHE_TTL_MS = 60_000;
const MAX_CACHED_DESIGN_COUNT = 500;
function addUrls(
  { revision, hasPortrait, colorway, placeholderColor, ...listing }: IndexEntry,
  baseUrl: string,
): Design {
  const getUrl = (file: DesignFile): string =>
    getDesignFileUrl(baseUrl, { id: listing.id, revision }, file);
  return {
    ...listing,
    svgTemplateUrl: getUrl('template.json'),
    thumbUrl: getUrl('thumbnail.webp'),
    portraitUrl: hasPortrait ? getUrl('portrait.webp') : undefined,
    colorway,
    placeholderColor,
  };
}

export function createDesignStore(
  firestore: Firestore,
  baseUrl: string,
  getNow: () => Instant,
): DesignStore {
  const designs = firestore.collection('designs');

  async function readIndex(): Promise<Design[]> {
    const now = getNow();
    return (await readStoredIndex(firestore))
      .filter((entry) => !isLicenseExpired(entry, now))
      .map((entry) => addUrls(entry, baseUrl));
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
