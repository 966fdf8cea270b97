import { getDivision } from '../data/divisions';
import { countDays, formatFullDate } from './dates';
import { formatChange, formatWeight, subtractDisplayedValues } from './measurements';
import { formatCount, joinDetails } from './text';
import { convertMeasurement, getDisplayUnit } from './units';

const STAGE_WEIGHT_MAX_AGE_DAYS = 3;
const MAX_DATE = '9999-12-31';

/** Returns "Classic physique · Apr 2, 2027". */
export function formatShowDetails({ division, showDate }) {
  return joinDetails(getDivision(division).name, showDate && formatFullDate(showDate));
}

/** Returns 'active', 'archived', 'past' or 'upcoming'. A show without a date counts as upcoming. */
export function getShowGroup(show, currentDate) {
  if (show.isActive) {
    return 'active';
  }
  if (show.archived) {
    return 'archived';
  }
  return show.showDate && show.showDate < currentDate ? 'past' : 'upcoming';
}

/** Returns { active, upcoming, past, archived } arrays in the order of shows; upcoming is soonest first. */
export function groupShows(shows, currentDate) {
  const groups = { active: [], upcoming: [], past: [], archived: [] };
  shows.forEach((show) => groups[getShowGroup(show, currentDate)].push(show));
  groups.upcoming.sort((first, second) =>
    countDays(second.showDate ?? MAX_DATE, first.showDate ?? MAX_DATE),
  );
  return groups;
}

function formatWeightResult({ showDate }, { firstWeight, lastWeight }, { units, currentDate }) {
  if (!lastWeight) {
    return null;
  }
  if (
    showDate &&
    showDate <= currentDate &&
    countDays(lastWeight.date, showDate) <= STAGE_WEIGHT_MAX_AGE_DAYS
  ) {
    return `${formatWeight(lastWeight, units)} on stage`;
  }
  if (firstWeight.date === lastWeight.date) {
    return null;
  }
  const unit = getDisplayUnit('mass', units);
  const change = subtractDisplayedValues(
    convertMeasurement(lastWeight, unit).value,
    convertMeasurement(firstWeight, unit).value,
  );
  return `${formatChange(change)} ${unit}`;
}

/** Returns "9 check-ins · −6.0 kg" or "21 check-ins · 83.4 kg on stage". */
export function formatShowSummary(show, summary, { units, currentDate }) {
  return joinDetails(
    formatCount(summary.checkInCount, 'check-in'),
    formatWeightResult(show, summary, { units, currentDate }),
  );
}
