import { openLibrary } from '../../../src/lib/startup/openLibrary';
import { createTestServices } from '../../support/services';
import { buildLibrary, hashDocuments } from '../backup/backupDriver';

const LIBRARY_URI = 'file:///documents/library';
const DATABASE_URI = `${LIBRARY_URI}/library.db`;

let services;

beforeEach(async () => {
  ({ services } = await buildLibrary());
});

test('an empty installation is a first run', async () => {
  const { settings } = await openLibrary(await createTestServices());

  expect(settings.hasCompletedFirstRun).toBe(false);
});

test('a library with a show is not a first run, even without the stored flag', async () => {
  const { settings } = await openLibrary(services);

  expect(settings.hasCompletedFirstRun).toBe(true);
});

test('the library is excluded from cloud backup', () => {
  expect(services.cloudBackup.excludedUris).toContain(LIBRARY_URI);
});

test('a failed exclusion is logged and does not prevent start-up', async () => {
  services.cloudBackup.shouldFail = true;

  await openLibrary(services);

  expect(services.logger.errors).toHaveLength(1);
});

test.each([
  ['corrupted', 'not a database', () => services.files.writeText(DATABASE_URI, 'x'.repeat(200))],
  ['empty', 'missing or empty', () => services.files.writeText(DATABASE_URI, '')],
  ['missing', 'missing or empty', () => services.files.deleteFile(DATABASE_URI)],
  [
    'newer',
    'user_version 99',
    () =>
      services.database.runTransaction((transaction) =>
        transaction.runScript('PRAGMA user_version = 99'),
      ),
  ],
])(
  'a database that is %s rejects and changes no file',
  async (_description, message, alterDatabase) => {
    await alterDatabase();
    const expectedHashes = hashDocuments(services);

    await expect(openLibrary(services)).rejects.toThrow(message);

    expect(hashDocuments(services)).toEqual(expectedHashes);
  },
);

test('a failed read of the key-value store is not a first run', async () => {
  jest.spyOn(services.keyValueStore, 'readValue').mockRejectedValue(new Error('EIO'));

  await expect(openLibrary(services)).rejects.toThrow('EIO');
});

test('a coach link with invalid JSON opens as disconnected', async () => {
  await services.files.writeText('file:///preferences/coachLink', '{"method":');

  const { coachLink } = await openLibrary(services);

  expect(coachLink.folderState).toBe('disconnected');
});

test('settings with invalid JSON open the library behind the app lock', async () => {
  await services.files.writeText('file:///preferences/settings', '{"units":');

  const { settings } = await openLibrary(services);

  expect(settings).toMatchObject({ hasCompletedFirstRun: true, isAppLockEnabled: true });
});

test('a library that was moved aside returns when its replacement is gone', async () => {
  const expectedHashes = hashDocuments(services);
  await services.files.moveDirectory(LIBRARY_URI, 'file:///documents/library-replaced');

  await openLibrary(services);

  expect(hashDocuments(services)).toEqual(expectedHashes);
});
