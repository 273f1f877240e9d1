// Words are drawn as the outlines of their letters, so the machine needs no fonts of its own.
import sharp from 'sharp';
import { faceOf, inFonts } from '../pdf/fonts.js';
import { imageName, readImages } from './images.js';

// From the top of a line, as a share of its letters' size.
const BASELINE = 0.95;

const placed = ({ x, y, width, height }) => `x="${x}" y="${y}" width="${width}" height="${height}"`;

function outlines({ x, y, words, size, bold, color }) {
  let left = x;
  const paths = inFonts(words).flatMap(({ text, font }) => {
    const face = faceOf(font, bold);
    const scale = size / face.unitsPerEm;
    const { glyphs, positions } = face.layout(text);
    return glyphs.map(({ path }, index) => {
      const { xAdvance, xOffset, yOffset } = positions[index];
      const outline = path
        .scale(scale, -scale)
        .translate(left + xOffset * scale, y + BASELINE * size - yOffset * scale);
      left += xAdvance * scale;
      return outline.toSVG();
    });
  });
  return `<path fill="${color}" d="${paths.join('')}"/>`;
}

const ELEMENTS = {
  box: ({ radius = 0, fill = 'none', stroke = 'none', ...frame }) =>
    `<rect ${placed(frame)} rx="${radius}" fill="${fill}" stroke="${stroke}"/>`,
  image: (shape, images) => `<image ${placed(shape)} href="${images[imageName(shape)]}"/>`,
  line: outlines,
};

/** The bytes of a square JPEG, `pixels` wide, from the shapes of a page that is `side` points wide. */
export async function toJpeg(shapes, { side, pixels, mediaDir }) {
  const images = await readImages(shapes, { mediaDir, pixelsPerPoint: pixels / side });
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 ${side} ${side}">
      ${shapes.map((shape) => ELEMENTS[shape.kind](shape, images)).join('')}
    </svg>`;
  // With less colour than this, red figures on white get a fringe.
  return sharp(Buffer.from(svg)).jpeg({ quality: 85, chromaSubsampling: '4:4:4' }).toBuffer();
}
