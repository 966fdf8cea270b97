import { getBodyBounds, getPointBounds, invertTransform } from './alignment';

// getBodyBounds is tight, and can miss the ends of hair and fingers.
const BODY_MARGIN_FRACTION = 0.06;
// Android throws when it draws a bitmap of more than 100 MB, at 4 bytes per pixel.
const MAX_BITMAP_PIXEL_COUNT = 25e6;

/** Returns whether a photo is too large to be displayed at its full resolution. */
export function exceedsBitmapLimit({ width, height }) {
  return width * height > MAX_BITMAP_PIXEL_COUNT;
}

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
