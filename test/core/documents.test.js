import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { renderAgreement } from '@qistwar/core/documents/agreement.js';
import { renderClearanceLetter } from '@qistwar/core/documents/clearanceLetter.js';
import { DEFAULT_AGREEMENT_TERMS } from '@qistwar/core/documents/defaultTerms.js';
import { embedAssets, findLogoFileId } from '@qistwar/core/documents/embedAssets.js';
import { renderReceiptSlip } from '@qistwar/core/documents/receiptSlip.js';
import { renderStatement } from '@qistwar/core/documents/statementPage.js';
import { buildReceipt } from '@qistwar/core/receipt.js';
import { replayPlan } from '@qistwar/core/replay.js';
import { buildStatement } from '@qistwar/core/statement.js';
import { buildPlan } from '../support/planFixtures.js';

const TODAY = '2027-08-01';
const UUID = '3f2a9c41-b7d0-4c55-9a10-0123456789ab';
const buildPayment = (amount) => ({ clientId: UUID, date: '2027-02-10', method: 'cash', amount });

function buildContent({ business, person, product, terms } = {}) {
  const customer = { name: 'Imran Yousaf', mobile: '+923001234567', ...person };
  const plan = {
    ...replayPlan(buildPlan(terms), TODAY),
    productName: 'Galaxy A15',
    category: 'mobile',
    customer,
    ...product,
  };
  return {
    business: {
      name: 'Rafiq Electronics',
      city: 'Lahore',
      agreementTerms: DEFAULT_AGREEMENT_TERMS,
      ...business,
    },
    customer,
    guarantors: [{ name: 'Tariq Mehmood', ...person }],
    plan,
    number: 'AG-2027-0042',
    date: TODAY,
  };
}

function renderEveryDocument(overrides) {
  const content = buildContent({ terms: { payments: [buildPayment(60_000)] }, ...overrides });
  const { plan } = content;
  return [
    renderAgreement(content),
    renderClearanceLetter(content),
    renderStatement({ ...content, plans: [plan], statement: buildStatement([plan]) }),
    renderReceiptSlip({
      ...content,
      receipt: buildReceipt(plan, plan.payments[0]),
      paperWidthMm: 58,
    }),
  ];
}

