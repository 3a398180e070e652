import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { findLogoFileId } from '@qistwar/core/documents/embedAssets.js';
import sharp from 'sharp';
import { assertRefusal } from '../support/assertRefusal.js';
import { startTestServer } from '../support/testServer.js';
import { createShop } from '../support/testShop.js';
import { buildUploadForm, createImage, uploadPhoto } from '../support/uploads.js';

let server;
let shop;

before(async () => {
  // This whole file runs without Chromium, which only a PDF download may need.
  server = await startTestServer({ config: { chromiumPath: '/nonexistent/chromium' } });
  shop = await createShop(server);
});
after(() => server.stop());

const readHtml = async ({ agreement }, client = shop.owner) =>
  (await client.get(`/agreements/${agreement.id}/html`)).html;
const downloadPdfText = async ({ agreement }) => String(await shop.owner.get(agreement.pdfUrl));
const renameProduct = (plan, productName) => shop.owner.patch(`/plans/${plan.id}`, { productName });
const requestSigning = ({ agreement }, signedPhotoUrl, client = shop.owner) =>
  client.request('post', `/agreements/${agreement.id}/sign`, { signedPhotoUrl });

/** Makes each PDF's bytes the HTML that it was rendered from. */
function mockRenderPdf(t) {
  return t.mock.method(server.dependencies.pdfRenderer, 'renderPdf', async (html) =>
    Buffer.from(html),
  );
}

describe('stored HTML', () => {
  test('names the parties and the number, and holds no font', async () => {
    const plan = await shop.addPlan();
    const html = await readHtml(plan);
    for (const text of [
      'Rafiq Electronics',
      'Imran Yousaf',
      'Tariq Mehmood',
      plan.agreement.number,
    ]) {
      assert.ok(html.includes(text), text);
    }
    assert.doesNotMatch(html, /@font-face/);
  });

  test('keeps its terms and logo after the settings change', async () => {
    const { owner, addPlan } = await createShop(server);
    await owner.patch('/business', { logoUrl: await uploadPhoto(owner) });
    const plan = await addPlan();
    const originalHtml = await readHtml(plan, owner);

    await owner.patch('/business', { logoUrl: null, agreementTerms: 'Other terms.' });

    assert.equal(await readHtml(plan, owner), originalHtml);
    const logo = await owner.get(`/logos/${findLogoFileId(originalHtml)}`);
    assert.match(logo.dataUri, /^data:image\/jpeg/);
  });

  test('follows an edit under the same number while it is unsigned', async () => {
    const plan = await shop.addPlan();
    const editedPlan = await shop.owner.patch(`/plans/${plan.id}`, { markupPct: 30 });
    assert.equal(editedPlan.agreement.number, plan.agreement.number);
    assert.match(await readHtml(plan), /Rupees Seventy-Five Thousand Only/);
  });

  test('does not follow an edit once it is signed', async () => {
    const plan = await shop.addPlan();
    const originalHtml = await readHtml(plan);
    await requestSigning(plan, await uploadPhoto(shop.owner));
    await renameProduct(plan, 'Redmi 13');
    assert.equal(await readHtml(plan), originalHtml);
  });
});

describe('refreshing', () => {
  const requestRefresh = ({ agreement }) =>
    shop.owner.request('post', `/agreements/${agreement.id}/refresh`);

  test("takes in a correction to the buyer's profile", async () => {
    const plan = await shop.addPlan();
    await shop.owner.patch(`/customers/${plan.customerId}`, { name: 'Imran Yusuf' });
    await requestRefresh(plan);
    assert.match(await readHtml(plan), /Imran Yusuf/);
  });

  test('is refused once the agreement is signed', async () => {
    const plan = await shop.addPlan();
    await requestSigning(plan, await uploadPhoto(shop.owner));
    assertRefusal(await requestRefresh(plan), 422, 'action_not_allowed');
  });
});

