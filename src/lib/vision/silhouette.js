import { getPointBounds } from '../../domain/alignment';
import { MASK_SIZE } from './landmarker';
import { convertToImagePoint } from './region';

// The mask can lose a thin or blurred extremity that the landmarks still locate.
const EXTREMITY_NAMES = ['nose', 'leftHand', 'rightHand', 'leftToe', 'rightToe'];

// Returns the outermost foreground point on each side of each mask row, in image pixels.
function getOutlinePoints({ maskLogits, region }) {
  const outlinePoints = [];
  for (let row = 0; row < MASK_SIZE; row += 1) {
    let left = MASK_SIZE;
    let right = 0;
    for (let column = 0; column < MASK_SIZE; column += 1) {
      if (maskLogits[row * MASK_SIZE + column] > 0) {
        left = Math.min(left, column);
        right = column + 1;
      }
    }
    if (left < right) {
      const y = (row + 0.5) / MASK_SIZE;
      outlinePoints.push({ x: left / MASK_SIZE, y }, { x: right / MASK_SIZE, y });
    }
  }
  return outlinePoints.map((point) => convertToImagePoint(region, point));
}

/** Returns the bounds in pixels of the person in all estimates. They can exceed the image. */
export function getSilhouetteBounds(estimates) {
  return getPointBounds(
    estimates.flatMap((estimate) => [
      ...getOutlinePoints(estimate),
      ...EXTREMITY_NAMES.map((name) => estimate.points[name]),
    ]),
  );
}
