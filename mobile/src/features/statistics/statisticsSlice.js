import { createSelector, createSlice } from '@reduxjs/toolkit';

import { statisticsOf, totalsOf } from '../../../../rules/statistics';
import { selectHistory } from '../../data/history/historySlice';
import { selectPlayerId } from '../../data/session/sessionSlice';

const statisticsSlice = createSlice({
  name: 'statistics',
  initialState: { approvedOnly: false },
  reducers: { approvedOnlySet: (state, { payload }) => ({ approvedOnly: payload }) },
});

export const { approvedOnlySet } = statisticsSlice.actions;
export const selectApprovedOnly = state => state.statistics.approvedOnly;

export const selectTotals = createSelector([selectHistory, selectPlayerId], totalsOf);

export const selectStatistics = createSelector(
  [selectHistory, selectPlayerId, (state, approvedOnly) => approvedOnly],
  (matches, me, approvedOnly) => statisticsOf(matches, me, { approvedOnly }),
);

export default statisticsSlice.reducer;
