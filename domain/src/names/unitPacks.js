// Packs are told apart by name, so what only a selling unit says must join the names.
import { unitText } from '../catalog/sellingUnits.js';
import { wordsOf } from '../text/fold.js';
import { compareMeasures } from './compareMeasures.js';
import { isContainer } from './containers.js';
import { readMeasures } from './readMeasures.js';
import { stemOf } from './stems.js';

const addsSize = ({ nameEn, nameFr, name = nameEn || nameFr || '', unit }) =>
  unit && compareMeasures(readMeasures(unit), readMeasures(name)).missing.length > 0;

function withUnitInName(line) {
  const sized = (language, name) => name && `${name}, ${unitText(language, line.unit)}`;
  const [nameEn, nameFr] = [sized('en', line.nameEn), sized('fr', line.nameFr)];
  return { ...line, name: sized('en', line.name), nameEn, nameFr };
}

/** A line or product, named with the size that only its unit gives. */
export const withPackInName = (line) => (addsSize(line) ? withUnitInName(line) : line);

/** A unit with no size counts too: a roll of rope does not stand for a metre of it. */
export const asSold = (line) =>
  /^\D+$/.test(line.unit ?? '') ? withUnitInName(line) : withPackInName(line);

const comesInContainer = ({ unit }) =>
  wordsOf(unit ?? '')
    .map(stemOf)
    .some((stem) => isContainer(stem));

/** Two items, named for comparing. Where only one has a unit, it tells if it is a size or a container. */
export function sideBySide(...items) {
  const [one, other] = items.map(({ unit }) => unitText('en', unit));
  const unitsTell = one && other ? one !== other : items.some(comesInContainer);
  return items.map(unitsTell ? asSold : withPackInName);
}
