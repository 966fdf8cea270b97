import { strFromU8, unzipSync } from 'fflate';
import { estimateBackup } from '../../../src/lib/backup/createBackup';
import { removePhoto } from '../../../src/lib/library/deletion';
import { writeSettings } from '../../../src/lib/settings/settings';
import { grantPremium } from '../../support/builders';
import { buildLibrary, createTask, listCachedUris, writeBackup } from './backupDriver';

let services;
let checkIn;

beforeEach(async () => {
  ({ services, checkIn } = await buildLibrary());
});

test('the estimate is within 1% of the size of the file', async () => {
  const { byteCount } = await estimateBackup(services);

  const zipBytes = await writeBackup(services);

  expect(Math.abs(zipBytes.length / byteCount - 1)).toBeLessThan(0.01);
});

test('the manifest holds the preferences and no other setting', async () => {
  await grantPremium(services);
  await writeSettings(services, { units: 'imperial', isAppLockEnabled: true });

  const entries = unzipSync(await writeBackup(services));

  expect(JSON.parse(strFromU8(entries['manifest.json']))).toEqual({
    app: 'quarter-turn',
    formatVersion: 1,
    createdAt: expect.any(String),
    preferences: {
      units: 'imperial',
      appearance: 'system',
      voicePhrase: 'go time',
      athleteName: '',
      backdropId: 'charcoal',
    },
  });
});

test('a deleted photo whose file removal was interrupted is left out', async () => {
  const [deletedPhoto] = checkIn.photos;
  jest.spyOn(services.files, 'deleteFile').mockRejectedValueOnce(new Error('EBUSY'));
  await removePhoto(services, deletedPhoto.id);

  const entries = unzipSync(await writeBackup(services));

  expect(Object.keys(entries)).not.toContain(`${deletedPhoto.id}.jpg`);
});

test('no copy stays in the cache', async () => {
  await writeBackup(services);

  expect(listCachedUris(services)).toEqual([]);
});

test('a zip that silently lost an entry is not delivered', async () => {
  services.archive.shouldDropEntry = true;

  await expect(writeBackup(services)).rejects.toThrow('has size undefined');
  expect(await services.backupPicker.pickFile()).toBeNull();
});

test('too little free space is refused', async () => {
  services.files.freeBytes = 200e6;

  await expect(writeBackup(services)).rejects.toMatchObject({ code: 'lowStorage' });
});

test('a cancellation after zipping delivers no file', async () => {
  const controller = new AbortController();
  const task = { ...createTask(controller.signal), reportProgress: () => controller.abort() };

  await expect(writeBackup(services, task)).rejects.toThrow('aborted');
  expect(await services.backupPicker.pickFile()).toBeNull();
});
