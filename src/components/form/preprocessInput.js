import * as v from 'valibot';

/** Returns a schema that passes a form's values through `convertValues` and then parses them. */
export const preprocessInput = (convertValues, schema) =>
  v.pipe(v.unknown(), v.transform(convertValues), schema);
