import { DEFAULT_VISIBILITY } from '../../../../rules/players.js';
import { timestamp } from '../../db/values.js';
import { withPlayersLocked } from '../../players/locks.js';
import { announceMatchesOf, rivalIdsOf } from '../matches/sides.js';
import { findVenueSummary, requireVenue } from '../venues/venues.js';
import { indexPlayerName } from './search.js';

const findProfileRow = (db, playerId) =>
  db
    .selectFrom('profiles')
    .innerJoin('accounts', 'accounts.id', 'profiles.id')
    .select(['profiles.id', 'email', 'display_name', 'country', 'region', 'home_venue_id'])
    .select(['visibility', 'profiles.created_at'])
    .where('profiles.id', '=', playerId)
    .where('display_name', 'is not', null)
    .executeTakeFirst();

/** The player's own profile, or null before it is set up. */
export const findProfile = async (db, playerId) => {
  const profile = await findProfileRow(db, playerId);
  if (!profile) return null;
  const homeVenue = profile.home_venue_id && (await findVenueSummary(db, profile.home_venue_id));
  return { ...profile, deleted: false, home_venue: homeVenue };
};

export const saveProfile = (db, playerId, values) => {
  const isRename = stored => stored !== undefined && stored.display_name !== values.display_name;
  const findRivalsToTell = async trx =>
    isRename(await findProfileRow(trx, playerId)) ? rivalIdsOf(trx, playerId) : [];

  return withPlayersLocked(db, playerId, findRivalsToTell, async ({ trx }) => {
    if (values.home_venue_id) await requireVenue(trx, values.home_venue_id, 'home_venue_id');
    const stored = await findProfileRow(trx, playerId);
    await trx
      .updateTable('profiles')
      .set({
        display_name: values.display_name,
        country: values.country,
        region: values.region ?? null,
        home_venue_id: values.home_venue_id ?? null,
        // Leaving it out must never make a private player findable.
        visibility: values.visibility ?? stored?.visibility ?? DEFAULT_VISIBILITY,
        created_at: stored?.created_at ?? timestamp(),
      })
      .where('id', '=', playerId)
      .execute();
    if (stored?.display_name !== values.display_name)
      await indexPlayerName(trx, playerId, values.display_name);
    if (isRename(stored)) await announceMatchesOf(trx, playerId);
    return findProfile(trx, playerId);
  });
};
