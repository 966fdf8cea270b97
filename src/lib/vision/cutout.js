import { TileMode } from '@shopify/react-native-skia/lib/module/skia/types';
import { getBackdrop } from '../../constants/backdrops';
import { runInDisposalScope } from '../graphics/disposal';
import { getImageSize } from '../graphics/geometry';
import {
  decodeImageFile,
  decodeScaledImageFile,
  writeJpeg,
  writePng,
} from '../graphics/imageFiles';
import { renderImage } from '../graphics/render';
import { renderCutout } from './matte';
import { findPerson, PHOTO_VIEWS } from './personSearch';
import { refinePose } from './poseRefinement';

export const MAX_CUTOUT_EDGE = 2048;

/**
 * Writes the athlete of the photo at sourceUri to targetUri as a transparent PNG with the photo's
 * aspect ratio. Returns false, and writes nothing, when the photo shows no person.
 * Awaits onProgress(fraction), if given, between its steps.
 */
export function createCutout(services, { sourceUri, targetUri, onProgress }) {
  return runInDisposalScope(async (trackResource) => {
    const image = trackResource(await decodeScaledImageFile(services, sourceUri, MAX_CUTOUT_EDGE));
    await onProgress?.(0.1);
    const estimate = await findPerson(services, image, PHOTO_VIEWS);
    if (!estimate) {
      return false;
    }
    await onProgress?.(0.2);
    const { estimates } = await refinePose(services, image, estimate);
    await onProgress?.(0.3);
    const cutout = await renderCutout(services, image, {
      estimates,
      onProgress: (fraction) => onProgress?.(0.3 + 0.5 * fraction),
    });
    trackResource(cutout);
    await onProgress?.(0.8);
    await writePng(services, cutout, targetUri);
    return true;
  });
}

/** Fills rect with a backdrop. The first argument is the one that renderImage passes. */
export function drawBackdrop(
  { canvas, skia, trackResource },
  backdropId,
  { x = 0, y = 0, width, height },
) {
  const gradient = skia.Shader.MakeLinearGradient(
    skia.Point(x, y),
    skia.Point(x, y + height),
    getBackdrop(backdropId).colors.map((color) => skia.Color(color)),
    null,
    TileMode.Clamp,
  );
  const paint = trackResource(skia.Paint());
  paint.setShader(trackResource(gradient));
  paint.setDither(true);
  canvas.drawRect({ x, y, width, height }, paint);
}

/** Writes the cutout at cutoutUri over a backdrop to targetUri, as an opaque JPEG. */
export function flattenCutout(services, { cutoutUri, backdropId, targetUri }) {
  return runInDisposalScope(async (trackResource) => {
    const cutout = trackResource(await decodeImageFile(services, cutoutUri));
    const size = getImageSize(cutout);
    const flattenedImage = await renderImage(services, size, (context) => {
      drawBackdrop(context, backdropId, size);
      context.canvas.drawImage(cutout, 0, 0);
    });
    await writeJpeg(services, trackResource(flattenedImage), targetUri);
  });
}
