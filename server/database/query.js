import camelCase from 'lodash/camelCase.js';
import memoize from 'lodash/memoize.js';

const convertToCamelCase = memoize(camelCase);

let statementCount = 0;

// pg copies a config's own properties on every query, which is slow, and keeps its prototype.
const createQueryConfig = (text, name) => Object.create({ text, name, rowMode: 'array' });

/** Names a statement, so that each connection parses it once. Use it for lookups by key. */
export const prepareStatement = memoize((text) =>
  createQueryConfig(text, `statement_${++statementCount}`),
);

/**
 * Runs SQL text or a prepared statement on `db` (a pool or a transaction) and returns its rows
 * with camelCase keys.
 */
export async function queryRows(db, statement, values) {
  const config = typeof statement === 'string' ? createQueryConfig(statement) : statement;
  const { fields, rows } = await db.query(config, values);
  const keys = fields.map((field) => convertToCamelCase(field.name));
  return rows.map((row) => {
    const record = {};
    for (let index = 0; index < keys.length; index += 1) record[keys[index]] = row[index];
    return record;
  });
}

/** Returns the first row, or undefined. */
export async function queryRow(db, statement, values) {
  const [row] = await queryRows(db, statement, values);
  return row;
}

/** For SQL with optional filters: `bind(value)` appends to `values` and returns its placeholder. */
export function createParameters(...values) {
  return { values, bind: (value) => `$${values.push(value)}` };
}
