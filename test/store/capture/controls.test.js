import {
  cameraFlipped,
  poseSkipped,
  retakeRequested,
  sessionClosed,
  sessionEnded,
  sessionPaused,
  triggerFired,
} from '../../../src/store/capture/captureSlice';
import { resumeSession } from '../../../src/store/capture/sessionThunks';
import { appBackgrounded, appDeactivated } from '../../../src/store/lifecycleSlice';
import { listImageUris } from '../../support/services';
import { advanceTime, blockNextCall, COUNTDOWN_MS, startSession } from './sessionDriver';

let session;

beforeEach(async () => {
  session = await startSession();
});

test.each([
  sessionPaused(),
  appBackgrounded(),
  appDeactivated(),
  poseSkipped(),
  retakeRequested(),
  cameraFlipped('back'),
  sessionEnded(),
  sessionClosed(),
])('$type during the count takes no photo', async (action) => {
  await session.dispatchAction(triggerFired());

  await session.dispatchAction(action);
  await advanceTime(COUNTDOWN_MS);

  expect(session.services.camera.photoCount).toBe(0);
});

test('a second tap on the shutter does not restart the count', async () => {
  await session.dispatchAction(triggerFired());
  await advanceTime(1000);

  await session.dispatchAction(triggerFired());

  expect(session.getState().count).toBe(2);
});

test('a photo that returns after a pause is not stored', async () => {
  const returnPhoto = blockNextCall(session.services.camera, 'takePhoto');
  await session.finishCountdown();
  await session.dispatchAction(sessionPaused());

  await returnPhoto();

  expect(session.getState()).toMatchObject({ phase: 'paused', orderIndex: 0 });
  expect(listImageUris(session.services)).toEqual([]);
});

describe('during the write of a shot', () => {
  let finishWrite;

  beforeEach(async () => {
    finishWrite = blockNextCall(session.services.files, 'moveFile');
    await session.finishCountdown();
  });

  test('the athlete is released, and the next pose is not called yet', async () => {
    await advanceTime(5000);

    expect(session.getLastSpokenText()).toBe('Got it');
  });

  test.each([
    { action: sessionPaused(), expected: { phase: 'paused', orderIndex: 1 } },
    { action: appBackgrounded(), expected: { phase: 'paused', orderIndex: 1 } },
    { action: poseSkipped(), expected: { phase: 'waiting', orderIndex: 1 } },
    { action: retakeRequested(), expected: { phase: 'waiting', orderIndex: 0 } },
    { action: cameraFlipped('back'), expected: { orderIndex: 1, needsPositioning: true } },
    { action: sessionEnded(), expected: { phase: 'finished', shouldOpenReview: true } },
  ])('$action.type applies after the shot is stored', async ({ action, expected }) => {
    await session.dispatchAction(action);

    await finishWrite();

    expect(session.getState()).toMatchObject(expected);
    expect((await session.readCheckIn()).photos).toHaveLength(1);
  });

  test('End does not hide a failure of the write', async () => {
    await session.dispatchAction(sessionEnded());
    session.services.files.freeBytes = 0;

    await finishWrite();

    expect(session.getState()).toMatchObject({ phase: 'failed', failure: 'write' });
  });
});

test('a double tap on Retake goes back one pose', async () => {
  await session.shootPose();
  await session.shootPose();

  await session.dispatchAction(retakeRequested());
  await session.dispatchAction(retakeRequested());

  expect(session.getState().orderIndex).toBe(1);
});

test('a skipped pose is not called again after a restart', async () => {
  await session.dispatchAction(poseSkipped());

  expect((await session.readCheckIn()).nextOrderIndex).toBe(1);
});

test('the last pose ends with "All done" and the review', async () => {
  for (let poseIndex = 0; poseIndex < 4; poseIndex += 1) {
    await session.shootPose();
  }

  expect(session.getLastSpokenText()).toBe('All done');
  expect(session.getState()).toMatchObject({ phase: 'finished', shouldOpenReview: true });
});

test('End deletes a check-in without a photo', async () => {
  await session.dispatchAction(sessionEnded());

  expect(await session.readCheckIn()).toBeNull();
});

test.each([sessionEnded(), poseSkipped(), retakeRequested(), sessionPaused()])(
  '$type does not reopen a finished session',
  async (action) => {
    await session.dispatchAction(sessionEnded());
    const finishedState = session.getState();

    await session.dispatchAction(action);

    expect(session.getState()).toBe(finishedState);
  },
);

test('a permission reply that arrives after End does not resume', async () => {
  await session.dispatchAction(sessionPaused());
  const grantPermission = blockNextCall(session.services.camera, 'requestPermission');
  const resumption = session.dispatchAction(resumeSession());
  await session.dispatchAction(sessionEnded());

  await Promise.all([grantPermission(), resumption]);

  expect(session.getState().phase).toBe('finished');
});

test('thumbnails are created only after the session closes', async () => {
  await session.shootPose();
  await session.shootPose();
  expect(session.services.images.calls).toHaveLength(0);

  await session.dispatchAction(sessionClosed());

  expect(session.services.images.calls).toHaveLength(2);
});

test('a burst is announced with "Hold it"', async () => {
  const burstSession = await startSession({ burstCount: 3 });

  await burstSession.finishCountdown();

  expect(burstSession.services.speech.spokenTexts.slice(-3)).toEqual(['1', 'Hold it', 'Got it']);
});
