import { addMonths } from '@qistwar/core/days.js';

export const SAMPLE_PASSWORD = 'madina-electronics';

export const SAMPLE_LOGINS = {
  owner: { role: 'owner', name: 'Tariq Mehmood', email: 'owner@example.com' },
  staff: { role: 'staff', name: 'Sana Javed', email: 'staff@example.com' },
  recovery: { role: 'recovery', name: 'Waqas Ali', email: 'recovery@example.com' },
};

const BUSINESS = { name: 'Madina Electronics', city: 'Lahore', phone: '042-37000000' };
const BUSINESS_AGE_MONTHS = 10;

export function scheduleTeam(shop) {
  async function joinBusiness(login, role) {
    if (role === 'owner') return shop.request(login, 'POST', '/business', BUSINESS);
    const { code } = await shop.request('owner', 'POST', '/invites', { role });
    return shop.request(login, 'POST', '/invites/accept', { code });
  }

  shop.schedule(addMonths(shop.today, -BUSINESS_AGE_MONTHS), async () => {
    for (const [login, { role, name, email }] of Object.entries(SAMPLE_LOGINS)) {
      const credentials = { name, email, password: SAMPLE_PASSWORD };
      shop.sessions[login] = await shop.request(null, 'POST', '/auth/signup', credentials);
      Object.assign(shop.sessions[login], await joinBusiness(login, role));
    }
  });
}
