import { readStoredIndex } from '@/functions/src/catalogue/storedIndex';
import { setUpTestServer } from '@/tests/support/server/setUpTestServer';
import { readDesigns } from './readDesigns';

const BUILT_DESIGN_IDS = ['dino-roar', 'give-thanks'];
jest.doMock('./readDesigns', () => ({
  readDesigns: (designIds = BUILT_DESIGN_IDS) => readDesigns(designIds),
}));

const server = setUpTestServer();

async function publishDesigns(designIds?: string[]) {
  return (await import('./publishDesigns')).publishDesigns(server.firestore, designIds);
}

async function listIndexedIds() {
  return (await readStoredIndex(server.firestore)).map(({ id }) => id).sort();
}

describe('publishing the listed designs', () => {
  it('stores only those', async () => {
    await publishDesigns(['dino-roar']);

    const { docs } = await server.database.designs.get();
    expect(docs.map((snapshot) => snapshot.data())).toEqual(readDesigns(['dino-roar']));
  });

  it('replaces their index entries and keeps the others', async () => {
    await publishDesigns();

    await publishDesigns(['around-the-sun', 'dino-roar']);

    expect(await listIndexedIds()).toEqual(['around-the-sun', ...BUILT_DESIGN_IDS]);
  });
});

describe('publishing all designs after one was dropped from the build', () => {
  beforeEach(async () => {
    await publishDesigns(['around-the-sun']);
    await publishDesigns();
  });

  it('removes it from the index', async () => {
    expect(await listIndexedIds()).toEqual(BUILT_DESIGN_IDS);
  });

  it('keeps its document', async () => {
    expect((await server.database.designs.doc('around-the-sun').get()).exists).toBe(true);
  });
});
