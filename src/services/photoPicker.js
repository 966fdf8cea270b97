import { createReader } from 'exifreader/core';
import { heic, jpeg, png, webp } from 'exifreader/formats';
import { DateTimeOriginal } from 'exifreader/tags/exif';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import moment from 'moment';
import { Platform } from 'react-native';
import { getFileName } from '../domain/paths';

const SYSTEM_SELECTION_LIMIT = 0;

function parseExifDate(dateTimeOriginal) {
  // EXIF stores wall-clock time. UTC mode keeps the device's time zone rules from shifting it.
  const date = moment.utc(dateTimeOriginal ?? '', 'YYYY:MM:DD HH:mm:ss', true);
  return date.isValid() ? date.format('YYYY-MM-DDTHH:mm:ss') : null;
}

async function readExifDate(uri) {
  const reader = createReader({ formats: [jpeg, heic, png, webp], tags: [DateTimeOriginal] });
  try {
    const tags = await reader.load(await new File(uri).bytes());
    return parseExifDate(tags.exif?.DateTimeOriginal?.description);
  } catch (error) {
    console.warn(`Cannot read DateTimeOriginal from ${uri}`, error);
    return null;
  }
}

/** Returns the first limit assets and deletes the cached copies of the rest. */
function discardExcessAssets(assets, limit) {
  assets.slice(limit).forEach((asset) => new File(asset.uri).delete());
  return assets.slice(0, limit);
}

/**
 * Both methods resolve with at most limit photos, { uri, name, exifDate }, and with none when the
 * picker is cancelled. uri is a copy in the cache, possibly HEIC, that the caller deletes.
 * exifDate is the local capture time as YYYY-MM-DDTHH:mm:ss, or null.
 */
export function createPhotoPicker() {
  return {
    async pickFromPhotos(limit) {
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: true,
        // Android throws if selectionLimit exceeds MediaStore.getPickImagesMaxLimit().
        selectionLimit: Platform.OS === 'android' ? SYSTEM_SELECTION_LIMIT : limit,
        exif: true,
        shouldDownloadFromNetwork: true,
      });
      return discardExcessAssets(assets ?? [], limit).map((asset) => ({
        uri: asset.uri,
        name: asset.fileName ?? getFileName(asset.uri),
        exifDate: parseExifDate(asset.exif?.DateTimeOriginal),
      }));
    },

    async pickFromFiles(limit) {
      const { assets } = await getDocumentAsync({
        type: 'image/*',
        multiple: true,
        copyToCacheDirectory: true,
      });
      const photos = [];
      // Sequential reads keep one photo in memory at a time.
      for (const { uri, name } of discardExcessAssets(assets ?? [], limit)) {
        photos.push({ uri, name, exifDate: await readExifDate(uri) });
      }
      return photos;
    },
  };
}
