// Spellings of units, with what each measures and its size in that kind's smallest usual unit.
const SPELLINGS = [
  ['length', 1, 'mm millimetre millimeter'],
  ['length', 10, 'cm centimetre centimeter'],
  ['length', 1000, 'm mt mtr metre meter'],
  ['length', 25.4, '" in inch inches pouce'],
  ['length', 304.8, 'ft foot feet pied'],
  ['area', 1, 'mm2'],
  ['area', 1e6, 'm2 sqm'],
  ['mass', 0.001, 'mg'],
  ['mass', 1, 'g gm gr gram gramme'],
  ['mass', 1000, 'kg kilo kilogram kilogramme'],
  ['mass', 28.35, 'oz ounce'],
  ['mass', 453.6, 'lb pound'],
  ['volume', 1, 'ml cc'],
  ['volume', 10, 'cl'],
  ['volume', 1000, 'l lt ltr litre liter'],
  ['volume', 1e6, 'm3'],
  ['count', 1, "'s pk pkt pack pc pce piece p pg page sheet feuille roll rouleau rouleaux"],
  ['power', 1, 'w watt'],
  ['power', 1000, 'kw kva'],
  ['horsepower', 1, 'hp cv'],
  ['voltage', 1, 'v volt'],
  ['charge', 1, 'mah'],
  ['charge', 1000, 'ah'],
  ['storage', 1, 'gb go'],
  ['storage', 1000, 'tb'],
  ['paperWeight', 1, 'gsm'],
];

export const UNITS = new Map(
  SPELLINGS.flatMap(([kind, factor, spellings]) =>
    spellings.split(' ').map((spelling) => [spelling, { kind, factor }]),
  ),
);

/** The kinds that say how much of a thing one gets, as opposed to which model it is. */
export const AMOUNT_KINDS = ['length', 'area', 'mass', 'volume', 'count'];
