import { createHash } from 'node:crypto';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { sqlJsPromise } from '../../../dev/FakeSqlite';
import { createBackup } from '../../../src/lib/backup/createBackup';
import { commitRestore, stageRestore } from '../../../src/lib/backup/restore';
import { readSettings } from '../../../src/lib/settings/settings';
import { buildCheckIn, buildMeasurements, buildShow } from '../../support/builders';
import { createTestServices, reopenDatabase } from '../../support/services';

export function createTask(signal = new AbortController().signal) {
  return { signal, onProgress() {}, reportProgress() {} };
}

/** Returns test services whose sample images are a few bytes each, and all different. */
export async function createBackupServices() {
  const services = await createTestServices();
  const createBytes = async () => strToU8(services.ids.createId());
  const samples = {
    size: services.samples.size,
    readSample: createBytes,
    readThumbnail: createBytes,
  };
  return { ...services, samples };
}

/** Returns { services, show, checkIn } with two photos and one weight. */
export async function buildLibrary(showOverrides) {
  const services = await createBackupServices();
  const show = await buildShow(services, showOverrides);
  const checkIn = await buildCheckIn(services, { show });
  await buildMeasurements(services, { '2027-01-01': 60.4 });
  return { services, show, checkIn };
}

/** Returns the bytes of a new backup, which also becomes the file that backupPicker picks. */
export async function writeBackup(services, task = createTask()) {
  const { backupPicker, files } = services;
  const destination = await backupPicker.pickDestination();
  await createBackup(services, { settings: await readSettings(services), destination }, task);
  return files.getEntry((await backupPicker.pickFile()).uri);
}

export async function stageBackup(services, zipBytes, task = createTask()) {
  services.backupPicker.addFile('backup.zip', zipBytes);
  return stageRestore(services, await services.backupPicker.pickFile(), task);
}

/** Returns the services of the restarted app. */
export async function restoreBackup(services, zipBytes, { shouldRecoverPhotos = false } = {}) {
  await stageBackup(services, zipBytes);
  await commitRestore(services, { shouldRecoverPhotos });
  return reopenDatabase(services);
}

/** Returns a zip in which each entry of bytesByPath is replaced or, if null, removed. */
export function replaceEntries(zipBytes, bytesByPath) {
  const entries = Object.entries({ ...unzipSync(zipBytes), ...bytesByPath });
  return zipSync(Object.fromEntries(entries.filter(([, bytes]) => bytes)), { level: 0 });
}

export function editManifest(zipBytes, changes) {
  const manifest = JSON.parse(strFromU8(unzipSync(zipBytes)['manifest.json']));
  return replaceEntries(zipBytes, {
    'manifest.json': strToU8(JSON.stringify({ ...manifest, ...changes })),
  });
}

export async function editDatabase(zipBytes, sql) {
  const { Database } = await sqlJsPromise;
  const database = new Database(unzipSync(zipBytes)['library.db']);
  database.exec(sql);
  return replaceEntries(zipBytes, { 'library.db': database.export() });
}

/** Returns the rows of every table, by table name. */
export async function readRows({ database }) {
  const rowsByTable = {};
  for (const { name } of await database.queryRows(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
  )) {
    rowsByTable[name] = await database.queryRows(`SELECT * FROM ${name} ORDER BY 1`);
  }
  return rowsByTable;
}

export function hashFile({ files }, uri) {
  return createHash('sha1').update(files.getEntry(uri)).digest('hex');
}

/** Returns the hash of every file in the document directory, by URI. */
export function hashDocuments(
  services,
  uris = services.files.listUris(services.files.documentDirectoryUri),
) {
  return Object.fromEntries(uris.map((uri) => [uri, hashFile(services, uri)]));
}

export function listCachedUris({ files }) {
  return files.listUris(files.getCacheUri('').slice(0, -1));
}
