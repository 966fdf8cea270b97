import { getCentroid } from '../../domain/alignment';
import { getTrackingRegion, runLandmarker } from './landmarker';
import { isConfidentEstimate } from './personSearch';

// Each factor scales the region for one plain and one mirrored run. The model's noise differs
// between those inputs, so their mean is steadier than any one of them.
const BASE_SIZE_FACTORS = [1, 0.9];
const EXTRA_SIZE_FACTORS = [1.1, 0.95, 1.05, 0.85, 0.975, 0.925];

function averagePoints(estimates) {
  const entries = Object.keys(estimates[0].points).map((name) => [
    name,
    getCentroid(estimates.map(({ points }) => points[name])),
  ]);
  return Object.fromEntries(entries);
}

async function addEstimates(services, image, pose, sizeFactors) {
  const estimates = [...pose.estimates];
  let { points } = pose;
  for (const sizeFactor of sizeFactors) {
    const region = getTrackingRegion(points);
    const size = region.size * sizeFactor;
    for (const isMirrored of [false, true]) {
      estimates.push(await runLandmarker(services, image, { ...region, size, isMirrored }));
    }
    points = averagePoints(estimates);
  }
  return { points, estimates };
}

function needsExtraEstimates({ points, estimates }, image) {
  // Without the ankles, the fit spans half the distance and the same noise counts twice.
  const isCropped = Math.max(points.leftToe.y, points.rightToe.y) > image.height();
  return isCropped || !estimates.every(isConfidentEstimate);
}

/** Returns { estimates, points }: new estimates of the person of initialEstimate, and their mean. */
export async function refinePose(services, image, initialEstimate) {
  // This run only positions the region, so that it no longer depends on the detector's guess.
  const trackingRegion = getTrackingRegion(initialEstimate.points);
  const { points } = await runLandmarker(services, image, trackingRegion);

  const pose = await addEstimates(services, image, { points, estimates: [] }, BASE_SIZE_FACTORS);
  if (needsExtraEstimates(pose, image)) {
    return addEstimates(services, image, pose, EXTRA_SIZE_FACTORS);
  }
  return pose;
}
