import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { readItem, readList } from '../src/lists/readList.js';
import { newRequest } from '../src/quotes/inputs.js';

const LINES = readFileSync(new URL('lists/lines.tsv', import.meta.url), 'utf8')
  .trim()
  .split('\n')
  .slice(1)
  .map((row) => row.split('\t'));

const written = ({ qty, name }) => `${qty} × ${name}`;
const itemsIn = (text) => readList(text).items.map(written);

function assertRead(text, items, skipped = []) {
  assert.deepEqual({ items: itemsIn(text), skipped: readList(text).skipped }, { items, skipped });
}

describe('a line', () => {
  const expected = LINES.map(([, qty, name]) => written({ qty, name }));

  it('gives its quantity, and keeps its sizes in the name', () => {
    assert.deepEqual(
      LINES.map(([line]) => itemsIn(line).join(' | ')),
      expected,
    );
  });

  it('reads the same among others', () => {
    assertRead(LINES.map(([line]) => `- ${line.replace(/^\[.*: /, '')}`).join('\r\n'), expected);
  });

  it('is an item once it is put back', () => {
    assert.deepEqual(['ROOF', '- Total oil x 2'].map(readItem).map(written), [
      '1 × ROOF',
      '2 × Total oil',
    ]);
  });
});

describe('a message', () => {
  it('sets aside greetings, headings, instructions and a signature', () => {
    assertRead(
      'Halo, plis kwotem olgeta ia:\nROOF\n24 kapa\nridge cap\n\nPlumbing\n2 taps\nSikaflex\n-----\nDeliver to Freswota 4 by Friday\nTankiu tumas\nTom Iata\n7712345',
      ['24 × kapa', '1 × ridge cap', '2 × taps', '1 × Sikaflex'],
      [
        'Halo, plis kwotem olgeta ia:',
        'ROOF',
        'Plumbing',
        'Deliver to Freswota 4 by Friday',
        'Tankiu tumas',
        'Tom Iata',
        '7712345',
      ],
    );
    assertRead(
      'Bonjour Madame,\nPouvez-vous me faire un devis pour ma toiture ?\n12 janvier 2027\n*Peinture*\n2 pots blanc 10 L\nCordialement,\nÉcole Sainte-Anne\nTél : 555 1234',
      ['2 × pots blanc 10 L'],
      [
        'Bonjour Madame,',
        'Pouvez-vous me faire un devis pour ma toiture ?',
        '12 janvier 2027',
        '*Peinture*',
        'Cordialement,',
        'École Sainte-Anne',
        'Tél : 555 1234',
      ],
    );
  });

  it('sets aside small talk', () => {
    const talk = ['that’s all', 'when can you deliver?', 'C’est urgent', 'Kind regards', 'Anne'];
    assert.deepEqual(itemsIn(['5 spades', ...talk].join('\n')), ['5 × spades']);
  });

  it('sets aside what the list is for, its order number, and a name beside the thanks', () => {
    const openings = ['need quote for classroom roof', 'Je voudrais un devis pour la toiture'];
    const endings = ['Thanks, Kalo', 'Merci. Marie', 'For the new toilet block', 'PO 2027-014'];
    for (const line of openings) assertRead(`${line}\n2 saws`, ['2 × saws'], [line]);
    for (const line of [...openings, ...endings])
      assertRead(`2 saws\n${line}`, ['2 × saws'], [line]);
    assertRead('Price for cement please', ['1 × cement']);
    assertRead('I need mesh for slab\n2 saws', ['1 × mesh for slab', '2 × saws']);
  });

  it('takes a list in capitals, or with no quantities, for items', () => {
    assertRead('CEMENT\nSAND\n2 SPADES', ['1 × CEMENT', '1 × SAND', '2 × SPADES']);
    assertRead('rice\nMilo\nsugar', ['1 × rice', '1 × Milo', '1 × sugar']);
  });

  it('finds several items in a sentence', () => {
    assertRead(
      'Hi John, can you give me a quote for 10 bags cement, 5 kg nails, 24 sheets iron, 3 m and two hammers. Deliver to Erakor. Thanks',
      ['10 × bags cement', '1 × 5 kg nails', '24 × sheets iron, 3 m', '2 × hammers'],
      ['Deliver to Erakor. Thanks'],
    );
    assertRead('Mi wantem 5 bag simen mo tu wilbaro', ['5 × bag simen', '2 × wilbaro']);
    assertRead('riz, sucre, farine et huile', ['1 × riz', '1 × sucre', '1 × farine', '1 × huile']);
    assertRead('cement x 10, sand x 2', ['10 × cement', '2 × sand']);
    assertRead(
      'Roof: 24 sheets iron; 2 ridge caps',
      ['24 × sheets iron', '2 × ridge caps'],
      ['Roof:'],
    );
  });

  it('tells numbering from quantities by the other lines', () => {
    assertRead('1 - cement x 5\n2 - sand\n3 - 4 spades', ['5 × cement', '1 × sand', '4 × spades']);
    assertRead('1. 5 cement 2. sand', ['5 × cement', '1 × sand']);
    assertRead('5 - cement\n2 - sand', ['5 × cement', '2 × sand']);
    assertRead('1 hammer\n2 saws\n3 spades', ['1 × hammer', '2 × saws', '3 × spades']);
    assertRead('1 40 bags cement\n2 6 spades', ['40 × bags cement', '6 × spades']);
    assertRead('1.\t40 bags cement\n2.\tsand', ['40 × bags cement', '1 × sand']);
  });

  it('takes last numbers for quantities only where that is how the list is written', () => {
    assertRead('cement 40\nspade 2\nboots size 9', [
      '40 × cement',
      '2 × spade',
      '1 × boots size 9',
    ]);
    assertRead('4 spades\n2 saws\npanel door 820', [
      '4 × spades',
      '2 × saws',
      '1 × panel door 820',
    ]);
  });
});

