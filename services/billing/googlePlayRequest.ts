import * as Iap from 'expo-iap';

/** The base plan is the offer with a single pricing phase, whose price the Paywall shows. */
async function findBasePlanToken(productId: string): Promise<string> {
  const [product] = (await Iap.fetchProducts({ skus: [productId], type: 'subs' })) ?? [];
  const basePlan = product?.subscriptionOffers?.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
  if (!basePlan?.offerTokenAndroid) throw new Error(`productId "${productId}" has no base plan`);
  return basePlan.offerTokenAndroid;
}

/** Google Play bills a second subscription unless the request names the one that it replaces. */
export async function createGooglePlayRequest(
  productId: string,
  userId: string,
): Promise<Iap.RequestSubscriptionAndroidProps> {
  const [offerToken, purchases] = await Promise.all([
    findBasePlanToken(productId),
    Iap.getAvailablePurchases(),
  ]);
  const replaced = purchases.find(
    (purchase) => purchase.purchaseState === 'purchased' && purchase.productId !== productId,
  );
  return {
    skus: [productId],
    obfuscatedAccountId: userId,
    subscriptionOffers: [{ sku: productId, offerToken }],
    ...(replaced && {
      purchaseToken: replaced.purchaseToken,
      subscriptionProductReplacementParams: {
        oldProductId: replaced.productId,
        replacementMode: 'with-time-proration',
      },
    }),
  };
}
