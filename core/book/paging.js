/** Returns the first `limit` of the sorted `rows` as a list. The app pages by raising `limit`. */
export function takePage(rows, limit, presentRow) {
  return {
    items: rows.slice(0, limit).map((row) => presentRow(row)),
    nextCursor: rows.length > limit ? String(limit) : null,
  };
}
