import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { describe, test } from 'node:test';

import { digest } from '../src/db/values.js';
import { DELETION_RULES } from '../src/features/account/deletion-rules.js';
import { queueReminders } from '../src/features/reminders/schedule.js';
import { upload } from './imports/files.js';
import { dumpFiles, dumpTables, tableNames } from './support/dump.js';
import { linkGuest } from './support/guests.js';
import { assertInvariants } from './support/invariants.js';
import { latestSavedCode, savedMails, untilAllMailed } from './support/mail.js';
import { openPhone } from './support/phone.js';
import { clientFor, ok, PASSWORD, signUpPlayer } from './support/players.js';
import { isPostgres, refused, useServer } from './support/suite.js';

const deletedIds = ({ settings }) => readFile(settings.deletedIdsFile, 'utf8').catch(() => '');

describe('deleting an account', () => {
  const server = useServer({ env: { RATE_LIMITS: 'on' } });
  const anyone = () => clientFor(server.url);

  /** A player with every kind of data, in which each of their own texts holds `marker`. */
  const playerWithEverything = async marker => {
    const [bob, cy, gone] = await server.players('Bob', 'Cy', 'Gone');
    const leaver = await signUpPlayer(server.url, {
      name: `Old ${marker}`,
      email: `${marker}@example.com`,
    });
    const home_venue_id = (await leaver.addVenue()).id;
    await leaver.updateProfile({ display_name: marker, region: marker, home_venue_id });

    const note = { opponent_games: 2, note: `Note by ${marker}` };
    await leaver.record(`Guest of ${marker}`);
    await ok(leaver.post('/invitations', { guest_name: `Guest of ${marker}` }));
    await ok(leaver.delete(`/matches/${(await leaver.record(`Deleted ${marker}`)).id}`));
    await bob.approve(await leaver.record(bob));
    await bob.correct(await leaver.record(bob), { opponent_games: 2, note: 'Note by Bob' });
    await leaver.edit(await leaver.record(bob), { opponent_games: 0 });
    await bob.accept(await leaver.correct(await bob.record(leaver), note));
    await leaver.correct(await bob.record(leaver), note);
    await ok(upload(server.url, bob, `Date,Opponent,Score\n2024-05-04,Friend ${marker},3-1`));
    const invitation = await ok(bob.post('/invitations', { guest_name: `Friend ${marker}` }));
    await ok(leaver.post('/invitations/accept', invitation));
    await leaver.correct(await gone.record(leaver), note);
    await ok(gone.delete('/account'));

    await ok(leaver.put(`/blocks/${cy.id}`));
    await ok(cy.put(`/blocks/${leaver.id}`));
    await ok(leaver.post('/feedback', { category: 'other', message: `${marker} `.repeat(150) }));
    await anyone().post('/auth/signin', { email: leaver.email, password: 'wrong' });
    await ok(anyone().post('/auth/reset', { email: leaver.email }));
    await ok(leaver.post('/account/email'));
    await ok(
      leaver.post('/account/email/confirm', { code: await latestSavedCode(server.dataDir) }),
    );
    await ok(leaver.post('/account/email', { email: `new.${leaver.email}`, password: PASSWORD }));
    return { leaver, bob, cy };
  };

  test('every table has a deletion rule', async () => {
    assert.deepEqual(Object.keys(DELETION_RULES).sort(), await tableNames(server.db));
  });

  test('the player is told beforehand what goes and what stays', async () => {
    const { leaver } = await playerWithEverything('preview');
    assert.deepEqual(await ok(leaver.get('/account')), {
      id: leaver.id,
      email: leaver.email,
      erased: {
        guest_matches: 1,
        orphaned_matches: 1,
        alerts: 7,
        feedback: 1,
        blocks: 1,
        notes: 3,
      },
      kept: { matches: 6, venues: 2 },
    });
  });

  test('nothing of the player is left in a table, a file or the log', async () => {
    const { leaver, bob } = await playerWithEverything('zqxmarker');
    await ok(anyone().post('/auth/reset', { email: bob.email }));
    await queueReminders({ db: server.db, settings: { reminderDelayMs: 0 } }, { everyone: true });
    await untilAllMailed(server.db);
    const account = server.db.selectFrom('accounts').selectAll().where('id', '=', leaver.id);
    const { password_hash } = await account.executeTakeFirst();
    const traces = [
      'zqxmarker',
      password_hash,
      digest(leaver.email),
      digest(`new.${leaver.email}`),
    ];
    const tracesIn = text => traces.filter(trace => text.includes(trace));
    assert.deepEqual(tracesIn(JSON.stringify(await dumpTables(server.db))), traces);
    assert.deepEqual(tracesIn(await dumpFiles(server.dataDir)), isPostgres ? [traces[0]] : traces);

    assert.equal((await leaver.delete('/account')).status, 204);
    const tables = await dumpTables(server.db);
    assert.deepEqual(tracesIn(JSON.stringify(tables)), []);
    assert.deepEqual(tracesIn(await dumpFiles(server.dataDir)), []);
    assert.deepEqual(server.logged, []);

    const holdsId = rows => rows.some(row => row.includes(leaver.id));
    // PostgreSQL's rewrite follows the reply.
    if (isPostgres) delete tables.pending_erasures;
    const holders = Object.keys(tables).filter(name => holdsId(tables[name]));
    assert.deepEqual(holders, ['corrections', 'linked_matches', 'matches', 'profiles']);
    const profile = JSON.parse(tables.profiles.find(row => row.includes(leaver.id)));
    assert.deepEqual(Object.values(profile).filter(Boolean), [leaver.id, 1]);
    assert.ok((await savedMails(server.dataDir)).some(mail => mail.includes(bob.email)));
    assert.ok((await deletedIds(server)).split('\n').includes(leaver.id));
    await assertInvariants(server.db);
  });

  test('the opponent keeps every match, frozen, and their own notes and alerts', async () => {
    const { leaver, bob } = await playerWithEverything('frozen');
    const phone = await openPhone(bob);
    const [before, alerts] = [await bob.matches(), await bob.alerts()];
    const { activity, venues } = await dumpTables(server.db);
    await ok(leaver.delete('/account'));

    const after = await bob.matches();
    const expected = before.map((match, index) => ({
      ...match,
      [match.recorder_id === leaver.id ? 'recorder' : 'opponent']: {
        id: leaver.id,
        display_name: 'Deleted player',
        deleted: true,
      },
      ...(match.status === 'disputed' && {
        status: 'pending',
        version: match.version + 1,
        updated_at: after[index].updated_at,
      }),
      corrections: match.corrections.map(correction => ({
        ...correction,
        ...(correction.state === 'open' && { state: 'rejected', closed_by: 'deletion' }),
        note: correction.proposed_by === bob.id ? 'Note by Bob' : null,
      })),
    }));
    assert.deepEqual([after, await bob.alerts()], [expected, alerts]);
    await phone.assertCatchesUp();
    const left = await dumpTables(server.db);
    assert.deepEqual([left.activity, left.venues.length], [activity, venues.length]);

    await ok(bob.delete('/account'));
    assert.ok(!(await dumpTables(server.db)).matches.join().includes(bob.id));
  });

  test("a blocker's phones are told to forget the name", async () => {
    const [ann, pest] = await server.players('Ann', 'Pest');
    await ok(ann.put(`/blocks/${pest.id}`));
    const { sync } = await ok(ann.get('/matches'));
    const revision = async () => (await ok(ann.get(`/matches?since=${sync}`))).revision;
    const before = await revision();
    await ok(pest.delete('/account'));
    assert.notEqual(await revision(), before);
  });

  test("an imported venue that stayed for a rival's match goes with that rival", async () => {
    const [ann, bob] = await server.players('Ann', 'Bob');
    await ok(upload(server.url, ann, 'Date,Opponent,Score,Venue\n2024-05-04,Bob,3-1,Zqx Barn'));
    await ok(linkGuest(ann, 'Bob', bob, await ann.matches()));
    await ok(ann.delete('/account'));
    assert.equal((await bob.matches())[0].venue.name, 'Zqx Barn');
    await ok(bob.delete('/account'));
    assert.doesNotMatch(JSON.stringify(await dumpTables(server.db)), /zqx ?barn/i);
  });

  test('other phones learn of it, and the address starts afresh', async () => {
    const { leaver } = await playerWithEverything('afresh');
    const otherPhone = clientFor(
      server.url,
      (await ok(anyone().post('/auth/signin', leaver))).token,
    );
    await ok(leaver.delete('/account'));

    await refused(leaver.delete('/account'), 401, 'account_deleted');
    await refused(otherPhone.get('/matches'), 401, 'account_deleted');
    await refused(anyone().post('/auth/signin', leaver), 401, 'wrong_credentials');
    const reborn = await signUpPlayer(server.url, { email: leaver.email });
    assert.deepEqual([reborn.id === leaver.id, await reborn.matches()], [false, []]);
  });

  test('a failure midway leaves the account whole, and no id for a restore to delete', async t => {
    const { leaver } = await playerWithEverything('whole');
    // Earlier deletions are still being erased, in the server's own time.
    const dump = async () => {
      const { pending_erasures: pending, ...tables } = await dumpTables(server.db);
      return { ...tables, pending: pending.filter(row => row.includes(leaver.id)) };
    };
    const before = await dump();
    t.mock.method(DELETION_RULES, 'profiles', () =>
      Promise.reject(new Error(`No room for ${leaver.email}`)),
    );

    await refused(leaver.delete('/account'), 500, 'server_error');
    assert.deepEqual(await dump(), before);
    assert.ok(!(await deletedIds(server)).includes(leaver.id));
    assert.ok((await savedMails(server.dataDir)).some(mail => mail.includes(leaver.email)));
    const [line, ...more] = server.logged.splice(0);
    assert.deepEqual([JSON.parse(line).event, more], ['DELETE /account failed', []]);
    assert.ok(!line.includes(leaver.email));
  });
});
