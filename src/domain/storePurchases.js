import { PREMIUM_PRODUCT_ID, REFUSAL_MESSAGES } from '../constants/billing';

// modules/store-billing reports a purchase as { id, productId, state, isAcknowledged, isSuspended }.
// state is 'purchased', 'pending', 'expired', 'unverified' or 'unspecified'.

const REFUSAL_MESSAGE_BY_ERROR_CODE = {
  ERR_NOT_ALLOWED: REFUSAL_MESSAGES.notAllowed,
  ERR_BILLING_UNAVAILABLE: REFUSAL_MESSAGES.billingUnavailable,
  ERR_PRODUCT_UNAVAILABLE: REFUSAL_MESSAGES.productUnavailable,
  ERR_ALREADY_OWNED: REFUSAL_MESSAGES.alreadyOwned,
};
const PERIOD_UNITS = { D: 'day', W: 'week', M: 'month', Y: 'year' };

function filterPremiumPurchases(purchases, states) {
  return purchases.filter(
    (purchase) => purchase.productId === PREMIUM_PRODUCT_ID && states.includes(purchase.state),
  );
}

/** Expiry dates are ignored: both stores list a subscription through its billing grace period. */
export function hasPremiumPurchase(purchases) {
  return filterPremiumPurchases(purchases, ['purchased']).some((purchase) => !purchase.isSuspended);
}

/**
 * Google Play refunds a purchase that is not acknowledged within three days, and StoreKit
 * redelivers an unfinished transaction at every launch, even after it has expired.
 */
export function getPurchasesToAcknowledge(purchases) {
  return filterPremiumPurchases(purchases, ['purchased', 'expired']).filter(
    (purchase) => !purchase.isAcknowledged,
  );
}

/** Returns { reason, message? } if a purchase exists but is pending or unverified, else null. */
export function getIncompletePurchaseReason(purchases) {
  if (filterPremiumPurchases(purchases, ['pending']).length > 0) {
    return { reason: 'pending' };
  }
  if (filterPremiumPurchases(purchases, ['unverified']).length > 0) {
    return { reason: 'refused', message: REFUSAL_MESSAGES.unverified };
  }
  return null;
}

/** Returns { reason, message? } for an error code of modules/store-billing. */
export function getStoreErrorReason(errorCode) {
  if (errorCode === 'ERR_CANCELLED') {
    return { reason: 'cancelled' };
  }
  const message = REFUSAL_MESSAGE_BY_ERROR_CODE[errorCode] ?? REFUSAL_MESSAGES.unknown;
  return { reason: 'refused', message };
}

/** Returns the base plan, which is the offer without an offerId, or null. */
export function findBaseOffer(offers) {
  return offers.find((offer) => !offer.offerId) ?? null;
}

/** Parses a single-unit ISO 8601 period such as 'P3M' into { unit, count }. */
export function parseBillingPeriod(billingPeriod) {
  const match = /^P(\d+)([DWMY])$/.exec(billingPeriod);
  if (!match) {
    throw new Error(`Unsupported billingPeriod ${billingPeriod}; expected a period such as P1M`);
  }
  return { unit: PERIOD_UNITS[match[2]], count: Number(match[1]) };
}
