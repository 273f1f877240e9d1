import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addProduct, createShop } from '../../../test/support/factories.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { fileForm } from '../../../test/support/uploads.js';

const server = await startTestServer();
after(server.stop);

const shop = await createShop(server);
for (const [sku, nameEn, priceVt, nameFr] of [
  ['RICE-5', 'Rice 5 kg', 950, 'Riz 5 kg'],
  ['9300633', 'Tinned mackerel 425 g', 200, 'Maquereau 425 g'],
  ['EGG30', 'Eggs, tray of 30', 1300, 'Œufs, plateau de 30'],
  ['SOAP-B', 'Laundry soap blue', 300],
  ['SOAP-Y', 'Laundry soap yellow', 300],
  ['CAKE', 'Wedding cake', null],
])
  await addProduct(shop, { sku, nameEn, nameFr, priceVt });
await addProduct(await createShop(server), { sku: 'THEIRS', nameEn: 'Anchor' });

const path = `${shop.path}/planner/specials`;
const paste = (...lines) => shop.owner.post(path, { text: lines.join('\n') });
const briefly = ({ sku, qty, priceVt, whileStocksLast }) =>
  `${sku}: ${qty} for ${priceVt}${whileStocksLast ? ', limited' : ''}`;

const MEANT = ['RICE-5: 1 for 790', '9300633: 3 for 500, limited', 'EGG30: 1 for 1100'];

function assertMeant({ specials, unread }) {
  assert.deepEqual(unread, []);
  assert.deepEqual(specials.map(briefly), MEANT);
}

const LISTS = {
  'cells from a spreadsheet': [
    'rice-5\t790',
    '',
    '9300633\t3 for 500\twhile stocks last',
    'EGG30\t1,100',
  ],
  'cells with the regular price': [
    'RICE-5\tRice\t950\t790',
    '9300633\tMackerel\t200\t3/500\tWSL',
    'EGG30\tEggs\t1300\t1100',
  ],
  'a title, headings and other columns': [
    'Specials for week 2',
    'Item code,Description,Special price,Normal price,While stocks last',
    'RICE-5,Rice,790.00,950,',
    '9300633,,3 for 500,200,yes',
    ',"Eggs, tray of 30","1,100",1300,no',
  ],
  'commas with no quotes': [
    'RICE-5,790',
    '9300633,3 x 500,while stocks last',
    'Eggs, tray of 30,1,100',
  ],
  'a text message': [
    'Specials this week!',
    '• RICE 5KG was 950 now 790vt',
    '2. Mackerel tinned 425g - 3 for 500 VT (while stocks last)',
    'Eggs, tray of 30 1 100',
  ],
};

for (const [kind, lines] of Object.entries(LISTS)) {
  test(`reads ${kind}`, async () => assertMeant(await paste(...lines)));
}

test('reads a French file that Excel saved', async () => {
  const lines = [
    'Désignation;Prix;Prix promo',
    'Riz 5 kg;950;790',
    "Maquereau 425 g;200;3 pour 500 jusqu'à épuisement des stocks",
    'Oeufs, plateau de 30;1 300;1 100 VT',
  ];
  const file = fileForm(Buffer.from(lines.join('\r\n'), 'latin1'));
  assertMeant(await shop.owner.post(`${path}/file`, file));
});

test('works out a percentage and "3 for 2" from the regular price', async () => {
  const { specials } = await paste('Rice 5 kg 20% off', 'Tinned mackerel 425 g: 3 for 2');
  assert.deepEqual(specials.map(briefly), ['RICE-5: 1 for 760', '9300633: 3 for 400']);
});

test('"buy 2 get 1 free" is 3 for the price of 2', async () => {
  for (const offer of ['Buy 2 get 1 free', '2+1 free', '2 achetés = 1 offert']) {
    const { specials } = await paste(`Tinned mackerel 425 g ${offer}`);
    assert.deepEqual(specials.map(briefly), ['9300633: 3 for 400'], offer);
  }
});

test('says why a row was left out, and offers the products that it may mean', async () => {
  const { specials, unread } = await paste(
    'RICE-5\t790',
    'Rice 5 kg\t750',
    'Laundry soap\t240',
    'THEIRS\t100',
    'CAKE\t5000',
    'EGG30\t1100\t1000',
    '9300633\t0',
    'SOAP-B\tcheap',
    'SOAP-Y\t1.250',
  );
  assert.deepEqual(specials.map(briefly), ['RICE-5: 1 for 790']);
  assert.deepEqual(
    unread.map(({ row, reason }) => `${row} ${reason}`),
    [
      '2 repeated',
      '3 which_product',
      '4 no_product',
      '5 on_request',
      '6 two_prices',
      '7 free_price',
      '8 no_offer',
      '9 ambiguous_number',
    ],
  );
  assert.deepEqual(unread[1].choices.map(briefly).sort(), [
    'SOAP-B: 1 for 240',
    'SOAP-Y: 1 for 240',
  ]);
});

test('refuses more rows than a deal can take', () =>
  assert.rejects(paste('RICE-5\t790\n'.repeat(5001)), { code: 'too_many_specials' }));

test('tells apart two SKUs that differ only by an accent, in any case', async () => {
  await addProduct(shop, { sku: 'PATE-1', nameEn: 'Pasta', priceVt: 300 });
  await addProduct(shop, { sku: 'PATÉ-1', nameEn: 'Liver spread', priceVt: 600 });
  const { specials } = await paste('pate-1\t250', 'paté-1\t500');
  assert.deepEqual(specials.map(briefly), ['PATE-1: 1 for 250', 'PATÉ-1: 1 for 500']);
});
