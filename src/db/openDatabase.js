import { createDatabase } from './database';
import { migrateDatabase } from './migrations';

/** Opens or creates the database file at uri and migrates it to DATABASE_VERSION. */
export async function openDatabase(sqlite, uri) {
  const database = createDatabase(await sqlite.openConnection(uri));
  try {
    await database.runScript('PRAGMA foreign_keys = ON');
    await migrateDatabase(database);
    return database;
  } catch (error) {
    await database.closeConnection();
    throw error;
  }
}
