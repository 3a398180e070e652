import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createLocalPush } from '../../dev/services/localPush.js';
import { createLocalSubscriptions } from '../../dev/services/localSubscriptions.js';
import { createClientId } from '../../src/services/clientId.js';
import { saveChange } from '../../src/stores/saveChange.js';
import { fillFields, pressButton, pressControl } from './support/actions.js';
import { createFakeShop, getCurrentRoute, renderApp } from './support/renderApp.js';

const CREATED_AT = '2027-01-15T07:00:00.000Z';

let api, shop;

beforeEach(async () => {
  ({ api, shop } = await createFakeShop());
  api.addHandler('get', '/invites', () => buildPage([]));
});

const buildPage = (items) => ({ items, nextCursor: null });
const openAsOwner = (route, services) => renderApp({ api, user: shop.owner, route, services });
const expectText = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

/** Accepts requests to a route. The returned function waits until their bodies equal its argument. */
function acceptRequests(method, path) {
  api.addHandler(method, path, () => ({}));
  return (expectedBodies) =>
    waitFor(() =>
      expect(api.listRequests(method, path).map(({ body }) => body)).toEqual(expectedBodies),
    );
}

describe('the Settings tab', () => {
  test("hides the owner's rows from a recovery agent", async () => {
    await renderApp({ api, user: await shop.addMember('recovery'), route: 'Settings' });
    await expectText('Change password');
    expect(screen.queryAllByText(/^(Business profile|Team|Activity|Export your data)$/)).toEqual(
      [],
    );
  });

  test('has no row for a provider that was not handed in', async () => {
    await openAsOwner('Settings');
    await expectText('Business profile');
    expect(screen.queryAllByText(/Subscription|notifications/)).toEqual([]);
  });
});

describe('a form', () => {
  test.each([
    ['BusinessProfile', { City: 'Kasur' }, '/business', { city: 'Kasur' }],
    ['DefaultMarkup', { Markup: '32.5' }, '/business', { defaultMarkupPct: 32.5 }],
    ['AgreementTerms', { Terms: 'Pay on time.' }, '/business', { agreementTerms: 'Pay on time.' }],
    ['Profile', { 'Your name': 'Rafiq Ahmed' }, '/me', { name: 'Rafiq Ahmed' }],
  ])('%s sends only the edited field', async (route, texts, path, expectedBody) => {
    const expectBodies = acceptRequests('patch', path);
    await openAsOwner(route);
    await fillFields(texts);
    await pressButton('Save');
    await expectBodies([expectedBody]);
  });

  test('sends a field that was changed back after a lost reply', async () => {
    const expectBodies = acceptRequests('patch', '/business');
    api.loseNextReply('patch', '/business');
    await openAsOwner('BusinessProfile');
    await fillFields({ City: 'Kasur' });
    await pressButton('Save');
    await expectText(/^No connection/);
    await fillFields({ City: shop.business.city });
    await pressButton('Save');
    await expectBodies([{ city: 'Kasur' }, { city: shop.business.city }]);
  });

  test('DefaultMarkup prices an example sale as the markup is typed', async () => {
    await openAsOwner('DefaultMarkup');
    await fillFields({ Markup: '32' });
    await expectText('Rs 76,000');
  });

  test('ChangePassword sends both passwords', async () => {
    const expectBodies = acceptRequests('post', '/me/password');
    await openAsOwner('ChangePassword');
    await fillFields({ 'Current password': 'old password', 'New password': 'new password' });
    await pressButton('Save password');
    await expectBodies([{ currentPassword: 'old password', newPassword: 'new password' }]);
  });
});

