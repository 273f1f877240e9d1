// Demo pictures are drawn from Noto Emoji (Google, Apache-2.0).
import { createRequire } from 'node:module';
import sharp from 'sharp';

const { icons } = createRequire(import.meta.url)('@iconify-json/noto/icons.json');

const ICON_SIZE = 128;

const render = (viewBox, width, content) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox.join(' ')}"
        width="${width}" height="${(width * viewBox[3]) / viewBox[2]}">${content}</svg>`,
    ),
  )
    .png({ compressionLevel: 1 })
    .toBuffer();

/** One icon on a transparent square. A negative margin gives a close-up. */
export function drawIcon(name, margin = 0) {
  const side = ICON_SIZE + 2 * margin;
  return render([-margin, -margin, side, side], 600, icons[name].body);
}

/** A wide pattern of tilted icons on a colour. */
export function drawCover(names, color) {
  const tiles = Array.from({ length: 27 }, (_, index) => {
    const [row, column] = [Math.floor(index / 9), index % 9];
    const place = `translate(${column * 190 - (row % 2) * 95} ${row * 170 + 20}) rotate(-12)`;
    return `<g transform="${place}">${icons[names[index % names.length]].body}</g>`;
  });
  const ground = `<rect width="1600" height="500" fill="${color}"/>`;
  return render([0, 0, 1600, 500], 1600, ground + tiles.join(''));
}

export async function uploadPicture(client, drawing) {
  const form = new FormData();
  form.set('file', new Blob([await drawing], { type: 'image/png' }), 'picture.png');
  return (await client.post('/media', form)).url;
}
