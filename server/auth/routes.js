import { refreshTokenSchema, signInSchema, signUpSchema } from '@qistwar/core/schemas/auth.js';
import { signIn, signUp } from './credentials.js';
import { loadProfile } from './loadProfile.js';
import { endSession, refreshSession } from './sessions.js';

export const authRoutes = [
  {
    method: 'post',
    path: '/auth/signup',
    access: 'public',
    status: 201,
    body: signUpSchema,
    handle: signUp,
  },
  { method: 'post', path: '/auth/signin', access: 'public', body: signInSchema, handle: signIn },
  {
    method: 'post',
    path: '/auth/refresh',
    access: 'public',
    body: refreshTokenSchema,
    handle: refreshSession,
  },
  {
    method: 'post',
    path: '/auth/signout',
    access: 'public',
    body: refreshTokenSchema,
    handle: endSession,
  },
  {
    method: 'get',
    path: '/me',
    access: 'user',
    handle: ({ pool, user }) => loadProfile(pool, user.id),
  },
];
