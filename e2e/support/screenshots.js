const SETTLE_DURATION_MS = 500;

const VARIANTS = [
  { name: 'small', colorScheme: 'dark', width: 320, height: 568 },
  { name: 'large', colorScheme: 'light', width: 430, height: 932 },
  { name: 'light', colorScheme: 'light', width: 390, height: 844 },
  { name: 'dark', colorScheme: 'dark', width: 390, height: 844 },
];

/** Writes the current screen to screenshots/<variant>/<screenName>.png for each variant. */
async function captureScreen(page, screenName) {
  for (const { name, colorScheme, width, height } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    // Images and animations report no completion to wait for.
    await page.waitForTimeout(SETTLE_DURATION_MS);
    await page.screenshot({ path: `screenshots/${name}/${screenName}.png` });
  }
}

module.exports = { captureScreen };
