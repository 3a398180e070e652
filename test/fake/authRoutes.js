import { randomUUID } from 'node:crypto';
import { refreshTokenSchema, signInSchema, signUpSchema } from '@qistwar/core/schemas/auth.js';
import { HttpError } from '../../server/http/errors.js';
import { createConflictError, createNotSignedInError } from './errors.js';

const presentProfile = ({ id, email, name, member, shop }) => ({
  user: { id, email, name },
  member,
  business: shop && shop.business,
});

function startSession({ usersByAccessToken, usersByRefreshToken }, user) {
  const tokens = { accessToken: randomUUID(), refreshToken: randomUUID() };
  usersByAccessToken.set(tokens.accessToken, user);
  usersByRefreshToken.set(tokens.refreshToken, user);
  return { ...tokens, ...presentProfile(user) };
}

function signUp(context) {
  const { users, body } = context;
  if (users.some(({ email }) => email === body.email)) {
    const message = 'An account with this email already exists. Sign in instead.';
    throw createConflictError('email_exists', 'email', message);
  }
  const user = { id: randomUUID(), ...body, member: null, shop: null };
  users.push(user);
  return startSession(context, user);
}

function signIn(context) {
  const { users, body } = context;
  const user = users.find(({ email }) => email === body.email);
  if (user?.password !== body.password) {
    throw new HttpError(401, 'wrong_credentials', 'The email or password is wrong.');
  }
  return startSession(context, user);
}

function refreshSession(context) {
  const user = context.usersByRefreshToken.get(context.body.refreshToken);
  if (!user) throw createNotSignedInError();
  return startSession(context, user);
}

function endSession({ usersByRefreshToken, body }) {
  usersByRefreshToken.delete(body.refreshToken);
}

const publicPost = { method: 'post', access: 'public' };

export const authRoutes = [
  { ...publicPost, path: '/auth/signup', status: 201, body: signUpSchema, handle: signUp },
  { ...publicPost, path: '/auth/signin', body: signInSchema, handle: signIn },
  { ...publicPost, path: '/auth/refresh', body: refreshTokenSchema, handle: refreshSession },
  {
    ...publicPost,
    path: '/auth/signout',
    status: 204,
    body: refreshTokenSchema,
    handle: endSession,
  },
  { method: 'get', path: '/me', access: 'user', handle: ({ user }) => presentProfile(user) },
];
