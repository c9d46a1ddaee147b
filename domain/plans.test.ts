import { findProduct, PRODUCTS } from './plans';

describe('PRODUCTS', () => {
  it('keeps the ids under which the stores sell them', () => {
    expect(PRODUCTS.map(({ id }) => id)).toEqual([
      'wrenvite.plus.monthly',
      'wrenvite.plus.yearly',
      'wrenvite.family.monthly',
      'wrenvite.family.yearly',
      'wrenvite.pro.monthly',
      'wrenvite.pro.yearly',
    ]);
  });
});

describe('findProduct', () => {
  it('returns the plan and period of a product id', () => {
    expect(findProduct('wrenvite.pro.yearly')).toMatchObject({ planId: 'pro', period: 'yearly' });
  });

  it.each([null, 'wrenvite.free.monthly'])('finds nothing for %s', (productId) => {
    expect(findProduct(productId)).toBeUndefined();
  });
});
