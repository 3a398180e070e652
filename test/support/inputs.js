import { randomUUID } from 'node:crypto';

let personCount = 0;

function buildPersonInput() {
  personCount += 1;
  const suffix = String(personCount).padStart(7, '0');
  return { cnic: `35202${suffix}1`, mobile: `0300${suffix}`, address: 'House 4, Street 9, Ichhra' };
}

export function buildCustomerInput(overrides) {
  return {
    clientId: randomUUID(),
    name: 'Imran Yousaf',
    fatherName: 'Yousaf Ali',
    ...buildPersonInput(),
    ...overrides,
  };
}

export function buildGuarantorInput(overrides) {
  return {
    name: 'Tariq Mehmood',
    fatherName: 'Mehmood Ahmed',
    relation: 'Brother',
    ...buildPersonInput(),
    ...overrides,
  };
}

/** The standard plan: cash 60,000, advance 10,000 and 20% give six installments of 10,000. */
export function buildPlanInput(overrides) {
  return {
    clientId: randomUUID(),
    productName: 'Galaxy A15',
    category: 'mobile',
    cashPrice: 60_000,
    advance: 10_000,
    markupPct: 20,
    months: 6,
    ...overrides,
  };
}

export function buildPaymentInput(overrides) {
  return { clientId: randomUUID(), method: 'cash', ...overrides };
}
