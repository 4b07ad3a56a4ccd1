import { createSelector } from '@reduxjs/toolkit';
import { useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { searchKey } from '../../../../rules/search';
import { useRemote } from '../../data/requests/useRemote';
import { distinctVenues, selectKnownVenues } from '../../data/venues/venuesSlice';
import { usePosition } from './usePosition';
import { searchVenues, venuesFoundBy } from './venueThunks';

const TYPING_PAUSE_MS = 250;

const selectKnownByName = createSelector([selectKnownVenues], venues =>
  venues
    .map(venue => ({ venue, key: searchKey(venue.name) }))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({ venue }) => venue),
);

/** Adds later pages to the `first`. `remote` tells of whichever page was asked for last. */
const usePages = (first, params) => {
  const dispatch = useDispatch();
  const [later, setLater] = useState(null);
  // Later pages belong to the first page that they follow.
  const pages = later?.after === first.data ? later : first.data;

  const loadNext = async () => {
    const loaded = { after: first.data, venues: pages.venues, next: pages.next };
    const loading = { ...loaded, loading: true };
    setLater(loading);
    const { payload, error } = await dispatch(searchVenues({ ...params, cursor: loaded.next }));
    const outcome = error
      ? { failed: true }
      : { venues: distinctVenues([...loaded.venues, ...payload.venues]), next: payload.next };
    setLater(current => (current === loading ? { ...loaded, ...outcome } : current));
  };

  const { venues, next, loading, failed } = pages ?? {};
  return {
    venues,
    remote: loading || failed ? { loading, failed, reload: loadNext } : first,
    loadMore: next && !loading && !failed ? loadNext : undefined,
  };
};

/**
 * Venues for a query, nearest first once the phone knows where it is, and A–Z until then. Without the
 * server's answer they are those `onPhone`.
 */
export const useVenueSearch = query => {
  const location = usePosition();
  const q = searchKey(query) ? query : undefined;
  const params = { q, ...location.position };
  const first = useRemote(searchVenues, params, { delay: q ? TYPING_PAUSE_MS : 0 });
  const pages = usePages(first, params);

  const known = useSelector(selectKnownByName);
  const held = useMemo(() => venuesFoundBy(known, q), [known, q]);
  const onPhone = first.offline || !pages.venues;
  return {
    ...location,
    ...(onPhone ? { venues: held, remote: first } : pages),
    query,
    onPhone,
    reload: first.reload,
  };
};
