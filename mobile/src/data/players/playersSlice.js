import { createSlice } from '@reduxjs/toolkit';

// An earlier release stored this slice without `unavailableIds`.
const NOBODY = [];

const playersSlice = createSlice({
  name: 'players',
  // The outbox holds opponents' ids alone. Their names wait here, and go at sign-out.
  initialState: { blockedIds: [], unavailableIds: NOBODY, unsentNames: {} },
  reducers: {
    blockedReceived: (state, { payload: ids }) => {
      if (ids.join() !== state.blockedIds.join()) state.blockedIds = ids;
    },
    unavailableReceived: (state, { payload: ids }) => {
      if (ids.join() !== state.unavailableIds?.join()) state.unavailableIds = ids;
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

export const { blockedReceived, nameRemembered, namesNarrowed, unavailableReceived } =
  playersSlice.actions;
export const selectBlockedIds = state => state.players.blockedIds;
export const selectUnavailableIds = state => state.players.unavailableIds ?? NOBODY;
export const selectUnsentNames = state => state.players.unsentNames;

export default playersSlice.reducer;
