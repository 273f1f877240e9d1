import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { skuKey } from '@lukluk/domain/catalog/skuKey';
import { priceUnderDeal } from '@lukluk/domain/deals/prices';
import { MAX_AMOUNT_VT } from '@lukluk/domain/money/amounts';
import { withVat } from '@lukluk/domain/money/vat';
import { fold } from '@lukluk/domain/text/fold';
import { sortKeyOf } from '@lukluk/domain/text/sortKey';
import { isStorable } from '@lukluk/domain/validation/fields';
import fc from 'fast-check';
import sql from 'sql-template-tag';
import { startTestServer } from '../../../test/support/testServer.js';

const server = await startTestServer();
after(() => server.stop());
const { db } = server;

const RUNS = { seed: 2027, numRuns: 1000 };

const amounts = fc.oneof(fc.nat(2000), fc.nat(MAX_AMOUNT_VT));
const deals = fc.oneof(
  fc.constant({}),
  fc.record({ percentOff: fc.integer({ min: 1, max: 90 }) }),
  fc.record({ setPriceVt: amounts }),
);
const vatSetups = fc.record({
  vatRegistered: fc.boolean(),
  pricesIncludeVat: fc.boolean(),
  vatRate: fc.oneof(
    fc.constantFrom(15, 12.5, 50),
    fc.nat(10_000).map((hundredths) => hundredths / 100),
  ),
});

test("the price that SQL sorts by is the domain's payable price", () =>
  fc.assert(
    fc.asyncProperty(amounts, deals, vatSetups, async (priceVt, deal, vat) => {
      const shop = {
        vat_registered: vat.vatRegistered,
        vat_rate: vat.vatRate,
        prices_include_vat: vat.pricesIncludeVat,
      };
      const { payableVt } = await db.row(sql`
        select payable_vt(${priceVt}, ${deal.percentOff}, ${deal.setPriceVt},
          json_populate_record(null::businesses, ${shop}))`);
      assert.equal(payableVt, withVat(priceUnderDeal(priceVt, deal), vat));
    }),
    RUNS,
  ));

// Long-standing parts of Unicode, on which every version of Node and PostgreSQL agrees.
const characters = fc.oneof(
  fc.constantFrom(..."aZ019 .,-'’ŒœÆæßØøÉçﬁ™½²№Ａ酱\u0301\u00a0😀"),
  fc.nat(0x4ff).map(String.fromCodePoint).filter(isStorable),
);

test('SQL folds text as the domain does', () =>
  fc.assert(
    fc.asyncProperty(fc.string({ unit: characters, size: 'medium' }), async (text) => {
      assert.deepEqual(await db.row(sql`select fold_text(${text})`), { foldText: fold(text) });
    }),
    RUNS,
  ));

test('SQL tells SKUs apart as an import does', () =>
  fc.assert(
    fc.asyncProperty(fc.string({ unit: characters, size: 'medium' }), async (sku) => {
      assert.deepEqual(await db.row(sql`select sku_key(${sku})`), { skuKey: skuKey(sku) });
    }),
    RUNS,
  ));

const numberPieces = fc.constantFrom(...'0112348 ,.-/lx½', '16', '000', ' 500', '1/2', '3/32');

test('SQL orders names as the domain does', () =>
  fc.assert(
    fc.asyncProperty(
      fc.string({
        unit: fc.oneof(characters, { arbitrary: numberPieces, weight: 9 }),
        size: 'medium',
      }),
      async (text) =>
        assert.deepEqual(await db.row(sql`select sort_key_of(${text})`), {
          sortKeyOf: sortKeyOf(text),
        }),
    ),
    RUNS,
  ));
