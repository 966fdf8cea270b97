import { IDENTITY_TRANSFORM, getPointBounds, transformPoint } from '../../src/domain/alignment';

// By facing direction: the sign of x for the athlete's left side, and the x of the nose.
const FACING_LAYOUTS = {
  camera: { leftSign: 1, noseX: 0 },
  away: { leftSign: -1, noseX: 0 },
  imageLeft: { leftSign: 0, noseX: -0.04 },
  imageRight: { leftSign: 0, noseX: 0.04 },
};

/**
 * Returns the landmarks of an athlete who is centred in a 3:4 photo and fills 0.8 of its height,
 * after transform. hipX and shoulderWidth are in frame coordinates.
 */
export function buildLandmarks({
  transform,
  facing = 'camera',
  shoulderWidth = 0.2,
  hipX = 0,
} = {}) {
  const { leftSign, noseX } = FACING_LAYOUTS[facing];

  function createPoint(x, y) {
    const point = transformPoint({ ...IDENTITY_TRANSFORM, ...transform }, { x, y });
    return { x: point.x / 0.75 + 0.5, y: point.y + 0.5 };
  }

  function createPair(name, { x = 0, y, width }) {
    return {
      [`left${name}`]: createPoint(x + (leftSign * width) / 2, y),
      [`right${name}`]: createPoint(x - (leftSign * width) / 2, y),
    };
  }

  return {
    aspectRatio: 0.75,
    points: {
      nose: createPoint(noseX, -0.34),
      ...createPair('Ear', { y: -0.35, width: 0.07 }),
      ...createPair('Shoulder', { y: -0.25, width: shoulderWidth }),
      ...createPair('Hip', { x: hipX, y: 0, width: 0.1 }),
      ...createPair('Ankle', { y: 0.35, width: 0.1 }),
    },
    bounds: getPointBounds([createPoint(-0.15, -0.4), createPoint(0.15, 0.4)]),
  };
}
