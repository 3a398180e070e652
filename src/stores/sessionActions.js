import { device } from './device.js';

export const { restoreSession, signIn, signUp, resetPassword, signOut, reloadProfile } =
  device.session;
