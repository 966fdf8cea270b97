import { getImageSize } from '../../../src/lib/graphics/geometry';
import {
  decodeImageFile,
  decodeScaledImageFile,
  writeJpeg,
} from '../../../src/lib/graphics/imageFiles';
import { createImageServices, writeTestImage } from '../../support/pixels';

const URI = 'file:///cache/image';

afterEach(() => jest.restoreAllMocks());

test('names the URI of a file that is not an image', async () => {
  const services = createImageServices();
  await services.files.writeText(URI, 'not an image');

  await expect(decodeImageFile(services, URI)).rejects.toThrow(
    'Cannot decode the image at file:///cache/image',
  );
});

test('passes Skia a whole buffer when the file is a view of a larger one', async () => {
  const services = createImageServices();
  await writeTestImage(services, URI, { width: 2, height: 2, color: 'red' });
  const bytes = await services.files.readBytes(URI);
  await services.files.writeBytes(URI, Uint8Array.of(0, ...bytes).subarray(1));
  const fromBytes = jest.spyOn((await services.graphics.loadSkia()).Data, 'fromBytes');

  await decodeImageFile(services, URI);

  expect(fromBytes.mock.calls[0][0].buffer.byteLength).toBe(bytes.length);
});

test.each([
  [20, { width: 15, height: 20 }],
  [100, { width: 30, height: 40 }],
])('decodes a 30x40 image with maxEdge %i at %j', async (maxEdge, expectedSize) => {
  const services = createImageServices();
  await writeTestImage(services, URI, { width: 30, height: 40, color: 'red' });

  const image = await decodeScaledImageFile(services, URI, maxEdge);

  expect(getImageSize(image)).toEqual(expectedSize);
});

test('rejects when the native encoder returns null', async () => {
  const image = { width: () => 3, height: () => 4, encodeToBytes: () => null };

  await expect(writeJpeg(createImageServices(), image, URI)).rejects.toThrow(
    'Cannot encode a 3x4 image',
  );
});
