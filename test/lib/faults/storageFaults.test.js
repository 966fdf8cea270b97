import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { listRecoveredPhotoUris } from '../../../src/lib/backup/replacedLibrary';
import { storeShots, takeBurst } from '../../../src/lib/capture/shots';
import { DEFAULT_COACH_LINK, writeCoachLink } from '../../../src/lib/coach/coachLink';
import { createDrafts, saveDrafts } from '../../../src/lib/import/photoImport';
import { deleteQueuedFiles, removePhoto, removeShow } from '../../../src/lib/library/deletion';
import { writeSettings } from '../../../src/lib/settings/settings';
import { openLibrary } from '../../../src/lib/startup/openLibrary';
import { coachSlice } from '../../../src/store/coach/coachSlice';
import { lifecycleSlice, timeObserved } from '../../../src/store/lifecycleSlice';
import { saveCheckIn } from '../../../src/store/saveCheckIn';
import { settingsSlice } from '../../../src/store/settingsSlice';
import { buildSession, grantPremium } from '../../support/builders';
import {
  buildLibrary,
  createTask,
  hashDocuments,
  readRows,
  restoreBackup,
  writeBackup,
} from '../backup/backupDriver';
import { copyInstallation, interceptOperations } from './faultInjection';

let library;
let sessionId;
let otherBackup;

async function retakeShot(services) {
  const shots = await takeBurst(services, { ...createTask(), burstCount: 1, onShotStart() {} });
  const slot = { poseId: 'front', slotIndex: 0 };
  await storeShots(services, {
    checkInId: sessionId,
    slot,
    orderIndex: 0,
    nextOrderIndex: 1,
    shots,
  });
}

async function saveSession(services, { settings, coachLink }) {
  const store = configureStore({
    reducer: combineSlices(coachSlice, lifecycleSlice, settingsSlice),
    preloadedState: { settings, coach: { link: coachLink } },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  store.dispatch(timeObserved(Date.parse(settings.premiumCheckedAt)));
  const measurementChanges = [{ metric: 'weight', value: 59.9, unit: 'kg' }];
  await store.dispatch(saveCheckIn({ checkInId: sessionId, note: 'Flat', measurementChanges }));
}

async function importPhoto(services) {
  const { files, photoPicker, samples } = services;
  photoPicker.selection = [
    {
      name: 'old.jpg',
      bytes: await samples.readSample('female/front-1'),
      exifDate: '2026-12-01T08:00:00',
    },
  ];
  const { drafts, unreadableNames } = await createDrafts(services, {
    ...createTask(),
    pickedPhotos: await photoPicker.pickFromPhotos(1),
    directoryUri: files.getCacheUri('temporary/import'),
  });
  if (unreadableNames.length > 0) {
    throw services.logger.errors[0];
  }
  const group = { localDate: '2026-12-01', drafts: [{ ...drafts[0], pose: { poseId: 'front' } }] };
  await saveDrafts(services, { showId: library.show.id, groups: [group] });
}

async function restoreOtherBackup(services) {
  const { database } = await restoreBackup(services, otherBackup, { shouldRecoverPhotos: true });
  await database.closeConnection();
}

const ACTIONS = {
  'a shot': retakeShot,
  Save: saveSession,
  'photo deletion': (services) => removePhoto(services, library.checkIn.photos[0].id),
  'show deletion': (services) => removeShow(services, library.show.id),
  import: importPhoto,
  backup: (services) => writeBackup(services),
  restore: restoreOtherBackup,
};

const FAILURE_MODES = {
  once: (failingNumber) => (operationNumber) => operationNumber === failingNumber,
  permanently: (failingNumber) => (operationNumber) => operationNumber >= failingNumber,
};

/** Starts a healthy copy of the installation. Throws if a photo row lacks one of its files. */
async function readStateAfterRestart(installation) {
  const deviceServices = copyInstallation(installation);
  const { database, settings, coachLink } = await openLibrary(deviceServices);
  const services = { ...deviceServices, database };
  await deleteQueuedFiles(services);
  const rows = await readRows(services);
  await database.closeConnection();
  const photoUris = rows.photos
    .flatMap((photo) => [photo.fileUri, photo.thumbnailUri].filter(Boolean))
    .map((path) => services.files.getDocumentUri(path));
  const savedIds = rows.checkIns.filter(({ status }) => status === 'saved').map(({ id }) => id);
  const backupFiles = await services.files.listFiles('content://backups');
  return JSON.stringify({
    rows,
    units: settings.units,
    photoHashes: hashDocuments(services, photoUris),
    recoveredHashes: hashDocuments(services, (await listRecoveredPhotoUris(services)).sort()),
    queuedIds: savedIds.filter((id) => coachLink.pendingCheckInIds.includes(id)),
    backups: backupFiles.filter(({ name }) => name.startsWith('Quarter-Turn')),
  });
}

/** Returns { hasResolved, operationCount, state } of one run on a copy of the library. */
async function runAction(action, shouldFail = () => false) {
  const services = copyInstallation(library.services);
  const { getOperationCount, startCounting } = interceptOperations(services);
  const { database, ...storedState } = await openLibrary(services);
  startCounting(shouldFail);
  const [{ status }] = await Promise.allSettled([action({ ...services, database }, storedState)]);
  await database.closeConnection();
  return {
    hasResolved: status === 'fulfilled',
    operationCount: getOperationCount(),
    state: await readStateAfterRestart(services),
  };
}

beforeAll(async () => {
  library = await buildLibrary();
  sessionId = await buildSession(library.services, {
    show: library.show,
    poseCount: 1,
    burstCount: 2,
  });
  await grantPremium(library.services);
  await writeCoachLink(library.services, {
    ...DEFAULT_COACH_LINK,
    method: 'folder',
    folderState: 'ok',
  });
  const { services: otherServices } = await buildLibrary({ name: 'Harbor Open' });
  await writeSettings(otherServices, { units: 'imperial' });
  otherBackup = await writeBackup(otherServices);
});

describe.each(Object.keys(ACTIONS))('%s', (actionName) => {
  test.each(Object.keys(FAILURE_MODES))(
    'restarts to the old or the new state when any operation fails %s',
    async (modeName) => {
      const action = ACTIONS[actionName];
      const oldState = await readStateAfterRestart(library.services);
      const { operationCount, state: newState } = await runAction(action);
      const inconsistentNumbers = [];

      for (let failingNumber = 1; failingNumber <= operationCount; failingNumber += 1) {
        const { hasResolved, state } = await runAction(
          action,
          FAILURE_MODES[modeName](failingNumber),
        );
        const allowedStates = hasResolved ? [newState] : [oldState, newState];
        if (!allowedStates.includes(state)) {
          inconsistentNumbers.push(failingNumber);
        }
      }

      expect(newState).not.toBe(oldState);
      expect(inconsistentNumbers).toEqual([]);
    },
  );
});
