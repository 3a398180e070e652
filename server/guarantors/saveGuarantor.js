import { randomUUID } from 'node:crypto';
import { validateGuarantor } from '@qistwar/core/saleEligibility.js';
import { buildSearchText } from '@qistwar/core/search.js';
import { insertRow, updateRow } from '../database/rows.js';
import { convertPersonInput } from '../people/personFields.js';
import { runWrite } from '../writes/runWrite.js';
import { listGuaranteedCustomers, loadGuarantor, readGuarantor } from './readGuarantors.js';

const LOCK_GUARANTOR =
  'SELECT FROM guarantors WHERE business_id = $1 AND id = $2 FOR NO KEY UPDATE';

export function createGuarantor(context) {
  const { businessId, now } = context;
  const { clientId, ...fields } = convertPersonInput(context.body);
  return runWrite(context, {
    action: 'guarantor.create',
    clientId,
    repeat: ({ db, recordId }) => readGuarantor(db, context, recordId),
    async apply({ db }) {
      const id = randomUUID();
      const searchText = buildSearchText(fields);
      db.defer(
        insertRow(db, 'guarantors', {
          businessId,
          id,
          ...fields,
          searchText,
          createdAt: now,
          updatedAt: now,
        }),
      );
      return {
        record: await readGuarantor(db, context, id),
        summary: `Added guarantor ${fields.name}`,
      };
    },
  });
}

export function updateGuarantor(context) {
  const { businessId, now } = context;
  const { id } = context.params;
  const changes = convertPersonInput(context.body);
  return runWrite(context, {
    action: 'guarantor.update',
    async apply({ db }) {
      db.defer(db.query(LOCK_GUARANTOR, [businessId, id]));
      const guarantor = { ...(await loadGuarantor(db, businessId, id)), ...changes };
      const customers = await listGuaranteedCustomers(db, businessId, id);
      for (const customer of customers) validateGuarantor(changes, customer, 'cnic');

      const searchText = buildSearchText(guarantor);
      db.defer(
        updateRow(db, 'guarantors', { businessId, id }, { ...changes, searchText, updatedAt: now }),
      );
      return {
        record: await readGuarantor(db, context, id),
        summary: `Edited guarantor ${guarantor.name}`,
        customerIds: customers.map((customer) => customer.id),
      };
    },
  });
}
