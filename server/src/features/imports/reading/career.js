import { MAX_IMPORT_ROWS } from '../../../../../rules/imports.js';
import { memoize } from '../memoize.js';
import { doubtsAbout, settleDateOrder } from './days.js';
import { layOutTables } from './layouts.js';
import { tooManyRows } from './refusals.js';
import { createRowReader, skipped } from './rows.js';
import { readSheets } from './sheets.js';
import { identifyImporter } from './sides.js';
import { tablesIn } from './tables.js';

const OUTSIDE_RESULTS = 'The headings above this row do not give a date, an opponent and a score.';

/** A workbook often lists a match on its season's sheet and again on a sheet of all of them. */
const markCopiesOnOtherSheets = rows => {
  const seen = new Map();
  for (const row of rows.filter(({ state }) => state === 'new')) {
    const key = [row.played_on, row.my_games, row.their_games, row.opponent].join();
    if (!seen.has(key)) seen.set(key, new Map());
    const counts = seen.get(key);
    const count = (counts.get(row.sheet) ?? 0) + 1;
    const [original] = [...counts].find(([, times]) => times >= count) ?? [];
    counts.set(row.sheet, count);
    if (original) Object.assign(row, skipped(`This match is also on the sheet "${original}".`));
  }
};

/** Swaps each row's place for its key, and lists the places once. */
const gatherPlaces = rows => {
  const places = new Map();
  for (const row of rows) {
    const { place } = row;
    if (place && row.state === 'new' && !places.has(place.key)) places.set(place.key, place);
    row.place = place?.key;
  }
  return [...places.values()];
};

/** The rows of the tables, and what had to be settled in order to read them. */
const readTables = (tables, columns, { answers, profileName, today }) => {
  const readerFor = memoize(layout => createRowReader(layout, today));
  const notes = tables.map(({ rows, layout }) => (layout ? rows.map(readerFor(layout).note) : []));
  const datesIn = noted => noted.map(({ date }) => date);

  const givenNames = answers.me ?? [];
  const allSides = notes.flat().map(({ sides }) => sides);
  const { me, players } = identifyImporter(allSides, givenNames, profileName);
  const dates = settleDateOrder(datesIn(notes.flat()), answers.dateOrder, columns);
  const myKeys = new Set(me.map(({ key }) => key));
  const myNames = [profileName, ...givenNames];
  const hasSheets = tables.some(({ sheet }) => sheet !== tables[0].sheet);

  const rows = tables.flatMap((table, at) => {
    const { sheet, layout } = table;
    const doubtAbout = doubtsAbout(datesIn(notes[at]), sheet !== undefined);
    const file = { order: dates.date_order, doubtAbout, myKeys, myNames };
    return table.rows.map(({ line }, index) => ({
      line,
      sheet: hasSheets ? sheet : undefined,
      ...(layout ? readerFor(layout).finish(notes[at][index], file) : skipped(OUTSIDE_RESULTS)),
    }));
  });
  if (hasSheets) markCopiesOnOtherSheets(rows);
  return { rows, ...dates, me: me.map(({ name }) => name), players };
};

/**
 * Reads a file of results, given `{ answers, profileName, today }`. Returns its `rows`, the `places`
 * that they name, and in `reading` how it was understood. Throws a Refusal to ask a question.
 */
export const readCareer = async (bytes, context) => {
  const sheets = await readSheets(bytes);
  const allTables = sheets.flatMap(sheet => tablesIn(sheet, context.today));
  const columns = layOutTables(allTables, context.answers.columns);
  const sheetsRead = new Set(allTables.filter(({ layout }) => layout).map(({ sheet }) => sheet));
  const tables = allTables.filter(({ sheet }) => sheetsRead.has(sheet));
  if (tables.flatMap(({ rows }) => rows).length > MAX_IMPORT_ROWS) throw tooManyRows();
  const unread = sheets.filter(({ name, rows }) => rows.length > 0 && !sheetsRead.has(name));

  try {
    const { rows, ...settled } = readTables(tables, columns, context);
    const reading = { columns, ...settled, unread_sheets: unread.map(({ name }) => name) };
    return { places: gatherPlaces(rows), rows, reading };
  } catch (error) {
    // A question that makes no sense comes of a column that was mistaken.
    if (error.details) error.details.columns = columns;
    throw error;
  }
};
