import memoize from 'lodash/memoize.js';
import snakeCase from 'lodash/snakeCase.js';
import { prepareStatement } from './query.js';

// Table names and keys become SQL text, so they come from code or a schema, never from a request.
const convertToSnakeCase = memoize(snakeCase);
const listColumns = (row) => Object.keys(row).map((key) => convertToSnakeCase(key));

/** Inserts one row whose camelCase keys name the columns. */
export function insertRow(db, table, row) {
  const columns = listColumns(row);
  const placeholders = columns.map((_, index) => `$${index + 1}`);
  const statement = prepareStatement(`INSERT INTO ${table} (${columns}) VALUES (${placeholders})`);
  return db.query(statement, Object.values(row));
}

/** Inserts rows in one statement. The first row's keys name the columns. */
export async function insertRows(db, table, rows) {
  if (rows.length === 0) return;
  const keys = Object.keys(rows[0]);
  const columns = listColumns(rows[0]);
  const records = rows.map((row) => {
    const record = {};
    for (let index = 0; index < keys.length; index += 1) record[columns[index]] = row[keys[index]];
    return record;
  });
  const statement = prepareStatement(
    `INSERT INTO ${table} (${columns})
     SELECT ${columns} FROM json_populate_recordset(NULL::${table}, $1)`,
  );
  await db.query(statement, [JSON.stringify(records)]);
}

/** Sets the columns that `changes` names on the row with this `businessId` and `id`. */
export function updateRow(db, table, { businessId, id }, changes) {
  const assignments = listColumns(changes).map((column, index) => `${column} = $${index + 3}`);
  return db.query({
    text: `UPDATE ${table} SET ${assignments} WHERE business_id = $1 AND id = $2`,
    values: [businessId, id, ...Object.values(changes)],
  });
}

/** Returns `alias.father_name AS "fatherName", …`, for rows that PostgreSQL turns into JSON. */
export function selectFields(alias, keys) {
  return keys.map((key) => `${alias}.${convertToSnakeCase(key)} AS "${key}"`).join(', ');
}

/** Returns SQL for a JSON object of `columns`. */
export const selectObject = (columns) => `(SELECT row_to_json(item) FROM (SELECT ${columns}) item)`;

/** Returns SQL for a JSON array of the rows of `query`. */
export const selectArray = (query) =>
  `(SELECT coalesce(json_agg(item), '[]') FROM (${query}) item)`;
