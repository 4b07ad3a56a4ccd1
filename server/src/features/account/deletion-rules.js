// What deleting an account does to each table, in the order in which it happens. A test fails when
// the schema has a table that is not listed here.

import { sql } from 'kysely';

import { timestamp } from '../../db/values.js';
import { selectBlockersOf } from '../../players/blocks.js';
import { announceProfiles } from '../../players/news.js';
import { eraseLinks } from '../guests/links.js';
import { eraseImports } from '../imports/past-imports.js';
import { announceMatchesOf, playedBy } from '../matches/sides.js';
import { indexPlayerName } from '../profile/search.js';
import { clearAttempts } from './attempts.js';

const holdsNoPlayer = async () => {};

const erase = (table, column) => (trx, account) =>
  trx.deleteFrom(table).where(column, '=', account.id).execute();

const disown = (table, column) => (trx, account) =>
  trx
    .updateTable(table)
    .set({ [column]: null })
    .where(column, '=', account.id)
    .execute();

const isBlockOf = playerId => sql`(blocker_id = ${playerId} or blocked_id = ${playerId})`;

/** True for a match in which the player's rival has deleted their account. */
export const hasDeletedRival = playerId => sql`(
  select deleted from profiles
  where profiles.id = case when recorder_id = ${playerId} then opponent_id else recorder_id end
) = 1`;

/** True for a correction on which the player wrote a note. Only a match's opponent can. */
export const hasNoteBy = playerId =>
  sql`note is not null and match_id in (select id from matches where opponent_id = ${playerId})`;

export const DELETION_RULES = {
  // Notes are erased, and open corrections close, since nobody is left to agree.
  corrections: async (trx, { id }) => {
    await trx.updateTable('corrections').set({ note: null }).where(hasNoteBy(id)).execute();
    const disputed = trx
      .selectFrom('matches')
      .select('id')
      .where(playedBy(id))
      .where('status', '=', 'disputed');
    await trx
      .updateTable('corrections')
      .set({ state: 'rejected', closed_by: 'deletion' })
      .where('match_id', 'in', disputed)
      .where('state', '=', 'open')
      .execute();
  },

  alerts: erase('alerts', 'user_id'),

  // Erased where no living player is left. The rest stay, and reach the survivors' phones anew.
  matches: async (trx, { id }) => {
    await trx
      .deleteFrom('matches')
      .where(playedBy(id))
      .where(sql`(opponent_id is null or ${hasDeletedRival(id)})`)
      .execute();
    await trx
      .updateTable('matches')
      .set({ status: 'pending', version: sql`version + 1`, updated_at: timestamp() })
      .where(playedBy(id))
      .where('status', '=', 'disputed')
      .execute();
    await announceMatchesOf(trx, id);
  },

  imports: eraseImports,
  removals: erase('removals', 'player_id'),
  deleted_matches: disown('deleted_matches', 'recorder_id'),
  venues: disown('venues', 'created_by'),

  // The guest's name in these would say who the deleted player was.
  invitations: (trx, { id }) =>
    trx
      .deleteFrom('invitations')
      .where(eb => eb.or({ sender_id: id, accepted_by: id }))
      .execute(),
  linked_matches: eraseLinks,

  feedback: erase('feedback', 'user_id'),
  // A blocker's phones hold the player's name, until they are told to fetch their list again.
  blocks: async (trx, { id }) => {
    await announceProfiles(trx, selectBlockersOf(trx, id));
    await trx.deleteFrom('blocks').where(isBlockOf(id)).execute();
  },
  reset_codes: erase('reset_codes', 'player_id'),
  address_codes: async (trx, { id }) => {
    const codes = trx.deleteFrom('address_codes').where('player_id', '=', id).returning('email');
    for (const { email } of await codes.execute())
      await clearAttempts(trx, email, ['newAddressMail']);
  },
  mail_queue: erase('mail_queue', 'player_id'),
  reminders: erase('reminders', 'player_id'),
  attempts: (trx, { email }) => clearAttempts(trx, email),

  // Tied to nobody, they tell the player's other phones to wipe themselves.
  tokens: disown('tokens', 'player_id'),

  accounts: erase('accounts', 'id'),

  player_fragments: (trx, { id }) => indexPlayerName(trx, id, null),

  profiles: (trx, { id }) =>
    trx
      .updateTable('profiles')
      .set({
        deleted: 1,
        seq: 0,
        revision: 0,
        display_name: null,
        name_key: null,
        visibility: null,
        country: null,
        region: null,
        home_venue_id: null,
        created_at: null,
      })
      .where('id', '=', id)
      .execute(),

  // Holds the id until erasures.js has dealt with what lies outside the tables.
  pending_erasures: (trx, { id }) =>
    trx.insertInto('pending_erasures').values({ player_id: id }).execute(),

  venue_fragments: holdsNoPlayer,
  activity: holdsNoPlayer,
  backups: holdsNoPlayer,
  epoch: holdsNoPlayer,
  write_probes: holdsNoPlayer,
  // Results alone, which stay or go with their match.
  edits: holdsNoPlayer,
};

export const applyDeletionRules = async (trx, account) => {
  for (const applyRule of Object.values(DELETION_RULES)) await applyRule(trx, account);
};
