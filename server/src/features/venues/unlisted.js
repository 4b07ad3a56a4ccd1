import { NO_VENUE } from '../../../../rules/venues.js';
import { withAccountLocked } from '../../players/locks.js';
import { requireWithinAllowance, venueRow } from './venues.js';

/** Stores venues that matches can name, and no list or search shows. Stored ones stay as they are. */
export const insertUnlisted = (trx, venues, playerId) =>
  trx
    .insertInto('venues')
    .values(venues.map(venue => ({ ...venueRow(venue, playerId), listed: 0 })))
    .onConflict(conflict => conflict.column('id').doNothing())
    .execute();

export const storeNoVenue = trx => insertUnlisted(trx, [NO_VENUE], null);

/** Gives a lost match its venue back without publishing it. */
export const addUnlistedVenue = (db, playerId, { id, name, city, country }, { rateLimits }) =>
  withAccountLocked(db, playerId, async trx => {
    if (id === NO_VENUE.id) return storeNoVenue(trx).then(() => NO_VENUE);
    const venue = { id, name, city: city ?? '', country: country ?? '' };
    await insertUnlisted(trx, [venue], playerId);
    if (rateLimits) await requireWithinAllowance(trx, playerId);
    return venue;
  });
