import { randomUUID } from 'node:crypto';
import { DEFAULT_AGREEMENT_TERMS } from '@qistwar/core/documents/defaultTerms.js';
import { DEFAULT_TEMPLATES } from '@qistwar/core/messages/templates.js';
import { insertRow } from '../database/rows.js';
import { activateMember } from '../team/activateMember.js';
import { runWrite } from '../writes/runWrite.js';
import { loadBusiness } from './loadBusiness.js';

const INITIAL_MARKUP_PCT = 20;

export function createBusiness(context) {
  const { body, now } = context;
  const businessId = randomUUID();
  const ownerContext = { ...context, businessId, member: { id: randomUUID() } };

  async function apply({ db }) {
    await insertRow(db, 'businesses', {
      id: businessId,
      ...body,
      defaultMarkupPct: INITIAL_MARKUP_PCT,
      agreementTerms: DEFAULT_AGREEMENT_TERMS,
      ...DEFAULT_TEMPLATES,
      createdAt: now,
    });
    const member = await activateMember(db, ownerContext, 'owner');
    return {
      record: { business: await loadBusiness(db, businessId), member },
      recordId: businessId,
      summary: `Created ${body.name}`,
    };
  }

  return runWrite(ownerContext, { action: 'business.create', apply });
}
