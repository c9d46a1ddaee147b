import { PRODUCTS } from '@/domain/plans';
import type { StorePrice } from '@/domain/storePrices';

const AMOUNTS = {
  plus: { monthly: 4.99, yearly: 39.99 },
  family: { monthly: 8.99, yearly: 71.99 },
  pro: { monthly: 19.99, yearly: 159.99 },
};

export const FAKE_PRICES: StorePrice[] = PRODUCTS.map(({ id, planId, period }) => ({
  productId: id,
  amount: AMOUNTS[planId][period],
  displayPrice: `$${AMOUNTS[planId][period]}`,
  currency: 'USD',
}));
