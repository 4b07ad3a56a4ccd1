// Handing a guest's matches to a player, and taking them back. Each takes the same few statements
// for any number of matches.

import { sql } from 'kysely';

import { guestKey } from '../../../../rules/guests.js';
import { roleOf } from '../../../../rules/matches.js';
import { isAmong } from '../../db/id-lists.js';
import { prepared } from '../../db/prepared.js';
import { timestamp } from '../../db/values.js';
import { Refusal } from '../../http/refusal.js';
import { seqOf, withPlayersLocked } from '../../players/locks.js';
import { raiseAlerts, removeAlertsOfMatches } from '../inbox/alerts.js';
import { noSuchMatch, requireNameable } from '../matches/guards.js';
import { removeSteps } from '../matches/steps.js';
import { announceRemovals } from '../matches/store.js';
import { roomForResults, tooManyUnanswered } from '../matches/unanswered.js';
import { findGuest } from './guests.js';
import { storeLinks, takeUndoable } from './links.js';
import { listOpenInvitations, revokeInvitations } from './open-invitations.js';

const findOpponents = prepared((db, $) =>
  db
    .selectFrom('matches')
    .select(['id', 'recorder_id', 'opponent_id', 'guest_name'])
    .where(isAmong(db, 'id', $.ids)),
);

const updateOpponents = prepared((db, $) =>
  db
    .updateTable('matches')
    .set({
      opponent_id: $.playerId,
      guest_name: $.name,
      status: 'pending',
      declined: 0,
      kept: 0,
      distinct_from: '[]',
      version: sql`version + 1`,
      recorder_seq: $.recorderSeq,
      opponent_seq: $.opponentSeq,
      updated_at: $.now,
    })
    .where(isAmong(db, 'id', $.ids)),
);

/** Starts each match afresh against a player or a guest, as an edit of its opponent would. */
const replaceOpponents = async (change, ids, { playerId, name }) => {
  await removeSteps(change.trx, ids);
  await updateOpponents(change.trx, {
    playerId,
    name,
    ids: JSON.stringify(ids),
    recorderSeq: seqOf(change, change.actorId),
    opponentSeq: seqOf(change, playerId),
    now: timestamp(),
  });
};

/** Gives guest matches of the change's actor to a player, who is asked to confirm each. */
export const handOver = async (change, ids, { playerId, invited }) => {
  await storeLinks(change, ids, { playerId, invited });
  await replaceOpponents(change, ids, { playerId });
  await raiseAlerts(change, playerId, ids, 'new_result');
};

/** Left open, an invitation would serve whichever guest next bears the name. */
const revokeIfNoneLeft = async ({ trx, actorId }, names) => {
  const keys = new Set([...new Set(names)].map(guestKey));
  for (const { guest_name: name } of await listOpenInvitations(trx, actorId)) {
    const isSpent = keys.has(guestKey(name)) && !(await findGuest(trx, actorId, name));
    if (isSpent) await revokeInvitations(trx, actorId, name);
  }
};

const link = async (change, matches, playerId) => {
  await handOver(
    change,
    matches.map(match => match.id),
    { playerId },
  );
  await revokeIfNoneLeft(
    change,
    matches.map(match => match.guest_name),
  );
};

/** Runs `work(change, matches)`, with a match for each distinct id: only `{ id }` if there is none. */
const withMatchesLocked = (db, actorId, { opponent_id, match_ids }, work) =>
  withPlayersLocked(
    db,
    actorId,
    () => [opponent_id],
    async change => {
      const rows = await findOpponents(change.trx, { ids: JSON.stringify(match_ids) });
      const stored = new Map(rows.map(row => [row.id, row]));
      return work(
        change,
        [...new Set(match_ids)].map(id => stored.get(id) ?? { id }),
      );
    },
  );

/** Links matches against any guests: all of them, or none. */
export const linkMatches = (db, actorId, request, settings) =>
  withMatchesLocked(db, actorId, request, async (change, matches) => {
    const playerId = request.opponent_id;
    for (const match of matches) {
      if (!roleOf(match, actorId)) throw noSuchMatch();
      if (match.recorder_id !== actorId) throw new Refusal('wrong_role');
      if (match.opponent_id && match.opponent_id !== playerId) throw new Refusal('stale_version');
    }

    const unlinked = matches.filter(match => match.guest_name);
    if (unlinked.length > 0) {
      await requireNameable(change, playerId);
      const room = await roomForResults(change.trx, actorId, playerId, settings);
      if (unlinked.length > room) throw tooManyUnanswered();
      await link(change, unlinked, playerId);
    }
    return { linked: matches.length };
  });

/**
 * Links those of the matches that are still against one guest, in the order given, as far as the
 * player has room. An id that the actor has not recorded is taken for a match still to be sent.
 */
export const linkGuest = (db, actorId, request, settings) =>
  withMatchesLocked(db, actorId, request, async (change, matches) => {
    const { guest_name: name, opponent_id: playerId } = request;
    const key = guestKey(name);
    const own = matches.filter(match => match.recorder_id === actorId);
    const unlinked = own.filter(match => match.guest_name && guestKey(match.guest_name) === key);
    const linkedBefore = own.filter(match => match.opponent_id === playerId).length;
    if (linkedBefore > 0 && unlinked.length === 0) return { linked: linkedBefore, remaining: 0 };

    await requireNameable(change, playerId);
    const part = unlinked.slice(0, await roomForResults(change.trx, actorId, playerId, settings));
    await link(change, part, playerId);
    const unsent = matches.filter(match => match.recorder_id !== actorId);
    await storeLinks(
      change,
      unsent.map(match => match.id),
      { playerId, name },
    );
    return { linked: linkedBefore + part.length, remaining: unlinked.length - part.length };
  });

/** Takes back the matches that went from a guest to a player, but for those that are approved. */
export const unlinkGuest = (db, actorId, { guest_name: name, opponent_id: playerId }) =>
  withPlayersLocked(
    db,
    actorId,
    () => [playerId],
    async change => {
      const ids = await takeUndoable(change, playerId, name);
      await removeAlertsOfMatches(change.trx, ids);
      await replaceOpponents(change, ids, { name });
      await announceRemovals(change, playerId, ids);
      return { unlinked: ids.length };
    },
  );
