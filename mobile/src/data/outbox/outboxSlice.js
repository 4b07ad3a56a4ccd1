import { createAction, createSelector, createSlice } from '@reduxjs/toolkit';

import { selectPlayerId, sessionEnded } from '../session/sessionSlice';

/**
 * What waits to be sent, for every player who has used this phone. An item is
 * `{ id, owner, kind, order, queued_at, body, venue?, revised?, held? }`: its kind is 'match',
 * 'venue', 'feedback' or 'deletion', and `held` is why it waits for its player and not for a signal.
 * A `revised` match has its `earlier` bodies, and the `seenVersion` that it may overwrite.
 * After a restore, lostMatches.js also keeps items of the kind 'history' here, which are never sent.
 */
const outboxSlice = createSlice({
  name: 'outbox',
  initialState: { items: [] },
  reducers: {
    itemsReplaced: (state, { payload: { ids, items } }) => {
      const replaced = new Set(ids);
      const others = state.items.filter(({ id }) => !replaced.has(id));
      state.items = [...others, ...items].sort((a, b) => a.order - b.order);
    },
  },
  extraReducers: builder =>
    builder.addCase(sessionEnded, (state, { payload: { playerId, reason } }) => {
      if (reason === 'deleted') state.items = state.items.filter(item => item.owner !== playerId);
    }),
});

export const { itemsReplaced } = outboxSlice.actions;

/** The player has saved a new match, sent or not. */
export const matchRecorded = createAction('outbox/matchRecorded');

export const itemsPut = items => itemsReplaced({ ids: items.map(({ id }) => id), items });
export const itemsRemoved = ids => itemsReplaced({ ids, items: [] });

export const selectOutbox = createSelector(
  [state => state.outbox.items, selectPlayerId],
  (items, playerId) => items.filter(({ owner }) => owner === playerId),
);

const selectItemsById = createSelector(
  [selectOutbox],
  items => new Map(items.map(item => [item.id, item])),
);

export const selectItem = (state, id) => selectItemsById(state).get(id);

export const selectUnsentCount = state =>
  selectOutbox(state).filter(({ kind }) => kind === 'match').length;

export default outboxSlice.reducer;
