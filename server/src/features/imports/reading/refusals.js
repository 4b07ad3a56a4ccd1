import { MAX_IMPORT_ROWS } from '../../../../../rules/imports.js';
import { invalid } from '../../../http/refusal.js';

export const anotherKind = () =>
  invalid(
    'file',
    'This is not a CSV or .xlsx file, or it is damaged. In your spreadsheet program, save or export it as one of those.',
  );

export const tooManyRows = () =>
  invalid(
    'file',
    `This file has more than ${MAX_IMPORT_ROWS.toLocaleString('en')} rows. Split it, and import each part.`,
  );

export const tooMuchInside = () =>
  invalid('file', 'This file is too large once opened. Save only the results, as a CSV file.');
