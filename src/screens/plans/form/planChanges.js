import { expectedTermEntries, termEntries } from '@qistwar/core/schemas/plan.js';
import pick from 'lodash/pick.js';
import { resolveFormTerms } from './previewTerms.js';

/** Returns the PATCH body for the parsed `changes`. Throws a RuleError if the terms are invalid. */
export function buildEditBody(changes, values, today) {
  if (!Object.keys(changes).some((name) => name in termEntries)) return changes;
  const terms = resolveFormTerms(values, today);
  const body = { ...changes, expectedTerms: pick(terms, Object.keys(expectedTermEntries)) };
  // The API resets the due day along with the first due date, and ignores a blank one.
  return 'firstDueDate' in changes || 'dueDay' in changes
    ? { ...body, dueDay: terms.dueDay }
    : body;
}
