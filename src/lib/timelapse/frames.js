import { FilterMode, MipmapMode, TileMode } from '@shopify/react-native-skia/lib/module/skia/types';
import { TIMELAPSE_SIZE } from '../../constants/limits';
import { THEMES } from '../../constants/theme';
import { formatWeight } from '../../domain/measurements';
import { formatPrepStage } from '../../domain/prep';
import { joinDetails } from '../../domain/text';
import { runInDisposalScope } from '../graphics/disposal';
import { getContainRect, getImageSize } from '../graphics/geometry';
import { decodeImageFile, writeJpeg } from '../graphics/imageFiles';
import { decodePhoto } from '../graphics/photoDecoding';
import { drawImageInRect, renderImage } from '../graphics/render';
import { createPaint, createParagraph, createTextContext } from '../graphics/text';
import { ensureCutout } from '../library/derivedFiles';
import { loadLandmarks } from '../library/landmarks';
import { drawBackdrop } from '../vision/cutout';

const { colors } = THEMES.photo;

// Larger than the frame, because alignment can enlarge the photo.
const SOURCE_LONG_EDGE = 1920;
const MIN_FILLED_FRACTION = 0.98;
const CAPTION = { margin: 36, padding: 24, height: 80, radius: 20, size: 40 };

/** Returns the photo's landmarks, or null when it shows no person or detection fails. */
export async function findLandmarks(services, photo) {
  try {
    return await loadLandmarks(services, photo);
  } catch (error) {
    services.logger.logError(error);
    return null;
  }
}

/** Returns the path of the photo's cutout, or null when it shows no person or the cutout fails. */
export async function findCutout(services, photo, { signal, onProgress } = {}) {
  try {
    return await ensureCutout(services, { photoId: photo.id, onProgress });
  } catch (error) {
    if (signal?.aborted) {
      throw error;
    }
    services.logger.logError(error);
    return null;
  }
}

/** Returns { photo, landmarks, cutoutPath }. Both results are stored, so the export reuses them. */
export async function preparePreviewFrame(services, { photo, isAligned, hasCutout }) {
  return {
    photo,
    landmarks: isAligned ? await findLandmarks(services, photo) : null,
    cutoutPath: hasCutout ? await findCutout(services, photo) : null,
  };
}

export function formatFrameCaption({ show, localDate, weight }, units) {
  return joinDetails(formatPrepStage(show, localDate), formatWeight(weight, units));
}

/** Fills the canvas with image at rect, repeating its edge pixels outside rect. */
function drawExtendedImage({ canvas, skia, trackResource }, image, rect) {
  const { Clamp } = TileMode;
  const paint = trackResource(skia.Paint());
  paint.setShader(
    trackResource(image.makeShaderOptions(Clamp, Clamp, FilterMode.Linear, MipmapMode.Nearest)),
  );
  canvas.translate(rect.x, rect.y);
  canvas.scale(rect.width / image.width(), rect.height / image.height());
  canvas.drawPaint(paint);
}

function drawTransformedImage(context, image, { transform: { scale, rotate, dx, dy }, isCutout }) {
  const { canvas } = context;
  const { width, height } = TIMELAPSE_SIZE;
  const rect = getContainRect(getImageSize(image), {
    x: -width / 2,
    y: -height / 2,
    width,
    height,
  });
  const fillsFrame = (rect.width * rect.height) / (width * height) > MIN_FILLED_FRACTION;
  canvas.save();
  canvas.translate(width / 2 + dx * height, height / 2 + dy * height);
  canvas.rotate((rotate * 180) / Math.PI, 0, 0);
  canvas.scale(scale, scale);
  // The edges that alignment uncovers would otherwise flicker black from frame to frame.
  if (fillsFrame && !isCutout) {
    drawExtendedImage(context, image, rect);
  } else {
    drawImageInRect(canvas, image, rect);
  }
  canvas.restore();
}

async function drawCaption(services, context, caption) {
  const { margin, padding, height, radius, size } = CAPTION;
  const textContext = await createTextContext(services, context.trackResource);
  const paragraph = createParagraph(textContext, caption, {
    width: TIMELAPSE_SIZE.width,
    size,
    color: colors.white,
  });
  const rect = {
    x: margin,
    y: TIMELAPSE_SIZE.height - margin - height,
    width: paragraph.getLongestLine() + 2 * padding,
    height,
  };
  context.canvas.drawRRect({ rect, rx: radius, ry: radius }, createPaint(context, colors.photoTag));
  paragraph.paint(context.canvas, rect.x + padding, rect.y + (height - paragraph.getHeight()) / 2);
}

/** Writes the photo, or the cutout at cutoutPath, to uri as an opaque JPEG of TIMELAPSE_SIZE. */
export function writeFrame(
  services,
  { photo, transform, cutoutPath },
  { backdropId, caption, uri },
) {
  const { files } = services;
  return runInDisposalScope(async (trackResource) => {
    const image = trackResource(
      cutoutPath
        ? await decodeImageFile(services, files.getDocumentUri(cutoutPath))
        : await decodePhoto(services, files.getDocumentUri(photo.fileUri), SOURCE_LONG_EDGE),
    );
    const frameImage = await renderImage(services, TIMELAPSE_SIZE, async (context) => {
      if (cutoutPath) {
        drawBackdrop(context, backdropId, TIMELAPSE_SIZE);
      } else {
        context.canvas.clear(context.skia.Color(colors.background));
      }
      drawTransformedImage(context, image, { transform, isCutout: Boolean(cutoutPath) });
      if (caption) {
        await drawCaption(services, context, caption);
      }
    });
    await writeJpeg(services, trackResource(frameImage), uri);
  });
}
