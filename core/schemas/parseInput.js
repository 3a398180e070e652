import * as v from 'valibot';
import { RuleError } from '../errors.js';

// valibot reports an absent key with the object's own message, which names no cause for a user.
const isMissingKey = (issue) => issue.type === 'object' && issue.input === undefined;

/** Returns the parsed input, or throws a RuleError with the first message of each invalid field. */
export function parseInput(schema, input) {
  const result = v.safeParse(schema, input, { abortPipeEarly: true });
  if (result.success) return result.output;

  const fields = {};
  for (const issue of result.issues) {
    const fieldName = v.getDotPath(issue) ?? 'input';
    fields[fieldName] ??= isMissingKey(issue) ? `${fieldName} is required.` : issue.message;
  }
  throw new RuleError('invalid_input', Object.values(fields)[0], fields);
}
