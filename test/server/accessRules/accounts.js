import { randomUUID } from 'node:crypto';
import { extractCode, listSentMail } from '../../support/sentMail.js';
import { signUpUser } from '../../support/testShop.js';
import { EVERYONE, OWNER, SIGNED_IN } from './callers.js';

async function prepareRefreshToken({ server }) {
  return { body: { refreshToken: (await signUpUser(server)).session.refreshToken } };
}

export const accountRules = {
  'GET /health': { allow: EVERYONE },
  'POST /auth/signup': {
    allow: EVERYONE,
    prepare: () => ({
      body: { name: 'Bilal', email: `${randomUUID()}@example.test`, password: 'long enough' },
    }),
  },
  'POST /auth/signin': {
    allow: EVERYONE,
    prepare: ({ owner: { email, password } }) => ({ body: { email, password } }),
  },
  'POST /auth/refresh': { allow: EVERYONE, prepare: prepareRefreshToken },
  'POST /auth/signout': { allow: EVERYONE, prepare: prepareRefreshToken },
  'POST /auth/forgot-password': {
    allow: EVERYONE,
    prepare: () => ({ body: { email: `${randomUUID()}@example.test` } }),
  },
  'POST /auth/reset-password': {
    allow: EVERYONE,
    async prepare({ server }) {
      const { email, post } = await signUpUser(server);
      await post('/auth/forgot-password', { email });
      const [mail] = await listSentMail(server, email);
      return { body: { email, code: extractCode(mail), password: 'long enough' } };
    },
  },
  'GET /me': { allow: SIGNED_IN },
  'PATCH /me': { allow: SIGNED_IN, prepare: () => ({ body: { name: 'New Name' } }) },
  'POST /me/password': {
    allow: SIGNED_IN,
    changesCaller: true,
    prepare: (_, { password }) => ({ body: { currentPassword: password, newPassword: password } }),
  },
  'GET /me/devices': { allow: SIGNED_IN },
  'DELETE /me/devices': { allow: SIGNED_IN },
  'DELETE /me/devices/:id': {
    allow: SIGNED_IN,
    async prepare(_, { email, password, get, post }) {
      await post('/auth/signin', { email, password });
      const { items } = await get('/me/devices');
      return { path: `/me/devices/${items.find((device) => !device.isCurrent).id}` };
    },
  },
  'POST /account/delete-request': {
    allow: SIGNED_IN,
    changesCaller: true,
    prepare: (_, { password }) => ({ body: { password } }),
  },
  'DELETE /account/delete-request': { allow: OWNER },
};
