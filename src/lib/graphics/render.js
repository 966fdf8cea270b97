import { FilterMode, MipmapMode } from '@shopify/react-native-skia/lib/module/skia/types';
import { runInDisposalScope } from './disposal';

/**
 * Calls drawContent({ canvas, skia, trackResource }) on a transparent offscreen surface and
 * returns the result as an image, which the caller disposes of. drawContent may be asynchronous;
 * the objects that it passes to trackResource are disposed of with the surface.
 */
export async function renderImage({ graphics }, { width, height }, drawContent) {
  const skia = await graphics.loadSkia();
  return runInDisposalScope(async (trackResource) => {
    // A raster surface needs no GPU context, which iOS denies to an app in the background.
    const surface = skia.Surface.Make(width, height);
    if (!surface) {
      throw new Error(`Cannot allocate a ${width}x${height} surface`);
    }
    trackResource(surface);
    await drawContent({ canvas: surface.getCanvas(), skia, trackResource });
    return surface.makeImageSnapshot();
  });
}

/** Draws the whole image into rect, without aliasing when it is scaled down. */
export function drawImageInRect(canvas, image, { x = 0, y = 0, width, height }, paint = null) {
  // The drawImageRect methods use Skia's strict source constraint, which disables mipmaps.
  canvas.save();
  canvas.translate(x, y);
  canvas.scale(width / image.width(), height / image.height());
  canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Nearest, paint);
  canvas.restore();
}

/** Returns a copy of image that is stretched to size. The caller disposes of it. */
export function resizeImage(services, image, size) {
  return renderImage(services, size, ({ canvas }) => drawImageInRect(canvas, image, size));
}
