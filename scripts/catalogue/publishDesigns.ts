import type { Firestore } from 'firebase-admin/firestore';
import { updateStoredIndex } from '@/functions/src/catalogue/storedIndex';
import { readDesigns } from './readDesigns';

/** Keeps each commit well below Firestore's request limit of 10 MiB. */
const BATCH_SIZE = 200;

/** Writes all built designs, or those in `designIds`, with the index, and returns their count. */
export async function publishDesigns(firestore: Firestore, designIds?: string[]): Promise<number> {
  const designs = readDesigns(designIds);
  for (let startIndex = 0; startIndex < designs.length; startIndex += BATCH_SIZE) {
    const batch = firestore.batch();
    for (const design of designs.slice(startIndex, startIndex + BATCH_SIZE)) {
      batch.set(firestore.collection('designs').doc(design.id), design);
    }
    await batch.commit();
  }
  await updateStoredIndex(firestore, designs);
  return designs.length;
}
