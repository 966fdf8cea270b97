const { expect, test } = require('@playwright/test');
const {
  expectText,
  getControl,
  openPreview,
  openTab,
  pressButton,
  selectOption,
} = require('./support/preview');

/** Presses the mouse and moves it between two fractions of the locator's width, without releasing. */
async function dragAcross(locator, startFraction, endFraction) {
  const { mouse } = locator.page();
  await locator.waitFor();
  const { x, y, width, height } = await locator.boundingBox();
  await mouse.move(x + width * startFraction, y + height / 2);
  await mouse.down();
  await mouse.move(x + width * endFraction, y + height / 2, { steps: 8 });
}

test('Home logs a weight', async ({ page }) => {
  await openPreview(page, { scenario: 'new-show' });
  await pressButton(page, /^Log your weight/);

  await page.getByLabel('Weight in kg').fill('93,5');
  await pressButton(page, 'Save');

  await expectText(page, '93.5 kg');
});

test('the Library filters to one pose’s timeline', async ({ page }) => {
  await openPreview(page, { scenario: 'free-limit' });
  await openTab(page, 'Library');

  await selectOption(page, 'Back');

  await expect(getControl(page, 'button', /^Photo,/)).toHaveText([
    '13 wk',
    '14 wk',
    '15 wk',
    '16 wk',
  ]);
});

test('a swipe in Photo detail shows the next photo', async ({ page }) => {
  await openPreview(page, { scenario: 'free-limit' });
  await openTab(page, 'Library');
  await getControl(page, 'button', 'Front photo').first().click();

  await dragAcross(getControl(page, 'img', 'Front, full size'), 0.9, 0.1);
  await page.mouse.up();

  await expect(getControl(page, 'heading', 'Back')).toBeVisible();
  await expect(getControl(page, 'img', 'Back, full size')).toBeInViewport({ ratio: 0.99 });
});

test('the Numbers chart shows the entry under a drag until it ends', async ({ page }) => {
  await openPreview(page, { scenario: 'career' });
  await openTab(page, 'Numbers');

  await dragAcross(getControl(page, 'img', /^Chart from/), 0.5, 0.01);
  await expectText(page, '94.6 kg');

  await page.mouse.up();
  await expectText(page, '88.6 kg');
});

test('Shows switches the active show', async ({ page }) => {
  await openPreview(page, { scenario: 'career' });
  await openTab(page, 'Shows');
  await pressButton(page, /^Harbor Open/);

  await pressButton(page, 'Set active');

  await expect(getControl(page, 'button', /^Harbor Open/)).toContainText('Active');
});

test('Settings keeps switched units across a reload', async ({ page }) => {
  await openPreview(page, { scenario: 'career' });
  await openTab(page, 'Settings');
  await pressButton(page, /^Units/);
  await page.getByLabel('Unit system').selectOption('imperial');
  await pressButton(page, 'Save');
  await getControl(page, 'button', 'Units, lb and in').waitFor();

  await page.reload();

  await expectText(page, '195.3 lb');
});
