const { expect, test } = require('@playwright/test');
const {
  expectText,
  getControl,
  openPreview,
  openTab,
  pressButton,
  selectOption,
  setFakeState,
} = require('../support/preview');
const { captureScreen } = require('../support/screenshots');

/** Replaces every stored image with the empty room. */
function removeAthleteFromPhotos(page) {
  return page.evaluate(async () => {
    const { files, samples } = globalThis.previewServices;
    const bytes = await samples.readSample('empty-room');
    files
      .listUris(files.getDocumentUri('library/photos'))
      .forEach((uri) => files.bytesByUri.set(uri, bytes));
  });
}

test.beforeEach(async ({ page }) => {
  await openPreview(page, { scenario: 'career' });
  await openTab(page, 'Library');
  await selectOption(page, 'Front double biceps');
});

test('compare', async ({ page }) => {
  await pressButton(page, 'Compare');
  await expectText(page, 'Auto-align');
  await expect(page.getByText('Aligning…')).toBeHidden();
  await captureScreen(page, 'compare');
  await pressButton(page, 'Share comparison');
  await captureScreen(page, 'compare-share');
  await pressButton(page, 'Close');
  await selectOption(page, 'Blend');
  await captureScreen(page, 'compare-blend');
  await pressButton(page, 'Align by hand');
  await captureScreen(page, 'compare-manual');
  await pressButton(page, 'Done');
  await selectOption(page, /^Same week · State/);
  await selectOption(page, 'Side by side');
  await expect(page.getByText('Aligning…')).toBeHidden();
  await captureScreen(page, 'compare-across-shows');
});

test('cutout', async ({ page }) => {
  await pressButton(page, /^Photo, 12 weeks out/);
  await pressButton(page, 'Remove background');
  await selectOption(page, 'Stage backdrop');
  await captureScreen(page, 'photo-cutout');
  await selectOption(page, 'White backdrop');
  await captureScreen(page, 'photo-cutout-white');
});

test('work in progress', async ({ page }) => {
  await page.evaluate(() => {
    globalThis.previewServices.images.encodeJpeg = () => new Promise(() => {});
  });
  await pressButton(page, 'Compare');
  await captureScreen(page, 'compare-aligning');
  await pressButton(page, 'Go back');
  await pressButton(page, /^Photo, 12 weeks out/);
  await pressButton(page, 'Remove background');
  await captureScreen(page, 'photo-cutout-progress');
});

test('no photos', async ({ page }) => {
  await openPreview(page, { scenario: 'new-show' });
  await openTab(page, 'Library');
  await pressButton(page, 'Compare');
  await captureScreen(page, 'compare-empty');
  await pressButton(page, 'Go back');
  await pressButton(page, 'Timelapse');
  await captureScreen(page, 'timelapse-empty');
});

test('unreadable import', async ({ page }) => {
  await page.evaluate(async () => {
    const { photoPicker, samples } = globalThis.previewServices;
    const bytes = await samples.readSample('male/front-1');
    photoPicker.selection = [
      { name: 'IMG_0412.HEIC', bytes: new Uint8Array(8) },
      { name: 'IMG_0413.jpg', bytes, exifDate: '2023-03-04T08:00:00' },
    ];
  });
  await pressButton(page, 'Import photos');
  await pressButton(page, 'Choose from Files');
  await expectText(page, 'Couldn’t read 1 file');
  await captureScreen(page, 'import-unreadable');
});

test('timelapse on a full phone', async ({ page }) => {
  await pressButton(page, 'Timelapse');
  await pressButton(page, 'Pause preview');
  await setFakeState(page, 'files', { freeBytes: 50e6 });
  await pressButton(page, /^Create video/);
  await expectText(page, 'Couldn’t create the video');
  await captureScreen(page, 'timelapse-low-storage');
});

test('no person', async ({ page }) => {
  await removeAthleteFromPhotos(page);
  await pressButton(page, /^Photo, 12 weeks out/);
  await pressButton(page, 'Remove background');
  await expectText(page, 'Couldn’t find you');
  await captureScreen(page, 'photo-cutout-no-person');
  await pressButton(page, 'OK');
  await pressButton(page, 'Compare');
  await expectText(page, 'Couldn’t find you in both photos');
  await captureScreen(page, 'compare-no-person');
});

test('timelapse', async ({ page }) => {
  await pressButton(page, 'Timelapse');
  await pressButton(page, 'Pause preview');
  await expectText(page, /^20 weeks out ·/);
  await captureScreen(page, 'timelapse');
  await pressButton(page, /^Create video/);
  await captureScreen(page, 'timelapse-progress');
  await getControl(page, 'button', 'Save video').waitFor({ timeout: 90000 });
  await captureScreen(page, 'timelapse-result');
});

test('timelapse with a failed cutout', async ({ page }) => {
  await removeAthleteFromPhotos(page);
  await pressButton(page, 'Timelapse');
  await pressButton(page, 'Pause preview');
  await getControl(page, 'switch', 'Remove background').click();
  await pressButton(page, /^Create video/);
  await expectText(page, 'One background stayed');
  await captureScreen(page, 'timelapse-cutout-failed');
});
