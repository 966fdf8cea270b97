const DATE_GLOB = '[0-9][0-9][0-9][0-9]-[0-9][0-9]-[0-9][0-9]';
const TIME_GLOB = '[0-9][0-9]:[0-9][0-9]';
const UNSAFE_ID_GLOB = '*[^0-9A-Za-z_-]*';

/** Writes a consistent copy of the database to a path that must not exist. */
export async function writeSnapshot(database, path) {
  await database.runStatement('VACUUM INTO ?', [path]);
}

/** Returns { showCount, checkInCount, photoCount, measurementCount, latestDate }. */
export function getLibrarySummary(database) {
  return database.queryRow(
    `SELECT
       (SELECT COUNT(*) FROM shows) AS showCount,
       (SELECT COUNT(*) FROM checkIns WHERE status = 'saved') AS checkInCount,
       (SELECT COUNT(*) FROM photos) AS photoCount,
       (SELECT COUNT(*) FROM measurements) AS measurementCount,
       (SELECT MAX(localDate) FROM checkIns WHERE status = 'saved') AS latestDate`,
  );
}

/** Returns the id, slot and stored paths of every photo. */
export function listPhotoFiles(database) {
  return database.queryRows(
    'SELECT id, checkInId, poseId, slotIndex, isKeeper, fileUri, thumbnailUri, cutoutUri FROM photos',
  );
}

/** Returns an id, date or time that is not safe as part of a file name, or null. */
export async function findUnsafeNamePart(database) {
  const row = await database.queryRow(
    `SELECT localDate AS value FROM checkIns WHERE localDate NOT GLOB ?1
     UNION ALL SELECT localTime FROM checkIns WHERE localTime NOT GLOB ?2
     UNION ALL SELECT id FROM checkIns WHERE id GLOB ?3
     UNION ALL SELECT id FROM photos WHERE id GLOB ?3
     UNION ALL SELECT id FROM poseTemplates WHERE id GLOB ?3
     UNION ALL SELECT id FROM shows WHERE id GLOB ?3`,
    [DATE_GLOB, TIME_GLOB, UNSAFE_ID_GLOB],
  );
  return row && row.value;
}

/** Call before migrating, which would turn any other SQLite file into an empty library. */
export async function assertAppSchema(database) {
  const { user_version: version } = await database.queryRow('PRAGMA user_version');
  if (version < 1) {
    throw new Error(`The database has user_version ${version}; expected at least 1`);
  }
  // A trigger could rewrite a stored path after it has been validated.
  const trigger = await database.queryRow("SELECT name FROM sqlite_master WHERE type = 'trigger'");
  if (trigger) {
    throw new Error(`The database has the unexpected trigger ${trigger.name}`);
  }
}

/** Throws unless the file structure, constraints, foreign keys and JSON columns are valid. */
export async function assertIntegrity(database) {
  const { integrity_check: result } = await database.queryRow('PRAGMA integrity_check');
  if (result !== 'ok') {
    throw new Error(`PRAGMA integrity_check returned ${result}`);
  }
  const violation = await database.queryRow('PRAGMA foreign_key_check');
  if (violation) {
    throw new Error(`Row ${violation.rowid} of ${violation.table} violates a foreign key`);
  }
  const invalidRow = await database.queryRow(
    `SELECT id FROM photos WHERE NOT json_valid(COALESCE(alignTransform, 0)) OR NOT json_valid(COALESCE(landmarks, 0))
     UNION ALL SELECT id FROM checkIns WHERE NOT json_valid(COALESCE(slots, 0))`,
  );
  if (invalidRow) {
    throw new Error(`Row ${invalidRow.id} has a column with invalid JSON`);
  }
}
