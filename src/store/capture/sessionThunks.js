import { beginSession, loadSession } from '../../lib/capture/sessions';
import { libraryApi } from '../libraryApi';
import { planEndpoints } from '../planEndpoints';
import {
  cameraFlipped,
  selectSession,
  sessionFailed,
  sessionOpened,
  sessionResumed,
} from './captureSlice';
import { isSessionInterrupted } from './sessionTransitions';

/** Resolves with { checkInId }, or { blockedReason }: 'camera', 'microphone' or 'lowStorage'. */
export function beginCheckIn({ showId, trigger }) {
  return async (dispatch, _getState, services) => {
    if (!(await services.camera.requestPermission())) {
      return { blockedReason: 'camera' };
    }
    if (trigger === 'voice' && !(await services.speech.requestPermission())) {
      return { blockedReason: 'microphone' };
    }
    try {
      const checkInId = await beginSession(services, showId);
      dispatch(libraryApi.util.invalidateTags(['CheckIn']));
      return { checkInId };
    } catch (error) {
      if (error.code === 'lowStorage') {
        return { blockedReason: 'lowStorage' };
      }
      throw error;
    }
  };
}

/** With retakeOrderIndex, the session covers that one pose. Does nothing once signal is aborted. */
export function openSession({ checkInId, isResuming, retakeOrderIndex }, signal) {
  return async (dispatch, _getState, services) => {
    services.speech.prepareOutput().catch(services.logger.logError);
    const session = await loadSession(services, checkInId);
    if (!signal.aborted) {
      const orderIndex = retakeOrderIndex ?? session.orderIndex;
      dispatch(
        sessionOpened({
          ...session,
          orderIndex,
          isResuming,
          isSingleRetake: retakeOrderIndex !== undefined,
        }),
      );
    }
  };
}

/** The camera permission can have been revoked since the session began. */
export function resumeSession() {
  return async (dispatch, getState, { camera }) => {
    const isGranted = await camera.requestPermission();
    if (isSessionInterrupted(selectSession(getState()))) {
      dispatch(isGranted ? sessionResumed() : sessionFailed('cameraPermission'));
    }
  };
}

export function flipCamera() {
  return (dispatch, getState) => {
    const session = selectSession(getState());
    const cameraFacing = session.cameraFacing === 'front' ? 'back' : 'front';
    dispatch(cameraFlipped(cameraFacing));
    dispatch(
      planEndpoints.endpoints.updatePlan.initiate(
        { showId: session.showId, changes: { cameraFacing } },
        { track: false },
      ),
    );
  };
}
