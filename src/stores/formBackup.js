import noop from 'lodash/noop.js';
import { cacheStorage } from '../services/cacheStorage';
import { FORM_BACKUP_KEY } from './createSession.js';
import { useSessionStore } from './sessionStore.js';

// A phone that is low on memory kills the app while the camera is in front. A backup is
// `{ path, fieldName, values }`: the form's URL path, its photo field and what was entered.
let restoredBackup = null;

const removeStoredBackup = () => cacheStorage.multiRemove([FORM_BACKUP_KEY]).catch(noop);

/** Keeps `backup` in storage while `task` runs. A full storage does not stop the task. */
export async function runWithFormBackup(backup, task) {
  await cacheStorage.multiSet([[FORM_BACKUP_KEY, JSON.stringify(backup)]]).catch(noop);
  return task().finally(removeStoredBackup);
}

/** Moves the backup that a killed run left in storage into memory. Returns it, or null. */
export async function restoreFormBackup() {
  restoredBackup = JSON.parse((await cacheStorage.getItem(FORM_BACKUP_KEY)) ?? 'null');
  if (restoredBackup) await removeStoredBackup();
  return restoredBackup;
}

/** Returns the restored backup's `values` once, if `path` and `fieldName` match, or else null. */
export function consumeFormBackup({ path, fieldName }) {
  if (restoredBackup?.fieldName !== fieldName || restoredBackup.path !== path) return null;
  const { values } = restoredBackup;
  restoredBackup = null;
  return values;
}

useSessionStore.subscribe(({ status }) => {
  if (status === 'signedOut') restoredBackup = null;
});
