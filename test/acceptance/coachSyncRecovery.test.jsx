import { screen } from '@testing-library/react-native';
import { readCoachLink } from '../../src/lib/coach/coachLink';
import { buildFolderLink, listPackageNames } from '../store/coach/coachBuilders';
import { openTab, pressButton, renderApp } from '../support/app';
import { buildSession, buildShow, grantPremium } from '../support/builders';
import { createTestServices } from '../support/services';

jest.mock('../../src/lib/export/contactSheet', () => require('../lib/export/mockContactSheet'));

const FILE_NAMES = listPackageNames('2027-01-08_0900');

let services;

beforeEach(async () => {
  services = await createTestServices();
  await buildSession(services, { show: await buildShow(services), poseCount: 2 });
  await grantPremium(services);
  await buildFolderLink(services);
  await renderApp(services);
  await pressButton(/^Review/);
});

test('saving a session replaces a deleted coach folder and uploads to it', async () => {
  services.coachFolder.deleteFolder();

  await pressButton('Save');
  await openTab('Settings');
  await pressButton(/^Coach sharing/);

  expect(await readCoachLink(services)).toMatchObject({ folderId: 'folder-2', folderState: 'ok' });
  expect(services.coachFolder.listFileNames()).toEqual(FILE_NAMES);
  expect(screen.getByText('In folder')).toBeOnTheScreen();
});

test('saving a session replaces a coach folder whose access was revoked', async () => {
  services.coachFolder.revokeAccess();

  await pressButton('Save');

  expect(await readCoachLink(services)).toMatchObject({ folderId: 'folder-2', folderState: 'ok' });
  expect(services.coachFolder.listFileNames()).toEqual(FILE_NAMES);
});

test('Home asks to reconnect when the picked folder itself is lost', async () => {
  services.coachFolder.revokeParentAccess();

  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Reconnect' })).toBeOnTheScreen();
  expect((await readCoachLink(services)).pendingCheckInIds).toHaveLength(1);
});
