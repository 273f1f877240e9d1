// Packs are told apart by name, so what only a selling unit says must join the names.
import { unitText } from '../catalog/sellingUnits.js';
import { compareMeasures } from './compareMeasures.js';
import { readMeasures } from './readMeasures.js';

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

/** Two items, named for comparing. A unit with no size tells only against another unit. */
export function sideBySide(...items) {
  const [one, other] = items.map(({ unit }) => unitText('en', unit));
  return items.map(one && other && one !== other ? asSold : withPackInName);
}
