import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { mendLink } from '../src/sharing/mendLink.js';

test('a link loses the punctuation after it', () => {
  for (const end of ['.', '%', ').', ']', '!?', ',%20', '%22', '%3E', '%E2%80%A6', '…', ' »']) {
    assert.equal(mendLink(`/shops/banyan${end}`), '/shops/banyan');
    assert.equal(mendLink(`/shops/banyan?category=7${end}`), '/shops/banyan?category=7');
  }
});

test('a link in capitals is read in small letters', () => {
  assert.equal(mendLink('/Shops/Banyan?q=PVC'), '/shops/banyan?q=PVC');
  assert.equal(mendLink('/SHOPS/BANYAN?CATEGORY=7.'), '/shops/banyan?category=7');
});

test('searches and names keep their own punctuation', () => {
  for (const query of [
    'q=pipe%201%2F2%22',
    'q=50%25',
    'town=Luganville%20(Santo)',
    'category=Misc.',
  ]) {
    assert.equal(mendLink(`/search?${query}`), `/search?${query}`);
  }
});

test('a percent sign that spells nothing stands for itself', () => {
  assert.equal(mendLink('/search?q=50%off&shop=a%20b'), '/search?q=50%25off&shop=a%20b');
});

test('any link comes out on this site, readable, and with nothing left to mend', () => {
  const pieces = [...'/\\?&=%.)Aq7 ', 'q=', 'Q=', 'category=', '%20', '%E0', '%c3%a9'];
  const links = fc.string({ unit: fc.constantFrom(...pieces) });
  const property = fc.property(links, (link) => {
    const mended = mendLink(link);
    assert.equal(new URL(mended, 'https://lukluk.test').host, 'lukluk.test');
    assert.doesNotThrow(() => decodeURIComponent(mended));
    assert.equal(mendLink(mended), mended);
  });
  fc.assert(property, { seed: 4, numRuns: 5000 });
});
