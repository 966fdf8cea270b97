import { BUILT_IN_METRICS } from '../../src/data/metrics';
import { upsertMeasurement } from '../../src/db/measurementRepository';
import { addDays } from '../../src/domain/dates';
import { createDefaultSlots } from '../../src/domain/sessionPlan';
import { getDisplayUnit } from '../../src/domain/units';
import { createShow } from '../../src/lib/shows/shows';
import { insertSampleCheckIn } from './sampleCheckIn';

const DIVISION = 'classic-physique';
const POSE_IDS = createDefaultSlots(DIVISION).map((slot) => slot.poseId);
const METRICS = BUILT_IN_METRICS.slice(0, 5);
const DAYS_PER_SHOW = 250;
const DAYS_PER_CHECK_IN = 5;
const PHOTOS_PER_SHOW = (DAYS_PER_SHOW / DAYS_PER_CHECK_IN) * POSE_IDS.length;

async function insertPrep(services, show) {
  for (let dayIndex = 0; dayIndex < DAYS_PER_SHOW; dayIndex += 1) {
    const date = addDays(show.prepStartDate, dayIndex);
    if (dayIndex % DAYS_PER_CHECK_IN === 0) {
      const stage = 1 + Math.floor((4 * dayIndex) / DAYS_PER_SHOW);
      await insertSampleCheckIn(services, { show, localDate: date, stage, poseIds: POSE_IDS });
    }
    for (const metric of METRICS) {
      await upsertMeasurement(services.database, {
        id: services.ids.createId(),
        showId: show.id,
        date,
        metric: metric.id,
        value: Number((89 - dayIndex / 25 + 0.3 * Math.sin(dayIndex)).toFixed(1)),
        unit: getDisplayUnit(metric.kind, 'metric'),
      });
    }
  }
}

/** Inserts photoCount photos (a multiple of 500) and 2.5 times as many measurements. */
export async function insertLargeLibrary(services, currentDate, photoCount) {
  const showCount = photoCount / PHOTOS_PER_SHOW;
  for (let showIndex = 0; showIndex < showCount; showIndex += 1) {
    const prepStartDate = addDays(currentDate, (showIndex - showCount) * DAYS_PER_SHOW + 1);
    const fields = {
      name: `Show ${showIndex + 1}`,
      division: DIVISION,
      prepStartDate,
      showDate: addDays(prepStartDate, DAYS_PER_SHOW),
      isActive: true,
    };
    const show = { ...fields, id: await createShow(services, fields) };
    await services.database.runTransaction((database) =>
      insertPrep({ ...services, database }, show),
    );
  }
}
