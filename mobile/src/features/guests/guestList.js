import { createSelector } from '@reduxjs/toolkit';

import { guestKey } from '../../../../rules/guests';
import { selectOutbox } from '../../data/outbox/outboxSlice';
import { selectRivals } from '../../data/timeline/rivals';
import { selectHandovers } from './handoversSlice';

/** The player's guests by `guestKey`, each as `{ key, display_name, played, invitation }`. */
const selectGuestsByKey = createSelector([selectRivals, selectHandovers], (rivals, handovers) => {
  const invitations = new Map(handovers.invitations.map(each => [guestKey(each.guest_name), each]));
  const guests = new Map();
  for (const rival of rivals.filter(({ id }) => !id)) {
    const key = guestKey(rival.display_name);
    guests.set(key, { ...rival, invitation: invitations.get(key) });
  }
  return guests;
});

export const selectGuest = (state, name) => selectGuestsByKey(state).get(guestKey(name));

/** In the order of their names, which puts most misspellings side by side. */
export const selectGuests = createSelector([selectGuestsByKey], guests => {
  const { compare } = new Intl.Collator();
  return [...guests.values()].sort((a, b) => compare(a.display_name, b.display_name));
});

/** The matches of a link that are still in the outbox. */
export const unsentOfLink = (outbox, { guest_name, player_id }) =>
  outbox.filter(
    ({ body, linkedFrom }) =>
      linkedFrom && body.opponent_id === player_id && guestKey(linkedFrom) === guestKey(guest_name),
  );

/** Guests who became players, each link with its `player` and the count that is `undoable`. */
export const selectLinks = createSelector(
  [selectHandovers, selectRivals, selectOutbox],
  ({ links }, rivals, outbox) => {
    const players = new Map(rivals.map(rival => [rival.id, rival]));
    return links
      .map(link => ({
        ...link,
        key: `${link.player_id} ${guestKey(link.guest_name)}`,
        player: players.get(link.player_id),
        undoable: link.unapproved + unsentOfLink(outbox, link).length,
      }))
      .filter(({ player, undoable }) => player && (!player.deleted || undoable > 0));
  },
);
