import { rivalKey } from '../../../../rules/matches';

export const hasFilters = ({ year, rival, venue }) => Boolean(year || rival || venue);

/** The matches that fit the filters by year, opponent and venue. */
export const applyFilters = (matches, filters, me) => {
  if (!hasFilters(filters)) return matches;
  const { year, rival, venue } = filters;
  return matches.filter(
    match =>
      (!year || match.played_on.startsWith(year)) &&
      (!venue || match.venue_id === venue) &&
      (!rival || rivalKey(match, me) === rival),
  );
};
