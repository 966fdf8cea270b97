import boldFont from '@expo-google-fonts/montserrat/700Bold/Montserrat_700Bold.ttf';
import regularFont from '@expo-google-fonts/montserrat/400Regular/Montserrat_400Regular.ttf';
import { Skia } from '@shopify/react-native-skia';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

const FONT_MODULES = { regular: regularFont, bold: boldFont };

async function readTypeface(weight) {
  const asset = await Asset.fromModule(FONT_MODULES[weight]).downloadAsync();
  // Skia.Data.fromURI has no rejection path, so a failed read would never settle.
  const bytes = await new File(asset.localUri).bytes();
  const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(bytes));
  if (!typeface) {
    throw new Error(`Cannot parse the ${weight} typeface at ${asset.localUri}`);
  }
  return typeface;
}

/** Provides the Skia API and the caption typefaces. Callers must not dispose of a typeface. */
export function createGraphics() {
  const typefacesByWeight = {};

  return {
    async loadSkia() {
      return Skia;
    },

    /** weight is 'regular' or 'bold'. */
    async loadTypeface(weight) {
      typefacesByWeight[weight] ??= await readTypeface(weight);
      return typefacesByWeight[weight];
    },
  };
}
