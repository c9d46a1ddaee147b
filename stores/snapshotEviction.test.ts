import { createStorage } from '@/services/device/storage';
import { evictOldSnapshots } from './snapshotEviction';

const LARGE_DATA = 'x'.repeat(1_000_000);

describe('evictOldSnapshots', () => {
  it('removes only the oldest snapshots that exceed the budget', async () => {
    const storage = createStorage('test');
    for (const month of ['02', '01', '03']) {
      await storage.write(`cache/${month}`, {
        data: LARGE_DATA,
        receivedAt: `2027-${month}-01T00:00:00.000Z`,
      });
    }

    await evictOldSnapshots(storage);

    expect(await storage.listKeys('')).toEqual(['cache/02', 'cache/03']);
  });

  it('never removes a draft', async () => {
    const storage = createStorage('test');
    await storage.write('drafts/large', LARGE_DATA.repeat(3));

    await evictOldSnapshots(storage);

    expect(await storage.listKeys('')).toEqual(['drafts/large']);
  });
});
