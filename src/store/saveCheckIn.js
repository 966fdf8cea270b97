import { getCheckIn } from '../db/checkInRepository';
import { isFolderConnected } from '../domain/coachStatus';
import { commitCheckIn } from '../lib/library/checkIns';
import {
  checkInQueued,
  commitLinkAction,
  selectCoachLink,
  syncRequested,
} from './coach/coachSlice';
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

/** Saves a session, or edits a saved check-in. Takes the options of commitCheckIn. */
export function saveCheckIn(options) {
  return async (dispatch, getState, services) => {
    const { checkInId } = options;
    // The id is queued first, so termination right after the commit cannot lose the upload.
    if (shouldCopyToFolder(getState(), await getCheckIn(services.database, checkInId))) {
      await dispatch(commitLinkAction(checkInQueued(checkInId)));
    }
    const isFirstSave = await commitCheckIn(services, options);
    dispatch(libraryApi.util.invalidateTags(['CheckIn', 'Photo', 'Measurement']));
    if (isFirstSave) {
      const freeCheckInsUsed = selectSettings(getState()).freeCheckInsUsed + 1;
      await dispatch(applySettings({ freeCheckInsUsed }));
    }
    dispatch(syncRequested());
  };
}
