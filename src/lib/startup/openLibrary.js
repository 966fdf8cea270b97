import { DATABASE_PATH, LIBRARY_DIRECTORY } from '../../constants/storagePaths';
import { openDatabase } from '../../db/openDatabase';
import { listShows } from '../../db/showRepository';
import { readSettings, writeSettings } from '../settings/settings';

/** Returns the open database and the stored settings. A read error rejects before any write. */
export async function openLibrary(services) {
  const { files, sqlite } = services;
  const settings = await readSettings(services);
  await files.createDirectory(files.getDocumentUri(LIBRARY_DIRECTORY));
  const database = await openDatabase(sqlite, files.getDocumentUri(DATABASE_PATH));
  try {
    const shows = await listShows(database);
    const hasCompletedFirstRun = settings.hasCompletedFirstRun || shows.length > 0;
    if (hasCompletedFirstRun && !settings.hasCompletedFirstRun) {
      await writeSettings(services, { hasCompletedFirstRun }).catch(services.logger.logError);
    }
    return { database, settings: { ...settings, hasCompletedFirstRun } };
  } catch (error) {
    await database.closeConnection();
    throw error;
  }
}
