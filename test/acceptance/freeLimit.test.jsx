import { screen } from '@testing-library/react-native';
import { writeSettings } from '../../src/lib/settings/settings';
import { pressButton, renderApp } from '../support/app';
import { buildCheckIn, buildSession, buildShow } from '../support/builders';
import { createTestServices } from '../support/services';

const PAYWALL_REASON = 'You’ve used your 4 free check-ins.';

beforeEach(async () => {
  const services = await createTestServices();
  const show = await buildShow(services);
  for (const localDate of ['2026-12-18', '2026-12-25', '2027-01-01']) {
    await buildCheckIn(services, { show, localDate });
  }
  await writeSettings(services, { freeCheckInsUsed: 3 });
  await buildSession(services, { show, poseCount: 2 });
  await renderApp(services);
  await pressButton('Review & save');
  await pressButton('Save');
});

test('Start opens the paywall after 4 saved check-ins', async () => {
  await pressButton('Start check-in');

  expect(screen.getByText(PAYWALL_REASON)).toBeOnTheScreen();
});

test('deleting a check-in does not return a free one', async () => {
  await pressButton('Last check-in');
  await pressButton('Delete check-in');
  await pressButton('Delete');

  await pressButton('Start check-in');

  expect(screen.getByText(PAYWALL_REASON)).toBeOnTheScreen();
});

test('a purchase continues to Check-in setup', async () => {
  await pressButton('Start check-in');

  await pressButton('Subscribe · $4.99 a month');

  expect(screen.getByRole('heading', { name: 'Check-in setup' })).toBeOnTheScreen();
});
