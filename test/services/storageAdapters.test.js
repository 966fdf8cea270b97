import AsyncStorage from '@react-native-async-storage/async-storage';
import { openDatabaseAsync } from 'expo-sqlite';
import { createKeyValueStore } from '../../src/services/keyValueStore';
import { createSqlite } from '../../src/services/sqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

test('sqlite opens an uncached connection to the file at the URI', async () => {
  await createSqlite().openConnection('file:///documents/library/library.db');

  expect(openDatabaseAsync).toHaveBeenCalledWith(
    'library.db',
    { useNewConnection: true },
    'file:///documents/library/',
  );
});

describe('keyValueStore', () => {
  const store = createKeyValueStore();

  beforeEach(() => AsyncStorage.clear());

  test('reads null for a missing key', async () => {
    expect(await store.readValue('settings')).toBeNull();
  });

  test('merges changes into the stored object', async () => {
    await store.writeValue('settings', { units: 'metric', premium: false });

    await store.mergeValue('settings', { premium: true });

    expect(await store.readValue('settings')).toEqual({ units: 'metric', premium: true });
  });

  test('rejects a corrupt value instead of reporting a missing key', async () => {
    await AsyncStorage.setItem('settings', '{"units":');

    await expect(store.readValue('settings')).rejects.toThrow('JSON');
  });
});
