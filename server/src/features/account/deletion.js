import { sql } from 'kysely';

import { selectBlockersOf } from '../../players/blocks.js';
import { withPlayersLocked } from '../../players/locks.js';
import { playedBy, rivalIdsOf } from '../matches/sides.js';
import { requireAccount } from './accounts.js';
import { applyDeletionRules, hasDeletedRival, hasNoteBy } from './deletion-rules.js';

const summaryOf = async (db, playerId) => {
  const count = async (table, ...conditions) => {
    const query = db.selectFrom(table).select(db.fn.countAll().as('count'));
    return (await query.where(eb => eb.and(conditions)).executeTakeFirst()).count;
  };
  const isPlayer = column => sql`${sql.ref(column)} = ${playerId}`;

  const { email } = await requireAccount(db, playerId);
  const guest = await count('matches', isPlayer('recorder_id'), sql`guest_name is not null`);
  const orphaned = await count('matches', playedBy(playerId), hasDeletedRival(playerId));
  return {
    id: playerId,
    email,
    erased: {
      guest_matches: guest,
      orphaned_matches: orphaned,
      alerts: await count('alerts', isPlayer('user_id')),
      feedback: await count('feedback', isPlayer('user_id')),
      // Blocks against the player are erased too, but counting them would give them away.
      blocks: await count('blocks', isPlayer('blocker_id')),
      notes: await count('corrections', hasNoteBy(playerId)),
    },
    kept: {
      matches: (await count('matches', playedBy(playerId))) - guest - orphaned,
      venues: await count('venues', isPlayer('created_by'), sql`listed = 1`),
    },
  };
};

/** The player's account, with counts of what deleting it would erase and keep. */
export const previewDeletion = (db, playerId) => db.longRead(lane => summaryOf(lane, playerId));

const findAffected = async (db, playerId) => [
  ...(await rivalIdsOf(db, playerId)),
  ...(await selectBlockersOf(db, playerId).execute()).map(row => row.blocker_id),
];

/**
 * Deletes an account in one transaction, then erases its traces outside the tables. The account is
 * gone even if that second step fails, so such a failure is logged and left to housekeeping.
 */
export const deleteAccount = async ({ db, eraser, log }, playerId) => {
  await db.longWrite(lane =>
    withPlayersLocked(
      lane,
      playerId,
      trx => findAffected(trx, playerId),
      async ({ trx }) => applyDeletionRules(trx, await requireAccount(trx, playerId)),
    ),
  );
  await eraser.finish().catch(error => log('erasing deleted accounts failed', error));
};
