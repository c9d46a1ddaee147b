import type { Database } from '@/functions/src/database/database';
import type { MediaStore } from './mediaStore';

/** A Firestore document holds at most 1 MiB. */
const CHUNK_BYTE_COUNT = 1_000_000;

function splitIntoChunks(bytes: Buffer): Buffer[] {
  return Array.from({ length: Math.ceil(bytes.length / CHUNK_BYTE_COUNT) }, (_, index) =>
    bytes.subarray(index * CHUNK_BYTE_COUNT, (index + 1) * CHUNK_BYTE_COUNT),
  );
}

export function createFirestoreMediaStore({ media }: Database, photosUrl: string): MediaStore {
  async function deleteChunks(key: string, firstIndex: number): Promise<void> {
    const { docs } = await media.where('key', '==', key).select('index').get();
    const chunks = docs.filter((chunk) => chunk.get('index') >= firstIndex);
    await Promise.all(chunks.map(({ ref }) => ref.delete()));
  }

  return {
    async put(key, jpegBytes) {
      const chunks = splitIntoChunks(jpegBytes);
      await Promise.all(
        chunks.map((bytes, index) => media.doc(`${key}-${index}`).set({ key, index, bytes })),
      );
      await deleteChunks(key, chunks.length);
    },
    async get(key) {
      const { docs } = await media.where('key', '==', key).get();
      const chunks = docs
        .map((snapshot) => snapshot.data())
        .sort((first, second) => first.index - second.index);
      return chunks.length > 0 ? Buffer.concat(chunks.map(({ bytes }) => bytes)) : null;
    },
    getUrl: (key) => `${photosUrl}/${key}`,
    delete: (key) => deleteChunks(key, 0),
  };
}
