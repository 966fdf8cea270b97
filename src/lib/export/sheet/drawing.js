import { THEMES } from '../../../constants/theme';
import { createPaint, createParagraph } from '../../graphics/text';

// All lengths of the contact sheet are in pixels.
export const SHEET_WIDTH = 2400;
export const MARGIN = 64;
export const CONTENT_WIDTH = SHEET_WIDTH - 2 * MARGIN;
export const CORNER_RADIUS = 20;
export const SHEET_COLORS = THEMES.dark.colors;

/** Draws text with its top edge at y. Takes the other options of createParagraph. */
export function drawParagraph(context, text, { x, y, isCentered = false, ...options }) {
  const paragraph = createParagraph(context, text, { color: SHEET_COLORS.text, ...options });
  const offset = isCentered ? (options.width - paragraph.getLongestLine()) / 2 : 0;
  paragraph.paint(context.canvas, x + offset, y);
}

export function drawCard(context, rect, color = SHEET_COLORS.surface, radius = CORNER_RADIUS) {
  context.canvas.drawRRect({ rect, rx: radius, ry: radius }, createPaint(context, color));
}
