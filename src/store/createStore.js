import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { captureListeners } from './capture/captureListeners';
import { captureSlice } from './capture/captureSlice';
import { createCoachListeners } from './coach/coachListeners';
import { coachSlice } from './coach/coachSlice';
import { libraryApi } from './libraryApi';
import { currentDateListener, lifecycleSlice } from './lifecycleSlice';
import { maintenanceListeners } from './maintenanceListeners';
import { premiumListeners } from './premium';
import { privacyListeners, privacySlice } from './privacySlice';
import { settingsSlice } from './settingsSlice';

const SLICES = [libraryApi, lifecycleSlice, settingsSlice, captureSlice, coachSlice, privacySlice];

/** Thunks, listeners and endpoints receive services as their extra argument. */
export function createStore(services, { settings, coachLink }) {
  const listenerMiddleware = createListenerMiddleware({
    extra: services,
    onError: (error) => services.logger.logError(error),
  });
  const listeners = [
    currentDateListener,
    ...privacyListeners,
    ...maintenanceListeners,
    ...captureListeners,
    ...premiumListeners,
    ...createCoachListeners(),
  ];
  listeners.forEach((listener) => listenerMiddleware.startListening(listener));

  return configureStore({
    reducer: combineSlices(...SLICES),
    preloadedState: { settings, coach: { ...coachSlice.getInitialState(), link: coachLink } },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks traverse the whole query cache on every action, which delays the countdown.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listenerMiddleware.middleware)
        .concat(libraryApi.middleware),
    // The default waits for an animation frame, which adds one frame to each dependent query.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
}
