import { IDENTITY_TRANSFORM } from '../../src/domain/alignment';
import { exceedsBitmapLimit, getManualTransform, getViewport } from '../../src/domain/comparison';
import { buildLandmarks } from './landmarkBuilders';

describe('getManualTransform', () => {
  const referencePhoto = { id: 'reference', alignTransform: null };
  const movingPhoto = {
    id: 'moving',
    alignTransform: { scale: 2, rotate: 0, dx: 0.2, dy: 0, referencePhotoId: 'reference' },
  };

  test('returns the transform that is stored for the pair', () => {
    expect(getManualTransform(referencePhoto, movingPhoto)).toMatchObject({ scale: 2, dx: 0.2 });
  });

  test('inverts it when the photos are swapped', () => {
    expect(getManualTransform(movingPhoto, referencePhoto)).toMatchObject({ scale: 0.5, dx: -0.1 });
  });

  test('ignores a transform onto another photo', () => {
    expect(getManualTransform({ id: 'other' }, movingPhoto)).toBeNull();
  });
});

describe('getViewport', () => {
  const PANE_SIZE = { width: 150, height: 300 };

  function buildLayer(landmarks, transform) {
    return {
      photo: { width: 900, height: 1200, landmarks },
      transform: { ...IDENTITY_TRANSFORM, ...transform },
    };
  }

  test('fits the whole photo when it has no landmarks', () => {
    const viewport = getViewport([buildLayer(null)], PANE_SIZE);

    expect(viewport).toEqual({ centerX: 0, centerY: 0, frameHeight: 200 });
  });

  test('zooms in on the athlete', () => {
    const { frameHeight } = getViewport([buildLayer(buildLandmarks())], PANE_SIZE);

    expect(frameHeight).toBeCloseTo(334.8, 1);
  });

  test('keeps both athletes in view when they stand apart', () => {
    const layers = [buildLayer(buildLandmarks()), buildLayer(buildLandmarks(), { dx: 0.3 })];

    const { centerX, frameHeight } = getViewport(layers, PANE_SIZE);

    const halfWidth = PANE_SIZE.width / frameHeight / 2;
    expect(centerX - halfWidth).toBeLessThan(-0.15);
    expect(centerX + halfWidth).toBeGreaterThan(0.45);
  });
});

test.each([
  [{ width: 3024, height: 4032 }, false],
  [{ width: 6048, height: 8064 }, true],
])('exceedsBitmapLimit(%j) is %s', (size, expected) => {
  expect(exceedsBitmapLimit(size)).toBe(expected);
});
