// The one definition of a Match as the API shows it. The database writes the JSON, because making
// objects of fifty joined rows and serialising them again costs more than finding them.

import { sql } from 'kysely';

import { array, boolean, literal, object, string, textOf, when, word } from '../../db/json.js';
import { summaryInPlace } from './summaries.js';

/** Each named column, in the form that is given for it. */
const columns = (prefix, forms) =>
  Object.fromEntries(
    Object.entries(forms).map(([name, form]) => [name, form(sql.ref(prefix + name))]),
  );

const RESULT = {
  venue_id: word,
  played_on: word,
  recorder_games: literal,
  opponent_games: literal,
};

// Recording takes one version and approving another, so the usual match needs no look-up.
const MAY_HAVE_STEPS = sql`m.version > case when m.status = 'approved' then 2 else 1 end`;

const matchJson = (db, summary) => {
  const text = value => string(db, value);
  const venue = column => summary(db, 'venues', sql.ref(column));
  const player = column => summary(db, 'profiles', sql.ref(column));

  const steps = (table, ownColumns) => {
    const step = object({
      ...columns('s.', { ...ownColumns, ...RESULT, created_at: word }),
      venue: venue('s.venue_id'),
      previous: object({ ...columns('s.previous_', RESULT), venue: venue('s.previous_venue_id') }),
    });
    const list = db
      .selectFrom(`${table} as s`)
      .select(textOf(array(step, sql.ref('s.position'))).as('list'))
      .whereRef('s.match_id', '=', 'm.id');
    // Most matches have none, and setting up the sorted list is the dearest part of a row.
    const hasAny = sql`${MAY_HAVE_STEPS} and exists (
      select 1 from ${sql.table(table)} where match_id = m.id
    )`;
    return when(hasAny, literal(list), []);
  };

  return object({
    ...columns('m.', {
      id: word,
      recorder_id: word,
      opponent_id: text,
      guest_name: text,
      ...RESULT,
      status: word,
      version: literal,
      created_at: word,
      updated_at: word,
      declined: boolean,
      kept: boolean,
      distinct_from: literal,
    }),
    recorder: player('m.recorder_id'),
    opponent: when(sql`m.opponent_id is not null`, player('m.opponent_id'), null),
    venue: venue('m.venue_id'),
    corrections: steps('corrections', {
      id: word,
      match_id: word,
      proposed_by: word,
      note: text,
      state: word,
      closed_by: text,
    }),
    edits: steps('edits', { corrections_before: literal }),
  });
};

/** Selects `json`, the text of a Match, for each row of `source`, whose alias must be `m`. */
export const selectMatchJson = (db, source, summary = summaryInPlace) =>
  db.selectFrom(source).select(textOf(matchJson(db, summary)).as('json'));

/** The text of an object that holds `fields` and, as `matches`, the texts of Matches. */
export const jsonWithMatches = (matches, fields) =>
  `{"matches":[${matches.join(',')}],${JSON.stringify(fields).slice(1)}`;
