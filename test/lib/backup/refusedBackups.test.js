import { strToU8, unzipSync, zipSync } from 'fflate';
import { sqlJsPromise } from '../../../dev/FakeSqlite';
import {
  buildLibrary,
  createTask,
  editDatabase,
  editManifest,
  hashDocuments,
  listCachedUris,
  replaceEntries,
  stageBackup,
  writeBackup,
} from './backupDriver';

let services;
let zipBytes;

/** Expects the error code, an unchanged document directory and an empty cache. */
async function expectRefusal(bytes, code) {
  const expectedHashes = hashDocuments(services);

  await expect(stageBackup(services, bytes)).rejects.toMatchObject({ code });

  expect(hashDocuments(services)).toEqual(expectedHashes);
  expect(listCachedUris(services)).toEqual([]);
}

beforeEach(async () => {
  ({ services } = await buildLibrary());
  zipBytes = await writeBackup(services);
});

test.each([
  ['a text file', 'notZip', () => strToU8('meal plan')],
  ['a zip without a manifest', 'foreign', () => zipSync({ 'notes.txt': strToU8('hello') })],
  ['the manifest of another app', 'foreign', () => editManifest(zipBytes, { app: 'other' })],
  ['a newer formatVersion', 'newerVersion', () => editManifest(zipBytes, { formatVersion: 2 })],
  ['no formatVersion', 'damaged', () => editManifest(zipBytes, { formatVersion: undefined })],
  ['half a file', 'truncated', () => zipBytes.slice(0, zipBytes.length / 2)],
  ['no database', 'damaged', () => replaceEntries(zipBytes, { 'library.db': null })],
  [
    'text as the database',
    'damaged',
    () => replaceEntries(zipBytes, { 'library.db': strToU8('text') }),
  ],
  ['an escaping entry', 'unsafePath', () => replaceEntries(zipBytes, { '../a.jpg': strToU8('a') })],
])('refuses %s as %s', (_description, code, createFile) => expectRefusal(createFile(), code));

test.each([
  ['PRAGMA user_version = 99', 'newerVersion'],
  ['DROP TABLE customMetrics', 'damaged'],
  ['ALTER TABLE photos DROP COLUMN width', 'damaged'],
  ['DELETE FROM shows', 'damaged'],
  ["UPDATE shows SET division = 'unknown'", 'damaged'],
  ["UPDATE photos SET alignTransform = '{'", 'damaged'],
  ['CREATE TRIGGER extra AFTER DELETE ON shows BEGIN DELETE FROM photos; END', 'damaged'],
  ["UPDATE photos SET fileUri = 'library/photos/../library.db'", 'unsafePath'],
  ["UPDATE photos SET cutoutUri = '/a.png'", 'unsafePath'],
  ["INSERT INTO fileDeletions VALUES ('library/library.db')", 'unsafePath'],
  ["UPDATE photos SET id = '../' || id", 'unsafePath'],
  ["UPDATE checkIns SET localDate = '../../2027-01-01'", 'unsafePath'],
  ["UPDATE checkIns SET localTime = '/../a'", 'unsafePath'],
])('refuses a database after "%s" as %s', async (sql, code) => {
  await expectRefusal(await editDatabase(zipBytes, sql), code);
});

test('refuses a database with overwritten pages as damaged', async () => {
  const databaseBytes = unzipSync(zipBytes)['library.db'].fill(0xff, 8192, 40960);

  await expectRefusal(replaceEntries(zipBytes, { 'library.db': databaseBytes }), 'damaged');
});

test('refuses an unrelated SQLite file instead of migrating it to an empty library', async () => {
  const { Database } = await sqlJsPromise;
  const databaseBytes = new Database().run('CREATE TABLE recipes (name)').export();

  await expectRefusal(replaceEntries(zipBytes, { 'library.db': databaseBytes }), 'damaged');
});

test('refuses too little free space', async () => {
  services.files.freeBytes = 200e6;

  await expectRefusal(zipBytes, 'lowStorage');
});

test.each(['failed to write extracted file', 'write failed: ENOSPC (No space left on device)'])(
  'blames the storage for the zip error "%s"',
  async (message) => {
    jest.spyOn(services.archive, 'extractZip').mockRejectedValue(new Error(message));

    await expectRefusal(zipBytes, 'storageFailure');
  },
);

test.each(['database or disk is full', 'disk I/O error'])(
  'blames the storage for the SQLite error "%s"',
  async (message) => {
    jest.spyOn(services.sqlite, 'openConnection').mockRejectedValue(new Error(message));

    await expectRefusal(zipBytes, 'storageFailure');
  },
);

test('blames the storage for a photo that was extracted short without an error', async () => {
  jest.spyOn(services.files, 'writeBytes').mockImplementation(async (uri, bytes) => {
    services.files.setEntry(uri, uri.endsWith('.jpg') ? bytes.slice(0, -1) : bytes);
  });

  await expectRefusal(zipBytes, 'storageFailure');
});

test('a cancellation removes the staged files', async () => {
  const expectedHashes = hashDocuments(services);
  const controller = new AbortController();
  const task = { ...createTask(controller.signal), onProgress: () => controller.abort() };

  await expect(stageBackup(services, zipBytes, task)).rejects.toThrow('aborted');

  expect(hashDocuments(services)).toEqual(expectedHashes);
});
