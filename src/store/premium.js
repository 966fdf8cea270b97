import { createAction, isAnyOf } from '@reduxjs/toolkit';
import { formatInstant } from '../domain/dates';
import { hasPremium } from '../domain/entitlement';
import { waitForAbort } from '../utils/async';
import { appForegrounded, appStarted, selectNowMs, timeObserved } from './lifecycleSlice';
import { applySettings, selectSettings } from './settingsSlice';

const purchasesChanged = createAction('premium/purchasesChanged');

export function selectIsPremium(state) {
  return hasPremium(selectSettings(state), selectNowMs(state));
}

/** Stores a definite store reply. Billing rejects on anything else, so a failure never gets here. */
function applyBillingStatus({ premium, checkedAt }) {
  return (dispatch, _getState, { clock }) => {
    dispatch(timeObserved(clock.getNow()));
    return dispatch(
      applySettings({ premium, premiumCheckedAt: checkedAt, latestObservedAt: checkedAt }),
    );
  };
}

/** Resolves with the store's result, or with { reason: 'unreachable' }. */
function requestPremium(callStore) {
  return async (dispatch, _getState, { billing, logger }) => {
    try {
      const result = await callStore(billing);
      await dispatch(applyBillingStatus(result));
      return result;
    } catch (error) {
      logger.logError(error);
      return { reason: 'unreachable' };
    }
  };
}

export function purchasePremium() {
  return requestPremium((billing) => billing.purchase());
}

export function restorePremium() {
  return requestPremium((billing) => billing.restore());
}

/** previousSettings.premium can be true although that value has expired. */
function wasPremiumGranted(previousSettings, { premium, premiumCheckedAt }) {
  return (
    premium && (!previousSettings.premium || premiumCheckedAt !== previousSettings.premiumCheckedAt)
  );
}

const statusListener = {
  matcher: isAnyOf(appStarted, appForegrounded, purchasesChanged),
  async effect(_action, { cancelActiveListeners, dispatch, getState, pause, extra: { billing } }) {
    cancelActiveListeners();
    const previousSettings = selectSettings(getState());
    const status = await pause(billing.getStatus());
    // Closing the store's sheet foregrounds the app, so a purchase can complete during this query.
    if (!wasPremiumGranted(previousSettings, selectSettings(getState()))) {
      await dispatch(applyBillingStatus(status));
    }
  },
};

const storeEventListener = {
  actionCreator: appStarted,
  async effect(_action, { dispatch, signal, extra: { billing } }) {
    const unsubscribe = billing.addListener(() => dispatch(purchasesChanged()));
    await waitForAbort(signal);
    unsubscribe();
  },
};

const clockListener = {
  actionCreator: timeObserved,
  async effect({ payload: nowMs }, { dispatch, getState }) {
    const { premium, premiumCheckedAt, latestObservedAt } = selectSettings(getState());
    if (premium && nowMs > Date.parse(latestObservedAt ?? premiumCheckedAt)) {
      await dispatch(applySettings({ latestObservedAt: formatInstant(nowMs) }));
    }
  },
};

export const premiumListeners = [statusListener, storeEventListener, clockListener];
