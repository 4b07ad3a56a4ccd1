import { createAction } from '@reduxjs/toolkit';

import { withMatches } from './matchOrder';

export const historyClaimed = createAction('history/claimed');
export const downloadStarted = createAction('history/downloadStarted');
export const downloadContinued = createAction('history/downloadContinued');
export const changesReceived = createAction('history/changesReceived');
/** The history is level with the server's. Payload: `{ changed, unread }`. */
export const historySynced = createAction('history/synced');
const replyReceived = createAction('history/replyReceived');

/**
 * The phone's copy of every match, newest first. `sync` is where the change feed resumes, and
 * `cursor` is set while the first download has pages left.
 */
const initialState = { owner: null, matches: [], sync: null, cursor: null };

const merge = (held, { matches = [], removed = [] }) => {
  if (matches.length + removed.length === 0) return held;
  const incoming = new Map(matches.map(match => [match.id, match]));
  const gone = new Set(removed);
  const kept = held.filter(({ id, version }) => {
    if (incoming.get(id)?.version < version) incoming.delete(id);
    return !incoming.has(id) && !gone.has(id);
  });
  return withMatches(kept, incoming.values());
};

// A plain reducer: Immer would visit a whole career to freeze it.
const historyReducer = (state = initialState, { type, payload }) => {
  switch (type) {
    case historyClaimed.type:
      // It is stored apart from the session, and must never pass to the next player.
      return state.owner === payload ? state : { ...initialState, owner: payload };
    case downloadStarted.type:
      return { ...state, matches: payload.matches, sync: payload.sync, cursor: payload.next };
    case downloadContinued.type:
      if (payload.cursor !== state.cursor) return state;
      return { ...state, matches: merge(state.matches, payload), cursor: payload.next };
    case changesReceived.type:
      // An answer to an earlier question, or one that found nothing.
      if (payload.since !== state.sync || payload.sync === state.sync) return state;
      return { ...state, matches: merge(state.matches, payload), sync: payload.sync };
    case replyReceived.type:
      // The feed may have overtaken this reply, with a deletion or a new name. Going back to where
      // it stood when the request left makes it say so again.
      return { ...state, matches: merge(state.matches, payload), sync: payload.syncAtRequest };
    default:
      return state;
  }
};

export const selectHistory = state => state.history.matches;
export const selectHistoryComplete = ({ history }) => Boolean(history.sync) && !history.cursor;

/** Makes a request that changes a match, and files its answer. A deletion names its `removed` id. */
export const requestMatchChange = async ({ dispatch, getState }, request, removed) => {
  const syncAtRequest = getState().history.sync;
  const match = await request();
  const change = removed ? { removed: [removed] } : { matches: [match] };
  dispatch(replyReceived({ ...change, syncAtRequest }));
  return match;
};

export default historyReducer;
