import { object } from 'yup';

import * as fields from '../fields.js';

export const MAX_LINKED_AT_ONCE = 1000;

export const GUEST_EXISTS_MESSAGE = 'You already have a guest of that name.';

const playerId = fields.id('Choose a player.');

export const guestSchema = object({ guest_name: fields.personName('Name') });

export const renameSchema = guestSchema.shape({
  new_name: fields.personName('Name'),
  merge: fields.flag('Merge'),
});

export const linkSchema = object({
  opponent_id: playerId,
  match_ids: fields.field(
    ids =>
      !(
        Array.isArray(ids) &&
        ids[0] &&
        ids.length <= MAX_LINKED_AT_ONCE &&
        ids.every(fields.isId)
      ) && `Send from 1 to ${MAX_LINKED_AT_ONCE} match ids.`,
  ),
});

export const guestLinkSchema = guestSchema.concat(linkSchema);

export const unlinkSchema = guestSchema.shape({ opponent_id: playerId });

export const tokenSchema = object({
  token: fields.field(token => typeof token !== 'string' && "Send the invitation's token."),
});
