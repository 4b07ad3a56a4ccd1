import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { startServer } from '../../../src/server.js';
import { upload } from '../../imports/files.js';
import { invite } from '../../support/guests.js';
import { latestSavedCode } from '../../support/mail.js';
import { ok, resultOf } from '../../support/players.js';

const sheetOf = (opponent, day) =>
  `Date,Opponent,Score,Venue\n${day},${opponent},3-0,${opponent} Hall`;

const unsubscribeKeyOf = async (site, player) => {
  await ok(player.post('/account/email'));
  await ok(
    player.post('/account/email/confirm', { code: await latestSavedCode(site.env.DATA_DIR) }),
  );
  const account = db => db.selectFrom('accounts').selectAll().where('id', '=', player.id);
  return (await site.inspect(db => account(db).executeTakeFirst())).unsubscribe_key;
};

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
  const unsubscribeKey = await unsubscribeKeyOf(site, spare);
  await ok(player.post('/account/email'));
  return {
    player,
    rival,
    spare,
    own: await player.record(rival, values),
    theirs: await rival.record(player, values),
    disputed: await rival.correct(await player.record(rival, values), note),
    declined: await rival.decline(await player.record(rival, values)),
    guest: await player.record(`${mark} guest`, values),
    liveToken: await invite(player, `${mark} guest`),
    usedToken,
    unsubscribeKey,
    addressCode: await latestSavedCode(site.env.DATA_DIR),
    imported: await ok(upload(site.url, player, sheetOf(`${mark} veteran`, day))),
    alert: (await player.alerts())[0],
  };
};

const credentials = ({ email, password }) => ({ email, password });
const review = ({ disputed }) => ({ id: disputed.corrections[0].id });
const entry = ({ own, rival }) => ({ ...resultOf(own), opponent_id: rival.id, guest_name: null });
const guestOf = ({ guest }) => ({ guest_name: guest.guest_name });
const linkOf = s => ({ ...guestOf(s), opponent_id: s.rival.id });
const versioned = ({ id, version }) => ({ id, version });
const aboutTwins = { rematch: undefined, distinct_from: undefined };
const place = { lat: 53.8, lng: -1.5 };
const page = { limit: 1, cursor: undefined };
const plain = () => ({});

/**
 * For each route, a good request in a scene: `{ id, query, body, rawBody, by }`. `id` fills the path,
 * and `by` is the sender if not the scene's player. An undefined field is one that the route also reads.
 */
