import { WEIGHT_METRIC } from '../../data/metrics';
import { listSavedCheckIns } from '../../db/checkInRepository';
import { listMetrics } from '../../db/customMetricRepository';
import { findKeeper, listKeepers } from '../../db/keeperQueries';
import { listMetricEntries } from '../../db/measurementRepository';
import { countDays } from '../../domain/dates';
import { getWeeklyChange, WEEKLY_CHANGE_LOOKBACK_DAYS } from '../../domain/measurements';
import { convertMeasurement, getDisplayUnit } from '../../domain/units';

const RECENT_WEIGHT_COUNT = 7;
const MEASUREMENT_MAX_AGE_DAYS = 6;
const JPEG_SIGNATURE = [0xff, 0xd8];

async function listRecentEntries(database, metric, { toDate, units }) {
  const entries = await listMetricEntries(database, {
    metric: metric.id,
    toDate,
    limit: WEEKLY_CHANGE_LOOKBACK_DAYS + 1,
  });
  return entries.map((entry) => convertMeasurement(entry, getDisplayUnit(metric.kind, units)));
}

async function listWeekMeasurements(database, options) {
  const measurements = [];
  for (const metric of await listMetrics(database)) {
    const entries = await listRecentEntries(database, metric, options);
    if (
      entries.length > 0 &&
      countDays(entries[0].date, options.toDate) <= MEASUREMENT_MAX_AGE_DAYS
    ) {
      measurements.push({
        ...entries[0],
        metric: metric.id,
        name: metric.name,
        weeklyChange: getWeeklyChange(entries),
      });
    }
  }
  return measurements;
}

/** Returns "2027-01-08_0712". A later check-in of the same minute gets a number, so no file is overwritten. */
async function getFilePrefix(database, { id, localDate, localTime }) {
  const checkIns = await listSavedCheckIns(database, { localDate });
  const ordinal =
    checkIns
      .filter((other) => other.localTime === localTime)
      .reverse()
      .findIndex((other) => other.id === id) + 1;
  return `${localDate}_${localTime.replace(':', '')}${ordinal > 1 ? `-${ordinal}` : ''}`;
}

/** Returns false for a file that is absent or is not a JPEG, which no retry could send. */
async function hasOriginal(files, photo) {
  const uri = files.getDocumentUri(photo.fileUri);
  if (!(await files.hasFile(uri))) {
    return false;
  }
  const header = await files.readHeader(uri, JPEG_SIGNATURE.length);
  return JPEG_SIGNATURE.every((byte, index) => header[index] === byte);
}

/** Collects everything that a session package states about a saved check-in, as of its date. */
export async function loadSessionReport({ database, files }, checkIn, { athleteName, units }) {
  const options = { toDate: checkIn.localDate, units };
  const poses = [];
  for (const photo of await listKeepers(database, { checkInId: checkIn.id })) {
    const { showId, poseId, slotIndex } = photo;
    poses.push({
      photo,
      isMissing: !(await hasOriginal(files, photo)),
      previousPhoto: await findKeeper(database, {
        showId,
        poseId,
        slotIndex,
        toDate: checkIn.localDate,
        before: checkIn.date,
      }),
    });
  }
  const weights = await listRecentEntries(database, WEIGHT_METRIC, options);
  return {
    athleteName,
    checkIn,
    units,
    poses,
    filePrefix: await getFilePrefix(database, checkIn),
    measurements: await listWeekMeasurements(database, options),
    recentWeights: weights.slice(0, RECENT_WEIGHT_COUNT),
  };
}
