import {
  composeTransforms,
  fitAlignment,
  FRAME_ASPECT_RATIO,
  getBodyBounds,
  getPointBounds,
  IDENTITY_TRANSFORM,
} from '../../domain/alignment';
import { clampNumber } from '../../domain/numbers';

// Fractions of body height. The bottom margin keeps the feet above the caption.
const BODY_MARGINS = { top: 0.06, side: 0.04, bottom: 0.11 };
const MAX_CROP_SCALE = 1.5;

/** Returns each photo's transform onto one reference, or null where it does not fit. */
function alignPhotos(photos) {
  const candidates = photos.filter((photo) => photo.landmarks);
  // One unusual stance must not leave every other photo unaligned, so three references are tried.
  const references = [0, Math.floor(candidates.length / 2), -1]
    .map((index) => candidates.at(index))
    .filter(Boolean);
  let bestAlignments = photos.map(() => null);
  for (const reference of references) {
    const alignments = photos.map((photo) => fitAlignment(reference, photo));
    if (alignments.filter(Boolean).length > bestAlignments.filter(Boolean).length) {
      bestAlignments = alignments;
    }
  }
  return bestAlignments;
}

/** Returns two opposite corners of the athlete with BODY_MARGINS, as far as the photo extends. */
function getPaddedCorners(photo, alignment) {
  const { bounds } = photo.landmarks;
  const bodyHeight = bounds.bottom - bounds.top;
  const sideMargin = (BODY_MARGINS.side * bodyHeight * photo.height) / photo.width;
  const paddedBounds = {
    left: bounds.left - sideMargin,
    top: bounds.top - BODY_MARGINS.top * bodyHeight,
    right: bounds.right + sideMargin,
    bottom: bounds.bottom + BODY_MARGINS.bottom * bodyHeight,
  };
  const paddedPhoto = { ...photo, landmarks: { bounds: paddedBounds } };
  const { left, top, right, bottom } = getBodyBounds(paddedPhoto, alignment);
  return [
    { x: left, y: top },
    { x: right, y: bottom },
  ];
}

/**
 * Returns the offset on one axis that keeps start to end in the frame. Within that limit it keeps
 * the reference photo's edges out of the frame, and within both it centres the range.
 */
function getCropOffset({ start, end, scale, frameLength }) {
  const overhang = (Math.max(0, scale - 1) * frameLength) / 2;
  const preferredOffset = clampNumber((-scale * (start + end)) / 2, -overhang, overhang);
  return clampNumber(
    preferredOffset,
    -frameLength / 2 - scale * start,
    frameLength / 2 - scale * end,
  );
}

/** Zooming in on bounds hides the edges that alignment uncovers. */
function getCropTransform({ left, top, right, bottom }) {
  const scale = Math.min(FRAME_ASPECT_RATIO / (right - left), 1 / (bottom - top), MAX_CROP_SCALE);
  return {
    scale,
    rotate: 0,
    dx: getCropOffset({ start: left, end: right, scale, frameLength: FRAME_ASPECT_RATIO }),
    dy: getCropOffset({ start: top, end: bottom, scale, frameLength: 1 }),
  };
}

/**
 * Returns a transform for each { width, height, landmarks } photo. They align the athlete under one
 * zoom that crops the athlete in no frame. A photo that cannot be aligned is shown whole.
 */
export function getFrameTransforms(photos) {
  const alignments = alignPhotos(photos);
  const corners = photos.flatMap((photo, index) =>
    alignments[index] ? getPaddedCorners(photo, alignments[index]) : [],
  );
  if (corners.length === 0) {
    return photos.map(() => IDENTITY_TRANSFORM);
  }
  const cropTransform = getCropTransform(getPointBounds(corners));
  return alignments.map((alignment) =>
    alignment ? composeTransforms(alignment, cropTransform) : IDENTITY_TRANSFORM,
  );
}
