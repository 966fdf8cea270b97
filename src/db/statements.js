// Table and column names come from source code. Values are always bound as parameters.

function encodeValue(value) {
  if (typeof value === 'boolean') {
    return Number(value);
  }
  return typeof value === 'object' && value !== null ? JSON.stringify(value) : value;
}

/** Returns one "?" for each element of values. */
export function createPlaceholders(values) {
  return values.map(() => '?').join(', ');
}

/** Inserts row, storing a boolean as 0 or 1 and an object as JSON. */
export async function insertRow(database, tableName, row) {
  const columns = Object.keys(row).map((column) => `"${column}"`);
  await database.runStatement(
    `INSERT INTO ${tableName} (${columns.join(', ')}) VALUES (${createPlaceholders(columns)})`,
    Object.values(row).map(encodeValue),
  );
}

/** Returns whether a row with the id exists. */
export async function updateRow(database, tableName, id, changes) {
  const assignments = Object.keys(changes).map((column) => `"${column}" = ?`);
  const result = await database.runStatement(
    `UPDATE ${tableName} SET ${assignments.join(', ')} WHERE id = ?`,
    [...Object.values(changes).map(encodeValue), id],
  );
  return result.changes > 0;
}

/** Joins conditions with AND, omitting each one whose parameter is null or undefined. */
export function createFilter(parametersByCondition) {
  const entries = Object.entries(parametersByCondition).filter(
    ([, parameter]) => parameter !== null && parameter !== undefined,
  );
  return {
    sql: entries.map(([condition]) => condition).join(' AND '),
    parameters: entries.map(([, parameter]) => encodeValue(parameter)),
  };
}
