import { requireNativeModule } from 'expo';
import { getNetworkStateAsync } from 'expo-network';
import { Linking, Platform } from 'react-native';
import { PREMIUM_PRODUCT_ID, REFUSAL_MESSAGES, STORES } from '../constants/billing';
import {
  findBaseOffer,
  getIncompletePurchaseReason,
  getPurchasesToAcknowledge,
  getStoreErrorReason,
  hasPremiumPurchase,
  parseBillingPeriod,
} from '../domain/storePurchases';

/**
 * getStatus, purchase and restore resolve only with a definite store reply, { premium, checkedAt },
 * and reject when the store is unreachable. When purchase or restore grants nothing, the result
 * also has a reason: 'cancelled', 'pending', 'nothingToRestore', or 'refused' with a message.
 */
export function createBilling() {
  const storeBilling = requireNativeModule('StoreBilling');
  const store = STORES[Platform.OS];

  async function queryPurchases() {
    // Offline, both stores answer from a cache that can lack the latest renewal or refund.
    if (!(await getNetworkStateAsync()).isInternetReachable) {
      throw new Error('Cannot reach the store: isInternetReachable is false');
    }
    return storeBilling.getPurchases();
  }

  async function acknowledgePurchases(purchases) {
    for (const { id } of getPurchasesToAcknowledge(purchases)) {
      try {
        await storeBilling.acknowledgePurchase(id);
      } catch (error) {
        console.warn('acknowledgePurchase failed; the next query retries it', error);
      }
    }
  }

  async function processPurchases(purchases) {
    await acknowledgePurchases(purchases);
    return { premium: hasPremiumPurchase(purchases), checkedAt: new Date().toISOString() };
  }

  /** Returns the result of purchase or restore: the status, with a reason if it is not premium. */
  async function completeAttempt(purchases, defaultReason) {
    const status = await processPurchases(purchases);
    if (status.premium) {
      return status;
    }
    return { ...status, ...(getIncompletePurchaseReason(purchases) ?? defaultReason) };
  }

  /** A failed call says nothing about existing purchases, so they are queried again. */
  async function handleStoreError(error) {
    if (error.code === 'ERR_UNREACHABLE') {
      throw error;
    }
    return completeAttempt(await queryPurchases(), getStoreErrorReason(error.code));
  }

  async function getBaseOffer() {
    const offer = findBaseOffer(await storeBilling.getOffers(PREMIUM_PRODUCT_ID));
    if (!offer) {
      const error = new Error(`The store has no base plan for productId ${PREMIUM_PRODUCT_ID}`);
      error.code = 'ERR_PRODUCT_UNAVAILABLE';
      throw error;
    }
    return offer;
  }

  return {
    async getStatus() {
      return processPurchases(await queryPurchases());
    },

    /** Returns { price, period: { unit, count } }, where price is the store's localized string. */
    async getProduct() {
      const { price, billingPeriod } = await getBaseOffer();
      return { price, period: parseBillingPeriod(billingPeriod) };
    },

    async purchase() {
      let purchases;
      try {
        const { offerToken = null } = await getBaseOffer();
        purchases = await storeBilling.purchaseProduct(PREMIUM_PRODUCT_ID, offerToken);
      } catch (error) {
        return handleStoreError(error);
      }
      return completeAttempt(purchases, { reason: 'refused', message: REFUSAL_MESSAGES.unknown });
    },

    async restore() {
      // AppStore.sync() prompts for sign-in, so only restore calls it. Play has no equivalent.
      if (Platform.OS === 'ios') {
        try {
          await storeBilling.syncPurchases();
        } catch (error) {
          return handleStoreError(error);
        }
      }
      return completeAttempt(await queryPurchases(), { reason: 'nothingToRestore' });
    },

    /** Calls listener when a purchase changes outside purchase(). Returns the unsubscribe function. */
    addListener(listener) {
      const subscription = storeBilling.addListener('onPurchasesChanged', () => listener());
      return () => subscription.remove();
    },

    async openSubscriptionPage() {
      await Linking.openURL(store.subscriptionsUrl);
    },

    getStoreName() {
      return store.name;
    },
  };
}
