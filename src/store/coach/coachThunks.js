import {
  checkInQueued,
  checkInsDequeued,
  commitLinkAction,
  linkChanged,
  syncRequested,
} from './coachSlice';

function commitAndSync(action) {
  return async (dispatch) => {
    const writePromise = dispatch(commitLinkAction(action));
    // Cancels the current run before it can act on the previous link.
    dispatch(syncRequested());
    await writePromise;
  };
}

export function queueCheckIn(checkInId) {
  return commitAndSync(checkInQueued(checkInId));
}

export function dequeueCheckIn(checkInId) {
  return commitAndSync(checkInsDequeued([checkInId]));
}

export function setCoachMethod(method) {
  return commitAndSync(linkChanged({ method }));
}

/** Opens the directory picker. The queue worker then creates the app's subdirectory. */
export function connectFolder() {
  return async (dispatch, _getState, { coachFolder }) => {
    const directory = await coachFolder.connect();
    if (directory) {
      await dispatch(
        commitAndSync(linkChanged({ ...directory, method: 'folder', folderState: 'recreating' })),
      );
    }
  };
}

/** Keeps the queue, and the files that are already in the folder. */
export function disconnectFolder() {
  return async (dispatch, _getState, { coachFolder }) => {
    const changes = {
      folderId: null,
      directoryName: null,
      isLocalStorage: false,
      folderState: 'disconnected',
      lastSyncAt: null,
      uploadedCheckInIds: [],
    };
    await dispatch(commitAndSync(linkChanged(changes)));
    await coachFolder.disconnect();
  };
}
