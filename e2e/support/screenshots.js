const SETTLE_DURATION_MS = 500;

const VARIANTS = [
  { name: 'small', colorScheme: 'dark', width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  { name: 'large', colorScheme: 'light', width: 430, height: 932, insets: { top: 59, bottom: 34 } },
  { name: 'light', colorScheme: 'light', width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { name: 'dark', colorScheme: 'dark', width: 390, height: 844, insets: { top: 47, bottom: 34 } },
];

/** Writes the current screen to screenshots/<variant>/<screenName>.png for each variant. */
async function captureScreen(page, screenName) {
  const devTools = await page.context().newCDPSession(page);
  for (const { name, colorScheme, width, height, insets } of VARIANTS) {
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    // Images and animations report no completion to wait for.
    await page.waitForTimeout(SETTLE_DURATION_MS);
    await page.screenshot({ path: `screenshots/${name}/${screenName}.png` });
  }
}

module.exports = { captureScreen };
