import { invalid, Refusal } from '../../http/refusal.js';
import { hasBlocked, insertBlock, removeBlock } from '../../players/blocks.js';
import { withAccountLocked, withPlayersLocked } from '../../players/locks.js';
import { announceProfiles } from '../../players/news.js';
import { declineAllFrom } from '../matches/declining.js';
import { rivalIdsOf } from '../matches/sides.js';

// The list of blocks shows names, so a private stranger cannot be put on it.
const isKnownToActor = async ({ trx, actorId, players }, playerId) => {
  const visibility = players.get(playerId)?.visibility;
  if (visibility !== 'private') return Boolean(visibility);
  return (
    (await hasBlocked(trx, actorId, playerId)) ||
    (await rivalIdsOf(trx, actorId)).includes(playerId)
  );
};

export const blockPlayer = (db, actorId, playerId, { declinePending }) =>
  withPlayersLocked(
    db,
    actorId,
    () => [playerId],
    async change => {
      if (playerId === actorId) throw invalid('player_id', 'You cannot block yourself.');
      if (!(await isKnownToActor(change, playerId))) {
        throw new Refusal('not_found', { message: 'This player is no longer available.' });
      }
      await insertBlock(change.trx, actorId, playerId);
      await announceProfiles(change.trx, [actorId]);
      if (declinePending) await declineAllFrom(change, playerId);
    },
  );

export const unblockPlayer = (db, actorId, playerId) =>
  withAccountLocked(db, actorId, async trx => {
    await removeBlock(trx, actorId, playerId);
    await announceProfiles(trx, [actorId]);
  });
