import assert from 'node:assert/strict';
import { test } from 'node:test';
import { shopLinks } from '../src/businesses/links.js';
import { normalizeFacebook, normalizeWhatsapp } from '../src/businesses/typedLinks.js';

test('a WhatsApp number or link becomes a chat with that number', () => {
  for (const typed of [
    '771 2345',
    '+678 7712345',
    '6787712345',
    'wa.me/6787712345?text=Halo',
    'https://api.whatsapp.com/send?phone=6787712345',
  ]) {
    assert.equal(
      shopLinks({ whatsapp: normalizeWhatsapp(typed) }).whatsapp,
      'https://wa.me/6787712345',
      typed,
    );
  }
  assert.deepEqual(shopLinks({ whatsapp: '', facebook: '' }), { whatsapp: null, facebook: null });
});

test('a Facebook page is read as people type and paste it', () => {
  const pages = {
    '@banyan.vu': 'banyan.vu',
    'Facebook.com/banyan/': 'banyan',
    'https://m.facebook.com/banyan/about?mibextid=ZbWKwL': 'banyan',
    'web.facebook.com/profile.php?id=1000123&sk=photos': 'profile.php?id=1000123',
    'https://www.facebook.com/people/Caf%C3%A9-du-Port/1000123/':
      'people/Caf%C3%A9-du-Port/1000123',
    'https://www.facebook.com/share/1AbCd/?mibextid=x': 'share/1AbCd',
  };
  for (const [typed, page] of Object.entries(pages)) {
    assert.equal(normalizeFacebook(typed), `https://www.facebook.com/${page}`);
  }
});

test('whatever is no page or number on those two sites is refused', () => {
  const others = [
    'https://example.com/banyan',
    'www.example.com',
    'facebook.com.example.com/banyan',
    'facebook.com/l.php?u=example.com',
    'javascript:alert(1)',
    'Banyan Hardware',
    'facebook.com',
  ];
  for (const typed of others) {
    assert.throws(() => normalizeFacebook(typed), /facebook: /, typed);
    assert.throws(() => normalizeWhatsapp(typed), /whatsapp: /, typed);
  }
});
