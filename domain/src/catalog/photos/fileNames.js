// What people, cameras and computers put in the name of a photo's file.
import { fold } from '../../text/fold.js';
import { sortKeyOf } from '../../text/sortKey.js';

const EXTENSIONS = /(\.(jpe?g|jfif|png|webp|hei[cf]|avif|gif|bmp|tiff?))+$/i;

const COPY = 'copy|copie|edited|modifiee?|cropped|resized|compressed|scaled|removebg-preview';
const COPY_MARKS = new RegExp(
  String.raw`^(copy of|copie de) |( ?\(\d{1,3}\)|( - |[ _-])(${COPY})( \d{1,2})?)+$`,
  'g',
);

const MAIN_VIEW = 'front|main|face|avant|recto';
const VIEW = `${MAIN_VIEW}|back|rear|side|detail|dos|arriere|verso|cote`;
const WHICH_PHOTO = new RegExp(
  String.raw`[ _-]+((${VIEW}|photo|image)[ _-]?\d?|0*[1-9])$|(?<=\d)[ _-]?[a-d]$`,
);
const MAIN_PHOTO = new RegExp(String.raw`(^|[ _-])(${MAIN_VIEW})$`);

const DEVICE = 'img|dsc[nf]?|pxl|p|photo|image|whatsapp image|screenshot';
const NAMELESS = new RegExp(String.raw`^((${DEVICE})[ _-]*(\d.*)?|${VIEW}|\d{1,2}|\d{8}[ _-]\d+)$`);

/** A Mac leaves a hidden "._" twin beside each file on a memory stick. */
export const isPhotoName = (name) => EXTENSIONS.test(name) && !name.startsWith('.');

/**
 * Three ever shorter readings of a name, all folded. For "BAN-7_back - Copy.JPG", `literal` is
 * "ban-7_back - copy", `original` is "ban-7_back" and `subject` is "ban-7".
 */
export function readFileName(name) {
  const literal = fold(name.replace(EXTENSIONS, '')).replaceAll('%20', ' ').trim();
  const original = literal.replace(COPY_MARKS, '');
  return {
    literal,
    original,
    subject: original.replace(WHICH_PHOTO, ''),
    isNameless: NAMELESS.test(original),
  };
}

/** Orders the photos of one product: the plain name or the front first, and 2 before 10. */
export function photoOrderKey({ folder = '', name }) {
  const { literal, original, subject } = readFileName(name);
  const rest = MAIN_PHOTO.test(original) ? '' : sortKeyOf(literal);
  return [sortKeyOf(folder), sortKeyOf(subject.replace(MAIN_PHOTO, '')), rest].join('\n');
}