const extractText = (html) =>
  html
    .split('</head>')[1]
    .replace(/<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ');
const renderAgreementText = (overrides) => extractText(renderAgreement(buildContent(overrides)));
const renderLetterText = (terms) => extractText(renderClearanceLetter(buildContent({ terms })));

describe('every document', () => {
  test('keeps "Rs" with its number inside a sentence', () => {
    const html = renderAgreement(buildContent({ terms: { openingAmount: 20_000 } }));
    assert.match(html, /Of these installments, Rs\u00a020,000 is already paid/);
  });

  test("escapes markup in each of the users' fields", () => {
    const fillFields = (names) =>
      Object.fromEntries(names.map((name) => [name, '"</style></title><b onclick=x>']));
    const documents = renderEveryDocument({
      business: fillFields(['name', 'city', 'agreementTerms']),
      person: fillFields(['name', 'fatherName', 'address', 'relation']),
      product: fillFields(['productName', 'serial', 'engineNumber', 'khataNumber']),
    });
    for (const html of documents) {
      assert.match(html, /&lt;b onclick/);
      assert.doesNotMatch(html, /<b onclick/);
    }
  });

  test('prints no placeholder for a field that an imported profile lacks', () => {
    const person = { fatherName: null, cnic: null, address: null };
    for (const html of renderEveryDocument({ person }))
      assert.doesNotMatch(html, /null|undefined|NaN/);
  });
});

describe('agreement', () => {
  test('states the price in figures and in words', () => {
    const text = renderAgreementText();
    assert.match(
      text,
      /Cash price Rs 60,000 Markup, 20% of 50,000 Rs 10,000 Total price Rs 70,000/,
    );
    assert.match(text, /Rupees Seventy Thousand Only/);
  });

  test('lists all 60 installments, the last with the remainder', () => {
    const text = renderAgreementText({ terms: { markupPct: 0, months: 60 } });
    assert.equal(text.match(/\d+ 10\/\d\d\/\d{4} 834/g).length, 59);
    assert.match(text, /60 10\/01\/2032 794/);
  });

  test('puts the schedule last, so that a long one cannot push the signatures off the first page', () => {
    assert.match(renderAgreementText(), /Terms .* Signatures .* Schedule of installments /);
  });

  test('has no schedule when the advance is the whole price', () => {
    assert.match(
      renderAgreementText({ terms: { advance: 60_000 } }),
      /whole price was paid in advance/,
    );
  });

  test('has a thumbprint box for the buyer, the guarantor, the seller and two witnesses', () => {
    const roles = [...renderAgreementText().matchAll(/(\w+(?: \d)?) Thumbprint/g)].map(
      (match) => match[1],
    );
    assert.deepEqual(roles, ['Buyer', 'Guarantor', 'Seller', 'Witness 1', 'Witness 2']);
  });

  test('drops a typed clause number but not a leading decimal', () => {
    const business = {
      agreementTerms: '1. Pay on time.\n\n2) No resale.\n1.5 ton units are fitted.',
    };
    assert.match(renderAgreementText({ business }), /Terms Pay on time\. No resale\. 1\.5 ton/);
  });

  test('sets an Urdu clause right to left', () => {
    const content = buildContent({ business: { agreementTerms: 'قسط وقت پر ادا کریں۔' } });
    assert.match(renderAgreement(content), /<li dir="rtl"><bdi lang="ur"/);
  });
});

describe('clearance letter', () => {
  test('shows the discount of a settled plan apart from what was paid', () => {
    const text = renderLetterText({
      payments: [buildPayment(55_000)],
      events: [{ kind: 'settled', date: '2027-03-01' }],
    });
    assert.match(text, /Discount Rs 5,000 Paid Rs 65,000 Balance Rs 0 Cleared on 01\/03\/2027/);
  });

  for (const kind of ['edited', 'written_off', 'repossessed', 'cancelled']) {
    test(`is refused for an unpaid plan whose last event is ${kind}`, () => {
      assert.throws(() => renderLetterText({ events: [{ kind, date: '2027-03-01' }] }), {
        code: 'plan_not_completed',
      });
    });
  }
});

describe('embedAssets', () => {
  const loadFontUri = async (fileName) => `/fonts/${fileName}`;
  const renderWithBusiness = (business) => renderAgreement(buildContent({ business }));
  const htmlWithLogo = renderWithBusiness({ logoUrl: `/api/files/${UUID}` });

  test('adds the Urdu font only to a document with Urdu in it', async () => {
    const embedFonts = (name) => embedAssets(renderWithBusiness({ name }), { loadFontUri });
    assert.match(await embedFonts('المدینہ'), /\/fonts\/NotoNastaliqUrdu/);
    assert.doesNotMatch(await embedFonts('Al-Madina'), /\/fonts\/NotoNastaliqUrdu/);
  });

  test('replaces the reference to the logo with its data', async () => {
    const html = await embedAssets(htmlWithLogo, { loadFontUri, logoDataUri: 'data:logo' });
    assert.deepEqual(html.match(/<img[^>]+>/g), ['<img class="logo" alt="" src="data:logo" />']);
  });

  test('leaves out a logo that could not be loaded', async () => {
    assert.doesNotMatch(await embedAssets(htmlWithLogo, { loadFontUri }), /<img/);
  });

  test("finds the letterhead's logo, and not the same markup in a name", () => {
    const [name] = htmlWithLogo.match(/<img[^>]+>/);
    assert.equal(findLogoFileId(htmlWithLogo), UUID);
    assert.equal(findLogoFileId(renderWithBusiness({ name })), null);
  });
});
