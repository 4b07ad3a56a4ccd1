import { createAction } from '@reduxjs/toolkit';

import { withMatches } from './matchOrder';

export const historyClaimed = createAction('history/claimed');
export const downloadStarted = createAction('history/downloadStarted');
export const downloadContinued = createAction('history/downloadContinued');
export const changesReceived = createAction('history/changesReceived');
/** The history is level with the server's. Payload: `{ changed, unread }`. */
export const historySynced = createAction('history/synced');
export const revisionReached = createAction('history/revisionReached');
const replyReceived = createAction('history/replyReceived');

/**
 * The phone's copy of every match, newest first. `sync` is where the change feed resumes, and
 * `cursor` is set while the first download has pages left. `revision` is the feed's count of changes
 * to the profile and blocks, as of when the phone last fetched those.
 */
const initialState = { owner: null, matches: [], sync: null, cursor: null, revision: null };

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

const holds = (held, { matches = [], removed = [] }) => {
  const ids = new Set([...matches.map(({ id }) => id), ...removed]);
  const copies = new Map(held.filter(({ id }) => ids.has(id)).map(copy => [copy.id, copy]));
  const isHeld = match => JSON.stringify(copies.get(match.id)) === JSON.stringify(match);
  return matches.every(isHeld) && !removed.some(id => copies.has(id));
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
    case revisionReached.type:
      return payload === state.revision ? state : { ...state, revision: payload };
    case replyReceived.type:
      if (holds(state.matches, payload)) return state;
      // The feed may have overtaken this reply, with a deletion or a new name. Going back to where
      // it stood when the request left makes it say so again.
      return { ...state, matches: merge(state.matches, payload), sync: payload.syncAtRequest };
    default:
      return state;
  }
};

export const selectHistory = state => state.history.matches;
export const selectSync = state => state.history.sync;
export const selectRevision = state => state.history.revision;
export const selectHistoryComplete = ({ history }) => Boolean(history.sync) && !history.cursor;

/** Makes a request that resolves to `{ matches, removed }`, and files them. */
export const requestChanges = async ({ dispatch, getState }, request) => {
  const syncAtRequest = getState().history.sync;
  const changes = await request();
  dispatch(replyReceived({ ...changes, syncAtRequest }));
  return changes;
};

/** Makes a request that changes a match, and files its answer. A deletion names its `removed` id. */
export const requestMatchChange = async (tools, request, removed) => {
  const { matches } = await requestChanges(tools, async () => {
    const match = await request();
    return { matches: match?.id ? [match] : [], removed: removed ? [removed] : [] };
  });
  return matches[0];
};

export default historyReducer;
