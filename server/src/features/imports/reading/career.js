import { MAX_IMPORT_ROWS } from '../../../../../rules/imports.js';
import { memoize } from '../memoize.js';
import { doubtsAbout, settleDateOrder } from './days.js';
import { tooManyRows } from './refusals.js';
import { createRowReader, skipped } from './rows.js';
import { readSheets } from './sheets.js';
import { identifyImporter } from './sides.js';
import { findTables } from './tables.js';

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

/**
 * Reads a file of results, given the player's `answers` so far. Returns its `rows`, the `places` that
 * they name, and in `reading` how it was understood. Throws a Refusal to ask a question.
 */
export const readCareer = async (bytes, { answers, profileName, today }) => {
  const sheets = await readSheets(bytes);
  const found = findTables(sheets, answers.columns, today);
  const sheetsRead = new Set(found.tables.filter(table => table.layout).map(table => table.sheet));
  const tables = found.tables.filter(({ sheet }) => sheetsRead.has(sheet));
  if (tables.reduce((sum, table) => sum + table.rows.length, 0) > MAX_IMPORT_ROWS)
    throw tooManyRows();

  const readerFor = memoize(layout => createRowReader(layout, today));
  const notes = tables.map(({ rows, layout }) => (layout ? rows.map(readerFor(layout).note) : []));
  const allNotes = notes.flat();
  const givenNames = answers.me ?? [];
  const { me, players } = identifyImporter(
    allNotes.map(note => note.sides),
    givenNames,
    profileName,
  );
  const dates = settleDateOrder(
    allNotes.map(note => note.date),
    answers.dateOrder,
  );
  const myKeys = new Set(me.map(({ key }) => key));

  const rows = tables.flatMap((table, at) => {
    const doubtAbout = doubtsAbout(
      notes[at].map(note => note.date),
      table.sheet !== undefined,
    );
    const file = {
      order: dates.date_order,
      doubtAbout,
      myKeys,
      myNames: [profileName, ...givenNames],
    };
    return table.rows.map(({ line }, index) => ({
      line,
      sheet: sheetsRead.size > 1 ? table.sheet : undefined,
      ...(table.layout
        ? readerFor(table.layout).finish(notes[at][index], file)
        : skipped(OUTSIDE_RESULTS)),
    }));
  });
  if (sheetsRead.size > 1) markCopiesOnOtherSheets(rows);

  const unread = sheets.filter(sheet => sheet.rows.length > 0 && !sheetsRead.has(sheet.name));
  return {
    places: gatherPlaces(rows),
    rows,
    reading: {
      columns: found.columns,
      ...dates,
      me: me.map(({ name }) => name),
      players,
      unread_sheets: unread.map(({ name }) => name),
    },
  };
};
