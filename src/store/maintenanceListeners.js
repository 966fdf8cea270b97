import { isAnyOf } from '@reduxjs/toolkit';
import { listPhotosWithoutThumbnail } from '../db/photoRepository';
import { expireSession } from '../lib/capture/sessions';
import { deleteQueuedFiles } from '../lib/library/deletion';
import { createThumbnail } from '../lib/library/derivedFiles';
import { selectIsCapturing, sessionClosed, sessionOpened } from './capture/captureSlice';
import { libraryApi } from './libraryApi';
import { appStarted, timeObserved } from './lifecycleSlice';

const THUMBNAILS_PER_REFRESH = 24;

const thumbnailListener = {
  matcher: isAnyOf(appStarted, sessionOpened, sessionClosed),
  async effect(
    _action,
    { cancelActiveListeners, dispatch, getState, pause, signal, extra: services },
  ) {
    cancelActiveListeners();
    // Decoding a full-size photo would compete with the camera.
    if (selectIsCapturing(getState())) {
      return;
    }
    const photos = await pause(listPhotosWithoutThumbnail(services.database));
    while (photos.length > 0) {
      for (const photo of photos.splice(0, THUMBNAILS_PER_REFRESH)) {
        await pause(createThumbnail(services, photo, signal).catch(services.logger.logError));
      }
      dispatch(libraryApi.util.invalidateTags(['Photo']));
    }
  },
};

const sessionExpiryListener = {
  actionCreator: timeObserved,
  async effect(_action, { dispatch, getState, extra: services }) {
    if (!selectIsCapturing(getState()) && (await expireSession(services))) {
      dispatch(libraryApi.util.invalidateTags(['CheckIn']));
    }
  },
};

const fileDeletionListener = {
  actionCreator: appStarted,
  effect: (_action, { extra: services }) => deleteQueuedFiles(services),
};

export const maintenanceListeners = [
  thumbnailListener,
  sessionExpiryListener,
  fileDeletionListener,
];
