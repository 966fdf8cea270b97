import { runInDisposalScope } from '../graphics/disposal';
import { blurImage, renderShader } from '../graphics/effects';
import { getImageSize } from '../graphics/geometry';
import { BYTES_PER_PIXEL, createImageFromPixels } from '../graphics/pixels';
import { drawImageInRect, renderImage, resizeImage } from '../graphics/render';
import { MASK_SIZE } from './landmarker';
import { CERTAIN_PIXELS_SHADER, CUTOUT_SHADER, MATTE_SHADER, MAX_LOGIT } from './matteShaders';
import { applyRegionToImageTransform } from './region';
import { getSilhouetteBounds } from './silhouette';

// A cell is one pixel of the model's mask, about 1/200 of body height.
const MATTE_PIXELS_PER_CELL = 3;
const CROP_MARGIN_CELLS = 12;
const COLOR_BLUR_CELLS = 2.5;
const EDGE_BLUR_CELLS = 0.6;
const MAX_BYTE = 255;

function createLogitImage(services, maskLogits) {
  const pixels = new Uint8ClampedArray(maskLogits.length * BYTES_PER_PIXEL);
  maskLogits.forEach((logit, index) => {
    pixels[index * BYTES_PER_PIXEL] = (MAX_BYTE * (logit / MAX_LOGIT + 1)) / 2;
    pixels[index * BYTES_PER_PIXEL + 3] = MAX_BYTE;
  });
  const size = { width: MASK_SIZE, height: MASK_SIZE };
  return createImageFromPixels(services, new Uint8Array(pixels.buffer), size);
}

// Returns the mean of the estimates' masks over cropRect of the photo, at size.
function renderMeanMask(services, estimates, cropRect, size) {
  return renderImage(services, size, async ({ canvas, skia, trackResource }) => {
    const paint = trackResource(skia.Paint());
    canvas.scale(size.width / cropRect.width, size.height / cropRect.height);
    canvas.translate(-cropRect.x, -cropRect.y);
    for (const [index, { maskLogits, region }] of estimates.entries()) {
      const logitImage = trackResource(await createLogitImage(services, maskLogits));
      // Drawing layer n at opacity 1 / n keeps a running mean.
      paint.setAlphaf(1 / (index + 1));
      canvas.save();
      applyRegionToImageTransform(canvas, region);
      drawImageInRect(canvas, logitImage, { width: 1, height: 1 }, paint);
      canvas.restore();
    }
  });
}

// Returns the mean colour around each pixel of the person (side = 1) or of the room (side = -1).
function renderLocalColors(services, { photo, mask, side }) {
  return runInDisposalScope(async (trackResource) => {
    const certainPixels = await renderShader(services, getImageSize(mask), {
      source: CERTAIN_PIXELS_SHADER,
      images: [photo, mask],
      uniforms: [side],
    });
    return blurImage(
      services,
      trackResource(certainPixels),
      COLOR_BLUR_CELLS * MATTE_PIXELS_PER_CELL,
    );
  });
}

// Returns fullPhoto with the room removed. mask covers the same area at the matte's resolution.
function applyMask(services, { fullPhoto, mask, onProgress }) {
  return runInDisposalScope(async (trackResource) => {
    const size = getImageSize(mask);
    const photo = trackResource(await resizeImage(services, fullPhoto, size));
    const personColors = trackResource(await renderLocalColors(services, { photo, mask, side: 1 }));
    await onProgress(0.2);
    const roomColors = trackResource(await renderLocalColors(services, { photo, mask, side: -1 }));
    await onProgress(0.4);
    const rawMatte = await renderShader(services, size, {
      source: MATTE_SHADER,
      images: [photo, mask, personColors, roomColors],
    });
    const matte = trackResource(
      await blurImage(services, trackResource(rawMatte), EDGE_BLUR_CELLS * MATTE_PIXELS_PER_CELL),
    );
    await onProgress(0.6);
    return renderShader(services, getImageSize(fullPhoto), {
      source: CUTOUT_SHADER,
      images: [fullPhoto, matte, personColors],
    });
  });
}

function getCropRect(image, bounds, margin) {
  const x = Math.max(0, Math.floor(bounds.left - margin));
  const y = Math.max(0, Math.floor(bounds.top - margin));
  return {
    x,
    y,
    width: Math.min(image.width(), Math.ceil(bounds.right + margin)) - x,
    height: Math.min(image.height(), Math.ceil(bounds.bottom + margin)) - y,
  };
}

/**
 * Returns a copy of image that is transparent outside the person. The caller disposes of it.
 * Awaits onProgress(fraction) between the shader passes, each of which blocks the thread.
 */
export function renderCutout(services, image, { estimates, onProgress }) {
  const cellSize = estimates[0].region.size / MASK_SIZE;
  // The shaders run on the CPU, so they see only the part of the photo around the person.
  const bounds = getSilhouetteBounds(estimates);
  const cropRect = getCropRect(image, bounds, CROP_MARGIN_CELLS * cellSize);
  const matteScale = MATTE_PIXELS_PER_CELL / cellSize;
  const matteSize = {
    width: Math.ceil(cropRect.width * matteScale),
    height: Math.ceil(cropRect.height * matteScale),
  };

  return renderImage(services, getImageSize(image), async ({ canvas, trackResource }) => {
    const croppedPhoto = await renderImage(services, cropRect, (context) =>
      context.canvas.drawImage(image, -cropRect.x, -cropRect.y),
    );
    trackResource(croppedPhoto);
    const mask = trackResource(await renderMeanMask(services, estimates, cropRect, matteSize));
    const person = trackResource(
      await applyMask(services, { fullPhoto: croppedPhoto, mask, onProgress }),
    );
    canvas.drawImage(person, cropRect.x, cropRect.y);
  });
}
