import { SLOW_REPLY_DELAY_MS } from '../../dev/FakeBilling';
import { DAY_MS } from '../../src/domain/dates';
import { readSettings } from '../../src/lib/settings/settings';
import { purchasePremium, restorePremium, selectIsPremium } from '../../src/store/premium';
import { startApp } from '../../src/store/startApp';
import { createDeferred } from '../../src/utils/async';
import { grantPremium } from '../support/builders';
import { createTestServices } from '../support/services';

let services;
let app;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  services = await createTestServices();
});

afterEach(() => app.stopApp());

async function launchApp() {
  app = await startApp(services);
  await jest.advanceTimersByTimeAsync(0);
}

async function foregroundAfterDays(dayCount) {
  services.clock.offsetMs += dayCount * DAY_MS;
  services.system.setAppState('active');
  await jest.advanceTimersByTimeAsync(0);
}

function isPremium() {
  return selectIsPremium(app.store.getState());
}

describe('the status', () => {
  test('arrives after start-up when the store is slow', async () => {
    Object.assign(services.billing, { mode: 'slow', isPremium: true });
    await launchApp();
    expect(isPremium()).toBe(false);

    await jest.advanceTimersByTimeAsync(SLOW_REPLY_DELAY_MS);

    expect(isPremium()).toBe(true);
  });

  test('refreshes on foreground', async () => {
    await launchApp();
    services.billing.isPremium = true;

    await foregroundAfterDays(0);

    expect(isPremium()).toBe(true);
  });

  test('refreshes on a store event', async () => {
    await grantPremium(services);
    await launchApp();

    services.billing.setPremium(false);
    await jest.advanceTimersByTimeAsync(0);

    expect(isPremium()).toBe(false);
  });
});

describe('a subscriber who cannot reach the store', () => {
  beforeEach(async () => {
    await grantPremium(services);
    services.billing.mode = 'unreachable';
    await launchApp();
  });

  test('is premium on day 7', async () => {
    await foregroundAfterDays(7);

    expect(isPremium()).toBe(true);
  });

  test('is free on day 8', async () => {
    await foregroundAfterDays(8);

    expect(isPremium()).toBe(false);
  });

  test('is free on day 8 when the app stays open', async () => {
    await jest.advanceTimersByTimeAsync(8 * DAY_MS);

    expect(isPremium()).toBe(false);
  });

  test('has no failed query stored as "not premium"', async () => {
    const { premiumCheckedAt } = await readSettings(services);

    await foregroundAfterDays(8);
    await app.store.dispatch(restorePremium());

    expect(await readSettings(services)).toMatchObject({ premium: true, premiumCheckedAt });
  });

  test('is premium again once the store replies', async () => {
    await foregroundAfterDays(8);
    services.billing.mode = 'succeed';

    await foregroundAfterDays(0);

    expect(isPremium()).toBe(true);
  });

  test('cannot extend the 7 days by setting the clock back and restarting', async () => {
    await foregroundAfterDays(8);
    await app.stopApp();
    services.clock.offsetMs -= 7 * DAY_MS;

    await launchApp();

    expect(isPremium()).toBe(false);
  });

  test('recovers from a clock that was a year ahead once the store replies', async () => {
    await foregroundAfterDays(365);
    services.billing.mode = 'succeed';

    await foregroundAfterDays(-365);

    expect(isPremium()).toBe(true);
  });
});

describe('a purchase', () => {
  /** Completes a purchase between the start of a status query and its "not premium" reply. */
  async function purchaseDuringStatusQuery({ dayCount }) {
    services.billing.isPremium = false;
    const outdatedStatus = await services.billing.getStatus();
    const reply = createDeferred();
    jest.spyOn(services.billing, 'getStatus').mockReturnValueOnce(reply.promise);
    await foregroundAfterDays(dayCount);
    await app.store.dispatch(purchasePremium());
    reply.resolve(outdatedStatus);
    await jest.advanceTimersByTimeAsync(0);
  }

  test.each(['cancelled', 'pending', 'refused', 'unreachable'])(
    'grants nothing when %s',
    async (mode) => {
      services.billing.mode = mode;
      await launchApp();

      await app.store.dispatch(purchasePremium());

      expect(isPremium()).toBe(false);
    },
  );

  test('grants premium even when the settings cannot be written', async () => {
    await launchApp();
    services.files.freeBytes = 0;

    await app.store.dispatch(purchasePremium());

    expect(isPremium()).toBe(true);
  });

  test('is not undone by the reply to an earlier query', async () => {
    await launchApp();

    await purchaseDuringStatusQuery({ dayCount: 0 });

    expect(isPremium()).toBe(true);
  });

  test('after an expiry is not undone by the reply to an earlier query', async () => {
    await grantPremium(services);
    await launchApp();

    await purchaseDuringStatusQuery({ dayCount: 40 });

    expect(isPremium()).toBe(true);
  });
});
