import { screen } from '@testing-library/react-native';
import { listKeepers } from '../../src/db/keeperQueries';
import { openTab, pressButton, selectOption, toggleSwitch } from '../support/app';
import { buildShow } from '../support/builders';
import { renderSetup, shootPose } from '../support/capture';
import { createTestServices, reopenDatabase } from '../support/services';

let services;

beforeEach(async () => {
  services = await createTestServices();
  await buildShow(services);
  await renderSetup(services);
  await toggleSwitch('Burst');
  await pressButton('Begin');
  await shootPose(services);
  await shootPose(services);
});

test('the review shows 3 shots per pose', () => {
  expect(screen.getAllByRole('radio', { name: /^Front, shot/ })).toHaveLength(3);
  expect(screen.getAllByRole('radio', { name: /^Back, shot/ })).toHaveLength(3);
});

test('only the chosen keeper appears in the Library', async () => {
  await selectOption('Front, shot 2');
  await pressButton('Save');

  await openTab('Library');

  const { database } = await reopenDatabase(services);
  expect(screen.getAllByRole('button', { name: 'Front photo' })).toHaveLength(1);
  expect(await listKeepers(database, { poseId: 'front' })).toMatchObject([{ burstIndex: 1 }]);
});
