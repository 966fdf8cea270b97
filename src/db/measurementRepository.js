import { convertValue } from '../domain/units';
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

/** Returns { date, value, unit } entries of one metric, latest first by default. Dates are inclusive. */
export function listMetricEntries(
  database,
  { metric, fromDate, toDate, isOldestFirst = false, limit = -1, offset = 0 },
) {
  const filter = createFilter({ 'metric = ?': metric, 'date >= ?': fromDate, 'date <= ?': toDate });
  return database.queryRows(
    `SELECT date, value, unit FROM measurements WHERE ${filter.sql}
     ORDER BY date ${isOldestFirst ? 'ASC' : 'DESC'} LIMIT ? OFFSET ?`,
    [...filter.parameters, limit, offset],
  );
}

/**
 * Returns the entries of firstDate and lastDate, and entries at least intervalDays apart between
 * them, oldest first. Each has metricAverage, the mean of its trailing windowDays in kg, cm or %.
 */
export function listSampledEntries(
  database,
  { metric, firstDate, lastDate, intervalDays, windowDays },
) {
  return database.queryRows(
    `WITH RECURSIVE samples (date) AS (
       VALUES (?3)
       UNION
       SELECT (SELECT MAX(date) FROM measurements
               WHERE metric = ?1 AND date <= MAX(?2, DATE(samples.date, ?4)))
       FROM samples
     )
     SELECT date, value, unit,
       (SELECT AVG(value * CASE unit WHEN 'lb' THEN ?6 WHEN 'in' THEN ?7 ELSE 1 END)
        FROM measurements
        WHERE metric = ?1 AND date > DATE(samples.date, ?5) AND date <= samples.date) AS metricAverage
     FROM samples CROSS JOIN measurements USING (date) WHERE metric = ?1 ORDER BY date`,
    [
      metric,
      firstDate,
      lastDate,
      `-${intervalDays} days`,
      `-${windowDays} days`,
      convertValue(1, 'lb', 'kg'),
      convertValue(1, 'in', 'cm'),
    ],
  );
}
