import { runInDisposalScope } from '../graphics/disposal';
import { getImageSize } from '../graphics/geometry';
import { decodeScaledImageFile } from '../graphics/imageFiles';
import { findPerson, FRAME_VIEWS, PHOTO_VIEWS } from './personSearch';
import { refinePose } from './poseRefinement';
import { getSilhouetteBounds } from './silhouette';

export const MAX_PHOTO_EDGE = 1280;
const MAX_FRAME_EDGE = 640;
const DECIMAL_COUNT = 4;
const STORED_NAMES = [
  'nose',
  'leftEar',
  'rightEar',
  'leftShoulder',
  'rightShoulder',
  'leftHip',
  'rightHip',
  'leftAnkle',
  'rightAnkle',
];

function getRoundedRatio(value, total) {
  return Number((value / total).toFixed(DECIMAL_COUNT));
}

function createLandmarks(points, bounds, { width, height }) {
  const pointEntries = STORED_NAMES.map((name) => [
    name,
    { x: getRoundedRatio(points[name].x, width), y: getRoundedRatio(points[name].y, height) },
  ]);
  return {
    aspectRatio: getRoundedRatio(width, height),
    points: Object.fromEntries(pointEntries),
    bounds: {
      left: getRoundedRatio(bounds.left, width),
      top: getRoundedRatio(bounds.top, height),
      right: getRoundedRatio(bounds.right, width),
      bottom: getRoundedRatio(bounds.bottom, height),
    },
  };
}

/**
 * Returns { aspectRatio, points, bounds } of the athlete in the photo at uri, or null when it shows
 * no person. Coordinates are fractions of the photo's width and height, and lie outside 0 to 1 for
 * a part that is cut off. Left and right in point names are the athlete's own.
 */
export function detectLandmarks(services, uri) {
  return runInDisposalScope(async (trackResource) => {
    const image = trackResource(await decodeScaledImageFile(services, uri, MAX_PHOTO_EDGE));
    const estimate = await findPerson(services, image, PHOTO_VIEWS);
    if (!estimate) {
      return null;
    }
    const { points, estimates } = await refinePose(services, image, estimate);
    return createLandmarks(points, getSilhouetteBounds(estimates), getImageSize(image));
  });
}

/** A faster and less exact detectLandmarks for camera samples. */
export function detectFrameLandmarks(services, uri) {
  return runInDisposalScope(async (trackResource) => {
    const image = trackResource(await decodeScaledImageFile(services, uri, MAX_FRAME_EDGE));
    const estimate = await findPerson(services, image, FRAME_VIEWS);
    if (!estimate) {
      return null;
    }
    return createLandmarks(estimate.points, getSilhouetteBounds([estimate]), getImageSize(image));
  });
}
