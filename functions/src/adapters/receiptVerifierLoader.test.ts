import { createFakeReceipt } from '@/dev/billing/fakeReceipt';
import { storeIdSchema } from '@/domain/receipt';
import { captureLogs } from '@/tests/support/server/captureLogs';
import { HOST } from '@/tests/support/server/createTestServer';
import { setUpTestServer } from '@/tests/support/server/setUpTestServer';
import { expectReceiptRefused } from '@/tests/support/server/subscriptions';
import { createReceiptVerifierLoader } from './receiptVerifierLoader';

const receipt = createFakeReceipt({
  productId: 'wrenvite.pro.yearly',
  userId: HOST.id,
  state: 'paid',
});
const server = setUpTestServer();
captureLogs();

describe('the production verifiers', () => {
  it.each(storeIdSchema.options)('report %s as unavailable without settings', async (store) => {
    server.dependencies.loadReceiptVerifier = createReceiptVerifierLoader(server.settings);

    await expectReceiptRefused(server, { ...receipt, store }, 'storeUnavailable');
  });

  // The signature check fails before any request is made.
  it('reject the fake receipt', async () => {
    server.dependencies.loadReceiptVerifier = createReceiptVerifierLoader({
      ...server.settings,
      APP_STORE_BUNDLE_ID: 'com.wrenvite.app',
    });

    await expectReceiptRefused(server, receipt, 'receiptInvalid');
  });
});
