import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { timestamp } from '../src/db/values.js';
import { LIMITS, spendAttempt } from '../src/features/account/attempts.js';
import { runHousekeeping } from '../src/housekeeping.js';
import { startServer } from '../src/server.js';
import { codeIn, savedMails } from './support/mail.js';
import { clientFor, ok, PASSWORD } from './support/players.js';
import { refused, times, useServer } from './support/suite.js';

describe('rate limits', () => {
  // Behind a trusted proxy, a header stands for the client's network address.
  const server = useServer({ env: { RATE_LIMITS: 'on', TRUST_PROXY: 'true' } });
  const from = (address, url = server.url) => clientFor(url, null, { 'x-forwarded-for': address });

  const guess = (client, { email }) => client.post('/auth/signin', { email, password: 'wrong' });
  const guessMany = async (count, client, player) => {
    const replies = await Promise.all(times(count, () => guess(client, player)));
    return replies.filter(({ status }) => status === 401).length;
  };

  test('ten failed sign-ins lock an account for that address alone, for a while', async () => {
    const [ann, bob] = await server.players('Ann', 'Bob');
    const guesser = from('192.0.2.1');
    assert.equal(await guessMany(60, guesser, ann), 10);

    const locked = await guesser.post('/auth/signin', ann);
    await refused(locked, 429, 'rate_limited');
    assert.ok(locked.headers.get('retry-after') > 0);
    await ok(guesser.post('/auth/signin', bob));
    await ok(from('192.0.2.2').post('/auth/signin', ann));

    await server.db
      .updateTable('attempts')
      .set({ expires_at: timestamp(-1000) })
      .execute();
    await ok(guesser.post('/auth/signin', ann));
  });

  test('successful sign-ins do not count', async () => {
    const [ann] = await server.players('Ann');
    for (let count = 0; count < 12; count += 1)
      await ok(from('192.0.2.3').post('/auth/signin', ann));
  });

  test('guesses from many addresses meet a cap, which a reset clears', async () => {
    const [ann] = await server.players('Ann');
    let guesses = 0;
    for (let host = 1; host <= 6; host += 1) {
      guesses += await guessMany(10, from(`198.51.100.${host}`), ann);
    }
    assert.equal(guesses, 50);

    const owner = from('198.51.100.1');
    await ok(owner.post('/auth/reset', { email: ann.email }));
    const code = codeIn((await savedMails(server.dataDir)).at(-1));
    await ok(owner.post('/auth/reset', { email: ann.email, code, password: PASSWORD }));
    await ok(owner.post('/auth/signin', ann));
  });

  test('a client gains nothing by claiming addresses, or by changing within its /64', async () => {
    const [ann] = await server.players('Ann');
    for (let host = 1; host <= 10; host += 1) {
      await guess(from(`203.0.113.${host}, 2001:db8::${host}`), ann);
    }
    await refused(guess(from('2001:db8::ffff'), ann), 429, 'rate_limited');
  });

  test('a lock holds on a second server of the same database', async t => {
    const second = await startServer(server.settings);
    t.after(second.close);
    const [ann] = await server.players('Ann');
    await guessMany(10, from('192.0.2.4'), ann);
    await refused(guess(from('192.0.2.4', second.url), ann), 429, 'rate_limited');
  });

  test('one address gets five reset mails an hour, and always the same answer', async () => {
    const [{ email }] = await server.players('Ann');
    const replies = await Promise.all(
      times(8, () => from('192.0.2.5').post('/auth/reset', { email })),
    );
    assert.ok(replies.every(({ status }) => status === 202));
    const mails = await savedMails(server.dataDir);
    assert.equal(mails.filter(mail => mail.includes(email)).length, 5);
  });

  test('a stranger who uses up the mails and spoils their codes cannot keep the owner out', async () => {
    const [{ id, email }] = await server.players('Ann');
    const [owner, ...strangers] = [20, 21, 22].map(host => from(`192.0.2.${host}`));
    const ask = client => ok(client.post('/auth/reset', { email }));
    const reset = (client, code) => client.post('/auth/reset', { email, code, password: PASSWORD });
    const mails = async () =>
      (await savedMails(server.dataDir)).filter(mail => mail.includes(email));

    for (const stranger of strangers) await Promise.all(times(12, () => ask(stranger)));
    await ask(owner);
    assert.equal((await mails()).length, 10);

    const codes = server.db.updateTable('reset_codes').where('player_id', '=', id);
    await codes.set({ expires_at: timestamp(60_000) }).execute();
    await Promise.all([ask(owner), ask(owner)]);
    assert.equal((await mails()).length, 11);

    while ((await reset(strangers[0], '12345678')).status === 422) await ask(strangers[0]);
    await ask(owner);
    await ok(reset(owner, codeIn((await mails()).at(-1))));
  });

  test("a flood of wrong passwords from a club's wifi leaves each player a few tries", async () => {
    const network = '192.0.2.30';
    const flood = index =>
      spendAttempt(server, 'signIn', { email: `${index}@example.com`, network });
    await Promise.all(times(320, flood));

    const [ann, bob] = await server.players('Ann', 'Bob');
    await guess(from(network), ann);
    await ok(from(network).post('/auth/signin', ann));
    assert.equal(await guessMany(10, from(network), bob), 3);
  });

  test('sign-ups and resets from one network are capped', async () => {
    const network = '192.0.2.6';
    for (const kind of ['signUp', 'reset']) {
      await Promise.all(times(LIMITS[kind][0].max, () => spendAttempt(server, kind, { network })));
    }
    const email = 'one-more@example.com';
    const signUp = client => client.post('/auth/signup', { email, password: PASSWORD });
    await refused(signUp(from(network)), 429, 'rate_limited');
    await refused(from(network).post('/auth/reset', { email }), 429, 'rate_limited');
    await ok(signUp(from('192.0.2.7')));
  });

  test('other limits count by player, and leave room for a long queue', async () => {
    const [ann, bob] = await server.players('Ann', 'Bob');
    const send = player => player.post('/feedback', { category: 'idea', message: 'More charts' });
    await Promise.all(times(30, () => ok(send(ann))));
    await refused(send(ann), 429, 'rate_limited');
    await ok(send(bob));
    await Promise.all(times(150, () => ann.record(bob)));
  });

  test('housekeeping forgets what has expired, and only that', async () => {
    const { db } = server;
    const rowsOf = table => db.selectFrom(table).selectAll().execute();
    const [stale, live] = await server.players('Stale', 'Live');
    const longAgo = '2000-01-01T00:00:00.000Z';
    await db.updateTable('attempts').set({ expires_at: longAgo }).execute();
    await db.updateTable('reset_codes').set({ expires_at: longAgo }).execute();
    await db
      .updateTable('tokens')
      .set({ used_at: longAgo })
      .where('player_id', '<>', live.id)
      .execute();
    await ok(from('192.0.2.8').post('/auth/reset', { email: stale.email }));

    await runHousekeeping({ ...server, log: assert.fail });
    const left = await Promise.all(['attempts', 'reset_codes', 'tokens'].map(rowsOf));
    assert.deepEqual(
      left.map(rows => rows.length),
      [3, 1, 1],
    );
  });
});
