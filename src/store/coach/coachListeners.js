import { isAnyOf } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';
import { isFolderConnected } from '../../domain/coachStatus';
import { formatInstant } from '../../domain/dates';
import { classifyQueuedIds, syncFolder } from '../../lib/coach/folderSync';
import { throwIfAborted, waitForAbort } from '../../utils/async';
import { selectIsCapturing, sessionClosed, sessionOpened } from '../capture/captureSlice';
import { checkInEndpoints } from '../checkInEndpoints';
import { appForegrounded, appStarted } from '../lifecycleSlice';
import { photoEndpoints } from '../photoEndpoints';
import { selectSettings } from '../settingsSlice';
import { showEndpoints } from '../showEndpoints';
import {
  checkInsDequeued,
  checkInUploaded,
  commitLinkAction,
  folderRecreated,
  linkChanged,
  networkObserved,
  selectCoachLink,
  syncRequested,
  syncStatusChanged,
} from './coachSlice';

const FIRST_RETRY_DELAY_MS = 15 * 1000;
const MAX_RETRY_DELAY_MS = 15 * 60 * 1000;

/** One run of the queue. Resolves with a result of syncFolder. */
async function processQueue({ dispatch, getState, signal, extra: services }) {
  function commitAction(action) {
    throwIfAborted(signal);
    return dispatch(commitLinkAction(action));
  }

  dispatch(networkObserved(await services.network.isOnline()));
  const link = selectCoachLink(getState());
  const { savedIds, deletedIds } = await classifyQueuedIds(services, link.pendingCheckInIds);
  if (deletedIds.length > 0) {
    await commitAction(checkInsDequeued(deletedIds));
  }
  if (!isFolderConnected(link) || (savedIds.length === 0 && link.folderState === 'ok')) {
    return 'ok';
  }

  throwIfAborted(signal);
  dispatch(syncStatusChanged('syncing'));
  const result = await syncFolder(services, {
    checkInIds: savedIds,
    settings: selectSettings(getState()),
    signal,
    onRecreating: () => commitAction(linkChanged({ folderState: 'recreating' })),
    onRecreated: (folder) => commitAction(folderRecreated({ ...folder, checkInIds: savedIds })),
    onUploaded: (checkInId) =>
      commitAction(
        checkInUploaded({ checkInId, uploadedAt: formatInstant(services.clock.getNow()) }),
      ),
  });
  if (result !== 'offline') {
    await commitAction(linkChanged({ folderState: result === 'broken' ? 'broken' : 'ok' }));
  }
  return result;
}

function createQueueListener() {
  // A cancelled run can still be inside an upload, which the next run must not overlap.
  const mutex = new Mutex();

  return {
    matcher: isAnyOf(
      appStarted,
      appForegrounded,
      syncRequested,
      sessionOpened,
      sessionClosed,
      checkInEndpoints.endpoints.removeCheckIn.matchFulfilled,
      photoEndpoints.endpoints.removePhoto.matchFulfilled,
      showEndpoints.endpoints.removeShow.matchFulfilled,
    ),
    async effect(_action, listenerApi) {
      const { cancelActiveListeners, delay, dispatch, getState, throwIfCancelled, extra } =
        listenerApi;
      cancelActiveListeners();
      // Building a package would compete with the camera.
      if (selectIsCapturing(getState())) {
        return;
      }
      for (let retryCount = 0; ; retryCount += 1) {
        const result = await mutex
          .runExclusive(() => processQueue(listenerApi))
          .catch((error) => {
            throwIfCancelled();
            extra.logger.logError(error);
            return 'failed';
          });
        dispatch(syncStatusChanged(result));
        if (result === 'ok') {
          return;
        }
        await delay(Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS));
      }
    },
  };
}

const networkListener = {
  actionCreator: appStarted,
  async effect(_action, { dispatch, signal, extra: { network } }) {
    const unsubscribe = network.addListener(() => dispatch(syncRequested()));
    await waitForAbort(signal);
    unsubscribe();
  },
};

export function createCoachListeners() {
  return [createQueueListener(), networkListener];
}
