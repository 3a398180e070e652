import { randomBytes, randomUUID } from 'node:crypto';
import { DEFAULT_AGREEMENT_TERMS } from '@qistwar/core/documents/defaultTerms.js';
import { createFieldError } from '@qistwar/core/errors.js';
import { DEFAULT_TEMPLATES } from '@qistwar/core/messages/templates.js';
import { deleteRequestSchema } from '@qistwar/core/schemas/auth.js';
import { createBusinessSchema } from '@qistwar/core/schemas/business.js';
import { pageQuerySchema } from '@qistwar/core/schemas/list.js';
import { acceptInviteSchema, createInviteSchema } from '@qistwar/core/schemas/team.js';
import remove from 'lodash/remove.js';
import { addMilliseconds, DAY_MS } from '../../server/durations.js';
import { createReadRoutes } from './records.js';

function joinShop({ user, now }, shop, role) {
  const { id: userId, name, email } = user;
  const businessId = shop.business.id;
  const member = {
    id: randomUUID(),
    businessId,
    userId,
    name,
    email,
    role,
    active: true,
    createdAt: now,
  };
  shop.members.push(member);
  Object.assign(user, { member, shop });
  return { business: shop.business, member };
}

function createBusiness(context) {
  const { body, now } = context;
  const business = {
    id: randomUUID(),
    ...body,
    logoUrl: null,
    defaultMarkupPct: 20,
    agreementTerms: DEFAULT_AGREEMENT_TERMS,
    ...DEFAULT_TEMPLATES,
    deleteAt: null,
    createdAt: now,
  };
  const shop = {
    business,
    members: [],
    invites: [],
    customers: [],
    guarantors: [],
    plans: [],
    reminders: [],
    visits: [],
    blacklistReasonsByCnic: new Map(),
  };
  return joinShop(context, shop, 'owner');
}

function createInvite({ shop, body, now }) {
  const invite = {
    id: randomUUID(),
    businessId: shop.business.id,
    code: randomBytes(4).toString('hex').toUpperCase(),
    role: body.role,
    email: body.email ?? null,
    expiresAt: addMilliseconds(now, 7 * DAY_MS),
    usedBy: null,
  };
  shop.invites.push(invite);
  return invite;
}

function acceptInvite(context) {
  const { users, body } = context;
  const hasCode = (invite) => invite.code === body.code;
  const shop = users.find((candidate) => candidate.shop?.invites.some(hasCode))?.shop;
  if (!shop) {
    const message = 'This code is wrong, used or expired. Ask the owner for a new one.';
    throw createFieldError('invalid_code', 'code', message);
  }
  const [invite] = remove(shop.invites, hasCode);
  return joinShop(context, shop, invite.role);
}

function requestDeletion({ user, member, shop, body, now }) {
  if (body.password !== user.password) {
    throw createFieldError('wrong_password', 'password', 'This password is wrong.');
  }
  if (member.role === 'owner') {
    shop.business.deleteAt = addMilliseconds(now, 30 * DAY_MS);
    return { deleteAt: shop.business.deleteAt };
  }
  remove(shop.members, { id: member.id });
  Object.assign(user, { member: null, shop: null });
  return { deleteAt: null };
}

export const accountRoutes = [
  {
    method: 'post',
    path: '/business',
    access: 'user',
    status: 201,
    body: createBusinessSchema,
    handle: createBusiness,
  },
  { method: 'get', path: '/business', access: 'viewAccounts', handle: ({ shop }) => shop.business },
  {
    method: 'post',
    path: '/invites',
    access: 'manageBusiness',
    status: 201,
    body: createInviteSchema,
    handle: createInvite,
  },
  {
    method: 'post',
    path: '/invites/accept',
    access: 'user',
    body: acceptInviteSchema,
    handle: acceptInvite,
  },
  {
    method: 'post',
    path: '/account/delete-request',
    access: 'viewAccounts',
    body: deleteRequestSchema,
    handle: requestDeletion,
  },
  ...createReadRoutes({
    recordName: 'invite',
    access: 'manageBusiness',
    query: pageQuerySchema,
    listRecords: ({ shop }) => shop.invites,
  }),
  ...createReadRoutes({
    recordName: 'member',
    access: 'manageBusiness',
    query: pageQuerySchema,
    listRecords: ({ shop }) => shop.members,
  }),
];
