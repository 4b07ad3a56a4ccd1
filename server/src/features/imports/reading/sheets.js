// From a file's bytes to its sheets: `{ name, rows }`, where a row is `{ line, cells }` and every
// cell is text. Empty rows are left out.

import { isUtf8 } from 'node:buffer';

import chardet from 'chardet';
import { CsvError, parse } from 'csv-parse/sync';
import iconv from 'iconv-lite';

import { MAX_IMPORT_COLUMNS, MAX_IMPORT_ROWS } from '../../../../../rules/imports.js';
import { invalid } from '../../../http/refusal.js';
import { anotherKind, tooManyRows } from './refusals.js';

const SEPARATORS = [',', ';', '\t', '|'];
// Excel can save a million of these under a table.
const EMPTY_ROW = /^[,;\t ]+$/gm;
const OPENING_LENGTH = 8192;
// Titles and headings come on top of the rows that count.
const MAX_LINES = 1.5 * MAX_IMPORT_ROWS;

const ZIP = Buffer.from('PK\x03\x04');
const OLD_OR_LOCKED_WORKBOOK = Buffer.from('d0cf11e0', 'hex');
// eslint-disable-next-line no-control-regex
const NOT_A_TABLE = /^\s*(%PDF|<[!?a-z]|\{|\[\s*[{[])|([\x01-\x08][^\x01-\x08]*){3}/i;

// The two ways in which a cell is kept from being run as a formula or turned into a date.
const PROTECTED = /^'([=+\-@＝＋－＠].*)$|^="(.*)"$/s;

const unprotected = text => {
  const [, afterApostrophe, inQuotes] = PROTECTED.exec(text) ?? [];
  return afterApostrophe ?? inQuotes ?? text;
};

/**
 * The separator that is on the most lines, and then the one that splits even the plainest of them
 * most. csv-parse's `delimiter_auto` throws on any file with a quoted cell.
 */
const separatorOf = opening => {
  const lines = opening.replace(/"[^"]*"/g, '').split(/[\r\n]+/);
  const ranked = SEPARATORS.map(separator => {
    const counts = lines.map(line => line.split(separator).length - 1).filter(Boolean);
    return { separator, lines: counts.length, least: Math.min(...counts) };
  });
  return ranked.sort((a, b) => b.lines - a.lines || b.least - a.least)[0].separator;
};

const readCsv = bytes => {
  const encoding = isUtf8(bytes) ? 'utf8' : chardet.detect(bytes.subarray(0, 16 * OPENING_LENGTH));
  if (!iconv.encodingExists(encoding)) throw anotherKind();
  const text = iconv.decode(bytes, encoding).replace(/\r\n?/g, '\n').replace(EMPTY_ROW, '');
  const opening = text.slice(0, OPENING_LENGTH);
  if (NOT_A_TABLE.test(opening)) throw anotherKind();

  const rows = [];
  let line = 1;
  const keepRow = (record, { lines }) => {
    const cells = record.slice(0, MAX_IMPORT_COLUMNS).map(cell => unprotected(cell.trim()));
    const breaks = lines === line ? 0 : record.join('').split('\n').length - 1;
    if (cells.some(Boolean)) rows.push({ line: lines - breaks, cells });
    if (rows.length > MAX_LINES) throw tooManyRows();
    line = lines + 1;
  };
  const delimiter = separatorOf(opening);
  try {
    parse(text, {
      delimiter,
      on_record: keepRow,
      record_delimiter: '\n',
      relax_column_count: true,
      relax_quotes: true,
      skip_empty_lines: true,
      trim: delimiter !== '\t',
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw invalid(
      'file',
      `A quotation mark on line ${line} is unclosed or out of place. Remove it.`,
    );
  }
  return [{ rows }];
};

const startsWith = (bytes, signature) => signature.equals(bytes.subarray(0, signature.length));

export const readSheets = async bytes => {
  if (startsWith(bytes, OLD_OR_LOCKED_WORKBOOK)) {
    throw invalid(
      'file',
      'This is an old .xls file, or has a password. Save it as .xlsx or CSV, without a password.',
    );
  }
  // Loading the workbook libraries takes longer than reading most CSV files.
  return startsWith(bytes, ZIP)
    ? (await import('./workbook.js')).readWorkbook(bytes)
    : readCsv(bytes);
};
