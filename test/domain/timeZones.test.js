/**
 * d3 resolves to ES modules by default, and the domain tests load node_modules untransformed.
 * @jest-environment ./test/domain/TimeZoneEnvironment.js
 * @jest-environment-options {"customExportConditions": ["umd"]}
 */
import { constantFrom } from 'fast-check';
import { addMovingAverages, createChartGeometry } from '../../src/domain/chart';
import {
  addDays,
  createLocalInstant,
  formatFullDate,
  getLocalDate,
  getLocalTime,
  getMsUntilMidnight,
} from '../../src/domain/dates';
import { formatCountdown } from '../../src/domain/prep';
import { assertProperty, dateArbitrary } from './properties';

const HOUR_MS = 60 * 60 * 1000;

describe.each([
  {
    timeZone: 'America/New_York',
    timesAtUtcNoon: ['07:00', '08:00'],
    shortDate: '2027-03-14',
    longDate: '2027-11-07',
  },
  {
    timeZone: 'Pacific/Auckland',
    timesAtUtcNoon: ['01:00', '00:00'],
    shortDate: '2027-09-26',
    longDate: '2027-04-04',
  },
])('in $timeZone', ({ timeZone, timesAtUtcNoon, shortDate, longDate }) => {
  beforeEach(() => globalThis.setTimeZone(timeZone));

  test('local time follows the zone’s January and July offsets', () => {
    const instants = ['2027-01-15T12:00Z', '2027-07-15T12:00Z'];

    expect(instants.map(getLocalTime)).toEqual(timesAtUtcNoon);
  });

  test('84 days ahead reads "12 weeks out" on every day of a year', () => {
    const countdowns = Array.from({ length: 365 }, (_, dayIndex) =>
      formatCountdown(
        getLocalDate(new Date(2027, 0, 1 + dayIndex + 84)),
        getLocalDate(new Date(2027, 0, 1 + dayIndex)),
      ),
    );

    expect(new Set(countdowns)).toEqual(new Set(['12 weeks out']));
  });

  test.each([0, 23])('an entry made on June 12 in hour %i stays June 12', (hour) => {
    const date = getLocalDate(new Date(2027, 5, 12, hour, 30));

    expect(formatFullDate(date)).toBe('Jun 12, 2027');
  });

  test('a date is unchanged by conversion to an instant and back', () => {
    assertProperty(dateArbitrary, constantFrom('00:00', '02:30', '23:59'), (date, time) => {
      expect(getLocalDate(createLocalInstant(date, time))).toBe(date);
    });
  });

  test.each([
    [shortDate, 23],
    [longDate, 25],
  ])('the midnight after %s comes in %i hours', (date, hourCount) => {
    const startMs = createLocalInstant(date, '00:00').getTime();

    expect(getMsUntilMidnight(startMs)).toBe(hourCount * HOUR_MS);
  });

  test.each([shortDate, longDate])('the clock change on %s drops no chart point', (date) => {
    const entries = [-1, 0, 1].map((dayOffset) => ({ date: addDays(date, dayOffset), value: 80 }));
    const bounds = { left: 0, top: 0, right: 100, bottom: 100 };

    const { positions } = createChartGeometry(addMovingAverages(entries), bounds);

    expect(positions.map(({ x }) => x)).toEqual([0, 50, 100]);
  });
});
