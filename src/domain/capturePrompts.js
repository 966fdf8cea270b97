import { FRAMING_PROMPTS } from './framing';
import { formatSlotName } from './poses';

/** The key is the trigger that replaced the one that failed. */
export const FALLBACK_NOTICES = {
  stillness: 'Voice isn’t available. Hold still to start each pose.',
  timer: 'Stillness isn’t available. Each pose starts on a timer.',
};

export const FAILURE_TEXTS = {
  lowStorage: {
    prompt: 'Storage is full',
    advice: 'Free up 200 MB, then resume. Your shots so far are kept.',
  },
  camera: {
    prompt: 'The camera stopped',
    advice: 'Close other camera apps, then resume. Your shots so far are kept.',
  },
  cameraPermission: {
    prompt: 'Camera is off',
    advice: 'Allow the camera in Settings, then resume.',
  },
  write: {
    prompt: 'That didn’t save',
    advice: 'Resume to take this pose again. Your other shots are kept.',
  },
};

export const PHASE_PROMPTS = {
  shooting: 'Hold it',
  storing: 'Got it',
  done: 'Got it',
  paused: 'Paused',
  finishing: 'All done',
  finished: 'All done',
};

export function getCurrentSlot(session) {
  return session.slots[session.orderIndex];
}

function getTriggerPrompt(trigger, phrase) {
  return { voice: `Say “${phrase}”`, stillness: 'Hold still', timer: 'Get set' }[trigger];
}

/** Returns the large text for the session's state; null during the count. */
export function getPrompt(session, phrase) {
  if (session.framingInstruction) {
    return FRAMING_PROMPTS[session.framingInstruction];
  }
  switch (session.phase) {
    case 'framing':
      return 'Take your spot';
    case 'waiting':
      return getTriggerPrompt(session.trigger, phrase);
    case 'failed':
      return FAILURE_TEXTS[session.failure].prompt;
    default:
      return PHASE_PROMPTS[session.phase] ?? null;
  }
}

/** Returns what is spoken to call a pose. The trigger is explained once, not for every pose. */
export function getPoseCall(session, phrase) {
  const poseName = formatSlotName(getCurrentSlot(session));
  if (!session.needsTriggerPrompt) {
    return `${poseName}.`;
  }
  const explanation = session.hasFallenBack
    ? FALLBACK_NOTICES[session.trigger]
    : `${getTriggerPrompt(session.trigger, phrase)}.`;
  return `${poseName}. ${explanation}`;
}
