import { createSelector } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectOffline } from '../../data/connection/connectionSlice';
import { selectBlockedIds, selectUnavailableIds } from '../../data/players/playersSlice';
import { loadUnavailable } from '../../data/players/playerThunks';
import { selectRivals } from '../../data/timeline/rivals';

const selectPickableRivals = createSelector(
  [selectRivals, selectBlockedIds, selectUnavailableIds],
  (rivals, blockedIds, unavailableIds) => {
    const barred = new Set([...blockedIds, ...unavailableIds]);
    return rivals.filter(({ id, deleted, unnamed }) => !deleted && !unnamed && !barred.has(id));
  },
);

/** The past opponents whom a new match can name, the latest first, checked with the server anew. */
export const usePickableRivals = () => {
  const dispatch = useDispatch();
  const offline = useSelector(selectOffline);
  useEffect(() => {
    if (!offline) dispatch(loadUnavailable());
  }, [dispatch, offline]);
  return useSelector(selectPickableRivals);
};
