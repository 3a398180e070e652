import { DELETION_DELAY_DAYS } from '@qistwar/core/deletion.js';
import { html } from '@qistwar/core/documents/html.js';
import { renderPublicPage } from './renderPublicPage.js';

const BODY = html`
  <p>
    You can do this here, without the app. In the app it is the last row of Settings. You will be
    asked for your password.
  </p>
  <p><a class="button" href="/settings/delete-account">Sign in and delete</a></p>
  <h2>If you own a business</h2>
  <p>
    Every owner gets an email, and the app shows a countdown. For ${DELETION_DELAY_DAYS} days
    everything keeps working, and any owner can withdraw the request. Then your login and all the
    business's customers, guarantors, plans, payments, agreements, photos and history are deleted
    for good.
  </p>
  <h2>If you are staff or a recovery agent</h2>
  <p>
    Your membership ends at once. The business keeps its own records, with your name on the entries
    that you made. You can then delete your login too.
  </p>
  <h2>If you have no business</h2>
  <p>Your login, with your email address, password and devices, is deleted at once.</p>
  <h2>Backups</h2>
  <p>Deleted data stays in the server's backups until those are replaced.</p>
`;

export function renderAccountDeletionPage({ mailFrom }) {
  return renderPublicPage({
    title: 'Delete your Qistwar account',
    body: BODY,
    contactAddress: mailFrom,
  });
}
