import { createFilter } from './statements';

/** Stores the only value of its metric and date. An existing row keeps its id and showId. */
export async function upsertMeasurement(database, { id, showId, date, metric, value, unit }) {
  await database.runStatement(
    `INSERT INTO measurements (id, showId, date, metric, value, unit) VALUES (?, ?, ?, ?, ?, ?)
     ON CONFLICT (metric, date) DO UPDATE SET value = excluded.value, unit = excluded.unit`,
    [id, showId, date, metric, value, unit],
  );
}

/** Deletes the value of metric on date or, without date, all of its values. */
export async function deleteMeasurements(database, { metric, date }) {
  const filter = createFilter({ 'metric = ?': metric, 'date = ?': date });
  await database.runStatement(`DELETE FROM measurements WHERE ${filter.sql}`, filter.parameters);
}

export function listMeasurementsOnDate(database, date) {
  return database.queryRows('SELECT * FROM measurements WHERE date = ?', [date]);
}

/** Returns { date, value, unit } entries of one metric, latest first. Dates are inclusive. */
export function listMetricEntries(database, { metric, fromDate, toDate, limit = -1, offset = 0 }) {
  const filter = createFilter({ 'metric = ?': metric, 'date >= ?': fromDate, 'date <= ?': toDate });
  return database.queryRows(
    `SELECT date, value, unit FROM measurements WHERE ${filter.sql}
     ORDER BY date DESC LIMIT ? OFFSET ?`,
    [...filter.parameters, limit, offset],
  );
}
