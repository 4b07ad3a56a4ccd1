import { createSelector, createSlice } from '@reduxjs/toolkit';

import { matchRecorded } from '../outbox/outboxSlice';
import { selectRivals, taggedName } from '../timeline/rivals';
import { selectTimeline } from '../timeline/timeline';

/** `status` is Home's own. The year, the rival's key and the venue's id also apply to Statistics. */
export const NO_FILTERS = { status: 'all', year: null, rival: null, venue: null };

const filtersSlice = createSlice({
  name: 'filters',
  initialState: NO_FILTERS,
  reducers: {
    filtersChanged: (state, { payload }) => Object.assign(state, payload),
    /** Lets go of each filter that a match fitted `before` it changed, and does not fit `after`. */
    matchMoved: (state, { payload: { before, after } }) => {
      for (const name of Object.keys(before)) {
        if (state[name] === before[name] && state[name] !== after[name]) state[name] = null;
      }
    },
  },
  // A filter that was left on must not hide the match just saved.
  extraReducers: builder =>
    builder.addCase(matchRecorded, state => Object.assign(state, NO_FILTERS)),
});

export const { filtersChanged, matchMoved } = filtersSlice.actions;
export const filtersCleared = () => filtersChanged(NO_FILTERS);

export const selectStatusFilter = state => state.filters.status;
export const selectYearFilter = state => state.filters.year;

const selectRivalName = state => {
  const { rival } = state.filters;
  const found = rival && selectRivals(state).find(({ key }) => key === rival);
  return found ? taggedName(found) : null;
};

const selectVenueName = createSelector(
  [selectTimeline, state => state.filters.venue],
  (matches, id) => (id && matches.find(match => match.venue_id === id)?.venue.name) ?? null,
);

/**
 * The shared filters that apply, with their `names`. One for a guest who has been merged away, or a
 * venue that is no longer in the record, has lapsed.
 */
export const selectFilters = createSelector(
  [
    selectYearFilter,
    state => state.filters.rival,
    state => state.filters.venue,
    selectRivalName,
    selectVenueName,
  ],
  (year, rival, venue, rivalName, venueName) => ({
    year,
    rival: rivalName && rival,
    venue: venueName && venue,
    names: { year, rival: rivalName, venue: venueName },
  }),
);

export default filtersSlice.reducer;
