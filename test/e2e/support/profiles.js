import { getField } from './actions.js';

export const PROFILE = {
  'Full name': 'Bilal Hussain',
  "Father's name": 'Ghulam Rasool',
  CNIC: '3520276543211',
  Mobile: '0321 7654321',
  Address: 'Street 3, Township',
};

/** Fills the required fields of a customer or guarantor form, with `overrides` by label. */
export async function fillProfile(page, overrides) {
  for (const [label, text] of Object.entries({ ...PROFILE, ...overrides })) {
    await getField(page, label).fill(text);
  }
}
