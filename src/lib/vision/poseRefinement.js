import { getTrackingRegion, runLandmarker } from './landmarker';

// Each round runs the model on a plain and on a mirrored region, scaled by its factor. The model's
// noise differs between those inputs, so their mean is steadier than any one of them.
const FULL_BODY_SIZE_FACTORS = [1, 0.9];
// Without ankles the fit rests on the hips, whose noise is the largest.
const CROPPED_BODY_SIZE_FACTORS = [1, 0.9, 1.1, 0.95, 1.05];
const MIN_WEIGHT = 1e-6;

function averagePoint(estimates, name) {
  const sums = { weight: 0, x: 0, y: 0 };
  for (const { points, presence } of estimates) {
    const weight = Math.max(MIN_WEIGHT, presence * points[name].confidence ** 2);
    sums.weight += weight;
    sums.x += weight * points[name].x;
    sums.y += weight * points[name].y;
  }
  return { x: sums.x / sums.weight, y: sums.y / sums.weight };
}

function averagePoints(estimates) {
  const names = Object.keys(estimates[0].points);
  return Object.fromEntries(names.map((name) => [name, averagePoint(estimates, name)]));
}

/** Returns { points, estimates }: more estimates of the person of initialEstimate, and their mean. */
export async function refinePose(services, image, initialEstimate) {
  // This run only positions the region, so that it no longer depends on the detector's guess.
  const trackingRegion = getTrackingRegion(initialEstimate.points);
  let { points } = await runLandmarker(services, image, trackingRegion);

  const isCropped = Math.max(points.leftToe.y, points.rightToe.y) > image.height();
  const estimates = [];
  for (const sizeFactor of isCropped ? CROPPED_BODY_SIZE_FACTORS : FULL_BODY_SIZE_FACTORS) {
    const region = getTrackingRegion(points);
    const size = region.size * sizeFactor;
    for (const isMirrored of [false, true]) {
      estimates.push(await runLandmarker(services, image, { ...region, size, isMirrored }));
    }
    points = averagePoints(estimates);
  }
  return { points, estimates };
}
