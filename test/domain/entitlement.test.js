import { countFreeCheckInsLeft, hasPremium, isFeatureAllowed } from '../../src/domain/entitlement';

const FEATURES = ['checkIn', 'export', 'import', 'cutout', 'show'];

describe('premium confirmed on January 1 at 09:00', () => {
  const settings = { premium: true, premiumCheckedAt: '2027-01-01T09:00Z', latestObservedAt: null };

  test('is valid exactly 7 days later', () => {
    expect(hasPremium(settings, Date.parse('2027-01-08T09:00Z'))).toBe(true);
  });

  test('is invalid one minute after that', () => {
    expect(hasPremium(settings, Date.parse('2027-01-08T09:01Z'))).toBe(false);
  });

  test('is invalid on a clock set back by a day', () => {
    const latestObservedAt = '2027-01-05T09:00Z';

    expect(hasPremium({ ...settings, latestObservedAt }, Date.parse('2027-01-04T09:00Z'))).toBe(
      false,
    );
  });

  test('is valid after a clock correction of a few minutes', () => {
    expect(hasPremium(settings, Date.parse('2027-01-01T08:55Z'))).toBe(true);
  });
});

test.each(FEATURES)('premium allows %s', (feature) => {
  expect(isFeatureAllowed(feature, { isPremium: true, freeCheckInsUsed: 40, showCount: 3 })).toBe(
    true,
  );
});

test('a free user with 3 check-ins and no show is allowed a check-in and a show', () => {
  const usage = { isPremium: false, freeCheckInsUsed: 3, showCount: 0 };

  expect(FEATURES.filter((feature) => isFeatureAllowed(feature, usage))).toEqual([
    'checkIn',
    'show',
  ]);
});

test.each(FEATURES)('a free user with 4 check-ins and a show is refused %s', (feature) => {
  expect(isFeatureAllowed(feature, { isPremium: false, freeCheckInsUsed: 4, showCount: 1 })).toBe(
    false,
  );
});

test('the free check-ins left are never negative', () => {
  expect(countFreeCheckInsLeft(40)).toBe(0);
});
