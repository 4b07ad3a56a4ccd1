import { randomBytes } from 'node:crypto';

import { guestKey } from '../../../../rules/guests.js';
import { DAY, digest, timestamp } from '../../db/values.js';
import { invalid, Refusal } from '../../http/refusal.js';
import { hasBlocked } from '../../players/blocks.js';
import { withAccountLocked, withPlayersLocked } from '../../players/locks.js';
import { roomForResults } from '../matches/unanswered.js';
import { findGuest, matchIdsOf } from './guests.js';
import { handOver } from './linking.js';
import { revokeInvitations } from './open-invitations.js';

const LIFETIME = 30 * DAY;

/** One answer for the used, the revoked, the expired and the unknown. */
const deadLink = () => new Refusal('not_found', { message: 'This invitation no longer works.' });

const findInvitation = (db, token) =>
  db
    .selectFrom('invitations')
    .innerJoin('profiles', 'profiles.id', 'sender_id')
    .select([
      'hash',
      'sender_id',
      'display_name',
      'guest_name',
      'accepted_by',
      'linked',
      'remaining',
    ])
    .where('hash', '=', digest(token))
    .where('expires_at', '>', timestamp())
    .executeTakeFirst();

/** The guest of an invitation that can still be accepted. */
const requireInvited = async (db, invitation) => {
  const isOpen = invitation && !invitation.accepted_by;
  const guest = isOpen && (await findGuest(db, invitation.sender_id, invitation.guest_name));
  if (!guest) throw deadLink();
  return guest;
};

export const createInvitation = (db, senderId, name) =>
  withAccountLocked(db, senderId, async trx => {
    const guest = await findGuest(trx, senderId, name);
    if (!guest) throw invalid('guest_name', 'You have no match against a guest of that name.');
    // Hex, since a messaging app may read a closing _ or - as no part of the link.
    const token = randomBytes(32).toString('hex');
    const expires_at = timestamp(LIFETIME);
    await trx
      .insertInto('invitations')
      .values({
        hash: digest(token),
        sender_id: senderId,
        guest_name: guest.spellings.includes(name) ? name : guest.spellings[0],
        guest_key: guestKey(name),
        created_at: timestamp(),
        expires_at,
      })
      .execute();
    return { token, expires_at };
  });

/** All that the holder of a link may know before accepting it. */
export const previewInvitation = async (db, token) => {
  const invitation = await findInvitation(db, token);
  const { count } = await requireInvited(db, invitation);
  return { inviter: invitation.display_name, guest_name: invitation.guest_name, matches: count };
};

const requireAcceptable = async ({ trx, actorId, players }, senderId) => {
  const unavailable = message => new Refusal('opponent_unavailable', { message });
  if (senderId === actorId) {
    throw invalid('token', 'This is your own invitation. Send its link to your opponent.');
  }
  if (players.get(actorId).visibility === 'private') {
    throw unavailable('Your profile is private, so nobody can name you as their opponent.');
  }
  if (await hasBlocked(trx, actorId, senderId)) {
    throw unavailable('You have blocked this player. Unblock them in Settings first.');
  }
  if (await hasBlocked(trx, senderId, actorId)) {
    throw unavailable('This invitation cannot be accepted from your account.');
  }
};

/** Links the guest's matches to the actor: the latest ones, if there is no room for all. */
export const acceptInvitation = (db, actorId, { token }, settings) =>
  withPlayersLocked(
    db,
    actorId,
    async trx => [(await findInvitation(trx, token))?.sender_id],
    async change => {
      const { trx } = change;
      const invitation = await findInvitation(trx, token);
      const senderId = invitation?.sender_id;
      const replyOf = ({ linked, remaining }) => ({ linked, remaining, inviter_id: senderId });
      if (invitation?.accepted_by === actorId) return replyOf(invitation);

      const guest = await requireInvited(trx, invitation);
      await requireAcceptable(change, senderId);
      const room = await roomForResults(trx, senderId, actorId, settings);
      if (room === 0) {
        const message = 'First answer some of the results that this player has already sent you.';
        throw new Refusal('too_many_unanswered', { message });
      }

      const ids = (await matchIdsOf(trx, guest)).slice(0, room);
      await handOver({ ...change, actorId: senderId }, ids, { playerId: actorId, invited: true });
      const outcome = { linked: ids.length, remaining: guest.count - ids.length };
      await trx
        .updateTable('invitations')
        .set({ accepted_by: actorId, ...outcome })
        .where('hash', '=', invitation.hash)
        .execute();
      await revokeInvitations(trx, senderId, invitation.guest_name);
      return replyOf(outcome);
    },
  );

/** Those that the player sent or accepted, for their export. */
export const invitationsOf = (db, playerId) =>
  db
    .selectFrom('invitations')
    .select(['sender_id', 'guest_name', 'accepted_by', 'created_at', 'expires_at'])
    .where(eb => eb.or({ sender_id: playerId, accepted_by: playerId }))
    .orderBy('created_at')
    .execute();

export const removeExpiredInvitations = db =>
  db.deleteFrom('invitations').where('expires_at', '<=', timestamp()).execute();
