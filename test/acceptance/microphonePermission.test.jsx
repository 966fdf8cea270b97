import { screen } from '@testing-library/react-native';
import { pressButton, selectOption } from '../support/app';
import { buildShow } from '../support/builders';
import { renderSetup } from '../support/capture';
import { createTestServices } from '../support/services';

let services;

beforeEach(async () => {
  services = await createTestServices();
  services.speech.isPermissionGranted = false;
  await buildShow(services, { plan: { trigger: 'stillness' } });
  await renderSetup(services);
  await selectOption('Voice');
  await pressButton('Begin');
});

test('a refused microphone offers system settings', async () => {
  await pressButton('Open Settings');

  expect(services.system.settingsOpenCount).toBe(1);
});

test('a refused microphone offers timer mode, which begins without it', async () => {
  await pressButton('Use timer');
  await pressButton('Begin');

  expect(screen.getByText('Get set')).toBeOnTheScreen();
});
