import { pageQuerySchema } from '@qistwar/core/schemas/list.js';
import {
  acceptInviteSchema,
  changeRoleSchema,
  createInviteSchema,
  memberListQuerySchema,
} from '@qistwar/core/schemas/team.js';
import { acceptInvite } from './acceptInvite.js';
import { changeMemberRole, removeMember } from './changeMembers.js';
import { createInvite } from './createInvite.js';
import { listInvites, withdrawInvite } from './invites.js';
import { listMembers, loadMember } from './memberQueries.js';

const access = 'manageBusiness';

const getMember = ({ pool, businessId, params }) => loadMember(pool, businessId, params.id);

export const teamRoutes = [
  {
    method: 'post',
    path: '/invites/accept',
    access: 'user',
    body: acceptInviteSchema,
    handle: acceptInvite,
  },
  {
    method: 'post',
    path: '/invites',
    access,
    status: 201,
    body: createInviteSchema,
    handle: createInvite,
  },
  { method: 'get', path: '/invites', access, query: pageQuerySchema, handle: listInvites },
  { method: 'delete', path: '/invites/:id', access, handle: withdrawInvite },
  { method: 'get', path: '/members', access, query: memberListQuerySchema, handle: listMembers },
  { method: 'get', path: '/members/:id', access, handle: getMember },
  {
    method: 'patch',
    path: '/members/:id',
    access,
    body: changeRoleSchema,
    handle: changeMemberRole,
  },
  { method: 'delete', path: '/members/:id', access, handle: removeMember },
];
