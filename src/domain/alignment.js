import { PHOTO_ASPECT_RATIO } from '../constants/theme';
import { getMean } from './numbers';

// A photo is { width, height, landmarks }. It is drawn contain-fitted and centred in a 3:4 frame.
// Frame coordinates have their origin at the centre, y downwards and the frame's height as unit.
// A transform scales and rotates (clockwise radians) about the origin and then shifts by dx, dy.

export const FRAME_ASPECT_RATIO = PHOTO_ASPECT_RATIO;
export const IDENTITY_TRANSFORM = Object.freeze({ scale: 1, rotate: 0, dx: 0, dy: 0 });

// Only the midpoint of each pair is fitted: fitting widths would cancel the change being tracked.
// heightFraction is the pair's typical height above the floor, as a fraction of body height.
const LANDMARK_PAIRS = [
  { names: ['leftEar', 'rightEar'], heightFraction: 0.93 },
  { names: ['leftShoulder', 'rightShoulder'], heightFraction: 0.81 },
  { names: ['leftHip', 'rightHip'], heightFraction: 0.52 },
  { names: ['leftAnkle', 'rightAnkle'], heightFraction: 0.06 },
];

const MIN_MATCH_COUNT = 2;
const MAX_RESIDUAL_PER_BODY_HEIGHT = 0.025;
const MAX_SCALE = 4;
const MAX_ROTATION_RADIANS = Math.PI / 6;
const WHOLE_PHOTO_BOUNDS = { left: 0, top: 0, right: 1, bottom: 1 };

export function getCentroid(points) {
  return { x: getMean(points.map(({ x }) => x)), y: getMean(points.map(({ y }) => y)) };
}

export function getDistance(firstPoint, secondPoint) {
  return Math.hypot(firstPoint.x - secondPoint.x, firstPoint.y - secondPoint.y);
}

export function getPointBounds(points) {
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  return {
    left: Math.min(...xValues),
    top: Math.min(...yValues),
    right: Math.max(...xValues),
    bottom: Math.max(...yValues),
  };
}

export function transformPoint({ scale, rotate, dx, dy }, { x, y }) {
  return {
    x: scale * (x * Math.cos(rotate) - y * Math.sin(rotate)) + dx,
    y: scale * (x * Math.sin(rotate) + y * Math.cos(rotate)) + dy,
  };
}

export function invertTransform({ scale, rotate, dx, dy }) {
  const linearInverse = { scale: 1 / scale, rotate: -rotate, dx: 0, dy: 0 };
  const offset = transformPoint(linearInverse, { x: -dx, y: -dy });
  return { ...linearInverse, dx: offset.x, dy: offset.y };
}

/** Returns the transform that applies firstTransform and then secondTransform. */
export function composeTransforms(firstTransform, secondTransform) {
  const offset = transformPoint(secondTransform, { x: firstTransform.dx, y: firstTransform.dy });
  return {
    scale: firstTransform.scale * secondTransform.scale,
    rotate: firstTransform.rotate + secondTransform.rotate,
    dx: offset.x,
    dy: offset.y,
  };
}

/** Converts a point from fractions of a photo's width and height to frame coordinates. */
export function convertToFramePoint({ width, height }, { x, y }) {
  const scale = Math.min(FRAME_ASPECT_RATIO / width, 1 / height);
  return { x: (x - 0.5) * width * scale, y: (y - 0.5) * height * scale };
}

// The model extrapolates points outside the photo, and those are too inexact to fit.
function getVisibleMidpoint(photo, names) {
  const midpoint = getCentroid(names.map((name) => photo.landmarks.points[name]));
  const isVisible = [midpoint.x, midpoint.y].every((value) => value >= 0 && value <= 1);
  return isVisible ? convertToFramePoint(photo, midpoint) : null;
}

