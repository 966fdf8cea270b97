import { selectCoachLink } from '../../../src/store/coach/coachSlice';
import { startApp } from '../../../src/store/startApp';

// Importing this file switches the test file to fake timers.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));
afterEach(() => jest.clearAllTimers());

export const FIRST_RETRY_MS = 15000;

/** Starts the store without screens. dispatchAction also waits for the queue worker. */
export async function startQueue(testServices) {
  const { services, store, stopApp } = await startApp(testServices);
  await jest.advanceTimersByTimeAsync(0);
  return {
    database: services.database,
    stopApp,
    getLink: () => selectCoachLink(store.getState()),
    async dispatchAction(action) {
      await store.dispatch(action);
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}
