import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY_MS } from '../../server/durations.js';
import { assertRefusal } from '../support/assertRefusal.js';
import { extractCode, listSentMail } from '../support/sentMail.js';
import { startTestServer } from '../support/testServer.js';
import { createShop, signUpUser } from '../support/testShop.js';

const server = await startTestServer();
after(server.stop);
const { owner, business } = await createShop(server);

const createInvite = (fields) => owner.post('/invites', { role: 'recovery', ...fields });
const sendCode = (user, code) => user.request('post', '/invites/accept', { code });

test('a code joins its business with its role, whatever its case and spaces', async () => {
  const { code } = await createInvite();
  const { body } = await sendCode(await signUpUser(server), ` ${code.toLowerCase()} `);
  assert.deepEqual([body.business.id, body.member.role], [business.id, 'recovery']);
});

test('a code has eight characters, none of them easy to misread', async () => {
  assert.match((await createInvite()).code, /^[2-9A-HJKMNP-Z]{8}$/);
});

test('an invite with an e-mail address is mailed', async () => {
  const invite = await createInvite({ email: 'Waqas@example.test' });
  const [mail] = await listSentMail(server, 'waqas@example.test');
  assert.deepEqual([invite.emailStatus, extractCode(mail)], ['sent', invite.code]);
});

test('of two users who send a code at once, one joins', async () => {
  const { code } = await createInvite();
  const users = await Promise.all([signUpUser(server), signUpUser(server)]);
  const responses = await Promise.all(users.map((user) => sendCode(user, code)));
  assert.deepEqual(responses.map((response) => response.status).sort(), [200, 422]);
});

test("a user who sends two businesses' codes at once joins one", async () => {
  const otherShop = await createShop(server);
  const invites = [await createInvite(), await otherShop.owner.post('/invites', { role: 'staff' })];
  const user = await signUpUser(server);
  const responses = await Promise.all(invites.map(({ code }) => sendCode(user, code)));
  assert.deepEqual(responses.map((response) => response.status).sort(), [200, 422]);
});

test('a member of another business is refused, and the code stays usable', async () => {
  const { code } = await createInvite();
  assertRefusal(await sendCode((await createShop(server)).owner, code), 422, 'already_member');
  assert.equal((await sendCode(await signUpUser(server), code)).status, 200);
});

test('a code expires after seven days', async () => {
  const { code } = await createInvite();
  server.clock.advance(7 * DAY_MS);
  assertRefusal(await sendCode(await signUpUser(server), code), 422, 'invalid_code', 'code');
});

test('a withdrawn code is refused', async () => {
  const { id, code } = await createInvite();
  await owner.delete(`/invites/${id}`);
  assertRefusal(await sendCode(await signUpUser(server), code), 422, 'invalid_code', 'code');
});

test('the list leaves out used and expired invites', async () => {
  const shop = await createShop(server);
  await shop.owner.post('/invites', { role: 'staff' });
  server.clock.advance(7 * DAY_MS);
  await shop.addMember('staff');
  const { code } = await shop.owner.post('/invites', { role: 'staff' });
  assert.deepEqual(
    (await shop.owner.get('/invites')).items.map((invite) => invite.code),
    [code],
  );
});
