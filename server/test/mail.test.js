import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { timestamp } from '../src/db/values.js';
import { startServer } from '../src/server.js';
import { codeIn, startMailbox, untilAllMailed } from './support/mail.js';
import { clientFor, ok, signUpPlayer } from './support/players.js';
import { seedPlayers } from './support/seed.js';
import { startTestServer } from './support/server.js';
import { createSite } from './support/site.js';
import { times } from './support/suite.js';
import { until } from './support/until.js';

const askForCode = (url, { email }) => ok(clientFor(url).post('/auth/reset', { email }));
const mailStatus = async url => (await ok(clientFor(url).get('/mail'))).status;

const setUp = async (t, { options, urlOf = url => url } = {}) => {
  const mailbox = await startMailbox(options);
  const env = { ...mailbox.env, SMTP_URL: urlOf(mailbox.env.SMTP_URL) };
  const server = await startTestServer({ env });
  t.after(() => server.close().finally(mailbox.close));
  return { mailbox, server };
};

describe('the mail queue', { concurrency: true }, () => {
  test('a code outlives an SMTP outage and a restart', async t => {
    const mailbox = await startMailbox();
    const site = await createSite(t, { env: mailbox.env });
    t.after(mailbox.close);
    const [ann] = await site.players('Ann');
    mailbox.isDown = true;
    const first = await site.start();
    await askForCode(site.url, ann);
    assert.equal(await mailStatus(site.url), 'failing');
    await first.stop();

    mailbox.isDown = false;
    await site.start();
    const reset = { email: ann.email, code: await mailbox.nextCode(), password: 'a new start' };
    await ok(clientFor(site.url).post('/auth/reset', reset));
    assert.equal(await mailStatus(site.url), 'working');
  });

  test('two servers of one database send each mail once, and keep no code', async t => {
    const { mailbox, server } = await setUp(t);
    const second = await startServer(server.settings, { log: () => {} });
    const players = await seedPlayers(
      server.db,
      times(12, () => ({ name: 'Player' })),
    );
    mailbox.isDown = true;
    await Promise.all(players.map(player => askForCode(server.url, player)));
    await until(() => server.logged.length >= players.length);
    mailbox.isDown = false;

    await untilAllMailed(server.db).finally(second.close);
    assert.deepEqual(
      players.map(({ email }) => mailbox.unread(email).length),
      players.map(() => 1),
    );
  });

  test('a late code says how long it has left, and an expired one is dropped', async t => {
    const { mailbox, server } = await setUp(t);
    const [late, expired] = await seedPlayers(server.db, [{ name: 'Ann' }, { name: 'Bob' }]);
    mailbox.isDown = true;
    for (const [player, left] of [
      [late, 4 * 60_000],
      [expired, -1],
    ]) {
      await askForCode(server.url, player);
      const queued = server.db.updateTable('mail_queue').where('player_id', '=', player.id);
      await queued.set({ expires_at: timestamp(left) }).execute();
    }
    await until(() => server.logged.length >= 2);
    mailbox.isDown = false;

    await untilAllMailed(server.db);
    const [mail, ...others] = mailbox.unread();
    assert.deepEqual([mail.to, others], [[late.email], []]);
    assert.match(mail.text, /for 4 minutes/);
  });

  test("the export lists a player's queued mail without its code, and deletion removes it", async t => {
    const { mailbox, server } = await setUp(t);
    const ann = await signUpPlayer(server.url);
    mailbox.isDown = true;
    await askForCode(server.url, ann);

    const exported = await ok(ann.get('/account/export'));
    const { details, created_at } = await server.db
      .selectFrom('mail_queue')
      .selectAll()
      .executeTakeFirst();
    assert.deepEqual(exported.queued_mail, [{ kind: 'reset_code', to: ann.email, created_at }]);
    assert.ok(!JSON.stringify(exported).includes(JSON.parse(details).code));

    await ok(ann.delete('/account'));
    assert.deepEqual(await server.db.selectFrom('mail_queue').selectAll().execute(), []);
  });

  test('a recipient who is refused for good is not tried again, nor logged', async t => {
    const onRcptTo = ({ address }, session, done) => done(new Error(`No ${address} here`));
    const { server } = await setUp(t, { options: { onRcptTo } });
    const ann = await signUpPlayer(server.url);
    await askForCode(server.url, ann);
    await untilAllMailed(server.db);
    assert.equal(server.logged.length, 1);
    assert.ok(!server.logged[0].includes(ann.email));
  });
});

describe('mail with SMTP credentials', { concurrency: true }, () => {
  const signingIn = async (t, query, disabledCommands) => {
    const signIns = [];
    const onAuth = ({ username }, { secure }, done) => {
      signIns.push({ secure });
      done(null, { user: username });
    };
    const scene = await setUp(t, {
      options: { onAuth, allowInsecureAuth: true, disabledCommands, logger: false },
      urlOf: url => url.replace('//', '//club:se%40cret@') + query,
    });
    await askForCode(scene.server.url, await signUpPlayer(scene.server.url));
    return { ...scene, signIns };
  };

  for (const query of ['', '?requireTLS=false', '?ignoreTLS=true', '?opportunisticTLS=true']) {
    test(`never goes in plain text, given "${query}"`, async t => {
      const { mailbox, server, signIns } = await signingIn(t, query, ['STARTTLS']);
      await until(() => server.logged.length + signIns.length > 0);
      assert.equal(await mailStatus(server.url), 'failing');
      assert.deepEqual([signIns, mailbox.unread()], [[], []]);
    });
  }

  test('goes once the connection is encrypted', async t => {
    // smtp-server's own certificate is signed by nobody.
    const { mailbox, signIns } = await signingIn(t, '?tls.rejectUnauthorized=false', []);
    assert.ok(codeIn((await mailbox.next()).text));
    assert.deepEqual(signIns, [{ secure: true }]);
  });
});
