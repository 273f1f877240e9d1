import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import sql from 'sql-template-tag';
import { askBanyan } from '../../../test/support/banyan.js';
import { assertInOrder, pagesOf, readPdf } from '../../../test/support/pdfs.js';
import { pathOfRequest } from '../../../test/support/quotes.js';
import { compareRoofRepair, createRoofShops } from '../../../test/support/roofRepair.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { deleteExpiredDownloads } from '../../src/features/documents/downloads.js';
import { DOCUMENTS_PER_USER } from '../../src/features/documents/drawing.js';
import { VISITS_PER_SHOPPER } from '../../src/features/documents/visits.js';

const server = await startTestServer();
after(() => server.stop());

const visit = (path, headers) => fetch(`${server.url}${path}`, { headers });
const statusOf = async (path) => (await visit(path)).status;

async function quotedByBanyan(fields) {
  const banyan = await askBanyan(server);
  await banyan.quote(fields);
  return { ...banyan, path: pathOfRequest(banyan.request) };
}

describe('a read-only link', () => {
  it('shows a guest the latest quotation and its PDF, but no messages', async () => {
    const { shopper, path, quote } = await quotedByBanyan({ discountPercent: 0 });
    await shopper.post(`${path}/messages`, { text: 'Between ourselves' });
    const link = await shopper.put(`${path}/link`);
    assert.match(link.path, /^\/shared\/[0-9a-f]{32}$/);
    await quote({ message: '<script>alert(1)</script>' });

    const page = await visit(link.path);
    assert.match(page.headers.get('x-robots-tag'), /noindex/);
    assert.equal(page.headers.get('cache-control'), 'no-store');
    assert.equal(page.headers.get('referrer-policy'), 'no-referrer');
    const markup = await page.text();
    assert.doesNotMatch(markup, /<script/);
    const [pdf] = await pagesOf(server.guest, `${link.path}/pdf`);
    for (const text of [markup, pdf]) {
      assertInOrder(text, ['Roof paint 10 L', '235 279 VT', 'alert(1)']);
      assert.doesNotMatch(text, /Between ourselves/);
    }
  });

  it("opens in the visitor's language, and when it is spoilt by a chat", async () => {
    const { shopper, path } = await quotedByBanyan();
    const link = await shopper.put(`${path}/link`);
    const inFrench = { 'accept-language': 'fr-FR' };
    assert.match(await (await visit(`${link.path.toUpperCase()}).`, inFrench)).text(), /Peinture/);
    assert.match(await (await visit(`${link.path}?language=en`, inFrench)).text(), /paint 10 L/);
  });

  it('is made once, and is dead for good when it is withdrawn', async () => {
    const { shopper, path } = await quotedByBanyan();
    assert.deepEqual(await shopper.get(`${path}/link`), { path: null });
    const [link, twin] = await Promise.all([1, 2].map(() => shopper.put(`${path}/link`)));
    assert.deepEqual([twin, await shopper.get(`${path}/link`)], [link, link]);

    await shopper.delete(`${path}/link`);
    const next = await shopper.put(`${path}/link`);
    assert.equal(await statusOf(next.path), 200);
    assert.equal(await statusOf(`/api${link.path}/pdf`), 404);
    const page = await visit(link.path);
    assert.equal(page.status, 404);
    assert.match(await page.text(), /Ask whoever sent it/);
  });

  it('needs a quotation, and ends with the account', async () => {
    const { shopper, request, quote } = await askBanyan(server);
    const make = () => shopper.put(`${pathOfRequest(request)}/link`);
    await assert.rejects(make(), { status: 404 });
    await quote();
    const link = await make();
    await shopper.delete('/me');
    assert.equal(await statusOf(link.path), 404);
  });

  it('shows a comparison with each quotation, and ends with it', async () => {
    const { shopper, comparison } = await compareRoofRepair(server, await createRoofShops(server));
    const link = await shopper.put(`/comparisons/${comparison.id}/link`);
    const markup = await (await visit(link.path)).text();
    for (const { reference } of comparison.requests)
      assert.ok(markup.includes(`Quotation ${reference}`));
    await shopper.delete(`/comparisons/${comparison.id}`);
    assert.equal(await statusOf(link.path), 404);
  });

  it("has a limit of its own, which leaves its shopper's PDFs alone", async () => {
    const { shopper, path } = await quotedByBanyan();
    const link = await shopper.put(`${path}/link`);
    await server.rateLimits.spend(VISITS_PER_SHOPPER, shopper.user.id, VISITS_PER_SHOPPER.times);
    assert.equal(await statusOf(link.path), 429);
    assert.equal((await pagesOf(shopper, `${path}/pdf`)).length, 1);
  });
});

describe("a PDF's address", () => {
  it('needs no token, can be fetched twice, and ends with the session', async () => {
    const { shopper, request, path } = await quotedByBanyan();
    const address = await shopper.get(`${path}/pdf?as=address&language=fr`);
    assert.match(
      address.path,
      RegExp(`^/api/downloads/[0-9a-f]{32}/${request.reference}-.+\\.pdf$`),
    );
    assert.equal(await statusOf(address.path), 200);
    const response = await visit(address.path);
    assert.match(response.headers.get('content-disposition'), /^attachment/);
    assert.match((await readPdf(await response.arrayBuffer()))[0], /Devis/);

    await shopper.post('/auth/sign-out');
    assert.equal(await statusOf(address.path), 404);
  });

  it('is refused past the limit, for that user alone', async () => {
    const { shopper, shop, path } = await quotedByBanyan();
    await server.rateLimits.spend(DOCUMENTS_PER_USER, shopper.user.id, DOCUMENTS_PER_USER.times);
    await assert.rejects(shopper.get(`${path}/pdf?as=address`), { status: 429 });
    assert.ok((await shop.owner.get(`${path}/pdf?as=address`)).path);
  });

  it('lasts a quarter of an hour, and is then swept away', async () => {
    const { shopper, path } = await quotedByBanyan();
    const address = await shopper.get(`${path}/pdf?as=address`);
    server.clock.runFrom(Date.now() + 16 * 60_000);
    assert.equal(await statusOf(address.path), 404);
    await deleteExpiredDownloads(server.db, server.clock.now());
    assert.deepEqual(await server.db.rows(sql`select from downloads`), []);
  });
});
