import { WAIST_METRIC, WEIGHT_METRIC } from '../../data/metrics';
import { findKeeper, getKeeper, listKeepers, listKeeperSlots } from '../../db/keeperQueries';
import { listMeasurementsOnDate } from '../../db/measurementRepository';
import { getPhoto, updatePhoto } from '../../db/photoRepository';
import { listShows } from '../../db/showRepository';
import { addDays, countDays } from '../../domain/dates';

const SAME_WEEK_TOLERANCE_DAYS = 4;

async function findPairInShow(database, { showId, poseId, slotIndex }) {
  const slots = await listKeeperSlots(database, { showId });
  const slot = slots.find(
    (candidate) =>
      candidate.photoCount > 1 &&
      (!poseId || (candidate.poseId === poseId && candidate.slotIndex === slotIndex)),
  );
  if (!slot) {
    return null;
  }
  const criteria = { showId, poseId: slot.poseId, slotIndex: slot.slotIndex };
  return [
    await findKeeper(database, { ...criteria, isOldestFirst: true }),
    await findKeeper(database, criteria),
  ];
}

async function findAnyPair(database, { poseId, slotIndex }) {
  const photo = await findKeeper(database, { poseId, slotIndex });
  const latestPhotos = await listKeepers(database, { limit: 2 });
  const otherPhoto = latestPhotos.find((candidate) => candidate.id !== photo?.id);
  if (!photo || !otherPhoto) {
    return null;
  }
  return photo.date < otherPhoto.date ? [photo, otherPhoto] : [otherPhoto, photo];
}

/**
 * Returns the ids of the first and latest photo of a pose: in the show if it has two, else across
 * shows, else any two photos. Returns null when the library has fewer than two.
 */
export async function findInitialPair({ database }, criteria) {
  const pair =
    (await findPairInShow(database, criteria)) ??
    (await findPairInShow(database, { ...criteria, showId: null })) ??
    (await findAnyPair(database, criteria));
  return pair && pair.map((photo) => photo.id);
}

/** Returns the two keepers, and each metric that has `measurements` on both of their dates. */
export async function getComparison({ database }, photoIds) {
  const photos = await Promise.all(photoIds.map((photoId) => getKeeper(database, photoId)));
  const measurementLists = await Promise.all(
    photos.map((photo) => listMeasurementsOnDate(database, photo.localDate)),
  );
  const metrics = [WEIGHT_METRIC, WAIST_METRIC].map((metric) => ({
    ...metric,
    measurements: measurementLists.map((list) =>
      list.find((measurement) => measurement.metric === metric.id),
    ),
  }));
  return { photos, metrics: metrics.filter((metric) => metric.measurements.every(Boolean)) };
}

async function findNearestKeeper(database, criteria, date) {
  const keepers = await listKeepers(database, {
    ...criteria,
    fromDate: addDays(date, -SAME_WEEK_TOLERANCE_DAYS),
    toDate: addDays(date, SAME_WEEK_TOLERANCE_DAYS),
  });
  const getDistance = (keeper) => Math.abs(countDays(keeper.localDate, date));
  return keepers.sort((first, second) => getDistance(first) - getDistance(second))[0];
}

/** Returns { title, photoId } of last week, the start of prep and the same weeks out in other shows. */
export async function listShortcuts({ database }, photoId) {
  const { show, localDate, poseId, slotIndex } = await getKeeper(database, photoId);
  const criteria = { showId: show.id, poseId, slotIndex };
  const shortcuts = [
    {
      title: 'Last week',
      photo: await findNearestKeeper(database, criteria, addDays(localDate, -7)),
    },
    {
      title: 'Start of prep',
      photo: await findKeeper(database, {
        ...criteria,
        fromDate: show.prepStartDate,
        isOldestFirst: true,
      }),
    },
  ];
  for (const otherShow of await listShows(database)) {
    if (otherShow.id !== show.id && otherShow.showDate && show.showDate) {
      const date = addDays(otherShow.showDate, countDays(show.showDate, localDate));
      const photo = await findNearestKeeper(database, { ...criteria, showId: otherShow.id }, date);
      shortcuts.push({ title: `Same week · ${otherShow.name}`, photo });
    }
  }
  return shortcuts
    .filter(({ photo }) => photo && photo.id !== photoId)
    .map(({ title, photo }) => ({ title, photoId: photo.id }));
}

async function clearManualTransform(transaction, photoId, referencePhotoId) {
  const { alignTransform } = await getPhoto(transaction, photoId);
  if (alignTransform?.referencePhotoId === referencePhotoId) {
    await updatePhoto(transaction, photoId, { alignTransform: null });
  }
}

/** Stores the manual transform of a pair, or clears it when transform is null. */
export function setManualTransform({ database }, { referencePhotoId, movingPhotoId, transform }) {
  return database.runTransaction(async (transaction) => {
    await clearManualTransform(transaction, referencePhotoId, movingPhotoId);
    if (transform) {
      await updatePhoto(transaction, movingPhotoId, {
        alignTransform: { ...transform, referencePhotoId },
      });
    } else {
      await clearManualTransform(transaction, movingPhotoId, referencePhotoId);
    }
  });
}
