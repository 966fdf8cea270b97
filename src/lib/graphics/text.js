const MISSING_GLYPH_ID = 0;

/** Returns the bundled { regular, bold } typefaces. */
export async function loadTypefaces({ graphics }) {
  return {
    regular: await graphics.loadTypeface('regular'),
    bold: await graphics.loadTypeface('bold'),
  };
}

/** The first argument of each function below is the one that renderImage passes. */
export function createPaint({ skia, track }, color) {
  const paint = track(skia.Paint());
  paint.setColor(skia.Color(color));
  return paint;
}

export function measureText({ skia, track }, text, { typeface, size }) {
  const font = track(skia.Font(typeface, size));
  return font.getGlyphWidths(font.getGlyphIDs(text)).reduce((sum, width) => sum + width, 0);
}

// Skia's drawText has no font fallback, and would draw a box for an emoji.
function removeMissingCharacters({ skia, track }, text, { typeface, size }) {
  const glyphIds = track(skia.Font(typeface, size)).getGlyphIDs(text);
  return [...text].filter((_, index) => glyphIds[index] !== MISSING_GLYPH_ID).join('');
}

/**
 * Draws one line with its baseline at y, in a smaller size if it would exceed maxWidth. Characters
 * that the typeface lacks are omitted.
 */
export function drawText(context, text, { x, y, typeface, size, color, maxWidth }) {
  const line = text && removeMissingCharacters(context, text, { typeface, size });
  if (!line) {
    return;
  }
  const { canvas, skia, track } = context;
  const fittedSize = size * Math.min(1, maxWidth / measureText(context, line, { typeface, size }));
  canvas.drawText(line, x, y, createPaint(context, color), track(skia.Font(typeface, fittedSize)));
}
