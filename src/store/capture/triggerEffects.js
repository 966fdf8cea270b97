import { getCurrentSlot, getPoseCall, getPrompt } from '../../domain/capturePrompts';
import { FRAMING_PROMPTS, getFramingInstruction } from '../../domain/framing';
import { guideIntoFrame } from '../../lib/capture/framingGuide';
import { recordSessionProgress } from '../../lib/capture/sessions';
import { speakPrompt } from '../../lib/capture/speakPrompt';
import { waitForStillness } from '../../lib/capture/stillnessTrigger';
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
  const { services, signal, dispatch } = context;

  async function handlePresenceChange(hasPerson) {
    if (hasPerson) {
      dispatch(framingInstructed(null));
    } else {
      await announceInstruction(context, getFramingInstruction(null, null));
    }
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
  await assertFreeSpace(services);
  if (!session.isSingleRetake) {
    await recordSessionProgress(services, {
      checkInId: session.checkInId,
      nextOrderIndex: session.orderIndex,
    });
  }
  await speakPrompt(services, getPoseCall(session, phrase), signal);
  try {
    return await TRIGGER_EFFECTS[session.trigger](context);
  } catch (error) {
    throwIfAborted(signal);
    services.logger.logError(error);
    return triggerFailed();
  }
}
