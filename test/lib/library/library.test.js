import { listMeasurementsOnDate } from '../../../src/db/measurementRepository';
import { updatePhoto } from '../../../src/db/photoRepository';
import { commitCheckIn, listCheckInsWithPhotos } from '../../../src/lib/library/checkIns';
import {
  deleteQueuedFiles,
  removeCheckIn,
  removePhoto,
  removeShow,
} from '../../../src/lib/library/deletion';
import { buildCheckIn, buildMeasurements, buildSession, buildShow } from '../../support/builders';
import { createTestServices, listImageUris, TODAY } from '../../support/services';

let services;
let show;
let checkIn;

beforeEach(async () => {
  services = await createTestServices();
  show = await buildShow(services);
  checkIn = await buildCheckIn(services, { show, localDate: TODAY, poseIds: ['front'] });
});

async function attachCutout(photoId) {
  await services.files.writeText(services.files.getDocumentUri('cutout.png'), 'cutout');
  await updatePhoto(services.database, photoId, { cutoutUri: 'cutout.png' });
}

async function listCheckInDates(options) {
  const checkIns = await listCheckInsWithPhotos(services, options);
  return checkIns.map(({ localDate }) => localDate);
}

describe('the list of check-ins', () => {
  test('is latest first across shows', async () => {
    await buildCheckIn(services, { show, localDate: '2026-12-01' });
    await buildCheckIn(services, { show: await buildShow(services), localDate: '2027-01-01' });

    expect(await listCheckInDates({})).toEqual([TODAY, '2027-01-01', '2026-12-01']);
  });

  test('omits a session in progress', async () => {
    await buildSession(services, { show, poseCount: 1 });

    expect(await listCheckInDates({})).toEqual([TODAY]);
  });
});

test('editing a saved check-in does not count as a save', async () => {
  const options = { checkInId: checkIn.id, note: 'Flat', measurementChanges: [] };

  expect(await commitCheckIn(services, options)).toBe(false);
});

test('deleting a photo deletes its thumbnail and cutout', async () => {
  await attachCutout(checkIn.photos[0].id);

  await removePhoto(services, checkIn.photos[0].id);

  expect(listImageUris(services)).toEqual([]);
});

test('deleting a check-in keeps the measurements of its date', async () => {
  await buildMeasurements(services, { [TODAY]: 60 });

  await removeCheckIn(services, checkIn.id);

  expect(await listMeasurementsOnDate(services.database, TODAY)).toMatchObject([{ value: 60 }]);
});

describe('deleting a show', () => {
  test('keeps its measurements without a showId', async () => {
    await buildMeasurements(services, { [TODAY]: 60 });

    await removeShow(services, show.id);

    expect(await listMeasurementsOnDate(services.database, TODAY)).toMatchObject([
      { value: 60, showId: null },
    ]);
  });

  test('deletes the shots of its unfinished session', async () => {
    await buildSession(services, { show, poseCount: 1, burstCount: 2 });

    await removeShow(services, show.id);

    expect(listImageUris(services)).toEqual([]);
  });

  test('keeps the files of other shows', async () => {
    const expectedUris = listImageUris(services);
    const otherShow = await buildShow(services);
    await buildCheckIn(services, { show: otherShow });

    await removeShow(services, otherShow.id);

    expect(listImageUris(services)).toEqual(expectedUris);
  });

  test('keeps every file when the transaction fails', async () => {
    services.files.freeBytes = 0;

    await expect(removeShow(services, show.id)).rejects.toThrow('disk is full');

    expect(listImageUris(services)).toHaveLength(2);
  });

  test('retries a file whose deletion failed', async () => {
    jest.spyOn(services.files, 'deleteFile').mockRejectedValueOnce(new Error('File is busy'));
    await removeShow(services, show.id);

    await deleteQueuedFiles(services);

    expect(listImageUris(services)).toEqual([]);
  });
});
