import { hash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import partition from 'lodash/partition.js';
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

/** Writes one font of the icons that the `firstScript` names and one of the rest. Gives their CSS. */
export async function writeIconFonts(folder, firstScript) {
  // Its table of glyphs names them all, each before its number.
  const isNamed = (name) => new RegExp(`["']${name}["'](?!:\\d)`).test(firstScript);
  const faces = partition(Object.keys(glyphs), isNamed).map((names) => writeFace(folder, names));
  return (await Promise.all(faces)).join('');
}
