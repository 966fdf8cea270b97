import { REFUSAL_MESSAGES } from '../constants/billing';
import { formatCount } from './text';

const NOTICES = {
  pending: {
    icon: 'hourglass-outline',
    tone: 'accent',
    title: 'Waiting for approval',
    message: 'Premium turns on as soon as the store confirms your payment.',
  },
  cancelled: {
    icon: 'close-circle-outline',
    tone: 'accent',
    title: 'Purchase canceled',
    message: 'You weren’t charged.',
  },
  refused: { icon: 'alert-circle-outline', tone: 'danger', title: 'That didn’t go through' },
  nothingToRestore: {
    icon: 'search-outline',
    tone: 'accent',
    title: 'Nothing to restore',
    message: 'This store account has no active subscription.',
  },
  unreachable: {
    icon: 'cloud-offline-outline',
    tone: 'warning',
    title: 'Can’t reach the store',
    message: 'Check your connection and try again.',
  },
};

/** Returns the { icon, tone, title, message } for a billing result that granted nothing. */
export function getBillingNotice({ reason, message }) {
  return { message, ...NOTICES[reason] };
}

/** Returns the billing result that describes a rejection of getProduct. */
export function getProductErrorResult({ code }) {
  return code === 'ERR_PRODUCT_UNAVAILABLE'
    ? { reason: 'refused', message: REFUSAL_MESSAGES.productUnavailable }
    : { reason: 'unreachable' };
}

/** Returns "$4.99 a month" or "$12.99 every 3 months". */
export function formatPrice({ price, period }) {
  return period.count === 1
    ? `${price} a ${period.unit}`
    : `${price} every ${formatCount(period.count, period.unit)}`;
}
