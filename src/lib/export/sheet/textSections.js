import { formatFullDate } from '../../../domain/dates';
import { formatPrepStage } from '../../../domain/prep';
import { formatShowDetails } from '../../../domain/shows';
import { collapseWhitespace, joinDetails } from '../../../domain/text';
import { createParagraph } from '../../graphics/text';
import { CONTENT_WIDTH, drawCard, drawParagraph, SHEET_COLORS } from './drawing';

const TITLE_HEIGHT = 176;
const BADGE_WIDTH = 600;
const BADGE_HEIGHT = 104;
const BADGE_X = CONTENT_WIDTH - BADGE_WIDTH;
const TITLE_WIDTH = BADGE_X - 40;
const LONG_NAME_LENGTH = 28;
const NOTE_PADDING = 32;
const NOTE_MAX_LINE_COUNT = 8;

function drawTitle(context, { athleteName, checkIn: { show, localDate, localTime } }) {
  const isLongName = athleteName.length > LONG_NAME_LENGTH;
  const title = { x: 0, width: TITLE_WIDTH };
  const badge = { x: BADGE_X, width: BADGE_WIDTH, isCentered: true };
  const caption = { y: 118, size: 36, weight: 'regular', color: SHEET_COLORS.secondary };
  drawParagraph(context, athleteName || 'Check-in', {
    ...title,
    y: isLongName ? 28 : 0,
    size: isLongName ? 52 : 88,
  });
  drawParagraph(context, joinDetails(show.name, formatShowDetails(show)), { ...title, ...caption });

  const badgeRect = { x: BADGE_X, y: 0, width: BADGE_WIDTH, height: BADGE_HEIGHT };
  drawCard(context, badgeRect, SHEET_COLORS.primarySolid, BADGE_HEIGHT / 2);
  drawParagraph(context, formatPrepStage(show, localDate), { ...badge, y: 14, size: 62 });
  drawParagraph(context, `Taken ${formatFullDate(localDate)}, ${localTime}`, {
    ...badge,
    ...caption,
  });
}

export function createTitleSection(report) {
  return { height: TITLE_HEIGHT, drawSection: (context) => drawTitle(context, report) };
}

/** A longer note ends in an ellipsis; the text summary holds all of it. */
export function createNoteSection(textContext, note) {
  const paragraph = createParagraph(textContext, `“${collapseWhitespace(note)}”`, {
    width: CONTENT_WIDTH - 2 * NOTE_PADDING,
    size: 40,
    color: SHEET_COLORS.text,
    weight: 'regular',
    maxLines: NOTE_MAX_LINE_COUNT,
  });
  const height = Math.ceil(paragraph.getHeight()) + 2 * NOTE_PADDING;
  return {
    height,
    drawSection(context) {
      drawCard(context, { x: 0, y: 0, width: CONTENT_WIDTH, height });
      paragraph.paint(context.canvas, NOTE_PADDING, NOTE_PADDING);
    },
  };
}
