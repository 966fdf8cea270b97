import { clearAllListeners } from '@reduxjs/toolkit';
import { discardCachedFiles } from '../lib/library/temporaryFiles';
import { openLibrary } from '../lib/startup/openLibrary';
import { createStore } from './createStore';
import { appBackgrounded, appDeactivated, appForegrounded, appStarted } from './lifecycleSlice';

const APP_STATE_ACTIONS = {
  active: appForegrounded,
  inactive: appDeactivated,
  background: appBackgrounded,
};

/** Opens the library and starts the store. Returns { services, store, stopApp }. */
export async function startApp(deviceServices) {
  const { database, ...storedState } = await openLibrary(deviceServices);
  const services = { ...deviceServices, database };
  await discardCachedFiles(services);
  const store = createStore(services, storedState);
  const unsubscribe = services.system.subscribeToAppState((appState) => {
    if (appState in APP_STATE_ACTIONS) {
      store.dispatch(APP_STATE_ACTIONS[appState]());
    }
  });
  store.dispatch(appStarted());

  async function stopApp() {
    unsubscribe();
    store.dispatch(clearAllListeners());
    await database.closeConnection();
  }

  return { services, store, stopApp };
}
