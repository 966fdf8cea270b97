import { THUMBNAIL_LONG_EDGE } from '../../constants/limits';
import { THUMBNAIL_DIRECTORY } from '../../constants/storagePaths';
import { updatePhoto } from '../../db/photoRepository';
import { getFileName } from '../../domain/paths';
import { commitFiles } from './storage';

const THUMBNAIL_QUALITY = 0.8;

/** Moves the file at uri to path and stores path in the photo's column. */
export function attachDerivedFile(services, { photoId, column, uri, path }) {
  return commitFiles(services, [{ uri, path }], async (transaction) => {
    if (!(await updatePhoto(transaction, photoId, { [column]: path }))) {
      throw new Error(`Photo ${photoId} was deleted before its ${column} was stored`);
    }
  });
}

/** Stores nothing once signal is aborted, because a later run creates the same thumbnail. */
export async function createThumbnail(services, photo, signal) {
  const { files, images } = services;
  const { uri } = await images.encodeJpeg(files.getDocumentUri(photo.fileUri), {
    maxLongEdge: THUMBNAIL_LONG_EDGE,
    quality: THUMBNAIL_QUALITY,
  });
  if (signal?.aborted) {
    await files.deleteFile(uri);
    return;
  }
  const path = `${THUMBNAIL_DIRECTORY}/${getFileName(photo.fileUri)}`;
  await attachDerivedFile(services, { photoId: photo.id, column: 'thumbnailUri', uri, path });
}
