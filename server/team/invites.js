import { ROLE_LABELS } from '@qistwar/core/labels.js';
import omit from 'lodash/omit.js';
import { buildPage, decodeCursor } from '../database/paging.js';
import { queryRow, queryRows } from '../database/query.js';
import { requireRecord } from '../http/errors.js';
import { runWrite } from '../writes/runWrite.js';

const INVITE_COLUMNS =
  'id, business_id, code, role, email, expires_at, used_by, created_by, created_at';

/** Lists the invites that can still be used, newest first. */
export async function listInvites({ pool, businessId, query, now }) {
  const [beforeEntryNumber] = query.cursor ? decodeCursor(query.cursor, ['integer']) : [];
  const rows = await queryRows(
    pool,
    `SELECT ${INVITE_COLUMNS}, entry_number FROM invites
     WHERE business_id = $1 AND used_by IS NULL AND expires_at > $2
       AND ($3::bigint IS NULL OR entry_number < $3)
     ORDER BY entry_number DESC LIMIT $4`,
    [businessId, now, beforeEntryNumber, query.limit + 1],
  );
  return buildPage(
    rows,
    query.limit,
    (row) => [row.entryNumber],
    (row) => omit(row, 'entryNumber'),
  );
}

export function withdrawInvite(context) {
  async function apply({ db }) {
    const invite = await queryRow(
      db,
      `DELETE FROM invites WHERE business_id = $1 AND id = $2 AND used_by IS NULL
       RETURNING ${INVITE_COLUMNS}`,
      [context.businessId, context.params.id],
    );
    requireRecord(invite, 'invite');
    return { record: invite, summary: `Withdrew an invite (${ROLE_LABELS[invite.role]})` };
  }

  return runWrite(context, { action: 'invite.withdraw', apply });
}
