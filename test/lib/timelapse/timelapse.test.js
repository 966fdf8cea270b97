import { listKeepers } from '../../../src/db/keeperQueries';
import { writeFrame } from '../../../src/lib/timelapse/frames';
import { createCutout } from '../../../src/lib/vision/cutout';
import { detectLandmarks } from '../../../src/lib/vision/detectPose';
import { buildCheckIn, buildShow } from '../../support/builders';
import { createTestServices } from '../../support/services';
import { exportTimelapse, OUTPUT_DIRECTORY_URI } from './timelapseBuilders';

// frames.test.js covers the pixels. Here a frame is a text file that names its source.
jest.mock('../../../src/lib/timelapse/frames', () => ({
  ...jest.requireActual('../../../src/lib/timelapse/frames'),
  writeFrame: jest.fn(),
}));
jest.mock('../../../src/lib/vision/cutout');
jest.mock('../../../src/lib/vision/detectPose');

const VIDEO_URI = `${OUTPUT_DIRECTORY_URI}/2022-03-05_front_timelapse.mp4`;

let services;

function listEncodedFrames() {
  return services.videoEncoder.calls[0].frames.map((bytes) => new TextDecoder().decode(bytes));
}

function listCachedUris() {
  return services.files.listUris('file:///cache');
}

beforeEach(async () => {
  writeFrame.mockImplementation(({ files }, { photo, cutoutPath }, { uri }) =>
    files.writeText(uri, `${photo.localDate.slice(0, 4)} ${cutoutPath ? 'cutout' : 'original'}`),
  );
  createCutout.mockReset().mockImplementation(async ({ files }, { sourceUri, targetUri }) => {
    await files.copyFile(sourceUri, targetUri);
    return true;
  });
  detectLandmarks.mockReset().mockResolvedValue(null);
  services = await createTestServices();
  const show = await buildShow(services);
  for (const localDate of ['2024-05-04', '2022-03-05', '2023-04-01']) {
    await buildCheckIn(services, { show, localDate, poseIds: ['front'] });
  }
});

afterEach(() => jest.useRealTimers());

test('passes the size, frame duration and output URI to encodeVideo', async () => {
  await exportTimelapse(services, { frameSeconds: 1.1 });

  expect(services.videoEncoder.calls).toMatchObject([
    { width: 1080, height: 1440, frameDurationMs: 1100, outputUri: VIDEO_URI },
  ]);
});

test('leaves only the video in the cache', async () => {
  await exportTimelapse(services, { isAligned: true, hasCutout: true });

  expect(listCachedUris()).toEqual([VIDEO_URI]);
});

test('gives a safe file name to a pose named ../A/B: "C"?', async () => {
  const keepers = await listKeepers(services.database, { isOldestFirst: true });
  const photos = keepers.map((keeper) => ({ ...keeper, poseName: '../A/B: "C"?' }));

  const uri = await exportTimelapse(services, { photos });

  expect(uri).toBe(`${OUTPUT_DIRECTORY_URI}/2022-03-05_a-b-c_timelapse.mp4`);
});

describe.each([
  ['landmarks', { isAligned: true }, detectLandmarks, 1280],
  ['cutouts', { hasCutout: true }, createCutout, 2048],
])('%s', (_name, options, visionFunction, maxLongEdge) => {
  test('are computed once per photo', async () => {
    await exportTimelapse(services, options);
    await exportTimelapse(services, options);

    expect(visionFunction).toHaveBeenCalledTimes(3);
  });

  test('are computed after the images service has scaled the photo', async () => {
    await exportTimelapse(services, options);

    expect(services.images.calls[0]).toMatchObject({ maxLongEdge });
  });
});

test('a failed landmark detection does not skip the cutouts', async () => {
  detectLandmarks.mockRejectedValue(new Error('Cannot load the model'));

  await exportTimelapse(services, { isAligned: true, hasCutout: true });

  expect(listEncodedFrames()).toEqual(['2022 cutout', '2023 cutout', '2024 cutout']);
});

describe('a failed cutout', () => {
  test.each([
    [false, ['2023 cutout', '2024 cutout']],
    [true, ['2022 original', '2023 cutout', '2024 cutout']],
  ])('with the answer %s gives the frames %j', async (answer, expectedFrames) => {
    createCutout.mockRejectedValueOnce(new Error('Cannot allocate a surface'));

    await exportTimelapse(services, { hasCutout: true }, { confirmOriginal: async () => answer });

    expect(listEncodedFrames()).toEqual(expectedFrames);
  });

  test('that leaves one frame is refused', async () => {
    createCutout.mockResolvedValueOnce(false).mockResolvedValueOnce(false);

    const promise = exportTimelapse(
      services,
      { hasCutout: true },
      { confirmOriginal: async () => false },
    );

    await expect(promise).rejects.toMatchObject({ code: 'tooFewFrames' });
  });

  test('asks nothing after Cancel', async () => {
    const controller = new AbortController();
    const task = { signal: controller.signal, confirmOriginal: jest.fn() };
    createCutout.mockImplementation(async () => {
      controller.abort();
      return false;
    });

    await expect(exportTimelapse(services, { hasCutout: true }, task)).rejects.toThrow('aborted');

    expect(task.confirmOriginal).not.toHaveBeenCalled();
  });
});

test('refuses to start on low storage', async () => {
  services.files.freeBytes = 201e6;

  await expect(exportTimelapse(services)).rejects.toMatchObject({ code: 'lowStorage' });
});

describe('the encoder', () => {
  test('failing its last write is an error that leaves no file', async () => {
    services.videoEncoder.mode = 'fail';

    await expect(exportTimelapse(services)).rejects.toMatchObject({ code: 'encoder' });

    expect(listCachedUris()).toEqual([]);
  });

  test('making no progress for 30 s is an error', async () => {
    jest.useFakeTimers();
    services.videoEncoder.mode = 'stall';

    const promise = Promise.all([exportTimelapse(services), jest.advanceTimersByTimeAsync(30000)]);

    await expect(promise).rejects.toMatchObject({ code: 'encoder' });
  });

  test('that never settles does not delay Cancel', async () => {
    const controller = new AbortController();
    services.videoEncoder.encodeVideo = () => new Promise(() => controller.abort());

    const promise = exportTimelapse(services, {}, { signal: controller.signal });

    await expect(promise).rejects.toThrow('encodeVideo was aborted');
  });
});
