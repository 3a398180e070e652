import { renderAgreement } from '@qistwar/core/documents/agreement.js';
import { renderClearanceLetter } from '@qistwar/core/documents/clearanceLetter.js';
import { renderStatement } from '@qistwar/core/documents/statementPage.js';
import { formatReceiptReference } from '@qistwar/core/receipt.js';
import { buildStatement } from '@qistwar/core/statement.js';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { saveFile } from '../../src/services/saveFile';
import { pressButton } from './support/actions.js';
import { createCacheFile } from './support/createCacheFile.js';
import { mockDownloads } from './support/mockDownloads.js';
import { createFakeShop, renderApp } from './support/renderApp.js';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('../../src/services/photoPicker.js', () => ({
  choosePhoto: async () => 'data:image/jpeg;base64,/9j/',
}));

let api;
let shop;
let plan;

beforeEach(async () => {
  jest.clearAllMocks();
  ({ api, shop } = await createFakeShop());
  plan = await shop.addPlan();
});

const openScreen = (route, params) =>
  renderApp({ api, user: shop.owner, route, params: { planId: plan.id, ...params } });

/** Serves at `path` the document that `renderHtml` makes from the plan's current state. */
function addDocumentHandler(path, renderHtml) {
  api.addHandler('get', path, async ({ today }) => {
    const currentPlan = await shop.owner.get(`/plans/${plan.id}`);
    const { customer, guarantors, agreementNumber: number } = currentPlan;
    const content = { business: shop.business, customer, guarantors, number, date: today };
    return { html: renderHtml({ ...content, plan: currentPlan }), customerName: customer.name };
  });
}

async function waitForArguments(mockFunction) {
  await waitFor(() => expect(mockFunction).toHaveBeenCalled());
  return mockFunction.mock.lastCall;
}

async function waitForSharedFile() {
  const [uri, { mimeType }] = await waitForArguments(shareAsync);
  const file = new File(uri);
  return { name: file.name, mimeType, text: file.textSync() };
}

