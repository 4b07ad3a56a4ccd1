import { createSlice } from '@reduxjs/toolkit';

const playersSlice = createSlice({
  name: 'players',
  // The outbox holds opponents' ids alone. Their names wait here, and go at sign-out.
  initialState: { blockedIds: [], unsentNames: {} },
  reducers: {
    blockedReceived: (state, { payload: ids }) => {
      if (ids.join() !== state.blockedIds.join()) state.blockedIds = ids;
    },
    nameRemembered: (state, { payload: { id, display_name } }) => {
      state.unsentNames[id] = display_name;
    },
    namesNarrowed: (state, { payload: neededIds }) => {
      for (const id of Object.keys(state.unsentNames)) {
        if (!neededIds.includes(id)) delete state.unsentNames[id];
      }
    },
  },
});

export const { blockedReceived, nameRemembered, namesNarrowed } = playersSlice.actions;
export const selectBlockedIds = state => state.players.blockedIds;
export const selectUnsentNames = state => state.players.unsentNames;

export default playersSlice.reducer;
