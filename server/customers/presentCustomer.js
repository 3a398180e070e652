import { getRiskBand } from '@qistwar/core/risk.js';
import { presentPerson } from '../people/personFields.js';

/** A customer as a list shows them. */
export function presentCustomer(customer, { balance, arrears, nextDueDate, riskScore }, member) {
  return Object.assign(presentPerson(customer, member), {
    balance,
    arrears,
    nextDueDate,
    riskScore,
    riskBand: getRiskBand(riskScore),
  });
}
