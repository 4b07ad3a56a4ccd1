import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';

import { DAY, timestamp } from '../src/db/values.js';
import { queueReminders } from '../src/features/reminders/schedule.js';
import { startServer } from '../src/server.js';
import { startMailbox, untilAllMailed } from './support/mail.js';
import { ok } from './support/players.js';
import { times, useServer } from './support/suite.js';
import { until } from './support/until.js';

const PUBLIC_URL = 'https://squash.example.org';

const mailbox = await startMailbox();
after(() => mailbox.close());

const subjectOf = ({ text }) => /^Subject: (.*)/m.exec(text)[1];
const unsubscribePathOf = ({ text }) => /^List-Unsubscribe: <https:\/\/[^/]+(.*)>/m.exec(text)[1];

const confirmedPlayers = async (server, ...names) => {
  const players = await server.players(...names);
  await Promise.all(players.map(mailbox.confirm));
  return players;
};

describe('a reminder', () => {
  const server = useServer({ env: { ...mailbox.env, PUBLIC_URL, REMINDER_DELAY: '1' } });

  test('covers three results in one mail, from two servers, with a count and a link', async t => {
    const second = await startServer(server.settings);
    t.after(second.close);
    const [ann, bob] = await confirmedPlayers(server, 'Annabel', 'Robert');
    const [{ created_at }] = await Promise.all(times(3, () => ann.record(bob)));

    const mail = await mailbox.next(bob.email);
    assert.ok(Date.now() - Date.parse(created_at) >= 900);
    assert.equal(subjectOf(mail), '3 squash results are waiting for you');
    assert.ok(mail.text.includes(`\r\n${PUBLIC_URL}/app/inbox\r\n`));
    assert.match(mail.text, /^List-Unsubscribe-Post: List-Unsubscribe=One-Click\r$/m);
    assert.doesNotMatch(mail.text, /Annabel|Robert|Riverside|2024|\b3-1\b/);

    await queueReminders(server, { everyone: true });
    await untilAllMailed(server.db);
    assert.deepEqual(mailbox.unread(), []);
  });
});

describe('reminders', () => {
  // Time stands still here: the server's own delay is never over, and `passDelay` stands for it.
  const server = useServer({ env: { ...mailbox.env, PUBLIC_URL } });
  const queueDue = () =>
    queueReminders({ db: server.db, settings: { reminderDelayMs: 0 } }, { everyone: true });
  const passDelay = () => queueDue().then(() => untilAllMailed(server.db));
  const setReminders = (player, reminders) => ok(player.put('/account/reminders', { reminders }));

  test('go only to those who want them, and only for what still waits', async () => {
    const SILENT = {
      'a read alert': (player, rival, match) => player.post(`/matches/${match.id}/read`),
      'a blocked recorder': (player, rival) => player.put(`/blocks/${rival.id}`),
      'a deleted match': (player, rival, match) => rival.delete(`/matches/${match.id}`),
      'a recorder who has left': (player, rival) => rival.delete('/account'),
      'an approval': (player, rival, match) => player.approve(match),
      'a withdrawn correction': async (player, rival, match) =>
        player.withdraw(await player.correct(match)),
      'the switch being off': player => setReminders(player, false),
    };
    const addresses = {};
    for (const [reason, act] of Object.entries(SILENT)) {
      const [player, rival] = await confirmedPlayers(server, 'Ann', 'Bob');
      await act(player, rival, await rival.record(player));
      Object.assign(addresses, { [player.email]: reason, [rival.email]: reason });
    }
    const [unconfirmed] = await server.players('Cy');
    const [corrected] = await confirmedPlayers(server, 'Di');
    await corrected.record(unconfirmed);
    await unconfirmed.correct(await corrected.record(unconfirmed));

    await passDelay();
    assert.equal(
      subjectOf(await mailbox.next(corrected.email)),
      '1 squash result is waiting for you',
    );
    assert.deepEqual(
      mailbox.unread().map(({ to }) => addresses[to] ?? to),
      [],
    );
  });

  test('are at most three a day, and what they held back comes the day after', async () => {
    const [ann, bob] = await confirmedPlayers(server, 'Ann', 'Bob');
    for (let count = 1; count <= 5; count += 1) {
      await ann.record(bob);
      await passDelay();
      if (count <= 3) assert.equal(subjectOf(await mailbox.next(bob.email))[0], String(count));
    }
    assert.deepEqual(mailbox.unread(), []);
    assert.equal((await ok(bob.get('/account/export'))).reminders.length, 3);

    await server.db
      .updateTable('reminders')
      .set({ sent_at: timestamp(-DAY) })
      .execute();
    await passDelay();
    assert.match(subjectOf(await mailbox.next(bob.email)), /^5 /);
  });

  test('that an outage held up say what is so when they leave', async () => {
    const [ann, bob, cy] = await confirmedPlayers(server, 'Ann', 'Bob', 'Cy');
    await Promise.all([ann.record(bob), ann.record(cy)]);
    await untilAllMailed(server.db);
    mailbox.isDown = true;
    await queueDue();
    await until(() => server.logged.length >= 2);
    await Promise.all([ann.record(bob), ok(cy.post('/alerts/read'))]);
    mailbox.isDown = false;

    await passDelay();
    assert.match(subjectOf(await mailbox.next(bob.email)), /^2 /);
    await passDelay();
    assert.deepEqual(mailbox.unread(), []);
  });

  test("stop at one click, signed out, and not at a scanner's GET", async () => {
    const [ann, bob] = await confirmedPlayers(server, 'Ann', 'Bob');
    await ann.record(bob);
    await passDelay();
    const link = server.url + unsubscribePathOf(await mailbox.next(bob.email));
    const isOn = async () => (await ok(bob.get('/profile'))).reminders;

    await fetch(link, { method: 'HEAD' });
    assert.match(await (await fetch(link)).text(), /<form method="post">/);
    assert.equal(await isOn(), true);

    for (const body of [new URLSearchParams(), new FormData()]) {
      await setReminders(bob, true);
      body.set('List-Unsubscribe', 'One-Click');
      assert.equal((await fetch(link, { method: 'POST', body, redirect: 'error' })).status, 200);
      assert.equal(await isOn(), false);
    }

    await setReminders(bob, true);
    for (const key of ['0'.repeat(32), bob.id, '%00']) {
      const reply = await fetch(`${server.url}/unsubscribe/${key}`, { method: 'POST' });
      assert.equal(reply.status, 404);
    }
    assert.equal(await isOn(), true);
  });
});

describe('a reminder from a server with no PUBLIC_URL', () => {
  const server = useServer({ env: { ...mailbox.env, REMINDER_DELAY: '0' } });

  test('holds no link', async () => {
    const [ann, bob] = await confirmedPlayers(server, 'Ann', 'Bob');
    await ann.record(bob);
    assert.doesNotMatch((await mailbox.next(bob.email)).text, /http|List-Unsubscribe/);
  });
});
