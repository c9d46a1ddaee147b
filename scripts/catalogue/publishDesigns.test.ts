import { setUpTestServer } from '@/tests/support/server/setUpTestServer';
import { publishDesigns } from './publishDesigns';
import { readDesigns } from './readDesigns';

const server = setUpTestServer();

test('only the listed designs are published', async () => {
  expect(await publishDesigns(server.firestore, ['dino-roar'])).toBe(1);
  const { docs } = await server.firestore.collection('designs').get();
  expect(docs.map((snapshot) => snapshot.data())).toEqual(readDesigns(['dino-roar']));
});

test('every built design is published when none is listed', async () => {
  const publishedCount = await publishDesigns(server.firestore);
  const snapshot = await server.firestore.collection('designs').count().get();
  expect(publishedCount).toBe(readDesigns().length);
  expect(snapshot.data().count).toBe(publishedCount);
});
