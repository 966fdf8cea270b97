const { expect, test } = require('@playwright/test');
const { beginCheckIn, getSpokenTexts, sayWords } = require('./support/capture');
const { expectText, getControl, openPreview, pressButton } = require('./support/preview');

async function expectReviewPhotos(page, poseNames) {
  await expectText(page, 'Session review');
  for (const poseName of poseNames) {
    const image = getControl(page, 'button', poseName).locator('img').last();
    await expect.poll(() => image.evaluate((element) => element.naturalWidth)).toBeGreaterThan(0);
  }
}

/** The preview persists its files in the background; an IndexedDB read waits for those writes. */
async function reloadPreview(page) {
  await page.evaluate(
    () =>
      new Promise((resolve) => {
        indexedDB.open('keyval-store').onsuccess = ({ target: { result: database } }) => {
          database.transaction('keyval').objectStore('keyval').count().onsuccess = () => resolve();
        };
      }),
  );
  await page.reload();
}

async function dragPoseAbove(page, poseName, targetPoseName) {
  const handle = page.getByTestId(`Drag ${poseName}`);
  const targetHandle = page.getByTestId(`Drag ${targetPoseName}`);
  await handle.hover();
  const { x, y, width } = await targetHandle.boundingBox();
  // The list ignores a press until it has measured its rows. The row grows once the drag is active.
  await expect(async () => {
    await page.mouse.up();
    await handle.hover();
    await page.mouse.down();
    await expect
      .poll(async () => (await handle.boundingBox()).width, { timeout: 3000 })
      .toBeGreaterThan(width);
  }).toPass();
  await page.mouse.move(x + width / 2, y, { steps: 10 });
  await expect.poll(async () => (await targetHandle.boundingBox()).y).toBeGreaterThan(y);
  await page.mouse.up();
}

test.beforeEach(({ page }) => openPreview(page, { scenario: 'new-show' }));

test('a voice session is saved, and is the ghost after a restart', async ({ page }) => {
  await beginCheckIn(page);
  await sayWords(page, 'go time');
  await sayWords(page, 'go time');
  await pressButton(page, 'Save');
  await expectText(page, 'Check-in saved.');

  await reloadPreview(page);
  await beginCheckIn(page);

  await expect(getControl(page, 'img', 'Ghost of last photo')).toHaveCSS('opacity', '0.35');
});

test('a timer session needs no touch after Begin', async ({ page }) => {
  await beginCheckIn(page, { trigger: 'Timer' });

  await expectText(page, 'Waiting · 2 of 2');
  await expectReviewPhotos(page, ['Front', 'Back']);
});

test('a stillness session with framing is spoken from start to end', async ({ page }) => {
  await beginCheckIn(page, { trigger: 'Stillness', hasFraming: true });

  await expectText(page, 'Waiting · 2 of 2');
  await expectReviewPhotos(page, ['Front', 'Back']);
  expect((await getSpokenTexts(page)).join(' | ')).toBe(
    'Take your spot | Good | Front. Hold still. | 3 | 2 | 1 | Got it | Back. | 3 | 2 | 1 | Got it | All done',
  );
});

test('a reload resumes at the same pose with every shot kept', async ({ page }) => {
  await beginCheckIn(page);
  await sayWords(page, 'go time');
  await expectText(page, 'Waiting · 2 of 2');

  await reloadPreview(page);
  await pressButton(page, 'Resume');

  await expectText(page, 'Paused · 2 of 2');
  await pressButton(page, 'End');
  await expectReviewPhotos(page, ['Front']);
});

test('dragging a pose changes the calling order', async ({ page }) => {
  await pressButton(page, 'Start check-in');

  await dragPoseAbove(page, 'Back', 'Front');
  await pressButton(page, 'Begin');

  await expectText(page, 'Waiting · 1 of 2');
  await expect(getControl(page, 'heading', 'Back')).toBeVisible();
});
