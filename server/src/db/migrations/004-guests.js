import { sql } from 'kysely';

import { isSqlite } from '../dialect.js';

const schema = text => [
  `create index matches_by_guest on matches (
    recorder_id,
    (case when length(guest_name) = octet_length(guest_name) then lower(guest_name) else '' end),
    guest_name
  ) where guest_name is not null`,

  // One row for each link that was shared. An accepted one stays until it expires, to answer repeats.
  `create table invitations (
    hash ${text} primary key,
    sender_id ${text} not null references profiles,
    guest_name ${text} not null,
    guest_key ${text} not null,
    accepted_by ${text} references profiles,
    linked integer,
    remaining integer,
    created_at ${text} not null,
    expires_at ${text} not null
  )`,
  'create index invitations_by_sender on invitations (sender_id, guest_key)',
  'create index invitations_by_acceptor on invitations (accepted_by)',

  // Which guest a linked match was against, for undoing that. The match may have yet to arrive.
  `create table linked_matches (
    recorder_id ${text} not null references profiles,
    match_id ${text} not null,
    player_id ${text} not null references profiles,
    guest_name ${text} not null,
    invited integer not null,
    linked_at ${text} not null,
    primary key (recorder_id, match_id)
  )`,
  'create index linked_matches_by_player on linked_matches (player_id)',
];

export const up = async db => {
  const text = isSqlite(db) ? 'text' : 'text collate "C"';
  for (const statement of schema(text)) await sql.raw(statement).execute(db);
};
