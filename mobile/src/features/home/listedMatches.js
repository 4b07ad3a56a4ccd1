import { createSelector } from '@reduxjs/toolkit';

import { isDeclinedBy } from '../../../../rules/matches';
import { applyFilters } from '../../data/filters/applyFilters';
import { selectFilters, selectStatusFilter } from '../../data/filters/filtersSlice';
import { selectPlayerId } from '../../data/session/sessionSlice';
import { selectTimeline } from '../../data/timeline/timeline';
import { selectMatchesInQuestion } from './waitingRows';

const STATUS_FILTERS = {
  all: () => true,
  validated: match => match.status === 'approved',
  notValidated: match => match.status !== 'approved',
  waiting: () => true,
  declined: () => true,
};

const selectCandidates = state =>
  selectStatusFilter(state) === 'waiting' ? selectMatchesInQuestion(state) : selectTimeline(state);

export const selectListedMatches = createSelector(
  [selectCandidates, selectFilters, selectStatusFilter, selectPlayerId],
  (matches, filters, status, me) =>
    applyFilters(matches, filters, me).filter(
      // What the player declined shows under that filter alone.
      match => isDeclinedBy(match, me) === (status === 'declined') && STATUS_FILTERS[status](match),
    ),
);

export const selectHasDeclined = createSelector([selectTimeline, selectPlayerId], (matches, me) =>
  matches.some(match => isDeclinedBy(match, me)),
);
