import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { compareOffers } from '@lukluk/domain/comparisons/compare';
import { comparisonView } from '@lukluk/domain/comparisons/view/comparisonView';
import { plainText } from '@lukluk/domain/comparisons/view/sentences';
import { formatVatu } from '@lukluk/domain/money/format';
import chunk from 'lodash/chunk.js';
import compact from 'lodash/compact.js';
import sumBy from 'lodash/sumBy.js';
import times from 'lodash/times.js';
import { createShop, createUser } from '../../../test/support/factories.js';
import {
  assertInOrder,
  fetchPdf,
  layoutOf,
  pagesOf,
  readPdf,
  squeezed,
} from '../../../test/support/pdfs.js';
import { pathOfRequest, requestQuote, sendQuotation } from '../../../test/support/quotes.js';
import { compareRoofAndSlab, createSlabShops } from '../../../test/support/roofAndSlab.js';
import { startTestServer } from '../../../test/support/testServer.js';

const MARGIN = 40;
const FOOT = 52;

const viewOnScreen = (language, comparison) =>
  comparisonView(language, { ...comparison, ...compareOffers(comparison, new Date()) });

/** The offers' table as rows of squeezed cells, told apart by where their text lies on the page. */
async function tableIn(pdf, { columns, rows, footRows, amountsNote }) {
  const cells = [];
  for (const { width, pieces } of await layoutOf(pdf)) {
    const offerWidth = (width - 2 * MARGIN) / (columns.length + 1.5);
    for (const { text, x } of pieces.filter((piece) => piece.y > FOOT && piece.text.trim())) {
      const column = Math.max(0, Math.floor((x - MARGIN) / offerWidth - 0.5));
      if (cells.at(-1)?.column !== column) cells.push({ column, text: '' });
      cells.at(-1).text += squeezed(text);
    }
  }
  const isHead = (text) => text.includes(squeezed(amountsNote));
  const texts = cells.map(({ text }) => text);
  const [head, ...rest] = chunk(texts.slice(texts.findIndex(isHead)), columns.length + 1);
  return [
    head,
    ...rest.filter(([first]) => !isHead(first)).slice(0, rows.length + footRows.length),
  ];
}

const textsOf = (marks) => marks.map(({ text }) => text);
const vatu = (amount) => amount !== null && formatVatu(amount);

/** Each cell says all that the screen's does, and each column adds up to its total. */
function assertSameTable(table, { columns, rows, footRows, amountsNote }) {
  const expected = [
    [
      [amountsNote],
      ...columns.map((head) => [head.shop.name, head.reference, ...textsOf(head.marks)]),
    ],
    ...rows.map((row) => [
      [`${row.qty} × ${row.name}`],
      ...row.cells.map(({ amountVt, qty, unitVt, name, marks, remarks }) => [
        vatu(amountVt),
        amountVt !== null && `${qty} × ${vatu(unitVt)}`,
        name !== row.name && name,
        ...textsOf(marks),
        ...remarks,
      ]),
    ]),
    ...footRows.map(({ label, hint, cells }) => [
      [label, hint],
      ...cells.map(({ amountVt, text, marks }) => [vatu(amountVt), text, ...textsOf(marks)]),
    ]),
  ];
  for (const [row, cells] of expected.entries()) {
    for (const [column, words] of cells.entries())
      assertInOrder(table[row][column], compact(words));
  }

  const totalRow = 1 + rows.length + footRows.findIndex(({ kind }) => kind === 'total');
  for (const [index, { totalVt }] of columns.entries()) {
    const amountIn = (cells) => Number(/^-?\d+(?=VT)/.exec(cells[index + 1].replace('−', '-')));
    assert.equal(sumBy(table.slice(1, totalRow), amountIn), totalVt ?? 0);
  }
}

