import { getUnfinishedSession } from '../../../src/lib/capture/sessions';
import { selectSession, triggerFired } from '../../../src/store/capture/captureSlice';
import { beginCheckIn, openSession } from '../../../src/store/capture/sessionThunks';
import { DONE_BANNER_MS } from '../../../src/store/capture/shotEffects';
import { startApp } from '../../../src/store/startApp';
import { createDeferred } from '../../../src/utils/async';
import { buildShow } from '../../support/builders';
import { createTestServices } from '../../support/services';

// Importing this file switches the test file to fake timers.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));
afterEach(() => jest.clearAllTimers());

export const COUNTDOWN_MS = 3000;

export function advanceTime(durationMs) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Blocks the next call of an asynchronous method until the returned function is called. */
export function blockNextCall(service, methodName) {
  const method = service[methodName].bind(service);
  const { promise, resolve } = createDeferred();
  jest.spyOn(service, methodName).mockImplementationOnce(async (...parameters) => {
    await promise;
    return method(...parameters);
  });
  return function unblockCall() {
    resolve();
    return advanceTime(0);
  };
}

/** Begins a session of Front, Left side, Back and Right side in a store without screens. */
export async function startSession(plan = {}, configureServices = () => {}) {
  const testServices = await createTestServices();
  const show = await buildShow(testServices, { division: 'figure', plan });
  await configureServices(testServices, show);
  const { services, store } = await startApp(testServices);

  async function dispatchAction(action) {
    await store.dispatch(action);
    await advanceTime(0);
  }

  async function finishCountdown() {
    await dispatchAction(triggerFired());
    await advanceTime(COUNTDOWN_MS);
  }

  const { checkInId } = await store.dispatch(beginCheckIn({ showId: show.id, ...plan }));
  await dispatchAction(openSession({ checkInId }, new AbortController().signal));
  return {
    services,
    dispatchAction,
    finishCountdown,
    getState: () => selectSession(store.getState()),
    getLastSpokenText: () => services.speech.spokenTexts.at(-1),
    readCheckIn: () => getUnfinishedSession(services),
    async shootPose() {
      await finishCountdown();
      await advanceTime(DONE_BANNER_MS);
    },
    async sayWords(transcript) {
      services.speech.emitTranscript(transcript);
      await advanceTime(0);
    },
  };
}
