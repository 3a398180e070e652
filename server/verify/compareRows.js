const describePresence = (row) => (row ? 'present' : 'absent');

/** Returns a difference for each field of `expectedRow` that `storedRow` does not match. */
export function compareRows(record, storedRow, expectedRow) {
  if (!storedRow || !expectedRow) {
    const [stored, expected] = [storedRow, expectedRow].map(describePresence);
    return [{ record, figure: 'row', stored, expected }];
  }
  return Object.entries(expectedRow)
    .map(([figure, expected]) => ({ record, figure, stored: storedRow[figure], expected }))
    .filter(({ stored, expected }) => stored !== expected);
}
