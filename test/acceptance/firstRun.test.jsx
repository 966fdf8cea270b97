import { screen } from '@testing-library/react-native';
import {
  emitEvent,
  openTab,
  pickDate,
  pressButton,
  renderApp,
  restartApp,
  selectOption,
  typeText,
} from '../support/app';
import { createTestServices } from '../support/services';

let services;

beforeEach(async () => {
  services = await createTestServices();
  await renderApp(services);
  await pressButton('Get started');
  await selectOption('Bikini');
  await pressButton('Continue');
});

async function finishFirstRun({ units = 'kg and cm' } = {}) {
  await typeText('Show name', 'Spring Classic');
  await pressButton('Continue');
  await selectOption(units);
  await pressButton('Start my prep');
}

test('Home shows 12 weeks out for a Bikini show 84 days ahead', async () => {
  await pressButton('Show date');
  await pickDate('Apr 2, 2027', 3);

  await finishFirstRun();

  expect(screen.getByLabelText('12 weeks out')).toHaveTextContent('12 weeks out');
});

test('Home shows the week of prep for a show without a date', async () => {
  await finishFirstRun();

  expect(screen.getByText('Week 1')).toBeOnTheScreen();
  expect(screen.queryByRole('progressbar')).toBeNull();
});

test('the chosen units are stored', async () => {
  await finishFirstRun({ units: 'lb and in' });

  await restartApp(services);
  await openTab('Settings');

  expect(screen.getByText('lb and in')).toBeOnTheScreen();
});

test('a blank show name gets a message at the field', async () => {
  await typeText('Show name', '   ');

  await pressButton('Continue');

  expect(screen.getByRole('alert')).toHaveTextContent('Give your show or goal a name.');
});

test('the back button returns to the previous step with its choice kept', async () => {
  await emitEvent(() => services.system.pressBackButton());

  expect(screen.getByRole('radio', { name: 'Bikini' })).toBeChecked();
});
