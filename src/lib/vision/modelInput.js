import { FilterMode, MipmapMode } from '@shopify/react-native-skia/lib/module/skia/types';
import { runInDisposalScope } from '../graphics/disposal';
import { BYTES_PER_PIXEL, readPixels } from '../graphics/pixels';
import { renderImage } from '../graphics/render';
import { applyImageToRegionTransform } from './region';

const CHANNEL_COUNT = 3;
const MAX_BYTE = 255;
const TARGET_MEAN_BYTE = 115;
const MAX_GAIN = 8;

function readRegionPixels(services, image, region, { inputSize, tileMode }) {
  function drawRegion({ canvas, skia, trackResource }) {
    const paint = trackResource(skia.Paint());
    paint.setShader(
      trackResource(
        image.makeShaderOptions(tileMode, tileMode, FilterMode.Linear, MipmapMode.Nearest),
      ),
    );
    applyImageToRegionTransform(canvas, region, inputSize);
    canvas.drawPaint(paint);
  }

  const size = { width: inputSize, height: inputSize };
  return runInDisposalScope(async (trackResource) =>
    readPixels(trackResource(await renderImage(services, size, drawRegion))),
  );
}

// The models lose accuracy on dim input. Transparent padding does not count towards the mean.
function getBrightnessGain(pixels) {
  let byteSum = 0;
  let byteCount = 0;
  for (let offset = 0; offset < pixels.length; offset += BYTES_PER_PIXEL) {
    if (pixels[offset + 3] > 0) {
      byteSum += pixels[offset] + pixels[offset + 1] + pixels[offset + 2];
      byteCount += CHANNEL_COUNT;
    }
  }
  if (byteSum === 0) {
    return 1;
  }
  return Math.min(MAX_GAIN, Math.max(1, (TARGET_MEAN_BYTE * byteCount) / byteSum));
}

/**
 * Returns region of image as a float RGB tensor. format is { inputSize, minValue, tileMode }: the
 * values range from minValue to 1, and tileMode fills what lies outside the image.
 */
export async function createInputTensor(services, image, region, format) {
  const pixels = await readRegionPixels(services, image, region, format);
  const gain = getBrightnessGain(pixels);
  const valuesByByte = Float32Array.from(
    { length: MAX_BYTE + 1 },
    (_, byte) => format.minValue + (1 - format.minValue) * Math.min(1, (byte * gain) / MAX_BYTE),
  );

  const tensor = new Float32Array(format.inputSize ** 2 * CHANNEL_COUNT);
  let tensorOffset = 0;
  for (let offset = 0; offset < pixels.length; offset += BYTES_PER_PIXEL) {
    tensor[tensorOffset] = valuesByByte[pixels[offset]];
    tensor[tensorOffset + 1] = valuesByByte[pixels[offset + 1]];
    tensor[tensorOffset + 2] = valuesByByte[pixels[offset + 2]];
    tensorOffset += CHANNEL_COUNT;
  }
  return tensor;
}
