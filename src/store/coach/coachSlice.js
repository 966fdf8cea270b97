import { createAction, createSlice } from '@reduxjs/toolkit';
import { DEFAULT_COACH_LINK, writeCoachLink } from '../../lib/coach/coachLink';

/** Starts a run of the queue worker, which replaces any run in progress. */
export const syncRequested = createAction('coach/syncRequested');

function addId(ids, id) {
  return [...new Set([...ids, id])];
}

function dequeueIds(link, ids) {
  link.pendingCheckInIds = link.pendingCheckInIds.filter((id) => !ids.includes(id));
}

export const coachSlice = createSlice({
  name: 'coach',
  // syncStatus is 'syncing' or the result of the latest syncFolder call.
  initialState: { link: DEFAULT_COACH_LINK, isOnline: true, syncStatus: 'ok' },
  reducers: {
    linkChanged({ link }, { payload: changes }) {
      Object.assign(link, changes);
    },
    checkInQueued({ link }, { payload: checkInId }) {
      link.pendingCheckInIds = addId(link.pendingCheckInIds, checkInId);
    },
    checkInsDequeued: ({ link }, { payload: checkInIds }) => dequeueIds(link, checkInIds),
    checkInUploaded({ link }, { payload: { checkInId, uploadedAt } }) {
      dequeueIds(link, [checkInId]);
      link.uploadedCheckInIds = addId(link.uploadedCheckInIds, checkInId);
      link.lastSyncAt = uploadedAt;
    },
    folderRecreated({ link }, { payload: { folderId, wasMissing, checkInIds } }) {
      // ensureFolder keeps a folder that accepts writes again, with everything in it.
      if (wasMissing || folderId !== link.folderId) {
        link.uploadedCheckInIds = [];
        link.lastSyncAt = null;
      }
      link.folderId = folderId;
      link.folderState = 'ok';
      link.pendingCheckInIds = [...new Set([...checkInIds, ...link.pendingCheckInIds])];
    },
    checkInEmailed({ link }, { payload: checkInId }) {
      dequeueIds(link, [checkInId]);
      link.emailedCheckInIds = addId(link.emailedCheckInIds, checkInId);
    },
    networkObserved(state, { payload: isOnline }) {
      state.isOnline = isOnline;
    },
    syncStatusChanged(state, { payload: syncStatus }) {
      state.syncStatus = syncStatus;
    },
  },
  selectors: {
    selectCoachLink: (state) => state.link,
  },
});

export const {
  linkChanged,
  checkInQueued,
  checkInsDequeued,
  checkInUploaded,
  checkInEmailed,
  folderRecreated,
  networkObserved,
  syncStatusChanged,
} = coachSlice.actions;
export const { selectCoachLink } = coachSlice.selectors;
export const selectCoach = coachSlice.selectSlice;

/** Dispatches an action that changes the link, and stores the result. */
export function commitLinkAction(action) {
  return (dispatch, getState, services) => {
    dispatch(action);
    return writeCoachLink(services, selectCoachLink(getState()));
  };
}
