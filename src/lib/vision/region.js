// A region is the square of an image that a model sees: { center, size, angle, isMirrored }, in
// pixels and clockwise radians. Region coordinates range from 0 to 1 across that square.

const DEGREES_PER_RADIAN = 180 / Math.PI;

// The models were trained on squares 1.25 times the diameter of the circle around the body.
const SIZE_PER_BODY_RADIUS = 2.5;

export function createRegion(center, size) {
  return { center, size, angle: 0, isMirrored: false };
}

/** Returns the region of a body from its centre and a point on the circle around it. */
export function createBodyRegion(center, circlePoint) {
  const radius = Math.hypot(circlePoint.x - center.x, circlePoint.y - center.y);
  return createRegion(center, SIZE_PER_BODY_RADIUS * radius);
}

/** Converts a point from region coordinates to image pixels. */
export function convertToImagePoint({ center, size, angle, isMirrored }, point) {
  const x = (point.x - 0.5) * (isMirrored ? -size : size);
  const y = (point.y - 0.5) * size;
  return {
    x: center.x + x * Math.cos(angle) - y * Math.sin(angle),
    y: center.y + x * Math.sin(angle) + y * Math.cos(angle),
  };
}

/** Transforms a square canvas of canvasSize pixels so that the image's region fills it. */
export function applyImageToRegionTransform(canvas, region, canvasSize) {
  const scale = canvasSize / region.size;
  canvas.translate(canvasSize / 2, canvasSize / 2);
  canvas.scale(region.isMirrored ? -scale : scale, scale);
  canvas.rotate(-region.angle * DEGREES_PER_RADIAN, 0, 0);
  canvas.translate(-region.center.x, -region.center.y);
}

/** Transforms a canvas in image pixels so that the unit square covers region. */
export function applyRegionToImageTransform(canvas, region) {
  canvas.translate(region.center.x, region.center.y);
  canvas.rotate(region.angle * DEGREES_PER_RADIAN, 0, 0);
  canvas.scale(region.isMirrored ? -region.size : region.size, region.size);
  canvas.translate(-0.5, -0.5);
}
