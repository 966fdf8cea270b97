const { test } = require('@playwright/test');
const {
  getControl,
  openPreview,
  openTab,
  pressButton,
  selectOption,
} = require('../support/preview');
const { captureScreen } = require('../support/screenshots');

async function logPastWeight(page, { monthCount, day, text }) {
  await pressButton(page, 'Log');
  await pressButton(page, /^Date/);
  for (let monthIndex = 0; monthIndex < monthCount; monthIndex += 1) {
    await pressButton(page, 'Previous month');
  }
  await pressButton(page, new RegExp(`^\\w{3} ${day},`));
  await pressButton(page, 'Done');
  await page.getByLabel('Weight in kg').fill(text);
  await pressButton(page, 'Save');
}

test('library', async ({ page }) => {
  await openPreview(page, { scenario: 'career' });
  await openTab(page, 'Library');
  await captureScreen(page, 'library');
  await pressButton(page, /^Show:/);
  await captureScreen(page, 'library-show-selector');
  await selectOption(page, 'All shows');
  await selectOption(page, 'Front');
  await captureScreen(page, 'library-pose-timeline');
  await getControl(page, 'button', /^Photo, 13 weeks out/)
    .first()
    .click();
  await captureScreen(page, 'photo-detail');
  await pressButton(page, 'Delete photo');
  await captureScreen(page, 'photo-delete');
});

test('saved check-in', async ({ page }) => {
  await openPreview(page, { scenario: 'career' });
  await pressButton(page, /^Last check-in/);
  await captureScreen(page, 'check-in-detail');
  await pressButton(page, 'Edit numbers and note');
  await captureScreen(page, 'check-in-edit');
  await page.getByLabel('Note', { exact: true }).fill('Flat today');
  await pressButton(page, 'Go back');
  await captureScreen(page, 'discard-changes');
});

test('numbers', async ({ page }) => {
  await openPreview(page, { scenario: 'career' });
  await openTab(page, 'Numbers');
  await captureScreen(page, 'numbers');
  await selectOption(page, 'All');
  await captureScreen(page, 'numbers-all');
  await page.mouse.wheel(0, 600);
  await captureScreen(page, 'numbers-table');
  await pressButton(page, 'Log');
  await captureScreen(page, 'numbers-log');
  await page.getByLabel('Weight in kg').fill('88,2');
  await page.getByLabel('Hips in cm').fill('8o');
  await pressButton(page, 'Save');
  await captureScreen(page, 'numbers-log-error');
  await pressButton(page, 'Track something else');
  await captureScreen(page, 'numbers-custom-metric');
});

test('numbers with few entries', async ({ page }) => {
  await openPreview(page, { scenario: 'new-show' });
  await openTab(page, 'Numbers');
  await pressButton(page, 'Log');
  await page.getByLabel('Weight in kg').fill('61,5');
  await pressButton(page, 'Save');
  await captureScreen(page, 'numbers-one-entry');
  await logPastWeight(page, { monthCount: 1, day: 28, text: '62.4' });
  await logPastWeight(page, { monthCount: 5, day: 20, text: '66' });
  await logPastWeight(page, { monthCount: 5, day: 1, text: '65.2' });
  await captureScreen(page, 'numbers-gap');
});

test('shows', async ({ page }) => {
  await openPreview(page, { scenario: 'career' });
  await openTab(page, 'Shows');
  await captureScreen(page, 'shows');
  await pressButton(page, /^Harbor Open/);
  await captureScreen(page, 'shows-menu');
  await pressButton(page, 'Delete show');
  await captureScreen(page, 'shows-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, /^Harbor Open/);
  await pressButton(page, 'Archive');
  await pressButton(page, /^Archived/);
  await captureScreen(page, 'shows-archived');
  await pressButton(page, 'Go back');
  await pressButton(page, 'New show');
  await captureScreen(page, 'shows-new');
});

test('settings', async ({ page }) => {
  await openPreview(page, { scenario: 'new-show' });
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings');
  await pressButton(page, /^Units/);
  await captureScreen(page, 'settings-units');
  await pressButton(page, 'Close');
  await pressButton(page, /^About/);
  await captureScreen(page, 'settings-about');
  await pressButton(page, 'Go back');
  await pressButton(page, /^Voice phrase/);
  await captureScreen(page, 'settings-voice-phrase');
  await pressButton(page, 'Try it');
  await captureScreen(page, 'settings-voice-test');
});
