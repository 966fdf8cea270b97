import { scaleLinear } from 'd3-scale';
import { area, curveMonotoneX, line } from 'd3-shape';
import moment from 'moment';
import { addDays, countDays, DAY_MS } from './dates';
import { getMean } from './numbers';

export const AVERAGE_WINDOW_DAYS = 7;

// Monthly entries still form one line.
const MAX_LINE_GAP_DAYS = 35;
const MAX_DAY_LABEL_SPAN_DAYS = 300;
const MIN_VALUE_SPAN = 1;
const VALUE_PADDING_FRACTION = 0.12;
const VALUE_TICK_COUNT = 4;

// Date.parse reads YYYY-MM-DD as UTC midnight, so every day has the same length.
function getDayNumber(date) {
  return Date.parse(date) / DAY_MS;
}

/** Adds the trailing AVERAGE_WINDOW_DAYS `average` to { date, value } entries, oldest first. */
export function addMovingAverages(entries) {
  const dayNumbers = entries.map((entry) => getDayNumber(entry.date));
  let startIndex = 0;
  return entries.map(({ date, value }, index) => {
    while (dayNumbers[index] - dayNumbers[startIndex] >= AVERAGE_WINDOW_DAYS) {
      startIndex += 1;
    }
    const windowValues = entries.slice(startIndex, index + 1).map((entry) => entry.value);
    return { date, value, average: getMean(windowValues) };
  });
}

/** Returns the first date of the range 'month', 'prep' or 'year', and null for 'all'. */
export function getRangeStartDate(range, show, currentDate) {
  if (range === 'prep') {
    return show.prepStartDate;
  }
  const dayCount = { month: 30, year: 365 }[range];
  return dayCount ? addDays(currentDate, -dayCount) : null;
}

function getValueDomain(points) {
  const values = points.flatMap((point) => [point.value, point.average]);
  const minimum = values.reduce((first, second) => Math.min(first, second));
  const maximum = values.reduce((first, second) => Math.max(first, second));
  const center = (minimum + maximum) / 2;
  const radius = Math.max(maximum - minimum, MIN_VALUE_SPAN) * (0.5 + VALUE_PADDING_FRACTION);
  return [center - radius, center + radius];
}

/** Splits the average line into runs of [x, y], wherever MAX_LINE_GAP_DAYS is exceeded. */
function createLineSegments(positions) {
  const segments = [];
  positions.forEach(({ dayNumber, x, averageY }, index) => {
    if (index === 0 || dayNumber - positions[index - 1].dayNumber > MAX_LINE_GAP_DAYS) {
      segments.push([]);
    }
    segments.at(-1).push([x, averageY]);
  });
  return segments;
}

function createPath(shapeGenerator, segments) {
  return segments.map((segment) => shapeGenerator(segment)).join('');
}

/** Lays out non-empty chart points, oldest first, in the rectangle { left, top, right, bottom }. */
export function createChartGeometry(points, { left, top, right, bottom }) {
  const dayDomain = [getDayNumber(points[0].date), getDayNumber(points.at(-1).date)];
  const scaleX = scaleLinear(dayDomain, [left, right]);
  const scaleY = scaleLinear(getValueDomain(points), [bottom, top]);
  const positions = points.map((point) => ({
    dayNumber: getDayNumber(point.date),
    x: scaleX(getDayNumber(point.date)),
    y: scaleY(point.value),
    averageY: scaleY(point.average),
  }));
  const segments = createLineSegments(positions);
  const gaps = segments.slice(1).map((segment, index) => [segments[index].at(-1), segment[0]]);
  return {
    positions,
    // With round caps, each segment is a dot, so years of readings cost one native view.
    dotsPath: positions.map(({ x, y }) => `M${x.toFixed(1)} ${y.toFixed(1)}h0.01`).join(''),
    linePath: createPath(line().curve(curveMonotoneX), segments),
    areaPath: createPath(area().y0(bottom).curve(curveMonotoneX), segments),
    gapPath: createPath(line(), gaps),
    valueTicks: scaleY.ticks(VALUE_TICK_COUNT).map((value) => ({
      y: scaleY(value),
      label: scaleY.tickFormat(VALUE_TICK_COUNT)(value),
    })),
  };
}

/** Returns the labels of the first, middle and last date: "Nov 13" or, for a long span, "Nov 2026". */
export function listDateLabels(firstDate, lastDate) {
  const dayCount = countDays(firstDate, lastDate);
  const format = dayCount > MAX_DAY_LABEL_SPAN_DAYS ? 'MMM YYYY' : 'MMM D';
  const middleDate = addDays(firstDate, Math.floor(dayCount / 2));
  return [...new Set([firstDate, middleDate, lastDate])].map((date) =>
    moment.utc(date).format(format),
  );
}

export function findNearestIndex(positions, x) {
  return positions.reduce(
    (nearestIndex, position, index) =>
      Math.abs(position.x - x) < Math.abs(positions[nearestIndex].x - x) ? index : nearestIndex,
    0,
  );
}
