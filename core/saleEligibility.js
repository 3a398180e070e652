import { createFieldError } from './errors.js';

const REQUIRED_PROFILE_LABELS = { fatherName: "father's name", cnic: 'CNIC', address: 'address' };

/** Returns, in users' words, the required fields that an imported profile lacks. */
export function listMissingProfileFields(person) {
  return Object.entries(REQUIRED_PROFILE_LABELS)
    .filter(([fieldName]) => !person[fieldName])
    .map(([, label]) => label);
}

/** Throws a RuleError unless `customer` may start a new plan. */
export function validateBuyer(customer) {
  if (customer.blacklisted) {
    const message = `${customer.name} is blacklisted: ${customer.blacklistReason}`;
    throw createFieldError('customer_blacklisted', 'customerId', message);
  }
  const missingFields = listMissingProfileFields(customer);
  if (missingFields.length > 0) {
    const message = `Complete this customer's profile before a new sale. Missing: ${missingFields.join(', ')}.`;
    throw createFieldError('profile_incomplete', 'customerId', message);
  }
}

export const isSamePerson = (person, other) => Boolean(person.cnic) && person.cnic === other.cnic;

/** Throws a RuleError at `fieldName` if `guarantor` and `customer` are the same person. */
export function validateGuarantor(guarantor, customer, fieldName = 'guarantorIds') {
  if (isSamePerson(guarantor, customer)) {
    const message = 'A customer cannot be their own guarantor.';
    throw createFieldError('guarantor_is_buyer', fieldName, message);
  }
}
