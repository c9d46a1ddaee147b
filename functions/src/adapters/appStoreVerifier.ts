import {
  APIError,
  APIException,
  AutoRenewStatus,
  Status,
  VerificationException,
  VerificationStatus,
  type JWSRenewalInfoDecodedPayload,
} from '@apple/app-store-server-library';
import { z } from 'zod';
import { RefusalError } from '@/domain/refusal';
import type { AppStoreClients } from './appStoreClients';
import type { ReceiptVerifier, StoreSubscription } from './receiptVerifier';

const ENVIRONMENTS = ['production', 'sandbox'] as const;

/** An environment and an original transaction id. Joined by a colon, they are the `purchaseId`. */
const purchaseKeySchema = z.tuple([z.enum(ENVIRONMENTS), z.string()]);
type PurchaseKey = z.infer<typeof purchaseKeySchema>;

// The library types every field as optional.
const statusItemSchema = z.object({
  status: z.enum(Status),
  signedTransactionInfo: z.string(),
  signedRenewalInfo: z.string(),
});
const transactionSchema = z.object({
  productId: z.string(),
  expiresDate: z.number(),
  revocationDate: z.number().optional(),
  appAccountToken: z.string().toLowerCase().optional(),
});

async function verifyTransaction(clients: AppStoreClients, token: string): Promise<PurchaseKey> {
  for (const environment of ENVIRONMENTS) {
    try {
      const { originalTransactionId, expiresDate } =
        await clients[environment].signatureVerifier.verifyAndDecodeTransaction(token);
      if (originalTransactionId && expiresDate) return [environment, originalTransactionId];
    } catch (error) {
      const isRejected =
        error instanceof VerificationException &&
        error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;
      if (!isRejected) throw error;
    }
  }
  throw new RefusalError({ reason: 'receiptInvalid' });
}

function rethrowApiError(error: unknown): never {
  if (!(error instanceof APIException)) throw error;
  if (error.apiError === APIError.TRANSACTION_ID_NOT_FOUND)
    throw new RefusalError({ reason: 'receiptInvalid' });
  throw new Error(`App Store answered HTTP ${error.httpStatusCode}, error ${error.apiError}`);
}

function getRenewal(
  status: Status,
  { autoRenewStatus }: JWSRenewalInfoDecodedPayload,
): StoreSubscription['renewal'] {
  if (status === Status.BILLING_GRACE_PERIOD) return 'paymentFailed';
  return autoRenewStatus === AutoRenewStatus.ON ? 'renews' : 'ends';
}

async function fetchStatus(clients: AppStoreClients, key: PurchaseKey): Promise<StoreSubscription> {
  const [environment, transactionId] = key;
  const { api, signatureVerifier } = clients[environment];
  const { data = [] } = await api.getAllSubscriptionStatuses(transactionId).catch(rethrowApiError);
  const { status, signedTransactionInfo, signedRenewalInfo } = statusItemSchema.parse(
    data
      .flatMap((group) => group.lastTransactions ?? [])
      .find((item) => item.originalTransactionId === transactionId),
  );
  const transaction = transactionSchema.parse(
    await signatureVerifier.verifyAndDecodeTransaction(signedTransactionInfo),
  );
  const renewalInfo = await signatureVerifier.verifyAndDecodeRenewalInfo(signedRenewalInfo);

  const isInGracePeriod = status === Status.BILLING_GRACE_PERIOD;
  const graceEndMs = isInGracePeriod ? renewalInfo.gracePeriodExpiresDate : undefined;
  const endMs = transaction.revocationDate ?? graceEndMs ?? transaction.expiresDate;
  return {
    store: 'appStore',
    purchaseId: key.join(':'),
    productId: transaction.productId,
    accountToken: transaction.appAccountToken ?? null,
    isActive: status === Status.ACTIVE || isInGracePeriod,
    expiresAt: new Date(endMs).toISOString(),
    renewal: getRenewal(status, renewalInfo),
    replacedPurchaseId: null,
    needsAcknowledgement: false,
  };
}

/** A signed transaction cannot show a later refund, so it only identifies the subscription. */
export function createAppStoreVerifier(clients: AppStoreClients): ReceiptVerifier {
  return {
    verifyReceipt: async (token) => fetchStatus(clients, await verifyTransaction(clients, token)),
    fetchSubscription: (purchaseId) =>
      fetchStatus(clients, purchaseKeySchema.parse(purchaseId.split(':'))),
  };
}
