import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { createApiClient } from '../support/apiClient.js';
import { assertRefusal } from '../support/assertRefusal.js';
import { startTestServer } from '../support/testServer.js';
import { createShop, signUpUser } from '../support/testShop.js';

const server = await startTestServer();
after(server.stop);
const anonymous = createApiClient(server.apiUrl);

const sendSignUp = (fields) =>
  anonymous.request('post', '/auth/signup', {
    name: 'Sana',
    email: 'sana@example.test',
    password: 'long enough',
    ...fields,
  });
const sendSignIn = ({ email, password }) =>
  anonymous.request('post', '/auth/signin', { email, password });

describe('sign-up', () => {
  test('returns a user with no business', async () => {
    const { status, body } = await sendSignUp({ email: ' New@Example.test ' });
    assert.deepEqual(
      [status, body.user, body.member, body.business],
      [201, { id: body.user.id, email: 'new@example.test', name: 'Sana' }, null, null],
    );
  });

  test('refuses a known e-mail address in another case', async () => {
    const { email } = await signUpUser(server);
    assertRefusal(await sendSignUp({ email: email.toUpperCase() }), 409, 'email_exists', 'email');
  });

  for (const [fieldName, value] of [
    ['password', 'short'],
    ['email', 'sana@gmail'],
    ['email', 'sana@example.test\r\nBcc: x@example.test'],
    ['name', '  '],
  ]) {
    test(`refuses the ${fieldName} ${JSON.stringify(value)}`, async () => {
      assertRefusal(await sendSignUp({ [fieldName]: value }), 422, 'invalid_input', fieldName);
    });
  }

  test('stores the password as an Argon2id hash', async () => {
    const { email } = await signUpUser(server);
    const { rows } = await server.pool.query('SELECT password_hash FROM users WHERE email = $1', [
      email,
    ]);
    assert.match(rows[0].password_hash, /^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  });
});

describe('sign-in', () => {
  test('returns the member and the business', async () => {
    const { owner, business } = await createShop(server);
    const { body } = await sendSignIn(owner);
    assert.deepEqual([body.member, body.business], [owner.member, business]);
  });

  test('ignores case and spaces in the e-mail address', async () => {
    const { email, password } = await signUpUser(server);
    assert.equal((await sendSignIn({ email: ` ${email.toUpperCase()} `, password })).status, 200);
  });

  test('gives one response to a wrong password and an unknown address', async () => {
    const { email } = await signUpUser(server);
    const wrongPassword = await sendSignIn({ email, password: 'not the password' });
    const unknownAddress = await sendSignIn({ email: 'nobody@example.test', password: 'anything' });
    assertRefusal(wrongPassword, 401, 'wrong_credentials');
    assert.deepEqual([unknownAddress.status, unknownAddress.body], [401, wrongPassword.body]);
  });
});

describe('own profile', () => {
  test('a new name shows in the team', async () => {
    const { owner } = await createShop(server);
    await owner.patch('/me', { name: 'حاجی رفیق' });
    assert.equal((await owner.get('/members')).items[0].name, 'حاجی رفیق');
  });

  test('a user with no business can change their name', async () => {
    const user = await signUpUser(server);
    assert.equal((await user.patch('/me', { name: 'Bilal' })).user.name, 'Bilal');
  });

  test('a new password replaces the old one', async () => {
    const user = await signUpUser(server);
    await user.post('/me/password', {
      currentPassword: user.password,
      newPassword: 'new password',
    });
    assert.equal((await sendSignIn(user)).status, 401);
    assert.equal((await sendSignIn({ email: user.email, password: 'new password' })).status, 200);
  });

  test('a password change needs the current password', async () => {
    const user = await signUpUser(server);
    const response = await user.request('post', '/me/password', {
      currentPassword: 'wrong',
      newPassword: 'new password',
    });
    assertRefusal(response, 422, 'wrong_password', 'currentPassword');
  });

  test('a password change signs out every device but this one', async () => {
    const user = await signUpUser(server);
    const otherDevice = createApiClient(server.apiUrl, (await sendSignIn(user)).body);
    await user.post('/me/password', {
      currentPassword: user.password,
      newPassword: 'new password',
    });
    assert.equal((await otherDevice.request('get', '/me')).status, 401);
    assert.equal((await user.request('get', '/me')).status, 200);
  });
});
