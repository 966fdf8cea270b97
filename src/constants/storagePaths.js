// Relative to the document directory.
export const LIBRARY_DIRECTORY = 'library';
export const DATABASE_PATH = `${LIBRARY_DIRECTORY}/library.db`;
export const PHOTO_DIRECTORY = `${LIBRARY_DIRECTORY}/photos`;
export const THUMBNAIL_DIRECTORY = `${LIBRARY_DIRECTORY}/thumbnails`;
export const CUTOUT_DIRECTORY = `${LIBRARY_DIRECTORY}/cutouts`;

// Relative to the cache directory. Deleted at launch.
export const TEMPORARY_DIRECTORY = 'temporary';
