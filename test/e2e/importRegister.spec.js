import { readFile } from 'node:fs/promises';
import { buildRegisterCsv, convertToWorkbook, readSampleRegister } from '../support/registers.js';
import { expectAccessible, getButton, signIn } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

async function chooseFile(page, buttonName, name, content) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

const getVisibleText = (page, text) => page.getByText(text).filter({ visible: true });

test('An owner brings in an Excel register from the empty Dashboard', async ({ page, shop }) => {
  const workbook = await convertToWorkbook({ Qist: readSampleRegister('as-kept.csv') });
  await signIn(page, shop.owner);
  await getButton(page, 'Import your register').click();
  await chooseFile(page, 'Choose a file', 'qist.xlsx', workbook);
  await expect(page.getByRole('button', { name: /^Baqaya.*Balance/ })).toBeVisible();
  await getButton(page, 'Next').click();
  await expect(getVisibleText(page, 'Rs 243,500')).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'Import 4 accounts').click();
  await expect(page.getByRole('heading', { name: '4 accounts imported' })).toBeVisible();
  await getButton(page, 'See customers').click();
  await expect(page.getByRole('button', { name: /Bilal Anwar.*Rs 123,500/ })).toBeVisible();
});

test('Problem rows are downloaded, corrected and imported', async ({ page, shop }) => {
  await signIn(page, shop.owner, '/import');
  await chooseFile(page, 'Choose a file', 'problems.csv', readSampleRegister('problems.csv'));
  await getButton(page, 'Next').click();
  await expect(getVisibleText(page, /was rounded by the spreadsheet/)).toBeVisible();
  await getButton(page, 'Import 1 account').click();
  await expect(page.getByRole('heading', { name: '1 account imported' })).toBeVisible();

  const download = page.waitForEvent('download');
  await getButton(page, 'Get these rows as a file').click();
  const problemFile = await readFile(await (await download).path(), 'utf8');
  expect(problemFile).toMatch(/^\ufeffProblem to mend,/);
  const correctedFile = problemFile
    .replace(',3.52021E+12,', ',35202-0000202-1,')
    .replace(',31/02/2026,', ',28/02/2026,')
    .replace(',65000', ',56000')
    .replace(',205,,', ',205,Saima Riaz,');
  await chooseFile(page, 'Import another file', 'rows-to-mend.csv', correctedFile);
  await getButton(page, 'Next').click();
  await getButton(page, 'Import 4 accounts').click();
  await expect(page.getByRole('heading', { name: '4 accounts imported' })).toBeVisible();
  expect(await shop.owner.get('/customers/count')).toEqual({ count: 5 });
});

test('An owner corrects a column, confirms no advance, imports and undoes', async ({
  page,
  shop,
}) => {
  const csv = buildRegisterCsv({ Advance: null, Months: null, Balance: null, Lena: '20000' });
  await signIn(page, shop.owner, '/import');
  await chooseFile(page, 'Choose a file', 'register.csv', csv);
  await expect(getButton(page, 'Next')).toBeDisabled();
  await page.getByRole('button', { name: /^Lena/ }).click();
  await page.getByRole('radio', { name: 'Balance' }).click();
  await getButton(page, 'Next').click();
  await page.getByRole('checkbox', { name: /no advance/ }).click();
  await getButton(page, 'Import 1 account').click();

  await getButton(page, 'Undo this import').click();
  await getButton(page, 'Undo import').click();
  await expect(getVisibleText(page, /^Undone$/)).toBeVisible();
  expect(await shop.owner.get('/customers/count')).toEqual({ count: 0 });
});
