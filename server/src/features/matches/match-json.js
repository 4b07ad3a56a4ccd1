// The one definition of a Match as the API shows it. The database writes the JSON, because making
// objects of fifty joined rows and serialising them again costs more than finding them.

import { sql } from 'kysely';

import { ENTRY_FIELDS, RESULT_FIELDS } from '../../../../rules/matches.js';
import { DELETED_PLAYER } from '../../../../rules/players.js';
import { jsonBuilders } from '../../db/dialect.js';
import { VENUE_SUMMARY } from '../venues/venues.js';

const columns = (prefix, names) =>
  Object.fromEntries(names.map(name => [name, sql.ref(prefix + name)]));

const matchJson = db => {
  const { object, boolean, array, emptyArray } = jsonBuilders(db);
  const venue = table => object(columns(`${table}.`, VENUE_SUMMARY));
  const player = table =>
    object({
      id: sql.ref(`${table}.id`),
      display_name: sql`coalesce(${sql.ref(`${table}.display_name`)}, ${sql.lit(DELETED_PLAYER)})`,
      deleted: boolean(sql.ref(`${table}.deleted`)),
    });

  const correction = object({
    ...columns('c.', ['id', 'match_id', 'proposed_by', ...RESULT_FIELDS]),
    ...columns('c.', ['note', 'state', 'created_at']),
    venue: venue('proposed'),
    previous: object({ ...columns('c.previous_', RESULT_FIELDS), venue: venue('previous') }),
  });
  const corrections = db
    .selectFrom('corrections as c')
    .leftJoin('venues as proposed', 'proposed.id', 'c.venue_id')
    .leftJoin('venues as previous', 'previous.id', 'c.previous_venue_id')
    .select(array(correction, sql.ref('c.position')).as('list'))
    .whereRef('c.match_id', '=', 'm.id');
  const isCorrected = sql`exists (select 1 from corrections where match_id = m.id)`;

  return object({
    ...columns('m.', ['id', 'recorder_id', ...ENTRY_FIELDS]),
    ...columns('m.', ['status', 'version', 'created_at', 'updated_at']),
    declined: boolean(sql.ref('m.declined')),
    recorder: player('recorder'),
    opponent: sql`case when m.opponent_id is not null then ${player('opponent')} end`,
    venue: venue('venue'),
    // Most matches have none, and setting up the sorted list is the dearest part of a row.
    corrections: sql`case when ${isCorrected} then ${corrections} else ${emptyArray} end`,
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
