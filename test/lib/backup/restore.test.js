import { insertCareer } from '../../../dev/sampleData/career';
import { getPhoto, listCheckInPhotos } from '../../../src/db/photoRepository';
import { listShows } from '../../../src/db/showRepository';
import { getFileName } from '../../../src/domain/paths';
import { listRecoveredPhotoUris } from '../../../src/lib/backup/replacedLibrary';
import { commitRestore } from '../../../src/lib/backup/restore';
import {
  DEFAULT_COACH_LINK,
  readCoachLink,
  writeCoachLink,
} from '../../../src/lib/coach/coachLink';
import { deleteQueuedFiles } from '../../../src/lib/library/deletion';
import { readSettings, writeSettings } from '../../../src/lib/settings/settings';
import { buildCheckIn, buildSession, grantPremium } from '../../support/builders';
import { createTestServices, listImageUris, reopenDatabase, TODAY } from '../../support/services';
import {
  buildLibrary,
  createBackupServices,
  editDatabase,
  editManifest,
  hashDocuments,
  readRows,
  replaceEntries,
  restoreBackup,
  stageBackup,
  writeBackup,
} from './backupDriver';

describe('a round trip of the career sample', () => {
  let source;
  let target;

  beforeAll(async () => {
    source = await createBackupServices();
    await insertCareer(source, TODAY);
    await grantPremium(source);
    await writeSettings(source, { units: 'imperial', athleteName: 'Alex' });
    await writeCoachLink(source, { ...DEFAULT_COACH_LINK, email: 'coach@example.com' });
    target = await restoreBackup(await createTestServices(), await writeBackup(source));
  });

  test('gives identical rows', async () => {
    expect(await readRows(target)).toEqual(await readRows(source));
  });

  test('gives identical photo bytes', () => {
    expect(hashDocuments(target, listImageUris(target))).toEqual(
      hashDocuments(source, listImageUris(source)),
    );
  });

  test('carries the preferences but not premium', async () => {
    expect(await readSettings(target)).toMatchObject({
      units: 'imperial',
      athleteName: 'Alex',
      premium: false,
    });
  });

  test('does not carry the coach link', async () => {
    expect(await readCoachLink(target)).toEqual(DEFAULT_COACH_LINK);
  });
});

