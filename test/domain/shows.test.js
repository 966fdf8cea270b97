import {
  formatShowDetails,
  formatShowSummary,
  getShowGroup,
  groupShows,
} from '../../src/domain/shows';

const currentDate = '2027-01-08';

test.each([
  [{ isActive: true, showDate: '2026-06-13' }, 'active'],
  [{ archived: true, showDate: '2027-06-12' }, 'archived'],
  [{ showDate: '2027-01-07' }, 'past'],
  [{ showDate: '2027-01-08' }, 'upcoming'],
  [{ showDate: null }, 'upcoming'],
])('the group of %j is %s', (show, expectedGroup) => {
  expect(getShowGroup(show, currentDate)).toBe(expectedGroup);
});

test('upcoming shows are soonest first, with undated ones last', () => {
  const shows = [{ showDate: null }, { showDate: '2027-10-02' }, { showDate: '2027-06-12' }];

  const { upcoming } = groupShows(shows, currentDate);

  expect(upcoming.map(({ showDate }) => showDate)).toEqual(['2027-06-12', '2027-10-02', null]);
});

test.each([
  ['2027-04-02', 'Bikini · Apr 2, 2027'],
  [null, 'Bikini'],
])('the details of a show on %s are "%s"', (showDate, expectedText) => {
  expect(formatShowDetails({ division: 'bikini', showDate })).toBe(expectedText);
});

describe('the summary', () => {
  const firstWeight = { date: '2026-04-01', value: 90, unit: 'kg' };
  const lastWeight = { date: '2026-06-10', value: 84, unit: 'kg' };

  function formatSummary({ showDate = null, units = 'metric', ...weights }) {
    const summary = { checkInCount: 9, firstWeight, lastWeight, ...weights };
    return formatShowSummary({ showDate }, summary, { units, currentDate });
  }

  test('gives a weight from 3 days before a past show as the stage weight', () => {
    expect(formatSummary({ showDate: '2026-06-13' })).toBe('9 check-ins · 84.0 kg on stage');
  });

  test('gives the change when the last weight is older than that', () => {
    expect(formatSummary({ showDate: '2026-06-14' })).toBe('9 check-ins · −6.0 kg');
  });

  test('follows the units', () => {
    expect(formatSummary({ units: 'imperial' })).toBe('9 check-ins · −13.2 lb');
  });

  test('gives no change for a single weight', () => {
    expect(formatSummary({ lastWeight: firstWeight })).toBe('9 check-ins');
  });

  test('gives only the count without weights', () => {
    expect(formatSummary({ firstWeight: null, lastWeight: null })).toBe('9 check-ins');
  });
});
