import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { DATABASE_PATH } from '../../../src/constants/storagePaths';
import { listCheckInsWithPhotos } from '../../../src/lib/library/checkIns';
import { readSettings } from '../../../src/lib/settings/settings';
import { createTestServices, listImageUris, reopenDatabase } from '../../support/services';
import { restoreBackup } from './backupDriver';

// Each fixture is the gzipped output of the release that introduced its format. Never regenerate one;
// add fixtures for a new format beside it.

const EXPECTED_CHECK_IN = {
  localDate: '2027-01-01',
  note: 'Slept well',
  show: { name: 'Spring Classic', division: 'bikini', showDate: '2027-04-02' },
  weight: { value: 60.4, unit: 'kg' },
  photos: [{ poseName: 'Front' }, { poseName: 'Back' }],
};

function readFixture(fileName) {
  return new Uint8Array(gunzipSync(readFileSync(path.join(__dirname, '../../fixtures', fileName))));
}

test('a format 1 database opens with its rows', async () => {
  const services = await createTestServices();
  services.files.setEntry(
    services.files.getDocumentUri(DATABASE_PATH),
    readFixture('format-1-library.db.gz'),
  );

  const checkIns = await listCheckInsWithPhotos(await reopenDatabase(services), {});

  expect(checkIns).toMatchObject([EXPECTED_CHECK_IN]);
});

test('a format 1 backup restores its rows, images and preferences', async () => {
  const services = await restoreBackup(
    await createTestServices(),
    readFixture('format-1-backup.zip.gz'),
  );

  expect(await listCheckInsWithPhotos(services, {})).toMatchObject([EXPECTED_CHECK_IN]);
  expect(listImageUris(services)).toHaveLength(4);
  expect(await readSettings(services)).toMatchObject({ units: 'imperial', athleteName: 'Alex' });
});
