import { sql } from 'kysely';

import { guestKey } from '../../../../rules/guests.js';
import { GUEST_EXISTS_MESSAGE } from '../../../../rules/schemas/guests.js';
import { timestamp } from '../../db/values.js';
import { invalid } from '../../http/refusal.js';
import { seqOf, withPlayersLocked } from '../../players/locks.js';
import { findGuest, isAgainst } from './guests.js';
import { moveInvitations, revokeInvitations } from './open-invitations.js';

/**
 * Returns how many `matches` then bear the new name. Taking another guest's name makes one
 * guest of the two, which has to be asked for with `merge`.
 */
export const renameGuest = (db, actorId, { guest_name: name, new_name: newName, merge }) =>
  withPlayersLocked(
    db,
    actorId,
    () => [],
    async change => {
      const { trx } = change;
      const guest = await findGuest(trx, actorId, name);
      const isRespelt = guestKey(name) === guestKey(newName);
      const others = isRespelt ? 0 : ((await findGuest(trx, actorId, newName))?.count ?? 0);
      if (!guest) return { matches: others };
      if (others > 0 && !merge) throw invalid('new_name', GUEST_EXISTS_MESSAGE);

      await trx
        .updateTable('matches')
        .set({
          guest_name: newName,
          version: sql`version + 1`,
          recorder_seq: seqOf(change, actorId),
          updated_at: timestamp(),
        })
        .where(isAgainst(guest))
        .where('guest_name', '!=', newName)
        .execute();
      // A link for an earlier guest of the new name must not open this one's matches.
      if (!isRespelt && others === 0) await revokeInvitations(trx, actorId, newName);
      await moveInvitations(trx, actorId, name, newName);
      return { matches: guest.count + others };
    },
  );
