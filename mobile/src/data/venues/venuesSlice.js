import { createSelector, createSlice } from '@reduxjs/toolkit';

import { isDeclinedBy } from '../../../../rules/matches';
import { NO_VENUE } from '../../../../rules/venues';
import { selectOutbox } from '../outbox/outboxSlice';
import { selectPlayerId, selectProfile } from '../session/sessionSlice';
import { selectTimeline } from '../timeline/timeline';

const VENUES_KEPT = 200;
const MATCHES_THAT_MAKE_A_HABIT = 10;

/** What a match needs of a venue. A distance would say where the phone has been. */
export const briefVenue = ({ id, name, city, country }) => ({ id, name, city, country });

/** The first copy of each venue. */
export const distinctVenues = venues => {
  const byId = new Map();
  for (const venue of venues) if (!byId.has(venue.id)) byId.set(venue.id, venue);
  return [...byId.values()];
};

const venuesSlice = createSlice({
  name: 'venues',
  // `seen` is the list to show offline. `chosen` carries Add venue's outcome back to its form.
  initialState: { seen: [], chosen: null },
  reducers: {
    venueChosen: (state, { payload }) => {
      state.chosen = payload;
    },
    venuesReceived: (state, { payload: { venues, goneIds = [] } }) => {
      const kept = state.seen.filter(({ id }) => !goneIds.includes(id));
      state.seen = distinctVenues([...venues.map(briefVenue), ...kept]).slice(0, VENUES_KEPT);
    },
  },
});

export const { venueChosen, venuesReceived } = venuesSlice.actions;
export const venueAdded = venue => venuesReceived({ venues: [venue] });

export const selectChosenVenue = state => state.venues.chosen;
export const selectSeenVenues = state => state.venues.seen;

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
    venues.delete(NO_VENUE.id);
    return [...venues.values()];
  },
);

export const selectUnsentVenues = createSelector([selectOutbox], outbox =>
  outbox.filter(({ kind }) => kind === 'venue').map(({ body }) => ({ ...body, unsent: true })),
);

/** Every venue that the phone can offer with no signal. Matches and the profile are the best synced. */
export const selectKnownVenues = createSelector(
  [selectUnsentVenues, selectPlayedVenues, selectProfile, selectSeenVenues],
  (unsent, played, profile, seen) =>
    distinctVenues([...unsent, ...played, profile?.home_venue, ...seen].filter(Boolean)),
);

/** The venue that a new match most likely has: the commonest lately, or else the home venue. */
export const selectUsualVenue = state => {
  const { id: me, home_venue: home } = selectProfile(state);
  const lately = selectTimeline(state)
    // A stranger's unconfirmed results say nothing of this player's habits.
    .filter(match => match.recorder_id === me || match.status === 'approved')
    .filter(match => match.venue_id !== NO_VENUE.id)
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
