import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { shopTextTranslator } from '@lukluk/server/features/translation/engine/shopText';

/** A translator whose model gives the listed answers, and notes what it was asked. */
function translatorAnswering(answers, direction = 'en-fr') {
  const asked = [];
  const translate = shopTextTranslator(async (phrases) => {
    asked.push(...phrases);
    return phrases.map((phrase) => answers[phrase]);
  }, direction);
  return { asked, translate };
}

describe('translating shop text', () => {
  it('translates a name in capitals around its brand and voltage', async () => {
    const { translate } = translatorAnswering({ 'cordless drill': 'perceuse sans fil' });
    assert.deepEqual(await translate(['MAKITA CORDLESS DRILL 18V']), [
      'MAKITA perceuse sans fil 18V',
    ]);
  });

  it('knows French words in capitals that have lost their accents', async () => {
    const { translate } = translatorAnswering({ 'perceuse electrique': 'electric drill' }, 'fr-en');
    assert.deepEqual(await translate(['PERCEUSE ELECTRIQUE RYOBI 750 W']), [
      'Electric drill RYOBI 750 W',
    ]);
  });

  it('spells inner measures and brands as the shop did', async () => {
    const { translate } = translatorAnswering({
      'White 2.5L Dulux paint': 'Peinture dulux 2,5 l blanche',
    });
    assert.deepEqual(await translate(['White 2.5L Dulux paint']), ['Peinture Dulux 2.5L blanche']);
  });

  it('keeps an acronym that also spells a word', async () => {
    const { translate } = translatorAnswering({ bulb: 'ampoule' });
    assert.deepEqual(await translate(['LED bulb 9 W']), ['LED ampoule 9 W']);
  });

  it('refuses output that has no words', async () => {
    assert.deepEqual(await translatorAnswering({ Lovely: '- - - -' }).translate(['Lovely']), [
      null,
    ]);
  });

  it('refuses a sentence that is too long for a model to read whole', async () => {
    const sentence = `A ${'long '.repeat(200)}rope`;
    const { translate } = translatorAnswering({ [sentence]: 'Une longue' });
    assert.deepEqual(await translate([sentence]), [null]);
  });

  it('copies text that has no words', async () => {
    const { asked, translate } = translatorAnswering({});
    const texts = ['M12 x 100', 'AB-0042', '40 kg', '***', 'MAKITA DHP482Z'];
    assert.deepEqual(await translate(texts), texts);
    assert.deepEqual(asked, []);
  });

  it('keeps sentences and line breaks', async () => {
    const { translate } = translatorAnswering({
      'Very strong.': 'Très solide.',
      'Dries fast.': 'Sèche vite.',
      Rainproof: 'Étanche',
    });
    assert.deepEqual(await translate(['Very strong. Dries fast.\n\n- Rainproof']), [
      'Très solide. Sèche vite.\n\n- Étanche',
    ]);
  });

  for (const [fault, output] of [
    ['loops', 'Sac de 40 kg de ciment Holcim ciment ciment ciment'],
    ['alters a number', 'Sac de 400 kg de ciment Holcim'],
    ['adds a number', '2 sacs de 40 kg de ciment Holcim'],
    ['alters a unit', 'Sac de 40 g de ciment Holcim'],
    ['loses a brand', 'Sac de 40 kg de ciment'],
    ['is empty', ''],
  ]) {
    it(`refuses output that ${fault}`, async () => {
      const name = 'Bag of 40 kg Holcim cement';
      assert.deepEqual(await translatorAnswering({ [name]: output }).translate([name]), [null]);
    });
  }

  it('asks the model once for equal words, across calls too', async () => {
    const { asked, translate } = translatorAnswering({ 'Good rice': 'Bon riz' });
    await translate(['Good rice 10 kg', 'Good rice 25 kg']);
    assert.deepEqual(await translate(['Good rice 1 kg']), ['Bon riz 1 kg']);
    assert.deepEqual(asked, ['Good rice']);
  });

  it('takes trade words and their plurals before the model, unless they have two meanings', async () => {
    const english = translatorAnswering({});
    assert.deepEqual(await english.translate(['ROOFING IRON 3 m', 'Hammers', 'Island shirts']), [
      'Tôle 3 m',
      'Marteaux',
      'Chemises à fleurs',
    ]);
    const french = translatorAnswering({ Bougie: 'Candle' }, 'fr-en');
    assert.deepEqual(await french.translate(['Couteaux', 'BETON', 'Bougie']), [
      'Knives',
      'Concrete',
      'Candle',
    ]);
    assert.deepEqual([english.asked, french.asked], [[], ['Bougie']]);
  });

  it('knows a trade word that looks like a brand', async () => {
    assert.deepEqual(
      await translatorAnswering({}).translate(['Dishwashing liquid 1 L', 'Passionfruit', 'BLK-12']),
      ['Liquide vaisselle 1 L', 'Fruit de la passion', 'BLK-12'],
    );
  });

  it('takes typed pairs before trade words, but no word from a free translation', async () => {
    const pairs = [
      { source: 'Bucket 10 L', target: 'Baquet 10L' },
      { source: 'Rice 25 kg', target: 'Grand sac de riz' },
    ];
    assert.deepEqual(
      await translatorAnswering({}).translate(['Ryobi bucket 5 L', 'Rice 25 kg', 'Rice 1 kg'], {
        pairs,
      }),
      ['Ryobi baquet 5 L', 'Grand sac de riz', 'Riz 1 kg'],
    );
  });

  it('never shows the model a listed brand, wherever it stands', async () => {
    const { translate } = translatorAnswering({
      'Try XQ1 with XQ2.': 'Avec xq 2, essayez XQ1.',
      'Lovely dovetail': 'Jolie queue-d’aronde',
      'Lovely XQ1 soap': 'Joli savon',
    });
    const texts = [
      'DOVE SOAP XQ1',
      'Try Dove Men+ with Nature’s Own.',
      'Lovely dovetail',
      'Lovely Dove soap',
    ];
    assert.deepEqual(await translate(texts, { brands: ['Dove', 'Dove Men+', "Nature's Own"] }), [
      'DOVE savon XQ1',
      'Avec Nature’s Own, essayez Dove Men+.',
      'Jolie queue-d’aronde',
      null,
    ]);
  });
});