describe("a comparison's PDF", async () => {
  const server = await startTestServer();
  after(server.stop);
  const shops = await createSlabShops(server);

  it('has the buyer, the table, who was chosen and why, lines to sign, and each quotation', async () => {
    const { shopper, requests, path, comparison } = await compareRoofAndSlab(server, shops);
    await shopper.patch(pathOfRequest(requests[1]), {
      organisation: 'Erakor School',
      orderNumber: 'PO-14',
    });
    const undecided = await pagesOf(shopper, `${path}/pdf`);
    assertInOrder(undecided.join(''), ['No offer has been chosen yet', '232 200 VT', '224 641 VT']);

    const parts = comparison.split.parts.map(({ requestId, revision, lineIds }) => ({
      requestId,
      revision,
      lineIds,
    }));
    const view = viewOnScreen('en', await shopper.post(`${path}/accept`, { parts }));
    const pdf = await fetchPdf(shopper, `${path}/pdf`);
    assertSameTable(await tableIn(pdf, view), view);
    assertInOrder((await readPdf(pdf)).join(''), [
      'Buyer Erakor School Mere Kalo',
      'Order number: PO-14',
      `Chosen: Tamtam Traders + Banyan Hardware · 224 641 VT ${plainText(view.choice.summary)}`,
      `${requests[0].reference} Chosen`,
      ...['232 200 VT', '235 279 VT', '207 600 VT'],
      'From Banyan Hardware',
      'Total 109 641 VT',
      'Approved by Name Signature Date',
      ...requests.map(({ reference }) => `Quotation ${reference} Revision 1`),
    ]);
  });

  it("puts the shopper's own split before a committee, while nothing is ordered", async () => {
    const { shopper, requests, path } = await compareRoofAndSlab(server, shops);
    const coralsCement = requests[2].lines[0].id;
    assertInOrder((await pagesOf(shopper, `${path}/pdf?moves=${coralsCement},999999`)).join(''), [
      'Your own split: Tamtam Traders + Banyan Hardware + Coral Builders · 227 641 VT',
      'The cheapest split costs 3 000 VT less.',
      'From Coral Builders',
      'Total 51 000 VT',
    ]);
    await assert.rejects(shopper.get(`${path}/pdf?moves=cement`), { status: 400 });
  });

  it("gives back every cell in both languages, with each shop's own names and quantities", async () => {
    const { owner, path: shopPath, products } = shops[1];
    await owner.patch(`${shopPath}/products/${products[1].id}`, { nameEn: 'Clear PVC sheet 3 m' });
    const { shopper, requests, path } = await compareRoofAndSlab(server, shops);
    const extras = [{ name: '水泥钉', qty: 3, unitPriceVt: 333 }];
    await shops[0].reply(requests[0], { extras, discountPercent: 3.33 });
    await shops[1].reply(requests[1], {
      extras,
      allowsPart: false,
      lines: [{}, {}, {}, { qty: 36 }],
    });
    await shops[2].reply(requests[2], { lines: [{ qty: 15, note: 'More in May' }] });

    const tables = {};
    for (const language of ['en', 'fr']) {
      const view = viewOnScreen(language, await shopper.get(path));
      tables[language] = await tableIn(
        await fetchPdf(shopper, `${path}/pdf?language=${language}`),
        view,
      );
      assertSameTable(tables[language], view);
    }
    const [, cement, sheets, paint, timber] = tables.en;
    assert.equal(cement[3], squeezed('17 250 VT 15 × 1 150 VT Only 15 More in May'));
    assert.equal(timber[2], squeezed('75 600 VT 36 × 2 100 VT 6 more'));
    assert.equal(sheets[2], squeezed('79 200 VT 24 × 3 300 VT Clear PVC sheet 3 m'));
    assertInOrder(sheets[1], ['Lowest']);
    assertInOrder(paint[1], ['4 ×', 'Roof paint 10 L']);
    assert.equal(paint[3], squeezed('Not available'));
  });

  it('heads each page of eight offers, and keeps every cell in its column', async () => {
    const buyer = await createUser(server);
    const lines = times(30, (index) => ({ name: `Bolt ${index} ${'W'.repeat(index)}`, qty: 2 }));
    const requestIds = [];
    for (let number = 1; number <= 8; number++) {
      const shop = await createShop(server, { name: `Shop ${number} ${'M'.repeat(14 * number)}` });
      const request = await requestQuote(buyer, shop, lines);
      const prices = lines.map((_, index) => ({ unitPriceVt: 1000 * number + index }));
      if (number < 8) await sendQuotation(shop, request, { lines: prices });
      requestIds.push(request.id);
    }
    const comparison = await buyer.post('/comparisons', { requestIds });
    const view = viewOnScreen('en', comparison);
    const pdf = await fetchPdf(buyer, `/comparisons/${comparison.id}/pdf`);

    assertSameTable(await tableIn(pdf, view), view);
    const pages = (await readPdf(pdf)).filter((page) => page.includes('× Bolt'));
    assert.ok(pages.length > 1);
    for (const page of pages)
      assertInOrder(
        page,
        view.columns.map(({ heading }) => heading),
      );
    await assert.rejects(buyer.get(`/quote-requests/${requestIds[7]}/pdf`), { status: 404 });
  });
});
