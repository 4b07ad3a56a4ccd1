import { filterByQuery } from '../../../../rules/search';
import { similarAmong } from '../../../../rules/venueLikeness';
import { selectOffline } from '../../data/connection/connectionSlice';
import {
  distinctVenues,
  selectKnownVenues,
  selectSeenVenues,
  selectUnsentVenues,
  venuesReceived,
} from '../../data/venues/venuesSlice';
import { thunk } from '../../utils/thunk';

export const venuesFoundBy = (venues, query = '') =>
  filterByQuery(venues, query, ({ name, city }) => [name, city]);

export const searchVenues = thunk('venues/search', async (params, { api, dispatch, getState }) => {
  const held = selectSeenVenues(getState());
  const page = await api.venues.search(params);
  // What a complete answer lacks has been merged or renamed since the phone saw it.
  const expected = params.cursor || page.next ? [] : venuesFoundBy(held, params.q);
  dispatch(venuesReceived({ venues: page.venues, goneIds: expected.map(({ id }) => id) }));
  return page;
});

/** Resolves to `{ venue, mine }`. */
export const loadVenue = thunk('venues/load', (id, { api }) => api.venues.get(id));

export const correctVenue = thunk('venues/correct', async ({ id, changes }, { api, dispatch }) => {
  const { venue } = await api.venues.correct(id, changes);
  dispatch(venuesReceived({ venues: [venue] }));
});

/** Venues that may be the same place: the server's, or without its answer the phone's. */
export const findSimilarVenues = thunk('venues/similar', async (venue, { api, getState }) => {
  try {
    if (!selectOffline(getState())) {
      const { similar } = await api.venues.add({ ...venue, dry_run: true });
      return distinctVenues([...similar, ...similarAmong(selectUnsentVenues(getState()), venue)]);
    }
  } catch (error) {
    if (!error.unknown) throw error;
  }
  return similarAmong(selectKnownVenues(getState()), venue);
});
