import { prepareStatement } from './query.js';

// Each returns a prepared statement for one row, whose values are in the order of its `columns`. Its
// `bulkStatement` does the same for a JSON array of rows.

export const prepareRowWrite = (text, bulkText, columns) =>
  Object.assign(prepareStatement(text), { columns, bulkStatement: prepareStatement(bulkText) });

export function prepareInsert(table, columns) {
  const insert = `INSERT INTO ${table} (${columns})`;
  return prepareRowWrite(
    `${insert} VALUES (${columns.map((_, index) => `$${index + 1}`)})`,
    `${insert} SELECT ${columns} FROM json_populate_recordset(NULL::${table}, $1)`,
    columns,
  );
}

export function prepareUpdate(table, keyColumns, changedColumns) {
  const columns = [...keyColumns, ...changedColumns];
  const equalsParameter = (column) => `${column} = $${columns.indexOf(column) + 1}`;
  const equalsField = (column) => `${column} = changed.${column}`;
  return prepareRowWrite(
    `UPDATE ${table} SET ${changedColumns.map(equalsParameter)}
     WHERE ${keyColumns.map(equalsParameter).join(' AND ')}`,
    `UPDATE ${table} SET ${changedColumns.map(equalsField)} FROM parse_rows(NULL::${table}, $1) changed
     WHERE ${keyColumns.map((column) => `${table}.${equalsField(column)}`).join(' AND ')}`,
    columns,
  );
}

/** Returns the `{ statement, values }` that does the work of `statement` for each of `valueLists`. */
export function buildBulkWrite({ columns, bulkStatement }, valueLists) {
  const rows = valueLists.map((values) => {
    const row = {};
    for (let index = 0; index < columns.length; index += 1) row[columns[index]] = values[index];
    return row;
  });
  return { statement: bulkStatement, values: [JSON.stringify(rows)] };
}
