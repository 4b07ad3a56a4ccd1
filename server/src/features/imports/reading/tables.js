// Finds the tables in a sheet. There may be a title above one, or several under one another, each
// with its own headings.

import { possibleDays } from './days.js';
import { attempt, Problem } from './problem.js';
import { meaningOf } from './words.js';

const MAX_TITLE_ROWS = 50;
// A date, an opponent and a score.
const MIN_COLUMNS = 3;

export const filledCount = ({ cells }) => cells.filter(Boolean).length;

const isWide = row => filledCount(row) >= MIN_COLUMNS;

/** Whether a row has numbers other than those of "Player 1" or "Score (like 3-1)". */
const hasFigures = ({ cells }) =>
  cells.some(cell => /^\d[\d\W]*$/.test(cell) || (/\d\W*\d/.test(cell) && !meaningOf(cell)));

const headingCount = ({ cells }) =>
  new Set(cells.map(cell => meaningOf(cell)?.role).filter(Boolean)).size;

const isDated = (row, today) =>
  isWide(row) &&
  row.cells.some(
    cell => /\d/.test(cell) && !(attempt(() => possibleDays(cell, today)) instanceof Problem),
  );

/** Under the first header the test is stricter, since a result may well say "W", "Home" and "me". */
const isLaterHeader = row => !hasFigures(row) && headingCount(row) >= MIN_COLUMNS;

const isSubheader = row => headingCount(row) > 1 && !hasFigures(row);

const headedTables = ([header, ...rows]) => {
  const tables = [{ headings: header.cells, rows: [] }];
  for (const row of rows) {
    const table = tables.at(-1);
    if (table.rows.length === 0 && isSubheader(row)) {
      // Of two rows of headings, the lower is the more exact.
      const merged = row.cells.map((cell, at) => cell || table.headings[at]);
      table.headings = [...merged, ...table.headings.slice(merged.length)];
    } else if (isLaterHeader(row)) tables.push({ headings: row.cells, rows: [] });
    else table.rows.push(row);
  }
  return tables;
};

/** A table whose headings are unknown or missing starts where its figures do. */
const unheadedTable = (rows, today) => {
  const opening = rows.slice(0, MAX_TITLE_ROWS);
  if (!opening.some(isWide)) return { rows: [] };
  let start = opening.findIndex(row => isDated(row, today));
  if (start < 0) start = opening.findIndex(isWide) + 1;
  while (start > 0 && filledCount(rows[start - 1]) > 1 && hasFigures(rows[start - 1])) start -= 1;
  const above = rows[start - 1];
  return { headings: above && filledCount(above) > 1 ? above.cells : [], rows: rows.slice(start) };
};

/** Each of a sheet's tables, as `{ sheet, headings, rows }`. */
export const tablesIn = ({ name, rows }, today) => {
  const headerAt = rows
    .slice(0, MAX_TITLE_ROWS)
    .findIndex(row => headingCount(row) > 1 && !isDated(row, today));
  const above = headerAt < 0 ? rows : rows.slice(0, headerAt);
  // One dated row above the header is part of the title.
  const isTitle = headerAt >= 0 && above.filter(row => isDated(row, today)).length < 2;
  const tables = [
    ...(isTitle ? [] : [unheadedTable(above, today)]),
    ...(headerAt < 0 ? [] : headedTables(rows.slice(headerAt))),
  ];

  return tables
    .filter(table => table.rows.length > 0)
    .map(table => {
      const widths = table.rows.slice(0, MAX_TITLE_ROWS).map(({ cells }) => cells.length);
      const length = table.headings.length || Math.max(...widths);
      const headings = Array.from({ length }, (_, index) => table.headings[index] ?? '');
      return { sheet: name, headings, rows: table.rows };
    });
};
