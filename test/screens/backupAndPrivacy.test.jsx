import { screen } from '@testing-library/react-native';
import { DATABASE_PATH } from '../../src/constants/storagePaths';
import { DEFAULT_COACH_LINK, writeCoachLink } from '../../src/lib/coach/coachLink';
import { readSettings, writeSettings } from '../../src/lib/settings/settings';
import { throwIfAborted, waitForAbort } from '../../src/utils/async';
import {
  buildLibrary,
  editManifest,
  replaceEntries,
  restoreBackup,
  writeBackup,
} from '../lib/backup/backupDriver';
import {
  advanceTime,
  emitEvent,
  openTab,
  pressButton,
  renderApp,
  toggleSwitch,
} from '../support/app';
import { buildCheckIn } from '../support/builders';
import { listImageUris, TODAY } from '../support/services';

let services;
let show;
let checkIn;

/** Presses a button that starts a task with a progress dialog. */
async function startTask(buttonName) {
  await pressButton(buttonName);
  await advanceTime(100);
}

async function renderSettings() {
  await renderApp(services);
  await openTab('Settings');
}

beforeEach(async () => {
  ({ services, show, checkIn } = await buildLibrary());
});

test('a backup clears the reminder that Home shows for four check-ins', async () => {
  for (const localDate of ['2026-12-11', '2026-12-18', '2026-12-25']) {
    await buildCheckIn(services, { show, localDate });
  }
  await renderApp(services);

  await pressButton('Back up');
  await startTask('Pick a place');

  expect(screen.getByText('Backup saved and checked.')).toBeOnTheScreen();
  expect(screen.queryByText('Time for a backup')).toBeNull();
});

test('a backup keeps the screen awake until it is cancelled', async () => {
  jest.spyOn(services.archive, 'createZip').mockImplementation(async (_uris, _uri, { signal }) => {
    await waitForAbort(signal);
    throwIfAborted(signal);
  });
  await renderSettings();
  await pressButton(/^Back up/);
  await startTask('Pick a place');
  expect(services.keepAwake.tags.size).toBe(1);

  await pressButton('Cancel');

  expect(services.keepAwake.tags.size).toBe(0);
  expect(screen.getByText('No backup yet')).toBeOnTheScreen();
});

test('the restore confirmation compares both sides and states what would be lost', async () => {
  const zipBytes = replaceEntries(await writeBackup(services), {
    [`${checkIn.photos[0].id}.jpg`]: null,
  });
  services.backupPicker.addFile('backup.zip', zipBytes);
  await buildCheckIn(services, { show, localDate: TODAY });
  await writeCoachLink(services, { ...DEFAULT_COACH_LINK, pendingCheckInIds: [checkIn.id] });
  await renderSettings();

  await startTask(/^Restore, /);

  expect(
    screen.getByText('1 show 2 check-ins 4 photos 1 number Up to Jan 8, 2027'),
  ).toBeOnTheScreen();
  expect(
    screen.getByText('1 show 1 check-in 1 photo 1 number Up to Jan 1, 2027'),
  ).toBeOnTheScreen();
  expect(screen.getByText(/^The backup is missing 1 photo/)).toBeOnTheScreen();
  expect(screen.getByText(/^1 check-in waiting for your coach/)).toBeOnTheScreen();
});

test('a database from a newer version asks for an update and offers Restore', async () => {
  await services.database.runTransaction((transaction) =>
    transaction.runScript('PRAGMA user_version = 99'),
  );

  await renderApp(services);

  expect(screen.getByText('Update Quarter Turn')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Restore a backup' })).toBeOnTheScreen();
});

describe('with a corrupted database', () => {
  let zipBytes;

  beforeEach(async () => {
    zipBytes = await writeBackup(services);
    await buildCheckIn(services, { show, localDate: TODAY });
    await services.files.writeText(services.files.getDocumentUri(DATABASE_PATH), 'corrupted');
  });

  test('a refused backup is explained', async () => {
    services.backupPicker.addFile('backup.zip', editManifest(zipBytes, { formatVersion: 2 }));
    await renderApp(services);

    await startTask('Restore a backup');

    expect(screen.getByText(/^This backup is from a newer version/)).toBeOnTheScreen();
  });

  test('photos taken after the backup can be saved to the device after a restore', async () => {
    await renderApp(services);
    await startTask('Restore a backup');
    await startTask('Replace');

    await openTab('Settings');
    await pressButton(/^Recovered photos, 2 photos/);
    await startTask('Save to device');

    expect(services.mediaLibrary.savedFiles).toHaveLength(2);
  });

  test('deleting the recovered photos leaves only the restored images', async () => {
    await restoreBackup(services, zipBytes, { shouldRecoverPhotos: true });
    await renderSettings();

    await pressButton(/^Recovered photos/);
    await pressButton('Delete photos');
    await pressButton('Delete');

    expect(listImageUris(services)).toHaveLength(4);
  });
});

test('the app lock cannot be turned on without a passcode', async () => {
  services.appLock.hasPasscode = false;
  await renderSettings();

  await toggleSwitch(/^App lock/);

  expect(screen.getByText('Set a passcode on your phone first.')).toBeOnTheScreen();
  expect((await readSettings(services)).isAppLockEnabled).toBe(false);
});

test('a locked app hides its screens until Unlock succeeds', async () => {
  await writeSettings(services, { isAppLockEnabled: true });
  await renderApp(services);
  await emitEvent(() => services.system.setAppState('background'));
  expect(screen.queryByText('Spring Classic')).toBeNull();

  await pressButton('Unlock');

  expect(screen.getByText('Spring Classic')).toBeOnTheScreen();
});
