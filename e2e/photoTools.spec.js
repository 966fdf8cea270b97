const { expect, test } = require('@playwright/test');
const { BufferSource, Input, MP4 } = require('mediabunny');
const {
  expectText,
  getControl,
  openPreview,
  openTab,
  pressButton,
  selectOption,
  spreadFingers,
} = require('./support/preview');

// 48° 51' 29", as three big-endian rationals.
const GPS_LATITUDE_HEX = '00000030 00000001 00000033 00000001 0000001d 00000001';
const EXIF_SEGMENT_HEX = [
  'ffe1 0058 457869660000 4d4d002a00000008', // APP1 marker and length, "Exif", TIFF header
  '0002 0112 0003 00000001 00060000', // Orientation 6: rotate 90° clockwise
  '8825 0004 00000001 00000026 00000000', // Offset of the GPS directory
  '0001 0002 0005 00000003 00000038 00000000', // GPSLatitude
  GPS_LATITUDE_HEX,
].join('');

function parseHex(text) {
  return Buffer.from(text.replaceAll(' ', ''), 'hex');
}

async function openLibrary(page, scenario) {
  await openPreview(page, { scenario });
  await openTab(page, 'Library');
}

function subscribeToPremium(page) {
  return pressButton(page, /^Subscribe/);
}

async function openCompare(page) {
  await pressButton(page, 'Compare');
  await expect(getControl(page, 'switch', 'Auto-align')).not.toContainText('Aligning');
}

/** Returns the translation of the second photo, in pixels. */
function readOffset(page) {
  return getControl(page, 'img', 'Second photo').evaluate((element) => {
    const matrix = new DOMMatrix(getComputedStyle(element).transform);
    return { x: Math.round(matrix.e), y: Math.round(matrix.f) };
  });
}

/** Waits for a share, and returns the bytes of each of its files. */
async function readSharedFiles(page, shareIndex = 0) {
  await page.waitForFunction(
    (index) => globalThis.previewServices.sharing.shares.length > index,
    shareIndex,
  );
  const byteArrays = await page.evaluate(
    (index) => globalThis.previewServices.sharing.shares[index].files.map((file) => file.bytes),
    shareIndex,
  );
  return byteArrays.map((bytes) => Buffer.from(bytes));
}

/** Returns the image's size as displayed, and the [r, g, b] at each [x, y] fraction of points. */
function sampleImage(page, bytes, points) {
  return page.evaluate(
    async (options) => {
      const bitmap = await createImageBitmap(new Blob([options.bytes]));
      const { width, height } = bitmap;
      const context = new OffscreenCanvas(width, height).getContext('2d');
      context.drawImage(bitmap, 0, 0);
      const colors = options.points.map(([x, y]) =>
        [...context.getImageData(x * width, y * height, 1, 1).data].slice(0, 3),
      );
      return { width, height, colors };
    },
    { bytes: new Uint8Array(bytes), points },
  );
}

test.describe('Compare', () => {
  test.beforeEach(async ({ page }) => {
    await openLibrary(page, 'free-limit');
    await openCompare(page);
  });

  test('the blend slider fades between the photos', async ({ page }) => {
    await selectOption(page, 'Blend');
    const secondPhoto = getControl(page, 'img', 'Second photo');
    await expect(secondPhoto).toHaveCSS('opacity', '0.5');

    await page.getByRole('slider').click({ position: { x: 60, y: 22 } });

    await expect(secondPhoto).toHaveCSS('opacity', /^0\.1/);
  });

  test('a pinch on one side zooms the other side too', async ({ page }) => {
    await expect.poll(() => readOffset(page)).not.toEqual({ x: 0, y: 0 });
    const secondPhoto = getControl(page, 'img', 'Second photo');
    const { width } = await secondPhoto.boundingBox();

    await spreadFingers(page, { x: 100, y: 280 });

    await expect
      .poll(async () => (await secondPhoto.boundingBox()).width)
      .toBeGreaterThan(1.2 * width);
  });

  test('auto-align offsets the second photo', async ({ page }) => {
    await expect.poll(() => readOffset(page)).not.toEqual({ x: 0, y: 0 });

    await getControl(page, 'switch', 'Auto-align').click();

    await expect.poll(() => readOffset(page)).toEqual({ x: 0, y: 0 });
  });

  test('a manual adjustment is remembered after a restart', async ({ page }) => {
    await pressButton(page, 'Align by hand');
    await page.mouse.move(260, 250);
    await page.mouse.down();
    await page.mouse.move(340, 250, { steps: 8 });
    await page.mouse.up();
    await expect(getControl(page, 'button', 'Reset')).toBeEnabled();
    const adjustedOffset = await readOffset(page);
    expect(adjustedOffset.x).toBeGreaterThan(40);
    await pressButton(page, 'Done');

    await page.reload();
    await openTab(page, 'Library');
    await openCompare(page);
    await pressButton(page, 'Align by hand');

    await expect.poll(() => readOffset(page)).toEqual(adjustedOffset);
  });

  test('the shared image shows the athlete in both panes', async ({ page }) => {
    await pressButton(page, 'Share comparison');
    await subscribeToPremium(page);

    await pressButton(page, 'Share image');

    const [bytes] = await readSharedFiles(page);
    const chestPoints = [
      [0.25, 0.28],
      [0.75, 0.28],
    ];
    const { colors } = await sampleImage(page, bytes, chestPoints);
    // Skin is much more red than blue, and the room is grey.
    expect(colors.map(([red, , blue]) => red - blue > 40)).toEqual([true, true]);
  });
});

