import type { Firestore } from 'firebase-admin/firestore';
import { replaceStoredIndex, updateStoredIndex } from '@/functions/src/catalogue/storedIndex';
import { readDesigns } from './readDesigns';

/** Keeps each commit well below Firestore's request limit of 10 MiB. */
const BATCH_SIZE = 200;

/**
 * Writes all built designs, or those in `designIds`, and returns their count. Publishing all also
 * unlists the designs that are no longer built. Their documents stay, for the items that use them.
 */
export async function publishDesigns(firestore: Firestore, designIds?: string[]): Promise<number> {
  const designs = readDesigns(designIds && [...new Set(designIds)]);
  for (let startIndex = 0; startIndex < designs.length; startIndex += BATCH_SIZE) {
    const batch = firestore.batch();
    for (const design of designs.slice(startIndex, startIndex + BATCH_SIZE)) {
      batch.set(firestore.collection('designs').doc(design.id), design);
    }
    await batch.commit();
  }
  if (designIds) await updateStoredIndex(firestore, designs);
  else await replaceStoredIndex(firestore, designs);
  return designs.length;
}
