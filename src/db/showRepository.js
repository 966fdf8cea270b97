import { insertRow, updateRow } from './statements';

function parseShow(row) {
  return row && { ...row, isActive: Boolean(row.isActive), archived: Boolean(row.archived) };
}

export function insertShow(database, show) {
  return insertRow(database, 'shows', show);
}

export function updateShow(database, showId, changes) {
  return updateRow(database, 'shows', showId, changes);
}

export async function deleteShow(database, showId) {
  await database.runStatement('DELETE FROM shows WHERE id = ?', [showId]);
}

export async function getShow(database, showId) {
  return parseShow(await database.queryRow('SELECT * FROM shows WHERE id = ?', [showId]));
}

export async function getActiveShow(database) {
  return parseShow(await database.queryRow('SELECT * FROM shows WHERE isActive = 1'));
}

/** Returns every show, archived ones included, latest first. */
export async function listShows(database) {
  const rows = await database.queryRows(
    'SELECT * FROM shows ORDER BY COALESCE(showDate, prepStartDate) DESC, createdAt DESC',
  );
  return rows.map(parseShow);
}

export async function setActiveShow(transaction, showId) {
  await transaction.runStatement('UPDATE shows SET isActive = 0 WHERE isActive = 1');
  await updateShow(transaction, showId, { isActive: true, archived: false });
}

/** Activates the newest unarchived show when no show is active. */
export async function ensureActiveShow(transaction) {
  await transaction.runStatement(
    `UPDATE shows SET isActive = 1
     WHERE NOT EXISTS (SELECT 1 FROM shows WHERE isActive = 1)
       AND id = (SELECT id FROM shows WHERE archived = 0 ORDER BY createdAt DESC, rowid DESC LIMIT 1)`,
  );
}
