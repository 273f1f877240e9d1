import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

/** Declares the icon font, and moves the scripts ahead of the drawing that the server puts in. */
export async function finishAppPage(folder) {
  const font = (await readdir(folder, { recursive: true })).find((file) => file.endsWith('.ttf'));
  const path = join(folder, 'index.html');
  const page = await readFile(path, 'utf8');
  const scripts = /<script .*?<\/script>/g;
  const head = [
    ...page.match(scripts),
    `<link rel="preload" href="/${font}" as="font" crossorigin>`,
    `<style>@font-face{font-family:lukluk-icons;src:url(/${font});font-display:block}</style>`,
  ];
  await writeFile(path, page.replace(scripts, '').replace('</head>', `${head.join('')}</head>`));
}
