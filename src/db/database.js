import { Mutex } from 'async-mutex';

/**
 * Wraps one SQLite connection and serializes its use. A repository function accepts either the
 * returned database or the transaction that runTransaction passes to its callback.
 */
export function createDatabase(connection) {
  const mutex = new Mutex();
  const transaction = createExecutor(connection, (operation) => operation());

  async function runInTransaction(operation) {
    await connection.execAsync('BEGIN IMMEDIATE');
    try {
      const result = await operation(transaction);
      await connection.execAsync('COMMIT');
      return result;
    } catch (error) {
      // SQLite rolls back by itself on SQLITE_FULL; a second ROLLBACK would replace that error.
      if (await connection.isInTransactionAsync()) {
        await connection.execAsync('ROLLBACK');
      }
      throw error;
    }
  }

  return {
    ...createExecutor(connection, (operation) => mutex.runExclusive(operation)),
    runTransaction: (operation) => mutex.runExclusive(() => runInTransaction(operation)),
    closeConnection: () => mutex.runExclusive(() => connection.closeAsync()),
  };
}

function createExecutor(connection, scheduleOperation) {
  function queryRows(sql, parameters = []) {
    return scheduleOperation(() => connection.getAllAsync(sql, parameters));
  }

  return {
    queryRows,
    queryRow: async (sql, parameters) => (await queryRows(sql, parameters))[0] ?? null,
    runStatement: (sql, parameters = []) =>
      scheduleOperation(() => connection.runAsync(sql, parameters)),
    runScript: (sql) => scheduleOperation(() => connection.execAsync(sql)),
  };
}
