import {
  addDays,
  countDays,
  formatDaysAgo,
  formatLongDate,
  formatShortDate,
  formatWeekdayDate,
} from '../../src/domain/dates';
import { assertProperty, dateArbitrary, dayCountArbitrary } from './properties';

test('countDays is the inverse of addDays', () => {
  assertProperty(dateArbitrary, dayCountArbitrary, (date, dayCount) => {
    expect(countDays(date, addDays(date, dayCount))).toBe(dayCount);
  });
});

test('string order is calendar order', () => {
  assertProperty(dateArbitrary, dateArbitrary, (firstDate, secondDate) => {
    expect(firstDate < secondDate).toBe(countDays(firstDate, secondDate) > 0);
  });
});

test('addDays includes a leap day', () => {
  expect(addDays('2028-02-28', 1)).toBe('2028-02-29');
});

test('a short date omits the current year', () => {
  expect(formatShortDate('2027-01-01', '2027-01-08')).toBe('Jan 1');
});

test('a short date includes any other year', () => {
  expect(formatShortDate('2026-12-31', '2027-01-08')).toBe('Dec 31, 2026');
});

test('a weekday date starts with the abbreviated weekday', () => {
  expect(formatWeekdayDate('2027-04-02', '2027-01-08')).toBe('Fri, Apr 2');
});

test('a long date spells out the weekday and month', () => {
  expect(formatLongDate('2027-01-08')).toBe('Friday, January 8');
});

test.each([
  ['2027-01-09', 'today'],
  ['2027-01-08', 'today'],
  ['2027-01-07', 'yesterday'],
  ['2027-01-01', '7 days ago'],
])('on January 8, %s is "%s"', (date, expectedText) => {
  expect(formatDaysAgo(date, '2027-01-08')).toBe(expectedText);
});
