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
    assert.deepEqual(await translatorAnswering({ Rope: '- - - -' }).translate(['Rope']), [null]);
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
    const { asked, translate } = translatorAnswering({ Rice: 'Riz' });
    await translate(['Rice 10 kg', 'Rice 25 kg']);
    assert.deepEqual(await translate(['Rice 1 kg']), ['Riz 1 kg']);
    assert.deepEqual(asked, ['Rice']);
  });
});
