import { createSelector, createSlice } from '@reduxjs/toolkit';

import { isDeclinedBy } from '../../../../rules/matches';
import { fold } from '../../../../rules/text';
import { thunk } from '../../utils/thunk';
import { selectOffline } from '../connection/connectionSlice';
import { selectOutbox } from '../outbox/outboxSlice';
import { selectPlayerId, selectProfile } from '../session/sessionSlice';
import { selectTimeline } from '../timeline/timeline';

const VENUES_KEPT = 200;
const MATCHES_THAT_MAKE_A_HABIT = 10;

/** What a match needs of a venue. A distance would say where the phone has been. */
export const briefVenue = ({ id, name, city, country }) => ({ id, name, city, country });

const distinct = venues => [...new Map(venues.map(venue => [venue.id, venue])).values()];

export const searchVenues = thunk('venues/search', (params, { api }) => api.venues.search(params));

/** Venues of the same name in the same city: the server's, or with no signal the phone's. */
export const findSimilarVenues = thunk('venues/similar', async (venue, { api, getState }) => {
  try {
    if (!selectOffline(getState()))
      return (await api.venues.add({ ...venue, dry_run: true })).similar;
  } catch (error) {
    if (!error.unanswered) throw error;
  }
  return selectKnownVenues(getState()).filter(known =>
    ['name', 'city'].every(field => fold(known[field]) === fold(venue[field])),
  );
});

const remember = (state, venues) => {
  state.seen = distinct([...venues.map(briefVenue), ...state.seen]).slice(0, VENUES_KEPT);
};

const venuesSlice = createSlice({
  name: 'venues',
  // `seen` is the list to show offline. `chosen` carries Add venue's outcome back to its form.
  initialState: { seen: [], chosen: null },
  reducers: {
    venueChosen: (state, { payload }) => {
      state.chosen = payload;
    },
    venueAdded: (state, { payload }) => remember(state, [payload]),
  },
  extraReducers: builder =>
    builder.addCase(searchVenues.fulfilled, (state, { payload }) =>
      remember(state, payload.venues),
    ),
});

export const { venueAdded, venueChosen } = venuesSlice.actions;
export const selectChosenVenue = state => state.venues.chosen;

/** Where the player has played, the latest first. */
export const selectPlayedVenues = createSelector(
  [selectTimeline, selectPlayerId],
  (matches, me) => {
    const venues = new Map();
    for (const match of matches) {
      if (!venues.has(match.venue_id) && !isDeclinedBy(match, me)) {
        venues.set(match.venue_id, match.venue);
      }
    }
    return [...venues.values()];
  },
);

/** Every venue that the phone can offer with no signal, A–Z. */
export const selectKnownVenues = createSelector(
  [selectPlayedVenues, selectOutbox, selectProfile, state => state.venues.seen],
  (played, outbox, profile, seen) => {
    const queued = outbox.filter(({ kind }) => kind === 'venue').map(({ body }) => body);
    return distinct([...played, ...queued, ...seen, profile?.home_venue].filter(Boolean))
      .map(venue => ({ ...briefVenue(venue), keys: [fold(venue.name), fold(venue.city)] }))
      .sort((a, b) => (a.keys[0] < b.keys[0] ? -1 : 1));
  },
);

/** The venue that a new match most likely has: the commonest lately, or else the home venue. */
export const selectUsualVenue = state => {
  const { id: me, home_venue: home } = selectProfile(state);
  const lately = selectTimeline(state)
    // A stranger's unconfirmed results say nothing of this player's habits.
    .filter(match => match.recorder_id === me || match.status === 'approved')
    .slice(0, MATCHES_THAT_MAKE_A_HABIT)
    .map(({ venue }) => venue);
  const candidates = home ? [home, ...lately] : lately;
  const uses = ({ id }) => candidates.filter(venue => venue.id === id).length;
  return candidates.reduce(
    (best, venue) => (!best || uses(venue) > uses(best) ? venue : best),
    null,
  );
};

export default venuesSlice.reducer;
