// A paper is all that a document says, in its reader's language. The server draws it as a PDF, or
// as the page of a shared link.
import compact from 'lodash/compact.js';
import { formatPhone } from '../accounts/contact.js';
import { dotted } from '../catalog/wording.js';

/**
 * @typedef {{ language: string, parts: Part[] }} Paper
 *
 * @typedef {object} Part it starts on a new page
 * @property {object} [shop] whose letterhead it has, with the line `contact`
 * @property {string} [contact]
 * @property {string} title
 * @property {string} subtitle
 * @property {string} footer
 * @property {(Facts|Callout|Table|Totals|Signatures)[]} blocks
 *
 * @typedef {{ kind: 'facts', facts: { label, text }[] }} Facts
 * @typedef {{ kind: 'callout', title: string, lines: string[] }} Callout
 * @typedef {{ kind: 'totals', breakdowns: { title?, rows: { label, figure }[] }[] }} Totals
 * @typedef {{ kind: 'signatures', roles: string[], fields: string[] }} Signatures
 *
 * @typedef {object} Table its `kind` is 'table'
 * @property {string} title for screen readers
 * @property {{ percent: number, isFigure?: boolean }[]} columns
 * @property {Cell[]} head
 * @property {Cell[][]} rows
 * @property {boolean} [isDense] its columns are offers, to be read side by side
 *
 * @typedef {{ phrases: Phrase[], isLit?: boolean }} Cell a phrase to a line
 * @typedef {{ text: string, look?: 'strong'|'muted'|'warning'|'success' }} Phrase
 */

export const NOTHING = '–';

const looking = (look) => (text) => text && { text, look };

export const strong = looking('strong');
export const muted = looking('muted');
export const warning = looking('warning');
export const success = looking('success');

/** Takes texts and phrases, and leaves out the blank ones. */
export const cell = (...phrases) => ({
  phrases: compact(phrases).map((phrase) => (phrase.text ? phrase : { text: phrase })),
});

/** Takes `[label, ...lines]` for each fact. One with no lines is left out, as is an empty block. */
export function factsBlock(...entries) {
  const facts = entries
    .map(([label, ...lines]) => ({ label, text: compact(lines).join('\n') }))
    .filter(({ text }) => text);
  return facts.length > 0 && { kind: 'facts', facts };
}

export const onOneLine = (address) => address.replace(/,?\s*\n\s*/g, ', ');

/** Where to find a shop, as everything printed says it. */
export const contactLine = ({ address, town, phone }) =>
  dotted(onOneLine(address), town, formatPhone(phone));
