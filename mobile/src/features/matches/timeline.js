import { createSelector } from '@reduxjs/toolkit';

import { awaitedPlayer } from '../../../../rules/actions';
import { rivalKey, rivalOf } from '../../../../rules/matches';
import { selectPlayerId, selectProfile } from '../account/sessionSlice';
import { selectOutbox } from '../outbox/outboxSlice';
import { selectUnsentNames } from '../players/playersSlice';
import { selectHistory } from './historySlice';
import { withMatches } from './matchOrder';

const opponentOf = ({ body: { opponent_id } }, history, names, me) => {
  if (!opponent_id) return null;
  const earlier = history.find(match => rivalKey(match, me) === opponent_id);
  if (earlier) return rivalOf(earlier, me);
  const name = names[opponent_id];
  return { id: opponent_id, display_name: name ?? 'Your opponent', deleted: false, unnamed: !name };
};

/**
 * The history with the outbox laid over it: what the player sees. A queued match takes the shape
 * of any other, with `unsent` set, and stands in for the server's copy until it is delivered.
 */
export const selectTimeline = createSelector(
  [selectHistory, selectOutbox, selectUnsentNames, selectProfile],
  (history, outbox, names, profile) => {
    if (outbox.length === 0 || !profile) return history;
    const { id: me, display_name } = profile;
    const queued = new Set(outbox.map(({ id }) => id));
    const unsent = outbox
      .filter(({ kind }) => kind === 'match')
      .map(item => ({
        ...item.body,
        recorder_id: me,
        recorder: { id: me, display_name, deleted: false },
        opponent: opponentOf(item, history, names, me),
        venue: item.venue,
        status: 'pending',
        declined: false,
        corrections: [],
        created_at: item.queued_at,
        unsent: true,
        held: item.held,
      }));
    return withMatches(
      history.filter(({ id }) => !queued.has(id)),
      unsent,
    );
  },
);

export const selectMatch = (state, id) => selectTimeline(state).find(match => match.id === id);

export const selectWaiting = createSelector([selectTimeline, selectPlayerId], (matches, me) =>
  matches.filter(match => awaitedPlayer(match) === me),
);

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
