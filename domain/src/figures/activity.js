// What the app tells the server of a visit. It only ever adds one to a shop's count for the day.
import { z } from 'zod/v3';
import { endpoint } from '../api/endpoint.js';
import { searchText } from '../catalog/filters.js';
import { id } from '../validation/fields.js';

export const MOST_ACTS_AT_ONCE = 50;

/** The `subject` is a deal's id, a product's id, or what was searched for in vain. */
const act = z.object({
  shopId: id,
  kind: z.enum(['visit', 'call', 'deal_visit', 'deal_call', 'product_view', 'missed_search']),
  subject: searchText,
});

const body = z.object({ acts: z.array(act).max(MOST_ACTS_AT_ONCE) });

export const reportGuestActivity = endpoint('POST /activity', { access: 'public', body });

/** The user is known only so that their own shops can leave them out. */
export const reportUserActivity = endpoint('POST /me/activity', {
  access: 'user',
  creates: false,
  body,
});

const LONGEST_SEARCH = { letters: 50, words: 6 };

// In doubt a search is dropped. A landline in Vanuatu has five digits.
const PERSONAL = [
  /(?:\d[ ()./-]{0,3}){5}/,
  /@|https?:|www\.|\.(?:com|net|org|vu|fr)\b|\b(?:gmail|hotmail|yahoo)\b/,
  /\b(?:p\.? ?o\.? ?box|b\.?p\.?|pmb|lot|house) ?\d/,
  /\S (?:street|st|road|rd|ave|lane|highway|hwy|village|area)\b/,
  /\b(?:rue|avenue|boulevard|impasse|quartier|route d[eu])\b/,
];

/** A search as a shop may see it. Null for a sentence, a phone number, or any kind of address. */
export function impersonalSearch(typed) {
  const words = typed.normalize('NFKC').toLowerCase().trim().split(/\s+/);
  const text = words.join(' ');
  const isShort = text.length <= LONGEST_SEARCH.letters && words.length <= LONGEST_SEARCH.words;
  return isShort && /\p{L}/u.test(text) && !PERSONAL.some((sign) => sign.test(text)) ? text : null;
}
