import { FakeFiles } from '../../dev/FakeFiles';
import { FakeSqlite } from '../../dev/FakeSqlite';
import { createDatabase } from '../../src/db/database';

let connection;
let database;

beforeEach(async () => {
  connection = await new FakeSqlite({ files: new FakeFiles() }).openConnection('file:///test.db');
  database = createDatabase(connection);
  await database.runScript('CREATE TABLE items (name TEXT)');
});

function insertItem(executor, name) {
  return executor.runStatement('INSERT INTO items VALUES (?)', [name]);
}

function runFailingTransaction() {
  return database.runTransaction(async (transaction) => {
    await insertItem(transaction, 'uncommitted');
    throw new Error('database or disk is full');
  });
}

test('queryRow returns null without a match', async () => {
  expect(await database.queryRow('SELECT * FROM items')).toBeNull();
});

test('a transaction takes the write lock at its start and commits', async () => {
  jest.spyOn(connection, 'execAsync');

  await database.runTransaction((transaction) => insertItem(transaction, 'first'));

  expect(connection.execAsync.mock.calls).toEqual([['BEGIN IMMEDIATE'], ['COMMIT']]);
});

test('a failed transaction writes nothing', async () => {
  await expect(runFailingTransaction()).rejects.toThrow('disk is full');

  expect(await database.queryRows('SELECT * FROM items')).toEqual([]);
});

test('an unrelated statement does not join a running transaction', async () => {
  await Promise.allSettled([runFailingTransaction(), insertItem(database, 'unrelated')]);

  expect(await database.queryRows('SELECT * FROM items')).toEqual([{ name: 'unrelated' }]);
});

test('keeps the disk-full error when SQLite has already rolled back', async () => {
  const result = database.runTransaction(async () => {
    await connection.execAsync('ROLLBACK');
    throw new Error('database or disk is full');
  });

  await expect(result).rejects.toThrow('disk is full');
});

test('closing waits for a running transaction', async () => {
  const result = database.runTransaction((transaction) => insertItem(transaction, 'first'));

  await database.closeConnection();

  expect(await result).toEqual({ changes: 1 });
});
