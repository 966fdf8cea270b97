import { addDays, countDays, formatDaysAgo, formatWeekdayDate } from './dates';
import { formatCountdown, getWeekNumber, getWeeksOut } from './prep';
import { formatCount, joinDetails } from './text';

/** Returns the { number, title, caption } of Home's show card. number is null when there is no count. */
export function getCountdownText({ showDate, prepStartDate }, currentDate) {
  if (!showDate) {
    const startText = formatWeekdayDate(prepStartDate, currentDate);
    return currentDate < prepStartDate
      ? { number: null, title: 'Get ready', caption: `Prep starts ${startText}` }
      : {
          number: null,
          title: `Week ${getWeekNumber(prepStartDate, currentDate)}`,
          caption: `Since ${startText}`,
        };
  }
  const dateText = formatWeekdayDate(showDate, currentDate);
  if (currentDate >= showDate) {
    const caption = joinDetails(dateText, formatDaysAgo(showDate, currentDate));
    return { number: null, title: formatCountdown(showDate, currentDate), caption };
  }
  const number = getWeeksOut(showDate, currentDate);
  return {
    number,
    title: number === 1 ? 'week out' : 'weeks out',
    caption: `${formatCount(countDays(currentDate, showDate), 'day')} to ${dateText}`,
  };
}

/** Returns "Week 9 of 20" for a show with a showDate. */
export function formatPrepWeek({ showDate, prepStartDate }, currentDate) {
  if (currentDate >= showDate) {
    return 'Prep complete';
  }
  if (currentDate < prepStartDate) {
    return `Starts ${formatWeekdayDate(prepStartDate, currentDate)}`;
  }
  const weekCount = getWeekNumber(prepStartDate, addDays(showDate, -1));
  return `Week ${getWeekNumber(prepStartDate, currentDate)} of ${weekCount}`;
}
