import { THEMES } from '../../constants/theme';
import { formatFullDate, formatShortDate } from '../../domain/dates';
import { formatChange, formatValue, formatWeight } from '../../domain/measurements';
import { formatSlotName } from '../../domain/poses';
import { formatMeasurementName, formatReportTitle } from '../../domain/sessionSummary';
import { formatShowDetails } from '../../domain/shows';
import { collapseWhitespace, joinDetails } from '../../domain/text';
import { runInDisposalScope } from '../graphics/disposal';
import { getContainRect, getImageSize } from '../graphics/geometry';
import { writeJpeg } from '../graphics/imageFiles';
import { decodePhoto } from '../graphics/photoDecoding';
import { drawImageInRect, renderImage } from '../graphics/render';
import { createPaint, drawText, loadTypefaces } from '../graphics/text';

const { colors } = THEMES.dark;

// All lengths are in pixels.
const MARGIN = 48;
const TILE = { width: 360, height: 480 };
const TILE_GAP = 8;
const CELL = { width: 2 * TILE.width + TILE_GAP, height: TILE.height + 140 };
const TITLE_HEIGHT = 200;
const STATISTICS_HEIGHT = 170;
const STATISTIC_WIDTH = 300;
const NOTE_HEIGHT = 56;
const NOTE_MAX_LENGTH = 110;
const JPEG_QUALITY = 85;

function getLayout({ poses, measurements, checkIn }) {
  const columnCount = poses.length > 4 ? 3 : 2;
  const noteY = TITLE_HEIGHT + (measurements.length > 0 ? STATISTICS_HEIGHT : 0);
  const gridY = noteY + (checkIn.note ? NOTE_HEIGHT : 0);
  return {
    columnCount,
    noteY,
    gridY,
    width: MARGIN + columnCount * (CELL.width + MARGIN),
    height: gridY + Math.ceil(poses.length / columnCount) * CELL.height,
  };
}

function formatNoteExcerpt(note) {
  const characters = [...collapseWhitespace(note)];
  return (
    characters.slice(0, NOTE_MAX_LENGTH).join('') + (characters.length > NOTE_MAX_LENGTH ? '…' : '')
  );
}

function drawHeader(context, report, layout) {
  const { regular, bold } = context.typefaces;
  const { checkIn, measurements } = report;
  const line = { x: MARGIN, maxWidth: layout.width - 2 * MARGIN };
  const subtitle = joinDetails(
    formatFullDate(checkIn.localDate),
    `${checkIn.show.name} (${formatShowDetails(checkIn.show)})`,
  );
  drawText(context, formatReportTitle(report), {
    ...line,
    y: 104,
    typeface: bold,
    size: 64,
    color: colors.text,
  });
  drawText(context, subtitle, {
    ...line,
    y: 156,
    typeface: regular,
    size: 30,
    color: colors.secondary,
  });

  measurements.slice(0, Math.floor(line.maxWidth / STATISTIC_WIDTH)).forEach((entry, index) => {
    const column = {
      x: MARGIN + index * STATISTIC_WIDTH,
      maxWidth: STATISTIC_WIDTH - 24,
      typeface: bold,
    };
    drawText(context, formatMeasurementName(report, entry), {
      ...column,
      y: TITLE_HEIGHT + 30,
      size: 26,
      color: colors.secondary,
    });
    drawText(context, `${formatValue(entry.value)} ${entry.unit}`, {
      ...column,
      y: TITLE_HEIGHT + 90,
      size: 54,
      color: colors.text,
    });
    drawText(context, `${formatChange(entry.weeklyChange)} this week`, {
      ...column,
      y: TITLE_HEIGHT + 132,
      size: 28,
      color: colors.accent,
    });
  });

  if (checkIn.note) {
    drawText(context, `“${formatNoteExcerpt(checkIn.note)}”`, {
      ...line,
      y: layout.noteY + 24,
      typeface: regular,
      size: 30,
      color: colors.text,
    });
  }
}

async function drawTile(services, context, { report, photo, x, y, color }) {
  const rect = { x, y, ...TILE };
  const caption = photo
    ? joinDetails(
        formatShortDate(photo.localDate, report.checkIn.localDate),
        formatWeight(photo.weight, report.units),
      )
    : 'No earlier photo';
  context.canvas.drawRect(rect, createPaint(context, colors.surface));
  drawText(context, caption, {
    x,
    y: y + TILE.height + 36,
    maxWidth: TILE.width,
    typeface: context.typefaces.bold,
    size: 24,
    color,
  });
  if (photo) {
    await runInDisposalScope(async (track) => {
      const image = track(
        await decodePhoto(
          services,
          services.files.getDocumentUri(photo.thumbnailUri ?? photo.fileUri),
          TILE.height,
        ),
      );
      drawImageInRect(context.canvas, image, getContainRect(getImageSize(image), rect));
    });
  }
}

async function drawPoses(services, context, report, { columnCount, gridY }) {
  for (const [index, { photo, previousPhoto }] of report.poses.entries()) {
    const x = MARGIN + (index % columnCount) * (CELL.width + MARGIN);
    const y = gridY + Math.floor(index / columnCount) * CELL.height + 56;
    drawText(context, formatSlotName(photo), {
      x,
      y: y - 18,
      maxWidth: CELL.width,
      typeface: context.typefaces.bold,
      size: 32,
      color: colors.text,
    });
    // An unreadable image leaves its tile empty instead of blocking the whole package.
    await drawTile(services, context, {
      report,
      photo: previousPhoto,
      x,
      y,
      color: colors.secondary,
    }).catch(services.logger.logError);
    await drawTile(services, context, {
      report,
      photo,
      x: x + TILE.width + TILE_GAP,
      y,
      color: colors.accent,
    }).catch(services.logger.logError);
  }
}

/** Writes a JPEG with the week's numbers, and each pose to the right of its previous photo. */
export async function writeContactSheet(services, report, uri) {
  const typefaces = await loadTypefaces(services);
  const layout = getLayout(report);
  await runInDisposalScope(async (track) => {
    const image = await renderImage(services, layout, async (renderContext) => {
      const context = { ...renderContext, typefaces };
      context.canvas.clear(context.skia.Color(colors.background));
      drawHeader(context, report, layout);
      await drawPoses(services, context, report, layout);
    });
    await writeJpeg(services, track(image), uri, JPEG_QUALITY);
  });
}
