// Quoted requests to compare, built with no server.
import { compareOffers } from '../../src/comparisons/compare.js';
import { editRows } from '../../src/comparisons/rowEdits.js';
import { documentTotals } from '../../src/money/pricing.js';
import { afterDecision } from '../../src/quotes/decisions.js';

export const day = (number) => `2027-01-${String(number).padStart(2, '0')}T00:00:00.000Z`;
export const NOW = new Date(day(10));

export const NO_VAT = { vatRegistered: false, vatRate: 15, pricesIncludeVat: true };
export const EXCL = { vatRegistered: true, vatRate: 15, pricesIncludeVat: false };
export const INCL = { ...EXCL, pricesIncludeVat: true };

export const WAITING = { state: 'submitted', quotation: null, expiresAt: null };

/** "Rice", "Rice = Riz" or " = Riz". */
function named(text) {
  const [nameEn, nameFr = null] = text.split(' = ');
  return { name: nameEn || nameFr, nameEn: nameEn || null, nameFr };
}

export const instead = (name, qty, covers) => ({ ...named(name), instead: { name }, qty, covers });

function quote(line, answer = line.qty) {
  const changes = typeof answer === 'number' ? { qty: answer } : answer;
  const { qty } = { ...line, ...changes };
  return { ...line, covers: qty, available: qty > 0, readyInDays: 0, note: '', ...changes };
}

/**
 * Each item is `[name, qty, unit price, answer]`, where the answer is the quantity supplied or
 * changes to the line. The lines of offer 2 have the ids 200, 201 and so on.
 */
export function offer(number, items, terms = {}) {
  const { shop = NO_VAT, feeVt = 0, off = 0, allowsPart = false, extras = [], ...fields } = terms;
  const id = String(number);
  const all = [...items, ...extras].map(([name, qty, unitPriceVt], index) => ({
    id: String(number * 100 + index),
    ...named(name),
    qty,
    unitPriceVt,
  }));
  const lines = all.map((line, index) =>
    quote(line, index < items.length ? items[index][3] : { extra: true, covers: 0 }),
  );
  const priced = { lines, deliveryFeeVt: feeVt, discountPercent: off, allowsPart };
  const sent = { requestId: id, revision: 1, sentAt: day(2), validUntil: '2027-01-19' };
  return {
    id,
    reference: `Q-${id}`,
    shop: { name: `Shop ${id}`, timezone: 'Pacific/Efate', ...shop },
    lines: all.slice(0, items.length),
    state: 'quoted',
    deliveryMethod: 'business_delivery',
    quotation: { ...sent, ...priced, ...documentTotals(priced, shop) },
    createdAt: day(1),
    expiresAt: day(20),
    closedAt: null,
    ...fields,
  };
}

export const accepted = (request, lineIds) =>
  afterDecision(request, { action: 'accept', lineIds }, NOW);

const slab = (cement, sheets, paint, timber) => [
  ['Cement 40 kg', 40, ...cement],
  ['Roofing sheet 3 m', 24, ...sheets],
  ['Roof paint 20 L', 2, ...paint],
  ['Timber 100×50', 30, ...timber],
];
const inPart = (name, vatSetup, feeVt) => ({
  shop: { name, ...vatSetup },
  feeVt,
  allowsPart: true,
});

/** The worked example of a split in docs/rules.md. */
export const ROOF_AND_SLAB = [
  offer(
    1,
    slab([1150], [2800], [7500, instead('Roof paint 10 L', 4, 2)], [2300, { readyInDays: 14 }]),
    { ...inPart('Banyan', EXCL, 3000), off: 5 },
  ),
  offer(2, slab([1200], [3300], [19_000], [2100]), inPart('Tamtam', NO_VAT, 4000)),
  offer(3, slab([1150], [3400], [18_000, 0], [2500]), inPart('Coral', INCL, 5000)),
];

/** A comparison with all that `compareOffers` makes of it. Its accepted requests are its choice. */
export function comparisonOf(requests, { edits = [], now = NOW, ...fields } = {}) {
  const stored = {
    name: 'Roof',
    neededBy: null,
    requests,
    rows: editRows({ requests, rows: [] }, edits),
    chosenRequestIds: requests.filter(({ order }) => order).map(({ id }) => id),
    earlierQuotations: [],
    ...fields,
  };
  return { ...stored, ...compareOffers(stored, now) };
}

export const compare = (requests, ...edits) => comparisonOf(requests, { edits });

export const pluck = (list, key) => list.map((item) => item[key]);
