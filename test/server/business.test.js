import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { DEFAULT_AGREEMENT_TERMS } from '@qistwar/core/documents/defaultTerms.js';
import { DEFAULT_TEMPLATES } from '@qistwar/core/messages/templates.js';
import { assertRefusal } from '../support/assertRefusal.js';
import { startTestServer } from '../support/testServer.js';
import { createShop, signUpUser } from '../support/testShop.js';
import { uploadPhoto } from '../support/uploads.js';

const server = await startTestServer();
after(server.stop);

describe('a business', () => {
  test('starts with the default terms and templates', async () => {
    const { business } = await createShop(server, { phone: '042-35761234' });
    assert.deepEqual(business, {
      id: business.id,
      name: 'Rafiq Electronics',
      city: 'Lahore',
      phone: '+924235761234',
      logoUrl: null,
      defaultMarkupPct: 20,
      agreementTerms: DEFAULT_AGREEMENT_TERMS,
      ...DEFAULT_TEMPLATES,
      deleteAt: null,
      createdAt: server.clock.now().toISOString(),
    });
  });

  test('is created once by two requests at once', async () => {
    const user = await signUpUser(server);
    const input = { name: 'Sent Twice', city: 'Multan', phone: '03001234567' };
    await Promise.all([1, 2].map(() => user.request('post', '/business', input)));
    assert.equal(
      (await server.pool.query("SELECT FROM businesses WHERE name = 'Sent Twice'")).rowCount,
      1,
    );
  });

  test('changes only the fields that an edit names', async () => {
    const { owner, business } = await createShop(server);
    const edited = await owner.patch('/business', {
      defaultMarkupPct: '32.5',
      deleteAt: '2027-01-01',
    });
    assert.deepEqual(edited, { ...business, defaultMarkupPct: 32.5 });
  });

  test('can have its logo removed', async () => {
    const { owner } = await createShop(server);
    await owner.patch('/business', { logoUrl: await uploadPhoto(owner) });
    assert.equal((await owner.patch('/business', { logoUrl: null })).logoUrl, null);
  });

  for (const [fieldName, value] of [
    ['name', ''],
    ['defaultMarkupPct', 201],
    ['reminderTemplate', 'Pay {amout}'],
    ['logoUrl', 'https://example.test/logo.png'],
  ]) {
    test(`refuses the ${fieldName} ${JSON.stringify(value)}`, async () => {
      const { owner } = await createShop(server);
      assertRefusal(
        await owner.request('patch', '/business', { [fieldName]: value }),
        422,
        'invalid_input',
        fieldName,
      );
    });
  }
});

describe('the activity list', () => {
  test('says who did what, newest first, across pages', async () => {
    const { owner, addMember } = await createShop(server);
    await addMember('staff', 'Sana Javed');
    await owner.patch('/business', { city: 'Kasur', name: 'Rafiq Electronics' });
    const firstPage = await owner.get('/activity?limit=3');
    const secondPage = await owner.get(`/activity?cursor=${firstPage.nextCursor}`);
    assert.deepEqual(
      [...firstPage.items, ...secondPage.items].map(
        ({ memberName, summary }) => `${memberName}: ${summary}`,
      ),
      [
        'Haji Rafiq: Changed the city',
        'Sana Javed: Joined the team as Staff',
        'Haji Rafiq: Made an invite (Staff)',
        'Haji Rafiq: Created Rafiq Electronics',
      ],
    );
  });

  test('links an entry to its customer', async () => {
    const { owner, addCustomer } = await createShop(server);
    const customer = await addCustomer();
    assert.equal((await owner.get('/activity')).items[0].customerId, customer.id);
  });

  test('does not link to a deleted customer', async () => {
    const { owner, addCustomer } = await createShop(server);
    await owner.delete(`/customers/${(await addCustomer()).id}`);
    assert.equal((await owner.get('/activity')).items[0].customerId, null);
  });
});
