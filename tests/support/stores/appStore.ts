import { generateKeyPairSync } from 'node:crypto';
import {
  APIError,
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
  Status,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { DAY_MS } from '@/domain/primitives';
import { createAppStoreVerifier } from '@/functions/src/adapters/appStoreVerifier';
import { TEST_NOW } from '@/tests/support/builders';
import { HOST, type TestServer } from '@/tests/support/server/createTestServer';
import { createCertificateChain, type CertificateChain } from './certificateChain';
import { setUpStoreServer } from './storeServer';

const BUNDLE_ID = 'com.wrenvite.app';
const API_KEY = generateKeyPairSync('ec', { namedCurve: 'P-256' })
  .privateKey.export({ type: 'pkcs8', format: 'pem' })
  .toString();

interface PurchaseOptions extends JWSTransactionDecodedPayload {
  status?: Status;
  renewalInfo?: JWSRenewalInfoDecodedPayload;
}

/** Plus, bought by `HOST` for the 30 days from `TEST_NOW`. */
export function buildTransaction(overrides: JWSTransactionDecodedPayload = {}) {
  return {
    bundleId: BUNDLE_ID,
    environment: Environment.PRODUCTION,
    originalTransactionId: '2000000123',
    productId: 'wrenvite.plus.monthly',
    appAccountToken: HOST.id,
    signedDate: Date.parse(TEST_NOW),
    expiresDate: Date.parse(TEST_NOW) + 30 * DAY_MS,
    ...overrides,
  };
}

function createLocalClient(origin: string, chain: CertificateChain, environment: Environment) {
  class LocalApiClient extends AppStoreServerAPIClient {
    protected override makeFetchRequest(path: string) {
      return fetch(`${origin}/${environment}${path}`);
    }
  }
  const roots = [chain.rootCertificate];
  return {
    api: new LocalApiClient(API_KEY, 'key-id', 'issuer-id', BUNDLE_ID, environment),
    signatureVerifier: new SignedDataVerifier(roots, false, environment, BUNDLE_ID, 1234),
  };
}

/** Gives `server` the production App Store verifier, pointed at a local server and chain. */
export function setUpAppStore(server: TestServer) {
  const store = setUpStoreServer({ errorCode: APIError.TRANSACTION_ID_NOT_FOUND });
  let chain: CertificateChain;

  beforeAll(async () => {
    chain = await createCertificateChain();
  });
  beforeEach(() => {
    server.dependencies.loadReceiptVerifier = async () =>
      createAppStoreVerifier({
        production: createLocalClient(store.origin, chain, Environment.PRODUCTION),
        sandbox: createLocalClient(store.origin, chain, Environment.SANDBOX),
      });
  });

  /** Sets what the store reports about a purchase, and returns its receipt. */
  function setPurchase({ status = Status.ACTIVE, renewalInfo, ...fields }: PurchaseOptions = {}) {
    const transaction = buildTransaction(fields);
    const { environment, originalTransactionId, signedDate } = transaction;
    const item = {
      originalTransactionId,
      status,
      signedTransactionInfo: chain.signPayload(transaction),
      signedRenewalInfo: chain.signPayload({
        environment,
        signedDate,
        autoRenewStatus: 1,
        ...renewalInfo,
      }),
    };
    store.bodiesByPath.set(`/${environment}/inApps/v1/subscriptions/${originalTransactionId}`, {
      data: [{ lastTransactions: [item] }],
    });
    return { store: 'appStore', token: item.signedTransactionInfo };
  }

  return { store, setPurchase };
}
