import { fitAlignment, IDENTITY_TRANSFORM } from '../../../src/domain/alignment';
import { getFramingInstruction } from '../../../src/domain/framing';
import { detectFrameLandmarks, detectLandmarks } from '../../../src/lib/vision/detectPose';
import {
  addSampleImage,
  createImageServices,
  writeTestImage,
  writeTransformedImage,
} from '../../support/pixels';

const services = createImageServices();

async function addTransformedSample(sampleName, { transform, brightness }) {
  const sourceUri = await addSampleImage(services, sampleName);
  const targetUri = services.files.getCacheUri('transformed.jpg');
  await writeTransformedImage(services, {
    sourceUri,
    targetUri,
    brightness,
    transform: { ...IDENTITY_TRANSFORM, ...transform },
  });
  return targetUri;
}

async function analyzePhoto(uri) {
  return { width: 900, height: 1200, landmarks: await detectLandmarks(services, uri) };
}

describe('detectLandmarks', () => {
  test.each(['male/front-1', 'female/right-side-2', 'male/back-2'])(
    'recovers a known shift, scale and rotation of %s',
    async (sampleName) => {
      const transform = { scale: 0.9, rotate: 0.08, dx: 0.05, dy: -0.03 };
      const photo = await analyzePhoto(await addSampleImage(services, sampleName));
      const movedPhoto = await analyzePhoto(await addTransformedSample(sampleName, { transform }));

      expect(fitAlignment(movedPhoto, photo)).toEqual({
        scale: expect.closeTo(0.9, 2),
        rotate: expect.closeTo(0.08, 2),
        dx: expect.closeTo(0.05, 2),
        dy: expect.closeTo(-0.03, 2),
      });
    },
  );

  test('returns null for an empty room', async () => {
    const uri = await addSampleImage(services, 'empty-room');

    expect(await detectLandmarks(services, uri)).toBeNull();
  });
});

describe('detectFrameLandmarks', () => {
  test('returns null for an empty room', async () => {
    const uri = await addSampleImage(services, 'empty-room');

    expect(await detectFrameLandmarks(services, uri)).toBeNull();
  });

  test('returns null for a black frame', async () => {
    const uri = services.files.getCacheUri('black.png');
    await writeTestImage(services, uri, { width: 48, height: 64, color: 'black' });

    expect(await detectFrameLandmarks(services, uri)).toBeNull();
  });

  test('bounds the hands, head and feet', async () => {
    const uri = await addSampleImage(services, 'male/front-double-biceps-1');

    const { bounds } = await detectFrameLandmarks(services, uri);

    // A precision of 1.5 accepts a difference of 0.016.
    expect(bounds).toEqual({
      left: expect.closeTo(0.24, 1.5),
      top: expect.closeTo(0.175, 1.5),
      right: expect.closeTo(0.81, 1.5),
      bottom: expect.closeTo(0.91, 1.5),
    });
  });

  test('finds the athlete in a dim frame', async () => {
    const uri = await addTransformedSample('female/back-1', { brightness: 0.15 });

    expect(await detectFrameLandmarks(services, uri)).not.toBeNull();
  });

  test('finds a centred athlete whom the detector misses', async () => {
    const emptyOutputs = [new Float32Array(2254 * 12), new Float32Array(2254).fill(-10)];
    const poseModels = { ...services.poseModels, runDetector: async () => emptyOutputs };
    const uri = await addSampleImage(services, 'male/back-1');

    expect(await detectFrameLandmarks({ ...services, poseModels }, uri)).not.toBeNull();
  });

  test('gives the same result during a concurrent call', async () => {
    const uri = await addSampleImage(services, 'male/front-1');
    const otherUri = await addSampleImage(services, 'female/left-side-4');
    const expectedLandmarks = await detectFrameLandmarks(services, uri);

    const [landmarks] = await Promise.all([
      detectFrameLandmarks(services, uri),
      detectFrameLandmarks(services, otherUri),
    ]);

    expect(landmarks).toEqual(expectedLandmarks);
  });

  test.each([
    ['male/front-1', { dx: 0.17 }, 'stepRight'],
    ['male/back-1', { dx: 0.17 }, 'stepLeft'],
    ['male/left-side-1', { dx: 0.17 }, 'stepForward'],
    ['female/front-1', { scale: 1.5, dy: 0.12 }, 'stepBackFeetCutOff'],
  ])('leads %s at %j to the instruction %s', async (sampleName, transform, expectedId) => {
    const uri = await addTransformedSample(sampleName, { transform });

    const landmarks = await detectFrameLandmarks(services, uri);

    expect(getFramingInstruction(landmarks, null)).toBe(expectedId);
  });
});
