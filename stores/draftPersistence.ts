import { draftSchema, isUnedited, type Draft } from '@/domain/draft';
import type { Storage } from '@/services/device/storage';
import { createDraftStore, type DraftStore } from './draftStore';

/** Each draft has its own key, so a keystroke rewrites one draft and no value grows unbounded. */
const KEY_PREFIX = 'drafts/';

/** Returns a store that holds the drafts in `storage` and writes every change back to it. */
export async function loadDraftStore(storage: Storage): Promise<DraftStore> {
  const keys = await storage.listKeys(KEY_PREFIX);
  const readResults = await Promise.all(keys.map((key) => storage.read(key, draftSchema)));
  const initialDrafts = readResults.filter((draft) => draft !== null);
  const store = createDraftStore(initialDrafts);
  const savedDrafts = new WeakSet<Draft>(initialDrafts);

  async function saveDraft(draft: Draft): Promise<void> {
    await storage.write(KEY_PREFIX + draft.id, draft);
    savedDrafts.add(draft);
  }

  store.subscribe(({ drafts }, previous) => {
    if (drafts === previous.drafts) return;
    const unsavedDrafts = drafts.filter((draft) => !savedDrafts.has(draft) && !isUnedited(draft));
    const removedDrafts = previous.drafts.filter(
      ({ id }) => !drafts.some((draft) => draft.id === id),
    );

    Promise.all([
      ...unsavedDrafts.map(saveDraft),
      ...removedDrafts.map(({ id }) => storage.remove(KEY_PREFIX + id)),
    ]).then(
      () => store.setState({ hasSaveFailed: false }),
      () => store.setState({ hasSaveFailed: true }),
    );
  });
  return store;
}
