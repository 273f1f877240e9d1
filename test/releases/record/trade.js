import { addProduct, createShop, createUser } from '../../support/factories.js';
import { decideOn, lineFor, requestQuote, sendQuotation } from '../../support/quotes.js';
import { roofLines } from '../../support/roofRepair.js';

const DELIVERED = { deliveryMethod: 'business_delivery', deliveryAddress: 'Freshwota 3' };

async function askInEveryState(shopper, grocer) {
  const [rice, tea, bucket] = grocer.products;
  const ask = () => requestQuote(shopper, grocer, [{ ...lineFor(tea, 3), unitPriceVt: 299 }]);
  await decideOn(shopper, await sendQuotation(grocer, await ask()), 'accept');
  await decideOn(shopper, await sendQuotation(grocer, await ask()), 'decline');
  await decideOn(shopper, await ask(), 'cancel');
  await sendQuotation(grocer, await ask(), { validUntil: '2027-01-05' });

  const discontinued = await addProduct(grocer, { nameEn: 'Kerosene 1 L', priceVt: 333 });
  const corrected = await requestQuote(
    shopper,
    grocer,
    [
      { ...lineFor(rice, 4), unitPriceVt: 3570 },
      { name: 'Bougies, boîte de 12', qty: 2 },
      { ...lineFor(bucket, 5), unitPriceVt: 520 },
      lineFor(discontinued),
    ],
    { deliveryMethod: 'subcontractor', deliveryAddress: 'Anabrou', note: 'Avant vendredi, svp' },
  );
  const revise = (riceLine, terms) =>
    sendQuotation(grocer, corrected, {
      lines: [riceLine, { unitPriceVt: 475 }, {}, { available: false }],
      ...terms,
    });
  await revise({});
  await shopper.post(`/quote-requests/${corrected.id}/read`, { revision: 1 });
  await revise({ qty: 3 });
  await revise({ qty: 3, unitPriceVt: 3499 }, { deliveryFeeVt: 250, message: 'Only three left.' });
  await grocer.owner.delete(`${grocer.path}/products/${discontinued.id}`);
}

async function outliveShopAndShopper(server, shopper, tamtam) {
  const closed = await createShop(server, { name: 'Yasur Outfitters' });
  const lines = [lineFor(await addProduct(closed), 2)];
  await sendQuotation(closed, await requestQuote(shopper, closed, lines));
  await requestQuote(shopper, closed, lines);
  await closed.owner.delete(closed.path);

  const leaver = await createUser(server, { name: 'Leisale Vira' });
  await tamtam.reply(await requestQuote(leaver, tamtam, roofLines(tamtam)));
  await leaver.delete('/me');
}

/** Rows that the shopper paired: Reef's screws come in another pack, and the timber is dropped. */
async function compareByHand(shopper, { tamtam, reef }) {
  const reefLines = roofLines(reef).with(1, lineFor(reef.products[1], 3));
  const requests = [
    await tamtam.reply(await requestQuote(shopper, tamtam, roofLines(tamtam), DELIVERED)),
    await reef.reply(await requestQuote(shopper, reef, reefLines)),
  ];
  const [ours, theirs] = requests.map(({ lines }) => lines.map(({ id }) => id));
  const { id } = await shopper.post('/comparisons', {
    name: 'Church roof',
    requestIds: requests.map((request) => request.id),
  });
  await shopper.post(`/comparisons/${id}/row-edits`, {
    edits: [
      { type: 'keepApart', lineId: ours[0], otherLineId: theirs[1] },
      ...ours.map((lineId, index) => ({ type: 'pair', lineId, otherLineId: theirs[index] })),
      { type: 'setSameAmount', lineId: theirs[1], sameAmount: true },
      { type: 'setDropped', lineId: ours[2], dropped: true },
    ],
  });
}

const askOf = (shop) => ({
  request: { businessId: shop.id, lines: roofLines(shop), ...DELIVERED },
  matches: shop.products.map((_, item) => ({ item })),
});

/** Makes requests and comparisons of every kind. Returns the calls that had an Idempotency-Key. */
export async function trade(server, shops, people) {
  const { grocer, tamtam, reef, banyan, coral } = shops;
  const sentWithKeys = [];
  async function sendWithKey(caller, path, body) {
    const key = `key-${sentWithKeys.length + 1}`;
    const reply = await people[caller].post(path, body, { 'idempotency-key': key });
    const { id, comparisonId } = reply;
    sentWithKeys.push({ caller, path, body, key, reply: { id, comparisonId } });
    return reply;
  }

  await askInEveryState(people.noel, grocer);
  await outliveShopAndShopper(server, people.noel, tamtam);
  await sendWithKey('noel', '/quote-requests', {
    businessId: grocer.id,
    deliveryMethod: 'collection',
    lines: [
      { ...lineFor(grocer.products[0], 2), unitPriceVt: 3570 },
      { name: 'Farine 10 kg', qty: 1 },
    ],
  });

  await compareByHand(people.mere, shops);
  const { comparisonId, requests } = await sendWithKey('mere', '/comparisons/ask', {
    name: 'Roof repair',
    asks: [tamtam, reef, banyan, coral].map(askOf),
    itemLineIds: [null, null, null],
  });
  const requestTo = (shop) => requests.find(({ businessId }) => businessId === shop.id);
  for (const shop of [tamtam, banyan, coral]) await shop.reply(requestTo(shop));
  await coral.reply(requestTo(coral), { deliveryFeeVt: 4500 });
  await people.mere.post(`/comparisons/${comparisonId}/accept`, {
    requestId: requestTo(tamtam).id,
    revision: 1,
  });

  server.clock.runFrom('2027-01-08T09:00:00+11:00');
  return sentWithKeys;
}
