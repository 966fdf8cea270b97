import { ImageManipulator } from 'expo-image-manipulator';
import { createImages } from '../../src/services/images';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockSource(size) {
  const image = {
    ...size,
    release: jest.fn(),
    saveAsync: jest.fn(async () => ({ uri: 'file:///cache/a.jpg', ...size })),
  };
  const context = { release: jest.fn(), renderAsync: async () => image, resize: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

function encodeSource() {
  return createImages().encodeJpeg('file:///a.heic', { maxLongEdge: 480, quality: 0.8 });
}

test.each([
  [{ width: 3000, height: 4000 }, { height: 480 }],
  [{ width: 4000, height: 3000 }, { width: 480 }],
])('limits the long edge of %j', async (size, expectedLimit) => {
  const { context } = mockSource(size);

  await encodeSource();

  expect(context.resize).toHaveBeenCalledWith(expectedLimit);
});

test('converts a small image to JPEG without enlarging it', async () => {
  const { context, image } = mockSource({ width: 300, height: 400 });

  await encodeSource();

  expect(context.resize).not.toHaveBeenCalled();
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

test('releases the native bitmaps after a failure', async () => {
  const { context, image } = mockSource({ width: 300, height: 400 });
  image.saveAsync.mockRejectedValue(new Error('No space left'));

  await expect(encodeSource()).rejects.toThrow('No space left');

  expect(context.release).toHaveBeenCalledTimes(1);
  expect(image.release).toHaveBeenCalledTimes(1);
});
