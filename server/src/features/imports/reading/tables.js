// Finds the tables of results in a file. There may be a title above one, a sheet for each season,
// or several under one another, each with its own headings.

import { columnsProblem } from '../../../../../rules/imports.js';
import { invalid } from '../../../http/refusal.js';
import { memoize } from '../memoize.js';
import { recogniseColumns, samplesOf } from './columns.js';
import { possibleDays } from './days.js';
import { attempt, Problem, shortened } from './problem.js';
import { meaningOf, outcomeWordsFor } from './words.js';

const MAX_TITLE_ROWS = 50;
const SAMPLES_SHOWN = 2;
// A date, an opponent and a score.
const MIN_COLUMNS = 3;

export const filledCount = ({ cells }) => cells.filter(Boolean).length;

const hasFigures = ({ cells }) => cells.some(cell => /\d\d|\d\W\d/.test(cell));

const headingCount = ({ cells }) =>
  new Set(cells.map(cell => meaningOf(cell)?.role).filter(Boolean)).size;

const hasDay = ({ cells }, today) =>
  cells.some(
    cell => /\d/.test(cell) && !(attempt(() => possibleDays(cell, today)) instanceof Problem),
  );

/** The sheet, cut at each row of known headings. */
const headedTables = ({ rows }, today) => {
  const tables = [];
  for (const [index, row] of rows.entries()) {
    const table = tables.at(-1);
    const mayBeHeader =
      !hasFigures(row) || (!table?.rows.length && index < MAX_TITLE_ROWS && !hasDay(row, today));
    // Among results, "W" and "Home" alone do not make a header.
    const needed = table?.rows.length ? MIN_COLUMNS : 2;
    if (!mayBeHeader || headingCount(row) < needed) table?.rows.push(row);
    else if (table?.rows.length === 0) {
      // Headings on two rows: the lower one is the more exact.
      table.headings = Object.assign(
        [...table.headings],
        row.cells.map((cell, at) => cell || (table.headings[at] ?? '')),
      );
    } else tables.push({ headings: row.cells, rows: [] });
  }
  return tables.filter(table => table.rows.length > 0);
};

/** A table whose headings are unknown or missing starts at its first dated row. */
const unheadedTables = ({ rows }, today) => {
  const isWide = row => filledCount(row) >= MIN_COLUMNS;
  const opening = rows.slice(0, MAX_TITLE_ROWS);
  const dated = opening.findIndex(row => isWide(row) && hasDay(row, today));
  const start = dated >= 0 ? dated : opening.findIndex(isWide) + 1;
  if (!opening.some(isWide) || start === rows.length) return [];
  const above = rows[start - 1];
  return [
    { headings: above && filledCount(above) > 1 ? above.cells : [], rows: rows.slice(start) },
  ];
};

const tablesIn = (sheet, today) => {
  const headed = headedTables(sheet, today);
  return (headed.length > 0 ? headed : unheadedTables(sheet, today)).map(({ headings, rows }) => {
    const width =
      headings.length || Math.max(...rows.slice(0, MAX_TITLE_ROWS).map(row => row.cells.length));
    const padded = Array.from({ length: width }, (_, index) => headings[index] ?? '');
    return { sheet: sheet.name, headings: padded, rows };
  });
};

/** Tables with the same headings are read in the same way, however few rows one of them has. */
const layoutsOf = tables => {
  const groups = new Map();
  for (const table of tables) {
    const key = table.headings.join('\n').toLowerCase();
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(table);
  }
  return [...groups.values()].map(group => {
    const [{ headings }] = group;
    const rows = group.flatMap(table => table.rows);
    const outcomeWords = outcomeWordsFor(headings);
    const roles = recogniseColumns(headings, rows, outcomeWords);
    return { tables: group, headings, rows, outcomeWords, roles };
  });
};

/** How the readers get at a row's cells: by role. */
const accessTo = ({ roles, outcomeWords }) => {
  const places = new Map();
  roles.forEach((role, index) => places.set(role, [...(places.get(role) ?? []), index]));
  return {
    outcomeWords,
    width: roles.length,
    /** Calls `read(row, also)` once for all rows that agree in `also` and in these roles' cells. */
    oncePer: (wanted, read) => {
      const indexes = wanted.flatMap(role => places.get(role) ?? []);
      const keyOf = (row, also) => indexes.reduce((key, at) => `${key}\0${row.cells[at]}`, also);
      return memoize(read, keyOf);
    },
    has: role => places.has(role),
    cell: (row, role) => (places.has(role) && row.cells[places.get(role)[0]]) || '',
    cells: (row, role) => places.get(role)?.map(index => row.cells[index] ?? '') ?? [],
  };
};

/**
 * `{ tables, columns }`. Each table is `{ sheet, rows, layout }`, with no layout where its columns
 * do not describe matches. `columns` shows how the main table is read; `chosenRoles` overrides that.
 */
export const findTables = (sheets, chosenRoles, today) => {
  const tables = sheets.flatMap(sheet => tablesIn(sheet, today));
  const isComplete = ({ roles }) => !columnsProblem(roles);
  const layouts = layoutsOf(tables).sort(
    (a, b) => isComplete(b) - isComplete(a) || b.rows.length - a.rows.length,
  );
  const [main] = layouts;
  if (!main) {
    throw invalid(
      'file',
      'This file holds no results. It needs a row for each match, with a date, an opponent and a score in columns of their own.',
    );
  }

  if (chosenRoles) main.roles = main.roles.map((_, index) => chosenRoles[index] || null);
  const columns = main.roles.map((role, index) => ({
    heading: shortened(main.headings[index]),
    samples: samplesOf(main.rows, index, SAMPLES_SHOWN).map(shortened),
    role,
  }));
  if (!isComplete(main)) throw invalid('columns', columnsProblem(main.roles), { columns });

  for (const found of layouts.filter(isComplete)) {
    const layout = accessTo(found);
    for (const table of found.tables) table.layout = layout;
  }
  return { tables, columns };
};
