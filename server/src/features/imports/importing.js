// A preview and an import take the same steps, but only the import stores anything.

import { setImmediate } from 'node:timers/promises';

import { NO_VENUE } from '../../../../rules/venues.js';
import { withPlayersLocked } from '../../players/locks.js';
import { storeNoVenue } from '../venues/unlisted.js';
import { createDuplicateMarker } from './duplicates.js';
import { createMatchWriter, findImport, insertImport } from './store.js';
import { chosenVenue, matchPlaces, storePlaces } from './venues.js';

const publicRow = (row, place) => ({
  line: row.line,
  sheet: row.sheet,
  state: row.state,
  played_on: row.played_on ?? null,
  opponent: row.opponent ?? null,
  my_games: row.my_games ?? null,
  their_games: row.their_games ?? null,
  venue: place?.name ?? null,
  venue_key: place?.key,
  message: row.message ?? null,
});

const publicPlace = ({ key, name, city, country, venue }) => ({ key, name, city, country, venue });

/**
 * Holds a career against the player's record, and hands each batch's new rows and their places to
 * `keep`. Returns `{ rows, venues, added }`, with the JSON text of each batch's `rows`.
 */
const review = async (db, playerId, career, { venueId, venueChoices }, keep) => {
  const fallback = (await chosenVenue(db, venueId, 'venue_id')) ?? NO_VENUE;
  const places = await matchPlaces(db, playerId, career.places, venueChoices);
  const placeOf = row => places.get(row.place);
  const markDuplicates = createDuplicateMarker(db, playerId);
  const textOf = async rows => {
    await setImmediate();
    return JSON.stringify(rows.map(row => publicRow(row, placeOf(row)))).slice(1, -1);
  };
  const texts = [];
  let added = 0;

  for (const batch of career.rows) {
    const rows = JSON.parse(batch);
    await markDuplicates(rows);
    const fresh = rows.filter(({ state }) => state === 'new');
    for (const row of fresh) row.venue_id = (placeOf(row) ?? fallback).id;
    // The database stores the batch while its text is written.
    const [text] = await Promise.all([
      textOf(rows),
      keep?.(fresh, fresh.map(placeOf).filter(Boolean)),
    ]);
    texts.push(text);
    if (keep) added += fresh.length;
  }
  return { rows: texts, venues: [...places.values()].map(publicPlace), added };
};

export const previewImport = (db, playerId, career, choices) =>
  db.longRead(lane => review(lane, playerId, career, choices));

/** All of the career's new rows, or none. A repeat of an `id` adds nothing, and tells what it did. */
export const importCareer = (db, playerId, id, career, choices) => {
  const work = async change => {
    const earlier = await findImport(change, id);
    if (earlier) return { ...(await review(change.trx, playerId, career, choices)), ...earlier };

    const writeMatches = createMatchWriter(change, id);
    await storeNoVenue(change.trx);
    const result = await review(change.trx, playerId, career, choices, async (rows, places) => {
      await storePlaces(change, places);
      await writeMatches(rows);
    });
    await insertImport(change, id, result.added);
    return result;
  };
  return db.longWrite(lane => withPlayersLocked(lane, playerId, () => [], work));
};
