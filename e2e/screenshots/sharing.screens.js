const { test } = require('@playwright/test');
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

test.beforeEach(async ({ page }) => {
  await openPreview(page, { scenario: 'career' });
});

test('coach sharing', async ({ page }) => {
  await openTab(page, 'Settings');
  await pressButton(page, /^Coach sharing/);
  await captureScreen(page, 'coach-email');
  await pressButton(page, /^Your name/);
  await page.getByRole('textbox', { name: 'Your name' }).fill('Alex Rivera');
  await captureScreen(page, 'coach-details');
  await pressButton(page, 'Save');
  await selectOption(page, 'Cloud folder');
  await captureScreen(page, 'coach-disconnected');
  await pressButton(page, 'Connect a folder');
  await pressButton(page, /^13 weeks out/);
  await pressButton(page, 'Send to coach');
  await expectText(page, 'In folder');
  await page.evaluate(() => globalThis.previewServices.network.setOnline(false));
  await pressButton(page, /^12 weeks out/);
  await pressButton(page, 'Send to coach');
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await captureScreen(page, 'coach-offline');
  await setFakeState(page, 'coachFolder', { isParentReachable: false });
  await page.evaluate(() => globalThis.previewServices.network.setOnline(true));
  await captureScreen(page, 'coach-broken');
  await pressButton(page, 'Go back');
  await openTab(page, 'Home');
  await captureScreen(page, 'home-coach-broken');
});

test('import', async ({ page }) => {
  await openTab(page, 'Library');
  await pressButton(page, 'Import photos');
  await captureScreen(page, 'import-start');
  await pressButton(page, 'Choose from Photos');
  await expectText(page, 'No date');
  await captureScreen(page, 'import-groups');
  await pressButton(page, /^IMG_1003/);
  await captureScreen(page, 'import-pose');
});

test('backup and restore', async ({ page }) => {
  await openTab(page, 'Settings');
  await pressButton(page, /^Back up/);
  await captureScreen(page, 'backup-size');
  await pressButton(page, 'Pick a place');
  await expectText(page, 'Backup saved and checked.');
  await captureScreen(page, 'backup-saved');
  await pressButton(page, /^Restore, /);
  await expectText(page, 'Replace your library?');
  await captureScreen(page, 'restore-confirm');
  await pressButton(page, 'Cancel');
  await page.evaluate(() =>
    globalThis.previewServices.backupPicker.addFile('notes.txt', new Uint8Array(8)),
  );
  await pressButton(page, /^Restore, /);
  await captureScreen(page, 'restore-refused');
});

test('app lock', async ({ page }) => {
  await openTab(page, 'Settings');
  await getControl(page, 'switch', /^App lock/).click();
  await page.evaluate(() => globalThis.previewServices.system.setAppState('background'));
  await captureScreen(page, 'app-locked');
});

test('unreadable library', async ({ page }) => {
  await page.evaluate(async () => {
    const { files } = globalThis.previewServices;
    await files.writeText(files.getDocumentUri('library/library.db'), 'not a database');
    await files.replaceStoredFiles();
  });
  await openPreview(page);
  await captureScreen(page, 'startup-failure');
});
