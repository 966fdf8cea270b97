import { FRAME_ASPECT_RATIO, getBodyBounds, getPointBounds, invertTransform } from './alignment';
import { clampNumber } from './numbers';

// getBodyBounds is tight, and can miss the ends of hair and fingers.
const BODY_MARGIN_FRACTION = 0.06;
const MAX_CROP_SCALE = 1.5;

/** Returns the stored manual transform of movingPhoto onto referencePhoto, or null. */
export function getManualTransform(referencePhoto, movingPhoto) {
  if (movingPhoto.alignTransform?.referencePhotoId === referencePhoto.id) {
    return movingPhoto.alignTransform;
  }
  if (referencePhoto.alignTransform?.referencePhotoId === movingPhoto.id) {
    return invertTransform(referencePhoto.alignTransform);
  }
  return null;
}

/**
 * Returns the largest view of a pane that shows the whole athlete of each { photo, transform } layer,
 * or the whole photo when it has no landmarks. The view is { centerX, centerY } in frame
 * coordinates, and frameHeight in the units of paneSize.
 */
export function getViewport(layers, paneSize) {
  const corners = layers.flatMap(({ photo, transform }) => {
    const { left, top, right, bottom } = getBodyBounds(photo, transform);
    const margin = photo.landmarks ? (bottom - top) * BODY_MARGIN_FRACTION : 0;
    return [
      { x: left - margin / 2, y: top - margin },
      { x: right + margin / 2, y: bottom + margin },
    ];
  });
  const { left, top, right, bottom } = getPointBounds(corners);
  return {
    centerX: (left + right) / 2,
    centerY: (top + bottom) / 2,
    frameHeight: Math.min(paneSize.width / (right - left), paneSize.height / (bottom - top)),
  };
}

/** Returns the transform that zooms in on the athlete, hiding the edges that alignment uncovers. */
export function getCropTransform(photo) {
  const { centerX, centerY, frameHeight } = getViewport([{ photo }], {
    width: FRAME_ASPECT_RATIO,
    height: 1,
  });
  const scale = clampNumber(frameHeight, 1, MAX_CROP_SCALE);
  const maxOffset = (scale - 1) / 2;
  return {
    scale,
    rotate: 0,
    dx: clampNumber(
      -centerX * scale,
      -maxOffset * FRAME_ASPECT_RATIO,
      maxOffset * FRAME_ASPECT_RATIO,
    ),
    dy: clampNumber(-centerY * scale, -maxOffset, maxOffset),
  };
}
