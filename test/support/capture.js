import { DONE_BANNER_MS } from '../../src/store/capture/shotEffects';
import { advanceTime, emitEvent, pressButton, renderApp } from './app';

export const COUNTDOWN_MS = 3000;

export async function renderSetup(services) {
  await renderApp(services);
  await pressButton('Start check-in');
}

export async function renderCapture(services) {
  await renderSetup(services);
  await pressButton('Begin');
}

export function sayWords(services, transcript) {
  return emitEvent(() => services.speech.emitTranscript(transcript));
}

/** Says the default phrase and waits until the next pose is called. */
export async function shootPose(services) {
  await sayWords(services, 'go time');
  await advanceTime(COUNTDOWN_MS + DONE_BANNER_MS);
}
