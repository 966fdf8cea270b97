import { upsertMeasurement } from '../../src/db/measurementRepository';
import { addDays } from '../../src/domain/dates';
import { createShow } from '../../src/lib/shows/shows';
import { insertSampleCheckIn } from './sampleCheckIn';

// startDay is relative to today. Each metric has its value at the start and on show day.
const SHOWS = [
  {
    name: 'Harbor Open',
    division: 'bodybuilding',
    startDay: -959,
    weekCount: 16,
    weight: [92.4, 81],
    waist: [88, 75],
  },
  {
    name: 'State Championships',
    division: 'classic-physique',
    startDay: -490,
    weekCount: 20,
    weight: [96, 83.4],
    waist: [89, 74.5],
  },
  {
    name: 'Spring Classic',
    division: 'classic-physique',
    startDay: -56,
    weekCount: 20,
    weight: [94.6, 83.8],
    waist: [87, 74],
  },
];

const NOTES = [
  'First week of prep. Cardio 4 × 20 min.',
  null,
  'Sleep was short this week. Strength is holding.',
  null,
  'Refeed on Saturday, looked fuller by Monday.',
];

function interpolateValue([startValue, endValue], fraction) {
  // Early weeks change faster than late ones.
  return startValue + (endValue - startValue) * (1 - (1 - fraction) ** 1.5);
}

function getDailyFluctuation(dayIndex) {
  return 0.25 * Math.sin(dayIndex * 2.4) + 0.15 * Math.sin(dayIndex * 0.9);
}

async function insertPrep(services, { show, profile }) {
  const totalDayCount = profile.weekCount * 7;
  const elapsedDayCount = Math.min(totalDayCount, -profile.startDay);
  const lastStage = elapsedDayCount === totalDayCount ? 4 : 3;

  for (let dayIndex = 0; dayIndex <= elapsedDayCount; dayIndex += 1) {
    const date = addDays(show.prepStartDate, dayIndex);
    const fraction = dayIndex / totalDayCount;
    const values = {
      weight: interpolateValue(profile.weight, fraction) + getDailyFluctuation(dayIndex),
    };
    if (dayIndex % 7 === 0) {
      values.waist = interpolateValue(profile.waist, fraction);
      values.chest = interpolateValue([118, 114], fraction);
      values.arms = interpolateValue([44, 42.5], fraction);
      values.thighs = interpolateValue([67, 63], fraction);
      const stage = 1 + Math.round(((lastStage - 1) * dayIndex) / elapsedDayCount);
      await insertSampleCheckIn(services, {
        show,
        localDate: date,
        stage,
        note: NOTES[dayIndex / 7],
      });
    }
    for (const [metric, value] of Object.entries(values)) {
      await upsertMeasurement(services.database, {
        id: services.ids.createId(),
        showId: show.id,
        date,
        metric,
        value: Number(value.toFixed(1)),
        unit: metric === 'weight' ? 'kg' : 'cm',
      });
    }
  }
}

/** Inserts three shows over three years, with weekly check-ins and daily weights. */
export async function insertCareer(services, currentDate) {
  for (const profile of SHOWS) {
    const prepStartDate = addDays(currentDate, profile.startDay);
    const showDate = addDays(prepStartDate, profile.weekCount * 7);
    const fields = {
      name: profile.name,
      division: profile.division,
      prepStartDate,
      showDate,
      isActive: true,
    };
    const show = { ...fields, id: await createShow(services, fields) };
    await services.database.runTransaction((database) =>
      insertPrep({ ...services, database }, { show, profile }),
    );
  }
}
