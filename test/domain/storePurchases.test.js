import {
  findBaseOffer,
  getIncompletePurchaseReason,
  getPurchasesToAcknowledge,
  getStoreErrorReason,
  hasPremiumPurchase,
  parseBillingPeriod,
} from '../../src/domain/storePurchases';

function buildPurchase(overrides) {
  return {
    id: 'purchase-1',
    productId: 'quarter_turn_premium',
    state: 'purchased',
    isAcknowledged: false,
    ...overrides,
  };
}

describe('hasPremiumPurchase', () => {
  test('grants premium for a completed purchase', () => {
    expect(hasPremiumPurchase([buildPurchase()])).toBe(true);
  });

  test.each(['pending', 'expired', 'unverified', 'unspecified'])(
    'grants nothing for a purchase in state %s',
    (state) => {
      expect(hasPremiumPurchase([buildPurchase({ state })])).toBe(false);
    },
  );

  test('grants nothing for a suspended subscription', () => {
    expect(hasPremiumPurchase([buildPurchase({ isSuspended: true })])).toBe(false);
  });

  test('grants nothing for another product', () => {
    expect(hasPremiumPurchase([buildPurchase({ productId: 'other' })])).toBe(false);
  });
});

describe('getPurchasesToAcknowledge', () => {
  test.each(['purchased', 'expired'])('includes a new purchase in state %s', (state) => {
    expect(getPurchasesToAcknowledge([buildPurchase({ state })])).toHaveLength(1);
  });

  test.each(['pending', 'unverified'])('excludes a purchase in state %s', (state) => {
    expect(getPurchasesToAcknowledge([buildPurchase({ state })])).toEqual([]);
  });

  test('excludes an acknowledged purchase', () => {
    expect(getPurchasesToAcknowledge([buildPurchase({ isAcknowledged: true })])).toEqual([]);
  });
});

describe('getIncompletePurchaseReason', () => {
  test('reports an unverified purchase as refused', () => {
    expect(getIncompletePurchaseReason([buildPurchase({ state: 'unverified' })])).toEqual({
      reason: 'refused',
      message: 'The store could not verify the purchase. Try Restore purchases.',
    });
  });

  test('returns null for an expired purchase', () => {
    expect(getIncompletePurchaseReason([buildPurchase({ state: 'expired' })])).toBeNull();
  });
});

describe('getStoreErrorReason', () => {
  test('reports an unknown code as refused with a general message', () => {
    expect(getStoreErrorReason('ERR_UNEXPECTED')).toEqual({
      reason: 'refused',
      message: 'The store could not complete the purchase. Try again in a moment.',
    });
  });
});

describe('findBaseOffer', () => {
  test('skips promotional offers', () => {
    const offers = [
      { offerId: 'trial', offerToken: 'trial-token' },
      { offerId: null, offerToken: 'base-token' },
    ];

    expect(findBaseOffer(offers).offerToken).toBe('base-token');
  });
});

describe('parseBillingPeriod', () => {
  test.each([
    ['P7D', { unit: 'day', count: 7 }],
    ['P1W', { unit: 'week', count: 1 }],
    ['P3M', { unit: 'month', count: 3 }],
    ['P1Y', { unit: 'year', count: 1 }],
  ])('parses %s', (billingPeriod, expected) => {
    expect(parseBillingPeriod(billingPeriod)).toEqual(expected);
  });

  test('rejects a period with two units', () => {
    expect(() => parseBillingPeriod('P1M3D')).toThrow('Unsupported billingPeriod P1M3D');
  });
});
