import { createSlice } from '@reduxjs/toolkit';

import { thunk } from '../../utils/thunk';

export const loadHandovers = thunk('guests/loadHandovers', (_, { api }) => api.guests.handovers());

/** The guests who are on their way to being players: open `invitations`, and the `links` made. */
const handoversSlice = createSlice({
  name: 'handovers',
  initialState: { latestRequest: null, known: { invitations: [], links: [] } },
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(loadHandovers.pending, (state, { meta }) => {
        state.latestRequest = meta.requestId;
      })
      .addCase(loadHandovers.fulfilled, (state, { meta, payload }) => {
        if (state.latestRequest === meta.requestId) state.known = payload;
      }),
});

export const selectHandovers = state => state.handovers.known;

export default handoversSlice.reducer;
