import {
  changePasswordSchema,
  forgotPasswordSchema,
  refreshTokenSchema,
  resetPasswordSchema,
  signInSchema,
  signUpSchema,
  updateProfileSchema,
} from '@qistwar/core/schemas/auth.js';
import { pageQuerySchema } from '@qistwar/core/schemas/list.js';
import { signIn, signUp } from './credentials.js';
import { deleteOtherSessions, listDevices, signOutDevice } from './devices.js';
import { loadProfile } from './loadProfile.js';
import { requestPasswordReset, resetPassword } from './passwordReset.js';
import { changePassword, renameUser } from './profile.js';
import { endSession, refreshSession } from './sessions.js';

const getProfile = ({ pool, user }) => loadProfile(pool, user.id);
const signOutOtherDevices = ({ pool, user, sessionId }) =>
  deleteOtherSessions(pool, user.id, sessionId);

const publicRoutes = [
  { path: '/auth/signup', status: 201, body: signUpSchema, handle: signUp },
  { path: '/auth/signin', body: signInSchema, handle: signIn },
  { path: '/auth/refresh', body: refreshTokenSchema, handle: refreshSession },
  { path: '/auth/signout', body: refreshTokenSchema, handle: endSession },
  { path: '/auth/forgot-password', body: forgotPasswordSchema, handle: requestPasswordReset },
  { path: '/auth/reset-password', body: resetPasswordSchema, handle: resetPassword },
].map((route) => ({ ...route, method: 'post', access: 'public' }));

const userRoutes = [
  { method: 'get', path: '/me', handle: getProfile },
  { method: 'patch', path: '/me', body: updateProfileSchema, handle: renameUser },
  { method: 'post', path: '/me/password', body: changePasswordSchema, handle: changePassword },
  { method: 'get', path: '/me/devices', query: pageQuerySchema, handle: listDevices },
  { method: 'delete', path: '/me/devices', handle: signOutOtherDevices },
  { method: 'delete', path: '/me/devices/:id', handle: signOutDevice },
].map((route) => ({ ...route, access: 'user' }));

export const authRoutes = [...publicRoutes, ...userRoutes];
