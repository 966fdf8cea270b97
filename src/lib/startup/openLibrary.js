import { DATABASE_PATH, LIBRARY_DIRECTORY, PHOTO_DIRECTORY } from '../../constants/storagePaths';
import { openDatabase } from '../../db/openDatabase';
import { listShows } from '../../db/showRepository';
import { finishRestore, switchToRestoredLibrary } from '../backup/restore';
import { readCoachLink } from '../coach/coachLink';
import { readSettings, writeSettings } from '../settings/settings';

/** SQLite would create an empty database in place of a lost one, which would look like a first run. */
async function assertDatabaseExists({ files }, databaseUri) {
  const hasDatabase =
    (await files.hasFile(databaseUri)) && (await files.getFileSize(databaseUri)) > 0;
  if (!hasDatabase && (await files.getDirectorySize(files.getDocumentUri(PHOTO_DIRECTORY))) > 0) {
    throw new Error(`${DATABASE_PATH} is missing or empty, but ${PHOTO_DIRECTORY} has files`);
  }
}

async function loadSettings(services) {
  const settings = await readSettings(services);
  const shows = await listShows(services.database);
  if (settings.hasCompletedFirstRun || shows.length === 0) {
    return settings;
  }
  // First run was interrupted between creating its show and storing the flag.
  await writeSettings(services, { hasCompletedFirstRun: true }).catch(services.logger.logError);
  return { ...settings, hasCompletedFirstRun: true };
}

/** Returns { database, settings, coachLink }. A read error rejects, and changes no stored data. */
export async function openLibrary(deviceServices) {
  const { cloudBackup, files, logger, sqlite } = deviceServices;
  const databaseUri = files.getDocumentUri(DATABASE_PATH);
  await switchToRestoredLibrary(deviceServices);
  const coachLink = await readCoachLink(deviceServices);
  await files.createDirectory(files.getDocumentUri(PHOTO_DIRECTORY));
  await cloudBackup
    .excludeDirectory(files.getDocumentUri(LIBRARY_DIRECTORY))
    .catch(logger.logError);
  await assertDatabaseExists(deviceServices, databaseUri);

  const database = await openDatabase(sqlite, databaseUri);
  const services = { ...deviceServices, database };
  try {
    await finishRestore(services);
    return { database, settings: await loadSettings(services), coachLink };
  } catch (error) {
    await database.closeConnection();
    throw error;
  }
}
