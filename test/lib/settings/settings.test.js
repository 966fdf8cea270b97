import { readSettings, writeSettings } from '../../../src/lib/settings/settings';
import { createTestServices } from '../../support/services';

test('concurrent writes keep both changes', async () => {
  const services = await createTestServices();

  await Promise.all([
    writeSettings(services, { units: 'imperial' }),
    writeSettings(services, { appearance: 'dark' }),
  ]);

  expect(await readSettings(services)).toMatchObject({ units: 'imperial', appearance: 'dark' });
});

test('a change replaces settings that are not valid JSON', async () => {
  const services = await createTestServices();
  await services.files.writeText('file:///preferences/settings', '{"units":');

  await writeSettings(services, { units: 'imperial' });

  expect(await readSettings(services)).toMatchObject({ units: 'imperial', isAppLockEnabled: true });
});
