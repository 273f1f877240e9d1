import { mergeEdits } from '../../app/src/components/form/mergeEdits';

const BASE = {
  name: 'Saw',
  sku: '42',
  priceVt: 900,
  ids: ['1', '2'],
  options: [{ feeVt: 0, note: '' }],
  discount: 'prices',
  percentOff: '',
  prices: { 1: 500, 2: 600 },
};
const TRAITS = { ids: { isSet: true }, discount: { governs: ['percentOff', 'prices'] } };

const edited = (changes) => ({ ...BASE, ...changes });
const merge = (mine, theirs, more) =>
  mergeEdits(
    { base: BASE, mine: edited(mine), theirs: edited(theirs), ...more },
    (path) => TRAITS[path],
  );

describe('two edits of one thing', () => {
  it.each([
    ['different fields', { name: 'Bow saw' }, { priceVt: 950 }, { name: 'Bow saw', priceVt: 950 }],
    ['one number, spelt two ways', { priceVt: '1 200' }, { priceVt: 1200 }, { priceVt: '1 200' }],
    ['a number typed again as it was', { priceVt: '900' }, { priceVt: 950 }, { priceVt: 950 }],
    [
      'parts of a row',
      { options: [{ feeVt: '50', note: '' }] },
      { options: [{ feeVt: 0, note: 'By bus' }] },
      { options: [{ feeVt: '50', note: 'By bus' }] },
    ],
    [
      'entries of a table',
      { prices: { 1: '450', 2: 600 } },
      { prices: { 1: 500, 3: 70 } },
      { prices: { 1: '450', 3: 70 } },
    ],
    ['a set', { ids: ['3', '1', '2'] }, { ids: ['2', '4'] }, { ids: ['3', '2', '4'] }],
  ])('join unasked: %s', (_, mine, theirs, joined) => {
    expect(merge(mine, theirs)).toEqual({ values: edited(joined), disputes: [] });
  });

  it('are disputed only where both changed a field', () => {
    expect(merge({ sku: '042', name: 'Bow saw' }, { sku: '0042', priceVt: 950 })).toEqual({
      values: edited({ sku: '042', name: 'Bow saw', priceVt: 950 }),
      disputes: [['sku']],
    });
  });

  it('decide a discount as a whole where its kind differs', () => {
    const mine = { prices: { 1: '450', 2: 600 } };
    expect(merge(mine, { discount: 'percent', percentOff: 10, prices: {} })).toEqual({
      values: edited(mine),
      disputes: [['discount', 'percentOff', 'prices']],
    });
  });

  it('are disputed in every difference where the base is not known', () => {
    const { disputes } = merge({ name: 'Bow saw' }, { priceVt: 950 }, { base: undefined });
    expect(disputes).toEqual([['name'], ['priceVt']]);
  });

  it('are both the user’s own where a reply was lost, so the later holds', () => {
    const lost = { name: 'Bow saw', priceVt: 9000 };
    expect(merge({ name: 'Hand saw' }, lost, { unconfirmed: [edited(lost)] })).toEqual({
      values: edited({ name: 'Hand saw' }),
      disputes: [],
    });
  });
});
