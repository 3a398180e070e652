import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import times from 'lodash/times.js';
import sharp from 'sharp';
import { runTransaction } from '../../server/database/runTransaction.js';
import { DAY_MS } from '../../server/durations.js';
import { listFileColumns, purgeUnusedFiles } from '../../server/files/purgeUnusedFiles.js';
import { MAX_QUEUED_UPLOADS_PER_BUSINESS } from '../../server/files/routes.js';
import { assertRefusal } from '../support/assertRefusal.js';
import { startTestServer } from '../support/testServer.js';
import { createShop } from '../support/testShop.js';
import { buildUploadForm, createImage, uploadPhoto } from '../support/uploads.js';

const server = await startTestServer();
after(server.stop);
const shop = await createShop(server);
const { owner } = shop;
const agent = await shop.addMember('recovery');
const jpeg = await createImage().jpeg().toBuffer();

const sendUpload = (content) => owner.request('post', '/files', buildUploadForm(content));
const uploadAndDownload = async (content) =>
  owner.request('get', (await sendUpload(content)).body.url);

describe('an upload', () => {
  test('cannot be the logo if it is a PDF', async () => {
    const { url } = (await sendUpload('%PDF-1.4')).body;
    assertRefusal(
      await owner.request('patch', '/business', { logoUrl: url }),
      422,
      'invalid_input',
      'logoUrl',
    );
  });

  test("is refused while the business's queue is full, and the queued ones are saved", async () => {
    let uploads;
    await runTransaction(server.pool, async (db) => {
      await db.query('LOCK TABLE files');
      uploads = times(MAX_QUEUED_UPLOADS_PER_BUSINESS + 1, () => sendUpload(jpeg));
      assertRefusal(await Promise.race(uploads), 429, 'upload_busy');
    });
    const savedUploads = (await Promise.all(uploads)).filter(({ status }) => status === 201);
    assert.equal(savedUploads.length, MAX_QUEUED_UPLOADS_PER_BUSINESS);
  });

  test('loses its EXIF data', async () => {
    const photo = await createImage()
      .withExif({ IFD3: { GPSLatitude: '31/1 32/1 0/1' } })
      .jpeg()
      .toBuffer();
    const { body } = await uploadAndDownload(photo);
    assert.equal((await sharp(body).metadata()).exif, undefined);
  });

  test('is rotated upright', async () => {
    const photo = await createImage(40, 20).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    const { width, height } = await sharp((await uploadAndDownload(photo)).body).metadata();
    assert.deepEqual([width, height], [20, 40]);
  });

  test('is shrunk to 2,400 pixels', async () => {
    const { body } = await uploadAndDownload(await createImage(4800, 100).jpeg().toBuffer());
    assert.equal((await sharp(body).metadata()).width, 2400);
  });

  test('gets its type from its bytes, not from its name', async () => {
    const { headers } = await uploadAndDownload(await createImage().png().toBuffer());
    assert.equal(headers.get('content-type'), 'image/png');
  });

  test('that is a PDF is served as a download', async () => {
    const { headers } = await uploadAndDownload('%PDF-1.7\n%%EOF');
    assert.deepEqual(
      [headers.get('content-type'), headers.get('content-disposition')],
      ['application/pdf', 'attachment'],
    );
  });

  const unreadableFiles = {
    HTML: '<html></html>',
    SVG: '<svg xmlns="http://www.w3.org/2000/svg" width="10" height="10"/>',
    'a truncated JPEG': jpeg.subarray(0, 150),
    'an empty file': '',
  };
  for (const [description, content] of Object.entries(unreadableFiles)) {
    test(`is refused if it is ${description}`, async () => {
      assertRefusal(await sendUpload(content), 422, 'unreadable_file', 'file');
    });
  }

  test('is refused if its header declares over 50 megapixels', async () => {
    const photo = Buffer.from(jpeg);
    const frameHeaderOffset = photo.indexOf('ffc0', 'hex');
    photo.writeUInt16BE(8000, frameHeaderOffset + 5);
    photo.writeUInt16BE(8000, frameHeaderOffset + 7);
    assert.match((await sendUpload(photo)).body.error.message, /50 megapixels/);
  });

  test('is refused over 10 MB', async () => {
    assertRefusal(await sendUpload(Buffer.alloc(10 * 1024 * 1024 + 1)), 413, 'too_large', 'file');
  });

  test('is refused without a file', async () => {
    assertRefusal(await owner.request('post', '/files', {}), 422, 'invalid_input', 'file');
  });
});

describe('a recovery agent', () => {
  test('gets the logo', async () => {
    const { logoUrl } = await owner.patch('/business', { logoUrl: await uploadPhoto(owner) });
    assert.equal((await agent.request('get', logoUrl)).status, 200);
  });

  test('is refused a CNIC photo', async () => {
    const { cnicFrontUrl } = await shop.addCustomer({ cnicFrontUrl: await uploadPhoto(owner) });
    assertRefusal(await agent.request('get', cnicFrontUrl), 403, 'forbidden');
  });
});

describe('the purge job', () => {
  async function getStatusAfterPurge(url, dayCount) {
    server.clock.advance(dayCount * DAY_MS);
    await purgeUnusedFiles(server.dependencies);
    return (await owner.request('get', url)).status;
  }

  test('keeps an unattached upload for 29 days', async () => {
    assert.equal(await getStatusAfterPurge(await uploadPhoto(owner), 29), 200);
  });

  test('deletes an unattached upload after 30 days', async () => {
    assert.equal(await getStatusAfterPurge(await uploadPhoto(owner), 30), 404);
  });

  test('keeps an attached photo', async () => {
    const { cnicBackUrl } = await shop.addGuarantor({ cnicBackUrl: await uploadPhoto(owner) });
    assert.equal(await getStatusAfterPurge(cnicBackUrl, 30), 200);
  });

  test('finds an index on every column that refers to a file', async () => {
    const { rows: indexes } = await server.pool.query('SELECT tablename, indexdef FROM pg_indexes');
    const isIndexed = ({ tableName, columnName }) =>
      tableName === 'businesses' ||
      indexes.some((index) => index.tablename === tableName && index.indexdef.includes(columnName));
    assert.deepEqual(
      (await listFileColumns(server.pool)).filter((column) => !isIndexed(column)),
      [],
    );
  });
});
