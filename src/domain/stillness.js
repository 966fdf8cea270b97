import { getMean } from './numbers';

export const STILLNESS_DURATION_MS = 1500;
export const LUMA_GRID_SIZE = { width: 24, height: 32 };

// In luminance levels, 0 to 255.
const FLAT_FRAME_MAX_DEVIATION = 1.5;
// In standard deviations of the frame's luminance. Sway changes many cells by less than this.
const CELL_CHANGE_THRESHOLD = 0.8;
// An arm covers about 2% of the grid at three metres.
const STILL_MAX_CHANGED_FRACTION = 0.01;

/**
 * Converts a luminance grid to standard scores, which cancels a uniform exposure change.
 * Returns null for a frame of one flat colour.
 */
export function normalizeFrame(lumaGrid) {
  const values = Array.from(lumaGrid);
  const mean = getMean(values);
  const deviation = Math.sqrt(getMean(values.map((value) => (value - mean) ** 2)));
  if (deviation <= FLAT_FRAME_MAX_DEVIATION) {
    return null;
  }
  return values.map((value) => (value - mean) / deviation);
}

/** Compares two results of normalizeFrame. */
export function hasMotion(firstFrame, secondFrame) {
  const changedCells = firstFrame.filter(
    (value, index) => Math.abs(value - secondFrame[index]) > CELL_CHANGE_THRESHOLD,
  );
  return changedCells.length / firstFrame.length > STILL_MAX_CHANGED_FRACTION;
}
