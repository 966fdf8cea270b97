import { readLumaGrid } from '../../../src/lib/graphics/luma';
import { detectFrameLandmarks } from '../../../src/lib/vision/detectPose';
import { sessionPaused, triggerFired } from '../../../src/store/capture/captureSlice';
import { resumeSession } from '../../../src/store/capture/sessionThunks';
import { advanceTime, startSession } from './sessionDriver';

jest.mock('../../../src/lib/graphics/luma', () => ({ readLumaGrid: jest.fn() }));
jest.mock('../../../src/lib/vision/detectPose', () => ({ detectFrameLandmarks: jest.fn() }));

const STILL_GRID = [0, 200];
// 1.5 s, rounded up to the sampling interval.
const HOLD_MS = 1560;

beforeEach(() => {
  readLumaGrid.mockReset().mockResolvedValue(STILL_GRID);
  detectFrameLandmarks.mockReset().mockResolvedValue({ points: {} });
});

test.each(['voice', 'stillness', 'timer'])(
  'the shutter starts the count in %s mode',
  async (trigger) => {
    const session = await startSession({ trigger });

    await session.dispatchAction(triggerFired());

    expect(session.getState()).toMatchObject({ phase: 'counting', count: 3 });
  },
);

describe('voice', () => {
  test('speaks the pose, the count, the release and the next pose', async () => {
    const session = await startSession({ countdownSec: 4 });

    await session.sayWords('go time');
    await advanceTime(5000);

    expect(session.services.speech.spokenTexts.join(' | ')).toBe(
      'Front. Say “go time”. | 4 | 3 | 2 | 1 | Got it | Left side.',
    );
  });

  test('listens only after the pose call has been spoken', async () => {
    const { services } = await startSession({}, ({ speech }) => {
      speech.utteranceDurationMs = 2000;
    });

    await advanceTime(1999);
    expect(services.speech.isListening).toBe(false);
    await advanceTime(1);
    expect(services.speech.isListening).toBe(true);
  });

  test.each([
    ['the count', triggerFired],
    ['"Paused"', sessionPaused],
  ])('stops listening before it speaks %s', async (_name, createAction) => {
    const session = await startSession();
    const { speech } = session.services;
    const listeningStates = [];
    speech.speak = async () => listeningStates.push(speech.isListening);

    await session.dispatchAction(createAction());

    expect(listeningStates).toEqual([false]);
  });

  test('a late transcript from the previous pose does not trigger the next', async () => {
    const session = await startSession();
    const previousListener = session.services.speech.listener;
    await session.shootPose();

    previousListener.onResult({ transcript: 'go time', isFinal: true });
    await advanceTime(0);

    expect(session.getState()).toMatchObject({ phase: 'waiting', orderIndex: 1 });
  });

  test.each([
    ['skip', 'Back.'],
    ['retake', 'Front.'],
  ])('"%s" at the second pose calls %s', async (command, expectedCall) => {
    const session = await startSession();
    await session.shootPose();

    await session.sayWords(command);

    expect(session.getLastSpokenText()).toBe(expectedCall);
  });

  test('an audio interruption pauses the session', async () => {
    const session = await startSession();

    session.services.speech.endRecognition('interrupted');
    await advanceTime(0);

    expect(session.getState().phase).toBe('paused');
  });

  test('announces and uses stillness without on-device recognition', async () => {
    const session = await startSession({}, ({ speech }) => {
      speech.recognitionSupport = 'unavailable';
    });

    await advanceTime(8000 + HOLD_MS);

    expect(session.services.speech.spokenTexts.slice(-2)).toEqual([
      'Front. Voice isn’t available. Hold still to start each pose.',
      '3',
    ]);
  });
});

async function expectCountAfter(session, durationMs) {
  await advanceTime(durationMs - 1);
  expect(session.getState().phase).toBe('waiting');
  await advanceTime(1);
  expect(session.getState().phase).toBe('counting');
}

describe.each([
  ['timer', 0],
  ['stillness', HOLD_MS],
])('%s delays', (trigger, holdMs) => {
  test('waits 8 s before the first pose', async () => {
    const session = await startSession({ trigger });

    await expectCountAfter(session, 8000 + holdMs);
  });

  test('waits 3 s before a later pose', async () => {
    const session = await startSession({ trigger });

    await session.shootPose();

    await expectCountAfter(session, 3000 + holdMs);
  });

  test('waits 8 s after a resume', async () => {
    const session = await startSession({ trigger });
    await session.shootPose();
    await session.dispatchAction(sessionPaused());

    await session.dispatchAction(resumeSession());

    await expectCountAfter(session, 8000 + holdMs);
  });
});

describe('stillness', () => {
  let session;

  beforeEach(async () => {
    session = await startSession({ trigger: 'stillness' });
  });

  test('loads the pose models while the athlete walks into position', async () => {
    await advanceTime(7999);

    expect(detectFrameLandmarks).toHaveBeenCalledTimes(1);
  });

  test('does not fire while the athlete moves', async () => {
    readLumaGrid.mockImplementation(async () =>
      readLumaGrid.mock.calls.length % 2 === 0 ? STILL_GRID : [200, 0],
    );

    await advanceTime(11000);

    expect(session.getState().phase).toBe('waiting');
  });

  test('asks the athlete to step in instead of firing on an empty room', async () => {
    detectFrameLandmarks.mockResolvedValue(null);

    await advanceTime(11000);

    expect(session.services.speech.spokenTexts).toEqual([
      'Front. Hold still.',
      'Step into the frame',
    ]);
  });

  test('fires when the pose models fail', async () => {
    detectFrameLandmarks.mockRejectedValue(new Error('Cannot load the model'));

    await expectCountAfter(session, 8000 + HOLD_MS);
  });

  test('announces the timer when every frame is one flat colour', async () => {
    readLumaGrid.mockResolvedValue([0, 0]);

    await advanceTime(11000);

    expect(session.getLastSpokenText()).toBe(
      'Front. Stillness isn’t available. Each pose starts on a timer.',
    );
  });

  test('the timer that replaces failed sampling does not wait 8 s again', async () => {
    session.services.camera.shouldFailSamples = true;

    await advanceTime(11000);

    await expectCountAfter(session, 3000);
  });

  test('leaves no sampled frame in the cache', async () => {
    const { camera, files } = session.services;

    await advanceTime(8000 + HOLD_MS);

    expect(camera.sampleCount).toBeGreaterThan(10);
    expect(files.listUris(files.getCacheUri('Camera'))).toEqual([]);
  });
});
