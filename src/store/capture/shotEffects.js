import {
  FAILURE_TEXTS,
  getCurrentSlot,
  getPrompt,
  PHASE_PROMPTS,
} from '../../domain/capturePrompts';
import { finishSession } from '../../lib/capture/sessions';
import { storeShots, takeBurst } from '../../lib/capture/shots';
import { throwIfAborted, waitForDuration } from '../../utils/async';
import {
  countChanged,
  countdownFinished,
  poseCompleted,
  sessionFinished,
  shotsStored,
  shotsTaken,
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
  if (burstCount > 1) {
    startSpeaking(services, PHASE_PROMPTS.shooting);
  }
  const shots = await takeBurst(services, {
    burstCount,
    signal,
    onShotStart: (shotNumber) => dispatch(shotStarted(shotNumber)),
  });
  throwIfAborted(signal);
  // The athlete is released from the pose before the write starts.
  dispatch(shotsTaken());
  startSpeaking(services, PHASE_PROMPTS.storing);
  services.haptics.playSuccess().catch(services.logger.logError);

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

export async function runDone({ signal }) {
  await waitForDuration(DONE_BANNER_MS, signal);
  return poseCompleted();
}

export async function runFinishing({ services, session, phrase }) {
  startSpeaking(services, getPrompt(session, phrase));
  try {
    const isKept = await finishSession(services, session);
    return sessionFinished({ shouldOpenReview: isKept && !session.isSingleRetake });
  } catch (error) {
    // Every shot is already stored, and Home offers the check-in again.
    services.logger.logError(error);
    return sessionFinished({ shouldOpenReview: false });
  }
}

export function runPaused({ services, session, phrase }) {
  startSpeaking(services, getPrompt(session, phrase));
}

export function runFailed({ services, session }) {
  const { prompt, advice } = FAILURE_TEXTS[session.failure];
  startSpeaking(services, `${prompt}. ${advice}`);
}
