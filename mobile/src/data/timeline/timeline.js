import { createSelector } from '@reduxjs/toolkit';

import { awaitedPlayer } from '../../../../rules/actions';
import { rivalKey, rivalOf } from '../../../../rules/matches';
import { playerTag } from '../../../../rules/players';
import { selectHistory } from '../history/historySlice';
import { withMatches } from '../history/matchOrder';
import { selectOutbox } from '../outbox/outboxSlice';
import { selectUnsentNames } from '../players/playersSlice';
import { selectPlayerId, selectProfile } from '../session/sessionSlice';

const opponentOf = (opponent_id, history, names, me) => {
  if (!opponent_id) return null;
  const earlier = history.find(match => rivalKey(match, me) === opponent_id);
  if (earlier) return rivalOf(earlier, me);
  // Names go at sign-out, and the queue stays. The tag is the one that a search shows.
  const name = names[opponent_id];
  return {
    id: opponent_id,
    display_name: name ?? `Player ${playerTag(opponent_id)}`,
    deleted: false,
    unnamed: !name,
  };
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
    const opponentIds = [...new Set(outbox.map(({ body }) => body?.opponent_id))];
    const opponents = new Map(opponentIds.map(id => [id, opponentOf(id, history, names, me)]));
    const unsent = outbox
      .filter(({ kind }) => kind === 'match')
      .map(item => ({
        ...item.body,
        recorder_id: me,
        recorder: { id: me, display_name, deleted: false },
        opponent: opponents.get(item.body.opponent_id),
        venue: item.venue,
        status: 'pending',
        declined: false,
        kept: false,
        corrections: [],
        edits: [],
        distinct_from: item.body.distinct_from ?? [],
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

/** The server's copy of a match, even while a queued version stands in for it. */
export const selectStoredMatch = (state, id) => selectHistory(state).find(match => match.id === id);

export const selectWaiting = createSelector([selectTimeline, selectPlayerId], (matches, me) =>
  matches.filter(match => awaitedPlayer(match) === me),
);
