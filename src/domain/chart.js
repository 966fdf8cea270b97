import { scaleLinear } from 'd3-scale';
import { area, curveMonotoneX, line } from 'd3-shape';
import { addDays, DAY_MS } from './dates';
import { getMean } from './numbers';

export const AVERAGE_WINDOW_DAYS = 7;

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

/** Lays out non-empty chart points, oldest first, in the rectangle { left, top, right, bottom }. */
export function createChartGeometry(points, { left, top, right, bottom }) {
  const dayDomain = [getDayNumber(points[0].date), getDayNumber(points.at(-1).date)];
  const scaleX = scaleLinear(dayDomain, [left, right]);
  const scaleY = scaleLinear(getValueDomain(points), [bottom, top]);
  const positions = points.map((point) => ({
    x: scaleX(getDayNumber(point.date)),
    y: scaleY(point.value),
    averageY: scaleY(point.average),
  }));
  const averageCoordinates = positions.map(({ x, averageY }) => [x, averageY]);
  return {
    positions,
    // With round caps, each segment is a dot, so years of readings cost one native view.
    dotsPath: positions.map(({ x, y }) => `M${x.toFixed(1)} ${y.toFixed(1)}h0.01`).join(''),
    linePath: line().curve(curveMonotoneX)(averageCoordinates),
    areaPath: area().y0(bottom).curve(curveMonotoneX)(averageCoordinates),
    valueTicks: scaleY.ticks(VALUE_TICK_COUNT).map((value) => ({
      y: scaleY(value),
      label: scaleY.tickFormat(VALUE_TICK_COUNT)(value),
    })),
  };
}

export function findNearestIndex(positions, x) {
  return positions.reduce(
    (nearestIndex, position, index) =>
      Math.abs(position.x - x) < Math.abs(positions[nearestIndex].x - x) ? index : nearestIndex,
    0,
  );
}
