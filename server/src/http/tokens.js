import { randomBytes } from 'node:crypto';

import { sql } from 'kysely';

import { readEpoch } from '../db/epoch.js';
import { preparedRow } from '../db/prepared.js';
import { DAY, digest, timestamp } from '../db/values.js';
import { Refusal } from './refusal.js';

const LIFETIME = 730 * DAY;

const findToken = preparedRow((db, $) =>
  db
    .selectFrom('tokens')
    .leftJoin('profiles', 'profiles.id', 'tokens.player_id')
    .select(['player_id', 'used_at', 'seq', sql`display_name is not null`.as('has_profile')])
    .where('hash', '=', $.hash),
);

// A token starts with the epoch that gave it out. If a restore has lost the token, it has also lost
// what was recorded with it, and the phone has to know before it clears its own copy.
const isFromAnotherEpoch = (token, epoch) =>
  /^[0-9a-f]+\./.test(token) && !token.startsWith(`${epoch}.`);

export const issueToken = async (trx, playerId) => {
  const token = `${await readEpoch(trx)}.${randomBytes(32).toString('base64url')}`;
  await trx
    .insertInto('tokens')
    .values({ hash: digest(token), player_id: playerId, used_at: timestamp() })
    .execute();
  return { token, profile_id: playerId };
};

export const revokeToken = (trx, hash) =>
  trx.deleteFrom('tokens').where('hash', '=', hash).execute();

export const revokeTokensOf = (trx, playerId, keptHash = '') =>
  trx
    .deleteFrom('tokens')
    .where('player_id', '=', playerId)
    .where('hash', '<>', keptHash)
    .execute();

export const removeExpiredTokens = db =>
  db.deleteFrom('tokens').where('used_at', '<', timestamp(-LIFETIME)).execute();

const renewToken = (db, hash) =>
  db
    .transaction()
    .execute(trx =>
      trx.updateTable('tokens').set({ used_at: timestamp() }).where('hash', '=', hash).execute(),
    );

/**
 * The hook that sets `request.player`. Every route needs a token and a profile, unless its config
 * has `access: 'open'` (neither) or `access: 'account'` (a token alone).
 */
export const createAuthenticator =
  ({ db, epoch, log }) =>
  async request => {
    const { access } = request.routeOptions.config;
    if (access === 'open') return;

    const bearer = /^Bearer +(\S+)$/i.exec(request.headers.authorization)?.[1];
    // Named, so that a phone whose token a redirect dropped does not take this for a sign-out.
    if (!bearer) throw new Refusal('unauthorized', { field: 'authorization' });
    const hash = digest(bearer);
    const token = await findToken(db, { hash });
    const age = token && Date.now() - Date.parse(token.used_at);
    if (!token && isFromAnotherEpoch(bearer, epoch)) throw new Refusal('server_restored');
    if (!token || age > LIFETIME) throw new Refusal('unauthorized');
    if (!token.player_id) throw new Refusal('account_deleted');
    if (!token.has_profile && access !== 'account') throw new Refusal('no_profile');

    // A full disk must not stop players from reading.
    if (age > DAY) await renewToken(db, hash).catch(error => log('token renewal failed', error));
    request.player = { id: token.player_id, seq: token.seq, tokenHash: hash };
  };
