const { test } = require('@playwright/test');
const { openPreview, pressButton, setFakeState } = require('../support/preview');
const { captureScreen } = require('../support/screenshots');

test('paywall', async ({ page }) => {
  await openPreview(page, { scenario: 'free-limit' });
  await captureScreen(page, 'home-free-limit');
  await pressButton(page, 'Start check-in');
  await captureScreen(page, 'paywall');
  await pressButton(page, 'Restore purchases');
  await captureScreen(page, 'paywall-nothing-to-restore');
  for (const mode of ['cancelled', 'refused', 'unreachable', 'pending']) {
    await setFakeState(page, 'billing', { mode });
    await pressButton(page, /^Subscribe/);
    await captureScreen(page, `paywall-${mode}`);
  }
  await pressButton(page, 'Terms');
  await captureScreen(page, 'paywall-terms');
});

test('paywall while the store is slow', async ({ page }) => {
  await openPreview(page, { scenario: 'free-limit' });
  await setFakeState(page, 'billing', { mode: 'slow' });
  await pressButton(page, 'Start check-in');
  await captureScreen(page, 'paywall-loading');
  await pressButton(page, /^Subscribe/);
  await captureScreen(page, 'paywall-purchasing');
});
