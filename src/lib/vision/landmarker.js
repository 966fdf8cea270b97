import { TileMode } from '@shopify/react-native-skia/lib/module/skia/types';
import { getCentroid } from '../../domain/alignment';
import { createInputTensor } from './modelInput';
import { convertLogitToProbability } from './probability';
import { convertToImagePoint, createBodyRegion } from './region';

export const MASK_SIZE = 256;

// With black padding, the model takes a body that the photo crops for one that ends there.
const INPUT_FORMAT = { inputSize: 256, minValue: 0, tileMode: TileMode.Clamp };
const LANDMARK_COUNT = 39;
const VALUES_PER_LANDMARK = 5;
const HEATMAP_SIZE = 64;
const HEATMAP_WINDOW_RADIUS = 3;
const MIN_HEATMAP_PEAK = 0.5;

// An athlete stands upright; an unbounded angle can turn a misread back view upside down.
const MAX_REGION_ANGLE_RADIANS = Math.PI / 6;

// Each name maps to the model's landmark index in an unmirrored and in a mirrored input.
const LANDMARK_INDEXES = {
  nose: [0, 0],
  leftEar: [7, 8],
  rightEar: [8, 7],
  leftShoulder: [11, 12],
  rightShoulder: [12, 11],
  leftHand: [19, 20],
  rightHand: [20, 19],
  leftHip: [23, 24],
  rightHip: [24, 23],
  leftAnkle: [27, 28],
  rightAnkle: [28, 27],
  leftToe: [31, 32],
  rightToe: [32, 31],
  bodyCenter: [33, 33],
  bodyCircle: [34, 34],
};
const CORE_NAMES = ['leftEar', 'rightEar', 'leftShoulder', 'rightShoulder', 'leftHip', 'rightHip'];

function getHeatmapWindow(coordinate) {
  const cellIndex = Math.floor(coordinate * HEATMAP_SIZE);
  return {
    first: Math.max(0, cellIndex - HEATMAP_WINDOW_RADIUS),
    last: Math.min(HEATMAP_SIZE - 1, cellIndex + HEATMAP_WINDOW_RADIUS),
  };
}

// Moves point to the centroid of its heatmap window. The window's peak is its confidence.
function refinePoint(point, heatmaps, landmarkIndex) {
  const rows = getHeatmapWindow(point.y);
  const columns = getHeatmapWindow(point.x);
  const sums = { weight: 0, row: 0, column: 0 };
  let confidence = 0;
  for (let row = rows.first; row <= rows.last; row += 1) {
    for (let column = columns.first; column <= columns.last; column += 1) {
      const offset = (row * HEATMAP_SIZE + column) * LANDMARK_COUNT + landmarkIndex;
      const weight = convertLogitToProbability(heatmaps[offset]);
      sums.weight += weight;
      sums.row += weight * row;
      sums.column += weight * column;
      confidence = Math.max(confidence, weight);
    }
  }
  if (confidence < MIN_HEATMAP_PEAK) {
    return { ...point, confidence };
  }
  const divisor = sums.weight * HEATMAP_SIZE;
  return { x: sums.column / divisor, y: sums.row / divisor, confidence };
}

function readPoints(landmarkValues, heatmaps, region) {
  const entries = Object.entries(LANDMARK_INDEXES).map(([name, [index, mirroredIndex]]) => {
    const landmarkIndex = region.isMirrored ? mirroredIndex : index;
    const offset = landmarkIndex * VALUES_PER_LANDMARK;
    const regressedPoint = {
      x: landmarkValues[offset] / INPUT_FORMAT.inputSize,
      y: landmarkValues[offset + 1] / INPUT_FORMAT.inputSize,
    };
    const point = refinePoint(regressedPoint, heatmaps, landmarkIndex);
    return [name, { ...point, ...convertToImagePoint(region, point) }];
  });
  return Object.fromEntries(entries);
}

function getCoreConfidence(points, image) {
  const visiblePoints = CORE_NAMES.map((name) => points[name]).filter(
    ({ x, y }) => x >= 0 && x <= image.width() && y >= 0 && y <= image.height(),
  );
  const confidenceSum = visiblePoints.reduce((sum, point) => sum + point.confidence, 0);
  return confidenceSum / Math.max(1, visiblePoints.length);
}

/**
 * Runs the landmark model on region of image and returns one estimate: points by name in image
 * pixels, presence and confidence from 0 to 1, and the maskLogits that cover region.
 */
export async function runLandmarker(services, image, region) {
  const input = await createInputTensor(services, image, region, INPUT_FORMAT);
  const outputs = await services.poseModels.runLandmarker(input);
  const [landmarkValues, [presence], maskLogits, heatmaps] = outputs;
  const points = readPoints(landmarkValues, heatmaps, region);
  return { region, points, presence, confidence: getCoreConfidence(points, image), maskLogits };
}

/** Returns the region that is centred on the body of points and upright along its torso. */
export function getTrackingRegion(points) {
  const shoulders = getCentroid([points.leftShoulder, points.rightShoulder]);
  const hips = getCentroid([points.leftHip, points.rightHip]);
  const torsoAngle = Math.atan2(shoulders.x - hips.x, hips.y - shoulders.y);
  return {
    ...createBodyRegion(points.bodyCenter, points.bodyCircle),
    angle: Math.min(MAX_REGION_ANGLE_RADIANS, Math.max(-MAX_REGION_ANGLE_RADIANS, torsoAngle)),
  };
}