describe('Team', () => {
  async function createInvite(fields) {
    const invite = { id: 'invite-1', code: 'K7M2P9QX', role: 'recovery', expiresAt: CREATED_AT };
    api.addHandler('post', '/invites', () => ({ ...invite, ...fields }));
    await openAsOwner('Team');
    await pressButton('Invite a member');
    await pressButton('Create invite');
  }

  test('passes an invite to the SMS app', async () => {
    jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await createInvite();
    await pressButton('Send SMS');
    expect(Linking.openURL).toHaveBeenCalledWith(expect.stringMatching(/^sms:\?body=.*K7M2P9QX/));
  });

  test("says when an invite's e-mail failed", async () => {
    await createInvite({ email: 'waqas@example.test', emailStatus: 'failed' });
    await expectText(/waqas@example.test could not be sent/);
  });

  test('withdraws an invite', async () => {
    const expectBodies = acceptRequests('delete', '/invites/invite-1');
    await createInvite();
    await pressButton('Withdraw invite');
    await pressButton('Withdraw');
    await expectBodies([undefined]);
  });

  test('changes a role', async () => {
    const { member } = await shop.addMember('recovery', 'Waqas Ali');
    const expectBodies = acceptRequests('patch', `/members/${member.id}`);
    await openAsOwner('Team');
    await pressButton(/Waqas Ali/);
    await pressControl('radio', 'Staff');
    await pressButton('Change role');
    await expectBodies([{ role: 'staff' }]);
  });

  test('removes a member', async () => {
    const { member } = await shop.addMember('recovery', 'Waqas Ali');
    const expectBodies = acceptRequests('delete', `/members/${member.id}`);
    await openAsOwner('Team');
    await pressButton(/Waqas Ali/);
    await pressButton('Remove from team');
    await pressButton('Remove');
    await expectBodies([undefined]);
  });
});

test('Devices signs another device out', async () => {
  const device = {
    id: 'phone-1',
    deviceName: 'Infinix Hot 40',
    createdAt: CREATED_AT,
    lastUsedAt: CREATED_AT,
  };
  api.addHandler('get', '/me/devices', () => buildPage([device]));
  const expectBodies = acceptRequests('delete', '/me/devices/phone-1');
  await openAsOwner('Devices');
  await pressButton('Sign out Infinix Hot 40');
  await pressButton('Yes, sign out');
  await expectBodies([undefined]);
});

test('Activity shows who did what and when', async () => {
  const entry = {
    id: 1,
    action: 'payment.create',
    summary: 'Received Rs 500',
    memberName: 'Waqas Ali',
    createdAt: CREATED_AT,
  };
  api.addHandler('get', '/activity', () => buildPage([entry]));
  await openAsOwner('Activity');
  await expectText('Waqas Ali · 15/01/2027 12:00');
});

describe('deletion', () => {
  async function requestDeletion(user, actionLabel) {
    await renderApp({ api, user, route: 'DeleteAccount' });
    await fillFields({ 'Your password': user.password });
    await pressButton(actionLabel);
    await pressButton(`Yes, ${actionLabel.toLowerCase()}`);
  }

  test("an owner's request shows the countdown", async () => {
    await requestDeletion(shop.owner, 'Delete business');
    await expectText('This business will be deleted in 30 days');
  });

  test("a staff member's request leads to business set-up", async () => {
    await requestDeletion(await shop.addMember('staff'), 'Leave business');
    await expectText('Set up your business');
  });

  test('a member cannot leave with a change that is not sent', async () => {
    const { id: customerId } = await shop.addCustomer();
    await renderApp({ api, user: await shop.addMember('recovery'), route: 'DeleteAccount' });
    api.setOffline(true);
    const body = { clientId: createClientId(), customerId, text: 'Please pay' };
    await act(() => saveChange({ path: '/reminders', body }));
    await fillFields({ 'Your password': 'any password' });
    await pressButton('Leave business');
    await expectText(/has 1 change not sent yet/);
  });
});

describe('the providers', () => {
  test('a purchase makes its plan the current one', async () => {
    await openAsOwner('Subscription', { subscriptions: createLocalSubscriptions() });
    await pressButton('Choose Yearly');
    await expectText('Choose Monthly');
  });

  test('Settings registers the device for push', async () => {
    const push = createLocalPush();
    await openAsOwner('Settings', { push });
    await pressButton('Turn on notifications');
    expect(push.calls).toContain('registerDevice');
  });

  test('a push notice opens its screen', async () => {
    const push = createLocalPush();
    await openAsOwner('Settings', { push });
    act(() => push.fireMessage({ title: 'Waqas joined', path: '/settings/team' }));
    await pressButton('Open');
    await expectText('1 member');
    expect(getCurrentRoute().name).toBe('Team');
  });
});
