import { getCheckIn } from '../db/checkInRepository';
import { isFolderConnected } from '../domain/coachStatus';
import { commitCheckIn } from '../lib/library/checkIns';
import {
  checkInQueued,
  commitLinkAction,
  selectCoachLink,
  syncRequested,
} from './coach/coachSlice';
import { dequeueCheckIn } from './coach/coachThunks';
import { libraryApi } from './libraryApi';
import { selectIsPremium } from './premium';
import { applySettings, selectSettings } from './settingsSlice';

/** A connected folder receives each new check-in, and each edit of one that it already holds. */
function shouldCopyToFolder(state, checkIn) {
  const link = selectCoachLink(state);
  return (
    isFolderConnected(link) &&
    selectIsPremium(state) &&
    (checkIn.status !== 'saved' || link.uploadedCheckInIds.includes(checkIn.id))
  );
}

/** Returns the result of commitCheckIn, and leaves the check-in queued if that succeeds. */
function commitAndQueue(options) {
  return async (dispatch, getState, services) => {
    const { checkInId } = options;
    const wasPending = selectCoachLink(getState()).pendingCheckInIds.includes(checkInId);
    try {
      // The id is queued first, so termination right after the commit cannot lose the upload.
      await dispatch(commitLinkAction(checkInQueued(checkInId)));
      const isFirstSave = await commitCheckIn(services, options);
      // An upload of the previous version can have dequeued the id meanwhile.
      await dispatch(commitLinkAction(checkInQueued(checkInId))).catch(services.logger.logError);
      return isFirstSave;
    } catch (error) {
      if (!wasPending) {
        await dispatch(dequeueCheckIn(checkInId)).catch(services.logger.logError);
      }
      throw error;
    }
  };
}

/** Saves a session, or edits a saved check-in. Takes the options of commitCheckIn. */
export function saveCheckIn(options) {
  return async (dispatch, getState, services) => {
    const checkIn = await getCheckIn(services.database, options.checkInId);
    const isFirstSave = shouldCopyToFolder(getState(), checkIn)
      ? await dispatch(commitAndQueue(options))
      : await commitCheckIn(services, options);
    dispatch(syncRequested());
    dispatch(libraryApi.util.invalidateTags(['CheckIn', 'Photo', 'Measurement']));
    if (isFirstSave) {
      const freeCheckInsUsed = selectSettings(getState()).freeCheckInsUsed + 1;
      await dispatch(applySettings({ freeCheckInsUsed }));
    }
  };
}
