import mapValues from 'lodash/mapValues.js';
import { text, wholeNumber } from '../validation/fields.js';
import { MAX_LINE_NOTE_LENGTH, MAX_WAIT_DAYS } from './limits.js';

const number = (max) => ({ isNumber: true, schema: wholeNumber(0, max), blank: 0 });
const words = (maxLength) => ({ maxLength, schema: text(maxLength), blank: '' });

/**
 * What a shop may say of a quoted line that leaves its amount alone. The API, the SQL, the reply
 * form and all that shows a line follow this table. Each has a column of `quotation_lines`, and its
 * words under `lineDetails` in the `quotes` strings.
 */
export const LINE_DETAILS = {
  readyInDays: number(MAX_WAIT_DAYS),
  note: { ...words(MAX_LINE_NOTE_LENGTH), evenIfUnavailable: true },
};

export const DETAIL_NAMES = Object.keys(LINE_DETAILS);

/** An object with `valueOf(detail, name)` for each detail. */
export const mapDetails = (valueOf) => mapValues(LINE_DETAILS, valueOf);

/** The names of those that a line can have. */
export const detailNamesFor = ({ available }) =>
  DETAIL_NAMES.filter((name) => available || LINE_DETAILS[name].evenIfUnavailable);
