import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoFiles } from '@/services/photos/photoServices';

const EXTENSION = '.jpg';

/** Turns the exception of a synchronous file operation into a rejection. */
function runAsync<Result>(operation: () => Result): Promise<Result> {
  return Promise.resolve().then(operation);
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** The files are in the document directory, because the system may empty the cache directory. */
export function openPhotoFiles(userId: string): PhotoFiles {
  const directory = new Directory(Paths.document, 'photos', userId);
  const getFile = (key: string): File => new File(directory, key + EXTENSION);

  async function addFile(key: string, sourceUri: string): Promise<void> {
    directory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).move(getFile(key));
  }

  return {
    add: addFile,

    findUri: (key) => runAsync(() => (getFile(key).exists ? getFile(key).uri : null)),

    listKeys: () =>
      runAsync(() =>
        directory.exists ? directory.list().map(({ name }) => name.replace(EXTENSION, '')) : [],
      ),

    async download(key, { url, headers, signal, onProgress }) {
      // On Android a failed download leaves part of the file at its destination.
      const { uri } = await File.downloadFileAsync(url, new File(Paths.cache, key + EXTENSION), {
        headers,
        signal,
        idempotent: true,
        onProgress: ({ bytesWritten, totalBytes }) => onProgress(bytesWritten / totalBytes),
      });
      await addFile(key, uri);
    },

    upload: (key, { url, headers, signal, onProgress }) =>
      getFile(key).upload(url, {
        httpMethod: 'PUT',
        headers: { ...headers, 'Content-Type': 'image/jpeg' },
        signal,
        onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
      }),

    remove: (key) => runAsync(() => deleteIfPresent(getFile(key))),
    removeAll: () => runAsync(() => deleteIfPresent(directory)),
  };
}
