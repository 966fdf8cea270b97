import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { writeFrame } from '../../src/lib/timelapse/frames';
import { createCutout } from '../../src/lib/vision/cutout';
import { createDeferred } from '../../src/utils/async';
import {
  advanceTime,
  emitEvent,
  openTab,
  pressButton,
  renderApp,
  toggleSwitch,
} from '../support/app';
import { buildCheckIn, buildShow, grantPremium } from '../support/builders';
import { createTestServices } from '../support/services';

// test/lib covers the models and the pixels.
jest.mock('../../src/lib/vision/cutout', () => ({ createCutout: jest.fn() }));
jest.mock('../../src/lib/vision/detectPose', () => ({ detectLandmarks: async () => null }));
jest.mock('../../src/lib/timelapse/frames', () => ({
  ...jest.requireActual('../../src/lib/timelapse/frames'),
  writeFrame: jest.fn(),
}));

const CUTOUT_REASON = 'Background removal is part of Premium.';
const EXPORT_REASON = 'Exports and coach sharing are part of Premium.';
const CREATE_TITLE = 'Create video · 2 photos';
const TASK_DURATION_MS = 500;

let services;

async function renderLibrary() {
  await renderApp(services);
  await openTab('Library');
}

async function startTask(buttonName) {
  await pressButton(buttonName);
  await advanceTime(TASK_DURATION_MS);
}

async function writeCutout({ files }, { sourceUri, targetUri }) {
  await files.copyFile(sourceUri, targetUri);
  return true;
}

beforeEach(async () => {
  createCutout.mockReset().mockImplementation(writeCutout);
  writeFrame.mockImplementation(({ files }, _frame, { uri }) => files.writeText(uri, 'frame'));
  services = await createTestServices();
  const show = await buildShow(services);
  await buildCheckIn(services, { show, localDate: '2026-12-25', poseIds: ['front'] });
  await buildCheckIn(services, { show, localDate: '2027-01-01', poseIds: ['front', 'back'] });
});

describe('without premium', () => {
  beforeEach(renderLibrary);

  test.each([
    [['Import photos'], 'Importing photos is part of Premium.'],
    [['Back photo', 'Remove background'], CUTOUT_REASON],
    [['Back photo', 'Share'], EXPORT_REASON],
    [['Compare', 'Share comparison'], EXPORT_REASON],
    [['Timelapse', CREATE_TITLE], EXPORT_REASON],
  ])('pressing %j opens the paywall', async (buttonNames, expectedReason) => {
    for (const buttonName of buttonNames) {
      await pressButton(buttonName);
    }

    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  });

  test('background removal in the timelapse opens the paywall', async () => {
    await pressButton('Timelapse');

    await toggleSwitch('Remove background');

    expect(screen.getByText(CUTOUT_REASON)).toBeOnTheScreen();
  });
});

describe('with premium', () => {
  beforeEach(async () => {
    await grantPremium(services);
    await renderLibrary();
  });

  test('a failed cutout asks before the room goes into the video', async () => {
    createCutout.mockResolvedValue(false);
    await pressButton('Timelapse');
    await toggleSwitch('Remove background');

    await startTask(CREATE_TITLE);

    expect(
      screen.getByText(/couldn’t cut you out of the photo from Dec 25, 2026/),
    ).toBeOnTheScreen();
    expect(services.videoEncoder.calls).toEqual([]);
  });

  test('the export reuses a cutout that the preview is still creating', async () => {
    const previewCutout = createDeferred();
    createCutout.mockImplementationOnce(async (...parameters) => {
      await previewCutout.promise;
      return writeCutout(...parameters);
    });
    await pressButton('Timelapse');
    await toggleSwitch('Remove background');
    await startTask(CREATE_TITLE);

    await emitEvent(previewCutout.resolve);
    await advanceTime(TASK_DURATION_MS);

    expect(screen.getByText('Your timelapse')).toBeOnTheScreen();
    expect(createCutout).toHaveBeenCalledTimes(2);
  });

  test('the comparison can be shared only after both photos have loaded', async () => {
    await pressButton('Compare');
    await pressButton('Share comparison');
    expect(screen.getByLabelText('Share image')).toBeDisabled();

    screen.UNSAFE_getAllByType(Image).forEach((image) => fireEvent(image, 'load'));
    await pressButton('Share image');

    expect(services.sharing.shares[0].files[0].name).toBe('2026-12-25_vs_2027-01-01.jpg');
  });

  test('an unreadable file is named and the rest import', async () => {
    const bytes = await services.samples.readSample('female/front-1');
    services.photoPicker.selection = [
      { name: 'broken.heic', bytes },
      { name: 'front.jpg', bytes, exifDate: '2024-05-04T08:00:00' },
    ];
    jest.spyOn(services.images, 'encodeJpeg').mockRejectedValueOnce(new Error('Cannot decode'));
    await pressButton('Import photos');

    await startTask('Choose from Files');
    expect(screen.getByText('broken.heic')).toBeOnTheScreen();
    await pressButton('Import 1 photo');

    expect(screen.getByText('Imported 1 photo.')).toBeOnTheScreen();
  });
});
