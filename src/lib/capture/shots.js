import { insertPhoto, listCheckInPhotos } from '../../db/photoRepository';
import { isSameSlot } from '../../domain/poses';
import { throwIfAborted } from '../../utils/async';
import { CodedError } from '../../utils/CodedError';
import { deletePhotoRows, deleteQueuedFiles } from '../library/deletion';
import { commitFiles, getPhotoPath } from '../library/storage';
import { recordSessionProgress } from './sessions';

const SAMPLE_LONG_EDGE = 640;
const MAX_ATTEMPT_COUNT = 2;

/** A capture can still have the sampling size while the camera switches back to full size. */
async function takeFullSizePhoto({ camera, files }) {
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex += 1) {
    const shot = await camera.takePhoto();
    if (Math.max(shot.width, shot.height) > SAMPLE_LONG_EDGE) {
      return shot;
    }
    await files.deleteFile(shot.uri);
  }
  throw new Error(`takePhoto returned a long edge of at most ${SAMPLE_LONG_EDGE} px`);
}

/**
 * Returns up to burstCount { uri, width, height } shots in the cache. If the camera fails midway,
 * the earlier shots are returned; if it returns none, this throws a CodedError with code 'camera'.
 */
export async function takeBurst(services, { burstCount, signal, onShotStart }) {
  const shots = [];
  try {
    while (shots.length < burstCount && !signal.aborted) {
      onShotStart(shots.length + 1);
      shots.push(await takeFullSizePhoto(services));
    }
  } catch (error) {
    if (shots.length === 0) {
      throw new CodedError('camera', `takePhoto failed: ${error.message}`, { cause: error });
    }
    services.logger.logError(error);
  }
  if (signal.aborted) {
    await Promise.all(shots.map((shot) => services.files.deleteFile(shot.uri)));
  }
  throwIfAborted(signal);
  return shots;
}

/** Stores the shots of one slot. Its earlier shots are deleted in the same transaction. */
export async function storeShots(services, { checkInId, slot, orderIndex, nextOrderIndex, shots }) {
  const photos = shots.map(({ width, height }, burstIndex) => {
    const id = services.ids.createId();
    return {
      id,
      checkInId,
      poseId: slot.poseId,
      slotIndex: slot.slotIndex,
      orderIndex,
      fileUri: getPhotoPath(id),
      width,
      height,
      isKeeper: burstIndex === 0,
      burstIndex,
      source: 'camera',
    };
  });
  const newFiles = shots.map((shot, index) => ({ uri: shot.uri, path: photos[index].fileUri }));

  await commitFiles(services, newFiles, async (transaction) => {
    const storedPhotos = await listCheckInPhotos(transaction, [checkInId]);
    const replacedPhotos = storedPhotos.filter((photo) => isSameSlot(photo, slot));
    for (const photo of photos) {
      await insertPhoto(transaction, photo);
    }
    await deletePhotoRows(transaction, replacedPhotos);
    await recordSessionProgress(
      { ...services, database: transaction },
      { checkInId, nextOrderIndex },
    );
  });
  await deleteQueuedFiles(services);
}
