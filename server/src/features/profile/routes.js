import { PROFILE_FIELDS, profileSchema } from '../../../../rules/schemas/profile.js';
import { validate } from '../../../../rules/schemas/validate.js';
import { perHour } from '../../http/limits.js';
import { Refusal } from '../../http/refusal.js';
import { searchQuery } from '../../http/search-query.js';
import { findProfile, saveProfile } from './profiles.js';
import { searchPlayers, unavailableRivals } from './search.js';

// A rename rewrites every match of the player.
const rateLimit = perHour(120);

export const profileRoutes = (app, { db }) => {
  app.get('/profile', { config: { access: 'account' } }, async ({ player }) => {
    const profile = await findProfile(db, player.id);
    if (!profile) throw new Refusal('no_profile', { status: 404 });
    return profile;
  });

  app.put('/profile', { config: { access: 'account', rateLimit } }, async ({ player, body }) =>
    saveProfile(db, player.id, {
      region: null,
      home_venue_id: null,
      ...validate(profileSchema, body),
    }),
  );

  app.patch('/profile', { config: { rateLimit } }, async ({ player, body }) => {
    const given = PROFILE_FIELDS.filter(field => body?.[field] !== undefined);
    return saveProfile(db, player.id, validate(profileSchema.pick(given), body));
  });

  app.get('/players', async ({ player, query }) => ({
    players: await searchPlayers(db, player.id, searchQuery(query)),
  }));

  app.get('/players/unavailable', async ({ player }) => ({
    ids: await unavailableRivals(db, player.id),
  }));
};
