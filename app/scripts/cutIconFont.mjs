// Cuts the Ionicons font, which is 390 KB, down to the icons that the app's source names.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);

const ICON_SETS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const ALL_GLYPHS = require(`${ICON_SETS}/glyphmaps/Ionicons.json`);
const WHOLE_FONT = await readFile(require.resolve(`${ICON_SETS}/Fonts/Ionicons.ttf`));

async function quotedWordsIn(folder) {
  const files = (await readdir(folder, { recursive: true })).filter((file) => file.endsWith('.js'));
  const sources = await Promise.all(files.map((file) => readFile(join(folder, file), 'utf8')));
  return new Set(sources.join().match(/(?<=['"])[a-z-]+(?=['"])/g));
}

const words = await quotedWordsIn('src');
const glyphs = Object.fromEntries(Object.entries(ALL_GLYPHS).filter(([name]) => words.has(name)));
const font = await subsetFont(WHOLE_FONT, String.fromCodePoint(...Object.values(glyphs)));

await writeFile('assets/icons/glyphs.json', `${JSON.stringify(glyphs, null, 2)}\n`);
await writeFile('assets/icons/ionicons.ttf', font);
