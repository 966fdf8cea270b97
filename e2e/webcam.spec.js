const { mkdtempSync, readFileSync, rmSync, writeFileSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');
const { expect, test } = require('@playwright/test');
const { beginCheckIn } = require('./support/capture');
const { expectText, openPreview } = require('./support/preview');

// Chromium plays an MJPEG file at this rate.
const FRAMES_PER_SECOND = 30;
// Longer than the 8 s positioning delay and a 1.5 s hold together.
const MOVEMENT_SECONDS = 13;
const HOLD_SECONDS = 15;
const FRAMES_PER_MOVEMENT = 10;
const MOVEMENT_POSE_IDS = [
  'left-side',
  'front-double-biceps',
  'side-chest',
  'back-lat-spread',
  'right-side',
  'favorite-classic',
];

function readSample(poseId) {
  return readFileSync(path.join(__dirname, `../dev/samples/male/${poseId}-4.jpg`));
}

/** Returns an MJPEG stream of a figure that changes pose and then holds one. */
function createFeed() {
  const movements = MOVEMENT_POSE_IDS.map(readSample);
  const movementFrames = Array.from(
    { length: MOVEMENT_SECONDS * FRAMES_PER_SECOND },
    (_, index) => movements[Math.floor(index / FRAMES_PER_MOVEMENT) % movements.length],
  );
  const holdFrames = Array(HOLD_SECONDS * FRAMES_PER_SECOND).fill(readSample('front'));
  return Buffer.concat([...movementFrames, ...holdFrames]);
}

async function provideLaunchOptions({ launchOptions }, runTests) {
  const feedDirectory = mkdtempSync(path.join(tmpdir(), 'webcam-'));
  const feedPath = path.join(feedDirectory, 'feed.mjpeg');
  writeFileSync(feedPath, createFeed());
  await runTests({
    ...launchOptions,
    args: [
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
      `--use-file-for-fake-video-capture=${feedPath}`,
    ],
  });
  rmSync(feedDirectory, { recursive: true });
}

test.use({ launchOptions: [provideLaunchOptions, { scope: 'worker' }], permissions: ['camera'] });

test('stillness on the real camera adapter fires only once the figure holds', async ({ page }) => {
  await openPreview(page, { scenario: 'new-show', camera: 'webcam' });

  await beginCheckIn(page, { trigger: 'Stillness' });

  await expectText(page, 'Counting · 1 of 2');
  const feedPositionSeconds = await page.locator('video').evaluate((video) => video.currentTime);
  expect(feedPositionSeconds).toBeGreaterThan(MOVEMENT_SECONDS);
  await expectText(page, 'Waiting · 2 of 2');
});
