import { gunzipSync, gzipSync } from 'node:zlib';
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { designSchema, type DesignDocument } from '@/domain/design';
const indexEntrySchema = designSchema
  .omit({ svgTemplateUrl: true, thumbUrl: true, portraitUrl: true })
  .extend({ revision: z.string(), hasPortrait: z.boolean() });

export type IndexEntry = z.infer<typeof indexEntrySchema>;

/** One document lists every design, so that serving the index costs one read. It holds gzipped JSON. */
const INDEX_PATH = 'catalogue/index';

export async function readStoredIndex(firestore: Firestore): Promise<IndexEntry[]> {
  const bytes = (await firestore.doc(INDEX_PATH).get()).get('bytes') as Buffer | undefined;
  return bytes ? (JSON.parse(gunzipSync(bytes).toString()) as IndexEntry[]) : [];
}

/** Adds or replaces the entries of `designs`. Entries are ordered by theme, which compresses best. */
export async function updateStoredIndex(
  firestore: Firestore,
  designs: DesignDocument[],
): Promise<void> {
  const entriesById = new Map((await readStoredIndex(firestore)).map((entry) => [entry.id, entry]));
  for (const design of designs)
    entriesById.set(
      design.id,
      indexEntrySchema.parse({ ...design, hasPortrait: design.portraitLayer !== undefined }),
    );

  const getSortKey = ({ theme, id }: IndexEntry): string => `${theme} ${id}`;
  const entries = [...entriesById.values()].sort((first, second) =>
    getSortKey(first) < getSortKey(second) ? -1 : 1,
  );
  await firestore.doc(INDEX_PATH).set({ bytes: gzipSync(JSON.stringify(entries)) });
}
