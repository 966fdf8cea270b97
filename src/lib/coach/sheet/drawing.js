import { THEMES } from '../../../constants/theme';
import { createPaint, loadTypefaces } from '../../graphics/text';

// All lengths of the contact sheet are in pixels.
export const SHEET_WIDTH = 2400;
export const MARGIN = 64;
export const CONTENT_WIDTH = SHEET_WIDTH - 2 * MARGIN;
export const CORNER_RADIUS = 20;
export const SHEET_COLORS = THEMES.dark.colors;

/** Returns the context that createParagraph needs. The draw functions also need its `canvas`. */
export async function createTextContext(services, track) {
  const skia = await services.graphics.loadSkia();
  const fontProvider = track(skia.TypefaceFontProvider.Make());
  for (const [weight, typeface] of Object.entries(await loadTypefaces(services))) {
    fontProvider.registerFont(typeface, weight);
  }
  return { skia, track, fontProvider };
}

/**
 * Lays out text within width. Unlike canvas.drawText, a paragraph shapes every script, and takes the
 * glyphs that the bundled typeface lacks from the phone's fonts.
 */
export function createParagraph(
  { skia, track, fontProvider },
  text,
  { width, size, color = SHEET_COLORS.text, weight = 'bold', maxLines = 1 },
) {
  // The native builder has no dispose method.
  const builder = skia.ParagraphBuilder.Make({ maxLines, ellipsis: '…' }, fontProvider);
  builder.pushStyle({ color: skia.Color(color), fontFamilies: [weight], fontSize: size });
  builder.addText(text);
  const paragraph = track(builder.build());
  paragraph.layout(width);
  return paragraph;
}

/** Draws text with its top edge at y. Takes the other options of createParagraph. */
export function drawParagraph(context, text, { x, y, isCentered = false, ...options }) {
  const paragraph = createParagraph(context, text, options);
  const offset = isCentered ? (options.width - paragraph.getLongestLine()) / 2 : 0;
  paragraph.paint(context.canvas, x + offset, y);
}

export function drawCard(context, rect, color = SHEET_COLORS.surface, radius = CORNER_RADIUS) {
  context.canvas.drawRRect({ rect, rx: radius, ry: radius }, createPaint(context, color));
}
