import { countDays } from './dates';
import { clampNumber } from './numbers';
import { formatCount } from './text';

/** Returns null when showDate is null. */
export function getWeeksOut(showDate, currentDate) {
  if (!showDate) {
    return null;
  }
  // Math.ceil returns -0 for the six days after showDate.
  return Math.ceil(countDays(currentDate, showDate) / 7) || 0;
}

/** Returns "12 weeks out", "Show day" or "post-show"; null when showDate is null. */
export function formatCountdown(showDate, currentDate) {
  if (!showDate) {
    return null;
  }
  if (currentDate === showDate) {
    return 'Show day';
  }
  if (currentDate > showDate) {
    return 'post-show';
  }
  return `${formatCount(getWeeksOut(showDate, currentDate), 'week')} out`;
}

/** Returns the elapsed fraction of the prep, from 0 to 1. */
export function getPrepProgress(prepStartDate, showDate, currentDate) {
  if (prepStartDate >= showDate) {
    return currentDate >= showDate ? 1 : 0;
  }
  const fraction = countDays(prepStartDate, currentDate) / countDays(prepStartDate, showDate);
  return clampNumber(fraction, 0, 1);
}

/** Returns 1 for the first seven days of the prep, and less than 1 before prepStartDate. */
export function getWeekNumber(prepStartDate, date) {
  return Math.floor(countDays(prepStartDate, date) / 7) + 1;
}

/** Returns the countdown on a date or, for a show without showDate, the week of prep. */
export function formatPrepStage({ showDate, prepStartDate }, date) {
  if (showDate) {
    return formatCountdown(showDate, date);
  }
  return date < prepStartDate ? 'Before prep' : `Week ${getWeekNumber(prepStartDate, date)}`;
}

/** Abbreviates formatPrepStage to fit a small photo tile. */
export function formatShortPrepStage(show, date) {
  return formatPrepStage(show, date).replace(/ weeks? out$/, ' wk');
}
