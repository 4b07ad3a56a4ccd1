import { createSlice } from '@reduxjs/toolkit';

import { thunk } from '../../utils/thunk';

const PERIODS_KEPT = 12;

/** Matches per country in a month or a year, the most first. A year adds its published months. */
export const loadActivity = thunk('community/load', async (period, { api }) => {
  const totals = new Map();
  for (const { country, matches } of (await api.aggregate.get(period)).rows) {
    totals.set(country, (totals.get(country) ?? 0) + matches);
  }
  return [...totals]
    .map(([country, matches]) => ({ country, matches }))
    .sort((a, b) => b.matches - a.matches);
});

/** The latest month that has anything to show, or null. */
export const loadLatestMonth = thunk(
  'community/latest',
  async (_, { api }) => (await api.aggregate.latest()).period,
);

const communitySlice = createSlice({
  name: 'community',
  // `latestMonth` is missing until the server has been asked.
  initialState: { seen: [] },
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(loadLatestMonth.fulfilled, (state, { payload }) => {
        state.latestMonth = payload;
      })
      .addCase(loadActivity.fulfilled, (state, { payload: rows, meta: { arg: period } }) => {
        const others = state.seen.filter(entry => entry.period !== period);
        state.seen = [{ period, rows }, ...others].slice(0, PERIODS_KEPT);
      }),
});

export const selectLatestMonth = state => state.community.latestMonth;

export const selectActivity = (state, period) =>
  state.community.seen.find(entry => entry.period === period)?.rows;

export default communitySlice.reducer;
