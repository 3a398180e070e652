import { ACCESS_TOKEN_EXPIRY_MS } from '../../offline/support.js';

// What the owner does at the counter, on a reliable connection. Each takes `(random, simulation)`.

const getPlan = ({ shop }, { id }) => shop.owner.get(`/plans/${id}`);

/** A device may have changed the plan since it was read, so a rule may refuse the request. */
async function sendOrSkip({ shop }, method, path, body) {
  const { status } = await shop.owner.request(method, path, body);
  if (status >= 300 && status !== 422) throw new Error(`${method} ${path} returned ${status}`);
}

async function replaceFinishedPlan(random, simulation) {
  const { shop, sharedPlans } = simulation;
  const { items: openPlans } = await shop.owner.get('/plans?open=true&limit=200');
  const index = sharedPlans.findIndex((plan) => !openPlans.some(({ id }) => id === plan.id));
  if (index >= 0) sharedPlans[index] = await shop.addPlan();
}

function closePlan(random, simulation) {
  const path = `/plans/${random.pickItem(simulation.sharedPlans).id}/close`;
  return sendOrSkip(simulation, 'post', path, { kind: 'written_off', reason: 'Left town' });
}

async function deletePayment(random, simulation) {
  const { payments } = await getPlan(simulation, random.pickItem(simulation.sharedPlans));
  if (payments.length === 0) return;
  await sendOrSkip(simulation, 'delete', `/payments/${random.pickItem(payments).id}`, {
    reason: 'Mistake',
  });
}

async function resolveHeldPayment(random, simulation) {
  const [held] = (await simulation.shop.owner.get('/held-payments?status=held&limit=1')).items;
  if (!held) return;
  const plan = await getPlan(simulation, random.pickItem(simulation.sharedPlans));
  const appliedAmount = Math.min(
    plan.balance,
    random.pickItem([0, Math.floor(held.amount / 2), held.amount]),
  );
  await sendOrSkip(simulation, 'post', `/held-payments/${held.id}/resolve`, {
    planId: plan.id,
    appliedAmount,
  });
}

async function changeRole(random, { shop, staff }) {
  await shop.owner.patch(`/members/${staff.member.id}`, {
    role: random.pickItem(['staff', 'recovery']),
  });
}

export async function rejoinShop({ shop, removableUser }) {
  if ((await removableUser.get('/me')).member) return;
  const { code } = await shop.owner.post('/invites', { role: 'recovery' });
  await removableUser.post('/invites/accept', { code });
}

export const SHOP_OPERATIONS = [
  { name: 'new plan', weight: 590, run: replaceFinishedPlan },
  {
    name: 'overdue check',
    weight: 10,
    run: (_, { shop }) => shop.owner.post('/sync/overdue-check'),
  },
  { name: 'close a plan', weight: 30, run: closePlan },
  { name: 'delete a payment', weight: 80, run: deletePayment },
  { name: 'resolve a held payment', weight: 180, run: resolveHeldPayment },
  {
    name: 'expire all tokens',
    weight: 50,
    run: (_, { server }) => server.clock.advance(ACCESS_TOKEN_EXPIRY_MS),
  },
  { name: 'change a role', weight: 10, run: changeRole },
  {
    name: 'remove a member',
    weight: 10,
    run: (_, { shop, removableUser }) => shop.owner.delete(`/members/${removableUser.member.id}`),
  },
  { name: 'rejoin', weight: 40, run: (_, simulation) => rejoinShop(simulation) },
];
