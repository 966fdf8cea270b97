import { FAILURE_TEXTS, getCurrentSlot, getPrompt } from '../../domain/capturePrompts';
import { finishSession } from '../../lib/capture/sessions';
import { storeShots, takeBurst } from '../../lib/capture/shots';
import { waitForDuration } from '../../utils/async';
import {
  countChanged,
  countdownFinished,
  poseCompleted,
  sessionFinished,
  shotsStored,
  shotStarted,
} from './captureSlice';

export const DONE_BANNER_MS = 700;

const COUNT_INTERVAL_MS = 1000;

function startSpeaking({ logger, speech }, text) {
  speech.speak(text).catch(logger.logError);
}

export async function runCounting({ services, session, signal, dispatch }) {
  const { clock, haptics, logger } = services;
  haptics.playImpact().catch(logger.logError);
  // Each tick has an absolute deadline, so timer delays do not accumulate.
  let deadlineMs = clock.getNow();
  for (let count = session.countdownSec; count > 0; count -= 1) {
    dispatch(countChanged(count));
    startSpeaking(services, String(count));
    deadlineMs += COUNT_INTERVAL_MS;
    await waitForDuration(Math.min(deadlineMs - clock.getNow(), COUNT_INTERVAL_MS), signal);
  }
  return countdownFinished();
}

export async function runShooting({ services, session, signal, dispatch }) {
  const { burstCount, checkInId, isSingleRetake, orderIndex, slots } = session;
  const shots = await takeBurst(services, {
    burstCount,
    signal,
    onShotStart: (shotNumber) => dispatch(shotStarted(shotNumber)),
  });
  const nextOrderIndex = isSingleRetake ? slots.length : orderIndex + 1;
  await storeShots(services, {
    checkInId,
    slot: getCurrentSlot(session),
    orderIndex,
    nextOrderIndex,
    shots,
  });
  return shotsStored();
}

export async function runDone({ services, session, phrase, signal }) {
  services.haptics.playSuccess().catch(services.logger.logError);
  startSpeaking(services, getPrompt(session, phrase));
  await waitForDuration(DONE_BANNER_MS, signal);
  return poseCompleted();
}

export async function runFinishing({ services, session, phrase }) {
  startSpeaking(services, getPrompt(session, phrase));
  return sessionFinished({ hasPhotos: await finishSession(services, session) });
}

export function runPaused({ services, session, phrase }) {
  startSpeaking(services, getPrompt(session, phrase));
}

export function runFailed({ services, session }) {
  const { prompt, advice } = FAILURE_TEXTS[session.failure];
  startSpeaking(services, `${prompt}. ${advice}`);
}
