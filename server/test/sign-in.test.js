import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';

import { MIGRATIONS } from '../src/db/migrate.js';
import { DAY, timestamp } from '../src/db/values.js';
import { updateAccount } from '../src/features/account/accounts.js';
import { hashPassword } from '../src/features/account/passwords.js';
import { signIn, signUp } from '../src/features/account/sign-in.js';
import { clientFor, ok, PASSWORD, signUpPlayer } from './support/players.js';
import { refused, useServer } from './support/suite.js';

describe('signing up and in', () => {
  const server = useServer();
  const post = (path, body) => clientFor(server.url).post(path, body);
  const rowOf = (table, column, id) =>
    server.db.selectFrom(table).selectAll().where(column, '=', id).executeTakeFirst();

  test('an address ignores case and surrounding spaces', async () => {
    const signedUp = await post('/auth/signup', { email: ' Ann@Example.com ', password: PASSWORD });
    const again = { email: 'ANN@example.COM', password: PASSWORD };
    const signedIn = await ok(post('/auth/signin', again));

    assert.deepEqual([signedUp.status, signedIn.profile_id], [201, signedUp.body.profile_id]);
    assert.notEqual(signedIn.token, signedUp.body.token);
    await refused(post('/auth/signup', again), 409, 'email_taken');
  });

  test('an address is the same however it was pasted, or its domain rewritten', async () => {
    const SPELLINGS = [
      ['\u200Bzoe@example.com\u200E', 'zoe@example.com', '\u202Azoe@exam\u00ADple.com\u202C\u00A0'],
      ['zoe@xn--bcher-kva.example', 'Zoe@BÜCHER.example', 'zoe@bu\u0308cher.example'],
      ['zoe@пример.example', '\uFEFF zoe@xn--e1afmkfd.example'],
    ];
    for (const [first, ...others] of SPELLINGS) {
      const { id } = await signUpPlayer(server.url, { email: first });
      for (const email of others) {
        assert.equal(
          (await ok(post('/auth/signin', { email, password: PASSWORD }))).profile_id,
          id,
        );
        await refused(post('/auth/signup', { email, password: PASSWORD }), 409, 'email_taken');
      }
    }
  });

  test('a common password that was set earlier still signs in', async () => {
    const [{ id, email }] = await server.players('Ann');
    await updateAccount(server.db, id, { password_hash: await hashPassword('password') });
    await ok(post('/auth/signin', { email, password: 'password' }));
  });

  test('a bad address or password is named', async () => {
    const account = { email: 'new@example.com', password: PASSWORD };
    const wrong = {
      email: ['new', 'a@example.com,b@example.com', 'a@example.com\r\nBcc: b@example.com', 7],
      password: ['1234567', 'x'.repeat(129), 12345678, undefined],
    };
    for (const [field, values] of Object.entries(wrong)) {
      for (const value of values) {
        await refused(post('/auth/signup', { ...account, [field]: value }), 422, 'invalid', field);
      }
    }
  });

  test('a wrong password and an unknown address get the same answer', async () => {
    const [{ email }] = await server.players('Ann');
    const answerTo = body => refused(post('/auth/signin', body), 401, 'wrong_credentials');
    assert.equal(
      await answerTo({ email, password: 'wrong' }),
      await answerTo({ email: 'nobody@example.com', password: PASSWORD }),
    );
  });

  test('passwords and tokens are stored only as hashes', async () => {
    const { id, token } = await signUpPlayer(server.url);
    assert.match((await rowOf('accounts', 'id', id)).password_hash, /^\$argon2id\$/);
    assert.equal(Buffer.from(token.split('.')[1], 'base64url').length, 32);
    const { hash } = await rowOf('tokens', 'player_id', id);
    await refused(clientFor(server.url, hash).get('/profile'), 401, 'unauthorized');
  });

  test('signing out ends that token alone', async () => {
    const [ann] = await server.players('Ann');
    const other = clientFor(server.url, (await ok(post('/auth/signin', ann))).token);
    assert.equal((await ann.post('/auth/signout')).status, 204);
    await refused(ann.get('/profile'), 401, 'unauthorized');
    await ok(other.get('/profile'));
  });

  test('a token lasts two years from its last use, which is written at most daily', async () => {
    const [ann] = await server.players('Ann');
    const useAfter = async days => {
      const used_at = timestamp(-days * DAY);
      await server.db
        .updateTable('tokens')
        .set({ used_at })
        .where('player_id', '=', ann.id)
        .execute();
      const { status } = await ann.get('/profile');
      return [status, (await rowOf('tokens', 'player_id', ann.id)).used_at !== used_at];
    };
    assert.deepEqual(await useAfter(0.5), [200, false]);
    assert.deepEqual(await useAfter(729), [200, true]);
    assert.deepEqual(await useAfter(731), [401, false]);
  });

  test('before there is a profile, a token opens only what setting one up needs', async () => {
    const newcomer = await signUpPlayer(server.url, { name: null });
    await refused(newcomer.get('/profile'), 404, 'no_profile');
    for (const path of ['/matches', '/players?q=a', '/alerts', '/blocks', '/aggregate']) {
      await refused(newcomer.get(path), 409, 'no_profile');
    }
    await refused(newcomer.post('/feedback', {}), 409, 'no_profile');

    await newcomer.addVenue();
    for (const path of ['/venues', '/account', '/account/export']) await ok(newcomer.get(path));
    assert.equal((await newcomer.delete('/account')).status, 204);
  });
});

test('every account of release 0.1.0 opens, also where two spelt one address', async t => {
  const db = new Kysely({ dialect: new SqliteDialect({ database: new Sqlite(':memory:') }) });
  t.after(() => db.destroy());
  const services = { db, settings: { rateLimits: false } };
  const [released, ...later] = Object.values(MIGRATIONS);
  const ACCOUNTS = [
    ['ann@xn--bcher-kva.example', 'ann@bücher.example', 'her own words'],
    ['\u200Bbob@example.com', 'bob@example.com', 'his first account'],
    ['bob@example.com', 'bob@example.com', 'his second account'],
  ];

  await released.up(db);
  const ids = [];
  for (const [email, , password] of ACCOUNTS) {
    ids.push((await signUp(services, { email, password })).profile_id);
  }
  for (const migration of later) await migration.up(db);

  for (const [index, [, email, password]] of ACCOUNTS.entries()) {
    assert.equal((await signIn(services, { email, password }, '192.0.2.1')).profile_id, ids[index]);
  }
});
