const { getControl, pressButton, selectOption } = require('./preview');

/** Goes from Home to Capture. */
async function beginCheckIn(
  page,
  { trigger = 'Voice', hasBurst = false, hasFraming = false } = {},
) {
  await pressButton(page, 'Start check-in');
  await selectOption(page, trigger);
  await setSwitch(page, 'Burst', hasBurst);
  await setSwitch(page, 'Tell me where to stand', hasFraming);
  await pressButton(page, 'Begin');
}

async function setSwitch(page, name, isOn) {
  const control = getControl(page, 'switch', name);
  if ((await control.isChecked()) !== isOn) {
    await control.click();
  }
}

/** Waits until the app listens, then says transcript. */
async function sayWords(page, transcript) {
  await page.waitForFunction(() => globalThis.previewServices.speech.isListening);
  await page.evaluate((text) => globalThis.previewServices.speech.emitTranscript(text), transcript);
}

function getSpokenTexts(page) {
  return page.evaluate(() => globalThis.previewServices.speech.spokenTexts);
}

module.exports = { beginCheckIn, getSpokenTexts, sayWords };
