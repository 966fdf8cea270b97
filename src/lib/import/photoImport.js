import { IMPORT_LONG_EDGE } from '../../constants/limits';
import { insertCheckIn, listSavedCheckIns, updateCheckIn } from '../../db/checkInRepository';
import { insertPhoto, listCheckInPhotos } from '../../db/photoRepository';
import { createLocalInstant, formatInstant, getLocalDate } from '../../domain/dates';
import { parseCaptureTime } from '../../domain/importDrafts';
import { getThumbnailPath } from '../../domain/paths';
import { splitIntoChunks } from '../../utils/arrays';
import { THUMBNAIL_OPTIONS } from '../library/derivedFiles';
import { assertFreeSpace, commitFiles, getPhotoPath } from '../library/storage';
import { discardDirectory } from '../library/temporaryFiles';

const PHOTO_OPTIONS = { maxLongEdge: IMPORT_LONG_EDGE, quality: 0.92 };
// Limited by memory: a decoded 12 MP photo takes 48 MB.
const CONCURRENT_PHOTO_COUNT = 2;

async function createDraft({ clock, files, ids, images }, pickedPhoto, directoryUri) {
  const id = ids.createId();
  const uri = `${directoryUri}/${id}.jpg`;
  const thumbnailUri = getThumbnailPath(uri);
  const photo = await images.encodeJpeg(pickedPhoto.uri, PHOTO_OPTIONS);
  await files.moveFile(photo.uri, uri);
  const thumbnail = await images.encodeJpeg(uri, THUMBNAIL_OPTIONS);
  await files.moveFile(thumbnail.uri, thumbnailUri);
  return {
    id,
    name: pickedPhoto.name,
    uri,
    thumbnailUri,
    width: photo.width,
    height: photo.height,
    pose: null,
    ...parseCaptureTime(pickedPhoto.exifDate, getLocalDate(clock.getNow())),
  };
}

/**
 * Re-encodes picked photos into directoryUri, upright and without metadata, and deletes the
 * picker's copies. Returns { drafts, unreadableNames }. A rejection deletes directoryUri.
 */
export async function createDrafts(services, { pickedPhotos, directoryUri, reportProgress }) {
  const { files, logger } = services;
  const drafts = [];
  const unreadableNames = [];
  try {
    for (const chunk of splitIntoChunks(pickedPhotos, CONCURRENT_PHOTO_COUNT)) {
      await reportProgress((drafts.length + unreadableNames.length) / pickedPhotos.length);
      await assertFreeSpace(services);
      const results = await Promise.allSettled(
        chunk.map((pickedPhoto) => createDraft(services, pickedPhoto, directoryUri)),
      );
      for (const [index, result] of results.entries()) {
        if (result.status === 'fulfilled') {
          drafts.push(result.value);
        } else {
          logger.logError(result.reason);
          unreadableNames.push(chunk[index].name);
        }
      }
    }
    return { drafts, unreadableNames };
  } catch (error) {
    await discardDirectory(services, directoryUri);
    throw error;
  } finally {
    await Promise.all(pickedPhotos.map(({ uri }) => files.deleteFile(uri).catch(logger.logError)));
  }
}

async function findOrCreateCheckIn({ clock, ids }, transaction, { showId, localDate, localTime }) {
  const savedAt = formatInstant(clock.getNow());
  const [checkIn] = await listSavedCheckIns(transaction, { showId, localDate, limit: 1 });
  if (checkIn) {
    // The backup reminder counts check-ins by savedAt.
    await updateCheckIn(transaction, checkIn.id, { savedAt });
    return checkIn.id;
  }
  const id = ids.createId();
  const date = formatInstant(createLocalInstant(localDate, localTime));
  await insertCheckIn(transaction, {
    id,
    showId,
    date,
    localDate,
    localTime: localTime.slice(0, 5),
    status: 'saved',
    savedAt,
  });
  return id;
}

function getNextIndex(photos, field) {
  return Math.max(-1, ...photos.map((photo) => photo[field])) + 1;
}

async function appendPhoto(transaction, checkInId, { id, width, height, pose: { poseId } }) {
  const photos = await listCheckInPhotos(transaction, [checkInId]);
  const posePhotos = photos.filter((photo) => photo.poseId === poseId);
  await insertPhoto(transaction, {
    id,
    checkInId,
    poseId,
    slotIndex: getNextIndex(posePhotos, 'slotIndex'),
    orderIndex: getNextIndex(photos, 'orderIndex'),
    fileUri: getPhotoPath(id),
    thumbnailUri: getThumbnailPath(getPhotoPath(id)),
    width,
    height,
    isKeeper: true,
    burstIndex: 0,
    source: 'import',
  });
}

/** Saves all dated groups of groupDrafts, or none. The drafts remain, so a failure can be retried. */
export async function saveDrafts(services, { showId, groups }) {
  const newFiles = groups
    .flatMap((group) => group.drafts)
    .flatMap(({ id, uri, thumbnailUri }) => [
      { uri, path: getPhotoPath(id), isSourceKept: true },
      { uri: thumbnailUri, path: getThumbnailPath(getPhotoPath(id)), isSourceKept: true },
    ]);
  const fileSizes = await Promise.all(newFiles.map(({ uri }) => services.files.getFileSize(uri)));
  const totalBytes = fileSizes.reduce((sum, size) => sum + size, 0);
  await assertFreeSpace(services, totalBytes);
  await commitFiles(services, newFiles, async (transaction) => {
    for (const { localDate, drafts } of groups) {
      const checkInId = await findOrCreateCheckIn(services, transaction, {
        showId,
        localDate,
        localTime: drafts[0].localTime,
      });
      for (const draft of drafts) {
        await appendPhoto(transaction, checkInId, draft);
      }
    }
  });
}
