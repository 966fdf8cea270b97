import { memoizeAsync } from './memoizeAsync';

/** Builds the graphics service from a host's createSkia() and readFontBytes(weight). */
export function createWasmGraphics({ createSkia, readFontBytes }) {
  const loadSkia = memoizeAsync(createSkia);

  const loadTypeface = memoizeAsync(async (weight) => {
    const [skia, bytes] = await Promise.all([loadSkia(), readFontBytes(weight)]);
    const typeface = skia.Typeface.MakeFreeTypeFaceFromData(skia.Data.fromBytes(bytes));
    if (!typeface) {
      throw new Error(`Cannot parse the ${weight} typeface`);
    }
    return typeface;
  });

  return { loadSkia, loadTypeface };
}
