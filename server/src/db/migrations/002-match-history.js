import { sql } from 'kysely';

import { isSqlite } from '../dialect.js';

const statements = text => [
  // `corrections_before` places an edit among the corrections, which clocks cannot be trusted to do.
  `create table edits (
    match_id ${text} not null references matches on delete cascade,
    position integer not null,
    corrections_before integer not null,
    venue_id ${text} not null references venues,
    played_on ${text} not null,
    recorder_games integer not null,
    opponent_games integer not null,
    previous_venue_id ${text} not null references venues,
    previous_played_on ${text} not null,
    previous_recorder_games integer not null,
    previous_opponent_games integer not null,
    created_at ${text} not null,
    primary key (match_id, position)
  )`,

  // Of the corrections closed so far, only the reviewed ones are known to have been so.
  `alter table corrections add column closed_by ${text}`,
  `update corrections set closed_by = 'review' where reviewed = 1`,
  'alter table corrections drop column reviewed',

  // The recorder has chosen to keep a match that the opponent declined.
  'alter table matches add column kept integer not null default 0',
  // As JSON, the ids of the twins that a player has said are other matches.
  `alter table matches add column distinct_from ${text} not null default '[]'`,
  // Finds a match's twins, and counts what one player has left another to answer.
  `create index matches_by_pair on matches (recorder_id, opponent_id, status, declined, played_on)
    where opponent_id is not null`,

  // The name when the block was made, since a private player's renames are not the blocker's to see.
  `alter table blocks add column blocked_name ${text} not null default ''`,
  `update blocks set blocked_name =
    coalesce((select display_name from profiles where profiles.id = blocked_id), '')`,
];

export const up = async db => {
  const text = isSqlite(db) ? 'text' : 'text collate "C"';
  for (const statement of statements(text)) await sql.raw(statement).execute(db);
};
