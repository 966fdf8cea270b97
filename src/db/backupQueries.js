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
