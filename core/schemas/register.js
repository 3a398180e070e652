import * as v from 'valibot';
import { FIELD_LABELS } from '../register/fields.js';
import { MAX_COLUMNS } from '../register/limits.js';
import { clientIdField, createChoiceField, createIntegerField, makeOptional } from './fields.js';

const MAX_SHEET_NAME_LENGTH = 100;
const SHEET_MESSAGE = 'Choose a sheet by its name.';
const COLUMNS_MESSAGE = 'columns must be a list of { index, field }.';

const correctionSchema = v.object(
  {
    index: createIntegerField('the column index', 0, MAX_COLUMNS - 1),
    field: v.nullable(createChoiceField('what the column holds', FIELD_LABELS)),
  },
  COLUMNS_MESSAGE,
);

const optionEntries = {
  sheet: v.nullish(
    v.pipe(v.string(SHEET_MESSAGE), v.maxLength(MAX_SHEET_NAME_LENGTH, SHEET_MESSAGE)),
  ),
  columns: v.optional(
    v.pipe(v.array(correctionSchema, COLUMNS_MESSAGE), v.maxLength(MAX_COLUMNS, COLUMNS_MESSAGE)),
  ),
  hasNoAdvance: v.optional(v.boolean('hasNoAdvance must be true or false.')),
  paidIncludesAdvance: v.optional(v.boolean('paidIncludesAdvance must be true or false.')),
  dateOrder: v.optional(
    v.picklist(['day_first', 'month_first', 'swapped'], 'Choose how the dates are written.'),
  ),
};

/** The text fields of an import's multipart body. */
export const importSchema = v.object({
  clientId: makeOptional(clientIdField),
  options: makeOptional(
    v.pipe(
      v.string('options must be JSON text.'),
      v.parseJson(undefined, 'options must be JSON text.'),
      v.strictObject(optionEntries, `options takes only ${Object.keys(optionEntries).join(', ')}.`),
    ),
  ),
});
