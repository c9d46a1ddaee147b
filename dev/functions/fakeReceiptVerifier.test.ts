import { createFakeReceipt } from '@/dev/billing/fakeReceipt';
import { addDuration, DAY_MS } from '@/domain/primitives';
import { TEST_NOW } from '@/tests/support/builders';
import { HOST } from '@/tests/support/server/createTestServer';
import { setUpTestServer } from '@/tests/support/server/setUpTestServer';
import { expectReceiptRefused, readUser } from '@/tests/support/server/subscriptions';

const PURCHASE = { productId: 'wrenvite.plus.monthly', userId: HOST.id };
const server = setUpTestServer();

describe('the fake store', () => {
  it('renews a paid receipt at its expiry', async () => {
    await server.call('verifyReceipt', createFakeReceipt({ ...PURCHASE, state: 'paid' }));
    server.clock.advance(30 * DAY_MS);

    await server.runScheduledTasks();

    expect((await readUser(server)).tierExpiresAt).toBe(addDuration(TEST_NOW, 60 * DAY_MS));
  });

  it('grants nothing for an expired receipt', async () => {
    const receipt = createFakeReceipt({ ...PURCHASE, state: 'expired' });

    await expectReceiptRefused(server, receipt, 'subscriptionInactive');
  });
});
