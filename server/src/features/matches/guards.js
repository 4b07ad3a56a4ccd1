import { sql } from 'kysely';

import { MAX_UNANSWERED, obstacleTo } from '../../../../rules/actions.js';
import { roleOf } from '../../../../rules/matches.js';
import { preparedRow } from '../../db/prepared.js';
import { invalid, Refusal } from '../../http/refusal.js';
import { hasBlocked, selectBlock } from '../../players/blocks.js';
import { withPlayersLocked } from '../../players/locks.js';
import { findMatch, findMatchPlayers } from './store.js';
import { selectUnansweredCount, tooManyUnanswered } from './unanswered.js';

export const noSuchMatch = () =>
  new Refusal('not_found', { message: 'This match is no longer available.' });

const opponentUnavailable = () => new Refusal('opponent_unavailable', { field: 'opponent_id' });

/** The match, for one of its two players. To anyone else it does not exist. */
export const requireMatch = async (db, matchId, playerId) => {
  const match = await findMatch(db, matchId);
  if (!match || !roleOf(match, playerId)) throw noSuchMatch();
  return match;
};

/** The ids of the players to lock for an action on a match. An outsider locks nobody. */
export const playerIdsOf = async (db, matchId, actorId) => {
  const match = await findMatchPlayers(db, matchId);
  return match && roleOf(match, actorId) ? [match.recorder_id, match.opponent_id] : [];
};

/**
 * Runs `work(change, match)` with the match's players locked, and `newcomerId` too if given.
 * Returns the match as it then stands.
 */
export const actOnMatch = (db, { actorId, matchId, newcomerId }, work) =>
  withPlayersLocked(
    db,
    actorId,
    async trx => [...(await playerIdsOf(trx, matchId, actorId)), newcomerId],
    async change => {
      await work(change, await requireMatch(change.trx, matchId, actorId));
      return findMatch(change.trx, matchId);
    },
  );

/** The part of `requireAllowed` that comes before a repeat is recognised. */
export const requireRole = (action, match, actorId) => {
  if (obstacleTo(action, match, actorId) === 'wrong_role') throw new Refusal('wrong_role');
};

export const requireAllowed = (action, match, actorId) => {
  const obstacle = obstacleTo(action, match, actorId);
  if (obstacle) throw obstacle === 'outsider' ? noSuchMatch() : new Refusal(obstacle);
};

export const requireVersion = (match, version) => {
  if (match.version !== version) throw new Refusal('stale_version');
};

export const requireNotBlockedBy = async ({ trx, actorId }, playerId) => {
  if (playerId && (await hasBlocked(trx, playerId, actorId))) throw opponentUnavailable();
};

const requireFindable = ({ actorId, players }, opponentId) => {
  if (opponentId === actorId) throw invalid('opponent_id', 'You cannot play yourself.');
  const visibility = players.get(opponentId)?.visibility;
  if (!visibility || visibility === 'private') throw opponentUnavailable();
};

/** One answer for the private, the deleted, the blocking and the unknown, so that none shows. */
export const requireNameable = async (change, opponentId) => {
  requireFindable(change, opponentId);
  await requireNotBlockedBy(change, opponentId);
};

/** Selects what `requireStanding` judges. */
export const selectStanding = (db, actorId, opponentId) =>
  selectUnansweredCount(db, actorId, opponentId).select(
    sql`exists ${selectBlock(db, opponentId, actorId)}`.as('blocked'),
  );

const findStanding = preparedRow((db, $) => selectStanding(db, $.actorId, $.opponentId));

/** What `requireNameable` asks, and room for one more result where `rateLimits` holds. */
export const requireStanding = (change, opponentId, standing, { rateLimits } = {}) => {
  requireFindable(change, opponentId);
  if (standing.blocked) throw opponentUnavailable();
  if (rateLimits && standing.unanswered >= MAX_UNANSWERED) throw tooManyUnanswered();
};

export const requireAskable = async (change, opponentId, settings) => {
  const standing = await findStanding(change.trx, { actorId: change.actorId, opponentId });
  requireStanding(change, opponentId, standing, settings);
};
