import './support/installNativeFormData.js';
import { RuleError } from '@qistwar/core/errors.js';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { shareFile } from '../../src/services/shareFile.js';
import { pressButton, pressControl } from './support/actions.js';
import { createFakeShop, renderApp } from './support/renderApp.js';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('../../src/services/shareFile.js', () => ({ shareFile: jest.fn() }));

const IMPORT_ID = '5b0c6a0e-1111-4222-8333-444455556666';
const PICKED_FILE = { uri: 'file:///cache/qist.xlsx', name: 'qist.xlsx', size: 5000 };
const FIELD_BY_HEADING = {
  Naam: 'name',
  Cell: 'mobile',
  Tareekh: 'saleDate',
  Kul: 'totalPayable',
  Muddat: 'months',
  Baqaya: 'balance',
  Lena: null,
};
const REPORT = {
  sheet: 'Qist',
  sheets: ['Qist'],
  headerRow: 3,
  columns: Object.entries(FIELD_BY_HEADING).map(([heading, field], index) => ({
    index,
    heading,
    field,
    samples: [],
  })),
  questions: ['hasNoAdvance'],
  accounts: 4,
  customers: 3,
  balance: 243_500,
  alreadyImported: 0,
  sampleAccounts: [],
  problems: [{ row: 6, message: 'The customer name is missing.' }],
  problemCount: 1,
  warnings: [],
  warningCount: 0,
  skippedRows: [],
  skippedRowCount: 0,
};

async function renderImportScreen(earlierImports = []) {
  const { api, shop } = await createFakeShop();
  api.addHandler('get', '/imports', () => ({ items: earlierImports, nextCursor: null }));
  api.addHandler('post', '/imports/preview', () => REPORT);
  api.addHandler('post', '/imports', () => ({ ...REPORT, id: IMPORT_ID }));
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [PICKED_FILE] });
  await renderApp({ api, user: shop.owner, route: 'ImportRegister' });
  return api;
}

async function openPreview() {
  await pressButton('Choose a file');
  await pressButton('Next');
}

const listParts = (api, path, name) =>
  api.listRequests('post', path).map(({ body }) => body.getAll(name)[0]);
const getLastOptions = (api, path) => JSON.parse(listParts(api, path, 'options').at(-1));

test('uploads the picked file by its URI and shows the result', async () => {
  const api = await renderImportScreen();
  await openPreview();
  expect(screen.getByText('Rs 243,500')).toBeOnTheScreen();
  await pressButton('Import 4 accounts');
  expect(await screen.findByText('4 accounts imported')).toBeOnTheScreen();
  expect(listParts(api, '/imports', 'file')).toMatchObject([{ uri: PICKED_FILE.uri }]);
});

test("imports with the owner's column corrections and confirmations", async () => {
  const api = await renderImportScreen();
  await pressButton('Choose a file');
  await pressButton(/^Lena/);
  await pressControl('radio', 'Paid so far');
  await pressButton('Next');
  await pressControl('checkbox', /no advance/);
  await pressButton('Import 4 accounts');
  expect(getLastOptions(api, '/imports')).toEqual({
    columns: expect.arrayContaining([{ index: 6, field: 'paidAmount' }]),
    hasNoAdvance: true,
  });
});

test('shows progress while the server saves', async () => {
  const api = await renderImportScreen();
  api.addHandler('post', '/imports', () => new Promise(() => {}));
  api.addHandler('get', '/imports/progress/:clientId', () => ({ savedCount: 2, totalCount: 4 }));
  await openPreview();
  fireEvent.press(screen.getByRole('button', { name: 'Import 4 accounts' }));
  expect(await screen.findByText('2 of 4 accounts')).toBeOnTheScreen();
});

test('keeps the preview after a failed import, ready to try again', async () => {
  const api = await renderImportScreen();
  await openPreview();
  api.setOffline(true);
  await pressButton('Import 4 accounts');
  expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
  api.setOffline(false);
  await pressButton('Import 4 accounts');
  expect(await screen.findByText('4 accounts imported')).toBeOnTheScreen();
});

test('shows why the server cannot read a file', async () => {
  const api = await renderImportScreen();
  api.addHandler('post', '/imports/preview', () => {
    throw new RuleError('old_workbook', 'This is an old Excel file.');
  });
  await pressButton('Choose a file');
  expect(await screen.findByText('This is an old Excel file.')).toBeOnTheScreen();
});

test('refuses a file over 20 MB without uploading it', async () => {
  const api = await renderImportScreen();
  getDocumentAsync.mockResolvedValue({ assets: [{ ...PICKED_FILE, size: 30_000_000 }] });
  await pressButton('Choose a file');
  expect(await screen.findByText(/larger than 20 MB/)).toBeOnTheScreen();
  expect(api.listRequests('post', '/imports/preview')).toEqual([]);
});

test('shares the problem rows as a CSV file with a byte order mark', async () => {
  const api = await renderImportScreen();
  const write = jest.fn();
  api.addHandler('post', '/imports/problems', () => 'Problem to mend');
  shareFile.mockImplementation(async ({ writeFile }) => writeFile({ write }));
  await openPreview();
  await pressButton('Get these rows as a file');
  await waitFor(() => expect(write).toHaveBeenCalledWith('\ufeffProblem to mend'));
});

test('undoes an earlier import after a confirmation', async () => {
  const record = {
    id: IMPORT_ID,
    fileName: 'old.csv',
    accounts: 4,
    balance: 9000,
    createdAt: '2027-01-05T07:00:00Z',
    canUndo: true,
  };
  const api = await renderImportScreen([record]);
  api.addHandler('delete', '/imports/:id', () => record);
  await pressButton('Undo old.csv');
  await pressButton('Undo import');
  await waitFor(() => expect(api.listRequests('delete', `/imports/${IMPORT_ID}`)).toHaveLength(1));
});

test('sends the chosen date order', async () => {
  const api = await renderImportScreen();
  api.addHandler('post', '/imports/preview', () => ({
    ...REPORT,
    questions: ['dateOrder'],
    suspectedDateOrder: 'month_first',
  }));
  await openPreview();
  await pressControl('radio', 'Month first');
  expect(getLastOptions(api, '/imports/preview')).toEqual({ dateOrder: 'month_first' });
});

test('with no account ready, asks for the open answer before it calls the file empty', async () => {
  const api = await renderImportScreen();
  api.addHandler('post', '/imports/preview', () => ({ ...REPORT, accounts: 0 }));
  await openPreview();
  expect(screen.getByRole('heading', { name: 'A question first' })).toBeOnTheScreen();
  await pressControl('checkbox', /no advance/);
  expect(await screen.findByRole('heading', { name: 'No accounts to import' })).toBeOnTheScreen();
});
