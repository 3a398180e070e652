import noop from 'lodash/noop.js';
import { saveChange } from './saveChange.js';
import { reloadProfile } from './sessionActions.js';

/** saveChange for the user, their membership or the business, which the session store also holds. */
export async function saveProfileChange(change) {
  const result = await saveChange(change);
  // The change is saved, so a failed reload is no error: the next sync brings the profile.
  await reloadProfile().catch(noop);
  return result;
}
