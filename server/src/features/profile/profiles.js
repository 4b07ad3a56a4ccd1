import { DEFAULT_VISIBILITY } from '../../../../rules/players.js';
import { timestamp } from '../../db/values.js';
import { withPlayersLocked } from '../../players/locks.js';
import { announceProfiles } from '../../players/news.js';
import { announceMatchesOf, matchSides, rivalIdsOf } from '../matches/sides.js';
import { findVenueSummary, requireVenue } from '../venues/venues.js';
import { indexPlayerName } from './search.js';

// A rename reaches phones through each of the player's matches. Up to this many take a moment.
const SHORT_CAREER = 200;

const findProfileRow = (db, playerId) =>
  db
    .selectFrom('profiles')
    .innerJoin('accounts', 'accounts.id', 'profiles.id')
    .select(['profiles.id', 'email', 'display_name', 'country', 'region', 'home_venue_id'])
    .select(['visibility', 'profiles.created_at', 'email_confirmed_at', 'reminders'])
    .where('profiles.id', '=', playerId)
    .where('display_name', 'is not', null)
    .executeTakeFirst();

/** The player's own profile, or null before it is set up. */
export const findProfile = async (db, playerId) => {
  const row = await findProfileRow(db, playerId);
  if (!row) return null;
  const { email_confirmed_at, reminders, ...profile } = row;
  return {
    ...profile,
    email_confirmed: Boolean(email_confirmed_at),
    reminders: Boolean(reminders),
    deleted: false,
    home_venue: profile.home_venue_id && (await findVenueSummary(db, profile.home_venue_id)),
  };
};

const hasLongCareer = (db, playerId) =>
  db
    .selectFrom(matchSides(db))
    .select('id')
    .where('player_id', '=', playerId)
    .limit(1)
    .offset(SHORT_CAREER)
    .executeTakeFirst();

const writeProfile = (db, playerId, changes) => {
  const { display_name: name, home_venue_id: venueId } = changes;
  const isRename = stored => name !== undefined && name !== stored?.display_name;
  const findRivalsToTell = async trx =>
    isRename(await findProfileRow(trx, playerId)) ? rivalIdsOf(trx, playerId) : [];

  return withPlayersLocked(db, playerId, findRivalsToTell, async ({ trx }) => {
    const stored = await findProfileRow(trx, playerId);
    await trx
      .updateTable('profiles')
      .set({
        ...changes,
        home_venue_id: venueId && (await requireVenue(trx, venueId, 'home_venue_id')),
        // Leaving it out must never make a private player findable.
        visibility: changes.visibility ?? stored?.visibility ?? DEFAULT_VISIBILITY,
        created_at: stored?.created_at ?? timestamp(),
      })
      .where('id', '=', playerId)
      .execute();
    if (isRename(stored)) {
      await indexPlayerName(trx, playerId, name);
      await announceMatchesOf(trx, playerId);
    }
    await announceProfiles(trx, [playerId]);
    return findProfile(trx, playerId);
  });
};

/** Sets the given fields of the profile, and keeps the rest. */
export const saveProfile = async (db, playerId, changes) =>
  changes.display_name && (await hasLongCareer(db, playerId))
    ? db.longWrite(lane => writeProfile(lane, playerId, changes))
    : writeProfile(db, playerId, changes);
