// Writes much data straight into the database, as the routes would have left it.

import { randomBytes, randomUUID } from 'node:crypto';

import { CompiledQuery, sql } from 'kysely';

import { monthOf } from '../../../rules/dates.js';
import { DEFAULT_VISIBILITY } from '../../../rules/players.js';
import { isValidScore } from '../../../rules/score.js';
import { isSqlite } from '../../src/db/dialect.js';
import { DAY, digest, newId, timestamp } from '../../src/db/values.js';
import { hashPassword } from '../../src/features/account/passwords.js';
import { countMatch } from '../../src/features/community/activity.js';
import { nameColumns, playerIndex } from '../../src/features/profile/search.js';
import { venueIndex, venueRow } from '../../src/features/venues/venues.js';
import { seqOf, withPlayersLocked } from '../../src/players/locks.js';
import { PASSWORD } from './players.js';

const ROWS_PER_STATEMENT = 500;
const IDS_PER_STATEMENT = 25_000;
const CAREER_DAYS = 25 * 365;

const GAMES = [0, 1, 2, 3];
const SCORES = GAMES.flatMap(a => GAMES.map(b => [a, b])).filter(([a, b]) => isValidScore(a, b));

let hashing;
const sharedPasswordHash = () => (hashing ??= hashPassword(PASSWORD));

// Written as text, because the query builder would take longer over it than the database.
const insertAll = async (trx, table, rows) => {
  const columns = Object.keys(rows[0] ?? {});
  const mark = isSqlite(trx) ? () => '?' : index => `$${index + 1}`;
  const tuple = row => `(${columns.map((_, column) => mark(row * columns.length + column))})`;
  const tuples = rows.slice(0, ROWS_PER_STATEMENT).map((_, row) => tuple(row));

  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const batch = rows.slice(start, start + ROWS_PER_STATEMENT);
    const text = `insert into ${table} (${columns}) values ${tuples.slice(0, batch.length)}`;
    const values = [];
    for (const row of batch) for (const column of columns) values.push(row[column]);
    await trx.executeQuery(CompiledQuery.raw(text, values));
  }
};

const indexAll = async (trx, index, rows) => {
  for (let start = 0; start < rows.length; start += IDS_PER_STATEMENT) {
    const ids = rows.slice(start, start + IDS_PER_STATEMENT).map(({ id }) => id);
    await index.add(trx, sql`id in (${sql.join(ids)})`);
  }
};

/**
 * Makes signed-in players from `{ name, country?, visibility?, email? }`.
 * Returns `{ id, name, email, password, token }` for each, which `playerFor` turns into a client.
 */
export const seedPlayers = async (db, people) => {
  const [passwordHash, now] = [await sharedPasswordHash(), timestamp()];
  const players = people.map(person => ({
    id: randomUUID(),
    email: `${randomUUID()}@example.com`,
    password: PASSWORD,
    token: randomBytes(32).toString('base64url'),
    ...person,
  }));
  const rows = {
    profiles: ({ id, name, country = 'GB', visibility = DEFAULT_VISIBILITY }) => ({
      id,
      display_name: name,
      ...nameColumns(name),
      country,
      visibility,
      created_at: now,
    }),
    accounts: ({ id, email }) => ({ id, email, password_hash: passwordHash, created_at: now }),
    tokens: ({ id, token }) => ({ hash: digest(token), player_id: id, used_at: now }),
  };
  await db.transaction().execute(async trx => {
    for (const [table, rowOf] of Object.entries(rows)) {
      await insertAll(trx, table, players.map(rowOf));
    }
    await indexAll(trx, playerIndex, players);
  });
  return players;
};

/** Makes venues from `{ name, city, country, lat?, lng? }`, and returns them with their ids. */
export const seedVenues = async (db, venues) => {
  const rows = venues.map(venue => venueRow(venue, null));
  await db.transaction().execute(async trx => {
    await insertAll(trx, 'venues', rows);
    await indexAll(trx, venueIndex, rows);
  });
  return rows;
};

const alertsAbout = (change, match) => {
  const isApproved = match.status === 'approved';
  const alert = (playerId, kind) => ({
    id: newId(),
    user_id: playerId,
    seq: seqOf(change, playerId),
    match_id: match.id,
    kind,
    read: Number(isApproved),
    created_at: match.created_at,
  });
  if (!match.opponent_id) return [];
  const asked = alert(match.opponent_id, 'new_result');
  return isApproved ? [asked, alert(match.recorder_id, 'approved')] : [asked];
};

const countApproved = async ({ trx, players }, matches) => {
  const tally = new Map();
  for (const { recorder_id, played_on, status } of matches) {
    const key = `${players.get(recorder_id).country} ${monthOf(played_on)}`;
    if (status === 'approved') tally.set(key, (tally.get(key) ?? 0) + 1);
  }
  for (const [key, count] of tally) await countMatch(trx, ...key.split(' '), count);
};

/**
 * Stores matches, each `{ recorder_id, opponent_id or guest_name, venue_id, played_on,
 * recorder_games, opponent_games, status }` with a status of 'pending' or 'approved', along with
 * their alerts (unread while pending) and their share of the aggregate. Returns the stored rows.
 */
export const seedMatches = (db, entries) => {
  const playerIds = entries.flatMap(entry => [entry.recorder_id, entry.opponent_id]);
  return withPlayersLocked(
    db,
    playerIds[0],
    () => playerIds,
    async change => {
      const matches = entries.map((entry, index) => {
        const moment = timestamp(index - entries.length);
        return {
          id: randomUUID(),
          opponent_id: null,
          guest_name: null,
          ...entry,
          declined: 0,
          version: entry.status === 'approved' ? 2 : 1,
          recorder_seq: seqOf(change, entry.recorder_id),
          opponent_seq: seqOf(change, entry.opponent_id),
          created_at: moment,
          updated_at: moment,
        };
      });
      const alerts = matches.flatMap(match => alertsAbout(change, match));
      await insertAll(change.trx, 'matches', matches);
      await insertAll(change.trx, 'alerts', alerts);
      await countApproved(change, matches);
      return matches;
    },
  );
};

/** The day and score of match number `index` of `count`: all 14 scores, over at most 25 years. */
export const resultAt = (index, count) => {
  const daysAgo = 2 + Math.floor((count - 1 - index) * Math.min(3, CAREER_DAYS / count));
  const [recorder_games, opponent_games] = SCORES[index % SCORES.length];
  return { played_on: timestamp(-daysAgo * DAY).slice(0, 10), recorder_games, opponent_games };
};

/**
 * A career of `count` matches that ends two days ago, against each of `opponents` in turn and at
 * each of `venues`; all are objects with an `id`. The two sides take turns to record, but never on one
 * day, which would make twins. Every match is approved, except each 40th, which the player recorded.
 * Returns the stored rows.
 */
export const seedCareer = (db, { player, opponents, venues, count }) =>
  seedMatches(
    db,
    Array.from({ length: count }, (_, index) => {
      const rival = opponents[Math.floor(index / 2) % opponents.length];
      const result = resultAt(index, count);
      const isOwn = index % 2 === 0 || result.played_on === resultAt(index - 1, count).played_on;
      const [recorder, opponent] = isOwn ? [player, rival] : [rival, player];
      return {
        recorder_id: recorder.id,
        opponent_id: opponent.id,
        venue_id: venues[index % venues.length].id,
        ...result,
        status: index % 40 === 38 ? 'pending' : 'approved',
      };
    }),
  );
