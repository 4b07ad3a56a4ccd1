import { createSelector } from '@reduxjs/toolkit';

import { rivalKey } from '../../../../rules/matches';
import { selectPlayerId } from '../session/sessionSlice';
import { selectTimeline } from './timeline';

/** Other undeclined matches between the same two people on the same day. */
export const sameDayMatches = (matches, entry, me) =>
  matches.filter(
    match =>
      match.played_on === entry.played_on &&
      match.id !== entry.id &&
      !match.declined &&
      rivalKey(match, me) === rivalKey(entry, me),
  );

/** For each match that the other player seems to have recorded too, the id of their record. */
export const selectTwins = createSelector([selectTimeline, selectPlayerId], (matches, me) => {
  const twins = new Map();
  matches.forEach((match, index) => {
    if (match.status === 'approved' || match.declined || !match.opponent_id) return;
    // The timeline is in date order, so a day's matches are neighbours.
    let from = index;
    let to = index;
    while (matches[from - 1]?.played_on === match.played_on) from -= 1;
    while (matches[to]?.played_on === match.played_on) to += 1;
    const twin = sameDayMatches(matches.slice(from, to), match, me).find(
      other => other.recorder_id !== match.recorder_id,
    );
    if (twin) twins.set(match.id, twin.id);
  });
  return twins;
});
