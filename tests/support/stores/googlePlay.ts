import { androidpublisher } from '@googleapis/androidpublisher';
import { addDuration, DAY_MS } from '@/domain/primitives';
import { createGooglePlayVerifier } from '@/functions/src/adapters/googlePlayVerifier';
import { TEST_NOW } from '@/tests/support/builders';
import { HOST, type TestServer } from '@/tests/support/server/createTestServer';
import { setUpStoreServer } from './storeServer';

const PACKAGE_NAME = 'com.wrenvite.app';
const BASE_PATH = `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`;

/** Gives `server` the production Google Play verifier, pointed at a local server. */
export function setUpGooglePlay(server: TestServer) {
  const store = setUpStoreServer({ error: { code: 404, message: 'Token not found' } });

  beforeEach(() => {
    const client = androidpublisher({
      version: 'v3',
      rootUrl: `${store.origin}/`,
      // The library's default is a dynamic import, which Jest cannot run.
      fetchImplementation: fetch,
      retry: false,
    });
    server.dependencies.loadReceiptVerifier = async () =>
      createGooglePlayVerifier(client, PACKAGE_NAME);
  });

  /** Sets what the store reports about a purchase, and returns its receipt. */
  function setPurchase({
    token = 'first.AO-J1_token',
    state = 'ACTIVE',
    productId = 'wrenvite.plus.monthly',
    expiryTime = addDuration(TEST_NOW, 30 * DAY_MS) as string | null,
    accountId = HOST.id as string | null,
    linkedPurchaseToken = null as string | null,
    acknowledgement = 'ACKNOWLEDGED',
  } = {}) {
    const autoRenewEnabled = !['CANCELED', 'EXPIRED'].includes(state);
    store.bodiesByPath
      .set(`${BASE_PATH}/subscriptions/${productId}/tokens/${token}:acknowledge`, {})
      .set(`${BASE_PATH}/subscriptionsv2/tokens/${token}`, {
        subscriptionState: `SUBSCRIPTION_STATE_${state}`,
        acknowledgementState: `ACKNOWLEDGEMENT_STATE_${acknowledgement}`,
        externalAccountIdentifiers: { obfuscatedExternalAccountId: accountId },
        lineItems: [{ productId, expiryTime, autoRenewingPlan: { autoRenewEnabled } }],
        linkedPurchaseToken,
      });
    return { store: 'googlePlay', token };
  }

  return { store, setPurchase };
}
