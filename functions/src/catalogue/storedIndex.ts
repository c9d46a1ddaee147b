import { gunzipSync, gzipSync } from 'node:zlib';
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { createIndexEntry, type IndexEntry } from '@/domain/catalogueIndex';
import type { DesignDocument } from '@/domain/design';

/** One document lists every design, so that serving the index costs one read. It holds gzipped JSON. */
const INDEX_PATH = 'catalogue/index';

function parseEntries(snapshot: DocumentSnapshot): IndexEntry[] {
  const bytes = snapshot.get('bytes') as Buffer | undefined;
  return bytes ? (JSON.parse(gunzipSync(bytes).toString()) as IndexEntry[]) : [];
}

/** Orders the entries by theme, which compresses best. */
function serializeEntries(entries: IndexEntry[]): { bytes: Buffer } {
  const getSortKey = ({ theme, id }: IndexEntry): string => `${theme} ${id}`;
  const sortedEntries = [...entries].sort((first, second) =>
    getSortKey(first) < getSortKey(second) ? -1 : 1,
  );
  return { bytes: gzipSync(JSON.stringify(sortedEntries)) };
}

export async function readStoredIndex(firestore: Firestore): Promise<IndexEntry[]> {
  return parseEntries(await firestore.doc(INDEX_PATH).get());
}

/** Makes `designs` the whole catalogue. */
export async function replaceStoredIndex(
  firestore: Firestore,
  designs: DesignDocument[],
): Promise<void> {
  await firestore.doc(INDEX_PATH).set(serializeEntries(designs.map(createIndexEntry)));
}

/** Adds or replaces the entries of `designs`, and keeps all others. */
export async function updateStoredIndex(
  firestore: Firestore,
  designs: DesignDocument[],
): Promise<void> {
  const reference = firestore.doc(INDEX_PATH);
  const designIds = new Set(designs.map(({ id }) => id));
  await firestore.runTransaction(async (transaction) => {
    const keptEntries = parseEntries(await transaction.get(reference)).filter(
      ({ id }) => !designIds.has(id),
    );
    transaction.set(
      reference,
      serializeEntries([...keptEntries, ...designs.map(createIndexEntry)]),
    );
  });
}
