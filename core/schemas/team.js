import * as v from 'valibot';
import { ROLE_LABELS } from '../labels.js';
import { createCodeField, emailField } from './auth.js';
import { createChoiceField, makeOptional, memberIdField } from './fields.js';
import { flagField, pageEntries } from './list.js';

const roleField = createChoiceField('a role', ROLE_LABELS);

export const createInviteSchema = v.object({ role: roleField, email: makeOptional(emailField) });

export const acceptInviteSchema = v.object({ code: createCodeField('the invite code') });

export const changeRoleSchema = v.object({ role: roleField });

export const memberListQuerySchema = v.object({ ...pageEntries, includeRemoved: flagField });

export const activityQuerySchema = v.object({
  ...pageEntries,
  memberId: makeOptional(memberIdField),
});
