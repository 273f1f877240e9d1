import { plainPicture } from '../support/uploads.js';

/** Presses a button, and gives its chooser `files`, or the path of a folder. */
export async function chooseFiles(page, name, files) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name, exact: true }).click();
  await (await chooser).setFiles(files);
}

/** Drops a file or a folder on the page. */
export async function dropOn(page, path) {
  const session = await page.context().newCDPSession(page);
  const data = { items: [], files: [path], dragOperationsMask: 1 };
  for (const type of ['dragEnter', 'dragOver', 'drop']) {
    await session.send('Input.dispatchDragEvent', { type, x: 100, y: 200, data });
  }
}

export const csvFile = (content) => ({
  name: 'prices.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(content),
});

/** A small JPEG for each name, no two alike. */
export const photoFiles = (names) =>
  Promise.all(
    names.map(async (name, at) => ({
      name,
      mimeType: 'image/jpeg',
      buffer: await plainPicture('teal', 20 + at)
        .jpeg()
        .toBuffer(),
    })),
  );