describe('spreadsheet rows', () => {
  const COLUMNS = [
    ['No.', '1', '2', '3'],
    ['Description', 'Cement 40 kg', 'Nails 4"', '100 x 50 timber'],
    ['Qty', '40', '5', '30'],
    ['Unit', 'bags', 'box', 'ea'],
    ['Unit price', '1150', '900', '2300'],
    ['Total', '46000', '4500', '69000'],
    ['Code', 'BAN-1016', 'BAN-1020', 'BAN-1012'],
  ];
  const ITEMS = ['40 × bags Cement 40 kg', '5 × box Nails 4"', '30 × 100 x 50 timber'];

  it('are read in any order of columns, with any separator, headed or not', () => {
    const orders = fc.shuffledSubarray(COLUMNS, { minLength: COLUMNS.length });
    const isRead = fc.property(
      orders,
      fc.constantFrom('\t', ';', ',', ' | '),
      fc.boolean(),
      (columns, separator, isHeaded) => {
        const rows = [0, 1, 2, 3].map((row) => columns.map((cells) => cells[row]).join(separator));
        assertRead(rows.slice(isHeaded ? 0 : 1).join('\n'), ITEMS, isHeaded ? [rows[0]] : []);
      },
    );
    fc.assert(isRead, { seed: 678 });
  });

  it('may have a title, sections, gaps, fractions and a total', () => {
    assertRead(
      'École de Tanna\t\t\nDésignation\tQté\tUnité\tCouleur\nTOITURE\t\t\n"Tôle\n3 m"\t18,00\tu\tbleu\n\t\t\nSable\t2,5\tm3\nPelle\t\t\nVis\t0\tboîte\nParpaing\t1 200\t\nTotal\t1 220\t',
      ['18 × Tôle 3 m bleu', '1 × 2,5 m3 Sable', '1 × Pelle', '1200 × Parpaing'],
      [
        'École de Tanna',
        'Désignation\tQté\tUnité\tCouleur',
        'TOITURE',
        'Vis\t0\tboîte',
        'Total\t1 220',
      ],
    );
  });

  it('take neither a size, a price nor a row number for the quantity', () => {
    assert.deepEqual(itemsIn('Item\tSize\tQuantity\nBoots\t9\t20\nRebar\t12\t50'), [
      '20 × Boots 9',
      '50 × Rebar 12',
    ]);
    assert.deepEqual(itemsIn('Cement\t40 kg\t100\nPaint\t4 L\t12'), [
      '100 × Cement 40 kg',
      '12 × Paint 4 L',
    ]);
    assert.deepEqual(itemsIn('#,Item,Price\n1,"Hammer, claw",900\n2,Saw,1500'), [
      '1 × Hammer, claw',
      '1 × Saw',
    ]);
    assert.deepEqual(itemsIn('Item\tAmount\nSaw\t1\nAxe\t2'), ['1 × Saw', '2 × Axe']);
    assert.deepEqual(itemsIn('| Item | Qty |\n|---|---|\n| Saw | 2 |'), ['2 × Saw']);
  });
});

it('makes only items that can be sent, of any text', () => {
  const words = fc.constantFrom(
    ...LINES.flatMap(([line]) => line.split(' ')),
    '\n',
    '\t',
    ',',
    '0',
    '9'.repeat(12),
    'w'.repeat(290),
  );
  const texts = fc.array(fc.oneof(words, fc.string({ unit: 'binary', maxLength: 3 })), {
    size: 'medium',
  });
  const canBeSent = fc.property(texts, (parts) => {
    const { items: lines } = readList(parts.join(' '));
    if (lines.length > 0)
      newRequest.parse({ businessId: '1', deliveryMethod: 'collection', lines });
  });
  fc.assert(canBeSent, { seed: 678, numRuns: 200 });
});
