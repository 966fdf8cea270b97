import { listKeepers } from '../../../src/db/keeperQueries';
import { groupDrafts } from '../../../src/domain/importDrafts';
import { createDrafts, saveDrafts } from '../../../src/lib/import/photoImport';
import { buildCheckIn, buildShow } from '../../support/builders';
import { createTestServices, listImageUris } from '../../support/services';

const CACHE_URI = 'file:///cache';
const PLAN_POSES = [{ poseId: 'front' }, { poseId: 'back' }];

let services;
let show;

async function pickDrafts(exifDates, reportProgress = jest.fn()) {
  const bytes = await services.samples.readSample('female/front-1');
  services.photoPicker.selection = exifDates.map((exifDate, index) => ({
    name: `${index}.jpg`,
    bytes,
    exifDate,
  }));
  const pickedPhotos = await services.photoPicker.pickFromPhotos(200);
  return createDrafts(services, {
    pickedPhotos,
    directoryUri: `${CACHE_URI}/drafts`,
    reportProgress,
  });
}

function importDrafts({ drafts }, showId = show.id) {
  return saveDrafts(services, { showId, groups: groupDrafts(drafts, PLAN_POSES) });
}

function listLibraryPhotos() {
  return listKeepers(services.database, { isOldestFirst: true });
}

beforeEach(async () => {
  services = await createTestServices();
  show = await buildShow(services);
});

describe('createDrafts', () => {
  test('names an unreadable file and keeps the rest', async () => {
    jest.spyOn(services.images, 'encodeJpeg').mockRejectedValueOnce(new Error('Cannot decode'));

    const result = await pickDrafts([null, null]);

    expect(result).toMatchObject({ drafts: [{ name: '1.jpg' }], unreadableNames: ['0.jpg'] });
  });

  test('deletes the copies of the picker, which still hold their metadata', async () => {
    await pickDrafts([null]);

    expect(services.files.listUris(`${CACHE_URI}/ImagePicker`)).toEqual([]);
  });

  test('leaves no file after a cancellation', async () => {
    const reportProgress = jest
      .fn()
      .mockResolvedValueOnce()
      .mockRejectedValue(new Error('Aborted'));

    await expect(pickDrafts([null, null, null], reportProgress)).rejects.toThrow('Aborted');

    expect(services.files.listUris(CACHE_URI)).toEqual([]);
  });

  test('reports low storage instead of unreadable files', async () => {
    services.files.freeBytes = 50e6;

    await expect(pickDrafts([null])).rejects.toMatchObject({ code: 'lowStorage' });
  });
});

describe('saveDrafts', () => {
  test('creates one check-in for each capture date', async () => {
    await importDrafts(
      await pickDrafts(['2024-05-04T08:01:00', '2022-03-05T07:00:00', '2024-05-04T08:00:00']),
    );

    const photos = await listLibraryPhotos();
    expect(photos).toMatchObject([
      { localDate: '2022-03-05', poseId: 'front', source: 'import' },
      { localDate: '2024-05-04', poseId: 'front' },
      { localDate: '2024-05-04', poseId: 'back', checkInId: photos[1].checkInId },
    ]);
  });

  test('joins the check-in of the same date without replacing its keeper', async () => {
    const checkIn = await buildCheckIn(services, { show, poseIds: ['front'] });

    await importDrafts(await pickDrafts([`${checkIn.localDate}T18:00:00`]));

    expect(await listLibraryPhotos()).toMatchObject([
      { checkInId: checkIn.id, poseId: 'front', slotIndex: 0, source: 'camera' },
      { checkInId: checkIn.id, poseId: 'front', slotIndex: 1, source: 'import' },
    ]);
  });

  test('refuses an import that would use the free space margin', async () => {
    const result = await pickDrafts(['2024-05-04T08:00:00']);
    services.files.freeBytes = 200e6 + 1;

    await expect(importDrafts(result)).rejects.toMatchObject({ code: 'lowStorage' });
  });

  describe('when the last write fails', () => {
    let result;

    beforeEach(async () => {
      const { files } = services;
      const copyFile = files.copyFile.bind(files);
      result = await pickDrafts(['2024-05-04T08:00:00']);
      jest
        .spyOn(files, 'copyFile')
        .mockImplementationOnce(copyFile)
        .mockRejectedValueOnce(new Error('No space left'));
      await expect(importDrafts(result)).rejects.toThrow('No space left');
    });

    test('nothing is stored', async () => {
      expect(await listLibraryPhotos()).toEqual([]);
      expect(listImageUris(services)).toEqual([]);
    });

    test('the same drafts can be saved again', async () => {
      await importDrafts(result);

      expect(await listLibraryPhotos()).toHaveLength(1);
    });
  });
});
