import { fold } from '@lukluk/domain/text/fold';
import unhomoglyph from 'unhomoglyph';

const UNSEEN = /[\p{M}\p{Default_Ignorable_Code_Point}™]/gu;

/**
 * One spelling for all the letters that Unicode lists as confusable. Capitals and small letters
 * have other twins, so both are looked up. "I" passes for "l", and so then must "i".
 */
const shapeOf = (word) => unhomoglyph(fold(unhomoglyph(word)).toLowerCase()).replaceAll('i', 'l');

const wordShapesOf = (name) =>
  shapeOf(name.replace(UNSEEN, '').normalize('NFKD').replace(UNSEEN, ''))
    .replace(/['.]/g, '')
    .match(/[\p{L}\p{N}]+/gu) ?? [];

// A shopper reads past these: "The Banyan Hardware Ltd" is Banyan Hardware.
const TRIMMINGS = wordShapesOf(
  'the le la les and et ltd limited co company inc sarl official officiel officielle vanuatu',
);

function looksOf(name) {
  const words = wordShapesOf(name);
  const bare = words.filter((word) => !TRIMMINGS.includes(word));
  return [words.join(''), bare.join('')].filter(Boolean);
}

/** Gives a test of whether a shopper would take another name for this one. */
export function passesFor(name) {
  const looks = looksOf(name);
  return (other) => other === name || looksOf(other).some((look) => looks.includes(look));
}
