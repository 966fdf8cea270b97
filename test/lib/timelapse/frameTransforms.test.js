import { getBodyBounds, IDENTITY_TRANSFORM } from '../../../src/domain/alignment';
import { getFrameTransforms } from '../../../src/lib/timelapse/frameTransforms';
import { buildLandmarks } from '../../domain/landmarkBuilders';

const EMPTY_PHOTO = { width: 900, height: 1200, landmarks: null };
const ROUNDING_TOLERANCE = 1e-9;

function buildPhoto({ bounds, ...options } = {}) {
  const landmarks = buildLandmarks(options);
  return {
    ...EMPTY_PHOTO,
    landmarks: { ...landmarks, bounds: { ...landmarks.bounds, ...bounds } },
  };
}

function listFramedBounds(photos) {
  return getFrameTransforms(photos).map((transform, index) =>
    getBodyBounds(photos[index], transform),
  );
}

test('aligns the other photos when the first and latest show no person', () => {
  const movedPhoto = buildPhoto({ transform: { scale: 0.8, dx: 0.1 } });

  const [, first, second] = listFramedBounds([EMPTY_PHOTO, buildPhoto(), movedPhoto, EMPTY_PHOTO]);

  expect(second.left).toBeCloseTo(first.left);
  expect(second.top).toBeCloseTo(first.top);
});

test('aligns the other photos when the first has an unusual stance', () => {
  const photos = [buildPhoto({ hipX: 0.15 }), buildPhoto(), buildPhoto({ transform: { dx: 0.1 } })];

  const [, first, second] = listFramedBounds(photos);

  expect(second.left).toBeCloseTo(first.left);
});

test.each([
  ['no photo shows a person', EMPTY_PHOTO],
  ['the others are zoomed', buildPhoto({ transform: { scale: 0.5 } })],
])('shows a photo without a person whole when %s', (_name, otherPhoto) => {
  expect(getFrameTransforms([EMPTY_PHOTO, otherPhoto])[0]).toEqual(IDENTITY_TRANSFORM);
});

test('enlarges a distant athlete at most 1.5 times', () => {
  expect(getFrameTransforms([buildPhoto({ transform: { scale: 0.4 } })])[0].scale).toBeCloseTo(1.5);
});

test.each([
  ['raised arms', { transform: { scale: 0.7, dy: 0.15 }, bounds: { top: 0.02 } }],
  ['spread arms', { transform: { scale: 0.7 }, bounds: { left: 0.01, right: 0.99 } }],
  ['one extended arm', { transform: { dx: -0.2 }, bounds: { right: 0.9 } }],
])('does not crop %s that only one photo has', (_name, options) => {
  const photos = [buildPhoto(), buildPhoto(options), buildPhoto()];

  for (const { left, top, right, bottom } of listFramedBounds(photos)) {
    expect(Math.max(-left, right)).toBeLessThan(0.375 + ROUNDING_TOLERANCE);
    expect(Math.max(-top, bottom)).toBeLessThan(0.5 + ROUNDING_TOLERANCE);
  }
});
