import { screen } from '@testing-library/react-native';
import { openTab, pickDate, pressButton, renderApp, typeText } from '../support/app';
import { buildShow } from '../support/builders';
import { createTestServices } from '../support/services';

beforeEach(async () => {
  const services = await createTestServices();
  await buildShow(services);
  await renderApp(services);
  await openTab('Numbers');
});

async function logWeight(dayLabel, text) {
  await pressButton('Log');
  await pressButton('Date');
  await pickDate(dayLabel);
  await typeText('Weight in kg', text);
  await pressButton('Save');
}

test('80.0 on day 1 and 79.2 on day 8 show −0.8', async () => {
  await logWeight('Jan 1, 2027', '80.0');
  await logWeight('Jan 8, 2027', '79.2');

  expect(screen.getByRole('button', { name: 'Fri, Jan 8' })).toHaveTextContent(/79\.2−0\.8$/);
});

test('a single entry shows a dash', async () => {
  await logWeight('Jan 8, 2027', '80');

  expect(screen.getByLabelText('Fri, Jan 8, 80.0 kg, weekly change —')).toBeOnTheScreen();
});