describe('a restore over a library with a later check-in', () => {
  let services;
  let show;
  let frontPhoto;
  let laterCheckIn;
  let zipBytes;

  async function listRecoveredNames() {
    return (await listRecoveredPhotoUris(services)).map(getFileName);
  }

  beforeEach(async () => {
    const library = await buildLibrary();
    ({ services, show } = library);
    [frontPhoto] = library.checkIn.photos;
    zipBytes = await writeBackup(services);
    laterCheckIn = await buildCheckIn(services, { show, localDate: TODAY });
  });

  test('replaces the photos and never merges', async () => {
    const restored = await restoreBackup(services, zipBytes);

    expect(await listCheckInPhotos(restored.database, [laterCheckIn.id])).toEqual([]);
    expect(listImageUris(restored)).toHaveLength(4);
  });

  test('is discarded at launch unless it was confirmed', async () => {
    const expectedHashes = hashDocuments(services);
    await stageBackup(services, zipBytes);

    await reopenDatabase(services);

    expect(hashDocuments(services)).toEqual(expectedHashes);
  });

  test('excludes the staged photos from cloud backup', async () => {
    await stageBackup(services, zipBytes);

    expect(services.cloudBackup.excludedUris).toContain('file:///documents/restore-staging');
  });

  test('never lowers freeCheckInsUsed', async () => {
    await writeSettings(services, { freeCheckInsUsed: 4 });

    await restoreBackup(services, zipBytes);

    expect(await readSettings(services)).toMatchObject({ freeCheckInsUsed: 4 });
  });

  test('ignores premium and the app lock in an edited manifest', async () => {
    const preferences = { ...(await readSettings(services)), premium: true };
    await writeSettings(services, { isAppLockEnabled: true });

    await restoreBackup(services, editManifest(zipBytes, { preferences }));

    expect(await readSettings(services)).toMatchObject({ premium: false, isAppLockEnabled: true });
  });

  test('empties the coach queue and keeps the link', async () => {
    const link = { ...DEFAULT_COACH_LINK, email: 'coach@example.com' };
    await writeCoachLink(services, { ...link, pendingCheckInIds: [frontPhoto.checkInId] });

    await restoreBackup(services, zipBytes);

    expect(await readCoachLink(services)).toEqual(link);
  });

  test.each([
    ['an absent', null],
    ['an empty', new Uint8Array(0)],
  ])('counts %s original as missing', async (_description, bytes) => {
    const summary = await stageBackup(
      services,
      replaceEntries(zipBytes, { [`${frontPhoto.id}.jpg`]: bytes }),
    );

    expect(summary).toMatchObject({ missingPhotoCount: 1, photoCount: 1 });
  });

  test('clears the path of a missing thumbnail, so that it is created again', async () => {
    const editedZip = replaceEntries(zipBytes, { [getFileName(frontPhoto.thumbnailUri)]: null });

    const { database } = await restoreBackup(services, editedZip);

    expect(await getPhoto(database, frontPhoto.id)).toMatchObject({ thumbnailUri: null });
  });

  test('makes another burst shot the keeper when the keeper is missing', async () => {
    const checkInId = await buildSession(services, { show, poseCount: 1, burstCount: 2 });
    const [keeper] = await listCheckInPhotos(services.database, [checkInId]);
    const editedZip = replaceEntries(await writeBackup(services), { [`${keeper.id}.jpg`]: null });

    const { database } = await restoreBackup(services, editedZip);

    expect(await listCheckInPhotos(database, [checkInId])).toMatchObject([
      { burstIndex: 1, isKeeper: true },
    ]);
  });

  test('drops a queued deletion of a file that a row names', async () => {
    const editedZip = await editDatabase(
      zipBytes,
      'INSERT INTO fileDeletions SELECT fileUri FROM photos',
    );

    await deleteQueuedFiles(await restoreBackup(services, editedZip));

    expect(listImageUris(services)).toHaveLength(4);
  });

  test('opens although the preferences cannot be stored', async () => {
    jest.spyOn(services.keyValueStore, 'mergeValue').mockRejectedValue(new Error('ENOSPC'));

    const { database } = await restoreBackup(services, zipBytes);

    expect(await listCheckInPhotos(database, [laterCheckIn.id])).toEqual([]);
  });

  test('opens although the library that an earlier restore replaced cannot be deleted', async () => {
    await services.files.writeText('file:///documents/library-replaced/library.db', 'earlier');
    await stageBackup(services, zipBytes);
    await commitRestore(services, { shouldRecoverPhotos: false });
    jest.spyOn(services.files, 'deleteDirectory').mockRejectedValue(new Error('EPERM'));

    const { database } = await reopenDatabase(services);

    expect(await listCheckInPhotos(database, [laterCheckIn.id])).toEqual([]);
  });

  test('supersedes an earlier restore that never switched', async () => {
    await stageBackup(services, zipBytes);
    await commitRestore(services, { shouldRecoverPhotos: false });
    const secondZip = await editDatabase(zipBytes, "UPDATE shows SET name = 'Second'");

    const { database } = await restoreBackup(services, secondZip);

    expect(await listShows(database)).toMatchObject([{ name: 'Second' }]);
  });

  test('with shouldRecoverPhotos keeps exactly the originals that the backup lacks', async () => {
    await restoreBackup(services, zipBytes, { shouldRecoverPhotos: true });

    expect(await listRecoveredNames()).toEqual(laterCheckIn.photos.map(({ id }) => `${id}.jpg`));
  });

  test('excludes recovered photos from cloud backup', async () => {
    await restoreBackup(services, zipBytes, { shouldRecoverPhotos: true });

    expect(services.cloudBackup.excludedUris).toContain('file:///documents/recovered-photos');
  });

  test('keeps the photos that an earlier restore recovered', async () => {
    await restoreBackup(services, zipBytes, { shouldRecoverPhotos: true });

    await restoreBackup(services, zipBytes);

    expect(await listRecoveredNames()).toHaveLength(2);
  });
});
