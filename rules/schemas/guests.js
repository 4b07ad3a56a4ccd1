import { object } from 'yup';

import * as fields from '../fields.js';

export const MAX_LINKED_AT_ONCE = 1000;

export const guestSchema = object({ guest_name: fields.personName('Name') });

export const linkSchema = object({
  opponent_id: fields.id('Choose a player.'),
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
