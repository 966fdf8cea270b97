import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { appBackgrounded, appForegrounded, appStarted } from './lifecycleSlice';
import { selectSettings } from './settingsSlice';

export const privacySlice = createSlice({
  name: 'privacy',
  // lockState is 'unlocked', 'locked', 'authenticating', or 'refused' after a failed attempt.
  initialState: { lockState: 'unlocked' },
  reducers: {
    lockStateChanged(state, { payload: lockState }) {
      state.lockState = lockState;
    },
  },
  selectors: {
    selectLockState: (state) => state.lockState,
  },
});

const { lockStateChanged } = privacySlice.actions;
export const { selectLockState } = privacySlice.selectors;

export function unlockApp() {
  return async (dispatch, _getState, { appLock, logger }) => {
    dispatch(lockStateChanged('authenticating'));
    try {
      // Removing the phone's passcode requires that passcode, and must not lock the library forever.
      const isAllowed = !(await appLock.isAvailable()) || (await appLock.authenticateUser());
      dispatch(lockStateChanged(isAllowed ? 'unlocked' : 'refused'));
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

const promptListener = {
  matcher: isAnyOf(appStarted, appForegrounded),
  async effect(_action, { dispatch, getState }) {
    if (selectLockState(getState()) === 'locked') {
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
