import { columnsProblem } from '../../../../../rules/imports.js';
import { invalid } from '../../../http/refusal.js';
import { memoize } from '../memoize.js';
import { recogniseColumns, samplesOf } from './columns.js';
import { overlookedResult } from './overlooked.js';
import { shortened } from './problem.js';
import { outcomeWordsFor } from './words.js';

const SAMPLES_SHOWN = 2;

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
const accessTo = ({ roles, rows, outcomeWords }) => {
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
    samples: role => (places.has(role) ? samplesOf(rows, places.get(role)[0]) : []),
    has: role => places.has(role),
    cell: (row, role) => (places.has(role) && row.cells[places.get(role)[0]]) || '',
    cells: (row, role) => places.get(role)?.map(index => row.cells[index] ?? '') ?? [],
  };
};

/**
 * Gives a `layout` to each table whose columns describe matches, and returns the main table's columns
 * for the player to see. `chosenRoles` overrides what those seem to hold.
 */
export const layOutTables = (tables, chosenRoles) => {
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
  const overlooked = !chosenRoles && columns[overlookedResult(main)];
  if (overlooked) {
    const name = overlooked.heading ? `"${overlooked.heading}"` : 'another column';
    throw invalid(
      'columns',
      `No score reads as a loss. If ${name} says who won, choose that for it.`,
      { columns },
    );
  }

  for (const found of layouts.filter(isComplete)) {
    const layout = accessTo(found);
    for (const table of found.tables) table.layout = layout;
  }
  return columns;
};
