// What a unit measures, its symbol, its size in that kind's base unit, and how people spell it.
const SPELLINGS = [
  ['length', 'mm', 1, 'mm millimetre millimeter'],
  ['length', 'cm', 10, 'cm centimetre centimeter'],
  ['length', 'm', 1000, 'm mt mtr lm metre meter mita'],
  ['length', 'km', 1e6, 'km'],
  ['length', '"', 25.4, '" in inch inches inj pouce'],
  ['length', 'ft', 304.8, "' ft foot feet fit fut pied"],
  ['length', 'yd', 914.4, 'yd yard'],
  ['area', 'mm²', 1, 'mm2 sqmm'],
  ['area', 'm²', 1e6, 'm2 sqm'],
  ['mass', 'mg', 0.001, 'mg'],
  ['mass', 'g', 1, 'g gm gr grm gram gramme'],
  ['mass', 'kg', 1000, 'kg kilo kilogram kilogramme'],
  ['mass', 't', 1e6, 't ton tonne'],
  ['mass', 'oz', 28.349523125, 'oz ounce'],
  ['mass', 'lb', 453.59237, 'lb pound'],
  ['volume', 'ml', 1, 'ml millilitre milliliter'],
  ['volume', 'cc', 1, 'cc cm3'],
  ['volume', 'cl', 10, 'cl centilitre'],
  ['volume', 'L', 1000, 'l lt ltr litre liter lita'],
  ['volume', 'm³', 1e6, 'm3 cbm'],
  ['volume', 'gal', 3785.41, 'gal gallon galon'],
  ['count', null, 1, "'s s pc pce piece pis ct count unit unite"],
  ['count', null, 12, 'dozen doz douzaine'],
  ['pages', 'p.', 1, 'p pg page'],
  ['power', 'W', 1, 'w watt'],
  ['power', 'kW', 1000, 'kw kilowatt'],
  ['apparentPower', 'VA', 1, 'va'],
  ['apparentPower', 'kVA', 1000, 'kva'],
  ['horsepower', 'hp', 1, 'hp cv horsepower'],
  ['voltage', 'V', 1, 'v volt'],
  ['current', 'A', 1, 'a amp ampere'],
  ['charge', 'mAh', 1, 'mah'],
  ['charge', 'Ah', 1000, 'ah'],
  ['storage', 'MB', 0.001, 'mb'],
  ['storage', 'GB', 1, 'gb go'],
  ['storage', 'TB', 1000, 'tb'],
  ['paperWeight', 'g/m²', 1, 'gsm'],
  ['gauge', 'g', 1, 'ga gauge'],
  ['strokes', 'T', 1, 'stroke temps'],
  ['share', '%', 1, '% percent'],
  ['angle', '°', 1, '° deg degree degre'],
];

const withPlural = (spelling) =>
  /^\w{2,}$/.test(spelling) ? [spelling, `${spelling}s`] : spelling;

/** `{ kind, symbol, factor }` by each folded spelling of a unit. */
export const UNITS = new Map(
  SPELLINGS.flatMap(([kind, symbol, factor, spellings]) =>
    spellings
      .split(' ')
      .flatMap(withPlural)
      .map((spelling) => [spelling, { kind, symbol, factor }]),
  ),
);
