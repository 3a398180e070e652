import * as v from 'valibot';
import { REPORT_SECTION_LABELS } from '../reports/sections.js';
import { createChoiceField, createDayField, makeOptional } from './fields.js';
import { paymentListQuerySchema } from './payment.js';

const rangeEntries = {
  from: createDayField('the start date'),
  to: createDayField('the end date'),
};

function createRangeSchema(entries) {
  return v.pipe(
    v.object(entries),
    v.forward(
      v.check(
        ({ from, to }) => !from || !to || from <= to,
        'The end date cannot be before the start date.',
      ),
      ['to'],
    ),
  );
}

export const reportRangeSchema = createRangeSchema(rangeEntries);

export const reportExportQuerySchema = createRangeSchema({
  ...rangeEntries,
  section: makeOptional(createChoiceField('a report', REPORT_SECTION_LABELS)),
});

/** The filters that the list of payments, its total and its CSV share. */
export const paymentFilterSchema = createRangeSchema(
  v.pick(paymentListQuerySchema, ['from', 'to', 'memberId', 'method']).entries,
);
