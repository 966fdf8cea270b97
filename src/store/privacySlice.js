import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { appBackgrounded, appForegrounded, appStarted } from './lifecycleSlice';
import { selectSettings } from './settingsSlice';

// Android reports a correct passcode just before it returns the app to the foreground.
const BACKGROUND_UNLOCK_TIMEOUT_MS = 3000;

export const privacySlice = createSlice({
  name: 'privacy',
  // lockState is 'unlocked', 'locked', 'authenticating', or 'refused' after a failed attempt.
  initialState: { lockState: 'unlocked', isInBackground: false, unlockedAtMs: null },
  reducers: {
    lockStateChanged(state, { payload: lockState }) {
      state.lockState = lockState;
    },
    appUnlocked(state, { payload: nowMs }) {
      state.lockState = 'unlocked';
      state.unlockedAtMs = nowMs;
    },
  },
  extraReducers(builder) {
    builder.addMatcher(isAnyOf(appBackgrounded, appForegrounded), (state, action) => {
      state.isInBackground = appBackgrounded.match(action);
    });
  },
  selectors: {
    selectLockState: (state) => state.lockState,
  },
});

const { appUnlocked, lockStateChanged } = privacySlice.actions;
export const { selectLockState } = privacySlice.selectors;

export function unlockApp() {
  return async (dispatch, _getState, { appLock, clock, logger }) => {
    dispatch(lockStateChanged('authenticating'));
    try {
      // Removing the phone's passcode requires that passcode, and must not lock the library forever.
      const isAllowed = !(await appLock.isAvailable()) || (await appLock.authenticateUser());
      dispatch(isAllowed ? appUnlocked(clock.getNow()) : lockStateChanged('refused'));
    } catch (error) {
      logger.logError(error);
      dispatch(lockStateChanged('refused'));
    }
  };
}

const lockListener = {
  matcher: isAnyOf(appStarted, appBackgrounded),
  effect(_action, { dispatch, getState }) {
    // Android's passcode prompt itself sends the app to the background.
    if (
      selectSettings(getState()).isAppLockEnabled &&
      selectLockState(getState()) !== 'authenticating'
    ) {
      dispatch(lockStateChanged('locked'));
    }
  },
};

/** A prompt can succeed after the athlete has left the app, which must not leave it unlocked. */
function hasExpiredUnlock(state, nowMs) {
  const { lockState, isInBackground, unlockedAtMs } = privacySlice.selectSlice(state);
  return (
    selectSettings(state).isAppLockEnabled &&
    isInBackground &&
    lockState === 'unlocked' &&
    unlockedAtMs !== null &&
    nowMs - unlockedAtMs > BACKGROUND_UNLOCK_TIMEOUT_MS
  );
}

const promptListener = {
  matcher: isAnyOf(appStarted, appForegrounded),
  async effect(_action, { dispatch, getOriginalState, getState, extra: { clock } }) {
    if (
      selectLockState(getState()) === 'locked' ||
      hasExpiredUnlock(getOriginalState(), clock.getNow())
    ) {
      await dispatch(unlockApp());
    }
  },
};

const coverListener = {
  predicate: (action, state, previousState) =>
    appStarted.match(action) ||
    selectSettings(state).isSwitcherCoverEnabled !==
      selectSettings(previousState).isSwitcherCoverEnabled,
  effect: (_action, { getState, extra: { screenPrivacy } }) =>
    screenPrivacy.setCoverEnabled(selectSettings(getState()).isSwitcherCoverEnabled),
};

export const privacyListeners = [lockListener, promptListener, coverListener];
