import { openDatabaseAsync } from 'expo-sqlite';
import { getFileName } from '../domain/paths';

export function createSqlite() {
  return {
    /** Returns a connection with execAsync, runAsync, getAllAsync, isInTransactionAsync and closeAsync. */
    openConnection(uri) {
      const fileName = getFileName(uri);
      const directoryUri = uri.slice(0, -fileName.length);
      // A cached connection would refer to the old file after a restore.
      return openDatabaseAsync(fileName, { useNewConnection: true }, directoryUri);
    },
  };
}
