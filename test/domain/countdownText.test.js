import { formatPrepWeek, getCountdownText } from '../../src/domain/countdownText';

const SHOW = { prepStartDate: '2027-01-08', showDate: '2027-04-02' };

test.each([
  ['2027-01-08', { number: 12, title: 'weeks out', caption: '84 days to Fri, Apr 2' }],
  ['2027-04-01', { number: 1, title: 'week out', caption: '1 day to Fri, Apr 2' }],
  ['2027-04-02', { number: null, title: 'Show day', caption: 'Fri, Apr 2 · today' }],
  ['2027-04-05', { number: null, title: 'post-show', caption: 'Fri, Apr 2 · 3 days ago' }],
])('the show card on %s', (currentDate, expectedText) => {
  expect(getCountdownText(SHOW, currentDate)).toEqual(expectedText);
});

test.each([
  ['2027-01-07', { number: null, title: 'Get ready', caption: 'Prep starts Fri, Jan 8' }],
  ['2027-01-15', { number: null, title: 'Week 2', caption: 'Since Fri, Jan 8' }],
])('the card of a show without a date on %s', (currentDate, expectedText) => {
  expect(getCountdownText({ ...SHOW, showDate: null }, currentDate)).toEqual(expectedText);
});

test.each([
  ['2027-01-07', 'Starts Fri, Jan 8'],
  ['2027-01-08', 'Week 1 of 12'],
  ['2027-04-01', 'Week 12 of 12'],
  ['2027-04-02', 'Prep complete'],
])('the prep week on %s is "%s"', (currentDate, expectedText) => {
  expect(formatPrepWeek(SHOW, currentDate)).toBe(expectedText);
});
