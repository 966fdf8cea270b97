import { createReader } from 'exifreader/core';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { createPhotoPicker } from '../../src/services/photoPicker';

jest.mock('exifreader/core', () => ({ createReader: jest.fn() }));
jest.mock('exifreader/formats', () => ({}));
jest.mock('exifreader/tags/exif', () => ({}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

const PHOTO_URI = 'file:///cache/a.heic';
const loadTags = jest.fn();

let deletedUris;

function mockSelection(assets) {
  const result = { canceled: assets === null, assets };
  launchImageLibraryAsync.mockResolvedValue(result);
  getDocumentAsync.mockResolvedValue(result);
}

beforeEach(() => {
  deletedUris = [];
  loadTags.mockResolvedValue({});
  createReader.mockReturnValue({ load: loadTags });
  File.mockImplementation((uri) => ({
    bytes: async () => new Uint8Array(),
    delete: () => deletedUris.push(uri),
  }));
});

describe.each(['pickFromPhotos', 'pickFromFiles'])('%s selection', (methodName) => {
  test('is empty when the picker is cancelled', async () => {
    mockSelection(null);

    expect(await createPhotoPicker()[methodName](200)).toEqual([]);
  });

  test('has at most limit photos', async () => {
    mockSelection([{ uri: PHOTO_URI }, { uri: 'file:///cache/b.jpg' }]);

    expect(await createPhotoPicker()[methodName](1)).toMatchObject([{ uri: PHOTO_URI }]);
  });

  test('leaves no cached copy of a photo beyond the limit', async () => {
    mockSelection([{ uri: PHOTO_URI }, { uri: 'file:///cache/b.jpg' }]);

    await createPhotoPicker()[methodName](1);

    expect(deletedUris).toEqual(['file:///cache/b.jpg']);
  });

  test('has a null exifDate for a photo without EXIF', async () => {
    mockSelection([{ uri: PHOTO_URI }]);

    expect(await createPhotoPicker()[methodName](200)).toMatchObject([{ exifDate: null }]);
  });
});

describe('pickFromPhotos', () => {
  test('returns the name and capture time', async () => {
    const exif = { DateTimeOriginal: '2024:03:10 02:30:00' };
    mockSelection([{ uri: PHOTO_URI, fileName: 'IMG_1.HEIC', exif }]);

    expect(await createPhotoPicker().pickFromPhotos(200)).toEqual([
      { uri: PHOTO_URI, name: 'IMG_1.HEIC', exifDate: '2024-03-10T02:30:00' },
    ]);
  });

  test('ignores the zero date of a camera whose clock was not set', async () => {
    mockSelection([{ uri: PHOTO_URI, exif: { DateTimeOriginal: '0000:00:00 00:00:00' } }]);

    expect(await createPhotoPicker().pickFromPhotos(200)).toMatchObject([{ exifDate: null }]);
  });

  test('requests EXIF data', async () => {
    mockSelection(null);

    await createPhotoPicker().pickFromPhotos(200);

    const [options] = launchImageLibraryAsync.mock.lastCall;
    expect(options.exif).toBe(true);
  });

  test('passes a selectionLimit that the platform accepts', async () => {
    mockSelection(null);

    await createPhotoPicker().pickFromPhotos(200);

    const [options] = launchImageLibraryAsync.mock.lastCall;
    expect(options.selectionLimit).toBe(Platform.select({ ios: 200, android: 0 }));
  });
});

describe('pickFromFiles', () => {
  test('reads the capture time from the file', async () => {
    mockSelection([{ uri: PHOTO_URI, name: 'front.heic' }]);
    loadTags.mockResolvedValue({
      exif: { DateTimeOriginal: { description: '2022:11:05 07:12:09' } },
    });

    expect(await createPhotoPicker().pickFromFiles(200)).toEqual([
      { uri: PHOTO_URI, name: 'front.heic', exifDate: '2022-11-05T07:12:09' },
    ]);
  });

  test('keeps a file whose metadata cannot be read', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    mockSelection([{ uri: PHOTO_URI, name: 'damaged.heic' }]);
    loadTags.mockRejectedValue(new Error('Invalid image format'));

    expect(await createPhotoPicker().pickFromFiles(200)).toEqual([
      { uri: PHOTO_URI, name: 'damaged.heic', exifDate: null },
    ]);
  });
});
