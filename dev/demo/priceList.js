// A hardware shop's till export, multiplied out from a short table: each of a family's kinds takes
// the place of the * in its name, and comes in every size and colour of its ranges.
import Papa from 'papaparse';

const range = (option, values, priceStep) => ({ option, values: values.split('|'), priceStep });
const measured = (option, unit, numbers, priceStep) =>
  range(option, numbers.map((number) => `${number} ${unit}`).join('|'), priceStep);

/** Each value costs `priceStep` of the family's price more than the one before it. */
const RANGES = {
  bags: measured('Weight', 'kg', [10, 20, 25, 40], 0.6),
  bars: measured('Size', 'mm', [6, 8, 10, 12, 16, 20], 0.45),
  bores: measured('Size', 'mm', [15, 20, 25, 32, 40, 50, 65, 80, 100], 0.4),
  clothes: range('Size', 'S|M|L|XL|XXL', 0),
  colours: range('Colour', 'White|Cream|Grey|Black|Blue|Green|Red|Yellow|Brown|Orange', 0),
  cores: measured('Size', 'mm²', [1, 1.5, 2.5, 4, 6, 10], 0.6),
  discs: measured('Size', 'mm', [100, 115, 125, 180, 230], 0.3),
  feet: range('Size', '7|8|9|10|11|12', 0.02),
  gauges: range('Size', 'No. 6|No. 8|No. 10|No. 12|No. 14', 0.2),
  leathers: range('Colour', 'Brown|Black', 0),
  lengths: measured('Length', 'mm', [25, 30, 40, 50, 65, 75, 100, 125, 150], 0.15),
  metres: measured('Length', 'm', [1.8, 2.4, 3, 3.6, 4.2, 4.8, 5.4, 6], 0.33),
  millimetres: measured('Size', 'mm', [6, 7, 8, 10, 11, 12, 13, 14, 16, 17, 19, 22, 24], 0.12),
  ounces: measured('Weight', 'oz', [16, 20, 24], 0.2),
  roofColours: range('Colour', 'White|Grey|Blue|Green|Red|Brown', 0),
  sections: range('Size', '50×25|50×50|75×50|100×25|100×50|100×100|150×25|150×50|200×50', 0.4),
  threads: range('Size', 'M6|M8|M10|M12|M16|M20|M24', 0.5),
  tins: measured('Size', 'L', [1, 2, 4, 10, 20], 1.9),
  watts: measured('Size', 'W', [5, 7, 9, 12, 18], 0.2),
};

const SOLD_OUT_EVERY = 13;

const variantsOver = (ranges, priceVt) =>
  ranges.reduce(
    (variants, { values, priceStep }) =>
      variants.flatMap((variant) =>
        values.map((value, step) => ({
          optionValues: [...variant.optionValues, value],
          priceVt: variant.priceVt * (1 + step * priceStep),
        })),
      ),
    [{ optionValues: [], priceVt }],
  );

/** Every kind of every family, as `{ name, category, unit, picture, optionNames, variants }`. */
export function articlesOf(families) {
  let count = 0;
  function stocked(name, { optionValues, priceVt }) {
    count += 1;
    const isSoldOut = optionValues.length > 0 && count % SOLD_OUT_EVERY === 0;
    const stock = isSoldOut ? 0 : 2 + ((count * 37) % 120);
    return {
      sku: `PAN-${10000 + count}`,
      name: [name, ...optionValues].join(' '),
      optionValues,
      ...(priceVt
        ? { priceVt: Math.round(priceVt / 5) * 5, stock }
        : { priceVt: null, stock: null }),
    };
  }

  return families.flatMap((family) =>
    family.kinds.split('|').map((kind, place) => {
      const name = family.name.replace('*', kind);
      const ranges = family.ranges ? family.ranges.split('|').map((key) => RANGES[key]) : [];
      const variants = variantsOver(ranges, family.priceVt * (1 + place / 5));
      return {
        name,
        category: family.category,
        unit: family.unit,
        picture: place === 0 ? family.picture : '',
        optionNames: ranges.map(({ option }) => option),
        variants: variants.map((variant) => stocked(name, variant)),
      };
    }),
  );
}

export const priceListOf = (articles) =>
  Papa.unparse(
    articles.flatMap(({ category, unit, variants }) =>
      variants.map(({ sku, name, priceVt, stock }) => ({
        'Item code': sku,
        Name: name,
        Department: category,
        Unit: unit,
        Price: priceVt ?? 'On request',
        'Qty on hand': stock ?? 'Not counted',
      })),
    ),
  );
