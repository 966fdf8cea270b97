import { createAction } from '@reduxjs/toolkit';
import { commitCheckIn } from '../lib/library/checkIns';
import { libraryApi } from './libraryApi';
import { applySettings, selectSettings } from './settingsSlice';

/** Dispatched once per check-in, with its id, after its first save has committed. */
export const checkInSaved = createAction('checkIns/checkInSaved');

/** Saves a session, or edits a saved check-in. Takes the options of commitCheckIn. */
export function saveCheckIn(options) {
  return async (dispatch, getState, services) => {
    const isFirstSave = await commitCheckIn(services, options);
    dispatch(libraryApi.util.invalidateTags(['CheckIn', 'Photo', 'Measurement']));
    if (isFirstSave) {
      const freeCheckInsUsed = selectSettings(getState()).freeCheckInsUsed + 1;
      await dispatch(applySettings({ freeCheckInsUsed }));
      dispatch(checkInSaved(options.checkInId));
    }
  };
}
