// The one definition of a Match as the API shows it. The database writes the JSON, because making
// objects of fifty joined rows and serialising them again costs more than finding them.

import { sql } from 'kysely';

import { ENTRY_FIELDS, RESULT_FIELDS } from '../../../../rules/matches.js';
import { DELETED_PLAYER } from '../../../../rules/players.js';
import { jsonBuilders } from '../../db/dialect.js';
import { VENUE_SUMMARY } from '../venues/venues.js';

const columns = (prefix, names) =>
  Object.fromEntries(names.map(name => [name, sql.ref(prefix + name)]));

// Recording takes one version and approving another, so the usual match needs no look-up.
const MAY_HAVE_STEPS = sql`m.version > case when m.status = 'approved' then 2 else 1 end`;

const matchJson = db => {
  const { object, boolean, array, emptyArray } = jsonBuilders(db);
  const venue = table => object(columns(`${table}.`, VENUE_SUMMARY));
  const player = table =>
    object({
      id: sql.ref(`${table}.id`),
      display_name: sql`coalesce(${sql.ref(`${table}.display_name`)}, ${sql.lit(DELETED_PLAYER)})`,
      deleted: boolean(sql.ref(`${table}.deleted`)),
    });

  const steps = (table, ownColumns) => {
    const step = object({
      ...columns('s.', [...ownColumns, ...RESULT_FIELDS, 'created_at']),
      venue: venue('proposed'),
      previous: object({ ...columns('s.previous_', RESULT_FIELDS), venue: venue('previous') }),
    });
    const list = db
      .selectFrom(`${table} as s`)
      .leftJoin('venues as proposed', 'proposed.id', 's.venue_id')
      .leftJoin('venues as previous', 'previous.id', 's.previous_venue_id')
      .select(array(step, sql.ref('s.position')).as('list'))
      .whereRef('s.match_id', '=', 'm.id');
    // Most matches have none, and setting up the sorted list is the dearest part of a row.
    const hasAny = sql`${MAY_HAVE_STEPS} and exists (
      select 1 from ${sql.table(table)} where match_id = m.id
    )`;
    return sql`case when ${hasAny} then ${list} else ${emptyArray} end`;
  };

  return object({
    ...columns('m.', ['id', 'recorder_id', ...ENTRY_FIELDS]),
    ...columns('m.', ['status', 'version', 'created_at', 'updated_at']),
    declined: boolean(sql.ref('m.declined')),
    kept: boolean(sql.ref('m.kept')),
    distinct_from: sql`json(m.distinct_from)`,
    recorder: player('recorder'),
    opponent: sql`case when m.opponent_id is not null then ${player('opponent')} end`,
    venue: venue('venue'),
    corrections: steps('corrections', [
      'id',
      'match_id',
      'proposed_by',
      'note',
      'state',
      'closed_by',
    ]),
    edits: steps('edits', ['corrections_before']),
  });
};

/** Selects `json`, the text of a Match, for each row of `source`, whose alias must be `m`. */
export const selectMatchJson = (db, source) =>
  db
    .selectFrom(source)
    .leftJoin('profiles as recorder', 'recorder.id', 'm.recorder_id')
    .leftJoin('profiles as opponent', 'opponent.id', 'm.opponent_id')
    .leftJoin('venues as venue', 'venue.id', 'm.venue_id')
    .select(sql`cast(${matchJson(db)} as text)`.as('json'));

/** The text of an object that holds `fields` and, as `matches`, the texts of Matches. */
export const jsonWithMatches = (matches, fields) =>
  `{"matches":[${matches.join(',')}],${JSON.stringify(fields).slice(1)}`;
