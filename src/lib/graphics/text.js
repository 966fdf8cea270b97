const FONT_WEIGHTS = ['regular', 'bold'];

/** The first argument is the one that renderImage passes, or a text context. */
export function createPaint({ skia, trackResource }, color) {
  const paint = trackResource(skia.Paint());
  paint.setColor(skia.Color(color));
  return paint;
}

/** Returns the context that createParagraph needs. */
export async function createTextContext({ graphics }, trackResource) {
  const skia = await graphics.loadSkia();
  const fontProvider = trackResource(skia.TypefaceFontProvider.Make());
  for (const weight of FONT_WEIGHTS) {
    fontProvider.registerFont(await graphics.loadTypeface(weight), weight);
  }
  return { skia, trackResource, fontProvider };
}

/**
 * Lays out text within width. Unlike canvas.drawText, a paragraph shapes every script, and takes the
 * glyphs that the bundled typeface lacks from the phone's fonts.
 */
export function createParagraph(
  { skia, trackResource, fontProvider },
  text,
  { width, size, color, weight = 'bold', maxLines = 1 },
) {
  // The native builder has no dispose method.
  const builder = skia.ParagraphBuilder.Make({ maxLines, ellipsis: '…' }, fontProvider);
  builder.pushStyle({ color: skia.Color(color), fontFamilies: [weight], fontSize: size });
  builder.addText(text);
  const paragraph = trackResource(builder.build());
  paragraph.layout(width);
  return paragraph;
}
