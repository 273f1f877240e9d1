import assert from 'node:assert/strict';
import { test } from 'node:test';
import { differencesText } from '../src/matching/wording.js';
import { compareNames, readNames } from '../src/names/compareNames.js';

function whatDiffers(language, ...names) {
  const { differences } = compareNames(...names.map((nameEn) => readNames({ nameEn })));
  return differencesText(language, differences).replaceAll('\u00a0', ' ');
}

test('what differs is said in the words of the two names', () => {
  const cases = [
    ['Cement 40 kg', 'Cement 40kg', ''],
    ['Cement 40 kg', 'Cement 25 kg', '25 kg instead of 40 kg'],
    ['Marine plywood 12 mm', 'Plywood 12 mm', 'Does not say “Marine”'],
    ['Plywood 12 mm', 'Marine plywood 9 mm', '9 mm instead of 12 mm · Also says “Marine”'],
    ['Plywood', 'Marine plywood 9 mm', 'Also says “Marine, 9 mm”'],
    ['Water tank 5000 L', 'Steel water tank stand', '“stand” instead of “Water tank”'],
    ['White paint 4 L', 'Red paint 4 L', '“Red” instead of “White”'],
  ];
  for (const [wanted, offered, text] of cases) {
    assert.equal(whatDiffers('en', wanted, offered), text);
  }
  assert.equal(whatDiffers('fr', 'Cement 40 kg', 'Cement'), 'N’indique pas « 40 kg »');
});
