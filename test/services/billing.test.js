import { getNetworkStateAsync } from 'expo-network';
import { Linking, Platform } from 'react-native';
import { createBilling } from '../../src/services/billing';
import { buildCodedError, mockLocalModule } from './mockLocalModule';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));
jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));

const NOW = '2027-01-08T07:00:00.000Z';
const PURCHASE = {
  id: 'purchase-1',
  productId: 'quarter_turn_premium',
  state: 'purchased',
  isAcknowledged: false,
};

let store;
let billing;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
  getNetworkStateAsync.mockResolvedValue({ isInternetReachable: true });
  store = mockLocalModule('StoreBilling');
  store.getPurchases.mockResolvedValue([]);
  store.getOffers.mockResolvedValue([
    { offerToken: 'base', price: '4,99 €', billingPeriod: 'P1M' },
  ]);
  store.purchaseProduct.mockResolvedValue([PURCHASE]);
  billing = createBilling();
});

describe('getStatus', () => {
  test('reports premium for an active subscription', async () => {
    store.getPurchases.mockResolvedValue([PURCHASE]);

    expect(await billing.getStatus()).toEqual({ premium: true, checkedAt: NOW });
  });

  test('reports free when the store lists no purchase', async () => {
    expect(await billing.getStatus()).toEqual({ premium: false, checkedAt: NOW });
  });

  test('rejects when the query fails', async () => {
    store.getPurchases.mockRejectedValue(buildCodedError('ERR_BILLING_UNAVAILABLE'));

    await expect(billing.getStatus()).rejects.toThrow('ERR_BILLING_UNAVAILABLE');
  });

  test('rejects an empty reply while offline', async () => {
    getNetworkStateAsync.mockResolvedValue({ isInternetReachable: false });

    await expect(billing.getStatus()).rejects.toThrow('isInternetReachable is false');
  });

  test('rejects a cached subscription while offline, so it cannot restart the 7 days', async () => {
    getNetworkStateAsync.mockResolvedValue({ isInternetReachable: false });
    store.getPurchases.mockResolvedValue([PURCHASE]);

    await expect(billing.getStatus()).rejects.toThrow('isInternetReachable is false');
  });

  test('acknowledges a purchase that completed while the app was closed', async () => {
    store.getPurchases.mockResolvedValue([PURCHASE]);

    await billing.getStatus();

    expect(store.acknowledgePurchase).toHaveBeenCalledWith('purchase-1');
  });
});

describe('getProduct', () => {
  test('returns the localized price and the period', async () => {
    expect(await billing.getProduct()).toEqual({
      price: '4,99 €',
      period: { unit: 'month', count: 1 },
    });
  });

  test('rejects when the store does not list the product', async () => {
    store.getOffers.mockResolvedValue([]);

    await expect(billing.getProduct()).rejects.toMatchObject({ code: 'ERR_PRODUCT_UNAVAILABLE' });
  });
});

describe('purchase', () => {
  test('grants premium', async () => {
    expect(await billing.purchase()).toEqual({ premium: true, checkedAt: NOW });
  });

  test("passes the base plan's offerToken", async () => {
    await billing.purchase();

    expect(store.purchaseProduct).toHaveBeenCalledWith('quarter_turn_premium', 'base');
  });

  test('acknowledges the purchase', async () => {
    await billing.purchase();

    expect(store.acknowledgePurchase).toHaveBeenCalledWith('purchase-1');
  });

  test('grants premium when the acknowledgement fails', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    store.acknowledgePurchase.mockRejectedValue(buildCodedError('ERR_UNREACHABLE'));

    expect(await billing.purchase()).toMatchObject({ premium: true });
  });

  test('grants nothing while the payment is pending', async () => {
    store.purchaseProduct.mockResolvedValue([{ ...PURCHASE, state: 'pending' }]);

    expect(await billing.purchase()).toMatchObject({ premium: false, reason: 'pending' });
  });

  test('reports a cancellation', async () => {
    store.purchaseProduct.mockRejectedValue(buildCodedError('ERR_CANCELLED'));

    expect(await billing.purchase()).toMatchObject({ premium: false, reason: 'cancelled' });
  });

  test('reports a refusal with its message', async () => {
    store.purchaseProduct.mockRejectedValue(buildCodedError('ERR_BILLING_UNAVAILABLE'));

    expect(await billing.purchase()).toMatchObject({
      premium: false,
      reason: 'refused',
      message: 'The store could not take the payment. Check your payment method.',
    });
  });

  test('grants premium when the subscription is already owned', async () => {
    store.purchaseProduct.mockRejectedValue(buildCodedError('ERR_ALREADY_OWNED'));
    store.getPurchases.mockResolvedValue([PURCHASE]);

    expect(await billing.purchase()).toEqual({ premium: true, checkedAt: NOW });
  });

  test('reports pending when an earlier payment is still pending', async () => {
    store.purchaseProduct.mockRejectedValue(buildCodedError('ERR_ALREADY_OWNED'));
    store.getPurchases.mockResolvedValue([{ ...PURCHASE, state: 'pending' }]);

    expect(await billing.purchase()).toMatchObject({ premium: false, reason: 'pending' });
  });

  test('rejects when the store is unreachable', async () => {
    store.getOffers.mockRejectedValue(buildCodedError('ERR_UNREACHABLE'));

    await expect(billing.purchase()).rejects.toThrow('ERR_UNREACHABLE');
  });
});

describe('restore', () => {
  test('grants premium for an existing subscription', async () => {
    store.getPurchases.mockResolvedValue([PURCHASE]);

    expect(await billing.restore()).toEqual({ premium: true, checkedAt: NOW });
  });

  test('reports that there is nothing to restore', async () => {
    expect(await billing.restore()).toMatchObject({ premium: false, reason: 'nothingToRestore' });
  });
});

if (Platform.OS === 'ios') {
  describe('AppStore.sync', () => {
    test('runs on restore', async () => {
      await billing.restore();

      expect(store.syncPurchases).toHaveBeenCalledTimes(1);
    });

    test('does not run on getStatus', async () => {
      await billing.getStatus();

      expect(store.syncPurchases).not.toHaveBeenCalled();
    });

    test('reports a dismissed sign-in prompt as cancelled', async () => {
      store.syncPurchases.mockRejectedValue(buildCodedError('ERR_CANCELLED'));

      expect(await billing.restore()).toMatchObject({ reason: 'cancelled' });
    });
  });
}

describe('addListener', () => {
  test('forwards a store event', () => {
    const listener = jest.fn();
    billing.addListener(listener);

    store.emit('onPurchasesChanged');

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('returns a function that unsubscribes', () => {
    const listener = jest.fn();
    const unsubscribe = billing.addListener(listener);

    unsubscribe();
    store.emit('onPurchasesChanged');

    expect(listener).not.toHaveBeenCalled();
  });
});

test("names the platform's store", () => {
  const expectedName = Platform.select({ ios: 'App Store', android: 'Google Play' });

  expect(billing.getStoreName()).toBe(expectedName);
});

test("opens the store's subscription page", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

  await billing.openSubscriptionPage();

  expect(openUrl).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://apps.apple.com/account/subscriptions',
      android: 'https://play.google.com/store/account/subscriptions',
    }),
  );
});
