import { readFileSync } from 'node:fs';
import path from 'node:path';
import { FilterMode, MipmapMode, TileMode } from '@shopify/react-native-skia/lib/module/skia/types';
import { FakeFiles } from '../../dev/FakeFiles';
import { FRAME_ASPECT_RATIO } from '../../src/domain/alignment';
import { runInDisposalScope } from '../../src/lib/graphics/disposal';
import { getImageSize } from '../../src/lib/graphics/geometry';
import { decodeImageFile, writeJpeg, writePng } from '../../src/lib/graphics/imageFiles';
import { BYTES_PER_PIXEL, readPixels } from '../../src/lib/graphics/pixels';
import { renderImage } from '../../src/lib/graphics/render';
import { createNodeGraphics, createNodePoseModels } from './wasmServices';

export function createImageServices() {
  return {
    files: new FakeFiles(),
    graphics: createNodeGraphics(),
    poseModels: createNodePoseModels(),
  };
}

/** Copies dev/samples/<sampleName>.jpg into services.files and returns its URI. */
export async function addSampleImage({ files }, sampleName) {
  const uri = files.getCacheUri(`samples/${sampleName}.jpg`);
  const bytes = readFileSync(path.join(__dirname, `../../dev/samples/${sampleName}.jpg`));
  await files.writeBytes(uri, new Uint8Array(bytes));
  return uri;
}

/** Writes a PNG of one color, with each { x, y, width, height, color } of rects drawn over it. */
export function writeTestImage(services, uri, { width, height, color, rects = [] }) {
  function drawRects({ canvas, skia, trackResource }) {
    const paint = trackResource(skia.Paint());
    canvas.clear(skia.Color(color));
    for (const rect of rects) {
      paint.setColor(skia.Color(rect.color));
      canvas.drawRect(rect, paint);
    }
  }

  return runInDisposalScope(async (trackResource) => {
    const image = trackResource(await renderImage(services, { width, height }, drawRects));
    await writePng(services, image, uri);
  });
}

/** Returns { width, height, pixels, getPixel(x, y) } of the file. A pixel is [r, g, b, a]. */
export function readBitmap(services, uri) {
  return runInDisposalScope(async (trackResource) => {
    const image = trackResource(await decodeImageFile(services, uri));
    const { width, height } = getImageSize(image);
    const pixels = readPixels(image);

    function getPixel(x, y) {
      const offset = (y * width + x) * BYTES_PER_PIXEL;
      return [...pixels.subarray(offset, offset + BYTES_PER_PIXEL)];
    }

    return { width, height, pixels, getPixel };
  });
}

export function readImageSize(services, uri) {
  return runInDisposalScope(async (trackResource) =>
    getImageSize(trackResource(await decodeImageFile(services, uri))),
  );
}

function createBrightnessMatrix(brightness) {
  return [
    [brightness, 0, 0, 0, 0],
    [0, brightness, 0, 0, 0],
    [0, 0, brightness, 0, 0],
    [0, 0, 0, 1, 0],
  ].flat();
}

function drawTransformedImage(
  { canvas, skia, trackResource },
  image,
  { transform, brightness = 1 },
) {
  const { width, height } = getImageSize(image);
  const frameHeight = Math.max(height, width / FRAME_ASPECT_RATIO);
  canvas.translate(width / 2 + transform.dx * frameHeight, height / 2 + transform.dy * frameHeight);
  canvas.rotate((transform.rotate * 180) / Math.PI, 0, 0);
  canvas.scale(transform.scale, transform.scale);
  canvas.translate(-width / 2, -height / 2);

  const paint = trackResource(skia.Paint());
  const { Clamp } = TileMode;
  paint.setShader(
    trackResource(image.makeShaderOptions(Clamp, Clamp, FilterMode.Linear, MipmapMode.None)),
  );
  paint.setColorFilter(
    trackResource(skia.ColorFilter.MakeMatrix(createBrightnessMatrix(brightness))),
  );
  canvas.drawPaint(paint);
}

/**
 * Writes the image at sourceUri as a JPEG of the same size, after an alignment transform and a
 * brightness factor. Edge pixels fill the area that the transform uncovers.
 */
export function writeTransformedImage(services, { sourceUri, targetUri, ...options }) {
  return runInDisposalScope(async (trackResource) => {
    const image = trackResource(await decodeImageFile(services, sourceUri));
    const transformedImage = await renderImage(services, getImageSize(image), (context) =>
      drawTransformedImage(context, image, options),
    );
    await writeJpeg(services, trackResource(transformedImage), targetUri);
  });
}
