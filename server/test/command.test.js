import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { readSettings } from '../src/settings.js';
import { OperatorError } from '../src/utils/operator-error.js';
import { failsWith, runCommand, spawnServer } from './support/command.js';
import { ok, playerFor, signUpPlayer } from './support/players.js';
import { freePort } from './support/postgres.js';
import { createStorage } from './support/server.js';
import { refused, useServer } from './support/suite.js';

describe('the command', () => {
  const server = useServer();

  const assertReason = (args, env, reason) =>
    failsWith(runCommand(args, { ...server.env, ...env }), reason);

  test('serves, says where things are, stops cleanly and keeps its data', async t => {
    const { env, remove } = await createStorage();
    const servers = await Promise.all([spawnServer(env), spawnServer(env)]);
    t.after(() => Promise.all(servers.map(each => each.stop())).then(remove));
    const ann = await signUpPlayer(servers[0].url);
    const match = await ann.record('Uncle Ray');

    for (const each of servers) {
      const { code, stdout, stderr } = await each.stop();
      assert.deepEqual([code, stderr], [0, '']);
      assert.match(stdout, new RegExp(`${each.url}/app/\nData: .*${env.DATA_DIR}\nMail: .*file`));
    }
    servers.push(await spawnServer(env));
    assert.deepEqual(await playerFor(servers[2].url, ann).matches(), [match]);
  });

  test('gives a one-line reason when it cannot start', async () => {
    const DATABASE_URL = `postgres://user:secret@127.0.0.1:${await freePort()}/squash`;
    await assertReason([], { PORT: new URL(server.url).port }, /^Port \d+ is in use/);
    await assertReason([], { PORT: 'eighty' }, /^PORT must be/);
    await assertReason([], { DATABASE_URL }, /^Cannot open the database(?!.*secret).*ECONNREFUSED/);
    await assertReason([], { DATA_DIR: `${process.execPath}/data` }, /^Cannot use DATA_DIR/);
  });

  test('leaves a database from a newer release alone', async t => {
    const future = { name: '999-future', timestamp: '2999-01-01T00:00:00.000Z' };
    await server.db.insertInto('kysely_migration').values(future).execute();
    t.after(() =>
      server.db.deleteFrom('kysely_migration').where('name', '=', future.name).execute(),
    );
    await assertReason([], {}, /newer release/);
  });

  test('deletes an account while the server runs', async () => {
    const [ann, bob] = await server.players('Ann', 'Bob');
    const match = await ann.record(bob);
    const { code } = await runCommand(['delete-account', ann.email.toUpperCase()], server.env);

    assert.equal(code, 0);
    await refused(ann.get('/profile'), 401, 'account_deleted');
    assert.equal((await bob.match(match)).recorder.display_name, 'Deleted player');
    await assertReason(['delete-account', ann.email], {}, /^No account has/);
  });

  test('compacts the database, and loses nothing', async () => {
    const [ann, bob] = await server.players('Ann', 'Bob');
    const match = await ann.record(bob);
    assert.equal((await runCommand(['compact'], server.env)).code, 0);
    assert.deepEqual(await bob.matches(), [match]);
  });

  test("prints feedback as plain text, with its sender's address", async () => {
    const [ann] = await server.players('Ann');
    await ok(ann.post('/feedback', { category: 'idea', message: 'Doubles,\nplease\u001b[2J' }));
    const { stdout } = await runCommand(['feedback'], server.env);
    assert.ok(stdout.endsWith(`  idea  ${ann.email}\n    Doubles,\n    please[2J\n`));

    const later = await runCommand(['feedback', '--since', '2999-01-01'], server.env);
    assert.equal(later.stdout, 'No feedback.\n');
    const elsewhere = { DATA_DIR: `${server.dataDir}/typo`, DATABASE_URL: '' };
    await assertReason(['feedback'], elsewhere, /no database in/);
  });
});

describe('settings', () => {
  test('the defaults are loopback, with limits on and no proxy trusted', () => {
    const { host, port, rateLimits, trustProxy, databaseUrl, smtp } = readSettings({});
    assert.deepEqual(
      [host, port, rateLimits, trustProxy, databaseUrl, smtp],
      ['127.0.0.1', 3000, true, false, null, null],
    );
  });

  test('an unsafe or half-made setting is refused by name', () => {
    const cases = [
      [{ HOST: '0.0.0.0' }, /needs HTTPS/],
      [{ HOST: '127.example.com' }, /needs HTTPS/],
      [{ HOST: '0.0.0.0', TRUST_PROXY: 'true', RATE_LIMITS: 'off' }, /^RATE_LIMITS=off/],
      [{ RATE_LIMITS: 'no' }, /^RATE_LIMITS/],
      [{ TRUST_PROXY: '10.0.0.0/33' }, /^TRUST_PROXY/],
      [{ TLS_CERT: 'cert.pem' }, /TLS_KEY/],
      [{ TLS_CERT: 'missing.pem', TLS_KEY: 'missing.pem' }, /PEM/],
      [{ SMTP_URL: 'smtp://localhost' }, /MAIL_FROM/],
      [{ SMTP_URL: 'localhost:25', MAIL_FROM: 'a@example.com' }, /^SMTP_URL/],
      [{ DATABASE_URL: 'mysql://localhost/squash' }, /^DATABASE_URL/],
    ];
    for (const [env, reason] of cases) {
      assert.throws(
        () => readSettings(env),
        error => error instanceof OperatorError && reason.test(error.message),
      );
    }
    const proxied = readSettings({ HOST: '0.0.0.0', TRUST_PROXY: '10.0.0.0/8, ::1' });
    assert.deepEqual(proxied.trustProxy, ['10.0.0.0/8', '::1']);
  });
});
