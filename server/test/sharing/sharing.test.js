import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import QRCode from 'qrcode';
import sharp from 'sharp';
import { createShop } from '../../../test/support/factories.js';
import { assertInOrder, pagesOf } from '../../../test/support/pdfs.js';
import { startTestServer } from '../../../test/support/testServer.js';

const server = await startTestServer();
after(() => server.stop());

const QUIET_ZONE = 4;

async function download(client, path) {
  const response = await client.send('GET', path);
  assert.equal(response.status, 200);
  return new Uint8Array(await response.arrayBuffer());
}

/** A picture's squares, inside the white border that readers need: 1 for dark, 0 for light. */
async function squaresOf(png, size) {
  const { data, info } = await sharp(png).greyscale().raw().toBuffer({ resolveWithObject: true });
  const pitch = info.width / (size + 2 * QUIET_ZONE);
  const centres = Array.from({ length: size }, (_, index) =>
    Math.floor((QUIET_ZONE + index + 0.5) * pitch),
  );
  return centres.flatMap((y) => centres.map((x) => Number(data[y * info.width + x] < 128)));
}

test('the QR code holds the shop’s public link, which outlives a change of name', async () => {
  const shop = await createShop(server, { name: 'Lagoon Grocer' });
  await shop.owner.patch(shop.path, { name: 'Lagoon Supermarket' });

  const png = await download(server.guest, `/shops/${shop.id}/qr-code`);
  const { modules } = QRCode.create('http://lukluk.test/shops/lagoon-grocer', {
    errorCorrectionLevel: 'Q',
  });
  assert.deepEqual(await squaresOf(png, modules.size), [...modules.data]);
  await assert.rejects(server.guest.get('/shops/no-such-shop/qr-code'), { status: 404 });
});

test('the poster gives the name, link and contacts, in both languages', async () => {
  const shop = await createShop(server, {
    name: 'Café du Port',
    town: 'Port Vila',
    phone: '22345',
  });
  const [page] = await pagesOf(shop.owner, `${shop.path}/poster`);
  for (const words of [
    'Café du Port',
    'lukluk.test/shops/cafe-du-port',
    'Port Vila · +678 22345',
    'Scan to',
    'Scannez',
  ]) {
    assert.ok(page.includes(words), words);
  }
});

test('the longest texts and a lost logo still make one page', async () => {
  const shop = await createShop(server, {
    name: 'W'.repeat(120),
    tagline: '货'.repeat(160),
    address: 'Road\n'.repeat(60),
    logoUrl: `/media/${'0'.repeat(32)}/full.webp`,
  });
  const pages = await pagesOf(shop.owner, `${shop.path}/poster`);
  assert.equal(pages.length, 1);
  assertInOrder(pages[0], [shop.name, '货'.repeat(160), 'Road, '.repeat(59)]);
});