describe('Agreement', () => {
  beforeEach(() => addDocumentHandler('/agreements/:id/html', renderAgreement));

  async function openAgreement() {
    await openScreen('Agreement');
    return screen.findByLabelText(`Agreement ${plan.agreement.number}`);
  }

  test('is previewed with JavaScript off', async () => {
    const { props } = await openAgreement();
    expect(props.javaScriptEnabled).toBe(false);
    expect(props.source.html).toContain('Rupees Seventy Thousand Only');
  });

  test('gets a new WebView after Android kills the renderer', async () => {
    await openAgreement();
    const killedView = screen.UNSAFE_getByType('WebView');
    await fireEventAsync(killedView, 'renderProcessGone');
    expect(screen.UNSAFE_getByType('WebView') === killedView).toBe(false);
  });

  test('prints with its fonts and logo embedded', async () => {
    shop.business.logoUrl = `/api/files/${plan.id}`;
    api.addHandler('get', '/logos/:id', () => ({ dataUri: 'data:image/jpeg;base64,logo' }));
    await openAgreement();
    await pressButton('Print');
    const [{ html }] = await waitForArguments(printAsync);
    expect(html).toContain('url("data:font/ttf;base64,');
    expect(html).toContain('src="data:image/jpeg;base64,logo"');
  });

  test('is shared as an A4 PDF named by its number', async () => {
    await openAgreement();
    await pressButton('Share');
    expect(await waitForSharedFile()).toMatchObject({
      name: `${plan.agreement.number}.pdf`,
      mimeType: 'application/pdf',
    });
    expect(printToFileAsync.mock.lastCall[0]).toMatchObject({ width: 595, height: 842 });
  });

  test('cannot be marked as signed without a photo', async () => {
    await openAgreement();
    await pressButton('Mark as signed');
    await pressButton('Save signed copy');
    expect(await screen.findByText('Add a photo of the signed copy.')).toBeOnTheScreen();
  });

  test('is marked as signed with the uploaded photo', async () => {
    api.addHandler('post', '/agreements/:id/sign', () => ({ ...plan.agreement, signed: true }));
    await openAgreement();
    await pressButton('Mark as signed');
    await pressButton('Gallery: Signed copy');
    await pressButton('Save signed copy');
    await screen.findByText('Agreement marked as signed');
    const [{ body }] = api.listRequests('post', `/agreements/${plan.agreement.id}/sign`);
    expect(body.signedPhotoUrl).toMatch(/^\/api\/files\//);
  });

  test('is updated after a confirmation', async () => {
    api.addHandler('post', '/agreements/:id/refresh', () => plan.agreement);
    await openAgreement();
    await pressButton('Update agreement');
    await pressButton('Update');
    expect(await screen.findByText('Agreement updated')).toBeOnTheScreen();
  });

  test('explains that an imported plan has none', async () => {
    api.addHandler('get', '/agreements', () => ({ items: [], nextCursor: null }));
    await openScreen('Agreement');
    expect(await screen.findByText('No agreement')).toBeOnTheScreen();
  });
});

describe('Receipt', () => {
  async function openReceipt() {
    const { clientId } = await shop.addPayment(plan, 15_000);
    await openScreen('Receipt', { clientId });
    return formatReceiptReference(clientId);
  }

  test('is sent on WhatsApp with its reference and balance', async () => {
    Linking.openURL.mockResolvedValue();
    const reference = await openReceipt();
    await pressButton('Send on WhatsApp');
    const [url] = await waitForArguments(Linking.openURL);
    expect(decodeURIComponent(url)).toContain(reference);
    expect(decodeURIComponent(url)).toContain('Rs 45,000');
  });

  test('is shared as a picture', async () => {
    captureRef.mockResolvedValue(createCacheFile('capture.png', 'pixels'));
    const reference = await openReceipt();
    await pressButton('Picture');
    expect(await waitForSharedFile()).toEqual({
      name: `${reference}.png`,
      mimeType: 'image/png',
      text: 'pixels',
    });
  });

  test.each([
    ['58 mm', '48mm'],
    ['80 mm', '72mm'],
  ])('on %s paper is printed %s wide', async (paperName, expectedWidth) => {
    await openReceipt();
    await pressButton('Print');
    await pressButton(paperName);
    const [{ html }] = await waitForArguments(printAsync);
    expect(html).toContain(`width: ${expectedWidth}`);
  });

  test('is not given for a deleted payment', async () => {
    const payment = { ...(await shop.addPayment(plan, 15_000)), deletedAt: new Date() };
    api.addHandler('get', '/plans/:id', () => ({ ...plan, payments: [payment] }));
    await openScreen('Receipt', { clientId: payment.clientId });
    expect(await screen.findByText('Payment deleted')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Print' })).toBeNull();
  });
});

test('Statement is shared under the name of its customer', async () => {
  addDocumentHandler('/customers/:id/statement', (content) =>
    renderStatement({ ...content, plans: [plan], statement: buildStatement([plan]) }),
  );
  await openScreen('Statement', { customerId: plan.customerId });
  await screen.findByLabelText('Statement');
  await pressButton('Share');
  expect(await waitForSharedFile()).toMatchObject({
    name: 'Statement-Imran-Yousaf.pdf',
    text: expect.stringContaining('Rs 60,000'),
  });
});

describe('Clearance letter', () => {
  beforeEach(() => addDocumentHandler('/plans/:id/clearance-letter', renderClearanceLetter));

  test('prints for a completed plan', async () => {
    await shop.addPayment(plan, 60_000);
    await openScreen('ClearanceLetter');
    await screen.findByLabelText('Clearance letter');
    await pressButton('Print');
    const [{ html }] = await waitForArguments(printAsync);
    expect(html).toContain('To whom it may concern');
  });

  test('is refused for a plan with a balance', async () => {
    await openScreen('ClearanceLetter');
    expect(await screen.findByText('Not cleared')).toBeOnTheScreen();
  });
});

describe('saveFile', () => {
  const createDownloadTask = mockDownloads();

  beforeEach(() => renderApp({ api, user: shop.owner }));

  test('downloads with the bearer token and shares the file under a safe name', async () => {
    await saveFile({ path: '/exports/plans', params: { open: true }, fileName: 'a/b 100%.csv' });
    const [url, , { headers }] = createDownloadTask.mock.lastCall;
    expect(url).toBe('https://qistwar.test/api/exports/plans?open=true');
    expect(headers.Authorization).toMatch(/^Bearer \S{20}/);
    expect(await waitForSharedFile()).toMatchObject({ name: 'a-b-100-.csv', mimeType: 'text/csv' });
  });

  test('deletes the file of the previous share', async () => {
    await saveFile({ path: '/exports/plans', fileName: 'first.csv' });
    await saveFile({ path: '/exports/plans', fileName: 'second.csv' });
    expect(shareAsync.mock.calls.map(([uri]) => new File(uri).exists)).toEqual([false, true]);
  });
});
