import { unitText } from '../catalog/sellingUnits.js';
import { compareMeasures } from './compareMeasures.js';
import { readMeasures } from './readMeasures.js';

const addsSize = ({ name, unit }) =>
  unit && compareMeasures(readMeasures(unit), readMeasures(name)).missing.length > 0;

/** Packs are told apart by name, so a size that only a line's selling unit gives joins its names. */
export function withPackInName(line) {
  if (!addsSize(line)) return line;
  const sized = (language, name) => name && `${name}, ${unitText(language, line.unit)}`;
  const [nameEn, nameFr] = [sized('en', line.nameEn), sized('fr', line.nameFr)];
  return { ...line, name: sized('en', line.name), nameEn, nameFr };
}
