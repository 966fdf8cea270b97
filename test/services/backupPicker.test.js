import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';
import { createBackupPicker } from '../../src/services/backupPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Directory: { pickDirectoryAsync: jest.fn() },
  File: jest.fn(),
}));

const BACKUP_NAME = 'Quarter-Turn.zip';
const BACKUP_SIZE = 100;

const backupPicker = createBackupPicker();

describe('pickDestination', () => {
  let entries;
  let controller;

  function listDisplayNames() {
    return [...entries].map((entry) => entry.displayName);
  }

  /** On Android, an entry's name is the last segment of its URI: an opaque document id. */
  function addEntry(displayName, size) {
    const name = Platform.select({ ios: displayName, android: `doc=${entries.size}` });
    const entry = {
      displayName,
      name,
      size,
      uri: `picked/${name}`,
      delete: () => entries.delete(entry),
    };
    entries.add(entry);
  }

  async function writeBackup(copy) {
    File.mockReturnValue({ name: BACKUP_NAME, size: BACKUP_SIZE, copy });
    const destination = await backupPicker.pickDestination();
    return destination.writeFile(`file:///cache/${BACKUP_NAME}`, controller.signal);
  }

  beforeEach(() => {
    entries = new Set();
    controller = new AbortController();
    addEntry('earlier.zip', BACKUP_SIZE);
    Directory.pickDirectoryAsync.mockResolvedValue({
      list: () => [...entries],
      info: () => ({ files: listDisplayNames() }),
    });
  });

  test('returns null when the picker is cancelled', async () => {
    const code = Platform.select({
      ios: 'ERR_FILE_PICKING_CANCELLED',
      android: 'ERR_PICKER_CANCELLED',
    });
    Directory.pickDirectoryAsync.mockRejectedValue({ code });

    expect(await backupPicker.pickDestination()).toBeNull();
  });

  test('rejects on any other picker error', async () => {
    Directory.pickDirectoryAsync.mockRejectedValue(new Error('No activity'));

    await expect(backupPicker.pickDestination()).rejects.toThrow('No activity');
  });

  test('keeps a complete copy', async () => {
    await writeBackup(async () => addEntry(BACKUP_NAME, BACKUP_SIZE));

    expect(listDisplayNames()).toEqual(['earlier.zip', BACKUP_NAME]);
  });

  test('rejects and deletes a short copy, although an earlier file has the full size', async () => {
    await expect(writeBackup(async () => addEntry(BACKUP_NAME, 40))).rejects.toThrow(
      'No copy of 100 bytes',
    );

    expect(listDisplayNames()).toEqual(['earlier.zip']);
  });

  test('deletes a copy that was cancelled while it ran', async () => {
    async function copyAndCancel() {
      controller.abort();
      addEntry(BACKUP_NAME, BACKUP_SIZE);
    }

    await expect(writeBackup(copyAndCancel)).rejects.toThrow('aborted');

    expect(listDisplayNames()).toEqual(['earlier.zip']);
  });

  test('does not delete a file that another app added during a failed copy', async () => {
    async function failCopy() {
      addEntry('meal-plan.pdf', 5);
      throw new Error('Quota exceeded');
    }

    await expect(writeBackup(failCopy)).rejects.toThrow('Quota exceeded');

    expect(listDisplayNames()).toEqual(['earlier.zip', 'meal-plan.pdf']);
  });
});

describe('pickFile', () => {
  test('allows moving the file only on iOS, where it is a copy', async () => {
    getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'picked/a.zip', size: 7 }] });

    expect(await backupPicker.pickFile()).toEqual({
      uri: 'picked/a.zip',
      size: 7,
      isTemporaryCopy: Platform.select({ ios: true, android: false }),
    });
  });

  test('accepts every type and makes no copy in the cache', async () => {
    getDocumentAsync.mockResolvedValue({ assets: null });

    await backupPicker.pickFile();

    expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: false });
  });

  test('returns null when the picker is cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await backupPicker.pickFile()).toBeNull();
  });
});
