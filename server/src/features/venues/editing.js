// Changing a venue that is already in use. A match's version stays, since it is still the same place.

import { sql } from 'kysely';

import { distanceKm } from '../../../../rules/distance.js';
import { changedFields } from '../../../../rules/matches.js';
import { validate } from '../../../../rules/schemas/validate.js';
import { venueDetailsSchema } from '../../../../rules/schemas/venues.js';
import { isRespelling } from '../../../../rules/venueLikeness.js';
import { VENUE_DETAILS } from '../../../../rules/venues.js';
import { invalid, Refusal } from '../../http/refusal.js';
import { withPlayersLocked } from '../../players/locks.js';
import { announceVenue, playerIdsAt } from './players.js';
import {
  detailColumns,
  lockVenue,
  publicVenue,
  requireListedVenue,
  VENUE_SUMMARY,
  venueIndex,
} from './venues.js';

// Far enough to mend a position that was taken across town.
const MAX_MOVE_KM = 25;

const ASK_THE_OPERATOR = 'For anything more, report the venue.';

/** Runs `work(trx, row)` with the venue, its author and its players locked. */
const withVenueLocked = (db, actorId, id, work) => {
  const findPlayers = async (trx, { areLocked }) => {
    // Players first and then the venue, as a recording takes them, or the two could deadlock.
    if (areLocked) await lockVenue(trx, id);
    const row = await requireListedVenue(trx, id);
    return [row.created_by, ...(await playerIdsAt(trx, row.id))];
  };
  return db.longWrite(lane =>
    withPlayersLocked(lane, actorId, findPlayers, async ({ trx }) =>
      work(trx, await requireListedVenue(trx, id)),
    ),
  );
};

const withChanges = (row, changes) => ({
  ...row,
  ...validate(venueDetailsSchema, { ...row, ...changes }),
});

const store = async (trx, row, edited) => {
  if (changedFields(row, edited, VENUE_DETAILS).length === 0) return publicVenue(row);
  const isVenue = sql`id = ${row.id}`;
  await venueIndex.remove(trx, isVenue);
  await trx
    .updateTable('venues')
    .set({ ...detailColumns(edited), known_as: edited.known_as })
    .where(isVenue)
    .execute();
  await venueIndex.add(trx, isVenue);
  if (changedFields(row, edited, VENUE_SUMMARY).length > 0) await announceVenue(trx, row.id);
  return publicVenue(edited);
};

const requireSamePlace = (known, edited) => {
  const refuse = (field, limit) =>
    invalid(field, `Other players use this venue, so ${limit}. ${ASK_THE_OPERATOR}`);
  for (const field of ['name', 'city']) {
    if (!isRespelling(known[field], edited[field]))
      throw refuse(field, 'you can only mend its spelling');
  }
  if (known.country !== edited.country) throw refuse('country', 'it stays in its country');
  if (known.lat !== null && edited.lat !== null && distanceKm(known, edited) > MAX_MOVE_KM) {
    throw refuse('lat', `it can move ${MAX_MOVE_KM} km at most`);
  }
};

// Each correction is held against the first form that others knew, or many small ones would add up.
const knownAs = row => {
  const first = JSON.parse(row.known_as) ?? row;
  const { lat, lng } = first.lat === null ? row : first;
  // A position that its author takes back may be their home, so only its district is remembered.
  const roughly = degrees => degrees && Number(degrees.toFixed(2));
  return publicVenue({ ...first, lat: roughly(lat), lng: roughly(lng) });
};

export const isAuthorOf = (row, playerId) => row.created_by === playerId;

const requireAuthor = (row, playerId) => {
  if (isAuthorOf(row, playerId)) return;
  throw new Refusal('wrong_role', { message: 'Only the player who added a venue can correct it.' });
};

/** An author's correction. Once others use the venue, it has to remain the same place. */
export const correctVenue = async (db, playerId, id, changes) => {
  // A stranger is turned away before anyone is locked.
  requireAuthor(await requireListedVenue(db, id), playerId);
  return withVenueLocked(db, playerId, id, async (trx, row) => {
    requireAuthor(row, playerId);
    const edited = withChanges(row, changes);
    const isShared = (await playerIdsAt(trx, row.id)).some(other => other !== playerId);
    if (isShared) requireSamePlace(knownAs(row), edited);
    return store(trx, row, { ...edited, known_as: isShared ? JSON.stringify(knownAs(row)) : null });
  });
};

/** The operator's edit, which may change anything. */
export const editVenue = (db, id, changes) =>
  withVenueLocked(db, null, id, (trx, row) =>
    store(trx, row, { ...withChanges(row, changes), known_as: null }),
  );

/**
 * Moves everything at a duplicate to the venue that is kept. The duplicate stays, unlisted, for the
 * steps of matches' histories that named it, and to redirect what phones have queued.
 * Returns `{ duplicate, kept, matches }`, the last a count.
 */
export const mergeVenues = (db, duplicateId, keptId) =>
  withVenueLocked(db, null, duplicateId, async (trx, duplicate) => {
    const kept = await requireListedVenue(trx, keptId);
    if (duplicate.id !== duplicateId) throw invalid('id', 'The duplicate has been merged already.');
    if (duplicate.id === kept.id) throw invalid('id', 'Those are one and the same venue.');

    const repoint = (table, column) =>
      trx
        .updateTable(table)
        .set({ [column]: kept.id })
        .where(column, '=', duplicate.id);
    await announceVenue(trx, duplicate.id);
    const moved = await repoint('matches', 'venue_id').executeTakeFirst();
    for (const column of ['venue_id', 'previous_venue_id']) {
      await repoint('corrections', column).where('state', '=', 'open').execute();
    }
    await repoint('profiles', 'home_venue_id').execute();
    await repoint('venues', 'merged_into').execute();

    const isDuplicate = sql`id = ${duplicate.id}`;
    await venueIndex.remove(trx, isDuplicate);
    await trx
      .updateTable('venues')
      .set({ listed: 0, merged_into: kept.id })
      .where(isDuplicate)
      .execute();
    const { lat, lng } = kept.lat === null ? duplicate : kept;
    return {
      duplicate: publicVenue(duplicate),
      kept: await store(trx, kept, { ...kept, lat, lng }),
      matches: Number(moved.numUpdatedRows),
    };
  });
