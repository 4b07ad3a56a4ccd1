import { ok } from './players.js';

/** Every page of a list of venues. `query` is a query string or its values. */
export const listVenues = async (player, query) => {
  const venues = [];
  let next;
  do {
    const page = await ok(
      player.get(`/venues?${new URLSearchParams(query)}${next ? `&cursor=${next}` : ''}`),
    );
    venues.push(...page.venues);
    next = page.next;
  } while (next);
  return venues;
};
