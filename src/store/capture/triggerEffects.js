import { getCurrentSlot, getPoseCall, getPrompt } from '../../domain/capturePrompts';
import { FRAMING_PROMPTS, getFramingInstruction } from '../../domain/framing';
import { guideIntoFrame } from '../../lib/capture/framingGuide';
import { recordSessionProgress } from '../../lib/capture/sessions';
import { speakPrompt } from '../../lib/capture/speakPrompt';
import { preloadPersonDetection, waitForStillness } from '../../lib/capture/stillnessTrigger';
import { waitForVoiceCommand } from '../../lib/capture/voiceTrigger';
import { assertFreeSpace } from '../../lib/library/storage';
import { throwIfAborted, waitForDuration } from '../../utils/async';
import {
  framingFinished,
  framingInstructed,
  poseSkipped,
  retakeRequested,
  sessionPaused,
  triggerFailed,
  triggerFired,
} from './captureSlice';

// An effect receives { services, session, phrase, signal, dispatch } and returns the next action.

const FRAMING_TIMEOUT_MS = 20000;
const POSITIONING_DELAY_MS = 8000;
const POSE_CHANGE_DELAY_MS = 3000;

const VOICE_ACTIONS = {
  phrase: triggerFired,
  retake: retakeRequested,
  skip: poseSkipped,
  interrupted: sessionPaused,
};

/** Rejects on low storage. The pose is called without waiting for its index to be stored. */
async function preparePose({ services, session, signal }) {
  const { checkInId, isSingleRetake, orderIndex } = session;
  await assertFreeSpace(services);
  throwIfAborted(signal);
  if (!isSingleRetake) {
    recordSessionProgress(services, { checkInId, nextOrderIndex: orderIndex }).catch(
      services.logger.logError,
    );
  }
}

function announceInstruction({ services, signal, dispatch }, instruction) {
  dispatch(framingInstructed(instruction));
  return speakPrompt(services, FRAMING_PROMPTS[instruction], signal);
}

export async function runFraming(context) {
  const { services, session, phrase, signal } = context;

  async function runGuide() {
    await speakPrompt(services, getPrompt(session, phrase), signal);
    await guideIntoFrame(services, {
      ghost: getCurrentSlot(session).ghost,
      signal,
      onInstruction: (instruction) => announceInstruction(context, instruction),
    });
  }

  await preparePose(context);
  try {
    await Promise.race([runGuide(), waitForDuration(FRAMING_TIMEOUT_MS, signal)]);
    return framingFinished({ isPositioned: true });
  } catch (error) {
    throwIfAborted(signal);
    services.logger.logError(error);
    return framingFinished({ isPositioned: false });
  }
}

async function runVoiceTrigger({ services, phrase, signal }) {
  const command = await waitForVoiceCommand(services, { phrase, signal });
  return VOICE_ACTIONS[command]();
}

function waitForPoseChange({ session, signal }) {
  return waitForDuration(
    session.needsPositioning ? POSITIONING_DELAY_MS : POSE_CHANGE_DELAY_MS,
    signal,
  );
}

async function runTimerTrigger(context) {
  await waitForPoseChange(context);
  return triggerFired();
}

async function runStillnessTrigger(context) {
  const { services, session, signal, dispatch } = context;

  async function handlePresenceChange(hasPerson) {
    if (hasPerson) {
      dispatch(framingInstructed(null));
    } else {
      await announceInstruction(context, getFramingInstruction(null, null));
    }
  }

  if (session.needsPositioning) {
    preloadPersonDetection(services, signal);
  }
  await waitForPoseChange(context);
  await waitForStillness(services, { signal, onPresenceChange: handlePresenceChange });
  return triggerFired();
}

const TRIGGER_EFFECTS = {
  voice: runVoiceTrigger,
  stillness: runStillnessTrigger,
  timer: runTimerTrigger,
};

export async function runWaiting(context) {
  const { services, session, phrase, signal } = context;
  await preparePose(context);
  await speakPrompt(services, getPoseCall(session, phrase), signal);
  try {
    return await TRIGGER_EFFECTS[session.trigger](context);
  } catch (error) {
    throwIfAborted(signal);
    services.logger.logError(error);
    return triggerFailed();
  }
}
