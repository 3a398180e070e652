import { termEntries } from '@qistwar/core/schemas/plan.js';
import isEqual from 'lodash/isEqual.js';
import pickBy from 'lodash/pickBy.js';
import { convertValuesToInput } from './planValues.js';
import { resolveFormTerms } from './previewTerms.js';

/** Returns the unparsed input fields that differ between two states of a plan form. */
export function pickChangedInput(initialValues, values) {
  const initialInput = convertValuesToInput(initialValues);
  return pickBy(convertValuesToInput(values), (value, name) => !isEqual(value, initialInput[name]));
}

/** Returns the PATCH body for the parsed `changes`. Throws a RuleError if the terms are invalid. */
export function buildEditBody(changes, values, today) {
  if (!Object.keys(changes).some((name) => name in termEntries)) return changes;
  const { dueDay } = resolveFormTerms(values, today);
  // The API resets the due day along with the first due date, and ignores a blank one.
  return 'firstDueDate' in changes || 'dueDay' in changes ? { ...changes, dueDay } : changes;
}