/** Returns { reference, moving, heightFraction } of each midpoint in both photos, head first. */
export function matchMidpoints(referencePhoto, movingPhoto) {
  return LANDMARK_PAIRS.map(({ names, heightFraction }) => ({
    reference: getVisibleMidpoint(referencePhoto, names),
    moving: getVisibleMidpoint(movingPhoto, names),
    heightFraction,
  })).filter(({ reference, moving }) => reference && moving);
}

/** Returns the least-squares transform from the moving to the reference points of matches. */
export function solveSimilarity(matches) {
  const referenceCentroid = getCentroid(matches.map(({ reference }) => reference));
  const movingCentroid = getCentroid(matches.map(({ moving }) => moving));
  let dotSum = 0;
  let crossSum = 0;
  let squareSum = 0;
  for (const { reference, moving } of matches) {
    const source = { x: moving.x - movingCentroid.x, y: moving.y - movingCentroid.y };
    const target = { x: reference.x - referenceCentroid.x, y: reference.y - referenceCentroid.y };
    dotSum += source.x * target.x + source.y * target.y;
    crossSum += source.x * target.y - source.y * target.x;
    squareSum += source.x ** 2 + source.y ** 2;
  }

  const scale = Math.hypot(dotSum, crossSum) / squareSum;
  const rotate = Math.atan2(crossSum, dotSum);
  const { x, y } = transformPoint({ scale, rotate, dx: 0, dy: 0 }, movingCentroid);
  return { scale, rotate, dx: referenceCentroid.x - x, dy: referenceCentroid.y - y };
}

// The root mean square distance between the fitted points, as a fraction of body height.
function getRelativeResidual(matches, transform) {
  const squaredErrors = matches.map(
    ({ reference, moving }) => getDistance(reference, transformPoint(transform, moving)) ** 2,
  );
  const topMatch = matches[0];
  const bottomMatch = matches[matches.length - 1];
  const bodyHeight =
    getDistance(topMatch.reference, bottomMatch.reference) /
    (topMatch.heightFraction - bottomMatch.heightFraction);
  return Math.sqrt(getMean(squaredErrors)) / bodyHeight;
}

/**
 * Returns the transform that lays the athlete of movingPhoto over the one of referencePhoto, or
 * null when a photo has no landmarks or the two do not fit.
 */
export function fitAlignment(referencePhoto, movingPhoto) {
  if (!referencePhoto.landmarks || !movingPhoto.landmarks) {
    return null;
  }
  const matches = matchMidpoints(referencePhoto, movingPhoto);
  if (matches.length < MIN_MATCH_COUNT) {
    return null;
  }
  const transform = solveSimilarity(matches);
  const isPlausible =
    transform.scale >= 1 / MAX_SCALE &&
    transform.scale <= MAX_SCALE &&
    Math.abs(transform.rotate) <= MAX_ROTATION_RADIANS &&
    getRelativeResidual(matches, transform) <= MAX_RESIDUAL_PER_BODY_HEIGHT;
  return isPlausible ? transform : null;
}

/**
 * Returns { left, top, right, bottom } in frame coordinates of all that photo shows of the
 * athlete, after transform. Without landmarks, these are the bounds of the whole photo.
 */
export function getBodyBounds(photo, transform = IDENTITY_TRANSFORM) {
  const bounds = photo.landmarks?.bounds ?? WHOLE_PHOTO_BOUNDS;
  const xValues = [Math.max(0, bounds.left), Math.min(1, bounds.right)];
  const yValues = [Math.max(0, bounds.top), Math.min(1, bounds.bottom)];
  const corners = xValues.flatMap((x) => yValues.map((y) => convertToFramePoint(photo, { x, y })));
  return getPointBounds(corners.map((corner) => transformPoint(transform, corner)));
}

/** Returns the athlete's height in frame coordinates, with an estimate of any cropped part. */
export function getBodyHeight(photo) {
  const { left, top, bottom } = photo.landmarks.bounds;
  return getDistance(
    convertToFramePoint(photo, { x: left, y: top }),
    convertToFramePoint(photo, { x: left, y: bottom }),
  );
}
