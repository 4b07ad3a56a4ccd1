// The answers to "Is this the same match?". Each takes the pair `{ own, theirs }` as it was shown.

import { v4 as uuid } from 'uuid';

import { may } from '../../../../rules/actions';
import { resultOf } from '../../../../rules/matches';
import { thunk } from '../../utils/thunk';
import { selectItem } from '../outbox/outboxSlice';
import { discardMatch, sendOutbox } from '../sending/sendingThunks';
import { selectMatch } from '../timeline/timeline';
import { countsOnce, mirrored } from '../timeline/twins';
import {
  approveMatch,
  declineMatch,
  deleteMatch,
  matchAction,
  suggestCorrection,
} from './matchThunks';

/**
 * Removes the player's own copy along with `answer(replaces)`, which the server does in one
 * transaction. A copy that cannot be sent just now is discarded once the answer is in.
 */
const giveUpOwn = async ({ dispatch, getState }, own, answer) => {
  if (own.unsent) await dispatch(sendOutbox());
  const isQueued = Boolean(selectItem(getState(), own.id));
  const action = answer(isQueued ? undefined : own.id);
  if (action) await dispatch(action).unwrap();
  if (isQueued) await dispatch(discardMatch(own.id)).unwrap();
};

export const answerSameMatch = thunk('twins/same', async ({ own, theirs, aboutTwins }, tools) => {
  const { id, version } = theirs;
  const answer = may('approve', theirs, own.recorder_id)
    ? replaces => approveMatch({ id, version, replaces, ...aboutTwins })
    : copyId => copyId && deleteMatch({ id: copyId });
  try {
    if (own.status === 'approved') await tools.dispatch(declineMatch({ id })).unwrap();
    else await giveUpOwn(tools, own, answer);
  } catch (error) {
    // The other player may have given the same answer a moment sooner.
    const find = matchId => selectMatch(tools.getState(), matchId);
    if (!countsOnce({ own, theirs }, find)) throw error;
  }
});

/** The same match, but the player's own values are the right ones. */
export const suggestOwnVersion = thunk('twins/suggestOwn', ({ own, theirs }, tools) => {
  const correction = { id: uuid(), version: theirs.version, ...resultOf(mirrored(own)) };
  return giveUpOwn(tools, own, replaces =>
    suggestCorrection({ matchId: theirs.id, ...correction, replaces }),
  );
});

const markRematch = matchAction('twins/markRematch', {
  request: (api, { id, twinId }) => api.matches.markRematch(id, { distinct_from: [twinId] }),
  isDone: (match, { twinId }) => match?.distinct_from.includes(twinId),
});

/** Told to the other player's copy, which the server is sure to have. */
export const answerPlayedTwice = ({ own, theirs }) =>
  markRematch({ id: theirs.id, twinId: own.id });
