import type { Firestore } from 'firebase-admin/firestore';
import { LRUCache } from 'lru-cache';
import type { IndexEntry } from '@/domain/catalogueIndex';
import { designIdSchema, isLicenseExpired, type DesignDocument } from '@/domain/design';
import { getShortRevision } from '@/domain/designUrls';
import type { Instant } from '@/domain/primitives';
import { readStoredIndex } from './storedIndex';

interface DesignStore {
  /** Returns every design whose licence has not expired. */
  listEntries: () => Promise<IndexEntry[]>;
  /** Reads Firestore again when the cached design does not have `shortRevision`. */
  getDesign: (designId: string, shortRevision?: string) => Promise<DesignDocument | undefined>;
}

/** A newly published design is served after at most this delay. */
const CACHE_TTL_MS = 60_000;
const MAX_CACHED_DESIGN_COUNT = 500;

export function createDesignStore(firestore: Firestore, getNow: () => Instant): DesignStore {
  const designs = firestore.collection('designs');

  async function readIndex(): Promise<IndexEntry[]> {
    const now = getNow();
    return (await readStoredIndex(firestore)).filter((entry) => !isLicenseExpired(entry, now));
  }

  const indexCache = new LRUCache<'index', IndexEntry[]>({
    max: 1,
    ttl: CACHE_TTL_MS,
    fetchMethod: readIndex,
  });
  const designCache = new LRUCache<string, DesignDocument>({
    max: MAX_CACHED_DESIGN_COUNT,
    ttl: CACHE_TTL_MS,
    ignoreFetchAbort: true,
    fetchMethod: async (designId) =>
      (await designs.doc(designId).get()).data() as DesignDocument | undefined,
  });

  return {
    listEntries: () => indexCache.forceFetch('index'),
    getDesign: async (designId, shortRevision) => {
      if (!designIdSchema.safeParse(designId).success) return undefined;
      const design = await designCache.fetch(designId);
      const isMismatch = design && shortRevision && getShortRevision(design) !== shortRevision;
      return isMismatch ? designCache.fetch(designId, { forceRefresh: true }) : design;
    },
  };
}
