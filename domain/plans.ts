export const PAID_PLAN_IDS = ['plus', 'family', 'pro'] as const;
export type PaidPlanId = (typeof PAID_PLAN_IDS)[number];
export type PlanId = 'free' | PaidPlanId;

export const BILLING_PERIODS = ['monthly', 'yearly'] as const;
export type BillingPeriod = (typeof BILLING_PERIODS)[number];

/** Every paid plan unlocks all of these. */
export const PAID_FEATURES = [
  'premiumDesigns',
  'photos',
  'coHosts',
  'polls',
  'cardScheduling',
  'noAds',
  'moreRecipients',
] as const;
export type PaidFeature = (typeof PAID_FEATURES)[number];

export const PLAN_LIMITS: Record<PlanId, { recipientsPerMonth: number; coHostsPerEvent: number }> =
  {
    free: { recipientsPerMonth: 1000, coHostsPerEvent: 0 },
    plus: { recipientsPerMonth: 2000, coHostsPerEvent: 2 },
    family: { recipientsPerMonth: 5000, coHostsPerEvent: 5 },
    pro: { recipientsPerMonth: 15_000, coHostsPerEvent: 15 },
  };

export interface Product {
  /** The same in both stores. */
  id: string;
  planId: PaidPlanId;
  period: BillingPeriod;
}

export function getProductId(planId: PaidPlanId, period: BillingPeriod): string {
  return `wrenvite.${planId}.${period}`;
}

export const PRODUCTS: Product[] = PAID_PLAN_IDS.flatMap((planId) =>
  BILLING_PERIODS.map((period) => ({ id: getProductId(planId, period), planId, period })),
);

export function findProduct(productId: string | null): Product | undefined {
  return PRODUCTS.find(({ id }) => id === productId);
}
