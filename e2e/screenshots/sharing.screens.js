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

function setOnline(page, isOnline) {
  return page.evaluate((value) => globalThis.previewServices.network.setOnline(value), isOnline);
}

/** Makes a method of a fake service never settle, which keeps its progress dialog open. */
function stallMethod(page, serviceName, methodName) {
  return page.evaluate(
    (names) => {
      globalThis.previewServices[names.serviceName][names.methodName] = () => new Promise(() => {});
    },
    { serviceName, methodName },
  );
}

async function startBackup(page) {
  await openTab(page, 'Settings');
  await pressButton(page, /^Back up, /);
  await pressButton(page, 'Pick a place');
}

/** Makes a backup, deletes each file whose URI starts with one of uriPrefixes, and opens the app again. */
async function reopenWithBackup(page, uriPrefixes) {
  await startBackup(page);
  await expectText(page, 'Backup saved and checked.');
  await page.evaluate(async (prefixes) => {
    const { files } = globalThis.previewServices;
    [...files.bytesByUri.keys()]
      .filter((uri) => prefixes.some((prefix) => uri.startsWith(prefix)))
      .forEach((uri) => files.bytesByUri.delete(uri));
    await files.replaceStoredFiles();
  }, uriPrefixes);
  await openPreview(page);
}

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
  await pressButton(page, 'Close');
  await captureScreen(page, 'coach-details-discard');
  await pressButton(page, /^Keep/);
  await pressButton(page, 'Save');
  await selectOption(page, 'Cloud folder');
  await captureScreen(page, 'coach-disconnected');
  await pressButton(page, 'Connect a folder');
  await pressButton(page, /^13 weeks out/);
  await pressButton(page, 'Send to coach');
  await expectText(page, 'In folder');
  await setOnline(page, false);
  await pressButton(page, /^12 weeks out/);
  await pressButton(page, 'Send to coach');
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await captureScreen(page, 'coach-offline');
  await setFakeState(page, 'coachFolder', { isParentReachable: false });
  await setOnline(page, true);
  await captureScreen(page, 'coach-broken');
  await pressButton(page, 'Go back');
  await openTab(page, 'Home');
  await captureScreen(page, 'home-coach-broken');
});

test('coach e-mail', async ({ page }) => {
  await setFakeState(page, 'sharing', { result: 'unknown' });
  await openTab(page, 'Settings');
  await pressButton(page, /^Coach sharing/);
  await setOnline(page, false);
  await pressButton(page, /^12 weeks out/);
  await pressButton(page, 'Send to coach');
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await setOnline(page, true);
  await captureScreen(page, 'coach-ready-to-send');
  await pressButton(page, 'Send');
  await expectText(page, 'Did you send it?');
  await captureScreen(page, 'coach-email-question');
  await pressButton(page, 'Not yet');
  await stallMethod(page, 'images', 'encodeJpeg');
  await pressButton(page, 'Send');
  await captureScreen(page, 'coach-packing');
});

test('coach folder warnings', async ({ page }) => {
  const pickerResult = { directoryName: 'Check-ins for Coach Morgan 2027', isLocalStorage: true };
  await setFakeState(page, 'coachFolder', { pickerResult });
  await openTab(page, 'Settings');
  await pressButton(page, /^Coach sharing/);
  await selectOption(page, 'Cloud folder');
  await pressButton(page, 'Connect a folder');
  await page.evaluate(() => globalThis.previewServices.billing.setPremium(false));
  await captureScreen(page, 'coach-local-and-paused');
  await pressButton(page, 'Disconnect');
  await captureScreen(page, 'coach-disconnect');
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

test('backup failure and progress', async ({ page }) => {
  await setFakeState(page, 'files', { freeBytes: 50e6 });
  await startBackup(page);
  await captureScreen(page, 'backup-low-storage');
  await pressButton(page, 'OK');
  await setFakeState(page, 'files', { freeBytes: 32e9 });
  await stallMethod(page, 'backupPicker', 'copyFile');
  await startBackup(page);
  await expectText(page, '80%');
  await captureScreen(page, 'backup-progress');
});

test('restore from first run', async ({ page }) => {
  await reopenWithBackup(page, ['file:///documents/', 'file:///preferences/']);
  await pressButton(page, 'Restore a backup');
  await expectText(page, 'Restore this backup?');
  await captureScreen(page, 'restore-first-run');
});

test('app lock', async ({ page }) => {
  await openTab(page, 'Settings');
  await getControl(page, 'switch', /^App lock/).click();
  await page.evaluate(() => globalThis.previewServices.system.setAppState('background'));
  await captureScreen(page, 'app-locked');
});

test('unreadable library', async ({ page }) => {
  await reopenWithBackup(page, ['file:///documents/library/library.db']);
  await captureScreen(page, 'startup-failure');
  await page.evaluate(async () => {
    const { files, samples } = globalThis.previewServices;
    await files.writeBytes(
      files.getDocumentUri('library/photos/later.jpg'),
      await samples.readSample('male/front-4'),
    );
  });
  await pressButton(page, 'Restore a backup');
  await expectText(page, 'Replace your library?');
  await captureScreen(page, 'restore-over-unreadable');
  await pressButton(page, 'Replace');
  await openTab(page, 'Settings');
  await pressButton(page, /^Recovered photos/);
  await captureScreen(page, 'recovered-photos');
});
