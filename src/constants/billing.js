/** The auto-renewing subscription in both stores; see docs/store-products.md. */
export const PREMIUM_PRODUCT_ID = 'quarter_turn_premium';

export const STORES = {
  ios: { name: 'App Store', subscriptionsUrl: 'https://apps.apple.com/account/subscriptions' },
  android: {
    name: 'Google Play',
    subscriptionsUrl: 'https://play.google.com/store/account/subscriptions',
  },
};

export const REFUSAL_MESSAGES = {
  notAllowed: 'Purchases are turned off on this phone. Check Screen Time in Settings.',
  billingUnavailable: 'The store could not take the payment. Check your payment method.',
  productUnavailable: 'Premium is not available in your store right now.',
  alreadyOwned:
    'This account already has a subscription that is not active. Check it in the store.',
  unverified: 'The store could not verify the purchase. Try Restore purchases.',
  unknown: 'The store could not complete the purchase. Try again in a moment.',
};
