import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { documentTotals } from '@lukluk/domain/money/pricing';
import { currentDocument } from '@lukluk/domain/quotes/orders';
import { apiClient } from '../../../dev/apiClient.js';
import { FIRST_RELEASE } from '../../../test/releases/index.js';
import { pathOfRequest } from '../../../test/support/quotes.js';
import { startTestServer } from '../../../test/support/testServer.js';

describe("1.0.0's requests", async () => {
  const server = await startTestServer({ release: FIRST_RELEASE });
  after(server.stop);
  const mere = apiClient(server.url, FIRST_RELEASE.people.mere.token);
  const { items: requests } = await mere.get('/quote-requests');
  const quoted = requests.filter(({ quotation }) => quotation);

  it('have whole-only quotations with named lines, which price as they were stored', () => {
    assert.ok(quoted.length > 0);
    const names = (lines) => lines.map(({ id, nameEn, nameFr, sku }) => [id, nameEn, nameFr, sku]);
    for (const { lines, quotation, shop } of quoted) {
      assert.equal(quotation.allowsPart, false);
      assert.deepEqual(names(quotation.lines), names(lines));
      assert.equal(documentTotals(quotation, shop).totalVt, quotation.totalVt);
    }
  });

  it('have an order for the whole total where they were accepted', () => {
    const ordered = requests.filter(({ order }) => order);
    assert.ok(ordered.length > 0);
    assert.deepEqual(
      ordered,
      requests.filter(({ state }) => state === 'accepted'),
    );
    for (const request of ordered) {
      const { totalVt } = documentTotals(currentDocument(request), request.shop);
      assert.deepEqual([request.order.totalVt, request.quotation.totalVt], [totalVt, totalVt]);
    }
  });

  it('are found by their items', async () => {
    for (const { id, lines } of requests) {
      const { items } = await mere.get(
        `/quote-requests?q=${encodeURIComponent(lines.at(-1).name)}`,
      );
      assert.ok(items.some((found) => found.id === id));
    }
  });

  it('have a timeline of their sending, each revision and their closing', async () => {
    for (const request of requests) {
      const { items } = await mere.get(`${pathOfRequest(request)}/timeline`);
      const { quotation, createdAt, closedAt, state } = request;
      const [sent, ...rest] = items.map((event) => [event.kind, event.createdAt]);
      const revisions = rest.splice(0, quotation?.revision ?? 0);
      assert.deepEqual(sent, ['submitted', createdAt]);
      assert.equal(revisions.at(-1)?.[1], quotation?.sentAt);
      assert.deepEqual(rest, closedAt ? [[state, closedAt]] : []);
    }
  });

  it('are not listed as orders to prepare, and can still be marked', async () => {
    const owner = apiClient(server.url, FIRST_RELEASE.people.tamtam.token);
    const accepted = requests.find(({ order, shop }) => order && shop.slug === 'tamtam-traders');
    const inbox = `/businesses/${accepted.businessId}/quote-requests`;
    assert.deepEqual((await owner.get(`${inbox}?stage=to_prepare`)).items, []);
    await owner.post(`${pathOfRequest(accepted)}/ready`);
    assert.equal((await owner.get(`${inbox}?stage=ready`)).items[0].id, accepted.id);
  });
});
