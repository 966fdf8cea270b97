import { addDays } from '../../src/domain/dates';
import {
  formatCountdown,
  formatPrepStage,
  formatShortPrepStage,
  getPrepProgress,
  getWeekNumber,
  getWeeksOut,
} from '../../src/domain/prep';
import { assertProperty, dateArbitrary } from './properties';

const SHOW_DATE = '2027-04-02';

test.each([
  ['2027-01-07', '13 weeks out'],
  ['2027-01-08', '12 weeks out'],
  ['2027-04-01', '1 week out'],
  ['2027-04-02', 'Show day'],
  ['2027-04-03', 'post-show'],
])('the countdown to April 2 on %s is "%s"', (currentDate, expectedText) => {
  expect(formatCountdown(SHOW_DATE, currentDate)).toBe(expectedText);
});

test('there is no countdown without a show date', () => {
  expect(formatCountdown(null, '2027-01-08')).toBeNull();
});

test('weeks out is 0, not -0, on the day after the show', () => {
  expect(getWeeksOut(SHOW_DATE, '2027-04-03')).toBe(0);
});

test('weeks out is negative a week after the show', () => {
  expect(getWeeksOut(SHOW_DATE, '2027-04-09')).toBe(-1);
});

test.each([
  ['2026-11-01', 0],
  ['2027-01-08', 0.4],
  ['2027-05-01', 1],
])('the progress of a 20-week prep on %s is %d', (currentDate, expectedProgress) => {
  expect(getPrepProgress('2026-11-13', SHOW_DATE, currentDate)).toBe(expectedProgress);
});

test.each([
  ['2027-04-01', 0],
  ['2027-04-02', 1],
])('the progress of a prep that starts on show day is, on %s, %d', (date, expectedProgress) => {
  expect(getPrepProgress(SHOW_DATE, SHOW_DATE, date)).toBe(expectedProgress);
});

test('progress never decreases from one day to the next', () => {
  assertProperty(dateArbitrary, dateArbitrary, dateArbitrary, (startDate, showDate, date) => {
    expect(getPrepProgress(startDate, showDate, addDays(date, 1))).toBeGreaterThanOrEqual(
      getPrepProgress(startDate, showDate, date),
    );
  });
});

test.each([
  ['2027-01-01', 1],
  ['2027-01-07', 1],
  ['2027-01-08', 2],
])('%s is in week %i of a prep that starts on January 1', (date, expectedWeekNumber) => {
  expect(getWeekNumber('2027-01-01', date)).toBe(expectedWeekNumber);
});

test.each([
  ['2026-12-31', 'Before prep'],
  ['2027-01-08', 'Week 2'],
])('without a show date, the stage on %s is "%s"', (date, expectedText) => {
  expect(formatPrepStage({ showDate: null, prepStartDate: '2027-01-01' }, date)).toBe(expectedText);
});

test('the short stage abbreviates weeks out', () => {
  expect(formatShortPrepStage({ showDate: SHOW_DATE }, '2027-01-08')).toBe('12 wk');
});
