import { writeSettings } from '../../src/lib/settings/settings';
import { selectLockState } from '../../src/store/privacySlice';
import { updateSettings } from '../../src/store/settingsSlice';
import { startApp } from '../../src/store/startApp';
import { createDeferred } from '../../src/utils/async';
import { listCachedUris } from '../lib/backup/backupDriver';
import { createTestServices } from '../support/services';

let services;
let store;

async function launchApp() {
  ({ store } = await startApp(services));
  await jest.advanceTimersByTimeAsync(0);
}

function setAppState(appState) {
  services.system.setAppState(appState);
  return jest.advanceTimersByTimeAsync(0);
}

function getLockState() {
  return selectLockState(store.getState());
}

/** Lets the prompt at launch succeed after the app has left the foreground. Later prompts fail. */
async function unlockInBackground() {
  const { promise, resolve } = createDeferred();
  jest
    .spyOn(services.appLock, 'authenticateUser')
    .mockReturnValueOnce(promise)
    .mockResolvedValue(false);
  await launchApp();
  await setAppState('background');
  resolve(true);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  services = await createTestServices();
});

test('the app is not locked by default', async () => {
  await launchApp();

  await setAppState('background');

  expect(getLockState()).toBe('unlocked');
});

test('the app switcher cover is on by default', async () => {
  await launchApp();

  expect(services.screenPrivacy.isCoverEnabled).toBe(true);
});

test('the app switcher cover follows its setting', async () => {
  await launchApp();

  await store.dispatch(updateSettings({ isSwitcherCoverEnabled: false }));

  expect(services.screenPrivacy.isCoverEnabled).toBe(false);
});

test('a launch deletes temporary exports and frame samples', async () => {
  await services.files.writeText('file:///cache/temporary/1/front.jpg', 'export');
  await services.files.writeText('file:///cache/Camera/1.jpg', 'sample');

  await launchApp();

  expect(listCachedUris(services)).toEqual([]);
});

describe('with the app lock on', () => {
  beforeEach(() => writeSettings(services, { isAppLockEnabled: true }));

  test('the store is locked before the first render', async () => {
    jest.spyOn(services.appLock, 'isAvailable').mockReturnValue(createDeferred().promise);

    ({ store } = await startApp(services));

    expect(getLockState()).toBe('authenticating');
  });

  test('leaving the app locks it', async () => {
    await launchApp();

    await setAppState('background');

    expect(getLockState()).toBe('locked');
  });

  test('a dismissed iOS prompt, which reactivates the app, does not prompt again', async () => {
    services.appLock.shouldSucceed = false;
    await launchApp();

    await setAppState('active');

    expect(services.appLock.promptCount).toBe(1);
  });

  test('an error of the prompt keeps the app locked', async () => {
    jest.spyOn(services.appLock, 'authenticateUser').mockRejectedValue(new Error('No activity'));

    await launchApp();

    expect(getLockState()).toBe('refused');
  });

  test('a phone whose passcode was removed is not locked forever', async () => {
    Object.assign(services.appLock, { hasPasscode: false, shouldSucceed: false });

    await launchApp();

    expect(getLockState()).toBe('unlocked');
  });

  test('a return from the Android passcode screen stays unlocked', async () => {
    await unlockInBackground();

    await setAppState('active');

    expect(getLockState()).toBe('unlocked');
  });

  test('an unlock that completed after the athlete left expires', async () => {
    await unlockInBackground();
    await jest.advanceTimersByTimeAsync(60000);

    await setAppState('active');

    expect(getLockState()).toBe('refused');
  });
});
