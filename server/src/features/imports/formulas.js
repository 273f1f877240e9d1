// A spreadsheet runs a cell that begins with one of these signs, unless an apostrophe comes first.
// One that expects another separator than the file's starts a cell after that separator too.
const FORMULA = /(?<=^|[,;\t])(?='*[=+\-@])/g;
const DEFUSED_FORMULA = /(?<=^|[,;\t])'(?='*[=+\-@])/g;

// How tills make Excel keep the zeros of ="0042".
const QUOTED_TEXT = /^="([^"]*)"$/;

export const defuseFormulas = (text) => text.replace(FORMULA, "'");

/** The text that a cell stands for. It undoes `defuseFormulas` exactly. */
export const textOfCell = (cell) =>
  /['=]/.test(cell) ? cell.replace(QUOTED_TEXT, '$1').replace(DEFUSED_FORMULA, '') : cell;
