/** The path in the archive of a row of `files`. */
export const FILE_PATH = `'files/' || id || '.' || split_part(content_type, '/', 2)`;

export const selectFilePath = (fileIdColumn) =>
  `(SELECT ${FILE_PATH} FROM files WHERE business_id = $1 AND id = ${fileIdColumn})`;

export const selectMemberName = (memberIdColumn) =>
  `(SELECT name FROM members WHERE business_id = $1 AND id = ${memberIdColumn})`;

/**
 * Joins the row of `tableName` whose id is `idColumn`. LIMIT keeps it a lookup by key: a plain
 * join lets the planner hash the whole table again for every batch.
 */
export const joinById = (tableName, alias, idColumn) =>
  `CROSS JOIN LATERAL (
     SELECT * FROM ${tableName} WHERE business_id = $1 AND id = ${idColumn} LIMIT 1) ${alias}`;
