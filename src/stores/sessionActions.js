import { device } from './device.js';

export const { restoreSession, signIn, signUp, signOut, reloadProfile } = device.session;
