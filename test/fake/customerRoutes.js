import { randomUUID } from 'node:crypto';
import {
  blacklistSchema,
  createCustomerSchema,
  customerListQuerySchema,
} from '@qistwar/core/schemas/customer.js';
import { createGuarantorSchema } from '@qistwar/core/schemas/guarantor.js';
import { searchQuerySchema } from '@qistwar/core/schemas/list.js';
import { buildSearchText, getNamePrefix } from '@qistwar/core/search.js';
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { createConflictError } from './errors.js';
import {
  listCustomerPlans,
  presentCustomer,
  presentGuarantor,
  presentPlan,
  presentPlans,
} from './presenters.js';
import {
  createReadRoutes,
  filterRecords,
  findRecord,
  matchesSearch,
  pickFields,
} from './records.js';

function describeCustomer(context, customerId) {
  const plans = listCustomerPlans(context, customerId).map((plan) => presentPlan(context, plan));
  const guarantors = uniqBy(
    plans.flatMap((plan) => plan.guarantors),
    'id',
  );
  return {
    ...presentCustomer(context, customerId),
    assignedMemberId: null,
    assignedMemberName: null,
    plans,
    guarantors: guarantors.map((guarantor) => ({ ...guarantor, isOnPlan: true })),
  };
}

function describeGuarantor(context, guarantorId) {
  const findLink = (plan) => plan.guarantorLinks.find((link) => link.guarantorId === guarantorId);
  const plansByCustomerId = groupBy(presentPlans(context).filter(findLink), 'customerId');
  const customers = Object.values(plansByCustomerId).map((plans) => ({
    ...plans[0].customer,
    relation: findLink(plans[0]).relation,
    atStake: sumBy(plans, 'balance'),
  }));
  return {
    ...presentGuarantor(context, guarantorId),
    customers,
    totalAtStake: sumBy(customers, 'atStake'),
  };
}

function searchPeople(people, query) {
  const matches = people.filter((person) =>
    matchesSearch(buildSearchText(person, person.plans), query),
  );
  return sortBy(matches, [
    ({ name }) => !name.toLowerCase().startsWith(getNamePrefix(query)),
    ({ name }) => name.toLowerCase(),
  ]);
}

function listCustomers(context) {
  const { q, band, blacklisted } = context.query;
  const customers = context.shop.customers.map(({ id }) => describeCustomer(context, id));
  return searchPeople(filterRecords(customers, { riskBand: band, blacklisted }), q);
}

function listGuarantors(context) {
  const guarantors = context.shop.guarantors.map(({ id }) => describeGuarantor(context, id));
  return searchPeople(guarantors, context.query.q);
}

/** Returns the POST route of a customer or a guarantor. */
function createPersonRoute({ recordName, schema, describePerson }) {
  const tableName = `${recordName}s`;

  function findRepeat(context) {
    const { shop, body } = context;
    const person = shop[tableName].find(({ clientId }) => clientId === body.clientId);
    return person && describePerson(context, person.id);
  }

  function createPerson(context) {
    const { shop, member, body, now } = context;
    if (shop[tableName].some(({ cnic }) => cnic === body.cnic)) {
      const message = `A ${recordName} with this CNIC already exists.`;
      throw createConflictError('cnic_exists', 'cnic', message);
    }
    const id = recordName === 'customer' ? body.clientId : randomUUID();
    const audit = { createdBy: member.id, createdAt: now, updatedAt: now };
    shop[tableName].push({ id, ...pickFields(body, schema.entries), ...audit });
    return describePerson(context, id);
  }

  return {
    method: 'post',
    path: `/${tableName}`,
    access: 'editAccounts',
    status: 201,
    body: schema,
    findRepeat,
    handle: createPerson,
  };
}

function addToBlacklist(context) {
  const { shop, body } = context;
  const customer = findRecord(shop.customers, body.customerId, 'customer');
  shop.blacklistReasonsByCnic.set(customer.cnic, body.reason);
  return describeCustomer(context, customer.id);
}

export const customerRoutes = [
  createPersonRoute({
    recordName: 'customer',
    schema: createCustomerSchema,
    describePerson: describeCustomer,
  }),
  createPersonRoute({
    recordName: 'guarantor',
    schema: createGuarantorSchema,
    describePerson: describeGuarantor,
  }),
  {
    method: 'post',
    path: '/blacklist',
    access: 'manageBlacklist',
    status: 201,
    body: blacklistSchema,
    handle: addToBlacklist,
  },
  ...createReadRoutes({
    recordName: 'customer',
    query: customerListQuerySchema,
    listRecords: listCustomers,
  }),
  ...createReadRoutes({
    recordName: 'guarantor',
    query: searchQuerySchema,
    listRecords: listGuarantors,
  }),
];
