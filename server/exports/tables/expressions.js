/** The path in the archive of a row of `files`. */
export const FILE_PATH = `'files/' || id || '.' || split_part(content_type, '/', 2)`;

export const selectFilePath = (fileIdColumn) =>
  `(SELECT ${FILE_PATH} FROM files WHERE business_id = $1 AND id = ${fileIdColumn})`;

/** The subquery does not refer to the row, so it runs once for a batch, not once for each row. */
export const selectMemberName = (memberIdColumn) =>
  `(SELECT jsonb_object_agg(id, name) FROM members WHERE business_id = $1) ->> ${memberIdColumn}::text`;

/** `yyyy-MM-dd HH:mm` in Pakistan time, which Excel reads the same way in every locale. */
export const selectTime = (instantColumn) =>
  `to_char(${instantColumn} AT TIME ZONE 'Asia/Karachi', 'YYYY-MM-DD HH24:MI')`;

/**
 * Joins the row of `tableName` whose id is `idColumn`. LIMIT keeps it a lookup by key: a plain
 * join lets the planner hash the whole table again for every batch.
 */
export const joinById = (tableName, alias, idColumn) =>
  `CROSS JOIN LATERAL (
     SELECT * FROM ${tableName} WHERE business_id = $1 AND id = ${idColumn} LIMIT 1) ${alias}`;
