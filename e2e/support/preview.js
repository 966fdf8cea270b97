const { expect } = require('@playwright/test');

const PINCH_STEP_COUNT = 12;

/** Opens the preview with URL parameters such as { scenario: 'career' }. */
async function openPreview(page, parameters = {}) {
  await page.goto(`/?${new URLSearchParams(parameters)}`);
  await page.getByRole('heading').first().waitFor({ timeout: 60000 });
}

/** A string name must match exactly. */
function getControl(page, role, name) {
  return page.getByRole(role, { name, exact: true });
}

function pressButton(page, name) {
  return getControl(page, 'button', name).click();
}

function selectOption(page, name) {
  return getControl(page, 'radio', name).click();
}

function openTab(page, name) {
  return getControl(page, 'tab', name).click();
}

/** Ignores the text of screens that are mounted but covered. */
function getVisibleText(page, text) {
  return page
    .getByText(text, { exact: true })
    .and(page.locator(':visible:not([aria-hidden="true"] *)'));
}

function expectText(page, text) {
  return expect(getVisibleText(page, text).first()).toBeVisible();
}

/** Sets fields of a fake service, such as setFakeState(page, 'camera', { scene: 'moving' }). */
function setFakeState(page, serviceName, fields) {
  return page.evaluate(
    (options) => {
      Object.assign(globalThis.previewServices[options.serviceName], options.fields);
    },
    { serviceName, fields },
  );
}

/** Performs a vertical two-finger pinch outwards from { x, y }. */
async function spreadFingers(page, { x, y }) {
  const devTools = await page.context().newCDPSession(page);
  for (let step = 0; step <= PINCH_STEP_COUNT; step += 1) {
    const offset = 30 + 8 * step;
    await devTools.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { id: 0, x, y: y - offset },
        { id: 1, x, y: y + offset },
      ],
    });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

module.exports = {
  expectText,
  getControl,
  getVisibleText,
  openPreview,
  openTab,
  pressButton,
  selectOption,
  setFakeState,
  spreadFingers,
};
