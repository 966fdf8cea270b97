/** Records paths, relative to the document directory, whose files are to be deleted after COMMIT. */
export async function insertFileDeletions(transaction, paths) {
  await transaction.runStatement(
    'INSERT OR IGNORE INTO fileDeletions (path) SELECT value FROM json_each(?)',
    [JSON.stringify(paths)],
  );
}

export async function listFileDeletions(database) {
  const rows = await database.queryRows('SELECT path FROM fileDeletions');
  return rows.map((row) => row.path);
}

export async function deleteFileDeletions(database, paths) {
  await database.runStatement(
    'DELETE FROM fileDeletions WHERE path IN (SELECT value FROM json_each(?))',
    [JSON.stringify(paths)],
  );
}
