import { cancel, listContents, subscribe, unzip, zip } from 'react-native-zip-archive';
import { createArchive } from '../../src/services/archive';

jest.mock('react-native-zip-archive', () => ({
  NO_COMPRESSION: 0,
  cancel: jest.fn(),
  listContents: jest.fn(),
  subscribe: jest.fn(),
  unzip: jest.fn(),
  zip: jest.fn(),
}));

const ZIP_URI = 'file:///My%20Cache/backup.zip';

const archive = createArchive();
const subscription = { remove: jest.fn() };
let controller;

function createZip(onProgress) {
  return archive.createZip(['file:///My%20Documents/photos'], ZIP_URI, {
    signal: controller.signal,
    onProgress,
  });
}

beforeEach(() => {
  jest.resetAllMocks();
  subscribe.mockReturnValue(subscription);
  controller = new AbortController();
});

test('createZip passes decoded paths and does not compress', async () => {
  await createZip();

  expect(zip).toHaveBeenCalledWith(['/My Documents/photos'], '/My Cache/backup.zip', {
    compressionLevel: 0,
  });
});

test('extractZip passes decoded paths and the selected entries', async () => {
  await archive.extractZip(ZIP_URI, 'file:///My%20Cache/out', {
    entryPaths: ['manifest.json'],
    signal: controller.signal,
  });

  expect(unzip).toHaveBeenCalledWith('/My Cache/backup.zip', '/My Cache/out', {
    entries: ['manifest.json'],
  });
});

test('listEntries returns the uncompressed size of each entry', async () => {
  listContents.mockResolvedValue([{ path: 'a.jpg', size: 9, compressedSize: 14 }]);

  expect(await archive.listEntries(ZIP_URI)).toEqual([{ path: 'a.jpg', size: 9 }]);
});

test('progress rises in whole percents, despite the early 100% of Android', async () => {
  const onProgress = jest.fn();
  zip.mockImplementation(async () => {
    const [listener] = subscribe.mock.lastCall;
    [0, 1, 1, 0.25, 0.251, 0.5, 1].forEach((progress) => listener({ progress }));
  });

  await createZip(onProgress);

  expect(onProgress.mock.calls).toEqual([[0.25], [0.5]]);
});

test('an abort cancels the native work and rejects after it has stopped', async () => {
  zip.mockImplementation(async () => controller.abort());

  await expect(createZip()).rejects.toThrow('aborted');
  expect(cancel).toHaveBeenCalledTimes(1);
});

test('an abort after completion does not cancel a later operation', async () => {
  await createZip();

  controller.abort();

  expect(cancel).not.toHaveBeenCalled();
});

test('a failure removes the progress subscription', async () => {
  zip.mockRejectedValue(new Error('unable to zip'));

  await expect(createZip()).rejects.toThrow('unable to zip');
  expect(subscription.remove).toHaveBeenCalled();
});
