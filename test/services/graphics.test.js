import { Skia } from '@shopify/react-native-skia';
import { createGraphics } from '../../src/services/graphics';

jest.mock('@expo-google-fonts/montserrat/400Regular/Montserrat_400Regular.ttf', () => '400.ttf');
jest.mock('@expo-google-fonts/montserrat/700Bold/Montserrat_700Bold.ttf', () => '700.ttf');
jest.mock('@shopify/react-native-skia', () => ({
  Skia: {
    Data: { fromBytes: (bytes) => bytes },
    Typeface: { MakeFreeTypeFaceFromData: jest.fn((data) => ({ data })) },
  },
}));
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: (name) => ({ downloadAsync: async () => ({ localUri: `file:///cache/${name}` }) }),
  },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ bytes: async () => `bytes of ${uri}` })),
}));

test('provides the native Skia API', async () => {
  expect(await createGraphics().loadSkia()).toBe(Skia);
});

test.each([
  ['regular', 'bytes of file:///cache/400.ttf'],
  ['bold', 'bytes of file:///cache/700.ttf'],
])('builds the %s typeface from the %s', async (weight, data) => {
  expect(await createGraphics().loadTypeface(weight)).toEqual({ data });
});

test('reuses a loaded typeface', async () => {
  const graphics = createGraphics();
  const typeface = await graphics.loadTypeface('bold');

  expect(await graphics.loadTypeface('bold')).toBe(typeface);
});

test('rejects when Skia cannot parse the font', async () => {
  Skia.Typeface.MakeFreeTypeFaceFromData.mockReturnValueOnce(null);

  await expect(createGraphics().loadTypeface('bold')).rejects.toThrow(
    'Cannot parse the bold typeface',
  );
});
