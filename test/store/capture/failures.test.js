import { DAY_MS } from '../../../src/domain/dates';
import {
  cameraFailed,
  sessionClosed,
  sessionEnded,
  sessionPaused,
} from '../../../src/store/capture/captureSlice';
import { resumeSession } from '../../../src/store/capture/sessionThunks';
import { appBackgrounded, appForegrounded } from '../../../src/store/lifecycleSlice';
import { advanceTime, blockNextCall, startSession } from './sessionDriver';

const LOW_FREE_BYTES = 199e6;

let session;

beforeEach(async () => {
  session = await startSession();
});

describe('low storage', () => {
  test('is announced before the next pose, and the shot is kept', async () => {
    session.services.files.freeBytes = LOW_FREE_BYTES;

    await session.shootPose();

    expect(session.getLastSpokenText()).toMatch(/^Storage is full/);
    expect((await session.readCheckIn()).photos).toHaveLength(1);
  });

  test('stops a resume before the athlete is sent into the frame', async () => {
    const framingSession = await startSession({ isFramingEnabled: true }, ({ camera }) =>
      blockNextCall(camera, 'sampleFrame'),
    );
    await framingSession.dispatchAction(sessionPaused());
    framingSession.services.files.freeBytes = LOW_FREE_BYTES;

    await framingSession.dispatchAction(resumeSession());

    expect(framingSession.getState()).toMatchObject({ phase: 'failed', failure: 'lowStorage' });
  });
});

describe('camera failure', () => {
  test('is announced', async () => {
    session.services.camera.shouldFailPhotos = true;

    await session.finishCountdown();

    expect(session.getLastSpokenText()).toMatch(/^The camera stopped/);
  });

  test('resumes at the same pose', async () => {
    session.services.camera.shouldFailPhotos = true;
    await session.finishCountdown();

    await session.dispatchAction(resumeSession());

    expect(session.getState()).toMatchObject({ phase: 'waiting', orderIndex: 0 });
  });

  test('after a stored shot stops at the next pose', async () => {
    await session.finishCountdown();

    await session.dispatchAction(cameraFailed());

    expect(session.getState()).toMatchObject({ phase: 'failed', orderIndex: 1 });
  });

  test('after the session has closed is ignored', async () => {
    await session.dispatchAction(sessionClosed());

    await session.dispatchAction(cameraFailed());

    expect(session.getState()).toBeNull();
  });

  test('by a revoked permission is announced on resume', async () => {
    await session.dispatchAction(sessionPaused());
    session.services.camera.isPermissionGranted = false;

    await session.dispatchAction(resumeSession());

    expect(session.getLastSpokenText()).toMatch(/^Camera is off/);
  });
});

describe('finishing', () => {
  beforeEach(() => session.shootPose());

  test('opens the review although the disk is full', async () => {
    session.services.files.freeBytes = 0;

    await session.dispatchAction(sessionEnded());

    expect(session.getState()).toMatchObject({ phase: 'finished', shouldOpenReview: true });
  });

  test('leaves Capture and keeps the shot after a read error', async () => {
    jest
      .spyOn(session.services.database, 'queryRows')
      .mockRejectedValueOnce(new Error('I/O error'));

    await session.dispatchAction(sessionEnded());

    expect(session.getState().phase).toBe('finished');
    expect((await session.readCheckIn()).photos).toHaveLength(1);
  });
});

test('an utterance that never completes does not block the trigger', async () => {
  session.services.speech.speak = () => new Promise(() => {});
  await session.shootPose();

  await advanceTime(5000);

  expect(session.services.speech.isListening).toBe(true);
});

describe('expiry', () => {
  async function returnAfter(durationMs) {
    await session.dispatchAction(appBackgrounded());
    session.services.clock.offsetMs += durationMs;
    await session.dispatchAction(appForegrounded());
  }

  test('a session stays paused for less than 24 h', async () => {
    await session.shootPose();

    await returnAfter(DAY_MS - 1000);

    expect(session.getState().phase).toBe('paused');
    expect((await session.readCheckIn()).status).toBe('inProgress');
  });

  test('a session left open for 24 h is abandoned and leaves Capture', async () => {
    await session.shootPose();

    await returnAfter(DAY_MS);

    expect(session.getState()).toMatchObject({ phase: 'finished', shouldOpenReview: false });
    expect((await session.readCheckIn()).status).toBe('abandoned');
  });

  test('a closed session is abandoned after 24 h with its photo', async () => {
    await session.shootPose();
    await session.dispatchAction(sessionClosed());

    await returnAfter(DAY_MS);

    expect(await session.readCheckIn()).toMatchObject({
      status: 'abandoned',
      photos: [{ poseId: 'front' }],
    });
  });

  test('an empty session is deleted after 24 h', async () => {
    await returnAfter(DAY_MS);

    expect(await session.readCheckIn()).toBeNull();
  });
});
