import { getFileName } from '../../../src/domain/paths';
import { shareSessionPackage } from '../../../src/lib/export/sessionPackage';
import { buildCheckIn, buildMeasurements, buildSession, buildShow } from '../../support/builders';
import { createTestServices, TODAY } from '../../support/services';
import { listCachedUris } from '../backup/backupDriver';

jest.mock('../../../src/lib/export/contactSheet', () => require('./mockContactSheet'));

let services;
let show;
let checkIn;

/** Returns what the share sheet received, with the `names` of its files. */
async function sharePackage(options) {
  await shareSessionPackage(services, {
    checkInId: checkIn.id,
    settings: { athleteName: 'Alex', units: 'metric' },
    reportProgress() {},
    ...options,
  });
  const share = services.sharing.shares.at(-1);
  return { ...share, names: share.files.map((file) => file.name) };
}

function getPhotoUri(photoIndex) {
  return services.files.getDocumentUri(checkIn.photos[photoIndex].fileUri);
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  services = await createTestServices();
  show = await buildShow(services);
  checkIn = await buildCheckIn(services, { show, localDate: TODAY, note: 'Slept well' });
});

test('the files are named by date, time, calling order and pose', async () => {
  expect((await sharePackage()).names).toEqual([
    '2027-01-08_0712_00-contact-sheet.jpg',
    '2027-01-08_0712_01-front.jpg',
    '2027-01-08_0712_02-back.jpg',
    '2027-01-08_0712_summary.txt',
  ]);
});

test('the summary states the week as of the date of the check-in', async () => {
  await buildMeasurements(services, { '2027-01-01': 80, [TODAY]: 79.2, '2027-01-09': 70 });
  await buildMeasurements(services, { '2027-01-06': 64 }, { metric: 'waist', unit: 'cm' });
  await buildMeasurements(services, { '2027-01-01': 90 }, { metric: 'hips', unit: 'cm' });

  const { message } = await sharePackage();

  expect(message.split('\n\n')).toEqual([
    'Alex · 12 weeks out\nJan 8, 2027, 07:12\nSpring Classic · Bikini · Apr 2, 2027',
    'Measurements (weekly change)\nWeight: 79.2 kg (−0.8)\nWaist (Jan 6): 64.0 cm (—)',
    'Latest weigh-ins\nFri, Jan 8: 79.2 kg\nFri, Jan 1: 80.0 kg',
    'Note\nSlept well\n',
  ]);
});

test('the summary converts to the units of the athlete', async () => {
  await buildMeasurements(services, { [TODAY]: 80 });

  const { message } = await sharePackage({ settings: { athleteName: '', units: 'imperial' } });

  expect(message).toContain('Weight: 176.4 lb');
});

test('a show and a pose with path characters give safe file names', async () => {
  for (const table of ['shows', 'poseTemplates']) {
    await services.database.runStatement(`UPDATE ${table} SET name = ?`, ['../A/B: "C"?']);
  }

  const { names } = await sharePackage();

  expect(names.slice(1, 3)).toEqual([
    '2027-01-08_0712_01-a-b-c.jpg',
    '2027-01-08_0712_02-a-b-c.jpg',
  ]);
});

test('two check-ins of the same minute share no file name', async () => {
  const otherCheckIn = await buildCheckIn(services, { show, localDate: TODAY });

  const { names } = await sharePackage();
  const { names: otherNames } = await sharePackage({ checkInId: otherCheckIn.id });

  expect(new Set([...names, ...otherNames]).size).toBe(8);
});

test('each photo is the output of encodeJpeg, which holds no metadata', async () => {
  jest.spyOn(services.images, 'encodeJpeg').mockImplementation(async (sourceUri) => {
    const uri = services.files.getCacheUri(getFileName(sourceUri));
    await services.files.writeBytes(uri, Uint8Array.of(7));
    return { uri };
  });

  const { files } = await sharePackage();

  expect(files.slice(1, 3).map(({ bytes }) => [...bytes])).toEqual([[7], [7]]);
});

test('large photos are reduced until the package is under 15 MB', async () => {
  checkIn = await buildCheckIn(services, { show, poseIds: Array(12).fill('front') });
  jest
    .spyOn(services.images, 'encodeJpeg')
    .mockImplementation(async (sourceUri, { maxLongEdge }) => {
      const uri = services.files.getCacheUri(getFileName(sourceUri));
      await services.files.writeBytes(uri, new Uint8Array(maxLongEdge ** 2 / 2));
      return { uri };
    });

  const { files } = await sharePackage();

  expect(files).toHaveLength(14);
  expect(files.reduce((sum, { bytes }) => sum + bytes.length, 0)).toBeLessThan(15e6);
});

test.each([
  ['missing', (uri) => services.files.deleteFile(uri)],
  ['empty', (uri) => services.files.writeText(uri, '')],
])('a photo whose file is %s is left out and reported', async (_description, alterFile) => {
  await alterFile(getPhotoUri(0));
  const onMissingPhotos = jest.fn();

  const { message, names } = await sharePackage({ onMissingPhotos });

  expect(names.slice(1, -1)).toEqual(['2027-01-08_0712_02-back.jpg']);
  expect(message).toContain('Photos that couldn’t be read\nFront\n');
  expect(onMissingPhotos).toHaveBeenCalledWith(1);
});

test('an unsaved session is not shared', async () => {
  const checkInId = await buildSession(services, { show, poseCount: 1 });

  await expect(sharePackage({ checkInId })).rejects.toThrow('has status inProgress');
});

test('the files outlive the share sheet, because a mail app can read them later', async () => {
  await sharePackage();

  expect(listCachedUris(services)).toHaveLength(4);
});

test('the files are deleted after ten minutes', async () => {
  await sharePackage();

  await jest.advanceTimersByTimeAsync(10 * 60 * 1000);

  expect(listCachedUris(services)).toEqual([]);
});
