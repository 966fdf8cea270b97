import { AlphaType, ColorType } from '@shopify/react-native-skia/lib/module/skia/types';
import { runInDisposalScope } from './disposal';
import { getImageSize } from './geometry';
import { resizeImage } from './render';

export const BYTES_PER_PIXEL = 4;

// The default channel order differs between platforms, so every call names this one.
const PIXEL_FORMAT = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
const SUPERSAMPLING_FACTOR = 4;

/** Returns the unpremultiplied RGBA bytes of image, row by row. */
export function readPixels(image) {
  const { width, height } = getImageSize(image);
  const pixels = image.readPixels(0, 0, { width, height, ...PIXEL_FORMAT });
  if (!pixels) {
    throw new Error(`Cannot read the pixels of a ${width}x${height} image`);
  }
  return pixels;
}

/** Returns the RGBA bytes of image at width x height. Each pixel is the mean of its source area. */
export function readScaledPixels(services, image, { width, height }) {
  return runInDisposalScope(async (trackResource) => {
    // Mipmap sampling is an exact box filter only when the scale is a power of two.
    const supersampledImage = trackResource(
      await resizeImage(services, image, {
        width: width * SUPERSAMPLING_FACTOR,
        height: height * SUPERSAMPLING_FACTOR,
      }),
    );
    return readPixels(
      trackResource(await resizeImage(services, supersampledImage, { width, height })),
    );
  });
}

/** Returns an image of the unpremultiplied RGBA bytes in pixels. The caller disposes of it. */
export async function createImageFromPixels({ graphics }, pixels, { width, height }) {
  const skia = await graphics.loadSkia();
  const data = skia.Data.fromBytes(pixels);
  const imageInfo = { width, height, ...PIXEL_FORMAT };
  const image = skia.Image.MakeImage(imageInfo, data, width * BYTES_PER_PIXEL);
  data.dispose();
  if (!image) {
    throw new Error(`Cannot create a ${width}x${height} image from ${pixels.length} bytes`);
  }
  return image;
}
