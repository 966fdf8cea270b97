import { getCheckIn } from '../../../src/db/checkInRepository';
import { writeContactSheet } from '../../../src/lib/export/contactSheet';
import { loadSessionReport } from '../../../src/lib/export/sessionReport';
import { buildCheckIn, buildMeasurements, buildShow } from '../../support/builders';
import { readBitmap, writeTestImage } from '../../support/pixels';
import { createTestServices, TODAY } from '../../support/services';

const SHEET_URI = 'file:///cache/sheet.jpg';
const NOTE = 'Sleep was short, and strength is holding on every lift. '.repeat(4).trim();
// Centres of the previous Front, Front, previous Back and Back tiles.
const TILE_CENTER_XS = [340, 900, 1500, 2060];
// Distances from the bottom edge of the sheet.
const TILE_CENTER_OFFSET = 490;
const TILE_TOP_OFFSET = 800;

let bitmap;
let texts;

/** Returns the array that receives the text of every paragraph. */
async function recordTexts({ graphics }) {
  const { ParagraphBuilder, TypefaceFontProvider } = await graphics.loadSkia();
  const builder = ParagraphBuilder.Make({}, TypefaceFontProvider.Make());
  return jest.spyOn(Object.getPrototypeOf(builder), 'addText').mock.calls;
}

/** Returns the pixel as [r, g, b], with each channel rounded to 0 or 1. */
function getTileColor(tileIndex, offset = TILE_CENTER_OFFSET) {
  const pixel = bitmap.getPixel(TILE_CENTER_XS[tileIndex], bitmap.height - offset);
  return pixel.slice(0, 3).map((channel) => Math.round(channel / 255));
}

beforeAll(async () => {
  const services = await createTestServices();
  const show = await buildShow(services);
  const previous = await buildCheckIn(services, { show });
  const current = await buildCheckIn(services, { show, localDate: TODAY, note: NOTE });
  await buildMeasurements(services, { '2027-01-01': 80, [TODAY]: 79.2 });
  for (const metric of ['waist', 'chest', 'hips', 'arms', 'thighs']) {
    await buildMeasurements(services, { [TODAY]: 60 }, { metric, unit: 'cm' });
  }
  const getUri = (photo) => services.files.getDocumentUri(photo.fileUri);
  await writeTestImage(services, getUri(previous.photos[0]), {
    width: 30,
    height: 40,
    color: 'red',
  });
  await writeTestImage(services, getUri(current.photos[0]), {
    width: 30,
    height: 40,
    color: 'lime',
  });
  await writeTestImage(services, getUri(current.photos[1]), {
    width: 40,
    height: 20,
    color: 'blue',
  });
  await services.files.deleteFile(getUri(previous.photos[1]));
  const checkIn = await getCheckIn(services.database, current.id);
  const report = await loadSessionReport(services, checkIn, {
    athleteName: '田中 Alex',
    units: 'metric',
  });
  const textCalls = await recordTexts(services);

  await writeContactSheet(services, { report, uri: SHEET_URI, reportProgress() {} });

  bitmap = await readBitmap(services, SHEET_URI);
  texts = textCalls.flat();
});

test('states the show, weeks out, weight and weekly change', () => {
  expect(texts).toEqual(
    expect.arrayContaining([
      'Spring Classic · Bikini · Apr 2, 2027',
      '12 weeks out',
      '79.2 kg',
      '−0.8 this week',
    ]),
  );
});

test('lays out the whole name as a paragraph, which has font fallback on a phone', () => {
  expect(texts).toContain('田中 Alex');
});

test('paints the glyphs of the name', () => {
  const redValues = Array.from({ length: 600 }, (_, x) => bitmap.getPixel(x, 130)[0]);

  expect(Math.max(...redValues)).toBeGreaterThan(220);
});

test('states every measurement of the week', () => {
  expect(texts).toEqual(expect.arrayContaining(['Waist', 'Chest', 'Hips', 'Arms', 'Thighs']));
});

test('holds a note of several lines in full', () => {
  expect(texts).toContain(`“${NOTE}”`);
});

test('draws each pose to the right of its previous photo', () => {
  expect([getTileColor(0), getTileColor(1)]).toEqual([
    [1, 0, 0],
    [0, 1, 0],
  ]);
});

test('fits a landscape photo instead of stretching it', () => {
  expect([getTileColor(3), getTileColor(3, TILE_TOP_OFFSET)]).toEqual([
    [0, 0, 1],
    [0, 0, 0],
  ]);
});

test('marks a photo whose file is missing', () => {
  expect(texts).toContain('Photo missing');
});
