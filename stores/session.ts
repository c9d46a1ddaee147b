import { createStorage } from '@/services/device/storage';
import type { CallFunction } from '@/services/services';
import { loadDraftStore } from './draftPersistence';
import type { DraftStore } from './draftStore';
import { createDraftUploader, type UploadDraft } from './draftUploader';
import { createQueryCache, type QueryCache } from './queryCache';

/** The state that belongs to one signed-in user. */
export interface Session {
  userId: string;
  draftStore: DraftStore;
  uploadDraft: UploadDraft;
  queryCache: QueryCache;
  clearStorage: () => Promise<void>;
}

export async function loadSession(userId: string, callFunction: CallFunction): Promise<Session> {
  const storage = createStorage(`users/${userId}`);
  const draftStore = await loadDraftStore(storage);
  return {
    userId,
    draftStore,
    uploadDraft: createDraftUploader(draftStore, callFunction),
    queryCache: createQueryCache(storage),
    clearStorage: storage.destroy,
  };
}
