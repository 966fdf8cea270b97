import { WEIGHT_METRIC } from '../../data/metrics';
import { countSavedCheckIns } from '../../db/checkInRepository';
import { findKeeper, listKeeperSlots } from '../../db/keeperQueries';
import { listMetricEntries } from '../../db/measurementRepository';

const PREVIEW_PHOTO_COUNT = 4;

/** Returns up to PREVIEW_PHOTO_COUNT keepers of one slot, evenly spaced from first to latest. */
function listPreviewPhotos(database, showId, { poseId, slotIndex, photoCount }) {
  const previewCount = Math.min(PREVIEW_PHOTO_COUNT, photoCount);
  const step = (photoCount - 1) / Math.max(previewCount - 1, 1);
  return Promise.all(
    Array.from({ length: previewCount }, (_, index) =>
      findKeeper(database, {
        showId,
        poseId,
        slotIndex,
        isOldestFirst: true,
        offset: Math.round(index * step),
      }),
    ),
  );
}

export function getShowSummary({ database }, { id: showId, prepStartDate, showDate }) {
  // The transaction keeps photoCount and the offsets derived from it consistent.
  return database.runTransaction(async (transaction) => {
    const slots = await listKeeperSlots(transaction, { showId });
    const weights = await listMetricEntries(transaction, {
      metric: WEIGHT_METRIC.id,
      fromDate: prepStartDate,
      toDate: showDate,
    });
    return {
      checkInCount: await countSavedCheckIns(transaction, { showId }),
      photoCount: slots.reduce((sum, slot) => sum + slot.photoCount, 0),
      previewPhotos: slots.length > 0 ? await listPreviewPhotos(transaction, showId, slots[0]) : [],
      firstWeight: weights.at(-1) ?? null,
      lastWeight: weights[0] ?? null,
    };
  });
}
