/** Draws bitmap centred and cropped to fill { width, height }, and returns the JPEG bytes. */
export async function encodeBitmap(bitmap, { width, height }, quality = 0.9) {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  const scale = Math.max(width / bitmap.width, height / bitmap.height);
  context.imageSmoothingQuality = 'high';
  context.setTransform(scale, 0, 0, scale, width / 2, height / 2);
  context.drawImage(bitmap, -bitmap.width / 2, -bitmap.height / 2);
  bitmap.close();
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return new Uint8Array(await blob.arrayBuffer());
}

export async function fetchBitmap(url) {
  const response = await fetch(url);
  return createImageBitmap(await response.blob());
}
