// Sharing an invitation again makes another link. A guest's links are listed, moved and revoked as one.

import { guestKey } from '../../../../rules/guests.js';
import { timestamp } from '../../db/values.js';

const isOpenFor = (senderId, name) => eb =>
  eb.and({ sender_id: senderId, guest_key: guestKey(name) }).and('accepted_by', 'is', null);

export const listOpenInvitations = (db, senderId) =>
  db
    .selectFrom('invitations')
    .select([db.fn.max('guest_name').as('guest_name'), db.fn.max('expires_at').as('expires_at')])
    .where('sender_id', '=', senderId)
    .where('accepted_by', 'is', null)
    .where('expires_at', '>', timestamp())
    .groupBy('guest_key')
    .orderBy('guest_key')
    .execute();

export const moveInvitations = (trx, senderId, name, newName) =>
  trx
    .updateTable('invitations')
    .set({ guest_name: newName, guest_key: guestKey(newName) })
    .where(isOpenFor(senderId, name))
    .execute();

export const revokeInvitations = (trx, senderId, name) =>
  trx.deleteFrom('invitations').where(isOpenFor(senderId, name)).execute();
