import moment from 'moment';

// A date is a local YYYY-MM-DD string. Arithmetic runs in UTC, where every day has 24 hours.
const DATE_FORMAT = 'YYYY-MM-DD';

export const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns the local date of an instant (epoch milliseconds, Date or ISO string). */
export function getLocalDate(instant) {
  return moment(instant).format(DATE_FORMAT);
}

/** Returns the local HH:mm of an instant. */
export function getLocalTime(instant) {
  return moment(instant).format('HH:mm');
}

/** Returns the Date of a local date and HH:mm. Noon exists on every day, unlike midnight. */
export function createLocalInstant(date, time = '12:00') {
  return moment(`${date}T${time}`).toDate();
}

/** Returns the ISO string in which an instant is stored. */
export function formatInstant(instant) {
  return new Date(instant).toISOString();
}

export function getMsUntilMidnight(nowMs) {
  return moment(nowMs).endOf('day').valueOf() + 1 - nowMs;
}

/** Returns the whole calendar days from startDate to endDate; negative when endDate is earlier. */
export function countDays(startDate, endDate) {
  return moment.utc(endDate).diff(moment.utc(startDate), 'days');
}

export function addDays(date, dayCount) {
  return moment.utc(date).add(dayCount, 'days').format(DATE_FORMAT);
}

/** Returns "Apr 2, 2027". */
export function formatFullDate(date) {
  return moment.utc(date).format('MMM D, YYYY');
}

/** Returns "Jan 8", with the year when it differs from that of currentDate. */
export function formatShortDate(date, currentDate) {
  const isCurrentYear = date.slice(0, 4) === currentDate.slice(0, 4);
  return isCurrentYear ? moment.utc(date).format('MMM D') : formatFullDate(date);
}

/** Returns "Fri, Jan 8", with the year when it differs from that of currentDate. */
export function formatWeekdayDate(date, currentDate) {
  return `${moment.utc(date).format('ddd')}, ${formatShortDate(date, currentDate)}`;
}

/** Returns "Friday, January 8". */
export function formatLongDate(date) {
  return moment.utc(date).format('dddd, MMMM D');
}

/** Returns "today", "yesterday" or "7 days ago". */
export function formatDaysAgo(date, currentDate) {
  const dayCount = countDays(date, currentDate);
  if (dayCount <= 0) {
    return 'today';
  }
  return dayCount === 1 ? 'yesterday' : `${dayCount} days ago`;
}
