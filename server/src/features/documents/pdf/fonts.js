// pdfmake sets a piece of text in one font, so a text is cut where it needs another.
import { fileURLToPath } from 'node:url';
import { openSync } from 'fontkit';
import memoize from 'lodash/memoize.js';

const family = (normal, bold = normal) => ({
  normal: fileURLToPath(import.meta.resolve(normal)),
  bold: fileURLToPath(import.meta.resolve(bold)),
});

/** In the order in which they are tried. A PDF embeds only the characters that it uses. */
export const FONTS = {
  main: family(
    'dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf',
    'dejavu-fonts-ttf/ttf/DejaVuSansCondensed-Bold.ttf',
  ),
  chinese: family(
    '@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf',
    '@expo-google-fonts/noto-sans-sc/700Bold/NotoSansSC_700Bold.ttf',
  ),
  emoji: family('@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf'),
  korean: family(
    '@expo-google-fonts/noto-sans-kr/400Regular/NotoSansKR_400Regular.ttf',
    '@expo-google-fonts/noto-sans-kr/700Bold/NotoSansKR_700Bold.ttf',
  ),
  thai: family(
    '@expo-google-fonts/noto-sans-thai/400Regular/NotoSansThai_400Regular.ttf',
    '@expo-google-fonts/noto-sans-thai/700Bold/NotoSansThai_700Bold.ttf',
  ),
};

const open = memoize((file) => openSync(file));

/** One of FONTS as fontkit reads it. */
export const faceOf = (font, bold) => open(FONTS[font][bold ? 'bold' : 'normal']);

const codePointsOf = memoize((font) => new Set(faceOf(font).characterSet));

const INVISIBLE = /[\n\p{Default_Ignorable_Code_Point}]/gu;
const CONTROL = /(?!\n)\p{Cc}/gu;

const covers = (font, text) =>
  [...text.replace(INVISIBLE, '')].every((sign) => codePointsOf(font).has(sign.codePointAt(0)));

const characters = new Intl.Segmenter();

/** A text as runs of `{ text, font }`, each in the first font that has its characters. */
export function inFonts(written) {
  const text = written.replace(CONTROL, ' ');
  if (covers('main', text)) return [{ text, font: 'main' }];
  const runs = [];
  for (const { segment } of characters.segment(text)) {
    const font = Object.keys(FONTS).find((name) => covers(name, segment)) ?? 'main';
    if (runs.at(-1)?.font === font) runs.at(-1).text += segment;
    else runs.push({ text: segment, font });
  }
  return runs;
}
