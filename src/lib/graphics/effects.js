import { FilterMode, MipmapMode, TileMode } from '@shopify/react-native-skia/lib/module/skia/types';
import { getImageSize } from './geometry';
import { renderImage } from './render';

function createStretchedShader({ skia, trackResource }, image, { width, height }) {
  const matrix = trackResource(skia.Matrix());
  matrix.scale(width / image.width(), height / image.height());
  const { Clamp } = TileMode;
  return trackResource(
    image.makeShaderOptions(Clamp, Clamp, FilterMode.Linear, MipmapMode.None, matrix),
  );
}

/**
 * Returns the image of size that the SkSL source paints; the caller disposes of it. The source's
 * shader uniforms receive images, each stretched to size, and its float uniforms receive uniforms.
 */
export function renderShader(services, size, { source, images, uniforms = [] }) {
  return renderImage(services, size, ({ canvas, skia, trackResource }) => {
    const effect = skia.RuntimeEffect.Make(source);
    if (!effect) {
      throw new Error(`Cannot compile the shader source: ${source}`);
    }
    trackResource(effect);
    const children = images.map((image) =>
      createStretchedShader({ skia, trackResource }, image, size),
    );
    const paint = trackResource(skia.Paint());
    paint.setShader(trackResource(effect.makeShaderWithChildren(uniforms, children)));
    canvas.drawPaint(paint);
  });
}

/** Returns a copy of image with a Gaussian blur of sigma pixels. The caller disposes of it. */
export function blurImage(services, image, sigma) {
  return renderImage(services, getImageSize(image), ({ canvas, skia, trackResource }) => {
    const paint = trackResource(skia.Paint());
    paint.setImageFilter(trackResource(skia.ImageFilter.MakeBlur(sigma, sigma, TileMode.Clamp)));
    canvas.drawImage(image, 0, 0, paint);
  });
}
