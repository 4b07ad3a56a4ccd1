import { createSelector } from '@reduxjs/toolkit';

import { rivalKey } from '../../../../rules/matches';
import { selectHistory } from '../../data/history/historySlice';
import { selectBlockedIds, selectUnavailableIds } from '../../data/players/playersSlice';
import { selectPlayerId } from '../../data/session/sessionSlice';
import { areAlike } from './alikeNames';

/**
 * Guests who seem to have an account, as `{ guestName, player }`: a player of a like name has
 * recorded one of their matches too. Until they are linked it is no twin, and counts twice.
 */
export const selectJoinedGuests = createSelector(
  [selectHistory, selectPlayerId, selectBlockedIds, selectUnavailableIds],
  (matches, me, blockedIds, unavailableIds) => {
    const againstGuests = new Map(
      matches
        .filter(match => match.guest_name)
        .map(own => [`${own.played_on} ${own.recorder_games}-${own.opponent_games}`, own]),
    );
    if (againstGuests.size === 0) return [];

    const unlinkable = new Set([me, ...blockedIds, ...unavailableIds]);
    const joined = new Map();
    for (const theirs of matches) {
      const player = theirs.recorder;
      if (unlinkable.has(player.id) || player.deleted || theirs.declined) continue;
      const own = againstGuests.get(
        `${theirs.played_on} ${theirs.opponent_games}-${theirs.recorder_games}`,
      );
      if (own && !joined.has(rivalKey(own)) && areAlike(own.guest_name, player.display_name)) {
        joined.set(rivalKey(own), { guestName: own.guest_name, player });
      }
    }
    return [...joined.values()];
  },
);
