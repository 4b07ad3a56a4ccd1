import { outcomeOf } from '../../../../rules/score';
import { formatDaySpan } from '../../utils/daySpan';

/** A preview's rows by state, and what the new ones add up to. */
export const summarise = preview => {
  const rows = { new: [], duplicate: [], problem: [], skipped: [] };
  preview.rows.forEach(row => rows[row.state].push(row));

  const outcomes = { win: 0, loss: 0, draw: 0 };
  const atVenue = new Map();
  let [first, last] = ['9', '0'];
  for (const { my_games, their_games, played_on, venue_key = null } of rows.new) {
    outcomes[outcomeOf(my_games, their_games)] += 1;
    atVenue.set(venue_key, (atVenue.get(venue_key) ?? 0) + 1);
    if (played_on < first) first = played_on;
    if (played_on > last) last = played_on;
  }

  const places = preview.venues
    .filter(({ key }) => atVenue.has(key))
    .map(place => ({ ...place, matches: atVenue.get(place.key) }))
    .sort((a, b) => Boolean(a.venue) - Boolean(b.venue) || b.matches - a.matches);
  return {
    rows,
    outcomes,
    span: rows.new.length > 0 && formatDaySpan(first, last),
    places,
    withoutVenue: atVenue.get(null) ?? 0,
  };
};

/** The shared venue that a file's venue will be, or null where it is kept as written. */
export const venueFor = ({ key, venue }, { venues }) => (key in venues ? venues[key] : venue);
