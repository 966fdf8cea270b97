import { insertCheckIn } from '../../src/db/checkInRepository';
import { insertPhoto } from '../../src/db/photoRepository';
import { createLocalInstant, formatInstant } from '../../src/domain/dates';
import { getThumbnailPath } from '../../src/domain/paths';
import { createDefaultPlan, getEnabledSlots } from '../../src/domain/sessionPlan';
import { getPhotoPath } from '../../src/lib/library/storage';
import { getSampleName } from './sampleNames';

const LOCAL_TIME = '07:12';

function getDefaultPoseIds(show) {
  return getEnabledSlots(createDefaultPlan(show.id, show.division)).map((slot) => slot.poseId);
}

/** Inserts a saved check-in with one sample photo per pose, and returns it with its `photos`. */
export async function insertSampleCheckIn(
  { database, files, ids, samples },
  { show, localDate, stage = 2, poseIds = getDefaultPoseIds(show), note = null },
) {
  const date = formatInstant(createLocalInstant(localDate, LOCAL_TIME));
  const checkIn = {
    id: ids.createId(),
    showId: show.id,
    date,
    localDate,
    localTime: LOCAL_TIME,
    note,
    status: 'saved',
    savedAt: date,
  };
  await insertCheckIn(database, checkIn);

  const photos = [];
  for (const [orderIndex, poseId] of poseIds.entries()) {
    const id = ids.createId();
    const photo = {
      id,
      checkInId: checkIn.id,
      poseId,
      slotIndex: photos.filter((other) => other.poseId === poseId).length,
      orderIndex,
      fileUri: getPhotoPath(id),
      thumbnailUri: getThumbnailPath(getPhotoPath(id)),
      ...samples.size,
      isKeeper: true,
      burstIndex: 0,
      source: 'camera',
    };
    const sampleName = getSampleName({ poseId, division: show.division, stage });
    await files.writeBytes(
      files.getDocumentUri(photo.fileUri),
      await samples.readSample(sampleName),
    );
    await files.writeBytes(
      files.getDocumentUri(photo.thumbnailUri),
      await samples.readThumbnail(sampleName),
    );
    await insertPhoto(database, photo);
    photos.push(photo);
  }
  return { ...checkIn, photos };
}
