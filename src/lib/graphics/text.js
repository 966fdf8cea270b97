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

/** Draws one line with its baseline at y, in a smaller size if it would exceed maxWidth. */
export function drawText(context, text, { x, y, typeface, size, color, maxWidth }) {
  if (!text) {
    return;
  }
  const { canvas, skia, track } = context;
  const fittedSize = size * Math.min(1, maxWidth / measureText(context, text, { typeface, size }));
  canvas.drawText(text, x, y, createPaint(context, color), track(skia.Font(typeface, fittedSize)));
}
