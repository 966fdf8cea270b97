import moment from 'moment';
import { upsertMeasurement } from '../../src/db/measurementRepository';
import { addDays, countDays } from '../../src/domain/dates';
import { createShow } from '../../src/lib/shows/shows';
import { insertSampleCheckIn } from './sampleCheckIn';

const ACTIVE_DAYS_OUT = 84;
const MIN_OFF_SEASON_DAYS = 112;
const OFF_SEASON_WEIGH_IN_INTERVAL_DAYS = 3;

// Each array holds values at even intervals, from the first logged day to the last.
const HARBOR_OPEN = {
  name: 'Harbor Open',
  division: 'bodybuilding',
  weekCount: 16,
  weight: [92.4, 88.9, 85.9, 83.3, 81],
  waist: [88, 80.5, 75],
  offSeasonWeight: [81, 86.2, 88.6, 90.3, 91.4, 92.6, 93.2],
};
const STATE_CHAMPIONSHIPS = {
  name: 'State Championships',
  division: 'classic-physique',
  weekCount: 20,
  weight: [93.2, 90.6, 88.5, 87.2, 85.1, 83.4],
  waist: [87.5, 80, 74.5],
  offSeasonWeight: [83.4, 88.7, 90.8, 91.6, 93.1, 94.1, 94.6],
};
const SPRING_CLASSIC = {
  name: 'Spring Classic',
  division: 'classic-physique',
  weekCount: 20,
  weight: [94.6, 93.6, 92.9, 92.1, 91.5, 91, 90.2, 89.4, 88.6],
  waist: [87, 83, 79.5],
};

const NOTES = [
  'First week of prep. Cardio 4 × 20 min.',
  null,
  'Sleep was short this week. Strength is holding.',
  null,
  'Refeed on Saturday, looked fuller by Monday.',
];

function interpolateValue(values, fraction) {
  const position = fraction * (values.length - 1);
  const startValue = values[Math.floor(position)];
  return startValue + (values[Math.ceil(position)] - startValue) * (position % 1);
}

function getDailyFluctuation(dayIndex) {
  return 0.25 * Math.sin(dayIndex * 2.4) + 0.15 * Math.sin(dayIndex * 0.9);
}

function findSaturdayFrom(date) {
  return addDays(date, 6 - moment.utc(date).day());
}

/** Returns the October and June show dates that precede an off-season ending on prepStartDate. */
function getPastShowDates(prepStartDate) {
  const latestDate = addDays(prepStartDate, -MIN_OFF_SEASON_DAYS);
  const latestYear = moment.utc(latestDate).year();
  const year = findSaturdayFrom(`${latestYear}-06-08`) <= latestDate ? latestYear : latestYear - 1;
  return [findSaturdayFrom(`${year - 1}-10-01`), findSaturdayFrom(`${year}-06-08`)];
}

function schedulePrep(profile, showDate) {
  return { ...profile, showDate, prepStartDate: addDays(showDate, -7 * profile.weekCount) };
}

async function insertMeasurements({ database, ids }, { show, date, values }) {
  for (const [metric, value] of Object.entries(values)) {
    await upsertMeasurement(database, {
      id: ids.createId(),
      showId: show.id,
      date,
      metric,
      value: Number(value.toFixed(1)),
      unit: metric === 'weight' ? 'kg' : 'cm',
    });
  }
}

async function insertPrep(services, { show, prep, currentDate }) {
  const isComplete = show.showDate <= currentDate;
  const dayCount = countDays(show.prepStartDate, isComplete ? show.showDate : currentDate);
  const lastStage = isComplete ? 4 : 3;

  for (let dayIndex = 0; dayIndex <= dayCount; dayIndex += 1) {
    const date = addDays(show.prepStartDate, dayIndex);
    const fraction = dayIndex / dayCount;
    const values = { weight: interpolateValue(prep.weight, fraction) };
    if (dayIndex % 7 === 0) {
      values.waist = interpolateValue(prep.waist, fraction);
      values.chest = interpolateValue([118, 116.2, 115.5], fraction);
      values.arms = interpolateValue([44, 43.3, 43], fraction);
      values.thighs = interpolateValue([67, 65, 64], fraction);
      await insertSampleCheckIn(services, {
        show,
        localDate: date,
        stage: 1 + Math.round((lastStage - 1) * fraction),
        note: NOTES[dayIndex / 7],
      });
    } else {
      values.weight += getDailyFluctuation(dayIndex);
    }
    await insertMeasurements(services, { show, date, values });
  }
}

async function insertOffSeason(services, { show, prep, endDate }) {
  const dayCount = countDays(show.showDate, endDate);
  for (let dayIndex = 2; dayIndex < dayCount; dayIndex += OFF_SEASON_WEIGH_IN_INTERVAL_DAYS) {
    const weight =
      interpolateValue(prep.offSeasonWeight, dayIndex / dayCount) + getDailyFluctuation(dayIndex);
    const date = addDays(show.showDate, dayIndex);
    await insertMeasurements(services, { show, date, values: { weight } });
  }
}

/** Inserts three shows over three years: weekly check-ins, daily weights and off-season weigh-ins. */
export async function insertCareer(services, currentDate) {
  const activePrep = schedulePrep(SPRING_CLASSIC, addDays(currentDate, ACTIVE_DAYS_OUT));
  const [octoberDate, juneDate] = getPastShowDates(activePrep.prepStartDate);
  const preps = [
    schedulePrep(HARBOR_OPEN, octoberDate),
    schedulePrep(STATE_CHAMPIONSHIPS, juneDate),
    activePrep,
  ];

  for (const [index, prep] of preps.entries()) {
    const { name, division, prepStartDate, showDate } = prep;
    const fields = { name, division, prepStartDate, showDate, isActive: true };
    const show = { ...fields, id: await createShow(services, fields) };
    const endDate = preps[index + 1]?.prepStartDate;
    await services.database.runTransaction(async (database) => {
      await insertPrep({ ...services, database }, { show, prep, currentDate });
      if (endDate) {
        await insertOffSeason({ ...services, database }, { show, prep, endDate });
      }
    });
  }
}
