import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { createMediaLibrary } from '../../src/services/mediaLibrary';

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  getPermissionsAsync: async () => ({ granted: false }),
  requestPermissionsAsync: jest.fn(),
}));

const PHOTO_URI = 'file:///cache/front.jpg';

beforeEach(() => {
  Asset.create.mockReset();
  requestPermissionsAsync.mockResolvedValue({ granted: true });
});

test('requests write-only access', async () => {
  await createMediaLibrary().saveFile(PHOTO_URI);

  expect(requestPermissionsAsync).toHaveBeenLastCalledWith(true);
});

test('saves the file as a new asset', async () => {
  expect(await createMediaLibrary().saveFile(PHOTO_URI)).toBe('saved');
  expect(Asset.create).toHaveBeenCalledWith(PHOTO_URI);
});

test('saves nothing when permission is denied', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await createMediaLibrary().saveFile(PHOTO_URI)).toBe('denied');
  expect(Asset.create).not.toHaveBeenCalled();
});

test('rejects when the asset cannot be created', async () => {
  Asset.create.mockRejectedValue(new Error('No space left'));

  await expect(createMediaLibrary().saveFile(PHOTO_URI)).rejects.toThrow('No space left');
});
