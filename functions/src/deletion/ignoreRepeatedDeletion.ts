import type { ItemDocument } from '@/domain/item';
import type { Database } from '@/functions/src/database/database';
import { readDocument } from '@/functions/src/database/readDocuments';

/** Awaits the `deletion` of an event or card, and ignores its refusal if the item is already deleted. */
export async function ignoreRepeatedDeletion(
  database: Database,
  { id, kind }: Pick<ItemDocument, 'id' | 'kind'>,
  deletion: Promise<null>,
): Promise<null> {
  try {
    return await deletion;
  } catch (error) {
    if (await readDocument(database.getDeletedItems(kind).doc(id))) return null;
    throw error;
  }
}
