import readXlsxFile from 'read-excel-file/node';
import { Parse } from 'unzipper-esm';

import { MAX_IMPORT_COLUMNS } from '../../../../../rules/imports.js';
import { Refusal } from '../../../http/refusal.js';
import { anotherKind, tooMuchInside } from './refusals.js';

// Room for 20,000 rows of eighteen columns, as Excel writes them.
const MAX_UNPACKED_BYTES = 16 * 1024 * 1024;

/**
 * Unpacks the workbook into nothing, to refuse it before it can fill the memory. A part counts for
 * the size that it claims or the size that it has, whichever is more.
 */
const checkUnpackedSize = bytes =>
  new Promise((resolve, reject) => {
    let total = 0;
    const add = size => {
      total += size;
      if (total > MAX_UNPACKED_BYTES) reject(tooMuchInside());
    };
    const measure = part => {
      let claimed = part.vars.uncompressedSize;
      add(claimed);
      part.on('error', reject).on('data', ({ length }) => {
        add(Math.max(0, length - claimed));
        claimed = Math.max(0, claimed - length);
        if (total > MAX_UNPACKED_BYTES) part.pause();
      });
    };
    Parse().on('entry', measure).on('error', reject).on('finish', resolve).end(bytes);
  });

// A date cell is a fraction of days, which can fall a moment short of the midnight that it means.
const textOfDate = date => new Date(date.getTime() + 500).toJSON()?.slice(0, 10) ?? '#####';

const textOf = cell => (cell instanceof Date ? textOfDate(cell) : String(cell ?? ''));

export const readWorkbook = async bytes => {
  const sheets = await checkUnpackedSize(bytes)
    .then(() => readXlsxFile(bytes))
    .catch(error => {
      throw error instanceof Refusal ? error : anotherKind();
    });
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.flatMap((row, index) =>
      row.some(cell => cell !== null)
        ? { line: index + 1, cells: row.slice(0, MAX_IMPORT_COLUMNS).map(textOf) }
        : [],
    ),
  }));
};
