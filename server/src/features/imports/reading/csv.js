import { MAX_IMPORT_COLUMNS } from '@lukluk/domain/imports/priceLists';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { unreadableFile } from '../refusals.js';

// What Excel, LibreOffice and tills write English and French in.
const ENCODINGS = [
  'utf-8',
  'utf-8-sig',
  'utf-16',
  'utf-16-le',
  'utf-16-be',
  'windows-1252',
  'macroman',
  'cp850',
];

// The empty one is Papa Parse's own guess, which a title above the headings can mislead.
const SEPARATORS = ['', ',', ';', '\t', '|'];

function decode(bytes) {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    maxBytes: bytes.length,
  });
  if (!encoding) throw unreadableFile();
  // iconv-lite drops a byte order mark by itself, and has no name for UTF-8 that carries one.
  return iconv.decode(bytes, encoding.replace(/-sig$/i, ''));
}

function parse(text, delimiter, limit) {
  const rows = [];
  let row = 0;
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    fastMode: false,
    step({ data, errors }, parser) {
      row++;
      const cells = data.slice(0, MAX_IMPORT_COLUMNS).map((cell) => cell.trim());
      const hasStrayQuote = errors.some(({ type }) => type === 'Quotes');
      if (cells.some(Boolean)) rows.push({ row, cells, hasStrayQuote });
      if (rows.length >= limit) parser.abort();
    },
  });
  return rows;
}

/** One sheet for each separator. The one in which headings are found is the true one. */
export function csvSheets(bytes) {
  const text = decode(bytes).replace(/\r\n?/g, '\n');
  return SEPARATORS.map((separator) => ({ firstRows: (limit) => parse(text, separator, limit) }));
}
