import { runInDisposalScope } from './disposal';
import { decodeImageFile } from './imageFiles';
import { BYTES_PER_PIXEL, readScaledPixels } from './pixels';

// ITU-R BT.601 luma coefficients, as used by JPEG.
const RED_WEIGHT = 0.299;
const GREEN_WEIGHT = 0.587;
const BLUE_WEIGHT = 0.114;

/** Converts RGBA bytes to one luminance byte per pixel. */
function convertToLuma(pixels) {
  return Uint8Array.from({ length: pixels.length / BYTES_PER_PIXEL }, (_, index) => {
    const offset = index * BYTES_PER_PIXEL;
    return Math.round(
      RED_WEIGHT * pixels[offset] +
        GREEN_WEIGHT * pixels[offset + 1] +
        BLUE_WEIGHT * pixels[offset + 2],
    );
  });
}

/** Divides the image at uri into width x height cells and returns their mean luminance by row. */
export function readLumaGrid(services, uri, { width, height }) {
  return runInDisposalScope(async (trackResource) => {
    const image = trackResource(await decodeImageFile(services, uri));
    return convertToLuma(await readScaledPixels(services, image, { width, height }));
  });
}
