const { test } = require('@playwright/test');
const {
  expectText,
  openPreview,
  openTab,
  pressButton,
  selectOption,
  setFakeState,
} = require('../support/preview');
const { captureScreen } = require('../support/screenshots');

const DAY_MS = 24 * 60 * 60 * 1000;
const LONG_SHOW_NAME = 'The Greater Pacific Northwest Natural Pro-Am Championships 2';

async function advanceDays(page, dayCount) {
  await setFakeState(page, 'clock', { offsetMs: dayCount * DAY_MS });
  await page.evaluate(() => globalThis.previewServices.system.setAppState('active'));
}

test('first run', async ({ page }) => {
  await openPreview(page);
  await captureScreen(page, 'first-run-welcome');
  await pressButton(page, 'Get started');
  await selectOption(page, 'Classic physique');
  await captureScreen(page, 'first-run-division');
  await pressButton(page, 'Continue');
  await expectText(page, 'Name your show');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'first-run-show-error');
  await page.getByLabel('Show name').fill(LONG_SHOW_NAME);
  await pressButton(page, /^Show date/);
  await captureScreen(page, 'first-run-date');
  await pressButton(page, 'Close');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'first-run-units');
  await pressButton(page, 'Start my prep');
  await captureScreen(page, 'home-no-date-long-name');
});

test('new show', async ({ page }) => {
  await openPreview(page, { scenario: 'new-show' });
  await captureScreen(page, 'home-empty');
  await advanceDays(page, 84);
  await captureScreen(page, 'home-show-day');
  await advanceDays(page, 90);
  await captureScreen(page, 'home-post-show');
});

test('empty tabs', async ({ page }) => {
  await openPreview(page, { scenario: 'new-show' });
  await openTab(page, 'Library');
  await captureScreen(page, 'library-empty');
  await openTab(page, 'Numbers');
  await captureScreen(page, 'numbers-empty');
  await openTab(page, 'Shows');
  await pressButton(page, /^Spring Classic/);
  await pressButton(page, 'Archive');
  await captureScreen(page, 'shows-none-active');
  await openTab(page, 'Home');
  await captureScreen(page, 'home-no-show');
});

test('home', async ({ page }) => {
  await openPreview(page, { scenario: 'career' });
  await captureScreen(page, 'home');
});

test('render error', async ({ page }) => {
  await openPreview(page, { scenario: 'new-show' });
  await setFakeState(page, 'system', { locale: null });
  await pressButton(page, 'Start check-in');
  await expectText(page, 'Something went wrong');
  await captureScreen(page, 'crash');
});
