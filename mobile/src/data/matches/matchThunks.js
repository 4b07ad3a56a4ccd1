import { thunk } from '../../utils/thunk';
import { requestMatchChange } from '../history/historySlice';
import { findOut } from '../requests/findOut';
import { sameEntry } from '../sending/delivery';
import { sendOutbox } from '../sending/sendingThunks';
import { syncHistory } from '../sync/historySync';
import { selectStoredMatch } from '../timeline/timeline';

/** Runs a write to matches. `selectDone(state)` tells from the history that it has been made. */
export const writeMatches = async (tools, write, selectDone) => {
  const refresh = () => tools.dispatch(syncHistory()).unwrap();
  try {
    return await findOut(tools, write, { refresh, selectDone });
  } catch (error) {
    // The match has moved on. Show how it stands now, and never retry on the player's behalf.
    if ([404, 409].includes(error.status)) await tools.dispatch(syncHistory());
    throw error;
  }
};

/**
 * A thunk whose argument has the `id` of a match, or that of a correction and its `matchId`, and
 * perhaps the player's own copy that it `replaces`. `isDone(match, argument)` is given the match as
 * stored, if there is one.
 */
export const matchAction = (type, { request, isDone, deletes = false, namesVenue = false }) =>
  thunk(type, async (argument, tools) => {
    // The venue may be a new one that still waits in the outbox.
    if (namesVenue) await tools.dispatch(sendOutbox());
    const removed = deletes ? argument.id : argument.replaces;
    return writeMatches(
      tools,
      () => requestMatchChange(tools, () => request(tools.api, argument), removed),
      state => {
        const match = selectStoredMatch(state, argument.matchId ?? argument.id);
        return isDone(match, argument) && (match ?? true);
      },
    );
  });

const hasEnded =
  (closedBy, state) =>
  (match, { id }) =>
    match?.corrections.some(
      each => each.id === id && each.closed_by === closedBy && each.state === state,
    );

export const approveMatch = matchAction('matches/approve', {
  request: (api, { id, ...body }) => api.matches.approve(id, body),
  isDone: match => match?.status === 'approved',
});

export const deleteMatch = matchAction('matches/delete', {
  request: (api, { id }) => api.matches.delete(id),
  isDone: match => !match,
  deletes: true,
});

export const declineMatch = matchAction('matches/decline', {
  request: (api, { id }) => api.matches.decline(id),
  isDone: match => match?.declined,
});

export const undeclineMatch = matchAction('matches/undecline', {
  request: (api, { id }) => api.matches.undecline(id),
  isDone: match => match?.declined === false,
});

export const keepMatch = matchAction('matches/keep', {
  request: (api, { id }) => api.matches.keep(id),
  isDone: match => match?.kept,
});

export const acceptCorrection = matchAction('matches/accept', {
  request: (api, { id, aboutTwins }) => api.corrections.accept(id, aboutTwins),
  isDone: hasEnded('review', 'accepted'),
});

export const rejectCorrection = matchAction('matches/reject', {
  request: (api, { id }) => api.corrections.reject(id),
  isDone: hasEnded('review', 'rejected'),
});

export const withdrawCorrection = matchAction('matches/withdraw', {
  request: (api, { id }) => api.corrections.withdraw(id),
  isDone: hasEnded('withdrawal', 'rejected'),
});

export const editMatch = matchAction('matches/edit', {
  request: (api, { id, ...body }) => api.matches.edit(id, body),
  isDone: (match, edit) => match && sameEntry(match, edit),
  namesVenue: true,
});

export const suggestCorrection = matchAction('matches/correct', {
  request: (api, { matchId, ...body }) => api.matches.correct(matchId, body),
  isDone: (match, { id }) => match?.corrections.some(correction => correction.id === id),
  namesVenue: true,
});
