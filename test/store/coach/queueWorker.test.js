import { checkInEndpoints } from '../../../src/store/checkInEndpoints';
import {
  connectFolder,
  dequeueCheckIn,
  disconnectFolder,
  queueCheckIn,
} from '../../../src/store/coach/coachThunks';
import { photoEndpoints } from '../../../src/store/photoEndpoints';
import { showEndpoints } from '../../../src/store/showEndpoints';
import { createDeferred } from '../../../src/utils/async';
import { listCachedUris } from '../../lib/backup/backupDriver';
import { buildCheckIn, buildShow } from '../../support/builders';
import { createTestServices } from '../../support/services';
import { buildFolderLink, listPackageNames } from './coachBuilders';
import { FIRST_RETRY_MS, startQueue } from './queueDriver';

jest.mock('../../../src/lib/export/contactSheet', () =>
  require('../../lib/export/mockContactSheet'),
);

const ALL_NAMES = ['2026-12-25_0712', '2027-01-01_0712'].flatMap(listPackageNames);
const UPLOAD_NUMBERS = ALL_NAMES.map((_, index) => index + 1);

let services;
let coachFolder;
let show;
let first;
let second;

// Premium is off throughout: queued uploads finish after it lapses.
beforeEach(async () => {
  services = await createTestServices();
  ({ coachFolder } = services);
  show = await buildShow(services);
  first = await buildCheckIn(services, { show, localDate: '2026-12-25' });
  second = await buildCheckIn(services, { show });
  await buildFolderLink(services, { pendingCheckInIds: [first.id, second.id] });
});

/** Calls onUpload before upload number uploadNumber proceeds, and awaits it. */
function interceptUpload(uploadNumber, onUpload) {
  const upload = coachFolder.upload.bind(coachFolder);
  const spy = jest.spyOn(coachFolder, 'upload').mockImplementation(async (file) => {
    if (spy.mock.calls.length === uploadNumber) {
      await onUpload();
    }
    return upload(file);
  });
}

describe.each([
  ['the cloud goes offline', () => Object.assign(coachFolder, { isOffline: true })],
  ['the folder is deleted', () => coachFolder.deleteFolder()],
  ['access is revoked', () => coachFolder.revokeAccess()],
])('when %s', (_description, causeFailure) => {
  test.each(UPLOAD_NUMBERS)(
    'at upload %i, each file ends in the folder once',
    async (uploadNumber) => {
      interceptUpload(uploadNumber, causeFailure);
      const { getLink } = await startQueue(services);

      coachFolder.isOffline = false;
      await jest.advanceTimersByTimeAsync(FIRST_RETRY_MS);

      expect(coachFolder.listFileNames()).toEqual(ALL_NAMES);
      expect(getLink()).toMatchObject({ folderState: 'ok', pendingCheckInIds: [] });
    },
  );
});

test('a launch finishes the upload that termination interrupted', async () => {
  interceptUpload(6, () => createDeferred().promise);
  await (await startQueue(services)).stopApp();

  await startQueue(services);

  expect(coachFolder.listFileNames()).toEqual(ALL_NAMES);
  expect(listCachedUris(services)).toEqual([]);
});

test('a launch finishes the recreation that termination interrupted', async () => {
  coachFolder.deleteFolder();
  jest.spyOn(coachFolder, 'ensureFolder').mockReturnValueOnce(createDeferred().promise);
  const interrupted = await startQueue(services);
  await interrupted.stopApp();

  const { getLink } = await startQueue(services);

  expect([interrupted.getLink().folderState, getLink().folderState]).toEqual(['recreating', 'ok']);
  expect(coachFolder.listFileNames()).toEqual(ALL_NAMES);
});

test('one run recreates at most once, and keeps the queue', async () => {
  jest.spyOn(coachFolder, 'upload').mockResolvedValue({ status: 'accessRevoked' });
  jest.spyOn(coachFolder, 'ensureFolder');

  const { getLink } = await startQueue(services);

  expect(coachFolder.ensureFolder).toHaveBeenCalledTimes(1);
  expect(getLink()).toMatchObject({
    folderState: 'broken',
    pendingCheckInIds: [first.id, second.id],
  });
});

test('picking the parent again repairs a broken folder', async () => {
  coachFolder.revokeParentAccess();
  const { dispatchAction } = await startQueue(services);

  await dispatchAction(connectFolder());

  expect(coachFolder.listFileNames()).toEqual(ALL_NAMES);
});

test('one refused write does not forget what the same folder already holds', async () => {
  const { dispatchAction, getLink } = await startQueue(services);
  jest.spyOn(coachFolder, 'upload').mockResolvedValueOnce({ status: 'accessRevoked' });

  await dispatchAction(queueCheckIn(second.id));

  expect(getLink().uploadedCheckInIds).toEqual([first.id, second.id]);
});

test('the retry delay doubles', async () => {
  coachFolder.isOffline = true;
  await startQueue(services);
  jest.spyOn(coachFolder, 'getStatus');

  await jest.advanceTimersByTimeAsync((1 + 2 + 4) * FIRST_RETRY_MS);

  expect(coachFolder.getStatus).toHaveBeenCalledTimes(3);
});

test('a return to the foreground retries at once', async () => {
  coachFolder.isOffline = true;
  await startQueue(services);
  coachFolder.isOffline = false;

  services.system.setAppState('active');
  await jest.advanceTimersByTimeAsync(0);

  expect(coachFolder.listFileNames()).toEqual(ALL_NAMES);
});

test('a check-in that cannot be packaged stays queued without holding up the next', async () => {
  jest.spyOn(services.images, 'encodeJpeg').mockRejectedValueOnce(new Error('Out of memory'));

  const { getLink } = await startQueue(services);

  expect(getLink()).toMatchObject({
    pendingCheckInIds: [first.id],
    uploadedCheckInIds: [second.id],
  });
});

test('deleting a show drops its pending check-ins', async () => {
  coachFolder.isOffline = true;
  const { dispatchAction, getLink } = await startQueue(services);

  await dispatchAction(showEndpoints.endpoints.removeShow.initiate(show.id));

  expect(getLink().pendingCheckInIds).toEqual([]);
});

test.each([
  ['deleting the photo', () => photoEndpoints.endpoints.removePhoto.initiate(first.photos[1].id)],
  ['deleting its check-in', () => checkInEndpoints.endpoints.removeCheckIn.initiate(first.id)],
  ['“Don’t send”', () => dequeueCheckIn(first.id)],
  ['disconnecting', disconnectFolder],
])('%s keeps a packaged photo out of the folder', async (_description, createAction) => {
  const { promise, resolve } = createDeferred();
  interceptUpload(1, () => promise);
  const { dispatchAction } = await startQueue(services);

  await dispatchAction(createAction());
  resolve();
  await jest.advanceTimersByTimeAsync(0);

  expect(coachFolder.upload).not.toHaveBeenCalledWith({
    uri: expect.stringContaining('2026-12-25_0712_02-back.jpg'),
  });
});
