import { paletteFor } from '@lukluk/domain/branding/palette';
import { withoutScheme } from '@lukluk/domain/sharing/links';
import chunk from 'lodash/chunk.js';
import { block, stack } from '../../documents/artwork/lettering.js';
import { box, cutBottom, cutTop, inset } from '../../documents/artwork/shapes.js';
import { announcement, band, BAND_HEIGHT, saleStrip } from './branding.js';
import { cardGrid, GAP } from './cards.js';

export const PICTURE = { side: 600, pixels: 1080 };

const SQUARE = { x: 0, y: 0, width: PICTURE.side, height: PICTURE.side };
const [BAND, UNDER_BAND] = cutTop(SQUARE, BAND_HEIGHT, 14);
const [BODY, FOOT] = cutBottom(inset(UNDER_BAND, 14, 0), 48);
const SALE_HEIGHT = 54;

function cards(paper) {
  const { specials, sale } = paper;
  const [saleRoom, room] = sale ? cutTop(BODY, SALE_HEIGHT, GAP) : [null, BODY];
  const columns = Math.ceil(Math.sqrt(specials.length));
  const height = (room.height + GAP) / Math.ceil(specials.length / columns) - GAP;
  const rows = chunk(specials, columns).map((inRow) => ({ specials: inRow, height }));
  return [...(sale ? saleStrip(saleRoom, paper) : []), ...cardGrid(room, rows, columns)];
}

/** The shapes of a deal's square picture, from what `wordDeal` gives. */
export function pictureShapes(paper) {
  const { t, shop, specials, productCount } = paper;
  const { brandSoft, ink } = paletteFor(shop);
  const link = withoutScheme(paper.link);
  const count = productCount - specials.length;
  const invitation = count > 0 ? t('moreAt', { count, link }) : link;
  const look = { width: FOOT.width, size: 18, bold: true, color: ink };
  return [
    box(SQUARE, { fill: brandSoft }),
    ...band(BAND, paper),
    ...(specials.length > 0 ? cards(paper) : announcement(BODY, paper)),
    ...stack(FOOT, [block(invitation, look)], { isCentred: true }),
  ];
}
