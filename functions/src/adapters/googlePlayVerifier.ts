import { androidpublisher, auth, type androidpublisher_v3 } from '@googleapis/androidpublisher';
import { z } from 'zod';
import { RefusalError, type RefusalReason } from '@/domain/refusal';
import type { ReceiptVerifier, StoreSubscription } from './receiptVerifier';

type Client = androidpublisher_v3.Androidpublisher;
type Purchase = androidpublisher_v3.Schema$SubscriptionPurchaseV2;
type LineItem = androidpublisher_v3.Schema$SubscriptionPurchaseLineItem;

const GRACE_PERIOD_STATE = 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD';
/** A cancelled subscription is paid for until it expires. */
const ACTIVE_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_CANCELED',
  GRACE_PERIOD_STATE,
];

const REFUSAL_REASONS_BY_STATUS: Record<number, RefusalReason> = {
  400: 'receiptInvalid',
  404: 'receiptInvalid',
  410: 'subscriptionInactive',
};

/** The token becomes a URL path segment, so it must not be a dot segment or hold a separator. */
const TOKEN_PATTERN = /^[\w-][\w.-]*$/;

const httpErrorSchema = z.object({ status: z.number() });

/** The library's errors contain the purchase token, so they are replaced before they are logged. */
function rethrowApiError(error: unknown): never {
  const status = httpErrorSchema.safeParse(error).data?.status;
  if (status === undefined) throw new Error('Google Play is unreachable or has no credentials');
  const reason = REFUSAL_REASONS_BY_STATUS[status];
  throw reason ? new RefusalError({ reason }) : new Error(`Google Play answered HTTP ${status}`);
}

/** An item that is unpaid, or waits for a deferred tier change, has no `expiryTime`. */
function getExpiryMs({ expiryTime }: LineItem): number {
  return expiryTime ? Date.parse(expiryTime) : 0;
}

function getRenewal(purchase: Purchase, item: LineItem): StoreSubscription['renewal'] {
  if (purchase.subscriptionState === GRACE_PERIOD_STATE) return 'paymentFailed';
  const willRenew = purchase.lineItems?.some((other) => other.autoRenewingPlan?.autoRenewEnabled);
  return willRenew || item.deferredItemReplacement ? 'renews' : 'ends';
}

function toStoreSubscription(token: string, purchase: Purchase): StoreSubscription {
  const [item] = (purchase.lineItems ?? []).toSorted(
    (first, second) => getExpiryMs(second) - getExpiryMs(first),
  );
  if (!item?.productId || !item.expiryTime)
    throw new RefusalError({ reason: 'subscriptionInactive' });

  const isActive = ACTIVE_STATES.includes(purchase.subscriptionState ?? '');
  return {
    store: 'googlePlay',
    purchaseId: token,
    productId: item.productId,
    accountToken: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
    isActive,
    expiresAt: new Date(item.expiryTime).toISOString(),
    renewal: getRenewal(purchase, item),
    replacedPurchaseId: purchase.linkedPurchaseToken ?? null,
    needsAcknowledgement:
      isActive && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
  };
}

/** Authenticates as the functions' service account. */
export function createGooglePlayClient(): Client {
  return androidpublisher({
    version: 'v3',
    auth: new auth.GoogleAuth({ scopes: 'https://www.googleapis.com/auth/androidpublisher' }),
  });
}

export function createGooglePlayVerifier(
  { purchases }: Client,
  packageName: string,
): ReceiptVerifier {
  async function fetchSubscription(token: string): Promise<StoreSubscription> {
    if (!TOKEN_PATTERN.test(token)) throw new RefusalError({ reason: 'receiptInvalid' });
    const { data } = await purchases.subscriptionsv2
      .get({ packageName, token })
      .catch(rethrowApiError);
    return toStoreSubscription(token, data);
  }

  return {
    verifyReceipt: fetchSubscription,
    fetchSubscription,
    async acknowledgePurchase({ productId, purchaseId }) {
      await purchases.subscriptions
        .acknowledge({ packageName, subscriptionId: productId, token: purchaseId })
        .catch(rethrowApiError);
    },
  };
}
