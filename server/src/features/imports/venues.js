// A file never publishes a venue. One that is neither in the shared list nor chosen by the player is
// stored unlisted, so that its name stays on their matches and nobody can find it.

import { setImmediate } from 'node:timers/promises';

import { sql } from 'kysely';

import { searchKey } from '../../../../rules/search.js';
import { fold } from '../../../../rules/text.js';
import { NO_VENUE } from '../../../../rules/venues.js';
import { isAmong } from '../../db/id-lists.js';
import { newId } from '../../db/values.js';
import { insertUnlisted } from '../venues/unlisted.js';
import {
  detailColumns,
  findVenueSummary,
  isListed,
  requireVenue,
  VENUE_SUMMARY,
} from '../venues/venues.js';
import { batchesOf } from './batches.js';

const VENUES_PER_BATCH = 100;

const isPrivateTo = playerId =>
  sql`(created_by = ${playerId} and listed = 0 and merged_into is null)`;

// Its importer has left, and it stayed for a rival's match.
const IS_INHERITED = sql`(created_by is null and listed = 0 and merged_into is null and id <> ${NO_VENUE.id})`;

const findNamed = async (db, places, condition) => {
  const keys = JSON.stringify(places.map(({ name }) => searchKey(name)));
  const venues = await db
    .selectFrom('venues')
    .select(VENUE_SUMMARY)
    .where(condition)
    .where(isAmong(db, 'name_key', keys))
    .execute();
  const byName = new Map(venues.map(({ name }) => [fold(name), []]));
  for (const venue of venues) byName.get(fold(venue.name)).push(venue);
  return place => byName.get(fold(place.name)) ?? [];
};

const isSpeltAs = place => venue =>
  ['name', 'city', 'country'].every(field => venue[field] === place[field]);

const onlyMatch = (place, namesakes) => {
  const fitting = namesakes
    .filter(({ city }) => !place.city || fold(city) === fold(place.city))
    .filter(({ country }) => !place.country || country === place.country);
  const found = fitting.length > 1 ? fitting.filter(isSpeltAs(place)) : fitting;
  return found.length === 1 ? found[0] : null;
};

export const chosenVenue = async (db, id, field) =>
  id ? findVenueSummary(db, await requireVenue(db, id, field)) : null;

/**
 * A file's places by their keys. Each gains `venue`, the one that it stands for or null, and `id`,
 * which its matches will name. `choices` maps a key to the id of a venue that the player picked, or
 * to nothing where they keep the place as written.
 */
export const matchPlaces = async (db, playerId, places, choices) => {
  const matched = new Map();
  for (const batch of batchesOf(places, VENUES_PER_BATCH)) {
    const listedAs = await findNamed(db, batch, isListed);
    const privateAs = await findNamed(db, batch, isPrivateTo(playerId));
    for (const place of batch) {
      const venue = choices.has(place.key)
        ? await chosenVenue(db, choices.get(place.key), 'venues')
        : onlyMatch(place, listedAs(place));
      const stored = venue ?? privateAs(place).find(isSpeltAs(place));
      matched.set(place.key, {
        ...place,
        venue,
        id: stored?.id ?? newId(),
        isStored: Boolean(stored),
      });
    }
    await setImmediate();
  }
  return matched;
};

/** Stores those of the places that no venue stands for yet. */
export const storePlaces = async ({ trx, actorId }, places) => {
  const missing = [...new Set(places)].filter(({ isStored }) => !isStored);
  for (const batch of batchesOf(missing, VENUES_PER_BATCH)) {
    await insertUnlisted(trx, batch, actorId);
    for (const place of batch) place.isStored = true;
    await setImmediate();
  }
};

/**
 * Wipes those of the private venues that no match names any longer. Their rows stay, standing for
 * "Venue not recorded", since a queued match or a step of a match's history may name one.
 */
const forgetUnused = (trx, venues) =>
  trx
    .updateTable('venues')
    .set({ ...detailColumns(NO_VENUE), created_by: null, merged_into: NO_VENUE.id })
    .where(venues)
    .where(sql`not exists (select 1 from matches where venue_id = venues.id)`)
    .where(sql`not exists (select 1 from corrections where venue_id = venues.id)`)
    .where(sql`not exists (select 1 from profiles where home_venue_id = venues.id)`)
    .execute();

export const forgetUnusedPlaces = (trx, playerId) => forgetUnused(trx, isPrivateTo(playerId));

export const forgetInheritedPlaces = trx => forgetUnused(trx, IS_INHERITED);
