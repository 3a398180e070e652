import { DELETION_DELAY_DAYS } from '@qistwar/core/deletion.js';
import { html } from '@qistwar/core/documents/html.js';
import { renderPublicPage } from './renderPublicPage.js';

const BODY = html`
  <p>
    Shops use Qistwar to keep their installment sales and collections. This page says what the
    Android app and the web portal store, and who can see it.
  </p>
  <h2>What is stored</h2>
  <ul>
    <li>
      <strong>Your login:</strong> your name, your email address, a hash of your password, and the
      kind of each device that you are signed in on, with when it was last used. To stop password
      guessing, a one-way hash of your email and network address is kept for 30 days after a
      sign-in.
    </li>
    <li>
      <strong>Your business:</strong> its name, city, phone, logo, settings and team, and a log of
      who did what.
    </li>
    <li>
      <strong>What the business enters:</strong> its customers and guarantors (names, CNIC numbers
      and photos, phones, addresses, occupation and income), plans, agreements, payments, reminders
      and visits.
    </li>
  </ul>
  <h2>Who can see it</h2>
  <p>
    Only the members of that business, as far as their role allows. Recovery agents do not see CNIC
    photos, income or agreements. Risk scores and blacklists are never shared between businesses.
    Qistwar shows no advertising, has no trackers and sells no data. Your email address goes to a
    mail server only to send you invites, reset codes and deletion notices.
  </p>
  <h2>On your device</h2>
  <p>
    The Android app keeps a copy of open accounts so that it works without a signal, and removes it
    when you sign out. It uses the camera and your photos only when you add a picture, and location
    data is removed from each one. It does not read your contacts, messages or location.
    Fingerprints are checked by Android and never reach Qistwar. A browser keeps only the entries
    that have not been sent yet.
  </p>
  <h2>How it is protected</h2>
  <p>Everything travels encrypted, over HTTPS. You can sign out a lost device from Settings.</p>
  <h2>How long it is kept</h2>
  <p>
    Until it is deleted. A business is deleted ${DELETION_DELAY_DAYS} days after its owner asks. See
    <a href="/account-deletion">how to delete your account</a>.
  </p>
  <h2>If you are a shop's customer or guarantor</h2>
  <p>The shop decides what it records about you. Ask the shop to show, correct or delete it.</p>
`;

export function renderPrivacyPage({ mailFrom }) {
  return renderPublicPage({ title: 'Privacy policy', body: BODY, contactAddress: mailFrom });
}
