const { test } = require('@playwright/test');
const { beginCheckIn, sayWords } = require('../support/capture');
const { expectText, openPreview, pressButton, setFakeState } = require('../support/preview');
const { captureScreen } = require('../support/screenshots');

test('setup', async ({ page }) => {
  await openPreview(page, { scenario: 'career' });
  await pressButton(page, 'Start check-in');
  await captureScreen(page, 'setup');
  await pressButton(page, 'Add pose');
  await captureScreen(page, 'setup-add-pose');
  await pressButton(page, 'Close');
  await pressButton(page, 'Options for Back double biceps');
  await captureScreen(page, 'setup-pose-menu');
});

test('setup refusals', async ({ page }) => {
  await openPreview(page, { scenario: 'new-show' });
  await setFakeState(page, 'speech', {
    isPermissionGranted: false,
    recognitionSupport: 'downloadable',
  });
  await pressButton(page, 'Start check-in');
  await captureScreen(page, 'setup-voice-download');
  await pressButton(page, 'Begin');
  await captureScreen(page, 'setup-microphone-refused');
  await pressButton(page, 'Use timer');
  await setFakeState(page, 'files', { freeBytes: 5e7 });
  await pressButton(page, 'Begin');
  await captureScreen(page, 'setup-low-storage');
});

test('capture with a ghost', async ({ page }) => {
  await openPreview(page, { scenario: 'career' });
  await pressButton(page, 'Start check-in');
  for (let seconds = 3; seconds < 10; seconds += 1) {
    await pressButton(page, 'Increase countdown');
  }
  await pressButton(page, 'Go back');
  await beginCheckIn(page);
  for (let index = 0; index < 4; index += 1) {
    await sayWords(page, 'skip');
  }
  await captureScreen(page, 'capture-waiting');
  await sayWords(page, 'go time');
  await captureScreen(page, 'capture-counting');
  await pressButton(page, 'Pause');
  await captureScreen(page, 'capture-paused');
});

test('capture problems', async ({ page }) => {
  await openPreview(page, { scenario: 'new-show' });
  await setFakeState(page, 'camera', { scene: 'empty' });
  await setFakeState(page, 'speech', { recognitionSupport: 'unavailable' });
  await beginCheckIn(page, { hasFraming: true });
  await expectText(page, 'Step into the frame');
  await captureScreen(page, 'capture-framing');
  await setFakeState(page, 'camera', { scene: 'moving', shouldFailPhotos: true });
  await expectText(page, 'Hold still');
  await captureScreen(page, 'capture-fallback');
  await pressButton(page, 'Start countdown');
  await expectText(page, 'The camera stopped');
  await captureScreen(page, 'capture-camera-failure');
  await setFakeState(page, 'camera', { isPermissionGranted: false });
  await pressButton(page, 'Resume');
  await captureScreen(page, 'capture-camera-refused');
});

test('capture with the longest texts', async ({ page }) => {
  await openPreview(page, { scenario: 'new-show' });
  await pressButton(page, 'Start check-in');
  await pressButton(page, 'Change voice phrase');
  await page.getByRole('textbox').fill('Ready when you are, take it ok');
  await pressButton(page, 'Save');
  await pressButton(page, 'Add pose');
  await page.getByLabel('Your own pose').fill('Three-quarter back with twists');
  await pressButton(page, 'Add my pose');
  await pressButton(page, 'Go back');
  await beginCheckIn(page);
  await sayWords(page, 'skip');
  await sayWords(page, 'skip');
  await captureScreen(page, 'capture-long-phrase');
  await setFakeState(page, 'camera', { scene: 'empty' });
  await page.waitForFunction(() => globalThis.previewServices.speech.isListening);
  await page.evaluate(() => globalThis.previewServices.speech.endRecognition('not-allowed'));
  await expectText(page, 'Step into the frame');
  await captureScreen(page, 'capture-long-fallback');
  await setFakeState(page, 'camera', { shouldFailPhotos: true });
  await pressButton(page, 'Start countdown');
  await expectText(page, 'The camera stopped');
  await captureScreen(page, 'capture-long-failure');
});

/** Runs in the page. Makes every sampled frame a back view without feet. */
async function cropSampledFrames() {
  const { camera, samples } = globalThis.previewServices;
  const bitmap = await createImageBitmap(new Blob([await samples.readSample('male/back-4')]));
  const canvas = new OffscreenCanvas(660, 880);
  canvas.getContext('2d').drawImage(bitmap, -120, 0);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
  camera.readFrameBytes = async () => new Uint8Array(await blob.arrayBuffer());
}

test('capture with the longest framing prompt', async ({ page }) => {
  await openPreview(page, { scenario: 'career' });
  await page.evaluate(cropSampledFrames);
  await beginCheckIn(page, { hasFraming: true });
  for (let index = 0; index < 4; index += 1) {
    await pressButton(page, 'Skip');
  }
  await expectText(page, 'Move away from the camera, your feet are cut off');
  await captureScreen(page, 'capture-long-framing');
});

test('review of a burst', async ({ page }) => {
  await openPreview(page, { scenario: 'career' });
  await beginCheckIn(page, { hasBurst: true });
  await sayWords(page, 'go time');
  await sayWords(page, 'go time');
  await expectText(page, 'Waiting · 3 of 9');
  await pressButton(page, 'End');
  await captureScreen(page, 'review-burst');
  await pressButton(page, 'Save');
  await captureScreen(page, 'check-in-saved');
});

test('unfinished session', async ({ page }) => {
  await openPreview(page, { scenario: 'new-show' });
  await beginCheckIn(page);
  await sayWords(page, 'go time');
  await expectText(page, 'Waiting · 2 of 2');
  await pressButton(page, 'Pause');
  await pressButton(page, 'Finish later');
  await captureScreen(page, 'home-resume');
  await setFakeState(page, 'clock', { offsetMs: 1e8 });
  await page.evaluate(() => globalThis.previewServices.system.setAppState('active'));
  await captureScreen(page, 'home-abandoned');
  await pressButton(page, 'Review & save');
  await page.getByLabel('Weight in kg').fill('8o');
  await pressButton(page, 'Save');
  await captureScreen(page, 'review-invalid-weight');
});
