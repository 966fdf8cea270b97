import { listMetricEntries } from '../../db/measurementRepository';
import { addMovingAverages, AVERAGE_WINDOW_DAYS } from '../../domain/chart';
import { addDays } from '../../domain/dates';
import {
  addWeeklyChanges,
  getWeeklyChange,
  WEEKLY_CHANGE_LOOKBACK_DAYS,
} from '../../domain/measurements';
import { convertMeasurement } from '../../domain/units';

const SUMMARY_DAY_COUNT = 56;

async function listConvertedEntries(database, { unit, ...options }) {
  const entries = await listMetricEntries(database, options);
  return entries.map((entry) => convertMeasurement(entry, unit));
}

/** Returns one page of { date, value, weeklyChange } rows in unit, latest first. */
export async function listTableRows({ database }, { metric, unit, limit, offset }) {
  // There is at most one entry per day, so the extra rows cover the last row's baseline.
  const extendedLimit = limit + WEEKLY_CHANGE_LOOKBACK_DAYS;
  const entries = await listConvertedEntries(database, {
    metric,
    unit,
    limit: extendedLimit,
    offset,
  });
  return addWeeklyChanges(entries).slice(0, limit);
}

/** Returns { date, value, average } points in unit, oldest first. fromDate may be null. */
export async function listChartPoints({ database }, { metric, unit, fromDate }) {
  const windowStartDate = fromDate && addDays(fromDate, -AVERAGE_WINDOW_DAYS);
  const entries = await listConvertedEntries(database, { metric, unit, fromDate: windowStartDate });
  return addMovingAverages(entries.reverse()).filter(
    (point) => !fromDate || point.date >= fromDate,
  );
}

/** Returns the latest entry with its weeklyChange and recent `points`, or null without entries. */
export async function getMetricSummary(services, { metric, unit }) {
  const [latestEntry] = await listConvertedEntries(services.database, { metric, unit, limit: 1 });
  if (!latestEntry) {
    return null;
  }
  const fromDate = addDays(latestEntry.date, -SUMMARY_DAY_COUNT);
  const points = await listChartPoints(services, { metric, unit, fromDate });
  return { ...latestEntry, weeklyChange: getWeeklyChange(points), points };
}