export const GOOD_REQUESTS = {
  'GET /': plain,
  'GET /app': plain,
  'GET /app/*': () => ({ id: 'index.html' }),
  'GET /app/sw.js': plain,
  'GET /health': plain,
  'GET /contact': plain,
  'GET /mail': plain,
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
  'POST /account/email': s => ({
    body: { email: `${randomUUID()}@example.com`, password: s.player.password },
  }),
  'POST /account/email/confirm': s => ({ body: { code: s.addressCode } }),
  'POST /account/password': s => ({
    by: s.spare,
    body: { password: s.spare.password, new_password: 'a longer rally' },
  }),
  'PUT /account/reminders': () => ({ body: { reminders: false } }),
  'GET /unsubscribe/:key': s => ({ id: s.unsubscribeKey }),
  'POST /unsubscribe/:key': s => ({ id: s.unsubscribeKey }),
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
  'PATCH /profile': () => ({
    body: {
      display_name: undefined,
      region: 'Giza',
      home_venue_id: undefined,
      visibility: undefined,
    },
  }),
  'GET /players/unavailable': plain,
  'GET /players': s => ({ query: { q: s.rival.name } }),
  'GET /venues': () => ({ query: { q: undefined, ...place, ...page } }),
  'POST /venues': () => ({
    body: { id: undefined, name: 'Hall', city: 'York', country: 'GB', ...place, dry_run: false },
  }),
  'GET /venues/:id': s => ({ id: s.own.venue_id }),
  'PATCH /venues/:id': s => ({
    id: s.own.venue_id,
    body: { name: undefined, city: undefined, country: undefined, ...place },
  }),
  'GET /matches': () => ({ query: { ...page, since: undefined, wait: 0.01, unread: undefined } }),
  'POST /matches': s => ({ body: { id: undefined, ...entry(s) } }),
  'POST /matches/link': s => ({ body: { opponent_id: s.rival.id, match_ids: [s.guest.id] } }),
  'GET /matches/:id': s => ({ id: s.own.id }),
  'PATCH /matches/:id': s => ({
    id: s.own.id,
    body: { ...entry(s), version: 1, opponent_games: 0 },
  }),
  'DELETE /matches/:id': s => ({ id: s.own.id }),
  'POST /matches/:id/approve': s => ({
    id: s.theirs.id,
    body: { version: 1, ...aboutTwins, replaces: undefined },
  }),
  'POST /matches/approve': s => ({ body: { matches: [versioned(s.theirs)] } }),
  'POST /matches/settle': s => ({
    body: { pairs: [{ keep: versioned(s.theirs), drop: versioned(s.own) }] },
  }),
  'POST /matches/:id/rematch': s => ({ id: s.theirs.id, body: { distinct_from: [s.own.id] } }),
  'POST /matches/:id/keep': s => ({ id: s.declined.id }),
  'POST /matches/:id/corrections': s => ({
    id: s.theirs.id,
    body: { id: undefined, ...resultOf(s.theirs), version: 1, opponent_games: 0, note: 'No' },
  }),
  'POST /matches/:id/decline': s => ({ id: s.theirs.id }),
  'DELETE /matches/:id/decline': s => ({ id: s.theirs.id }),
  'POST /matches/:id/read': s => ({ id: s.theirs.id }),
  'DELETE /corrections/:id': s => ({ ...review(s), by: s.rival }),
  'POST /corrections/:id/accept': s => ({ ...review(s), body: aboutTwins }),
  'POST /corrections/:id/reject': review,
  'GET /guests/handovers': plain,
  'POST /guests/rename': s => ({ body: { ...guestOf(s), new_name: 'New name', merge: true } }),
  'POST /guests/link': s => ({ body: { ...linkOf(s), match_ids: [s.guest.id] } }),
  'POST /guests/unlink': s => ({ body: linkOf(s) }),
  'POST /invitations': s => ({ body: guestOf(s) }),
  'POST /invitations/revoke': s => ({ body: guestOf(s) }),
  'POST /invitations/preview': s => ({ body: { token: s.liveToken } }),
  'POST /invitations/accept': s => ({ by: s.spare, body: { token: s.usedToken } }),
  'POST /imports': s => ({
    query: {
      id: undefined,
      dry_run: false,
      me: undefined,
      date_order: 'dmy',
      columns: undefined,
      venue_id: s.own.venue_id,
      venues: undefined,
    },
    rawBody: sheetOf('Tom Reed', '2001-02-03'),
  }),
  'GET /imports': plain,
  'DELETE /imports/:id': s => ({ id: s.imported.id }),
  'GET /alerts': () => ({ query: page }),
  'POST /alerts/read': s => ({ body: { match_id: undefined, until: s.alert.created_at } }),
  'POST /alerts/:id/read': s => ({ id: s.alert.id }),
  'GET /blocks': plain,
  'PUT /blocks/:id': s => ({ id: s.rival.id, body: { decline_pending: true } }),
  'DELETE /blocks/:id': s => ({ id: s.rival.id }),
  'POST /feedback': s => ({
    body: {
      id: undefined,
      category: 'idea',
      message: 'Doubles, please.',
      player_id: s.rival.id,
      venue_id: undefined,
    },
  }),
  'GET /aggregate/latest': plain,
  'GET /aggregate': () => ({ query: { period: '2024' } }),
};

/** The routes that the app really has, as "METHOD /path". Fails if one has no good request. */
export const routesOf = async settings => {
  const routes = [];
  const note = ({ method, url }) => {
    for (const each of [method].flat()) if (each !== 'HEAD') routes.push(`${each} ${url}`);
  };
  const server = await startServer(settings, { extend: app => void app.addHook('onRoute', note) });
  await server.close();
  assert.deepEqual(routes.sort(), Object.keys(GOOD_REQUESTS).sort());
  return routes;
};
