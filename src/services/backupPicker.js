import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

const CANCELLATION_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

/** Copies the file at uri into directory. Throws, leaving no partial copy, unless the sizes match. */
async function copyVerified(uri, directory) {
  const source = new File(uri);
  // A content:// provider assigns the URI of the copy, so it is found by comparing listings.
  const previousUris = new Set(directory.list().map((entry) => entry.uri));
  const listNewEntries = () => directory.list().filter((entry) => !previousUris.has(entry.uri));
  try {
    await source.copy(directory);
    if (!listNewEntries().some((entry) => entry.size === source.size)) {
      throw new Error(`No copy of ${source.size} bytes exists in ${directory.uri}`);
    }
  } catch (error) {
    // Another app can have added a file meanwhile, so only an entry with our name is deleted.
    listNewEntries()
      .find((entry) => entry.name === source.name)
      ?.delete();
    throw error;
  }
}

/** Both pickers resolve with null when cancelled. */
export function createBackupPicker() {
  return {
    /** Resolves with { writeFile(uri) }. */
    async pickDestination() {
      try {
        const directory = await Directory.pickDirectoryAsync();
        return { writeFile: (uri) => copyVerified(uri, directory) };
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
