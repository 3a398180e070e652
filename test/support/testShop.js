import { randomUUID } from 'node:crypto';
import { addMonths, getBusinessDay } from '@qistwar/core/days.js';
import memoize from 'lodash/memoize.js';
import { createServerClient } from './apiClient.js';
import {
  buildCustomerInput,
  buildGuarantorInput,
  buildPaymentInput,
  buildPlanInput,
} from './inputs.js';

// Users of the same name share a password, so that a test server can reuse its hash.
const getPassword = memoize((_name) => randomUUID());

/** Signs up a user with no business. Returns their API client with `email` and `password`. */
export async function signUpUser(server, name = 'Haji Rafiq') {
  const credentials = { email: `${randomUUID()}@example.test`, password: getPassword(name) };
  const user = { ...credentials, name };
  const session = server.insertUser
    ? await server.insertUser(user)
    : await createServerClient(server).post('/auth/signup', user);
  return { ...createServerClient(server, session), ...credentials };
}

/** Creates a business through the API of `server` (`{ apiUrl, clock }`), with shortcuts to fill it. */
export async function createShop(server, overrides) {
  const owner = await signUpUser(server);
  const { business, member } = await owner.post('/business', {
    name: 'Rafiq Electronics',
    city: 'Lahore',
    phone: '03001112233',
    ...overrides,
  });
  owner.member = member;
  const getToday = () => getBusinessDay(server.clock.now());

  async function addMember(role, name = `Member ${role}`) {
    const { code } = await owner.post('/invites', { role });
    const user = await signUpUser(server, name);
    return { ...user, member: (await user.post('/invites/accept', { code })).member };
  }

  const addCustomer = (fields) => owner.post('/customers', buildCustomerInput(fields));
  const addGuarantor = (fields) => owner.post('/guarantors', buildGuarantorInput(fields));

  /** Completes a plan input with a new customer and guarantor where `fields` names none. */
  async function preparePlanInput(fields = {}) {
    return buildPlanInput({
      customerId: fields.customerId ?? (await addCustomer()).id,
      guarantorIds: fields.guarantorIds ?? [(await addGuarantor()).id],
      firstDueDate: addMonths(getToday(), 1),
      ...fields,
    });
  }

  const addPlan = async (fields, client = owner) =>
    client.post('/plans', await preparePlanInput(fields));

  const addPayment = (plan, amount, fields, client = owner) =>
    client.post(
      '/payments',
      buildPaymentInput({ planId: plan.id, amount, date: getToday(), ...fields }),
    );

  return {
    business,
    owner,
    addMember,
    addCustomer,
    addGuarantor,
    preparePlanInput,
    addPlan,
    addPayment,
  };
}

/** createShop for tests that share a server and move its clock: it first resets the clock. */
export function createShopOnStartDay(server) {
  server.clock.reset();
  return createShop(server);
}
