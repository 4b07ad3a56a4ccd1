import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { startServer } from '../../../src/server.js';
import { invite } from '../../support/guests.js';
import { ok, resultOf } from '../../support/players.js';

/**
 * Two players and something for every route to act on. Each text that the two have written holds
 * `mark`, and each of their matches was played on `day`.
 */
export const setScene = async (site, mark, day = '2024-05-04') => {
  const [player, rival, spare] = await site.players(`${mark} A`, `${mark} B`, `${mark} C`);
  const values = { played_on: day };
  const note = { opponent_games: 2, note: `${mark} note` };
  await player.updateProfile({ region: `${mark} region` });
  await ok(player.post('/feedback', { category: 'other', message: `${mark} feedback` }));
  await rival.record(`${mark} friend`, values);
  const usedToken = await invite(rival, `${mark} friend`);
  await ok(spare.post('/invitations/accept', { token: usedToken }));
  return {
    player,
    rival,
    spare,
    own: await player.record(rival, values),
    theirs: await rival.record(player, values),
    disputed: await rival.correct(await player.record(rival, values), note),
    guest: await player.record(`${mark} guest`, values),
    liveToken: await invite(player, `${mark} guest`),
    usedToken,
    alert: (await player.alerts())[0],
  };
};

const credentials = ({ email, password }) => ({ email, password });
const review = ({ disputed }) => ({ id: disputed.corrections[0].id });
const entry = ({ own, rival }) => ({ ...resultOf(own), opponent_id: rival.id, guest_name: null });
const guestOf = ({ guest }) => ({ guest_name: guest.guest_name });
const linkOf = s => ({ ...guestOf(s), opponent_id: s.rival.id });
const place = { lat: 53.8, lng: -1.5 };
const page = { limit: 1, cursor: undefined };
const plain = () => ({});

/**
 * For each route, a good request in a scene: `{ id, query, body, by }`. `id` fills the path, and `by`
 * is the sender if not the scene's player. An undefined field is one that the route also reads.
 */
export const GOOD_REQUESTS = {
  'GET /': plain,
  'GET /app': plain,
  'GET /app/*': () => ({ id: 'index.html' }),
  'GET /health': plain,
  'POST /auth/signup': s => ({
    body: { email: `${randomUUID()}@example.com`, password: s.spare.password },
  }),
  'POST /auth/signin': s => ({ body: credentials(s.spare) }),
  'POST /auth/reset': s => ({
    body: { email: s.spare.email, code: undefined, password: undefined },
  }),
  'POST /auth/signout': s => ({ by: s.spare }),
  'GET /account': plain,
  'GET /account/export': () => ({ query: { format: 'json' } }),
  'DELETE /account': s => ({ by: s.spare }),
  'GET /profile': plain,
  'PUT /profile': s => ({
    body: {
      display_name: 'New name',
      country: 'EG',
      region: 'Giza',
      home_venue_id: s.own.venue_id,
      visibility: 'public',
    },
  }),
  'GET /players': s => ({ query: { q: s.rival.name } }),
  'GET /venues': () => ({ query: { q: undefined, ...place, ...page } }),
  'POST /venues': () => ({
    body: { id: undefined, name: 'Hall', city: 'York', country: 'GB', ...place, dry_run: false },
  }),
  'GET /matches': () => ({ query: { ...page, since: undefined } }),
  'POST /matches': s => ({ body: { id: undefined, ...entry(s) } }),
  'POST /matches/link': s => ({ body: { opponent_id: s.rival.id, match_ids: [s.guest.id] } }),
  'GET /matches/:id': s => ({ id: s.own.id }),
  'PATCH /matches/:id': s => ({
    id: s.own.id,
    body: { ...entry(s), version: 1, opponent_games: 0 },
  }),
  'DELETE /matches/:id': s => ({ id: s.own.id }),
  'POST /matches/:id/approve': s => ({ id: s.theirs.id, body: { version: 1 } }),
  'POST /matches/:id/corrections': s => ({
    id: s.theirs.id,
    body: { id: undefined, ...resultOf(s.theirs), version: 1, opponent_games: 0, note: 'No' },
  }),
  'POST /matches/:id/decline': s => ({ id: s.theirs.id }),
  'DELETE /matches/:id/decline': s => ({ id: s.theirs.id }),
  'POST /matches/:id/read': s => ({ id: s.theirs.id }),
  'POST /corrections/:id/accept': review,
  'POST /corrections/:id/reject': review,
  'GET /guests/handovers': plain,
  'POST /guests/rename': s => ({ body: { ...guestOf(s), new_name: 'New name', merge: true } }),
  'POST /guests/link': s => ({ body: { ...linkOf(s), match_ids: [s.guest.id] } }),
  'POST /guests/unlink': s => ({ body: linkOf(s) }),
  'POST /invitations': s => ({ body: guestOf(s) }),
  'POST /invitations/revoke': s => ({ body: guestOf(s) }),
  'POST /invitations/preview': s => ({ body: { token: s.liveToken } }),
  'POST /invitations/accept': s => ({ by: s.spare, body: { token: s.usedToken } }),
  'GET /alerts': () => ({ query: page }),
  'POST /alerts/read': plain,
  'POST /alerts/:id/read': s => ({ id: s.alert.id }),
  'GET /blocks': plain,
  'PUT /blocks/:id': s => ({ id: s.rival.id, body: { decline_pending: true } }),
  'DELETE /blocks/:id': s => ({ id: s.rival.id }),
  'POST /feedback': () => ({ body: { category: 'idea', message: 'Doubles, please.' } }),
  'GET /aggregate': () => ({ query: { period: '2024' } }),
};

/** The routes that the app really has, as "METHOD /path". Fails if one has no good request. */
export const routesOf = async settings => {
  const routes = [];
  const note = ({ method, url }) => method !== 'HEAD' && routes.push(`${method} ${url}`);
  const server = await startServer(settings, { extend: app => void app.addHook('onRoute', note) });
  await server.close();
  assert.deepEqual(routes.sort(), Object.keys(GOOD_REQUESTS).sort());
  return routes;
};
