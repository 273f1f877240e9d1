import { plainPicture } from '../support/uploads.js';

/** Presses a button, and gives its chooser `files`, or the path of a folder. */
export async function chooseFiles(page, name, files) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name, exact: true }).click();
  await (await chooser).setFiles(files);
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
