import { NO_VENUE } from '../../../../rules/venues.js';
import { withAccountLocked } from '../../players/locks.js';
import { venueRow } from './venues.js';

/** Gives a lost match its venue back without publishing it. A stored venue is left as it is. */
export const addUnlistedVenue = (db, playerId, { id, name, city, country }) =>
  withAccountLocked(db, playerId, async trx => {
    const isBuiltIn = id === NO_VENUE.id;
    const venue = isBuiltIn ? NO_VENUE : { id, name, city: city ?? '', country: country ?? '' };
    await trx
      .insertInto('venues')
      .values({ ...venueRow(venue, isBuiltIn ? null : playerId), listed: 0 })
      .onConflict(conflict => conflict.column('id').doNothing())
      .execute();
    return venue;
  });
