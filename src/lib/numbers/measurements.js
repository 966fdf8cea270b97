import { deleteCustomMetric, insertCustomMetric } from '../../db/customMetricRepository';
import { deleteMeasurements, upsertMeasurement } from '../../db/measurementRepository';
import { getActiveShow } from '../../db/showRepository';

/** Applies { metric, value, unit } changes to one date. A null value deletes the measurement. */
export async function applyMeasurementChanges(
  transaction,
  ids,
  { showId, date, measurementChanges },
) {
  for (const change of measurementChanges) {
    if (change.value === null) {
      await deleteMeasurements(transaction, { metric: change.metric, date });
    } else {
      await upsertMeasurement(transaction, { ...change, id: ids.createId(), showId, date });
    }
  }
}

export function logMeasurements({ database, ids }, { date, measurementChanges }) {
  return database.runTransaction(async (transaction) => {
    const activeShow = await getActiveShow(transaction);
    const showId = activeShow?.id ?? null;
    await applyMeasurementChanges(transaction, ids, { showId, date, measurementChanges });
  });
}

export function createCustomMetric({ database, ids }, { name, kind }) {
  return insertCustomMetric(database, { id: ids.createId(), name, kind });
}

export function removeCustomMetric({ database }, metricId) {
  return database.runTransaction(async (transaction) => {
    await deleteMeasurements(transaction, { metric: metricId });
    await deleteCustomMetric(transaction, metricId);
  });
}
