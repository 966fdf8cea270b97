import { listMetricEntries, listSampledEntries } from '../../db/measurementRepository';
import { addMovingAverages, AVERAGE_WINDOW_DAYS } from '../../domain/chart';
import { addDays, countDays } from '../../domain/dates';
import {
  addWeeklyChanges,
  getWeeklyChange,
  WEEKLY_CHANGE_LOOKBACK_DAYS,
} from '../../domain/measurements';
import { convertMeasurement, convertMetricValue, convertValue } from '../../domain/units';

const SUMMARY_DAY_COUNT = 56;
const MAX_UNSAMPLED_DAY_COUNT = 366;
// About one sample per layout point of the chart's width.
const CHART_SAMPLE_COUNT = 250;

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

async function listDailyPoints(database, { metric, unit, fromDate }) {
  const windowStartDate = addDays(fromDate, -AVERAGE_WINDOW_DAYS);
  const entries = await listConvertedEntries(database, { metric, unit, fromDate: windowStartDate });
  return addMovingAverages(entries.reverse()).filter((point) => point.date >= fromDate);
}

async function listSampledPoints(database, { unit, ...options }) {
  const entries = await listSampledEntries(database, {
    ...options,
    windowDays: AVERAGE_WINDOW_DAYS,
  });
  return entries.map((entry) => ({
    date: entry.date,
    value: convertValue(entry.value, entry.unit, unit),
    average: convertMetricValue(entry.metricAverage, unit),
  }));
}

/**
 * Returns { date, value, average } points in unit, oldest first. fromDate may be null.
 * A series longer than a year is sampled, so that its cost does not grow with the career.
 */
export async function listChartPoints({ database }, { metric, unit, fromDate }) {
  const options = { metric, fromDate, limit: 1 };
  const [firstEntry] = await listMetricEntries(database, { ...options, isOldestFirst: true });
  const [lastEntry] = await listMetricEntries(database, options);
  if (!firstEntry || !lastEntry) {
    return [];
  }
  const firstDate = firstEntry.date;
  const lastDate = lastEntry.date;
  const dayCount = countDays(firstDate, lastDate);
  if (dayCount <= MAX_UNSAMPLED_DAY_COUNT) {
    return listDailyPoints(database, { metric, unit, fromDate: firstDate });
  }
  const intervalDays = Math.ceil(dayCount / CHART_SAMPLE_COUNT);
  return listSampledPoints(database, { metric, unit, firstDate, lastDate, intervalDays });
}

/** Returns the latest entry with its weeklyChange and recent `points`, or null without entries. */
export async function getMetricSummary({ database }, { metric, unit }) {
  const [latestEntry] = await listConvertedEntries(database, { metric, unit, limit: 1 });
  if (!latestEntry) {
    return null;
  }
  const fromDate = addDays(latestEntry.date, -SUMMARY_DAY_COUNT);
  const points = await listDailyPoints(database, { metric, unit, fromDate });
  return { ...latestEntry, weeklyChange: getWeeklyChange(points), points };
}
