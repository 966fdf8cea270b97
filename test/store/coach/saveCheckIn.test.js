import { readCoachLink } from '../../../src/lib/coach/coachLink';
import { readSettings } from '../../../src/lib/settings/settings';
import { openSession } from '../../../src/store/capture/sessionThunks';
import { queueCheckIn } from '../../../src/store/coach/coachThunks';
import { saveCheckIn } from '../../../src/store/saveCheckIn';
import { buildCheckIn, buildSession, buildShow, grantPremium } from '../../support/builders';
import { createTestServices } from '../../support/services';
import { buildFolderLink, listPackageNames } from './coachBuilders';
import { startQueue } from './queueDriver';

jest.mock('../../../src/lib/export/contactSheet', () =>
  require('../../lib/export/mockContactSheet'),
);

let services;
let earlierCheckIn;
let sessionId;

function createSave(checkInId, note = '') {
  return saveCheckIn({ checkInId, note, measurementChanges: [] });
}

beforeEach(async () => {
  services = await createTestServices();
  const show = await buildShow(services);
  earlierCheckIn = await buildCheckIn(services, { show });
  sessionId = await buildSession(services, { show, poseCount: 2, burstCount: 2 });
  await buildFolderLink(services);
  await grantPremium(services);
});

test('Save copies the keepers of the session, and no earlier check-in', async () => {
  const { dispatchAction } = await startQueue(services);

  await dispatchAction(createSave(sessionId));

  expect(services.coachFolder.listFileNames()).toEqual(listPackageNames('2027-01-08_0900'));
  expect(services.coachFolder.uploadCount).toBe(4);
});

test('Save copies nothing after premium has lapsed', async () => {
  services.billing.setPremium(false);
  const { dispatchAction } = await startQueue(services);

  await dispatchAction(createSave(sessionId));

  expect(services.coachFolder.listFileNames()).toEqual([]);
});

test('saving twice counts one free check-in', async () => {
  const { dispatchAction } = await startQueue(services);

  await dispatchAction(createSave(sessionId));
  await dispatchAction(createSave(sessionId));

  expect((await readSettings(services)).freeCheckInsUsed).toBe(1);
});

test('a failed Save leaves nothing pending', async () => {
  const { database, dispatchAction } = await startQueue(services);
  jest.spyOn(database, 'runTransaction').mockRejectedValueOnce(new Error('disk is full'));

  await expect(dispatchAction(createSave(sessionId))).rejects.toThrow('disk is full');

  expect((await readCoachLink(services)).pendingCheckInIds).toEqual([]);
});

test('a queued session is not sent before its Save commits', async () => {
  await buildFolderLink(services, { pendingCheckInIds: [sessionId] });

  const { getLink } = await startQueue(services);

  expect(services.coachFolder.listFileNames()).toEqual([]);
  expect(getLink().pendingCheckInIds).toEqual([sessionId]);
});

test('editing a check-in that was never sent does not send it', async () => {
  const { dispatchAction } = await startQueue(services);

  await dispatchAction(createSave(earlierCheckIn.id, 'Private'));

  expect(services.coachFolder.listFileNames()).toEqual([]);
});

test('editing a check-in in the folder replaces its summary', async () => {
  await buildFolderLink(services, { pendingCheckInIds: [earlierCheckIn.id] });
  const { dispatchAction } = await startQueue(services);

  await dispatchAction(createSave(earlierCheckIn.id, 'Corrected'));

  const summaryBytes = services.coachFolder.bytesByName.get('2027-01-01_0712_summary.txt');
  expect(new TextDecoder().decode(summaryBytes)).toContain('Corrected');
});

test('nothing is uploaded during a capture', async () => {
  const { dispatchAction } = await startQueue(services);
  await dispatchAction(
    openSession({ checkInId: sessionId, retakeOrderIndex: 0 }, new AbortController().signal),
  );

  await dispatchAction(queueCheckIn(earlierCheckIn.id));

  expect(services.coachFolder.listFileNames()).toEqual([]);
});
