import { createSelector, createSlice } from '@reduxjs/toolkit';

import { awaitedPlayer } from '../../../../rules/actions';
import { isDeclinedBy, rivalKey } from '../../../../rules/matches';
import { selectPlayerId } from '../session/sessionSlice';
import { selectTimeline } from '../timeline/timeline';

const STATUS_FILTERS = {
  all: () => true,
  validated: match => match.status === 'approved',
  notValidated: match => match.status !== 'approved',
  waiting: (match, me) => awaitedPlayer(match) === me,
  declined: () => true,
};

export const NO_FILTERS = { status: 'all', rival: null };

const filtersSlice = createSlice({
  name: 'filters',
  initialState: NO_FILTERS,
  reducers: { filtersChanged: (state, { payload }) => ({ ...state, ...payload }) },
});

export const { filtersChanged } = filtersSlice.actions;
export const selectFilters = state => state.filters;

export const selectFilteredMatches = createSelector(
  [selectTimeline, selectFilters, selectPlayerId],
  (matches, { status, rival }, me) =>
    matches.filter(
      match =>
        // What the player declined shows under that filter alone.
        isDeclinedBy(match, me) === (status === 'declined') &&
        STATUS_FILTERS[status](match, me) &&
        (!rival || rivalKey(match, me) === rival),
    ),
);

export const selectHasDeclined = createSelector([selectTimeline, selectPlayerId], (matches, me) =>
  matches.some(match => isDeclinedBy(match, me)),
);

export default filtersSlice.reducer;
