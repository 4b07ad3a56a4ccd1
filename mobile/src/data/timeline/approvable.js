import { createSelector } from '@reduxjs/toolkit';

import { selectPlayerId } from '../session/sessionSlice';
import { selectWaiting } from './timeline';
import { selectAllTwins } from './twins';

/** Fewer results than this are quicker to approve one by one. */
export const SMALLEST_BULK = 3;

/** The results that wait for the player's approval, newest first. */
export const selectResultsToConfirm = createSelector(
  [selectWaiting, selectPlayerId],
  (waiting, me) => waiting.filter(match => match.opponent_id === me),
);

/** Those that can be approved together. One with a twin, or that the player disputed, needs a look. */
export const selectApprovable = createSelector(
  [selectResultsToConfirm, selectAllTwins],
  (results, twins) =>
    results.filter(match => !twins.has(match.id) && match.corrections.length === 0),
);
