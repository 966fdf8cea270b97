import { screen } from '@testing-library/react-native';
import { openTab, pressButton, renderApp, restartApp } from '../support/app';
import { buildCheckIn, buildShow } from '../support/builders';
import { createTestServices, listImageUris } from '../support/services';

let services;

beforeEach(async () => {
  services = await createTestServices();
  const show = await buildShow(services);
  for (const localDate of ['2026-12-18', '2026-12-25', '2027-01-01']) {
    await buildCheckIn(services, { show, localDate });
  }
  await renderApp(services);
  await openTab('Library');
  await openTab('Shows');
  await pressButton('Spring Classic');
  await pressButton('Delete show');
});

test('the confirmation gives the check-in and photo counts', () => {
  expect(screen.getByText(/This deletes 3 check-ins and 6 photos/)).toBeOnTheScreen();
});

test('the photos of a deleted show are gone from the Library', async () => {
  await pressButton('Delete');

  await openTab('Library');

  expect(screen.queryAllByRole('button', { name: 'Front photo' })).toEqual([]);
  expect(screen.getByText('No check-ins yet')).toBeOnTheScreen();
});

test('a deleted show leaves none of its files', async () => {
  await pressButton('Delete');

  expect(listImageUris(services)).toEqual([]);
});

test('first run does not repeat after the last show is deleted', async () => {
  await pressButton('Delete');

  await restartApp(services);

  expect(screen.getByRole('button', { name: 'Create a show' })).toBeOnTheScreen();
});
