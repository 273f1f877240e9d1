/** A name but for case and spacing. Accents count: "Pâtes" are not "Pâtés". */
export const nameKey = (name) => name.toLowerCase().replaceAll('’', "'").replace(/\s+/g, ' ');

export const mainName = ({ nameEn, nameFr }) => nameEn ?? nameFr;

/** What a code of digits comes to once a spreadsheet has taken it for a number: 42, of "0042". */
export const numberKey = (sku) =>
  /^(\d+|\d{1,3}(,\d{3})+)(\.0+)?$/.test(sku) ? sku.replace(/^0+(?=\d)|,|\.0+$/g, '') : undefined;

/** "Size: M, Colour: Red" */
export const describeOptions = (names, values) =>
  values.map((value, at) => `${names[at]}: ${value}`).join(', ');
