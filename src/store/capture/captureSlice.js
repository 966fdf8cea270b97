import { createSlice } from '@reduxjs/toolkit';
import { appBackgrounded, appDeactivated } from '../lifecycleSlice';
import {
  advancePose,
  applyCommand,
  enterPhase,
  failSession,
  isSessionInterrupted,
  startPositioning,
} from './sessionTransitions';

const FALLBACK_TRIGGERS = { voice: 'stillness', stillness: 'timer' };

function pauseSession(session) {
  applyCommand(session, 'pause');
}

/** The state is null outside a session. */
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
        isRetaking: false,
        deferredCommands: [],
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
      // Stillness fails only after its positioning delay, which the timer must not repeat.
      if (session.trigger === 'stillness') {
        session.needsPositioning = false;
      }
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
    /** Keeps stepId, because the effect that took the shots also stores them. */
    shotsTaken(session) {
      session.phase = 'storing';
    },
    shotsStored(session) {
      enterPhase(session, 'done');
      for (const commandName of session.deferredCommands.splice(0)) {
        applyCommand(session, commandName);
      }
    },
    poseCompleted: advancePose,
    poseSkipped: (session) => applyCommand(session, 'skip'),
    retakeRequested: (session) => applyCommand(session, 'retake'),
    cameraFlipped(session, { payload: cameraFacing }) {
      session.cameraFacing = cameraFacing;
      applyCommand(session, 'reposition');
    },
    cameraFailed: (session) => applyCommand(session, 'failCamera'),
    sessionPaused: pauseSession,
    sessionResumed(session) {
      if (isSessionInterrupted(session)) {
        startPositioning(session);
      }
    },
    sessionFailed: (session, { payload: failure }) => failSession(session, failure),
    sessionEnded: (session) => applyCommand(session, 'end'),
    sessionFinished(session, { payload: { shouldOpenReview } }) {
      session.shouldOpenReview = shouldOpenReview;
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
  shotsTaken,
  shotsStored,
  poseCompleted,
  poseSkipped,
  retakeRequested,
  cameraFlipped,
  cameraFailed,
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
