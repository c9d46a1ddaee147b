import { createStorage, type Storage } from '@/services/device/storage';
import { createPhotoClient } from '@/services/photos/photoClient';
import type { CallFunction, Services } from '@/services/services';
import { loadArrivalStore, type ArrivalStore } from './arrivalStore';
import { loadDraftStore } from './draftPersistence';
import type { DraftStore } from './draftStore';
import { createDraftUploader, type UploadDraft } from './draftUploader';
import { createPhotoStore, type PhotoStore } from './photoStore';
import { createPurchaseStore, type PurchaseStore } from './purchaseStore';
import { createQueryCache, type QueryCache } from './queryCache';
import { evictOldSnapshots } from './snapshotEviction';

/** The state that belongs to one signed-in user. */
export interface Session {
  userId: string;
  storage: Storage;
  arrivalStore: ArrivalStore;
  draftStore: DraftStore;
  uploadDraft: UploadDraft;
  photoStore: PhotoStore;
  purchaseStore: PurchaseStore;
  queryCache: QueryCache;
  clearStorage: () => Promise<void>;
}

function createUserStorage(userId: string): Storage {
  return createStorage(`users/${userId}`);
}

/** Removes the user's drafts, cached data and files. `storage` then ignores further writes. */
export async function clearUserStorage(
  userId: string,
  services: Services,
  storage = createUserStorage(userId),
): Promise<void> {
  await Promise.all([storage.destroy(), services.openPhotoFiles(userId).removeAll()]);
  services.sharing.removeSharedFiles();
}

/** After `signal` aborts, the session starts no request, which would be made as the next user. */
export async function loadSession(
  userId: string,
  services: Services,
  signal: AbortSignal,
): Promise<Session> {
  const callFunction: CallFunction = (name, request) =>
    signal.aborted
      ? Promise.reject(new Error(`The session ended before the call to "${name}"`))
      : services.callFunction(name, request);

  const storage = createUserStorage(userId);
  const draftStore = await loadDraftStore(storage);
  evictOldSnapshots(storage).catch((error: unknown) =>
    console.warn('Snapshots were not evicted', error),
  );

  const photoFiles = services.openPhotoFiles(userId);
  const photoClient = createPhotoClient(photoFiles, services.createPhotoRequest, signal);
  const photoStore = createPhotoStore(photoFiles, photoClient);

  return {
    userId,
    storage,
    arrivalStore: await loadArrivalStore(storage, callFunction),
    draftStore,
    uploadDraft: createDraftUploader(draftStore, callFunction, photoStore.getState().uploadPhoto),
    photoStore,
    purchaseStore: createPurchaseStore(userId, services.billing, callFunction),
    queryCache: createQueryCache(storage),
    clearStorage: () => clearUserStorage(userId, services, storage),
  };
}
