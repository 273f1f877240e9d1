import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { BRAND_COLOR } from '../src/branding/colors.js';
import { contrast, paletteFor, TEXT_CONTRAST } from '../src/branding/palette.js';

const SURFACES = ['card', 'ground', 'well'];
const GROUNDS_OF_TEXT = {
  ink: [...SURFACES, 'brandSoft', 'accentSoft'],
  muted: [...SURFACES, 'brandSoft'],
  onBrand: ['brand', 'brandGradient'],
  brandText: [...SURFACES, 'brandSoft'],
  onAccent: ['accent'],
  accentText: [...SURFACES, 'accentSoft'],
  onDeal: ['deal', 'dealGradient'],
  dealText: [...SURFACES, 'dealSoft'],
  success: [...SURFACES, 'successSoft'],
  warning: [...SURFACES, 'warningSoft'],
  danger: [...SURFACES, 'dangerSoft'],
};

const color = fc.nat(0xffffff).map((rgb) => `#${rgb.toString(16).padStart(6, '0')}`);

function assertReadable(themeColor, accentColor) {
  for (const scheme of ['light', 'dark']) {
    const palette = paletteFor({ themeColor, accentColor }, scheme);
    for (const [text, names] of Object.entries(GROUNDS_OF_TEXT)) {
      for (const ground of names.flatMap((name) => palette[name])) {
        const ratio = contrast(palette[text], ground);
        assert.ok(ratio >= TEXT_CONTRAST, `${text} on ${ground} is ${ratio} in ${scheme}`);
      }
    }
  }
}

test('text is readable in light and dark, whatever colours a shop picks', () => {
  const examples = ['#ffff00', '#ffffff', '#000000', '#777777'].map((hard) => [hard, hard]);
  fc.assert(fc.property(color, fc.option(color), assertReadable), {
    seed: 1,
    numRuns: 300,
    examples,
  });
});

test('a colour that is readable already is kept as chosen', () => {
  assert.equal(paletteFor({ themeColor: '#1d4fb8' }).brand, '#1d4fb8');
  assert.equal(paletteFor().brand, BRAND_COLOR);
});
