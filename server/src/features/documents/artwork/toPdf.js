import { drawPdf, text } from '../pdf/base.js';
import { imageName, readImages } from './images.js';
import { LEADING } from './shapes.js';

// About 170 dots to the inch: sharp from an office printer, and light on prepaid data.
const PIXELS_PER_POINT = 2.4;

const NODES = {
  box: ({ width: w, height: h, radius: r, fill: color, stroke: lineColor, isDashed }) => ({
    canvas: [
      { type: 'rect', x: 0, y: 0, w, h, r, color, lineColor, dash: isDashed && { length: 3 } },
    ],
  }),
  image: (shape) => {
    const { width, height, link } = shape;
    return { image: imageName(shape), width, height, link };
  },
  line: ({ words, size, bold, color }) =>
    text(words, { fontSize: size, lineHeight: LEADING, bold, color, noWrap: true }),
};

const toNode = (shape) => ({
  ...NODES[shape.kind](shape),
  absolutePosition: { x: shape.x, y: shape.y },
});

/** The bytes of an A4 PDF. Each of `pages` is a list of shapes. */
export const toPdf = async (pages, { title, mediaDir }) =>
  drawPdf({
    title,
    pageMargins: 0,
    images: await readImages(pages.flat(), { mediaDir, pixelsPerPoint: PIXELS_PER_POINT }),
    content: pages.map((shapes, index) => ({
      stack: shapes.map(toNode),
      pageBreak: index > 0 ? 'before' : undefined,
    })),
  });
