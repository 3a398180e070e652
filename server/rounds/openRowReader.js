import { queryRows } from '../database/query.js';

/**
 * Declares a cursor for each of `queries` in the transaction `db`, and returns `readRows(rowCount)`,
 * which reads them in turn. It returns fewer than `rowCount` rows only after the last query's end.
 */
export function openRowReader(db, queries) {
  const cursorNames = queries.map(({ text, values }, index) => {
    const cursorName = `query_${index}`;
    db.defer(db.query(`DECLARE ${cursorName} NO SCROLL CURSOR FOR ${text}`, values));
    return cursorName;
  });

  return async function readRows(rowCount) {
    const rows = [];
    while (rows.length < rowCount && cursorNames.length > 0) {
      rows.push(...(await queryRows(db, `FETCH ${rowCount - rows.length} FROM ${cursorNames[0]}`)));
      if (rows.length < rowCount) cursorNames.shift();
    }
    return rows;
  };
}
