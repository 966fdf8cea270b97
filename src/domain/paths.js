import { PHOTO_DIRECTORY } from '../constants/storagePaths';

/** Returns the last segment of a path or URI. */
export function getFileName(path) {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Converts a file:// URI to the percent-decoded path that SQLite and the zip library require. */
export function convertUriToPath(uri) {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

export function getThumbnailPath(photoPath) {
  return photoPath.replace(/(\.jpg)?$/, '-thumbnail.jpg');
}

export function getCutoutPath(photoPath) {
  return photoPath.replace(/(\.jpg)?$/, '-cutout.png');
}

/** Returns whether path names a thumbnail or a cutout. */
export function isDerivedPath(path) {
  return /-(thumbnail\.jpg|cutout\.png)$/.test(path);
}

/** Returns whether path names a file directly inside PHOTO_DIRECTORY. */
export function isPhotoPath(path) {
  return (
    path === `${PHOTO_DIRECTORY}/${getFileName(path)}` && /^\w[\w.-]*$/.test(getFileName(path))
  );
}

/** Reduces text to lowercase ASCII words joined by hyphens, or to fallback when none remain. */
export function createFileSlug(text, fallback) {
  const words = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .match(/[a-z0-9]+/g);
  return words ? words.join('-') : fallback;
}
