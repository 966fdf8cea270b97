import { screen } from '@testing-library/react-native';
import { writeSettings } from '../../src/lib/settings/settings';
import { setShowArchived } from '../../src/lib/shows/shows';
import { emitEvent, openTab, pressButton, renderApp } from '../support/app';
import { buildSession, buildShow, grantPremium } from '../support/builders';
import { createTestServices } from '../support/services';

const SUBSCRIBE_TITLE = 'Subscribe · $4.99 a month';

let services;
let show;

beforeEach(async () => {
  services = await createTestServices();
  show = await buildShow(services);
});

describe('the paywall for a second show, when the first is archived', () => {
  async function renderPaywall(mode = 'succeed') {
    services.billing.mode = mode;
    await setShowArchived(services, { showId: show.id, archived: true });
    await renderApp(services);
    await pressButton('Create a show');
  }

  test('says why it opened and how the subscription renews', async () => {
    await renderPaywall();

    expect(screen.getByText('A second show is part of Premium.')).toBeOnTheScreen();
    expect(screen.getByText(/^Renews until you cancel in your App Store/)).toBeOnTheScreen();
  });

  test('is busy while the price loads', async () => {
    await renderPaywall('slow');

    expect(screen.getByLabelText('Getting the price…')).toBeBusy();
  });

  test('is busy during a purchase', async () => {
    await renderPaywall();
    services.billing.mode = 'slow';

    await pressButton(SUBSCRIBE_TITLE);

    expect(screen.getByLabelText('Waiting for the store…')).toBeBusy();
  });

  test.each([
    ['pending', 'Waiting for approval'],
    ['cancelled', 'Purchase canceled'],
    ['refused', 'The store could not take the payment. Check your payment method.'],
    ['unreachable', 'Can’t reach the store'],
  ])('reports a purchase that ends as %s', async (mode, expectedText) => {
    await renderPaywall();
    services.billing.mode = mode;

    await pressButton(SUBSCRIBE_TITLE);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('shows the price after a retry reaches the store', async () => {
    await renderPaywall('unreachable');
    services.billing.mode = 'succeed';

    await pressButton('Try again');

    expect(screen.getByText(SUBSCRIBE_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText('Can’t reach the store')).toBeNull();
  });

  test('reports nothing to restore, even after the price failed to load', async () => {
    await renderPaywall('unreachable');
    services.billing.mode = 'succeed';

    await pressButton('Restore purchases');

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });

  test('continues the action when a pending purchase is approved', async () => {
    await renderPaywall('pending');
    await pressButton(SUBSCRIBE_TITLE);

    await emitEvent(() => services.billing.setPremium(true));

    expect(screen.getByText('New show')).toBeOnTheScreen();
  });
});

test('Settings gives the free check-ins left', async () => {
  await writeSettings(services, { freeCheckInsUsed: 3 });
  await renderApp(services);

  await openTab('Settings');

  expect(screen.getByText('1 of 4 free check-ins left')).toBeOnTheScreen();
});

test('Settings links a subscriber to the store’s subscription page', async () => {
  await grantPremium(services);
  await renderApp(services);
  await openTab('Settings');

  await pressButton('Manage your subscription');

  expect(services.billing.subscriptionPageOpenCount).toBe(1);
});

test('a session that was allowed to start can be saved after a lapse', async () => {
  await grantPremium(services);
  await writeSettings(services, { freeCheckInsUsed: 20 });
  await buildSession(services, { show, poseCount: 2 });
  await renderApp(services);
  await emitEvent(() => services.billing.setPremium(false));

  await pressButton('Review & save');
  await pressButton('Save');

  expect(screen.getByText('Check-in saved.')).toBeOnTheScreen();
});
