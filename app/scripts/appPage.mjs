import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { writeIconFonts } from './webIconFont.mjs';

const SCRIPT = /<script src="(.*?)".*?<\/script>/;

/** Declares the icons' fonts, and moves the script ahead of the drawing that the server puts in. */
export async function finishAppPage(folder) {
  const path = join(folder, 'index.html');
  const page = await readFile(path, 'utf8');
  const [script, address] = page.match(SCRIPT);
  const fonts = await writeIconFonts(folder, await readFile(join(folder, address), 'utf8'));
  const head = `${script}<style>${fonts}</style></head>`;
  await writeFile(path, page.replace(script, '').replace('</head>', head));
}
