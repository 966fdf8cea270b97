export const DATABASE_FILE_NAME = 'library.db';
export const MANIFEST_FILE_NAME = 'manifest.json';
export const PHOTO_DIRECTORY_NAME = 'photos';

// Relative to the document directory.
export const LIBRARY_DIRECTORY = 'library';
export const DATABASE_PATH = `${LIBRARY_DIRECTORY}/${DATABASE_FILE_NAME}`;
/** Holds originals, thumbnails and cutouts. It is flat, as the zip library requires. */
export const PHOTO_DIRECTORY = `${LIBRARY_DIRECTORY}/${PHOTO_DIRECTORY_NAME}`;
export const RESTORE_STAGING_DIRECTORY = 'restore-staging';
export const RESTORE_READY_DIRECTORY = 'restore-ready';
export const REPLACED_LIBRARY_DIRECTORY = 'library-replaced';

// Relative to the cache directory.
export const TEMPORARY_DIRECTORY = 'temporary';
/** Deleted at launch. Expo libraries write copies of photos to all but the first. */
export const CACHE_DIRECTORIES = [
  TEMPORARY_DIRECTORY,
  'Camera',
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
];
