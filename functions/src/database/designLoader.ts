import { LRUCache } from 'lru-cache';
import type { DesignDocument } from '@/domain/design';
import { MINUTE_MS } from '@/domain/primitives';
import { RefusalError } from '@/domain/refusal';
import type { Database } from './database';

/** Rejects with the refusal `designNotFound` if no design has the id. */
export type LoadDesign = (designId: string) => Promise<DesignDocument>;

/** Every email and page view needs a design, and designs change only when they are published. */
export function createDesignLoader(database: Database): LoadDesign {
  const cache = new LRUCache<string, DesignDocument>({
    max: 500,
    ttl: MINUTE_MS,
    fetchMethod: async (designId) => {
      const design = (await database.designs.doc(designId).get()).data();
      if (!design) throw new RefusalError({ reason: 'designNotFound' });
      return design;
    },
  });
  return (designId) => cache.forceFetch(designId);
}
