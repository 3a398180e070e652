import { buildUploadForm, createImage, uploadPhoto } from '../../support/uploads.js';
import { ALL_ROLES, COUNTER_ROLES, OWNER } from './callers.js';

const addInvite = ({ owner }) => owner.post('/invites', { role: 'staff' });
const addMemberPath = async (shop) => `/members/${(await shop.addMember('staff')).member.id}`;

// A user belongs to one business at a time.
const withoutBusinessOnly = { allow: ['removed'], deniedStatus: 422, changesCaller: true };

export const teamRules = {
  'POST /business': {
    ...withoutBusinessOnly,
    prepare: () => ({ body: { name: 'Second Shop', city: 'Multan', phone: '03001234567' } }),
  },
  'GET /business': { allow: ALL_ROLES },
  'PATCH /business': {
    allow: OWNER,
    prepare: async ({ owner }) => ({ body: { logoUrl: await uploadPhoto(owner) } }),
  },
  'POST /invites/accept': {
    ...withoutBusinessOnly,
    prepare: async (shop) => ({ body: { code: (await addInvite(shop)).code } }),
  },
  'POST /invites': { allow: OWNER, prepare: () => ({ body: { role: 'owner' } }) },
  'GET /invites': { allow: OWNER },
  'DELETE /invites/:id': {
    allow: OWNER,
    prepare: async (shop) => ({ path: `/invites/${(await addInvite(shop)).id}` }),
  },
  'GET /members': { allow: OWNER },
  'GET /members/:id': {
    allow: OWNER,
    prepare: ({ owner }) => ({ path: `/members/${owner.member.id}` }),
  },
  'PATCH /members/:id': {
    allow: OWNER,
    prepare: async (shop) => ({ path: await addMemberPath(shop), body: { role: 'recovery' } }),
  },
  'DELETE /members/:id': {
    allow: OWNER,
    prepare: async (shop) => ({ path: await addMemberPath(shop) }),
  },
  'GET /activity': {
    allow: OWNER,
    ignoresForeignIds: true,
    prepare: ({ owner }) => ({ path: `/activity?memberId=${owner.member.id}` }),
  },
  'POST /files': {
    allow: COUNTER_ROLES,
    prepare: async () => ({ body: buildUploadForm(await createImage().jpeg().toBuffer()) }),
  },
  'GET /files/:id': {
    allow: COUNTER_ROLES,
    prepare: async ({ owner }) => ({ path: await uploadPhoto(owner) }),
  },
};
