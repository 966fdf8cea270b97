export function getImageSize(image) {
  return { width: image.width(), height: image.height() };
}

/** Returns the largest rectangle with the aspect ratio of size that is centred in the container. */
export function getContainRect(size, { x = 0, y = 0, width, height }) {
  const scale = Math.min(width / size.width, height / size.height);
  return {
    x: x + (width - size.width * scale) / 2,
    y: y + (height - size.height * scale) / 2,
    width: size.width * scale,
    height: size.height * scale,
  };
}

/** Scales size down to whole pixels so that neither edge exceeds maxEdge. It never scales up. */
export function limitSize({ width, height }, maxEdge) {
  const scale = Math.min(1, maxEdge / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
