import { readFileSync } from 'node:fs';
import path from 'node:path';
import { FakeFiles } from '../../dev/FakeFiles';
import { runInDisposalScope } from '../../src/lib/graphics/disposal';
import { getImageSize } from '../../src/lib/graphics/geometry';
import { decodeImageFile, writePng } from '../../src/lib/graphics/imageFiles';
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
  function drawRects({ canvas, skia, track }) {
    const paint = track(skia.Paint());
    canvas.clear(skia.Color(color));
    for (const rect of rects) {
      paint.setColor(skia.Color(rect.color));
      canvas.drawRect(rect, paint);
    }
  }

  return runInDisposalScope(async (track) => {
    const image = track(await renderImage(services, { width, height }, drawRects));
    await writePng(services, image, uri);
  });
}

/** Returns { width, height, pixels, getPixel(x, y) } of the file. A pixel is [r, g, b, a]. */
export function readBitmap(services, uri) {
  return runInDisposalScope(async (track) => {
    const image = track(await decodeImageFile(services, uri));
    const { width, height } = getImageSize(image);
    const pixels = readPixels(image);

    function getPixel(x, y) {
      const offset = (y * width + x) * BYTES_PER_PIXEL;
      return [...pixels.subarray(offset, offset + BYTES_PER_PIXEL)];
    }

    return { width, height, pixels, getPixel };
  });
}
