import { createAction, createSlice, isAnyOf } from '@reduxjs/toolkit';
import { getLocalDate, getMsUntilMidnight } from '../domain/dates';

export const appStarted = createAction('lifecycle/appStarted');
export const appForegrounded = createAction('lifecycle/appForegrounded');
/** iOS only: a call, a system sheet or the app switcher covers the app. */
export const appDeactivated = createAction('lifecycle/appDeactivated');
export const appBackgrounded = createAction('lifecycle/appBackgrounded');

export const lifecycleSlice = createSlice({
  name: 'lifecycle',
  initialState: { nowMs: null, currentDate: null },
  reducers: {
    timeObserved(state, { payload: nowMs }) {
      state.nowMs = nowMs;
      state.currentDate = getLocalDate(nowMs);
    },
  },
  selectors: {
    selectNowMs: (state) => state.nowMs,
    selectCurrentDate: (state) => state.currentDate,
  },
});

export const { timeObserved } = lifecycleSlice.actions;
export const { selectNowMs, selectCurrentDate } = lifecycleSlice.selectors;

/** Dispatches timeObserved at launch, on foreground and at each midnight. */
export const currentDateListener = {
  matcher: isAnyOf(appStarted, appForegrounded),
  async effect(_action, { cancelActiveListeners, delay, dispatch, extra: { clock } }) {
    cancelActiveListeners();
    while (true) {
      dispatch(timeObserved(clock.getNow()));
      await delay(getMsUntilMidnight(clock.getNow()));
    }
  },
};
