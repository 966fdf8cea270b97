import { getImageSize } from '../graphics/geometry';
import { runDetector } from './detector';
import { getTrackingRegion, runLandmarker } from './landmarker';
import { createRegion } from './region';

// A view is the square that the detector sees; sizeFactor is relative to the image's long edge.
export const FRAME_VIEWS = [{ sizeFactor: 1, isMirrored: false }];
export const PHOTO_VIEWS = [
  ...FRAME_VIEWS,
  { sizeFactor: 1.3, isMirrored: true },
  { sizeFactor: 0.75, isMirrored: true },
];

const MIN_DETECTOR_SCORE = 0.5;
const MIN_PRESENCE = 0.5;
const MIN_PRESENCE_TO_RETRY = 0.1;
const MAX_RETRY_COUNT = 2;

// Presence alone is often above 0.9 on furniture. Heatmap confidence separates the two.
const MIN_CONFIDENCE_WITH_DETECTION = 0.5;
const HIGH_CONFIDENCE = 0.65;

// A person whose region is this large relative to the image's height is no bystander.
const DOMINANT_SIZE_FACTOR = 0.7;
const CENTER_REGION = { centerYFactor: 0.6, sizeFactor: 1.25 };

function isPerson(estimate, minConfidence) {
  return estimate.presence >= MIN_PRESENCE && estimate.confidence >= minConfidence;
}

export function isConfidentEstimate(estimate) {
  return isPerson(estimate, HIGH_CONFIDENCE);
}

function getBodySize(estimate) {
  return getTrackingRegion(estimate.points).size;
}

function getProminence(estimate) {
  return getBodySize(estimate) * estimate.confidence ** 2;
}

// Returns the estimate of the person in region, or null. A first region is often off-centre, so a
// doubtful estimate is repeated on the region that it implies.
async function verifyRegion(services, image, region, minConfidence) {
  let estimate = await runLandmarker(services, image, region);
  for (let retryCount = 0; retryCount < MAX_RETRY_COUNT; retryCount += 1) {
    if (isConfidentEstimate(estimate) || estimate.presence < MIN_PRESENCE_TO_RETRY) {
      break;
    }
    estimate = await runLandmarker(services, image, {
      ...getTrackingRegion(estimate.points),
      isMirrored: !estimate.region.isMirrored,
    });
  }
  return isPerson(estimate, minConfidence) ? estimate : null;
}

async function searchView(services, image, { sizeFactor, isMirrored }) {
  const { width, height } = getImageSize(image);
  const region = createRegion(
    { x: width / 2, y: height / 2 },
    sizeFactor * Math.max(width, height),
  );
  const detection = await runDetector(services, image, { ...region, isMirrored });
  if (detection.score < MIN_DETECTOR_SCORE) {
    return null;
  }
  return verifyRegion(services, image, detection.region, MIN_CONFIDENCE_WITH_DETECTION);
}

// The detector looks for a face, so it can miss a back pose or prefer a bystander to it.
function searchCenter(services, image) {
  const { width, height } = getImageSize(image);
  const center = { x: width / 2, y: CENTER_REGION.centerYFactor * height };
  const region = createRegion(center, CENTER_REGION.sizeFactor * height);
  return verifyRegion(services, image, region, HIGH_CONFIDENCE);
}

function isDominant(estimate, image) {
  const isLarge = getBodySize(estimate) >= DOMINANT_SIZE_FACTOR * image.height();
  return isLarge && isConfidentEstimate(estimate);
}

/** Returns a landmark estimate of the most prominent person in image, or null. */
export async function findPerson(services, image, views) {
  const estimates = [];
  for (const view of views) {
    const estimate = await searchView(services, image, view);
    if (estimate && isDominant(estimate, image)) {
      return estimate;
    }
    estimates.push(estimate);
  }
  estimates.push(await searchCenter(services, image));

  const rankedEstimates = estimates
    .filter(Boolean)
    .sort((first, second) => getProminence(second) - getProminence(first));
  return rankedEstimates[0] ?? null;
}
