import { number, object, string } from 'yup';
import { BACKUP_MAX_ENTRY_COUNT } from '../constants/limits';
import { DATABASE_FILE_NAME, MANIFEST_FILE_NAME } from '../constants/storagePaths';
import { CodedError } from '../utils/CodedError';

const FORMAT_VERSION = 1;

const APP_ID = 'quarter-turn';
const MANIFEST_MAX_BYTES = 64 * 1024;
// An absolute path, a drive letter, a backslash, a NUL or a ".." segment.
const ESCAPING_PATH_PATTERN = /^\/|^[a-z]:|[\\\0]|(^|\/)\.\.(\/|$)/i;

const PREFERENCES_SCHEMA = object({
  units: string().required().oneOf(['metric', 'imperial']),
  appearance: string().required().oneOf(['system', 'light', 'dark']),
  voicePhrase: string().required(),
  athleteName: string().defined(),
  backdropId: string().required(),
});

const MANIFEST_SCHEMA = object({
  formatVersion: number().required().integer().min(1),
  createdAt: string().required().datetime(),
  preferences: PREFERENCES_SCHEMA,
});

/** Copies only the preferences from settings: never premium, the free count or the app lock. */
export function createManifest(settings, createdAt) {
  return {
    app: APP_ID,
    formatVersion: FORMAT_VERSION,
    createdAt,
    preferences: PREFERENCES_SCHEMA.cast(settings, { stripUnknown: true }),
  };
}

/** Returns { formatVersion, createdAt, preferences }, without any other key that the file holds. */
export function validateManifest(manifest) {
  if (manifest?.app !== APP_ID) {
    throw new CodedError('foreign', `Manifest app is ${manifest?.app}; expected ${APP_ID}`);
  }
  if (manifest.formatVersion > FORMAT_VERSION) {
    throw new CodedError(
      'newerVersion',
      `Unsupported backup formatVersion ${manifest.formatVersion}; expected at most ${FORMAT_VERSION}`,
    );
  }
  return MANIFEST_SCHEMA.validateSync(manifest, { stripUnknown: true });
}

/** Checks the { path, size } entries of a zip before anything is extracted. */
export function validateEntries(entries) {
  if (entries.length > BACKUP_MAX_ENTRY_COUNT) {
    throw new CodedError(
      'tooManyEntries',
      `The zip has ${entries.length} entries; expected at most ${BACKUP_MAX_ENTRY_COUNT}`,
    );
  }
  const escapingEntry = entries.find(({ path }) => ESCAPING_PATH_PATTERN.test(path));
  if (escapingEntry) {
    throw new CodedError('unsafePath', `Entry ${escapingEntry.path} escapes its directory`);
  }
  if (
    !entries.some(({ path, size }) => path === MANIFEST_FILE_NAME && size <= MANIFEST_MAX_BYTES)
  ) {
    throw new CodedError(
      'foreign',
      `The zip has no ${MANIFEST_FILE_NAME} of at most ${MANIFEST_MAX_BYTES} bytes`,
    );
  }
}

export function hasDatabaseEntry(entries) {
  return entries.some(({ path, size }) => path === DATABASE_FILE_NAME && size > 0);
}
