import createSqlJs from 'sql.js/dist/sql-wasm-inline.js';

export const sqlJsPromise = createSqlJs();

/** SQLite in WebAssembly, with each database stored as a file of FakeFiles. */
export class FakeSqlite {
  constructor({ files }) {
    this.files = files;
  }

  async openConnection(uri) {
    const { Database } = await sqlJsPromise;
    return new FakeConnection(
      new Database(this.files.bytesByUri.get(uri)?.slice()),
      this.files,
      uri,
    );
  }
}

/** The subset of expo-sqlite's SQLiteDatabase that the app uses. */
class FakeConnection {
  isInTransaction = false;

  constructor(database, files, uri) {
    this.database = database;
    this.files = files;
    this.uri = uri;
  }

  async execAsync(sql) {
    this.database.exec(sql);
    if (/^(BEGIN|COMMIT|ROLLBACK)/.test(sql)) {
      this.isInTransaction = sql.startsWith('BEGIN');
    }
    if (sql === 'COMMIT') {
      this.writeFile(this.uri);
    }
  }

  async runAsync(sql, parameters) {
    if (this.files.freeBytes === 0) {
      throw new Error('database or disk is full');
    }
    if (sql.startsWith('VACUUM INTO')) {
      this.writeFile(`file://${parameters[0]}`);
      return { changes: 0 };
    }
    this.database.run(sql, parameters);
    const changes = this.database.getRowsModified();
    if (!this.isInTransaction && changes > 0) {
      this.writeFile(this.uri);
    }
    return { changes };
  }

  async getAllAsync(sql, parameters) {
    const rows = [];
    this.database.each(sql, parameters, (row) => rows.push(row));
    return rows;
  }

  async isInTransactionAsync() {
    return this.isInTransaction;
  }

  async closeAsync() {
    this.database.close();
  }

  writeFile(uri) {
    // export() reopens the database, which resets its pragmas.
    const [[foreignKeys]] = this.database.exec('PRAGMA foreign_keys')[0].values;
    this.files.setEntry(uri, this.database.export());
    this.database.exec(`PRAGMA foreign_keys = ${foreignKeys}`);
  }
}
