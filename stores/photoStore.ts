import { createStore, type StoreApi } from 'zustand';
import { DEFAULT_CROP, type Photo } from '@/domain/photo';
import { createId } from '@/services/device/createId';
import type { PhotoClient } from '@/services/photos/photoClient';
import type { PhotoFiles, PickedPhoto } from '@/services/photos/photoServices';

export type PhotoUpload =
  | { status: 'uploading'; fraction: number }
  | { status: 'uploaded' }
  | { status: 'failed'; error: unknown };

interface PhotoState {
  /** The files that are ready to be drawn, by key. */
  uris: Record<string, string>;
  /** The latest upload of each key since the app started. */
  uploads: Record<string, PhotoUpload>;
  addPhoto: (picked: PickedPhoto) => Promise<Photo>;
  /** Puts the photo in `uris`, after downloading it if this phone does not have it. */
  loadPhoto: (key: string) => Promise<void>;
  uploadPhoto: (key: string) => Promise<void>;
  /** Spares the photos that were added since the app started, which may have no other copy. */
  removeUnusedPhotos: (usedKeys: string[]) => Promise<void>;
}

export type PhotoStore = StoreApi<PhotoState>;

export function createPhotoStore(files: PhotoFiles, client: PhotoClient): PhotoStore {
  const loads = new Map<string, Promise<void>>();

  const addedKeys = new Set<string>();

  return createStore<PhotoState>((set) => {
    function setUpload(key: string, upload: PhotoUpload): void {
      set(({ uploads }) => ({ uploads: { ...uploads, [key]: upload } }));
    }

    async function publishUri(key: string, createFile: () => Promise<void>): Promise<void> {
      if (!(await files.findUri(key))) await createFile();
      const uri = await files.findUri(key);
      if (uri) set(({ uris }) => ({ uris: { ...uris, [key]: uri } }));
    }

    /** Callers share one load of a key. It is repeated only after it has failed. */
    function loadOnce(key: string, createFile: () => Promise<void>): Promise<void> {
      const load = loads.get(key) ?? publishUri(key, createFile);
      loads.set(key, load);
      load.catch(() => loads.delete(key));
      return load;
    }

    return {
      uris: {},
      uploads: {},

      async addPhoto({ uri, width, height }) {
        const key = createId();
        addedKeys.add(key);
        await loadOnce(key, () => files.add(key, uri));
        return { key, width, height, crop: DEFAULT_CROP };
      },

      loadPhoto: (key) => loadOnce(key, () => client.download(key)),

      async uploadPhoto(key) {
        const reportProgress = (fraction: number): void =>
          setUpload(key, { status: 'uploading', fraction });
        reportProgress(0);
        try {
          await client.upload(key, reportProgress);
          setUpload(key, { status: 'uploaded' });
        } catch (error) {
          setUpload(key, { status: 'failed', error });
          throw error;
        }
      },

      async removeUnusedPhotos(usedKeys) {
        const keys = await files.listKeys();
        const unusedKeys = keys.filter((key) => !usedKeys.includes(key) && !addedKeys.has(key));
        for (const key of unusedKeys) loads.delete(key);
        set(({ uris }) => ({
          uris: Object.fromEntries(
            Object.entries(uris).filter(([key]) => !unusedKeys.includes(key)),
          ),
        }));
        await Promise.all(unusedKeys.map(files.remove));
      },
    };
  });
}
