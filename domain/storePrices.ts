import { getProductId, type BillingPeriod, type PaidPlanId } from './plans';

const MONTHS_PER_YEAR = 12;

export interface StorePrice {
  productId: string;
  /** Formatted by the store. */
  displayPrice: string;
  amount: number;
  /** An ISO 4217 code. */
  currency: string;
}

export function findPrice(
  prices: StorePrice[],
  planId: PaidPlanId,
  period: BillingPeriod,
): StorePrice | undefined {
  return prices.find(({ productId }) => productId === getProductId(planId, period));
}

export function formatMonthlyEquivalent({ amount, currency }: StorePrice): string {
  return new Intl.NumberFormat(undefined, { style: 'currency', currency }).format(
    amount / MONTHS_PER_YEAR,
  );
}

/** Returns the whole percentage that paying yearly saves, rounded down, or 0 if it saves nothing. */
export function getYearlySavingPercent(prices: StorePrice[], planId: PaidPlanId): number {
  const monthly = findPrice(prices, planId, 'monthly');
  const yearly = findPrice(prices, planId, 'yearly');
  if (!monthly || !yearly) return 0;
  return Math.max(0, Math.floor(100 * (1 - yearly.amount / (monthly.amount * MONTHS_PER_YEAR))));
}
