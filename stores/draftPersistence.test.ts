import { setImmediate as flushPromises } from 'node:timers/promises';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createEmptyContent } from '@/domain/draft';
import { createStorage } from '@/services/device/storage';
import { buildEmailRecipient } from '@/tests/support/builders';
import { loadDraftStore } from './draftPersistence';
import type { DraftStore } from './draftStore';

const INITIAL_CONTENT = createEmptyContent(
  { id: 'dino-roar', kind: 'invitation' },
  { name: 'Dana', timeZone: 'America/New_York' },
);
const guests = [buildEmailRecipient()];

function loadStore() {
  return loadDraftStore(createStorage('dana'));
}

async function readStoredDrafts() {
  await flushPromises();
  return (await loadStore()).getState().drafts;
}

async function addEditedDraft(store: DraftStore) {
  const id = store.getState().createDraft(INITIAL_CONTENT);
  store.getState().editDraft(id, () => ({ guests }));
  await flushPromises();
  return id;
}

let store: DraftStore;

beforeEach(async () => {
  store = await loadStore();
});

describe('stored drafts', () => {
  it('include an edited draft with its guests', async () => {
    const id = await addEditedDraft(store);

    expect(await readStoredDrafts()).toMatchObject([{ id, content: INITIAL_CONTENT, guests }]);
  });

  it('exclude a draft that was never edited', async () => {
    store.getState().createDraft(INITIAL_CONTENT);

    expect(await readStoredDrafts()).toEqual([]);
  });

  it('exclude a removed draft', async () => {
    store.getState().removeDraft(await addEditedDraft(store));

    expect(await readStoredDrafts()).toEqual([]);
  });

  it('still load when one of them is corrupt', async () => {
    jest.mocked(console.warn).mockImplementationOnce(() => {});
    const id = await addEditedDraft(store);

    await AsyncStorage.setItem('dana/drafts/corrupt', '{"formatVer');

    expect(await readStoredDrafts()).toMatchObject([{ id }]);
  });
});

describe('a failed save', () => {
  let id: string;

  beforeEach(async () => {
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));
    id = await addEditedDraft(store);
  });

  it('is reported, and the edit stays in memory', () => {
    expect(store.getState()).toMatchObject({ hasSaveFailed: true, drafts: [{ id, guests }] });
  });

  it('is repeated at the next change of any draft', async () => {
    const otherId = await addEditedDraft(store);

    expect(await readStoredDrafts()).toMatchObject([{ id }, { id: otherId }]);
    expect(store.getState().hasSaveFailed).toBe(false);
  });
});
