import { formatPrice, getBillingNotice, getProductErrorResult } from '../../src/domain/billingText';

test.each([
  ['$4.99', { unit: 'month', count: 1 }, '$4.99 a month'],
  ['12,99 €', { unit: 'month', count: 3 }, '12,99 € every 3 months'],
])('%s for %j is printed as "%s"', (price, period, expectedText) => {
  expect(formatPrice({ price, period })).toBe(expectedText);
});

test('the notice of a refusal carries the store’s reason', () => {
  const notice = getBillingNotice({ reason: 'refused', message: 'Purchases are turned off.' });

  expect(notice.message).toBe('Purchases are turned off.');
});

test('a product that the store does not sell is not blamed on the connection', () => {
  const result = getProductErrorResult({ code: 'ERR_PRODUCT_UNAVAILABLE' });

  expect(getBillingNotice(result).message).toBe(
    'Premium is not available in your store right now.',
  );
});

test('any other product error means that the store is unreachable', () => {
  expect(getProductErrorResult({ code: null })).toEqual({ reason: 'unreachable' });
});
