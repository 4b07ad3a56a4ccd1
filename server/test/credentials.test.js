import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, test } from 'node:test';

import { startMailbox, untilAllMailed } from './support/mail.js';
import { clientFor, ok, PASSWORD, signUpPlayer } from './support/players.js';
import { refused, times, useServer } from './support/suite.js';

const NEW_PASSWORD = 'a new start';

const mailbox = await startMailbox();
after(() => mailbox.close());

describe('keeping an account', () => {
  const server = useServer({
    env: { ...mailbox.env, RATE_LIMITS: 'on', CONTACT: 'Ask at the bar' },
  });
  const post = (path, body) => clientFor(server.url).post(path, body);

  const newAddress = () => `${randomUUID()}@example.com`;
  const askToMove = (player, email, password = PASSWORD) =>
    player.post('/account/email', { email, password });
  const codeToMove = (player, email) =>
    ok(askToMove(player, email)).then(() => mailbox.nextCode(email));
  const confirm = (player, code) => player.post('/account/email/confirm', { code });
  const resetCodeFor = email =>
    ok(post('/auth/reset', { email })).then(() => mailbox.nextCode(email));
  const reset = (email, code) => post('/auth/reset', { email, code, password: NEW_PASSWORD });
  const changePassword = (player, password = PASSWORD, new_password = NEW_PASSWORD) =>
    player.post('/account/password', { password, new_password });

  test('signing up sends no mail, and a code confirms the address, once', async () => {
    const ann = await signUpPlayer(server.url);
    await untilAllMailed(server.db);
    assert.deepEqual(mailbox.unread(ann.email), []);

    assert.equal((await ann.post('/account/email', {})).status, 202);
    const code = await mailbox.nextCode(ann.email);
    assert.equal((await ok(ann.get('/profile'))).email_confirmed, false);
    assert.equal((await confirm(ann, code)).status, 200);
    assert.equal((await ok(ann.get('/profile'))).email_confirmed, true);
    assert.ok((await ok(ann.get('/account/export'))).account.email_confirmed_at);
    await refused(confirm(ann, code), 422, 'bad_code');
  });

  test('an address that was mistyped is corrected, and then resets the password', async () => {
    const [typo, email] = ['ann@exmaple.com', 'ann@example.com'];
    const ann = await signUpPlayer(server.url, { email: typo });
    const code = await codeToMove(ann, email);
    await refused(post('/auth/signin', { email, password: PASSWORD }), 401, 'wrong_credentials');
    assert.equal((await ok(ann.get('/account/export'))).pending_addresses[0].email, email);

    await ok(confirm(ann, code));
    await refused(post('/auth/signin', ann), 401, 'wrong_credentials');
    assert.equal((await ok(reset(email, await resetCodeFor(email)))).profile_id, ann.id);
    await untilAllMailed(server.db);
    assert.deepEqual(mailbox.unread(typo), []);
  });

  test('a confirmed old address is told of the change, and its codes stop working', async () => {
    const [ann] = await server.players('Ann');
    await mailbox.confirm(ann);
    const oldReset = await resetCodeFor(ann.email);
    await ok(ann.post('/account/email'));
    const oldConfirmation = await mailbox.nextCode(ann.email);

    const email = newAddress();
    await ok(confirm(ann, await codeToMove(ann, email)));
    const { text } = await mailbox.next(ann.email);
    assert.match(text, /e-mail was changed[^]*Ask at the bar/);
    assert.ok(!text.includes(email));
    for (const address of [ann.email, email])
      await refused(reset(address, oldReset), 422, 'bad_code');
    await refused(confirm(ann, oldConfirmation), 422, 'bad_code');
  });

  test("a stolen token changes neither, and its guesses count as a sign-in's", async () => {
    const [thief] = await server.players('Ann');
    const email = newAddress();
    await refused(thief.post('/account/email', { email }), 422, 'invalid', 'password');
    await ok(thief.patch('/profile', { email }));
    for (let round = 0; round < 5; round += 1) {
      await refused(askToMove(thief, email, 'a guess'), 422, 'wrong_credentials', 'password');
      await refused(changePassword(thief, 'a guess'), 422, 'wrong_credentials', 'password');
    }
    await refused(changePassword(thief), 429, 'rate_limited');
    await refused(askToMove(thief, email), 429, 'rate_limited');
    assert.equal((await ok(thief.get('/profile'))).email, thief.email);
    assert.deepEqual(mailbox.unread(email), []);
  });

  test('a taken address is refused, and of two who take one at once, one has it', async () => {
    const [ann, bob] = await server.players('Ann', 'Bob');
    await refused(askToMove(ann, bob.email.toUpperCase()), 409, 'email_taken', 'email');

    const email = newAddress();
    const codes = [await codeToMove(ann, email), await codeToMove(bob, email)];
    await refused(confirm(ann, codes[1]), 422, 'bad_code');
    const replies = await Promise.all([confirm(ann, codes[0]), confirm(bob, codes[1])]);
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409]);
  });

  test('a code confirms the address that it went to, and no other', async () => {
    const [ann] = await server.players('Ann');
    const mine = newAddress();
    const code = await codeToMove(ann, mine);
    await codeToMove(ann, newAddress());
    assert.equal((await ok(confirm(ann, code))).email, mine);
  });

  test('a code stands five tries, and five are sent in an hour', async () => {
    const [ann] = await server.players('Ann');
    const code = await codeToMove(ann, newAddress());
    const wrong = code.replace(/./, digit => (Number(digit) + 1) % 10);
    await Promise.all(times(5, () => refused(confirm(ann, wrong), 422, 'bad_code', 'code')));
    await refused(confirm(ann, code), 422, 'bad_code');

    await Promise.all(times(4, () => ok(ann.post('/account/email'))));
    await refused(ann.post('/account/email'), 429, 'rate_limited');
  });

  test('a new password keeps this token, and ends all that the old one began', async () => {
    const [ann] = await server.players('Ann');
    const thief = clientFor(server.url, (await ok(post('/auth/signin', ann))).token);
    const codes = [await codeToMove(thief, newAddress()), await resetCodeFor(ann.email)];

    assert.equal((await changePassword(ann)).status, 204);
    await refused(thief.get('/profile'), 401, 'unauthorized');
    await refused(confirm(ann, codes[0]), 422, 'bad_code');
    await refused(reset(ann.email, codes[1]), 422, 'bad_code');
    await refused(post('/auth/signin', ann), 401, 'wrong_credentials');
    await ok(post('/auth/signin', { email: ann.email, password: NEW_PASSWORD }));
  });

  test('a common password is refused wherever one is set, and costs no code', async () => {
    const [ann] = await server.players('Ann');
    const code = await resetCodeFor(ann.email);
    const common = ['password', 'QwertyUIOP', 'Password123', 'iloveyou ', '00000000', '87654321'];
    for (const password of common) {
      const signingUp = post('/auth/signup', { email: newAddress(), password });
      assert.match(await refused(signingUp, 422, 'invalid', 'password'), /too common/);
      await refused(
        post('/auth/reset', { email: ann.email, code, password }),
        422,
        'invalid',
        'password',
      );
      await refused(changePassword(ann, PASSWORD, password), 422, 'invalid', 'new_password');
    }
    await ok(reset(ann.email, code));
    for (const password of ['my password is long', '123456","password', 'tinboast']) {
      await ok(post('/auth/signup', { email: newAddress(), password }));
    }
  });
});
