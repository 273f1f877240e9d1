// Scores matching on the model-labelled pairs, through the API. One shop sells every product named
// in them; another sells only the wrong ones, so whatever is preselected there is a mistake.
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, before, test } from 'node:test';
import Papa from 'papaparse';
import { addProduct, createShop, createUser } from '../../../test/support/factories.js';
import { startTestServer } from '../../../test/support/testServer.js';

const text = await readFile(new URL('pairs.tsv', import.meta.url), 'utf8');
const format = { header: true, delimiter: '\t', comments: '#', skipEmptyLines: true };
const pairs = Papa.parse(text, format).data.map((pair, index) => ({
  ...pair,
  otherSizes: pair.otherSizes.split(';').filter(Boolean),
  isHeldOut: index % 4 === 3,
}));

let server, results;

async function shopSelling(names) {
  const shop = await createShop(server);
  // In the order of the alphabet, so that no tie favours the right product.
  for (const name of [...new Set(names)].sort()) {
    const [nameEn, nameFr] = name.split(' = ');
    await addProduct(shop, { nameEn, nameFr });
  }
  return shop;
}

before(async () => {
  server = await startTestServer();
  const wrongNames = pairs.flatMap(({ otherSizes, lookalike }) => [...otherSizes, lookalike]);
  const [stocked, lacking] = await Promise.all([
    shopSelling([...wrongNames, ...pairs.map(({ right }) => right)]),
    shopSelling(wrongNames),
  ]);
  const shopper = await createUser(server);
  const items = pairs.map(({ wanted }) => ({ nameEn: wanted }));
  const stockists = await shopper.post('/stockists', { items });
  const matchesAt = ({ id }, index) =>
    stockists.items
      .find(({ shop }) => shop.id === id)
      .matches[index].map(({ nameEn, nameFr, fit }) => ({
        name: nameFr ? `${nameEn} = ${nameFr}` : nameEn,
        fit,
      }));
  results = pairs.map((pair, index) => ({
    ...pair,
    stocked: matchesAt(stocked, index),
    lacking: matchesAt(lacking, index),
  }));
});
after(() => server.stop());

const preselected = ([best]) => (best?.fit === 'sure' ? best.name : undefined);

/** The share of pairs that pass. SHOW_MISSES=1 lists the others, unless they are held out. */
function score(t, passes) {
  const tally = (some) => `${some.filter(passes).length} of ${some.length}`;
  t.diagnostic(`${tally(results)}; held out: ${tally(results.filter((r) => r.isHeldOut))}`);
  const failed = results.filter((result) => !passes(result));
  for (const { wanted } of failed.filter((r) => process.env.SHOW_MISSES && !r.isHeldOut))
    t.diagnostic(`  not: ${wanted}`);
  return 1 - failed.length / results.length;
}

test('the right product is in the top three 95% of the time', (t) => {
  assert.ok(score(t, ({ stocked, right }) => stocked.some(({ name }) => name === right)) >= 0.95);
});

test('a wrong size is never preselected, even where the right one is not sold', (t) => {
  const passes = ({ stocked, lacking, otherSizes }) =>
    [stocked, lacking].every((matches) => !otherSizes.includes(preselected(matches)));
  assert.equal(score(t, passes), 1);
});

test('the right product is usually preselected', (t) => {
  assert.ok(score(t, ({ stocked, right }) => preselected(stocked) === right) >= 0.65);
});

test('a shop without the right product seldom has another preselected', (t) => {
  assert.ok(score(t, ({ lacking }) => !preselected(lacking)) >= 0.95);
});
