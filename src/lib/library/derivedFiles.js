import { THUMBNAIL_LONG_EDGE } from '../../constants/limits';
import { THUMBNAIL_DIRECTORY } from '../../constants/storagePaths';
import { updatePhoto } from '../../db/photoRepository';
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

export async function createThumbnail(services, photo) {
  const { files, ids, images } = services;
  const { uri } = await images.encodeJpeg(files.getDocumentUri(photo.fileUri), {
    maxLongEdge: THUMBNAIL_LONG_EDGE,
    quality: THUMBNAIL_QUALITY,
  });
  const path = `${THUMBNAIL_DIRECTORY}/${ids.createId()}.jpg`;
  await attachDerivedFile(services, { photoId: photo.id, column: 'thumbnailUri', uri, path });
}
