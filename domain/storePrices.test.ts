import { formatMonthlyEquivalent, getYearlySavingPercent } from './storePrices';

function buildPrice(period: string, amount: number, currency = 'USD') {
  return { productId: `wrenvite.plus.${period}`, displayPrice: '', amount, currency };
}

describe('getYearlySavingPercent', () => {
  it.each([
    [4.99, 39.99, 33],
    [10, 96.5, 19],
    [5, 70, 0],
  ])('compares %d a month with %d a year as %d percent', (monthly, yearly, expected) => {
    expect(
      getYearlySavingPercent(
        [buildPrice('monthly', monthly), buildPrice('yearly', yearly)],
        'plus',
      ),
    ).toBe(expected);
  });

  it('claims no saving when the store has no monthly price', () => {
    expect(getYearlySavingPercent([buildPrice('yearly', 39.99)], 'plus')).toBe(0);
  });
});

describe('formatMonthlyEquivalent', () => {
  it('uses the decimal places of the currency', () => {
    expect(formatMonthlyEquivalent(buildPrice('yearly', 6000, 'JPY')).replace(/\D/g, '')).toBe(
      '500',
    );
  });
});
