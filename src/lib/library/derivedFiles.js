import { THUMBNAIL_LONG_EDGE } from '../../constants/limits';
import { getPhoto, updatePhoto } from '../../db/photoRepository';
import { getCutoutPath, getThumbnailPath } from '../../domain/paths';
import { runWithScaledPhoto } from '../graphics/photoDecoding';
import { createCutout, MAX_CUTOUT_EDGE } from '../vision/cutout';
import { commitFiles } from './storage';
import { runInTemporaryDirectory } from './temporaryFiles';

export const THUMBNAIL_OPTIONS = { maxLongEdge: THUMBNAIL_LONG_EDGE, quality: 0.8 };

/** Moves the file at uri to path and stores path in the photo's column. */
function attachDerivedFile(services, { photoId, column, uri, path }) {
  return commitFiles(services, [{ uri, path }], async (transaction) => {
    if (!(await updatePhoto(transaction, photoId, { [column]: path }))) {
      throw new Error(`Photo ${photoId} was deleted before its ${column} was stored`);
    }
  });
}

/** Stores nothing once signal is aborted, because a later run creates the same thumbnail. */
export async function createThumbnail(services, photo, signal) {
  const { files, images } = services;
  const { uri } = await images.encodeJpeg(files.getDocumentUri(photo.fileUri), THUMBNAIL_OPTIONS);
  if (signal?.aborted) {
    await files.deleteFile(uri);
    return;
  }
  const path = getThumbnailPath(photo.fileUri);
  await attachDerivedFile(services, { photoId: photo.id, column: 'thumbnailUri', uri, path });
}

/** Returns the path of the photo's cutout, which is created once, or null without a person. */
export async function ensureCutout(services, { photoId, onProgress }) {
  const { cutoutUri, fileUri } = await getPhoto(services.database, photoId);
  if (cutoutUri) {
    return cutoutUri;
  }
  return runInTemporaryDirectory(services, async (directoryUri) => {
    const uri = `${directoryUri}/cutout.png`;
    const hasPerson = await runWithScaledPhoto(
      services,
      { uri: services.files.getDocumentUri(fileUri), maxLongEdge: MAX_CUTOUT_EDGE },
      (sourceUri) => createCutout(services, { sourceUri, targetUri: uri, onProgress }),
    );
    if (!hasPerson) {
      return null;
    }
    const path = getCutoutPath(fileUri);
    await attachDerivedFile(services, { photoId, column: 'cutoutUri', uri, path });
    return path;
  });
}
