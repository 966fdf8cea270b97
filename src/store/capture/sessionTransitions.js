// Each function mutates a draft of the session. The phases are:
//   framing → waiting → counting → shooting → storing → done → waiting … → finishing → finished
// paused and failed interrupt a pose, and the session resumes at that pose.

const BEFORE_SHOT_PHASES = ['framing', 'waiting', 'counting', 'shooting'];
const FINAL_PHASES = ['finishing', 'finished'];

export function isSessionInterrupted(session) {
  return ['paused', 'failed'].includes(session?.phase);
}

/** Each new stepId makes the capture listener cancel the running effect and start that of phase. */
export function enterPhase(session, phase) {
  session.phase = phase;
  session.stepId += 1;
  session.framingInstruction = null;
}

export function startPositioning(session) {
  session.needsPositioning = true;
  session.needsTriggerPrompt = true;
  enterPhase(session, session.isFramingEnabled ? 'framing' : 'waiting');
}

function selectPose(session, orderIndex) {
  session.orderIndex = orderIndex;
  if (session.phase === 'framing' || isSessionInterrupted(session)) {
    startPositioning(session);
  } else {
    enterPhase(session, 'waiting');
  }
}

export function advancePose(session) {
  session.isRetaking = false;
  if (session.isSingleRetake || session.orderIndex === session.slots.length - 1) {
    enterPhase(session, 'finishing');
  } else {
    selectPose(session, session.orderIndex + 1);
  }
}

/** Before a pose's countdown has started, "retake" means the pose before it, but never two back. */
function retakePose(session) {
  const isCurrentPose =
    session.isSingleRetake ||
    session.isRetaking ||
    ['counting', 'shooting', 'done', 'failed'].includes(session.phase);
  session.isRetaking = true;
  selectPose(session, isCurrentPose ? session.orderIndex : Math.max(0, session.orderIndex - 1));
}

/** Applies transition to the next pose without a stored shot, so no pose is held twice. */
function interruptPose(session, transition) {
  if (session.phase === 'done') {
    advancePose(session);
  }
  if (BEFORE_SHOT_PHASES.includes(session.phase)) {
    transition();
  }
}

export function failSession(session, failure) {
  session.failure = failure;
  session.deferredCommands = [];
  enterPhase(session, 'failed');
}

function failCamera(session) {
  if (session.phase === 'paused') {
    failSession(session, 'camera');
  } else {
    interruptPose(session, () => failSession(session, 'camera'));
  }
}

const COMMANDS = {
  skip: advancePose,
  retake: retakePose,
  pause: (session) => interruptPose(session, () => enterPhase(session, 'paused')),
  reposition: (session) => interruptPose(session, () => startPositioning(session)),
  end: (session) => enterPhase(session, 'finishing'),
  failCamera,
};

/**
 * Applies a command that can arrive in any phase. During a write it is deferred until the shots are
 * stored, because a write cannot be cancelled. Once the session is finishing, it is ignored.
 */
export function applyCommand(session, commandName) {
  if (!session || FINAL_PHASES.includes(session.phase)) {
    return;
  }
  if (session.phase === 'storing') {
    session.deferredCommands.push(commandName);
  } else {
    COMMANDS[commandName](session);
  }
}
