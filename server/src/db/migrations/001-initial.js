// A released migration never changes: add another, with the next number.

import { randomBytes } from 'node:crypto';

import { sql } from 'kysely';

import { isSqlite } from '../dialect.js';

const schema = text => [
  `create table epoch (value ${text} primary key)`,

  // One row from sign-up on, for ever. It has no name before the profile is set up, and nothing but
  // its id once deleted. `seq` counts the changes to the player's matches.
  `create table profiles (
    id ${text} primary key,
    seq integer not null default 0,
    deleted integer not null default 0,
    display_name ${text},
    name_key ${text},
    visibility ${text} check (visibility in ('private', 'opponents', 'public')),
    country ${text},
    region ${text},
    home_venue_id ${text},
    created_at ${text}
  )`,

  `create table accounts (
    id ${text} primary key references profiles,
    email ${text} not null unique,
    password_hash ${text} not null,
    created_at ${text} not null
  )`,

  // A token with no player belonged to a deleted account.
  `create table tokens (
    hash ${text} primary key,
    player_id ${text} references profiles,
    used_at ${text} not null
  )`,
  'create index tokens_by_player on tokens (player_id)',
  'create index tokens_by_age on tokens (used_at)',

  `create table reset_codes (
    player_id ${text} not null references profiles,
    hash ${text} not null,
    tries integer not null default 0,
    expires_at ${text} not null,
    primary key (player_id, hash)
  )`,

  // Both keys are digests, or empty where the limit does not depend on them.
  `create table attempts (
    email_key ${text} not null,
    network_key ${text} not null,
    kind ${text} not null,
    count integer not null,
    expires_at ${text} not null,
    primary key (email_key, network_key, kind)
  )`,

  // Deleted accounts whose traces outside the tables have yet to be dealt with.
  `create table pending_erasures (player_id ${text} primary key references profiles)`,

  // x, y and z are whole metres from the Earth's centre.
  `create table venues (
    id ${text} primary key,
    name ${text} not null,
    city ${text} not null,
    country ${text} not null,
    name_key ${text} not null,
    city_key ${text} not null,
    lat double precision,
    lng double precision,
    x double precision,
    y double precision,
    z double precision,
    created_by ${text} references profiles,
    created_at ${text} not null
  )`,
  'create index venues_by_name on venues (name_key, id)',
  'create index venues_by_position on venues (z, x, y) where z is not null',
  'create index venues_unplaced on venues (name_key, id) where z is null',
  'create index venues_by_creator on venues (created_by)',

  // Each side's `seq` is that player's own at the match's last change.
  `create table matches (
    id ${text} primary key,
    recorder_id ${text} not null references profiles,
    opponent_id ${text} references profiles,
    guest_name ${text},
    venue_id ${text} not null references venues,
    played_on ${text} not null,
    recorder_games integer not null,
    opponent_games integer not null,
    status ${text} not null check (status in ('pending', 'disputed', 'approved')),
    declined integer not null,
    version integer not null,
    recorder_seq integer not null,
    opponent_seq integer not null,
    created_at ${text} not null,
    updated_at ${text} not null,
    check ((opponent_id is null) <> (guest_name is null)),
    check (opponent_id <> recorder_id)
  )`,
  'create index matches_by_recorder on matches (recorder_id, played_on, created_at, id)',
  'create index matches_by_opponent on matches (opponent_id, played_on, created_at, id)',
  'create index matches_by_recorder_seq on matches (recorder_id, recorder_seq)',
  'create index matches_by_opponent_seq on matches (opponent_id, opponent_seq)',

  // `reviewed` tells the recorder's own verdict from a correction that something else closed.
  `create table corrections (
    id ${text} primary key,
    match_id ${text} not null references matches on delete cascade,
    position integer not null,
    proposed_by ${text} not null references profiles,
    venue_id ${text} not null references venues,
    played_on ${text} not null,
    recorder_games integer not null,
    opponent_games integer not null,
    previous_venue_id ${text} not null references venues,
    previous_played_on ${text} not null,
    previous_recorder_games integer not null,
    previous_opponent_games integer not null,
    note ${text},
    state ${text} not null check (state in ('open', 'accepted', 'rejected')),
    reviewed integer not null default 0,
    created_at ${text} not null,
    unique (match_id, position)
  )`,
  `create unique index corrections_one_open on corrections (match_id) where state = 'open'`,

  // A match that left a player's history, for their feed.
  `create table removals (
    player_id ${text} not null references profiles,
    seq integer not null,
    match_id ${text} not null,
    primary key (player_id, seq, match_id)
  )`,

  `create table deleted_matches (id ${text} primary key, recorder_id ${text} references profiles)`,
  'create index deleted_matches_by_recorder on deleted_matches (recorder_id)',

  `create table alerts (
    id ${text} primary key,
    user_id ${text} not null references profiles,
    seq integer not null,
    match_id ${text} not null references matches on delete cascade,
    kind ${text} not null check (kind in ('new_result', 'correction', 'approved', 'rejected')),
    read integer not null default 0,
    created_at ${text} not null
  )`,
  'create index alerts_by_user on alerts (user_id, seq, id)',
  'create index alerts_unread on alerts (user_id) where read = 0',
  'create index alerts_by_match on alerts (match_id, user_id)',

  `create table blocks (
    blocker_id ${text} not null references profiles,
    blocked_id ${text} not null references profiles,
    primary key (blocker_id, blocked_id)
  )`,
  'create index blocks_by_blocked on blocks (blocked_id)',

  `create table feedback (
    id ${text} primary key,
    user_id ${text} not null references profiles,
    category ${text} not null,
    message ${text} not null,
    created_at ${text} not null
  )`,
  'create index feedback_by_user on feedback (user_id)',

  `create table activity (
    period ${text} not null,
    country ${text} not null,
    matches integer not null,
    primary key (period, country)
  )`,
];

export const up = async db => {
  // Text sorts by its bytes on both databases, whatever the PostgreSQL cluster's locale.
  const text = isSqlite(db) ? 'text' : 'text collate "C"';
  for (const statement of schema(text)) await sql.raw(statement).execute(db);
  await db
    .insertInto('epoch')
    .values({ value: randomBytes(6).toString('hex') })
    .execute();
};
