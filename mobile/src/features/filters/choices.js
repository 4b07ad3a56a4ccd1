// What each filter can be set to. A choice is counted under the other filters, and left out where
// it would find no match.

import { createSelector } from '@reduxjs/toolkit';

import { rivalKey } from '../../../../rules/matches';
import { countedMatches, yearsOf } from '../../../../rules/statistics';
import { NO_VENUE } from '../../../../rules/venues';
import { applyFilters } from '../../data/filters/applyFilters';
import { selectFilters } from '../../data/filters/filtersSlice';
import { selectPlayerId } from '../../data/session/sessionSlice';
import { selectRivals } from '../../data/timeline/rivals';
import { selectTimeline } from '../../data/timeline/timeline';

const selectUnderOtherFilters = name =>
  createSelector([selectTimeline, selectFilters, selectPlayerId], (matches, filters, me) =>
    countedMatches(applyFilters(matches, { ...filters, [name]: null }, me), me),
  );

const countBy = (matches, keyOf) => {
  const counts = new Map();
  for (const match of matches) counts.set(keyOf(match), (counts.get(keyOf(match)) ?? 0) + 1);
  return counts;
};

/** The latest first. */
export const selectYearChoices = createSelector(
  [selectUnderOtherFilters('year'), selectPlayerId],
  (matches, me) =>
    yearsOf(matches, me)
      .filter(({ played }) => played > 0)
      .reverse(),
);

/** The latest first. */
export const selectRivalChoices = createSelector(
  [selectUnderOtherFilters('rival'), selectRivals, selectPlayerId],
  (matches, rivals, me) => {
    const counts = countBy(matches, match => rivalKey(match, me));
    return rivals
      .filter(({ key }) => counts.has(key))
      .map(rival => ({ ...rival, played: counts.get(rival.key) }));
  },
);

/** The most played first. */
export const selectVenueChoices = createSelector([selectUnderOtherFilters('venue')], matches => {
  const venues = new Map(matches.map(({ venue_id, venue }) => [venue_id, venue]));
  return [...countBy(matches, match => match.venue_id)]
    .filter(([id]) => id !== NO_VENUE.id)
    .map(([id, played]) => ({ ...venues.get(id), id, played }))
    .sort((a, b) => b.played - a.played);
});
