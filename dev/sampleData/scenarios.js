import { addDays, createLocalInstant, formatInstant, getLocalDate } from '../../src/domain/dates';
import { writeSettings } from '../../src/lib/settings/settings';
import { createShow } from '../../src/lib/shows/shows';
import { openLibrary } from '../../src/lib/startup/openLibrary';
import { insertCareer } from './career';
import { insertLargeLibrary } from './largeLibrary';
import { insertSampleCheckIn } from './sampleCheckIn';

async function insertBikiniPrep(services, currentDate, checkInCount) {
  const prepStartDate = addDays(currentDate, -7 * checkInCount);
  const fields = {
    name: 'Spring Classic',
    division: 'bikini',
    prepStartDate,
    showDate: addDays(currentDate, 84),
  };
  const show = { ...fields, id: await createShow(services, fields) };
  for (let index = 0; index < checkInCount; index += 1) {
    await insertSampleCheckIn(services, {
      show,
      localDate: addDays(prepStartDate, 7 * index),
      stage: index + 1,
    });
  }
  await writeSettings(services, { freeCheckInsUsed: checkInCount });
}

async function insertBackedUpCareer(services, currentDate) {
  await insertCareer(services, currentDate);
  const lastBackupAt = formatInstant(createLocalInstant(addDays(currentDate, -11)));
  await writeSettings(services, { lastBackupAt });
}

/** A large library is not persisted, because IndexedDB would store a copy of each photo. */
export const SCENARIOS = {
  'new-show': { insertData: (services, date) => insertBikiniPrep(services, date, 0) },
  'free-limit': { insertData: (services, date) => insertBikiniPrep(services, date, 4) },
  career: { insertData: insertBackedUpCareer, isPremium: true },
  'photos-1000': {
    insertData: (services, date) => insertLargeLibrary(services, date, 1000),
    isPremium: true,
    isLarge: true,
  },
  'photos-10000': {
    insertData: (services, date) => insertLargeLibrary(services, date, 10000),
    isPremium: true,
    isLarge: true,
  },
};

/** Stores a subscription in the fake store and in the settings. */
export function grantPremium(services) {
  const checkedAt = formatInstant(services.clock.getNow());
  services.billing.setPremium(true);
  return writeSettings(services, {
    premium: true,
    premiumCheckedAt: checkedAt,
    latestObservedAt: checkedAt,
  });
}

/** Fills an empty installation, before the app starts. */
export async function loadScenario(services, { insertData, isPremium }) {
  const { database } = await openLibrary(services);
  await insertData({ ...services, database }, getLocalDate(services.clock.getNow()));
  await database.closeConnection();
  await writeSettings(services, { hasCompletedFirstRun: true });
  if (isPremium) {
    await grantPremium(services);
  }
}
