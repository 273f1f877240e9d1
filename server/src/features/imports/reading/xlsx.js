import { MEGABYTE } from '@lukluk/domain/api/uploads';
import { MAX_IMPORT_COLUMNS } from '@lukluk/domain/imports/priceLists';
import { unzipSync } from 'fflate';
import readWorkbook from 'read-excel-file/universal';
import { unpacksTooLarge, unreadableFile } from '../refusals.js';

export const MAX_UNPACKED_MEGABYTES = 150;

// Excel shows 15 digits, so that its 1149.9999999999998 is 1150 to whoever made the file.
const SHOWN_DIGITS = 15;

export const isZip = (bytes) => Buffer.from('PK\x03\x04').equals(bytes.subarray(0, 4));

/** By the archive's own list, which is safe to trust: fflate unpacks no more than is listed. */
function unpackedSize(bytes) {
  let total = 0;
  unzipSync(bytes, {
    filter({ size, originalSize }) {
      total += Math.max(size, originalSize);
      return false;
    },
  });
  return total;
}

function cellText(cell) {
  if (cell instanceof Date) return cell.toJSON()?.slice(0, 10) ?? String(cell);
  if (typeof cell === 'number' && !Number.isInteger(cell)) {
    return String(Number(cell.toPrecision(SHOWN_DIGITS)));
  }
  return String(cell ?? '');
}

const toSheet = ({ data }) => ({
  firstRows: (limit) =>
    data
      .map((cells, index) => ({ row: index + 1, cells }))
      .filter(({ cells }) => cells.some((cell) => cell !== null))
      .slice(0, limit)
      .map(({ row, cells }) => ({ row, cells: cells.slice(0, MAX_IMPORT_COLUMNS).map(cellText) })),
});

export async function xlsxSheets(bytes) {
  try {
    if (unpackedSize(bytes) <= MAX_UNPACKED_MEGABYTES * MEGABYTE) {
      return (await readWorkbook(bytes)).map(toSheet);
    }
  } catch {
    throw unreadableFile();
  }
  throw unpacksTooLarge();
}
