import { createTestDevice } from '../../support/testDevice.js';
import {
  loseRequest,
  loseResponse,
  repeatRequest,
  respondWith,
} from '../../support/testNetwork.js';
import { createShop } from '../../support/testShop.js';
import { DEVICE_OPERATIONS, signIn } from './deviceOperations.js';
import {
  assertBooksEqualServer,
  assertPaymentsAccountedFor,
  assertPrivateBalance,
} from './invariants.js';
import { createRandom } from './random.js';
import { rejoinShop, SHOP_OPERATIONS } from './shopOperations.js';

const SHARED_PLAN_COUNT = 12;
const PRIVATE_PLAN_TERMS = { cashPrice: 100_000_000, advance: 0, markupPct: 0 };

const NETWORK_FAULTS = [
  { name: 'delivered', weight: 80 },
  { name: 'request lost', weight: 5, fault: loseRequest },
  { name: 'response lost', weight: 8, fault: loseResponse },
  { name: 'delivered twice', weight: 5, fault: repeatRequest },
  { name: 'answered 500', weight: 2, fault: respondWith(500, { error: { code: 'server_error' } }) },
];

function incrementCount(counts, name) {
  counts[name] = (counts[name] ?? 0) + 1;
}

/** Creates a shop and its actors. An actor is a device with a plan that no other device pays. */
async function createSimulation(server, seed) {
  // Late in the day, so that a short run also passes midnight.
  server.clock.setTime(`${server.clock.getToday()}T23:00:00+05:00`);
  const shop = await createShop(server);
  const staff = await shop.addMember('staff');
  const agent = await shop.addMember('recovery');
  const removableUser = await shop.addMember('recovery');
  const sharedPlans = await Promise.all(
    Array.from({ length: SHARED_PLAN_COUNT }, () => shop.addPlan()),
  );
  const actors = [];
  for (const [index, user] of [shop.owner, staff, agent, agent, removableUser].entries()) {
    const privatePlan = await shop.addPlan(PRIVATE_PLAN_TERMS);
    const random = createRandom(`${seed}/device ${index}`);
    actors.push({
      user,
      device: createTestDevice(server),
      random,
      privatePlan,
      expectedPrivateBalance: privatePlan.balance,
    });
  }
  return { server, shop, staff, removableUser, sharedPlans, actors, payments: [] };
}

function injectFaults({ network }, random, requestCounts) {
  network.chooseFault = () => {
    const { name, fault } = random.pickWeighted(NETWORK_FAULTS);
    incrementCount(requestCounts, name);
    return fault;
  };
}

async function runDeviceOperation(actor, simulation, operationCounts) {
  const { status, member } = actor.device.getSession();
  let operation = actor.random.pickWeighted(DEVICE_OPERATIONS);
  if (status === 'signedOut') operation = { name: 'sign in', run: signIn };
  // Without a membership the app shows no form. It reloads the profile when it starts.
  else if (!member) operation = { name: 'restart without a business', run: restartConnected };
  incrementCount(operationCounts, operation.name);
  await operation.run(actor, simulation);
  // A removed member's payments are held, so they leave the balance.
  if (actor.user !== simulation.removableUser) assertPrivateBalance(actor);
}

function restartConnected({ device }) {
  device.network.isConnected = true;
  return device.restart();
}

/** Ends the faults, and lets each device send its Outbox and then catch up with the others. */
async function drainOutboxes(simulation) {
  await rejoinShop(simulation);
  for (const actor of simulation.actors) {
    const { device } = actor;
    device.network.chooseFault = () => undefined;
    await restartConnected(actor);
    if (device.getSession().status === 'signedOut') await signIn(actor);
    await device.reloadProfile();
    await device.sync();
  }
  for (const { device } of simulation.actors) await device.sync();
}

/**
 * Runs five devices with the app's real data layer, and the owner at the counter, against `server`.
 * They act concurrently, so `seed` fixes their choices but not how their requests interleave.
 * Throws if an invariant fails; otherwise returns what happened.
 */
export async function runSimulation(server, { seed, operationCount }) {
  const simulation = await createSimulation(server, seed);
  const shopRandom = createRandom(`${seed}/shop`);
  const operationCounts = {};
  const requestCounts = {};
  for (const [index, { device }] of simulation.actors.entries()) {
    injectFaults(device, createRandom(`${seed}/network ${index}`), requestCounts);
  }

  const roundCount = Math.ceil(operationCount / (simulation.actors.length + 1));
  for (let round = 0; round < roundCount; round += 1) {
    const shopOperation = shopRandom.pickWeighted(SHOP_OPERATIONS);
    incrementCount(operationCounts, shopOperation.name);
    await Promise.all([
      shopOperation.run(shopRandom, simulation),
      ...simulation.actors.map((actor) => runDeviceOperation(actor, simulation, operationCounts)),
    ]);
  }

  await drainOutboxes(simulation);
  const payments = await assertPaymentsAccountedFor(simulation);
  const accountCount = await assertBooksEqualServer(simulation);
  return { operationCounts, requestCounts, payments, accountCount };
}
