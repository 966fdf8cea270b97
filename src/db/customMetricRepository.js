import { BUILT_IN_METRICS, CUSTOM_METRIC_RANGES } from '../data/metrics';
import { insertRow } from './statements';

export function insertCustomMetric(database, metric) {
  return insertRow(database, 'customMetrics', metric);
}

export async function deleteCustomMetric(database, metricId) {
  await database.runStatement('DELETE FROM customMetrics WHERE id = ?', [metricId]);
}

/** Returns the built-in metrics, followed by the custom ones in creation order. */
export async function listMetrics(database) {
  const rows = await database.queryRows('SELECT * FROM customMetrics ORDER BY rowid');
  const customMetrics = rows.map((row) => ({
    ...row,
    range: CUSTOM_METRIC_RANGES[row.kind],
    isCustom: true,
  }));
  return [...BUILT_IN_METRICS, ...customMetrics];
}
