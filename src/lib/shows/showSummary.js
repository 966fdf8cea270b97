import { WEIGHT_METRIC } from '../../data/metrics';
import { countSavedCheckIns } from '../../db/checkInRepository';
import { findKeeper, listKeeperSlots } from '../../db/keeperQueries';
import { listMetricEntries } from '../../db/measurementRepository';

const PREVIEW_PHOTO_COUNT = 4;

/** Returns one slot's keepers, evenly spaced from first to latest; for an inactive show, the latest. */
async function listPreviewPhotos(database, show, { poseId, slotIndex, photoCount }) {
  const previewCount = show.isActive ? Math.min(PREVIEW_PHOTO_COUNT, photoCount) : 1;
  const step = (photoCount - 1) / Math.max(previewCount - 1, 1);
  const photos = await Promise.all(
    Array.from({ length: previewCount }, (_, index) =>
      findKeeper(database, {
        showId: show.id,
        poseId,
        slotIndex,
        offset: Math.round(index * step),
      }),
    ),
  );
  // A deletion after photoCount was read leaves an offset without a keeper.
  return photos.filter(Boolean).reverse();
}

async function findPrepWeight(database, { prepStartDate, showDate }, { isOldestFirst }) {
  const [weight = null] = await listMetricEntries(database, {
    metric: WEIGHT_METRIC.id,
    fromDate: prepStartDate,
    toDate: showDate,
    isOldestFirst,
    limit: 1,
  });
  return weight;
}

export async function getShowSummary({ database }, show) {
  const slots = await listKeeperSlots(database, { showId: show.id });
  return {
    checkInCount: await countSavedCheckIns(database, { showId: show.id }),
    photoCount: slots.reduce((sum, slot) => sum + slot.photoCount, 0),
    previewPhotos: slots.length > 0 ? await listPreviewPhotos(database, show, slots[0]) : [],
    firstWeight: await findPrepWeight(database, show, { isOldestFirst: true }),
    lastWeight: await findPrepWeight(database, show, { isOldestFirst: false }),
  };
}
