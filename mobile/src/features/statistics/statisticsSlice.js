import { createSelector, createSlice } from '@reduxjs/toolkit';

import { statisticsOf, totalsOf, yearsOf } from '../../../../rules/statistics';
import { applyFilters } from '../../data/filters/applyFilters';
import { selectFilters, selectYearFilter } from '../../data/filters/filtersSlice';
import { selectHistory } from '../../data/history/historySlice';
import { selectPlayerId } from '../../data/session/sessionSlice';
import { selectTwinPairs } from '../../data/timeline/twins';

const statisticsSlice = createSlice({
  name: 'statistics',
  initialState: { approvedOnly: false },
  reducers: { approvedOnlySet: (state, { payload }) => ({ approvedOnly: payload }) },
});

export const { approvedOnlySet } = statisticsSlice.actions;
export const selectApprovedOnly = state => state.statistics.approvedOnly;

/** Of the whole career, whatever the filters. */
export const selectTotals = createSelector([selectHistory, selectPlayerId], totalsOf);

const selectOfAnyYear = createSelector(
  [
    selectHistory,
    state => selectFilters(state).rival,
    state => selectFilters(state).venue,
    selectPlayerId,
  ],
  (matches, rival, venue, me) => applyFilters(matches, { rival, venue }, me),
);

const selectFilteredHistory = createSelector(
  [selectOfAnyYear, selectYearFilter, selectPlayerId],
  (matches, year, me) => applyFilters(matches, { year }, me),
);

export const selectStatistics = createSelector(
  [selectFilteredHistory, selectPlayerId, selectApprovedOnly],
  (matches, me, approvedOnly) => statisticsOf(matches, me, { approvedOnly }),
);

/** Heeds every filter but the year, since this is what a year is chosen from. */
export const selectYears = createSelector(
  [selectOfAnyYear, selectPlayerId, selectApprovedOnly],
  (matches, me, approvedOnly) => yearsOf(matches, me, { approvedOnly }),
);

/** The twins of which the figures count both. */
export const selectCountedTwins = createSelector(
  [selectTwinPairs, selectFilters, selectPlayerId, selectApprovedOnly],
  (pairs, filters, me, approvedOnly) =>
    pairs.filter(
      ({ own, theirs }) =>
        !approvedOnly && !own.unsent && applyFilters([own, theirs], filters, me).length === 2,
    ),
);

export default statisticsSlice.reducer;
