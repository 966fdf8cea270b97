import { fireEvent, screen } from '@testing-library/react-native';
import { DEFAULT_FREE_BYTES } from '../../dev/FakeFiles';
import { DAY_MS } from '../../src/domain/dates';
import { listCheckInsWithPhotos } from '../../src/lib/library/checkIns';
import { readSettings } from '../../src/lib/settings/settings';
import {
  emitEvent,
  pressButton,
  pressElement,
  renderApp,
  restartApp,
  typeText,
} from '../support/app';
import { buildSession, buildShow } from '../support/builders';
import { shootPose } from '../support/capture';
import { createTestServices, listImageUris, reopenDatabase } from '../support/services';

let services;
let show;

beforeEach(async () => {
  services = await createTestServices();
  show = await buildShow(services);
});

async function readSavedCheckIns() {
  return listCheckInsWithPhotos(await reopenDatabase(services), {});
}

describe('an interrupted session', () => {
  beforeEach(async () => {
    await buildSession(services, { show, poseCount: 1 });
    await renderApp(services);
    await pressButton('Resume');
  });

  test('resumes paused at the next pose', () => {
    expect(screen.getByText('Paused · 2 of 2')).toBeOnTheScreen();
  });

  test('keeps the screen awake only while Capture is open', async () => {
    expect(services.keepAwake.tags.size).toBe(1);

    await pressButton('Finish later');

    expect(services.keepAwake.tags.size).toBe(0);
  });

  test('the back button pauses instead of leaving', async () => {
    await pressButton('Resume');

    await emitEvent(() => services.system.pressBackButton());

    expect(screen.getByText('Paused · 2 of 2')).toBeOnTheScreen();
  });
});

describe('an abandoned session', () => {
  beforeEach(async () => {
    await buildSession(services, { show, poseCount: 1 });
    services.clock.offsetMs += DAY_MS;
    await renderApp(services);
  });

  test('is saved with its own date', async () => {
    await pressButton('Review & save');
    await pressButton('Save');

    expect(await readSavedCheckIns()).toMatchObject([
      { localDate: '2027-01-08', photos: [{ poseId: 'front' }] },
    ]);
  });

  test('is discarded with its files after a confirmation', async () => {
    await pressButton('Discard');
    expect(listImageUris(services)).not.toEqual([]);

    await pressElement(screen.getAllByRole('button', { name: 'Discard' }).at(-1));

    expect(listImageUris(services)).toEqual([]);
  });
});

describe('the review', () => {
  beforeEach(async () => {
    await buildSession(services, { show, poseCount: 2 });
    await renderApp(services);
    await pressButton('Review & save');
  });

  test('a retake shoots one pose and returns to the typed weight', async () => {
    await typeText('Weight in kg', '61.5');

    await pressButton('Retake Front');
    await shootPose(services);

    expect(services.camera.photoCount).toBe(3);
    expect(screen.getByLabelText('Weight in kg')).toHaveDisplayValue('61.5');
  });

  test('a double tap on Save uses one free check-in', async () => {
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    await pressElement(saveButton);

    expect((await readSettings(services)).freeCheckInsUsed).toBe(1);
  });

  test('a failed Save can be repeated with nothing lost', async () => {
    await typeText('Weight in kg', '61.5');
    services.files.freeBytes = 0;
    await pressButton('Save');
    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();

    services.files.freeBytes = DEFAULT_FREE_BYTES;
    await pressButton('Save');

    expect(await readSavedCheckIns()).toMatchObject([
      { weight: { value: 61.5 }, photos: [{ poseId: 'front' }, { poseId: 'back' }] },
    ]);
  });

  test('a saved photo is the ghost after a restart', async () => {
    await pressButton('Save');

    await restartApp(services);
    await pressButton('Start check-in');
    await pressButton('Begin');

    expect(screen.getByRole('img', { name: 'Ghost of last photo' })).toBeOnTheScreen();
  });
});
