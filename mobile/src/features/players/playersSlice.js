import { createSlice } from '@reduxjs/toolkit';

const playersSlice = createSlice({
  name: 'players',
  // The outbox holds opponents' ids alone. Their names wait here, by match, and go at sign-out.
  initialState: { blockedIds: [], unsentNames: {} },
  reducers: {
    blockedReceived: (state, { payload: ids }) => {
      if (ids.join() !== state.blockedIds.join()) state.blockedIds = ids;
    },
    nameRemembered: (state, { payload: { id, name } }) => {
      state.unsentNames[id] = name;
    },
    nameForgotten: (state, { payload: id }) => {
      delete state.unsentNames[id];
    },
  },
});

export const { blockedReceived, nameRemembered, nameForgotten } = playersSlice.actions;
export const selectBlockedIds = state => state.players.blockedIds;
export const selectUnsentNames = state => state.players.unsentNames;

export default playersSlice.reducer;
