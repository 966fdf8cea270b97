import { isAnyOf } from '@reduxjs/toolkit';
import { FAILURE_TEXTS } from '../../domain/capturePrompts';
import { expireSession } from '../../lib/capture/sessions';
import { libraryApi } from '../libraryApi';
import { timeObserved } from '../lifecycleSlice';
import { selectSettings } from '../settingsSlice';
import { selectSession, sessionClosed, sessionFailed, sessionFinished } from './captureSlice';
import { isSessionInterrupted } from './sessionTransitions';
import {
  runCounting,
  runDone,
  runFailed,
  runFinishing,
  runPaused,
  runShooting,
} from './shotEffects';
import { runFraming, runWaiting } from './triggerEffects';

const PHASE_EFFECTS = {
  framing: runFraming,
  waiting: runWaiting,
  counting: runCounting,
  shooting: runShooting,
  done: runDone,
  finishing: runFinishing,
  paused: runPaused,
  failed: runFailed,
};

/** Runs the effect of each phase. The next step cancels it, after which it cannot dispatch. */
const phaseListener = {
  predicate: (_action, state, previousState) =>
    selectSession(state)?.stepId !== selectSession(previousState)?.stepId,
  async effect(_action, { cancelActiveListeners, dispatch, getState, signal, extra: services }) {
    cancelActiveListeners();
    const session = selectSession(getState());
    const runEffect = PHASE_EFFECTS[session?.phase];
    if (!runEffect) {
      return;
    }

    function dispatchUnlessCancelled(action) {
      if (action && !signal.aborted) {
        dispatch(action);
      }
    }

    const phrase = selectSettings(getState()).voicePhrase;
    try {
      dispatchUnlessCancelled(
        await runEffect({ services, session, phrase, signal, dispatch: dispatchUnlessCancelled }),
      );
    } catch (error) {
      if (!signal.aborted) {
        services.logger.logError(error);
        dispatch(sessionFailed(error.code in FAILURE_TEXTS ? error.code : 'write'));
      }
    }
  },
};

// The screens under Capture are refreshed once, at the end, so their queries never delay a pose.
const cacheListener = {
  matcher: isAnyOf(sessionFinished, sessionClosed),
  effect(_action, { dispatch }) {
    dispatch(libraryApi.util.invalidateTags(['CheckIn', 'Photo']));
  },
};

// Capture stays open while the app is in the background, which can last longer than 24 h.
const expiryListener = {
  actionCreator: timeObserved,
  async effect(_action, { dispatch, getState, extra: services }) {
    if (!isSessionInterrupted(selectSession(getState()))) {
      return;
    }
    if ((await expireSession(services)) && selectSession(getState())) {
      dispatch(sessionFinished({ shouldOpenReview: false }));
    }
  },
};

export const captureListeners = [phaseListener, cacheListener, expiryListener];