describe('stored PDF', () => {
  test('is rendered once', async (t) => {
    const renderPdf = mockRenderPdf(t);
    const plan = await shop.addPlan();
    assert.equal(await downloadPdfText(plan), await downloadPdfText(plan));
    assert.equal(renderPdf.mock.callCount(), 1);
  });

  test('is rendered again after an edit', async (t) => {
    mockRenderPdf(t);
    const plan = await shop.addPlan();
    await downloadPdfText(plan);
    await renameProduct(plan, 'Redmi 13');
    assert.ok((await downloadPdfText(plan)).includes('Redmi 13'));
  });

  test('is not kept when an edit commits during its render', async (t) => {
    const plan = await shop.addPlan();
    mockRenderPdf(t).mock.mockImplementationOnce(async (html) => {
      await renameProduct(plan, 'Redmi 13');
      return Buffer.from(html);
    });
    await downloadPdfText(plan);
    assert.ok((await downloadPdfText(plan)).includes('Redmi 13'));
  });

  test('is refused with its cause when Chromium is missing', async (t) => {
    const logError = t.mock.method(server.dependencies.logger, 'error', () => {});
    const { agreement } = await shop.addPlan();
    assertRefusal(await shop.owner.request('get', agreement.pdfUrl), 503, 'chromium_missing');
    assert.equal(logError.mock.callCount(), 1);
  });
});

describe('marking as signed', () => {
  test('stores the photo', async () => {
    const plan = await shop.addPlan();
    const photoUrl = await uploadPhoto(shop.owner);
    await requestSigning(plan, photoUrl);
    const { signed, signedPhotoUrl } = await shop.owner.get(`/agreements/${plan.agreement.id}`);
    assert.deepEqual([signed, signedPhotoUrl], [true, photoUrl]);
  });

  test('needs a photo', async () => {
    const { body } = await requestSigning(await shop.addPlan(), null);
    assert.deepEqual(body.error.fields, { signedPhotoUrl: 'Add a photo of the signed copy.' });
  });

  test("refuses another business's photo", async () => {
    const photoUrl = await uploadPhoto((await createShop(server)).owner);
    assertRefusal(await requestSigning(await shop.addPlan(), photoUrl), 404, 'not_found');
  });

  test('lets only the owner replace the photo', async () => {
    const staff = await shop.addMember('staff');
    const plan = await shop.addPlan();
    await requestSigning(plan, await uploadPhoto(staff), staff);
    const newPhotoUrl = await uploadPhoto(staff);
    assertRefusal(await requestSigning(plan, newPhotoUrl, staff), 403, 'forbidden');
    assert.equal((await requestSigning(plan, newPhotoUrl)).body.signedPhotoUrl, newPhotoUrl);
  });
});

describe('reading', () => {
  test('lists the agreement of a plan', async () => {
    const plan = await shop.addPlan();
    assert.deepEqual((await shop.owner.get(`/agreements?planId=${plan.id}`)).items, [
      plan.agreement,
    ]);
  });

  test("pages a customer's agreements, the newest first", async () => {
    const olderPlan = await shop.addPlan();
    const newerPlan = await shop.addPlan({ customerId: olderPlan.customerId });
    const path = `/agreements?customerId=${olderPlan.customerId}&limit=1`;
    const firstPage = await shop.owner.get(path);
    const secondPage = await shop.owner.get(`${path}&cursor=${firstPage.nextCursor}`);
    assert.deepEqual(firstPage.items, [newerPlan.agreement]);
    assert.deepEqual(secondPage, { items: [olderPlan.agreement], nextCursor: null });
  });

  test('is forbidden to a recovery agent', async () => {
    const agent = await shop.addMember('recovery');
    const { agreement } = await shop.addPlan();
    for (const suffix of ['', '/html', '/pdf']) {
      assertRefusal(
        await agent.request('get', `/agreements/${agreement.id}${suffix}`),
        403,
        'forbidden',
      );
    }
  });

  test('finds nothing for another business', async () => {
    const { owner } = await createShop(server);
    const { agreement } = await shop.addPlan();
    for (const suffix of ['', '/html', '/pdf']) {
      assertRefusal(
        await owner.request('get', `/agreements/${agreement.id}${suffix}`),
        404,
        'not_found',
      );
    }
  });
});

describe('logo', () => {
  const buildLogoPath = (fileUrl) => fileUrl.replace('/files/', '/logos/');

  test('is reduced to print size', async () => {
    const { owner } = await createShop(server);
    const { url } = await owner.post(
      '/files',
      buildUploadForm(await createImage(2000, 2000).png().toBuffer()),
    );
    await owner.patch('/business', { logoUrl: url });
    const { dataUri } = await owner.get(buildLogoPath(url));
    const { width, height } = await sharp(Buffer.from(dataUri.split(',')[1], 'base64')).metadata();
    assert.deepEqual([width, height], [240, 240]);
  });

  test('is not a way to read another kind of photo', async () => {
    const agent = await shop.addMember('recovery');
    const path = buildLogoPath(await uploadPhoto(shop.owner));
    assertRefusal(await agent.request('get', path), 404, 'not_found');
  });
});
