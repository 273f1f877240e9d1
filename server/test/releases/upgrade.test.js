import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import isPlainObject from 'lodash/isPlainObject.js';
import mapValues from 'lodash/mapValues.js';
import sql from 'sql-template-tag';
import { extractText } from 'unpdf';
import { apiClient } from '../../../dev/apiClient.js';
import { RELEASES } from '../../../test/releases/index.js';
import { eventually } from '../../../test/support/eventually.js';
import { startTestServer } from '../../../test/support/testServer.js';

/** Later releases may add fields, but not items to a list. */
function withoutNewFields(value, recorded) {
  if (Array.isArray(value)) {
    return value.map((item, index) => withoutNewFields(item, recorded?.[index]));
  }
  if (!isPlainObject(value) || !isPlainObject(recorded)) return value;
  return mapValues(recorded, (field, name) => withoutNewFields(value[name], field));
}

async function textOfPdf(client, path) {
  const response = await client.send('GET', path);
  assert.equal(response.status, 200, path);
  const { text } = await extractText(new Uint8Array(await response.arrayBuffer()));
  return text.join('').replace(/\s/g, '');
}

for (const release of RELEASES) {
  describe(`what ${release.version} stored`, async () => {
    const { people, replies } = release;
    const server = await startTestServer({ release });
    after(server.stop);
    const clientOf = (caller) => apiClient(server.url, people[caller]?.token);

    for (const [caller, recordedByPath] of Object.entries(replies)) {
      it(`gives ${caller} every field and total as it was`, async () => {
        for (const [path, recorded] of Object.entries(recordedByPath)) {
          const reply = withoutNewFields(await clientOf(caller).get(path), recorded);
          assert.deepEqual({ [path]: reply }, { [path]: recorded });
        }
      });
    }

    it('prints each quotation and comparison with its total', async () => {
      for (const caller of ['mere', 'noel']) {
        const { '/quote-requests': requests, '/comparisons': comparisons } = replies[caller];
        const totals = [
          ...requests.items.map(({ id, quotation }) => [`/quote-requests/${id}`, quotation]),
          ...comparisons.items
            .map(({ id }) => `/comparisons/${id}`)
            .map((path) => [path, replies[caller][path].verdict]),
        ];
        for (const [path, { totalVt }] of totals.filter(([, priced]) => priced)) {
          assert.match(await textOfPdf(clientOf(caller), `${path}/pdf`), RegExp(`${totalVt}VT`));
        }
      }
    });

    it('finds each listed product by each of its names', async () => {
      const products = Object.entries(replies.guest).filter(([path]) => /^\/products\//.test(path));
      assert.ok(products.length > 0);
      for (const [, product] of products) {
        for (const name of [product.nameEn, product.nameFr].filter(Boolean)) {
          const { items } = await server.guest.get(`/search?q=${encodeURIComponent(name)}`);
          assert.ok(items.map(({ id }) => id).includes(product.id), name);
        }
      }
    });

    it('serves its picture', async () => {
      const [url] = JSON.stringify(replies).match(/\/media\/[^"]+/);
      const response = await fetch(`${server.url}${url}`);
      assert.equal(response.headers.get('content-type'), 'image/webp');
    });

    it('signs in with a stored password', async () => {
      const { email, password } = people.mere;
      const { user } = await server.guest.post('/auth/password', { email, password });
      assert.equal(user.id, replies.mere['/me'].id);
    });

    it('answers a retry from before the upgrade with its first result', async () => {
      const countRequests = () => server.db.row(sql`select count(*) from quote_requests`);
      const before = await countRequests();
      for (const { caller, path, body, key, reply } of release.sentWithKeys) {
        const retried = await clientOf(caller).post(path, body, { 'idempotency-key': key });
        assert.deepEqual(withoutNewFields(retried, reply), reply);
      }
      assert.deepEqual(await countRequests(), before);
    });

    it('keeps a translation, whoever wrote it, when its source changes', async () => {
      const mere = clientOf('mere');
      const { items } = await mere.get('/businesses/5/products');
      const { id, nameFr } = items.find(({ translationStatus }) => translationStatus === 'done');
      const renamed = await mere.patch(`/businesses/5/products/${id}`, { nameEn: 'Another name' });
      assert.deepEqual([renamed.nameFr, renamed.machineFields], [nameFr, []]);
    });

    it('sends the mail that was still queued', async () => {
      await server.db.rows(sql`
        select graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
        from graphile_worker.jobs`);
      await eventually(() => server.mailer.messages.some(({ to }) => to === people.banyan.email));
    });
  });
}
