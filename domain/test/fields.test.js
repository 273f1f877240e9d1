import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { fieldFaults } from '@lukluk/domain/validation/fieldFaults';
import {
  amount,
  email,
  nullableText,
  requiredName,
  requiredText,
} from '@lukluk/domain/validation/fields';

const faultOf = (schema, input) => fieldFaults(schema.safeParse(input).error).input.code;

describe('an amount field', () => {
  it('takes what people type', () => {
    const plain = [1250, '1250', ' 1 250 ', '1\u202f250', '1,250', "1'250", '1250 VT', 'VT1,250'];
    const withCents = ['1250.00', '1250,00', '1,250.00', '1.250,00', '1 250,00 vatu', '1250.000'];
    for (const typed of [...plain, ...withCents]) assert.equal(amount.parse(typed), 1250, typed);
  });

  for (const [typed, code] of [
    ['12,50', 'not_whole'],
    ['0,500', 'not_whole'],
    ['1.250', 'ambiguous_number'],
    ['12 50', 'not_a_number'],
    ['$12', 'not_a_number'],
    ['-5', 'negative'],
    ['', 'required'],
    ['1 000 000 001', 'too_big'],
    [12.5, 'invalid'],
  ]) {
    it(`refuses ${JSON.stringify(typed)} as ${code}`, () => {
      assert.equal(faultOf(amount, typed), code);
    });
  }
});

describe('text fields', () => {
  it('compare e-mail addresses without case or outer spaces', () => {
    assert.equal(email.parse(' First.Last@Example.com '), 'first.last@example.com');
    assert.equal(faultOf(email, 'a@example.com\r\nBcc: b@example.com'), 'bad_email');
  });

  it('treat blank as missing', () => {
    assert.equal(faultOf(requiredText(10), '  '), 'required');
    assert.equal(nullableText(10).parse('  '), null);
  });

  it('keep emoji, and refuse what PostgreSQL cannot store', () => {
    assert.equal(requiredText(10).parse('Kava 🥥'), 'Kava 🥥');
    assert.equal(faultOf(requiredText(10), 'a\0b'), 'bad_character');
    assert.equal(faultOf(requiredText(10), 'a\ud83e'), 'bad_character');
  });
});

describe('a name field', () => {
  const name = requiredName(60);

  it('makes one visible line of what is pasted', () => {
    assert.equal(name.parse('Sam \r\n\r\nTari\u2028Ltd\t2'), 'Sam Tari Ltd 2');
    assert.equal(name.parse('\u202eBan\u200byan\u0007 \u3164'), 'Banyan');
  });

  it('counts as empty when nothing of it would show', () => {
    for (const typed of ['\u200b', '\u200d \u200d', '\u3164', '\u2800', '\ufe0f', '\u00ad\n']) {
      assert.equal(faultOf(name, typed), 'required', JSON.stringify(typed));
    }
  });

  it('leaves real names as they are', () => {
    const names = ['Chez Zoé & Fils', '华人商店', 'Kava 👨\u200d🌾 ❤\ufe0f', '20\u00a0L'];
    for (const typed of names) assert.equal(name.parse(typed), typed);
  });
});
