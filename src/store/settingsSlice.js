import { createSlice } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS, writeSettings } from '../lib/settings/settings';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged(state, { payload: changes }) {
      Object.assign(state, changes);
    },
  },
});

export const { settingsChanged } = settingsSlice.actions;
export const selectSettings = settingsSlice.selectSlice;

/** Stores changes and then applies them. Rejects, changing nothing, when the write fails. */
export function updateSettings(changes) {
  return async (dispatch, _getState, services) => {
    await writeSettings(services, changes);
    dispatch(settingsChanged(changes));
  };
}

/** Applies changes that record something already done, such as a purchase, even if the write fails. */
export function applySettings(changes) {
  return (dispatch, _getState, services) => {
    dispatch(settingsChanged(changes));
    return writeSettings(services, changes).catch(services.logger.logError);
  };
}
