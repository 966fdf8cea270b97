import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import App from '../../src/App';

// Importing this file switches the test file to fake timers.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));
afterEach(() => jest.clearAllTimers());

// The sortable pose list observes its scroll view by native tag, which the test renderer lacks.
beforeEach(() => {
  ScrollView.prototype.getScrollableNode.mockReturnValue(1);
});

const SETTLE_ROUND_COUNT = 4;
const TIME_STEP_MS = 500;

/** Lets pending queries resolve and render. Each round serves one level of dependent queries. */
export async function settleApp() {
  for (let round = 0; round < SETTLE_ROUND_COUNT; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(0));
  }
}

export async function advanceTime(durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIME_STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(TIME_STEP_MS, durationMs - elapsedMs)));
  }
  await settleApp();
}

/** Runs an event from outside the app, such as a call to a fake. */
export async function emitEvent(emit) {
  await act(async () => emit());
  await settleApp();
}

export async function renderApp({ database: _builderDatabase, ...services }) {
  render(<App services={services} />);
  await settleApp();
}

export async function restartApp(services) {
  screen.unmount();
  await settleApp();
  await renderApp(services);
}

export async function pressElement(element) {
  fireEvent.press(element);
  await settleApp();
}

export function pressButton(name) {
  return pressElement(screen.getByRole('button', { name }));
}

export function selectOption(name) {
  return pressElement(screen.getByRole('radio', { name }));
}

export function toggleSwitch(name) {
  return pressElement(screen.getByRole('switch', { name }));
}

export function openTab(name) {
  return pressElement(screen.getByRole('tab', { name }));
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settleApp();
}

/** Picks a day such as "Apr 2, 2027" in the open date sheet, monthOffset months from its month. */
export async function pickDate(dayLabel, monthOffset = 0) {
  for (let step = 0; step < Math.abs(monthOffset); step += 1) {
    await pressButton(monthOffset > 0 ? 'Next month' : 'Previous month');
  }
  await pressButton(dayLabel);
  await pressButton('Done');
}