test('a timelapse is a 1080x1440 H.264 MP4 with one frame duration per photo', async ({ page }) => {
  await openLibrary(page, 'free-limit');
  await pressButton(page, 'Timelapse');
  await pressButton(page, 'Create video · 4 photos');
  await subscribeToPremium(page);

  await pressButton(page, 'Share');

  const [bytes] = await readSharedFiles(page);
  const input = new Input({ source: new BufferSource(bytes), formats: [MP4] });
  const track = await input.getPrimaryVideoTrack();
  expect(await track.getDecoderConfig()).toMatchObject({
    codec: expect.stringMatching(/^avc1/),
    codedWidth: 1080,
    codedHeight: 1440,
  });
  expect(await input.computeDuration()).toBe(2);
  await expect(page.locator('video')).toHaveJSProperty('paused', false);
});

test.describe('an imported photo with EXIF rotation and GPS data', () => {
  test.beforeEach(async ({ page }) => {
    await openLibrary(page, 'new-show');
    // The stored pixels are 400x300, white in their left half and black in their right half.
    await page.evaluate(
      async (exifBytes) => {
        const canvas = new OffscreenCanvas(400, 300);
        const context = canvas.getContext('2d');
        context.fillStyle = 'white';
        context.fillRect(0, 0, 200, 300);
        const jpeg = await canvas.convertToBlob({ type: 'image/jpeg' });
        const taggedJpeg = new Blob([jpeg.slice(0, 2), new Uint8Array(exifBytes), jpeg.slice(2)]);
        const bytes = new Uint8Array(await taggedJpeg.arrayBuffer());
        globalThis.previewServices.photoPicker.selection = [
          { name: 'gym.jpg', bytes, exifDate: '2024-05-04T08:00:00' },
        ];
      },
      [...parseHex(EXIF_SEGMENT_HEX)],
    );
    await getControl(page, 'button', 'Import photos').first().click();
    await subscribeToPremium(page);
    await pressButton(page, 'Choose from Photos');
    await pressButton(page, 'Import 1 photo');
    await expectText(page, 'Imported 1 photo.');
  });

  test('is rotated exactly once', async ({ page }) => {
    await pressButton(page, 'Front photo');

    await pressButton(page, 'Share');

    const [bytes] = await readSharedFiles(page);
    expect(
      await sampleImage(page, bytes, [
        [0.5, 0.25],
        [0.5, 0.75],
      ]),
    ).toEqual({
      width: 300,
      height: 400,
      colors: [
        [255, 255, 255],
        [0, 0, 0],
      ],
    });
    expect(bytes.includes('Exif')).toBe(false);
  });

  test('leaves its GPS data in no stored or exported file', async ({ page }) => {
    await pressButton(page, /^Check-in, /);

    await pressButton(page, 'Export session');

    const exportedFiles = await readSharedFiles(page);
    const storedFiles = await page.evaluate(() => [
      ...globalThis.previewServices.files.bytesByUri.values(),
    ]);
    const filesWithLocation = [...exportedFiles, ...storedFiles].filter((bytes) =>
      Buffer.from(bytes).includes(parseHex(GPS_LATITUDE_HEX)),
    );
    expect(exportedFiles).toHaveLength(3);
    expect(filesWithLocation).toHaveLength(0);
  });
});
