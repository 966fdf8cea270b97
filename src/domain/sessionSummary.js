import { formatFullDate, formatShortDate, formatWeekdayDate } from './dates';
import { formatChange, formatValue } from './measurements';
import { createFileSlug } from './paths';
import { formatSlotName } from './poses';
import { formatPrepStage } from './prep';
import { formatShowDetails } from './shows';
import { joinDetails } from './text';

// `report` is the result of loadSessionReport.

/** Returns "2027-01-08_0712_05-front-double-biceps.jpg". */
export function getPhotoFileName({ filePrefix }, photo) {
  const number = String(photo.orderIndex + 1).padStart(2, '0');
  return `${filePrefix}_${number}-${createFileSlug(formatSlotName(photo), 'pose')}.jpg`;
}

export function formatReportTitle({ athleteName, checkIn }) {
  return joinDetails(athleteName || 'Check-in', formatPrepStage(checkIn.show, checkIn.localDate));
}

/** Returns "Weight", or "Weight (Jan 6)" for a value from before the check-in's date. */
export function formatMeasurementName({ checkIn }, { name, date }) {
  return date === checkIn.localDate
    ? name
    : `${name} (${formatShortDate(date, checkIn.localDate)})`;
}

function formatSection(heading, lines) {
  return lines.length > 0 ? [heading, ...lines].join('\n') : null;
}

export function formatSummary(report) {
  const { checkIn, measurements, poses, recentWeights } = report;
  const sections = [
    formatSection(formatReportTitle(report), [
      `${formatFullDate(checkIn.localDate)}, ${checkIn.localTime}`,
      joinDetails(checkIn.show.name, formatShowDetails(checkIn.show)),
    ]),
    formatSection(
      'Measurements (weekly change)',
      measurements.map(
        (entry) =>
          `${formatMeasurementName(report, entry)}: ${formatValue(entry.value)} ${entry.unit} (${formatChange(entry.weeklyChange)})`,
      ),
    ),
    formatSection(
      'Latest weigh-ins',
      recentWeights.map(
        ({ date, value, unit }) =>
          `${formatWeekdayDate(date, checkIn.localDate)}: ${formatValue(value)} ${unit}`,
      ),
    ),
    formatSection('Note', checkIn.note ? [checkIn.note] : []),
    formatSection(
      'Photos that couldn’t be read',
      poses.filter((pose) => pose.isMissing).map((pose) => formatSlotName(pose.photo)),
    ),
  ];
  return `${sections.filter(Boolean).join('\n\n')}\n`;
}
