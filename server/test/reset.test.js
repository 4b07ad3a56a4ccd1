import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';

import { timestamp } from '../src/db/values.js';
import { codeIn, savedMails, startMailbox } from './support/mail.js';
import { clientFor, ok, signUpPlayer } from './support/players.js';
import { freePort } from './support/postgres.js';
import { startTestServer } from './support/server.js';
import { refused, times, useServer } from './support/suite.js';

const NEW_PASSWORD = 'a new start';

const mailbox = await startMailbox();
after(() => mailbox.close());

describe('resetting a password by mail', () => {
  const server = useServer({ env: mailbox.env });
  const post = (path, body) => clientFor(server.url).post(path, body);

  const askForCode = async ({ email }) => {
    await ok(post('/auth/reset', { email }));
    return codeIn((await mailbox.next()).text);
  };
  const reset = ({ email }, code) => post('/auth/reset', { email, code, password: NEW_PASSWORD });
  const otherThan = code => String((Number(code) + 1) % 1e8).padStart(8, '0');

  test('the code sets the password, once, and signs other devices out', async () => {
    const [ann] = await server.players('Ann');
    const asked = await post('/auth/reset', { email: ann.email.toUpperCase() });
    const mail = await mailbox.next();
    assert.deepEqual([asked.status, asked.body, mail.to], [202, {}, [ann.email]]);
    assert.match(mail.text, /^Content-Type: text\/plain/m);
    await ok(ann.get('/profile'));

    const { token, profile_id } = await ok(reset(ann, codeIn(mail.text)));
    assert.equal((await ok(clientFor(server.url, token).get('/profile'))).id, profile_id);
    await refused(ann.get('/profile'), 401, 'unauthorized');
    await refused(post('/auth/signin', ann), 401, 'wrong_credentials');
    await ok(post('/auth/signin', { email: ann.email, password: NEW_PASSWORD }));
    await refused(reset(ann, codeIn(mail.text)), 422, 'bad_code');
  });

  test('an unknown address gets the same answers, and no mail', async () => {
    const [ann] = await server.players('Ann');
    const nobody = { email: 'nobody@example.com' };
    const { status, body } = await post('/auth/reset', nobody);
    assert.deepEqual([status, body], [202, {}]);
    await refused(reset(nobody, '12345678'), 422, 'bad_code');

    await ok(post('/auth/reset', { email: ann.email }));
    assert.deepEqual((await mailbox.next()).to, [ann.email]);
  });

  test('a code stands five tries, even when they come at once', async () => {
    for (const wrongTries of [4, 5]) {
      const [ann] = await server.players('Ann');
      const code = await askForCode(ann);
      await Promise.all(
        times(wrongTries, () => refused(reset(ann, otherThan(code)), 422, 'bad_code')),
      );
      assert.equal((await reset(ann, code)).status, wrongTries < 5 ? 200 : 422);
    }
  });

  test("an expired code fails, and so does another player's", async () => {
    const [ann, bob] = await server.players('Ann', 'Bob');
    const code = await askForCode(ann);
    await askForCode(bob);
    await refused(reset(bob, code), 422, 'bad_code');

    const codes = server.db.updateTable('reset_codes').where('player_id', '=', ann.id);
    await codes.set({ expires_at: timestamp(-1000) }).execute();
    await refused(reset(ann, code), 422, 'bad_code');
  });

  test('a new request spares a live code, and a reset spends them all', async () => {
    const [ann] = await server.players('Ann');
    const [first, second] = [await askForCode(ann), await askForCode(ann)];
    await ok(reset(ann, first));
    await refused(reset(ann, second), 422, 'bad_code');
  });

  test('a password without a code resets nothing', async () => {
    const [{ email }] = await server.players('Ann');
    await refused(post('/auth/reset', { email, password: NEW_PASSWORD }), 422, 'invalid', 'code');
  });
});

describe('resetting a password with no working mail server', () => {
  const ask = async ({ url }) => {
    const { email } = await signUpPlayer(url);
    assert.equal((await clientFor(url).post('/auth/reset', { email })).status, 202);
    return email;
  };

  test('without SMTP_URL the mail is a file', async t => {
    const server = await startTestServer();
    t.after(server.close);
    const email = await ask(server);
    const [mail] = await savedMails(server.dataDir);
    assert.ok(mail.includes(`To: ${email}`));
    const body = { email, code: codeIn(mail), password: NEW_PASSWORD };
    await ok(clientFor(server.url).post('/auth/reset', body));
  });

  test('a failed delivery is logged, without the address', async () => {
    const SMTP_URL = `smtp://127.0.0.1:${await freePort()}`;
    const server = await startTestServer({ env: { ...mailbox.env, SMTP_URL } });
    const email = await ask(server).finally(server.close);
    assert.match(server.logged.join(), /mail delivery failed/);
    assert.ok(!server.logged.join().includes(email));
  });
});
