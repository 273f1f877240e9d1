import { hash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import groupBy from 'lodash/groupBy.js';
import subsetFont from 'subset-font';
import glyphs from '../assets/icons/glyphs.json' with { type: 'json' };

const FONT = new URL('../assets/icons/ionicons.ttf', import.meta.url);

async function writeFace(folder, names) {
  const codes = names.map((name) => glyphs[name]);
  const letters = String.fromCodePoint(...codes);
  const font = await subsetFont(await readFile(FONT), letters, { targetFormat: 'woff2' });
  const file = `icons-${hash('md5', font)}.woff2`;
  await writeFile(join(folder, file), font);
  const range = codes.map((code) => `U+${code.toString(16)}`);
  return `@font-face{font-family:lukluk-icons;src:url(/${file});font-display:block;unicode-range:${range}}`;
}

/** Who needs an icon, going by how the first script names it. Its table of glyphs names them all. */
function useOf(name, firstScript) {
  const isNamed = (before, after) =>
    new RegExp(`${before}["']${name}["']${after}`).test(firstScript);
  if (isNamed('', '(?!:)') || isNamed('\\?', ':')) return 'any first screen';
  return isNamed('', `:["']`) ? 'a category with no photo' : 'later screens';
}

/** Writes a font for each use, since a page fetches only those that it shows. Gives their CSS. */
export async function writeIconFonts(folder, firstScript) {
  const uses = Object.values(groupBy(Object.keys(glyphs), (name) => useOf(name, firstScript)));
  return (await Promise.all(uses.map((names) => writeFace(folder, names)))).join('');
}
