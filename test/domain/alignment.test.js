import {
  composeTransforms,
  fitAlignment,
  getBodyBounds,
  IDENTITY_TRANSFORM,
  invertTransform,
  transformPoint,
} from '../../src/domain/alignment';
import { buildLandmarks } from './landmarkBuilders';

const TRANSFORM = { scale: 0.9, rotate: 0.1, dx: 0.05, dy: -0.03 };

function buildPhoto(options) {
  return { width: 900, height: 1200, landmarks: buildLandmarks(options) };
}

function matchApproximately(values) {
  return Object.fromEntries(
    Object.entries(values).map(([key, value]) => [key, expect.closeTo(value, 6)]),
  );
}

describe('transforms', () => {
  test('rotates clockwise and scales before it shifts', () => {
    const transform = { scale: 2, rotate: Math.PI / 2, dx: 0.1, dy: 0 };

    const point = transformPoint(transform, { x: 0.2, y: 0 });

    expect(point).toEqual(matchApproximately({ x: 0.1, y: 0.4 }));
  });

  test('composes the first transform before the second', () => {
    const shift = { ...IDENTITY_TRANSFORM, dx: 0.1 };
    const zoom = { ...IDENTITY_TRANSFORM, scale: 2 };

    expect(composeTransforms(shift, zoom)).toEqual({ scale: 2, rotate: 0, dx: 0.2, dy: 0 });
  });

  test('cancels a transform with its inverse', () => {
    const transform = composeTransforms(TRANSFORM, invertTransform(TRANSFORM));

    expect(transform).toEqual(matchApproximately(IDENTITY_TRANSFORM));
  });
});

describe('fitAlignment', () => {
  test('undoes a shift, scale and rotation', () => {
    const transform = fitAlignment(buildPhoto(), buildPhoto({ transform: TRANSFORM }));

    expect(transform).toEqual(matchApproximately(invertTransform(TRANSFORM)));
  });

  test('does not scale by shoulder width', () => {
    const transform = fitAlignment(buildPhoto(), buildPhoto({ shoulderWidth: 0.3 }));

    expect(transform).toEqual(matchApproximately(IDENTITY_TRANSFORM));
  });

  test('enlarges a landscape photo, which the frame shows smaller', () => {
    const landscapePhoto = { ...buildPhoto(), width: 1800, height: 1200 };

    expect(fitAlignment(buildPhoto(), landscapePhoto).scale).toBeCloseTo(2);
  });

  test('ignores ankles that are extrapolated outside the photo', () => {
    const croppedPhoto = buildPhoto();
    croppedPhoto.landmarks.points.leftAnkle = { x: 0.9, y: 1.4 };
    croppedPhoto.landmarks.points.rightAnkle = { x: 0.8, y: 1.4 };

    const transform = fitAlignment(buildPhoto(), croppedPhoto);

    expect(transform).toEqual(matchApproximately(IDENTITY_TRANSFORM));
  });

  test('fits a photo that shows only the face and shoulders', () => {
    const transform = fitAlignment(buildPhoto(), buildPhoto({ transform: { dy: 0.6 } }));

    expect(transform.dy).toBeCloseTo(-0.6);
  });

  test.each([
    ['a photo has no landmarks', { ...buildPhoto(), landmarks: null }],
    ['only one midpoint is in both photos', buildPhoto({ transform: { dy: 0.8 } })],
    ['the residual is large', buildPhoto({ hipX: 0.1 })],
    ['the rotation is implausible', buildPhoto({ transform: { rotate: Math.PI } })],
    ['the scale is implausible', buildPhoto({ transform: { scale: 0.1 } })],
    ['all points coincide', buildPhoto({ transform: { scale: 0 } })],
  ])('returns null when %s', (_, movingPhoto) => {
    expect(fitAlignment(buildPhoto(), movingPhoto)).toBeNull();
  });
});

describe('getBodyBounds', () => {
  test('returns the transformed bounds in frame coordinates', () => {
    const bounds = getBodyBounds(buildPhoto(), { scale: 0.5, rotate: 0, dx: 0.1, dy: 0 });

    expect(bounds).toEqual(
      matchApproximately({ left: 0.025, top: -0.2, right: 0.175, bottom: 0.2 }),
    );
  });

  test('encloses a rotated athlete', () => {
    const bounds = getBodyBounds(buildPhoto(), { ...IDENTITY_TRANSFORM, rotate: Math.PI / 2 });

    expect(bounds).toEqual(
      matchApproximately({ left: -0.4, top: -0.15, right: 0.4, bottom: 0.15 }),
    );
  });

  test('ends at the edge of a photo that crops the athlete', () => {
    expect(getBodyBounds(buildPhoto({ transform: { dy: 0.3 } })).bottom).toBeCloseTo(0.5);
  });

  test('returns the whole photo when it has no landmarks', () => {
    const bounds = getBodyBounds({ width: 600, height: 1200, landmarks: null });

    expect(bounds).toEqual(
      matchApproximately({ left: -0.25, top: -0.5, right: 0.25, bottom: 0.5 }),
    );
  });
});
