import { getFramingInstruction } from '../../../src/domain/framing';
import { detectFrameLandmarks, detectLandmarks } from '../../../src/lib/vision/detectPose';
import { triggerFired } from '../../../src/store/capture/captureSlice';
import { buildCheckIn } from '../../support/builders';
import { advanceTime, blockNextCall, startSession } from './sessionDriver';

jest.mock('../../../src/lib/vision/detectPose', () => ({
  detectFrameLandmarks: jest.fn(),
  detectLandmarks: jest.fn(),
}));
jest.mock('../../../src/domain/framing', () => ({
  ...jest.requireActual('../../../src/domain/framing'),
  getFramingInstruction: jest.fn(),
}));

const PLAN = { trigger: 'timer', isFramingEnabled: true };
const FRAME_LANDMARKS = { bounds: { top: 0.1 } };
const GHOST_LANDMARKS = { bounds: { top: 0.2 } };

function buildGhost(services, show) {
  return buildCheckIn(services, { show, poseIds: ['front'] });
}

beforeEach(() => {
  detectFrameLandmarks.mockResolvedValue(FRAME_LANDMARKS);
  detectLandmarks.mockResolvedValue(GHOST_LANDMARKS);
  getFramingInstruction.mockReset().mockReturnValue('stepLeft');
});

test('speaks one instruction at a time and calls the pose after "Good"', async () => {
  const { services } = await startSession(PLAN);
  await advanceTime(1000);

  getFramingInstruction.mockReturnValue('good');
  await advanceTime(1000);

  expect(services.speech.spokenTexts).toEqual([
    'Take your spot',
    'Step to your left',
    'Good',
    'Front. Get set.',
  ]);
});

test('"Good" replaces the 8 s wait', async () => {
  getFramingInstruction.mockReturnValue('good');
  const session = await startSession(PLAN);

  await advanceTime(3200);

  expect(session.getState().phase).toBe('counting');
});

test('ignores a position that the athlete only walks through', async () => {
  getFramingInstruction.mockReturnValueOnce('good');
  const session = await startSession(PLAN);

  await advanceTime(1000);

  expect(session.getState()).toMatchObject({ phase: 'framing', framingInstruction: 'stepLeft' });
});

test('repeats an instruction that is not followed within 4 s', async () => {
  const { services } = await startSession(PLAN);

  await advanceTime(4500);

  expect(services.speech.spokenTexts.slice(1)).toEqual(['Step to your left', 'Step to your left']);
});

test('arms the trigger after 20 s without "Good"', async () => {
  const session = await startSession(PLAN);

  await advanceTime(19999);
  expect(session.getState().phase).toBe('framing');
  await advanceTime(1);
  expect(session.getState().phase).toBe('waiting');
});

test('a sample that returns after the shutter does not speak over the count', async () => {
  const session = await startSession(PLAN);
  const returnSample = blockNextCall(session.services.camera, 'sampleFrame');
  await advanceTime(500);
  await session.dispatchAction(triggerFired());

  await returnSample();

  expect(session.services.speech.spokenTexts).toEqual(['Take your spot', '3']);
});

test('guides to the position of the ghost', async () => {
  await startSession(PLAN, buildGhost);

  expect(getFramingInstruction).toHaveBeenCalledWith(FRAME_LANDMARKS, GHOST_LANDMARKS);
});

test('still guides when the ghost cannot be read', async () => {
  detectLandmarks.mockRejectedValue(new Error('No such file'));
  const session = await startSession(PLAN, buildGhost);

  await advanceTime(500);

  expect(session.getLastSpokenText()).toBe('Step to your left');
});

test('falls back to the 8 s wait when the pose models fail', async () => {
  detectFrameLandmarks.mockRejectedValue(new Error('Cannot load the model'));
  const session = await startSession(PLAN);

  await advanceTime(3000 + 7999);
  expect(session.getState()).toMatchObject({ phase: 'waiting', orderIndex: 0 });
  await advanceTime(1);
  expect(session.getState().phase).toBe('counting');
});
