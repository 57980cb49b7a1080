function convertToSnakeCase(propertyName) {
  return propertyName.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** Inserts camelCase `values` into `tableName` and resolves to the whole row. */
export function insertRow(database, tableName, values) {
  const columnNames = Object.keys(values).map(convertToSnakeCase);
  const placeholders = columnNames.map((name, index) => `$${index + 1}`);
  return database.queryRow(
    `INSERT INTO ${tableName} (${columnNames}) VALUES (${placeholders}) RETURNING *`,
    Object.values(values),
  );
}
