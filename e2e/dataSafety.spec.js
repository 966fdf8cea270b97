const { expect, test } = require('@playwright/test');
const { beginCheckIn, sayWords } = require('./support/capture');
const { expectText, getControl, openPreview, openTab, pressButton } = require('./support/preview');

const GPS_TEXT = 'GPSLatitude 47.6062';

/** Opens a Bikini prep with four check-ins and a subscription. */
async function openPremiumPrep(page) {
  await openPreview(page, { scenario: 'free-limit' });
  await page.evaluate(() => globalThis.previewServices.billing.setPremium(true));
}

async function backUpLibrary(page) {
  await openTab(page, 'Settings');
  await pressButton(page, /^Back up, /);
  await pressButton(page, 'Pick a place');
  await expectText(page, 'Backup saved and checked.');
}

/** Presses Export session and returns the shared { name, text } files, decoded as Latin-1. */
async function exportSession(page) {
  await pressButton(page, 'Export session');
  await page.waitForFunction(() => globalThis.previewServices.sharing.shares.length > 0);
  return page.evaluate(() =>
    globalThis.previewServices.sharing.shares[0].files.map(({ name, bytes }) => ({
      name,
      text: new TextDecoder('latin1').decode(bytes),
    })),
  );
}

/** Inserts an APP1 metadata segment that holds text into every stored JPEG. */
function addPhotoMetadata(page, text) {
  return page.evaluate((metadataText) => {
    const { files } = globalThis.previewServices;
    const payload = new TextEncoder().encode(metadataText);
    const header = [0xff, 0xd8, 0xff, 0xe1, 0, payload.length + 2, ...payload];
    for (const uri of files.listUris(files.getDocumentUri('library/photos'))) {
      files.setEntry(uri, Uint8Array.from([...header, ...files.getEntry(uri).subarray(2)]));
    }
  }, text);
}

/** Erases the installation, keeps the backup file, and opens the app again. */
async function reinstallApp(page) {
  await page.evaluate(async () => {
    const { backupPicker, files } = globalThis.previewServices;
    const { uri } = await backupPicker.pickFile();
    files.bytesByUri = new Map([[uri, files.getEntry(uri)]]);
    await files.replaceStoredFiles();
  });
  await openPreview(page);
}

test('a backup restores the library from First run', async ({ page }) => {
  await openPreview(page, { scenario: 'free-limit' });
  await backUpLibrary(page);
  await reinstallApp(page);

  await pressButton(page, 'Restore a backup');
  await pressButton(page, 'Restore');
  await openTab(page, 'Library');

  const image = getControl(page, 'button', 'Front photo').first().locator('img').last();
  await expect.poll(() => image.evaluate((element) => element.naturalWidth)).toBeGreaterThan(0);
  await expectText(page, '16 weeks out');
});

test('a session export holds the package and none of the metadata of its photos', async ({
  page,
}) => {
  await openPremiumPrep(page);
  await addPhotoMetadata(page, GPS_TEXT);
  await openTab(page, 'Library');
  await pressButton(page, /^Check-in, 13 weeks out/);

  const files = await exportSession(page);

  expect(files.map(({ name }) => name.replace(/^\d{4}-\d\d-\d\d_/, ''))).toEqual([
    '0712_00-contact-sheet.jpg',
    '0712_01-front.jpg',
    '0712_02-back.jpg',
    '0712_summary.txt',
  ]);
  expect(files.filter(({ text }) => text.includes(GPS_TEXT)).map(({ name }) => name)).toEqual([]);
});

test('the main flows make no request to another origin', async ({ baseURL, context, page }) => {
  const urls = [];
  context.on('request', (request) => urls.push(request.url()));
  page.on('websocket', (socket) => urls.push(socket.url()));

  await openPremiumPrep(page);
  await beginCheckIn(page);
  await sayWords(page, 'go time');
  await sayWords(page, 'skip');
  await exportSession(page);
  await backUpLibrary(page);
  await openTab(page, 'Library');
  await getControl(page, 'button', 'Front photo').first().click();
  await pressButton(page, 'Remove background');
  await getControl(page, 'radio', 'Stage backdrop').waitFor();
  await pressButton(page, 'Compare');
  await expectText(page, 'Auto-align');
  await expect(page.getByText('Aligning…')).toBeHidden();

  const origins = urls.filter((url) => !url.startsWith('data:')).map((url) => new URL(url).origin);
  expect([...new Set(origins)]).toEqual([new URL(baseURL).origin]);
});
