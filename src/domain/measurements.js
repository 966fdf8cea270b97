import { addDays } from './dates';
import { convertValue, getDisplayUnit } from './units';

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const MINUS_SIGN = '\u2212';

// Ordered by distance from 7 days, with the older day first in a tie.
const BASELINE_DAY_OFFSETS = [7, 8, 6, 9, 5, 10, 4];

/** The number of days of history that a weekly change can depend on. */
export const WEEKLY_CHANGE_LOOKBACK_DAYS = Math.max(...BASELINE_DAY_OFFSETS);

/** The decimal keypad of an Arabic or Persian phone types that script's digits and separator. */
function normalizeDigits(text) {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => digit.charCodeAt(0) % 16)
    .replace('\u066b', '.');
}

/** Parses an unsigned number with a decimal point or comma. Returns null for any other text. */
export function parseDecimal(text) {
  const trimmedText = normalizeDigits(text).trim();
  return DECIMAL_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : null;
}

function countTenths(value) {
  return Math.round(value * 10);
}

/** Subtracts the values as displayed, so that the result agrees with the numbers on screen. */
export function subtractDisplayedValues(value, baselineValue) {
  return (countTenths(value) - countTenths(baselineValue)) / 10;
}

/** Adds weeklyChange, a number or null, to each { date, value } entry. All share one unit. */
export function addWeeklyChanges(entries) {
  const valuesByDate = mapValuesByDate(entries);
  return entries.map((entry) => ({
    ...entry,
    weeklyChange: findWeeklyChange(entry, valuesByDate),
  }));
}

function mapValuesByDate(entries) {
  return new Map(entries.map((entry) => [entry.date, entry.value]));
}

function findWeeklyChange(entry, valuesByDate) {
  for (const dayOffset of BASELINE_DAY_OFFSETS) {
    const baselineValue = valuesByDate.get(addDays(entry.date, -dayOffset));
    if (baselineValue !== undefined) {
      return subtractDisplayedValues(entry.value, baselineValue);
    }
  }
  return null;
}

/** Returns the weekly change of the latest entry, or null without an entry 4 to 10 days before it. */
export function getWeeklyChange(entries) {
  if (entries.length === 0) {
    return null;
  }
  const latestEntry = entries.reduce((latest, entry) =>
    entry.date > latest.date ? entry : latest,
  );
  return findWeeklyChange(latestEntry, mapValuesByDate(entries));
}

/** Returns "88.6". */
export function formatValue(value) {
  return (countTenths(value) / 10).toFixed(1);
}

/** Returns "−0.8", "+0.3" or "0.0"; an em dash for null. */
export function formatChange(change) {
  if (change === null) {
    return '—';
  }
  const magnitude = formatValue(Math.abs(change));
  if (Number(magnitude) === 0) {
    return magnitude;
  }
  return `${change < 0 ? MINUS_SIGN : '+'}${magnitude}`;
}

/** Returns a { value, unit } weight as "88.6 kg" in units; null for a null weight. */
export function formatWeight(weight, units) {
  if (!weight) {
    return null;
  }
  const unit = getDisplayUnit('mass', units);
  return `${formatValue(convertValue(weight.value, weight.unit, unit))} ${unit}`;
}
