import { createCutout, flattenCutout } from '../../../src/lib/vision/cutout';
import {
  addSampleImage,
  createImageServices,
  readBitmap,
  writeTestImage,
} from '../../support/pixels';

const CUTOUT_URI = 'file:///documents/cutouts/photo.png';
const FLATTENED_URI = 'file:///cache/flattened.jpg';

describe('createCutout', () => {
  // Positions in male/front-1, which shows brown skin against a blue-grey wall.
  const CHEST = [470, 450];
  const WAIST_ROW = 590;
  const CALF_ROW = 900;
  let photo;
  let cutout;

  function getRow(bitmap, y) {
    return Array.from({ length: bitmap.width }, (_, x) => bitmap.getPixel(x, y));
  }

  function isSkin([red, , blue]) {
    return red > blue;
  }

  beforeAll(async () => {
    const services = createImageServices();
    const sourceUri = await addSampleImage(services, 'male/front-1');
    await createCutout(services, { sourceUri, targetUri: CUTOUT_URI });
    photo = await readBitmap(services, sourceUri);
    cutout = await readBitmap(services, CUTOUT_URI);
  });

  test('keeps the size of a photo below the edge limit', () => {
    expect([cutout.width, cutout.height]).toEqual([900, 1200]);
  });

  test('leaves the body unchanged', () => {
    expect(cutout.getPixel(...CHEST)).toEqual(photo.getPixel(...CHEST));
  });

  test('removes the room between the legs', () => {
    expect(cutout.getPixel(470, CALF_ROW)).toEqual([0, 0, 0, 0]);
  });

  test('stores no color in transparent pixels', () => {
    const transparentPixels = getRow(cutout, WAIST_ROW).filter(([, , , alpha]) => alpha === 0);

    expect(new Set(transparentPixels.flat())).toEqual(new Set([0]));
  });

  test('leaves no halo of the wall color around the calves', () => {
    const visiblePixels = getRow(cutout, CALF_ROW).filter(([, , , alpha]) => alpha > 16);

    expect(visiblePixels.filter((pixel) => !isSkin(pixel))).toEqual([]);
  });

  test('keeps the width of the waist and arms within 4%', () => {
    const skinWidth = getRow(photo, WAIST_ROW).filter(isSkin).length;
    const cutoutWidth = getRow(cutout, WAIST_ROW).filter(([, , , alpha]) => alpha > 127).length;

    expect(Math.abs(cutoutWidth / skinWidth - 1)).toBeLessThan(0.04);
  });

  test('returns false and writes nothing for an empty room', async () => {
    const services = createImageServices();
    const sourceUri = await addSampleImage(services, 'empty-room');

    const isCreated = await createCutout(services, { sourceUri, targetUri: CUTOUT_URI });

    expect(isCreated).toBe(false);
    expect(await services.files.hasFile(CUTOUT_URI)).toBe(false);
  });
});

describe('flattenCutout', () => {
  async function flattenRedSquare(backdropId) {
    const services = createImageServices();
    const rects = [{ x: 32, y: 48, width: 32, height: 32, color: 'red' }];
    await writeTestImage(services, CUTOUT_URI, {
      width: 96,
      height: 128,
      color: 'transparent',
      rects,
    });
    await flattenCutout(services, { cutoutUri: CUTOUT_URI, backdropId, targetUri: FLATTENED_URI });
    return readBitmap(services, FLATTENED_URI);
  }

  // JPEG is lossy; a precision of -1 accepts a difference of 5 levels.
  function matchOpaqueColor(channels) {
    return [...channels.map((channel) => expect.closeTo(channel, -1)), 255];
  }

  test('fills transparent pixels with the gradient of the backdrop', async () => {
    const bitmap = await flattenRedSquare('stage');

    expect(bitmap.getPixel(0, 0)).toEqual(matchOpaqueColor([30, 58, 138]));
    expect(bitmap.getPixel(0, 127)).toEqual(matchOpaqueColor([11, 18, 38]));
  });

  test('draws the cutout over the backdrop', async () => {
    const bitmap = await flattenRedSquare('white');

    expect(bitmap.getPixel(48, 64)).toEqual(matchOpaqueColor([255, 0, 0]));
  });

  test('uses the default backdrop for an unknown backdropId', async () => {
    const bitmap = await flattenRedSquare('unknown');

    expect(bitmap.getPixel(0, 0)).toEqual(matchOpaqueColor([58, 63, 74]));
  });
});
