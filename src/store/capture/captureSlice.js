import { createSlice } from '@reduxjs/toolkit';
import { appBackgrounded, appDeactivated } from '../lifecycleSlice';

// The state is null outside a session. The phases are:
//   framing → waiting → counting → shooting → done → waiting … → finishing → finished
// paused and failed interrupt any of them, and resume at the current pose.

const FALLBACK_TRIGGERS = { voice: 'stillness', stillness: 'timer' };
const ACTIVE_PHASES = ['framing', 'waiting', 'counting', 'shooting', 'done'];

/** Each new stepId makes the capture listener cancel the running effect and start that of phase. */
function enterPhase(session, phase) {
  session.phase = phase;
  session.stepId += 1;
  session.framingInstruction = null;
}

function startPositioning(session) {
  session.needsPositioning = true;
  session.needsTriggerPrompt = true;
  enterPhase(session, session.isFramingEnabled ? 'framing' : 'waiting');
}

function selectPose(session, orderIndex) {
  session.orderIndex = orderIndex;
  if (['framing', 'paused', 'failed'].includes(session.phase)) {
    startPositioning(session);
  } else {
    enterPhase(session, 'waiting');
  }
}

function advancePose(session) {
  if (session.isSingleRetake || session.orderIndex === session.slots.length - 1) {
    enterPhase(session, 'finishing');
  } else {
    selectPose(session, session.orderIndex + 1);
  }
}

function pauseSession(session) {
  if (session?.phase === 'done') {
    advancePose(session);
  }
  if (ACTIVE_PHASES.includes(session?.phase)) {
    enterPhase(session, 'paused');
  }
}

export const captureSlice = createSlice({
  name: 'capture',
  initialState: null,
  reducers: {
    sessionOpened(_state, { payload: { isResuming, ...options } }) {
      const session = {
        ...options,
        stepId: 0,
        count: null,
        shotNumber: null,
        failure: null,
        hasFallenBack: false,
      };
      if (isResuming) {
        enterPhase(session, 'paused');
      } else {
        startPositioning(session);
      }
      return session;
    },
    sessionClosed: () => null,
    framingInstructed(session, { payload: framingInstruction }) {
      session.framingInstruction = framingInstruction;
    },
    framingFinished(session, { payload: { isPositioned } }) {
      session.needsPositioning = !isPositioned;
      enterPhase(session, 'waiting');
    },
    triggerFired(session) {
      if (['framing', 'waiting'].includes(session.phase)) {
        session.count = session.countdownSec;
        session.needsPositioning = false;
        session.needsTriggerPrompt = false;
        enterPhase(session, 'counting');
      }
    },
    triggerFailed(session) {
      session.trigger = FALLBACK_TRIGGERS[session.trigger];
      session.hasFallenBack = true;
      session.needsTriggerPrompt = true;
      enterPhase(session, 'waiting');
    },
    countChanged(session, { payload: count }) {
      session.count = count;
    },
    countdownFinished: (session) => enterPhase(session, 'shooting'),
    shotStarted(session, { payload: shotNumber }) {
      session.shotNumber = shotNumber;
    },
    shotsStored: (session) => enterPhase(session, 'done'),
    poseCompleted: advancePose,
    poseSkipped: advancePose,
    /** Before a pose's countdown has started, "retake" means the pose before it. */
    retakeRequested(session) {
      const isCurrentPose =
        session.isSingleRetake ||
        ['counting', 'shooting', 'done', 'failed', 'finishing'].includes(session.phase);
      selectPose(session, isCurrentPose ? session.orderIndex : Math.max(0, session.orderIndex - 1));
    },
    cameraFlipped(session, { payload: cameraFacing }) {
      session.cameraFacing = cameraFacing;
      if (['framing', 'waiting', 'counting', 'shooting'].includes(session.phase)) {
        startPositioning(session);
      }
    },
    sessionPaused: pauseSession,
    sessionResumed: startPositioning,
    sessionFailed(session, { payload: failure }) {
      session.failure = failure;
      enterPhase(session, 'failed');
    },
    sessionEnded: (session) => enterPhase(session, 'finishing'),
    sessionFinished(session, { payload: { hasPhotos } }) {
      session.hasPhotos = hasPhotos;
      enterPhase(session, 'finished');
    },
  },
  extraReducers(builder) {
    builder.addCase(appDeactivated, pauseSession).addCase(appBackgrounded, pauseSession);
  },
});

export const {
  sessionOpened,
  sessionClosed,
  framingInstructed,
  framingFinished,
  triggerFired,
  triggerFailed,
  countChanged,
  countdownFinished,
  shotStarted,
  shotsStored,
  poseCompleted,
  poseSkipped,
  retakeRequested,
  cameraFlipped,
  sessionPaused,
  sessionResumed,
  sessionFailed,
  sessionEnded,
  sessionFinished,
} = captureSlice.actions;

export function selectSession(state) {
  return state.capture;
}

export function selectIsCapturing(state) {
  return state.capture !== null;
}
