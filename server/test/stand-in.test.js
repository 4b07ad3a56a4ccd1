import assert from 'node:assert/strict';
import { after, afterEach, before, describe, test } from 'node:test';

import { localDay, monthOf } from '../../rules/dates.js';
import { startStandIn } from '../stand-in/stand-in.js';
import { assertInvariants } from './support/invariants.js';
import { clientFor, ok, playerFor } from './support/players.js';
import { refused, useServer } from './support/suite.js';

const FAULTS = '/stand-in/faults';

describe('the stand-in', () => {
  const realServer = useServer();
  let standIn;
  let anyone;
  let alex;

  before(async () => {
    standIn = await startStandIn();
    anyone = clientFor(standIn.url);
    alex = playerFor(standIn.url, await ok(anyone.post('/auth/signin', standIn.players.alex)));
  });
  afterEach(() => ok(anyone.delete(FAULTS)));
  after(() => standIn.close());

  test('has matches in every state, and a published month', async () => {
    const stateOf = ({ status, declined, guest_name, recorder }) =>
      (declined && 'declined') ||
      (guest_name && 'guest') ||
      (recorder.deleted && 'frozen') ||
      status;
    assert.deepEqual(
      new Set((await alex.matches()).map(stateOf)),
      new Set(['approved', 'declined', 'disputed', 'frozen', 'guest', 'pending']),
    );
    const { rows } = await ok(alex.get(`/aggregate?period=${monthOf(localDay())}`));
    assert.equal(rows.length, 3);
    await assertInvariants(standIn.db);
  });

  test('fails the requests that it is told to, before they change anything', async () => {
    const count = (await alex.matches()).length;
    const entry = await alex.entryAgainst('Guest');
    await ok(anyone.post(FAULTS, { status: 503, method: 'POST', path: '/matches' }));
    await refused(alex.post('/matches', entry), 503, 'server_error');
    assert.equal((await alex.matches()).length, count);
    await alex.addVenue();

    await ok(anyone.post(FAULTS, { status: 401, times: 1 }));
    await refused(alex.get('/profile'), 401, 'unauthorized');
    await ok(alex.get('/profile'));
  });

  test('holds a request back while others go on, and then serves it', async () => {
    await ok(anyone.post(FAULTS, { delay_ms: 1000, path: '/profile' }));
    const order = [];
    const note = path => ok(alex.get(path)).then(() => order.push(path));
    await Promise.all([note('/profile'), note('/blocks').then(() => note('/alerts'))]);
    assert.deepEqual(order, ['/blocks', '/alerts', '/profile']);
  });

  test('refuses a fault that makes no sense', async () => {
    await refused(anyone.post(FAULTS, { status: 200 }), 422, 'invalid', 'status');
    await refused(anyone.post(FAULTS, { delay_ms: '5' }), 422, 'invalid', 'delay_ms');
  });

  test('lends the real server neither its switches nor its accounts', async () => {
    const client = clientFor(realServer.url);
    await refused(client.post(FAULTS, { status: 503 }), 404, 'not_found');
    await refused(client.post('/auth/signin', standIn.players.alex), 401, 'wrong_credentials');
  });
});
