import { ClipOp } from '@shopify/react-native-skia/lib/module/skia/types';
import { THUMBNAIL_LONG_EDGE } from '../../../constants/limits';
import { FRAME_ASPECT_RATIO } from '../../../domain/alignment';
import { formatShortDate } from '../../../domain/dates';
import { formatWeight } from '../../../domain/measurements';
import { formatSlotName } from '../../../domain/poses';
import { joinDetails } from '../../../domain/text';
import { runInDisposalScope } from '../../graphics/disposal';
import { getContainRect, getImageSize } from '../../graphics/geometry';
import { decodeImageFile } from '../../graphics/imageFiles';
import { decodePhoto } from '../../graphics/photoDecoding';
import { drawImageInRect } from '../../graphics/render';
import { CONTENT_WIDTH, CORNER_RADIUS, drawCard, drawParagraph, SHEET_COLORS } from './drawing';

const CELL_GAP = 44;
const TILE_GAP = 8;
const NAME_HEIGHT = 76;
const CAPTION_HEIGHT = 56;

function getColumnCount(poseCount) {
  if (poseCount > 12) {
    return 4;
  }
  return poseCount > 4 || poseCount === 3 ? 3 : Math.min(poseCount, 2);
}

/** Reads the thumbnail where it is large enough, which saves decoding a full-size photo. */
async function decodeTileImage(services, photo, tileHeight) {
  const { files } = services;
  const thumbnailUri = photo.thumbnailUri && files.getDocumentUri(photo.thumbnailUri);
  if (tileHeight <= THUMBNAIL_LONG_EDGE && thumbnailUri && (await files.hasFile(thumbnailUri))) {
    return decodeImageFile(services, thumbnailUri);
  }
  return decodePhoto(services, files.getDocumentUri(photo.fileUri), tileHeight);
}

function drawPlaceholder(context, text, { x, y, width, height }) {
  const style = { size: 26, weight: 'regular', color: SHEET_COLORS.secondary, isCentered: true };
  drawParagraph(context, text, { ...style, x, y: y + height / 2 - 16, width });
}

async function drawPhoto(services, context, photo, rect) {
  const { canvas } = context;
  try {
    await runInDisposalScope(async (trackResource) => {
      const image = trackResource(await decodeTileImage(services, photo, rect.height));
      canvas.save();
      canvas.clipRRect({ rect, rx: CORNER_RADIUS, ry: CORNER_RADIUS }, ClipOp.Intersect, true);
      drawImageInRect(canvas, image, getContainRect(getImageSize(image), rect));
      canvas.restore();
    });
  } catch (error) {
    // One unreadable image must not block the whole package.
    services.logger.logError(error);
    drawPlaceholder(context, 'Photo missing', rect);
  }
}

async function drawTile(services, context, { report, photo, rect, color }) {
  drawCard(context, rect);
  if (!photo) {
    drawPlaceholder(context, 'No earlier photo', rect);
    return;
  }
  const caption = joinDetails(
    formatShortDate(photo.localDate, report.checkIn.localDate),
    formatWeight(photo.weight, report.units),
  );
  const size = Math.min(34, rect.width / 13);
  drawParagraph(context, caption, {
    x: rect.x,
    y: rect.y + rect.height + 10,
    width: rect.width,
    size,
    color,
  });
  await drawPhoto(services, context, photo, rect);
}

async function drawPose(services, context, { report, pose, rect }) {
  drawParagraph(context, formatSlotName(pose.photo), {
    x: rect.x,
    y: rect.y - 58,
    width: 2 * rect.width,
    size: 38,
  });
  await drawTile(services, context, {
    report,
    photo: pose.previousPhoto,
    rect,
    color: SHEET_COLORS.secondary,
  });
  await drawTile(services, context, {
    report,
    photo: pose.photo,
    rect: { ...rect, x: rect.x + rect.width + TILE_GAP },
    color: SHEET_COLORS.accent,
  });
}

/** Each pose to the right of its previous photo. Awaits reportProgress(fraction) after each pose. */
export function createPoseSection(services, report, reportProgress) {
  const { poses } = report;
  const columnCount = getColumnCount(poses.length);
  const cellWidth = (CONTENT_WIDTH + CELL_GAP) / columnCount;
  const width = Math.floor((cellWidth - CELL_GAP - TILE_GAP) / 2);
  const height = Math.round(width / FRAME_ASPECT_RATIO);
  const cellHeight = NAME_HEIGHT + height + CAPTION_HEIGHT;
  return {
    height: Math.ceil(poses.length / columnCount) * cellHeight,
    async drawSection(context) {
      for (const [index, pose] of poses.entries()) {
        const x = (index % columnCount) * cellWidth;
        const y = Math.floor(index / columnCount) * cellHeight + NAME_HEIGHT;
        await drawPose(services, context, { report, pose, rect: { x, y, width, height } });
        await reportProgress((index + 1) / poses.length);
      }
    },
  };
}
