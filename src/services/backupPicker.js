import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';
import { throwIfAborted } from '../utils/async';

const CANCELLATION_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

/** Another app can have added a file meanwhile, so a new entry is not necessarily the copy. */
function findCopy(directory, newEntries, fileName) {
  const namedEntry = newEntries.find((entry) => entry.name === fileName);
  if (namedEntry) {
    return namedEntry;
  }
  // The name of a cloud provider's entry is its document id; only info() lists display names.
  const isOnlyNewEntry = newEntries.length === 1 && directory.info().files.includes(fileName);
  return isOnlyNewEntry ? newEntries[0] : null;
}

/** Copies the file at uri into directory. Deletes the copy and throws if it is short or cancelled. */
async function copyVerified(uri, directory, signal) {
  const source = new File(uri);
  // A content:// provider assigns the URI of the copy, so it is found by comparing listings.
  const previousUris = new Set(directory.list().map((entry) => entry.uri));
  const listNewEntries = () => directory.list().filter((entry) => !previousUris.has(entry.uri));
  try {
    await source.copy(directory);
    throwIfAborted(signal);
    if (!listNewEntries().some((entry) => entry.size === source.size)) {
      throw new Error(`No copy of ${source.size} bytes exists in ${directory.uri}`);
    }
  } catch (error) {
    findCopy(directory, listNewEntries(), source.name)?.delete();
    throw error;
  }
}

/** Both pickers resolve with null when cancelled. */
export function createBackupPicker() {
  return {
    /** Resolves with { writeFile(uri, signal) }. */
    async pickDestination() {
      try {
        const directory = await Directory.pickDirectoryAsync();
        return { writeFile: (uri, signal) => copyVerified(uri, directory, signal) };
      } catch (error) {
        if (CANCELLATION_CODES.includes(error.code)) {
          return null;
        }
        throw error;
      }
    },

    /** Resolves with { uri, size, isTemporaryCopy }. iOS hands over a copy; Android, the original. */
    async pickFile() {
      // Cloud providers report zip files under several MIME types.
      const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
      return assets
        ? { uri: assets[0].uri, size: assets[0].size ?? 0, isTemporaryCopy: Platform.OS === 'ios' }
        : null;
    },
  };
}
