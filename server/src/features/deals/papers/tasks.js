// These run in the worker pool. Each takes a Subject, and gives the bytes of a file.
import { existsSync } from 'node:fs';
import { toJpeg } from '../../documents/artwork/toJpeg.js';
import { toPdf } from '../../documents/artwork/toPdf.js';
import { pictureFile } from '../../media/pictureStore.js';
import { flyerPages } from './flyer.js';
import { PICTURE, pictureShapes } from './picture.js';
import { ticketPages } from './tickets.js';
import { wordDeal } from './wording.js';

/** A picture whose file is gone leaves no hole: the paper is laid out without it. */
function paperOf({ mediaDir, deal, shop, products, ...subject }) {
  const ifStored = (url) => (url && existsSync(pictureFile(mediaDir, url)) ? url : null);
  return wordDeal({
    ...subject,
    deal: { ...deal, imageUrl: ifStored(deal.imageUrl) },
    shop: { ...shop, logoUrl: ifStored(shop.logoUrl) },
    products: products.map((product) => ({ ...product, photoUrl: ifStored(product.photoUrl) })),
  });
}

const asPdf = (pagesOf) => (subject) => {
  const paper = paperOf(subject);
  return toPdf(pagesOf(paper), { title: paper.title, mediaDir: subject.mediaDir });
};

export const flyer = asPdf(flyerPages);

export const tickets = asPdf(ticketPages);

export const picture = (subject) =>
  toJpeg(pictureShapes(paperOf(subject)), { ...PICTURE, mediaDir: subject.mediaDir });
