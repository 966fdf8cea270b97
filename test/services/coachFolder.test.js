import AsyncStorage from '@react-native-async-storage/async-storage';
import { getNetworkStateAsync } from 'expo-network';
import { Platform } from 'react-native';
import { createCoachFolder } from '../../src/services/coachFolder';
import { mockFileProvider } from './mockFileProvider';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));
jest.mock('expo-file-system', () => ({ Directory: jest.fn(), File: jest.fn() }));
jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));

const PHOTO = { uri: 'file:///cache/export/front.jpg' };

let provider;
let coachFolder;

async function connectWithSubdirectory() {
  await coachFolder.connect();
  const { folderId } = await coachFolder.ensureFolder();
  return provider.subdirectories.get(folderId);
}

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  getNetworkStateAsync.mockResolvedValue({ isInternetReachable: true });
  provider = mockFileProvider([PHOTO.uri]);
  coachFolder = createCoachFolder();
});

describe('connect', () => {
  test('describes a cloud directory', async () => {
    expect(await coachFolder.connect()).toEqual({
      directoryName: Platform.select({ ios: 'Coach', android: 'Cloud folder' }),
      isLocalStorage: false,
    });
  });

  test('describes a directory on local storage', async () => {
    provider.isLocalStorage = true;

    expect(await coachFolder.connect()).toEqual({ directoryName: 'Coach', isLocalStorage: true });
  });

  test('returns null when the picker is cancelled', async () => {
    provider.isPickerCancelled = true;

    expect(await coachFolder.connect()).toBeNull();
  });

  test('keeps the connection when the picker is cancelled', async () => {
    await connectWithSubdirectory();
    provider.isPickerCancelled = true;

    await coachFolder.connect();

    expect(await coachFolder.getStatus()).toMatchObject({ status: 'ok' });
  });

  test('keeps the subdirectory when the same directory is picked again', async () => {
    await connectWithSubdirectory();

    await connectWithSubdirectory();

    expect(provider.subdirectories.size).toBe(1);
  });

  test('keeps access across a restart', async () => {
    await connectWithSubdirectory();

    expect(await createCoachFolder().upload(PHOTO)).toEqual({ status: 'ok' });
  });
});

describe('ensureFolder', () => {
  test('reuses a writable subdirectory', async () => {
    await connectWithSubdirectory();

    await coachFolder.ensureFolder();

    expect(provider.subdirectories.size).toBe(1);
  });

  test('leaves no file behind when it tests write access', async () => {
    const subdirectory = await connectWithSubdirectory();

    await coachFolder.ensureFolder();

    expect(subdirectory.fileNames).toEqual([]);
  });

  test('replaces a deleted subdirectory', async () => {
    await connectWithSubdirectory();
    provider.subdirectories.clear();

    await coachFolder.ensureFolder();

    expect(await coachFolder.upload(PHOTO)).toEqual({ status: 'ok' });
  });

  test('replaces a subdirectory that refuses writes', async () => {
    const subdirectory = await connectWithSubdirectory();
    subdirectory.isWritable = false;

    await coachFolder.ensureFolder();

    expect(await coachFolder.upload(PHOTO)).toEqual({ status: 'ok' });
  });

  test.each(['isParentReadable', 'isParentWritable'])(
    'reports accessRevoked when %s is false',
    async (permission) => {
      await coachFolder.connect();
      provider[permission] = false;

      expect(await coachFolder.ensureFolder()).toEqual({ status: 'accessRevoked', folderId: null });
    },
  );

  test('reports offline without a network', async () => {
    await coachFolder.connect();
    getNetworkStateAsync.mockResolvedValue({ isInternetReachable: false });

    expect(await coachFolder.ensureFolder()).toEqual({ status: 'offline', folderId: null });
  });
});

describe('upload', () => {
  let subdirectory;

  beforeEach(async () => {
    subdirectory = await connectWithSubdirectory();
  });

  test('copies the file under its own name', async () => {
    await coachFolder.upload(PHOTO);

    expect(subdirectory.fileNames).toEqual(['front.jpg']);
  });

  test('overwrites the earlier copy on a retry', async () => {
    await coachFolder.upload(PHOTO);

    expect(await coachFolder.upload(PHOTO)).toEqual({ status: 'ok' });
  });

  test('reports notFound for a missing subdirectory in a readable parent', async () => {
    provider.subdirectories.clear();

    expect(await coachFolder.upload(PHOTO)).toEqual({ status: 'notFound' });
  });

  test('reports notFound when the subdirectory is deleted during the copy', async () => {
    provider.onCopy = () => provider.subdirectories.clear();

    expect(await coachFolder.upload(PHOTO)).toEqual({ status: 'notFound' });
  });

  test('reports accessRevoked for a refused write', async () => {
    subdirectory.isWritable = false;

    expect(await coachFolder.upload(PHOTO)).toEqual({ status: 'accessRevoked' });
  });

  test('reports accessRevoked for an unreadable parent', async () => {
    provider.isParentReadable = false;

    expect(await coachFolder.upload(PHOTO)).toEqual({ status: 'accessRevoked' });
  });

  test('reports offline without a network', async () => {
    getNetworkStateAsync.mockResolvedValue({ isInternetReachable: false });

    expect(await coachFolder.upload(PHOTO)).toEqual({ status: 'offline' });
  });

  test('rejects a missing local file', async () => {
    await expect(coachFolder.upload({ uri: 'file:///cache/a.jpg' })).rejects.toThrow(
      'No such file',
    );
  });

  test('does not undo a disconnect that happens during the copy', async () => {
    provider.onCopy = () => coachFolder.disconnect();

    await coachFolder.upload(PHOTO);

    expect(await coachFolder.getStatus()).toMatchObject({ directoryName: null });
  });

  if (Platform.OS === 'ios') {
    test('replaces a stale bookmark', async () => {
      provider.validBookmarks = ['bookmark-1', 'bookmark-2'];

      await coachFolder.upload(PHOTO);
      provider.validBookmarks = ['bookmark-2'];

      expect(await coachFolder.getStatus()).toMatchObject({ status: 'ok' });
    });
  }
});

test('disconnect forgets the directory', async () => {
  await connectWithSubdirectory();

  await coachFolder.disconnect();

  expect(await coachFolder.getStatus()).toEqual({
    status: 'accessRevoked',
    directoryName: null,
    isLocalStorage: false,
  });
});
