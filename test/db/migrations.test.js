import { FakeFiles } from '../../dev/FakeFiles';
import { FakeSqlite } from '../../dev/FakeSqlite';
import { DIVISIONS } from '../../src/data/divisions';
import { createDatabase } from '../../src/db/database';
import { DATABASE_VERSION, migrateDatabase } from '../../src/db/migrations';
import { openDatabase } from '../../src/db/openDatabase';

const DATABASE_URI = 'file:///documents/library.db';

let files;
let sqlite;

beforeEach(() => {
  files = new FakeFiles();
  sqlite = new FakeSqlite({ files });
});

test('a new database is migrated to the current version', async () => {
  const database = await openDatabase(sqlite, DATABASE_URI);

  expect(await database.queryRow('PRAGMA user_version')).toEqual({
    user_version: DATABASE_VERSION,
  });
});

test('foreign keys are on', async () => {
  const database = await openDatabase(sqlite, DATABASE_URI);

  expect(await database.queryRow('PRAGMA foreign_keys')).toEqual({ foreign_keys: 1 });
});

test('the catalog holds every pose of every division', async () => {
  const database = await openDatabase(sqlite, DATABASE_URI);

  const poses = await database.queryRows('SELECT id FROM poseTemplates');

  expect(poses.map((pose) => pose.id)).toEqual(
    expect.arrayContaining(DIVISIONS.flatMap((division) => division.poseIds)),
  );
});

test('opening a current database writes nothing', async () => {
  await openDatabase(sqlite, DATABASE_URI);
  const storedBytes = files.getEntry(DATABASE_URI);

  await openDatabase(sqlite, DATABASE_URI);

  expect(files.getEntry(DATABASE_URI)).toBe(storedBytes);
});

test('a newer database is refused before any write', async () => {
  const database = await openDatabase(sqlite, DATABASE_URI);
  await database.runTransaction((transaction) =>
    transaction.runScript(`PRAGMA user_version = ${DATABASE_VERSION + 1}`),
  );
  const storedBytes = files.getEntry(DATABASE_URI);

  await expect(openDatabase(sqlite, DATABASE_URI)).rejects.toMatchObject({ code: 'newerVersion' });

  expect(files.getEntry(DATABASE_URI)).toBe(storedBytes);
});

test('a migration that fails midway changes neither the schema nor the version', async () => {
  const database = createDatabase(await sqlite.openConnection(DATABASE_URI));
  await database.runScript('CREATE TABLE photos (id TEXT)');

  await expect(migrateDatabase(database)).rejects.toThrow('already exists');

  expect(await database.queryRows('SELECT name FROM sqlite_master')).toEqual([{ name: 'photos' }]);
  expect(await database.queryRow('PRAGMA user_version')).toEqual({ user_version: 0 });
});
