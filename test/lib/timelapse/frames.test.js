import { getKeeper } from '../../../src/db/keeperQueries';
import { setPhotoLandmarks, updatePhoto } from '../../../src/db/photoRepository';
import { IDENTITY_TRANSFORM } from '../../../src/domain/alignment';
import { writeFrame } from '../../../src/lib/timelapse/frames';
import { buildLandmarks } from '../../domain/landmarkBuilders';
import { buildCheckIn, buildShow } from '../../support/builders';
import { readBitmap, writeTestImage } from '../../support/pixels';
import { createTestServices } from '../../support/services';
import { exportTimelapse } from './timelapseBuilders';

const FRAME_URI = 'file:///cache/frame.jpg';
const PHOTO_SIZE = { width: 90, height: 120 };
// Indexed by one bit each for red, green and blue, which tolerates JPEG noise.
const COLOR_NAMES = ['black', 'blue', 'lime', 'cyan', 'red', 'magenta', 'yellow', 'white'];

let services;
let show;

function getColorName(bitmap, x, y) {
  const [red, green, blue] = bitmap.getPixel(x, y).map((value) => Number(value > 127));
  return COLOR_NAMES[red * 4 + green * 2 + blue];
}

function listRowColors(bitmap, y, xValues) {
  return xValues.map((x) => getColorName(bitmap, x, y));
}

/** Returns a keeper whose file is a writeTestImage of `image`. */
async function buildPhoto({ localDate = '2027-01-01', landmarks = null, ...image }) {
  const { database, files } = services;
  const {
    photos: [photo],
  } = await buildCheckIn(services, { show, localDate, poseIds: ['front'] });
  const { width, height } = { ...PHOTO_SIZE, ...image };
  await writeTestImage(services, files.getDocumentUri(photo.fileUri), { ...image, width, height });
  await updatePhoto(database, photo.id, { width, height });
  await setPhotoLandmarks(database, photo.id, landmarks);
  return getKeeper(database, photo.id);
}

async function renderFrame(photo, { cutoutPath = null, caption = null } = {}) {
  const frame = { photo, transform: IDENTITY_TRANSFORM, cutoutPath };
  await writeFrame(services, frame, { backdropId: 'white', caption, uri: FRAME_URI });
  return readBitmap(services, FRAME_URI);
}

async function readEncodedFrame(index) {
  await services.files.writeBytes(FRAME_URI, services.videoEncoder.calls[0].frames[index]);
  return readBitmap(services, FRAME_URI);
}

beforeEach(async () => {
  services = await createTestServices();
  show = await buildShow(services);
});

test('the encoder receives 1080x1440 frames in date order', async () => {
  await buildPhoto({ localDate: '2024-05-04', color: 'blue' });
  await buildPhoto({ localDate: '2022-03-05', color: 'red' });

  await exportTimelapse(services);

  const frames = [await readEncodedFrame(0), await readEncodedFrame(1)];
  expect(frames.map((frame) => [frame.width, frame.height, getColorName(frame, 540, 720)])).toEqual(
    [
      [1080, 1440, 'red'],
      [1080, 1440, 'blue'],
    ],
  );
});

test('auto-align moves the athlete to the same pixels in each frame', async () => {
  const body = { y: 12, width: 12, height: 96, color: 'red' };
  await buildPhoto({
    localDate: '2026-12-25',
    color: 'blue',
    rects: [{ ...body, x: 39 }],
    landmarks: buildLandmarks(),
  });
  await buildPhoto({
    color: 'blue',
    rects: [{ ...body, x: 57 }],
    landmarks: buildLandmarks({ transform: { dx: 0.15 } }),
  });

  await exportTimelapse(services, { isAligned: true });

  for (const frame of [await readEncodedFrame(0), await readEncodedFrame(1)]) {
    expect(listRowColors(frame, 720, [450, 480, 600, 630])).toEqual(['blue', 'red', 'red', 'blue']);
  }
});

test('a landscape photo is fitted, not stretched', async () => {
  const frame = await renderFrame(await buildPhoto({ width: 160, height: 80, color: 'red' }));

  const colors = [440, 460, 980, 1000].map((y) => getColorName(frame, 5, y));
  expect(colors).toEqual(['black', 'red', 'red', 'black']);
});

test('a narrow, odd-sized photo is fitted, not stretched', async () => {
  const frame = await renderFrame(await buildPhoto({ width: 41, height: 123, color: 'red' }));

  expect(listRowColors(frame, 5, [290, 310, 770, 790])).toEqual(['black', 'red', 'red', 'black']);
});

test('a cutout frame shows the backdrop in place of the room', async () => {
  const cutoutPath = 'library/photos/cutout.png';
  await writeTestImage(services, services.files.getDocumentUri(cutoutPath), {
    ...PHOTO_SIZE,
    color: 'transparent',
    rects: [{ x: 30, y: 10, width: 30, height: 100, color: 'red' }],
  });

  const frame = await renderFrame(await buildPhoto({ color: 'blue' }), { cutoutPath });

  expect(listRowColors(frame, 720, [100, 540, 980])).toEqual(['white', 'red', 'white']);
});

test('a caption is white text on a dark tag', async () => {
  const frame = await renderFrame(await buildPhoto({ color: 'red' }), { caption: '12 weeks out' });

  const xValues = Array.from({ length: 250 }, (_, index) => 50 + index);
  expect(listRowColors(frame, 1366, xValues)).toEqual(expect.arrayContaining(['black', 'white']));
});
