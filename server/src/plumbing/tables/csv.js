import { pipeline } from 'node:stream/promises';
import { MAX_IMPORT_COLUMNS, MAX_IMPORT_ROWS } from '@lukluk/domain/imports/priceLists';
import { parse } from 'csv-parse';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { tooManyRows, TOP_ROWS, unclosedQuote, unreadableFile } from './refusals.js';
import { separatorOf } from './separator.js';

const UNICODE = ['ascii', 'utf-8', 'utf-8-sig', 'utf-16', 'utf-16-le', 'utf-16-be'];
// What else Excel, LibreOffice and tills write English and French in.
const WESTERN = ['windows-1252', 'macroman', 'cp850'];

const PIECE_BYTES = 65_536;

function encodingOf(bytes, codePages = WESTERN) {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: [...UNICODE, ...codePages],
    noMatchEncoding: codePages[0],
    maxBytes: bytes.length,
  });
  if (!encoding) throw unreadableFile();
  // iconv-lite drops a byte order mark by itself, and has no name for UTF-8 that carries one.
  return encoding.toLowerCase().replace(/-sig$/, '');
}

function* piecesOf(bytes) {
  for (let at = 0; at < bytes.length; at += PIECE_BYTES) yield bytes.subarray(at, at + PIECE_BYTES);
}

/** Enough of a file's text to hold its headings. */
export const startOf = (bytes, encoding) => iconv.decode(bytes.subarray(0, PIECE_BYTES), encoding);

/** A spreadsheet may save a million rows of bare separators. Empty lines are far quicker to parse. */
async function* emptyingBlankRows(texts) {
  for await (const text of texts) {
    yield /[^\s,;|]/.test(text) ? text : text.replace(/(?<=[\r\n]).+(?=[\r\n])/g, '');
  }
}

/** A cell such as `"Best" soap`, whose marks the file did not double. The parser leaves them in. */
const isLooselyQuoted = (cell, line) =>
  cell.startsWith('"') && !line.includes(cell.replaceAll('"', '""'));

// Some tills put quotes round a cell, whatever is in it: "Nail 3" box".
const unwrapped = (cell) => cell.replace(/^"([^"]*(?:(?<=\d)"[^"]*)*)"\s*$/, '$1');

function toRow({ record, raw }, row) {
  let hasStrayQuote = false;
  const cells = record.slice(0, MAX_IMPORT_COLUMNS).map((cell) => {
    if (!isLooselyQuoted(cell, raw)) return cell.replace(/\r\n?/g, '\n').trim();
    if (/[\r\n]/.test(cell)) throw unclosedQuote(row);
    hasStrayQuote = true;
    return unwrapped(cell).trim();
  });
  return { row, cells, hasStrayQuote };
}

export async function readCsv(
  bytes,
  { codePages, encoding = encodingOf(bytes, codePages), isHeading },
) {
  const rows = [];
  const parser = parse({
    delimiter: separatorOf(startOf(bytes, encoding), isHeading),
    record_delimiter: ['\r\n', '\n', '\r'],
    ltrim: true,
    raw: true,
    relax_quotes: true,
    relax_column_count: true,
    skip_empty_lines: true,
    on_record(parsed, counts) {
      if (!parsed.record.some((cell) => cell.trim())) return;
      if (rows.length === TOP_ROWS + MAX_IMPORT_ROWS) throw tooManyRows();
      rows.push(toRow(parsed, counts.records + counts.empty_lines));
    },
  });
  await pipeline(piecesOf(bytes), iconv.decodeStream(encoding), emptyingBlankRows, parser).catch(
    (error) => {
      if (error.code !== 'CSV_QUOTE_NOT_CLOSED') throw error;
      throw unclosedQuote(error.records + error.empty_lines + 1);
    },
  );
  return { sheets: [{ name: '', isHidden: false, hiddenColumns: [], rows }], encoding };
}
