import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { getPlanBalance } from '@qistwar/core/book/figures.js';
import { buildCustomerInput, buildPaymentInput } from '../../support/inputs.js';

// Each operation takes `(actor, simulation)`; see runSimulation.js.

const MAX_KILL_DELAY_MS = 15;

/** A failed request is part of the simulation. Any other error is a defect. */
function ignoreApiError(error) {
  if (error.name !== 'ApiError') throw error;
}

/** Chooses from the device's own book, which may be stale, so that some payments no longer fit. */
function choosePayment({ device, random, privatePlan }, { sharedPlans }) {
  const { customerId } = random.pickItem(sharedPlans);
  const [plan] = device.getBook()?.accounts.get(customerId)?.plans ?? [];
  if (!plan || random.drawInteger(10) === 0) {
    return { planId: privatePlan.id, amount: 1 + random.drawInteger(1000) };
  }
  const amount = Math.min(getPlanBalance(plan), 1000 * (1 + random.drawInteger(10)));
  return { planId: plan.id, amount };
}

/** Returns the ledger entry, whose `outcome` is what the member was told, and the running save. */
function startPayment(actor, simulation) {
  const body = buildPaymentInput({
    ...choosePayment(actor, simulation),
    date: simulation.server.clock.getToday(),
  });
  const entry = { ...body, memberId: actor.user.member.id, outcome: 'unknown' };
  simulation.payments.push(entry);
  const saving = actor.device.saveChange({ path: '/payments', body }).then(
    () => acceptPayment(actor, entry),
    (error) => {
      ignoreApiError(error);
      entry.outcome = 'refused';
    },
  );
  return { entry, saving };
}

function acceptPayment(actor, entry) {
  entry.outcome = 'accepted';
  if (entry.planId === actor.privatePlan.id) actor.expectedPrivateBalance -= entry.amount;
}

async function killDuringPayment(actor, simulation) {
  const { device, random } = actor;
  const { entry } = startPayment(actor, simulation);
  await delay(random.drawInteger(MAX_KILL_DELAY_MS));
  await device.restart();
  if (entry.outcome !== 'unknown') return;
  // The member was told nothing, and goes by what the Outbox shows after the restart.
  if (device.getOutboxItems().some(({ id }) => id === entry.clientId)) acceptPayment(actor, entry);
  else entry.outcome = 'refused';
}

async function syncDevice({ device }) {
  await Promise.all([device.sendOutbox(), device.pullChanges().catch(ignoreApiError)]);
}

async function killDuringSync(actor) {
  syncDevice(actor);
  await delay(actor.random.drawInteger(MAX_KILL_DELAY_MS));
  await actor.device.restart();
}

async function addCustomer({ device }, fields) {
  const body = buildCustomerInput(fields);
  await device.saveChange({ path: '/customers', body }).catch(ignoreApiError);
}

const addKnownCustomer = (actor) => addCustomer(actor, { cnic: actor.privatePlan.customer.cnic });

async function logReminder({ device, random }, { sharedPlans }) {
  const { customerId } = random.pickItem(sharedPlans);
  const body = { clientId: randomUUID(), customerId, text: 'Please pay.' };
  await device.saveChange({ path: '/reminders', body }).catch(ignoreApiError);
}

/** Also tries the pending items, which the Outbox must keep. */
async function discardEverything({ device }) {
  for (const { id } of device.getOutboxItems()) await device.getWorkspace().outbox.discardItem(id);
}

export async function signIn({ device, user }) {
  device.network.isConnected = true;
  await device.signIn(user).catch(ignoreApiError);
}

function connect({ device }) {
  device.network.isConnected = true;
}

export const DEVICE_OPERATIONS = [
  {
    name: 'payment',
    weight: 350,
    run: (actor, simulation) => startPayment(actor, simulation).saving,
  },
  { name: 'new customer', weight: 20, run: (actor) => addCustomer(actor) },
  { name: 'customer with a known CNIC', weight: 10, run: addKnownCustomer },
  { name: 'reminder', weight: 40, run: logReminder },
  { name: 'send and pull together', weight: 200, run: syncDevice },
  { name: 'pull', weight: 120, run: ({ device }) => device.pullChanges().catch(ignoreApiError) },
  { name: 'retry timer', weight: 80, run: ({ device }) => device.runTimers() },
  { name: 'disconnect', weight: 30, run: ({ device }) => device.disconnect() },
  { name: 'connect', weight: 70, run: connect },
  { name: 'kill during a payment', weight: 25, run: killDuringPayment },
  { name: 'kill during a sync', weight: 25, run: killDuringSync },
  { name: 'discard', weight: 27, run: discardEverything },
  { name: 'sign out', weight: 3, run: ({ device }) => device.signOut() },
];
