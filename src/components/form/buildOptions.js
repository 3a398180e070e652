/** Converts a `{ value: label }` table into the options of a choice, pill or segment control. */
export function buildOptions(labels) {
  return Object.entries(labels).map(([value, label]) => ({ value, label }));
}
