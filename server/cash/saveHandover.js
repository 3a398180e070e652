import { randomUUID } from 'node:crypto';
import { HANDOVER_STATUS_LABELS, validateHandover } from '@qistwar/core/cash/handovers.js';
import { RuleError } from '@qistwar/core/errors.js';
import { formatRupees } from '@qistwar/core/money.js';
import { hasPermission } from '@qistwar/core/roles.js';
import isMatch from 'lodash/isMatch.js';
import { insertRow, updateRow } from '../database/rows.js';
import {
  createClientIdConflictError,
  createForbiddenError,
  requireRecord,
} from '../http/errors.js';
import { runWrite } from '../writes/runWrite.js';
import { loadCashBalances } from './cashBalances.js';
import { addCashEntry } from './cashLedger.js';
import { readHandover } from './readHandovers.js';

const LOCK_MEMBER = 'SELECT FROM members WHERE business_id = $1 AND id = $2 FOR NO KEY UPDATE';
const LOCK_HANDOVER = 'SELECT FROM handovers WHERE business_id = $1 AND id = $2 FOR UPDATE';

async function saveDecision(db, context, handover, status) {
  const { businessId, member, now, body } = context;
  const { id, memberId, amount, isReturn } = handover;
  db.defer(
    updateRow(
      db,
      'handovers',
      { businessId, id },
      { status, rejectReason: body?.reason, decidedBy: member.id, decidedAt: now },
    ),
  );
  if (status === 'confirmed') {
    addCashEntry(db, context, {
      kind: 'handover',
      memberId,
      isOwed: true,
      method: 'cash',
      amount: isReturn ? amount : -amount,
    });
  }
  const record = await readHandover(db, businessId, id);
  const subject = isReturn ? 'given back to' : 'handed over by';
  return {
    record,
    summary: `${HANDOVER_STATUS_LABELS[status]} ${formatRupees(amount)} ${subject} ${record.memberName}`,
  };
}

/**
 * A member's own hand-over waits for the owner. One that an owner enters for `memberId`, such as a
 * former member who can no longer sign in, is confirmed at once.
 */
export function createHandover(context) {
  const { businessId, member, now, body } = context;
  const { clientId, amount, isReturn } = body;
  const memberId = body.memberId ?? member.id;
  const isConfirmedAtOnce = memberId !== member.id || isReturn;
  if (isConfirmedAtOnce && !hasPermission(member.role, 'manageCash')) throw createForbiddenError();

  return runWrite(context, {
    action: 'handover.create',
    clientId,
    async repeat({ db, recordId }) {
      const handover = await readHandover(db, businessId, recordId);
      if (!isMatch(handover, { amount, memberId, isReturn })) throw createClientIdConflictError();
      return handover;
    },
    async apply({ db }) {
      db.defer(db.query(LOCK_MEMBER, [businessId, memberId]));
      const [balance] = await loadCashBalances(db, businessId, memberId);
      validateHandover(requireRecord(balance, 'team member'), body);

      const handover = {
        id: randomUUID(),
        clientId,
        memberId,
        amount,
        isReturn,
        status: 'pending',
        createdAt: now,
      };
      db.defer(insertRow(db, 'handovers', { businessId, ...handover }));
      if (isConfirmedAtOnce) return saveDecision(db, context, handover, 'confirmed');
      return {
        record: await readHandover(db, businessId, handover.id),
        summary: `Handed over ${formatRupees(amount)}`,
      };
    },
  });
}

/** `status` is `confirmed` or `rejected`. Repeating a decision changes nothing. */
export function decideHandover(context, status) {
  const { businessId, params } = context;
  return runWrite(context, {
    action: 'handover.decide',
    async apply({ db }) {
      db.defer(db.query(LOCK_HANDOVER, [businessId, params.id]));
      const handover = await readHandover(db, businessId, params.id);
      if (handover.status === status) return { record: handover };
      if (handover.status !== 'pending') {
        throw new RuleError('already_decided', `This hand-over was already ${handover.status}.`);
      }
      return saveDecision(db, context, handover, status);
    },
  });
}
