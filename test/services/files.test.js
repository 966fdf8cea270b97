import { Paths } from 'expo-file-system';
import { createFiles } from '../../src/services/files';

const mockSizesByUri = new Map();
const mockGetCopiedSize = jest.fn();

// As in the library, copy and move are asynchronous and need the parent directory.
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(uri) {
      this.uri = uri;
    }

    get exists() {
      return mockSizesByUri.has(this.uri);
    }

    get size() {
      return mockSizesByUri.get(this.uri) ?? 0;
    }

    get parentDirectory() {
      return new Entry(this.uri.slice(0, this.uri.lastIndexOf('/')));
    }

    create() {
      mockSizesByUri.set(this.uri, 0);
    }

    delete() {
      if (!mockSizesByUri.delete(this.uri)) {
        throw new Error(`${this.uri} does not exist`);
      }
    }

    async copy(target, { overwrite }) {
      await new Promise((resolve) => setImmediate(resolve));
      if (!target.parentDirectory.exists || (target.exists && !overwrite)) {
        throw new Error(`Cannot write ${target.uri}`);
      }
      mockSizesByUri.set(target.uri, mockGetCopiedSize(this.size));
    }

    async move(target, options = {}) {
      await this.copy(target, options);
      this.delete();
    }
  }
  return { Directory: Entry, File: Entry, Paths: { join: (...parts) => parts.join('/') } };
});

const SOURCE_URI = 'file:///cache/shot.jpg';
const TARGET_URI = 'file:///documents/photos/shot.jpg';

const files = createFiles();

beforeEach(() => {
  mockSizesByUri.clear();
  mockSizesByUri.set(SOURCE_URI, 100);
  mockGetCopiedSize.mockImplementation((size) => size);
});

test('resolves a path against the current document directory', () => {
  Paths.document = 'file:///updated/documents';

  expect(files.getDocumentUri('library/a.jpg')).toBe('file:///updated/documents/library/a.jpg');
});

test('a move into a new directory is complete when it resolves', async () => {
  await files.moveFile(SOURCE_URI, TARGET_URI);

  expect(await files.hasFile(SOURCE_URI)).toBe(false);
  expect(await files.getFileSize(TARGET_URI)).toBe(100);
});

test.each(['copyFile', 'moveFile'])('%s overwrites the target', async (methodName) => {
  mockSizesByUri.set(TARGET_URI, 5);

  await files[methodName](SOURCE_URI, TARGET_URI);

  expect(await files.getFileSize(TARGET_URI)).toBe(100);
});

test.each([0, 99])('rejects a copy that holds %i of 100 bytes', async (copiedSize) => {
  mockGetCopiedSize.mockReturnValue(copiedSize);

  await expect(files.copyFile(SOURCE_URI, TARGET_URI)).rejects.toThrow(
    `Copied ${copiedSize} bytes`,
  );
});

test.each(['deleteFile', 'deleteDirectory'])('%s accepts a missing path', async (methodName) => {
  await expect(files[methodName](TARGET_URI)).resolves.toBeUndefined();
});

test.each([null, 0, 5e9])('reports free space of %s unchanged', async (freeBytes) => {
  Paths.availableDiskSpace = freeBytes;

  expect(await files.getFreeBytes()).toBe(freeBytes);
});

test('a missing directory lists no files', async () => {
  expect(await files.listFiles('file:///missing')).toEqual([]);
});

test('refuses to move a directory into an existing one', async () => {
  await files.createDirectory('file:///library');

  await expect(files.moveDirectory('file:///staging', 'file:///library')).rejects.toThrow(
    'already exists',
  );
});
