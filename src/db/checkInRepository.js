import { getWeekNumber } from '../domain/prep';
import { createFilter, insertRow, updateRow } from './statements';

/** The show and the same day's weight, which every check-in and keeper is displayed with. */
export const CHECK_IN_CONTEXT_COLUMNS = `
  shows.name AS showName, shows.division, shows.showDate, shows.prepStartDate,
  weights.value AS weightValue, weights.unit AS weightUnit`;

export const CHECK_IN_CONTEXT_JOINS = `
  CROSS JOIN shows ON shows.id = checkIns.showId
  LEFT JOIN measurements AS weights ON weights.metric = 'weight' AND weights.date = checkIns.localDate`;

const SELECT_CHECK_INS = `SELECT checkIns.*, ${CHECK_IN_CONTEXT_COLUMNS} FROM checkIns ${CHECK_IN_CONTEXT_JOINS}`;

/** Replaces CHECK_IN_CONTEXT_COLUMNS in row with show, weight and weekNumber. */
export function parseCheckInContext(row) {
  const { showName, division, showDate, prepStartDate, weightValue, weightUnit, ...fields } = row;
  return {
    ...fields,
    show: { id: row.showId, name: showName, division, showDate, prepStartDate },
    weight: weightValue === null ? null : { value: weightValue, unit: weightUnit },
    weekNumber: getWeekNumber(prepStartDate, row.localDate),
  };
}

function parseCheckIn(row) {
  return row && { ...parseCheckInContext(row), slots: JSON.parse(row.slots) };
}

export function insertCheckIn(database, checkIn) {
  return insertRow(database, 'checkIns', checkIn);
}

export function updateCheckIn(database, checkInId, changes) {
  return updateRow(database, 'checkIns', checkInId, changes);
}

export async function deleteCheckIn(database, checkInId) {
  await database.runStatement('DELETE FROM checkIns WHERE id = ?', [checkInId]);
}

export async function getCheckIn(database, checkInId) {
  return parseCheckIn(
    await database.queryRow(`${SELECT_CHECK_INS} WHERE checkIns.id = ?`, [checkInId]),
  );
}

/** Returns the check-in that is in progress or abandoned, or null. */
export async function getUnfinishedCheckIn(database) {
  return parseCheckIn(
    await database.queryRow(
      `${SELECT_CHECK_INS} WHERE status IN ('inProgress', 'abandoned') LIMIT 1`,
    ),
  );
}

/** Returns saved check-ins, latest first. Every option is optional. */
export async function listSavedCheckIns(database, { showId, localDate, limit = -1, offset = 0 }) {
  const filter = createFilter({
    'status = ?': 'saved',
    'checkIns.showId = ?': showId,
    'localDate = ?': localDate,
  });
  const rows = await database.queryRows(
    `${SELECT_CHECK_INS} WHERE ${filter.sql}
     ORDER BY localDate DESC, checkIns.date DESC, checkIns.id DESC LIMIT ? OFFSET ?`,
    [...filter.parameters, limit, offset],
  );
  return rows.map(parseCheckIn);
}

/** Counts saved check-ins, optionally of one show or saved after the ISO instant savedAfter. */
export async function countSavedCheckIns(database, { showId, savedAfter } = {}) {
  const filter = createFilter({
    'status = ?': 'saved',
    'showId = ?': showId,
    'savedAt > ?': savedAfter,
  });
  const row = await database.queryRow(
    `SELECT COUNT(*) AS rowCount FROM checkIns WHERE ${filter.sql}`,
    filter.parameters,
  );
  return row.rowCount;
}
