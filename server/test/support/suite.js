import assert from 'node:assert/strict';
import { after, before } from 'node:test';

import { playerFor } from './players.js';
import { seedPlayers } from './seed.js';
import { startTestServer } from './server.js';

export const isPostgres = Boolean(process.env.TEST_DATABASE_URL);

/**
 * One server for the tests of a file or a `describe`. The object fills in before the first of them.
 * `players('Ann', { name: 'Bob', country: 'EG' })` makes signed-in clients without slow sign-ups.
 */
export const useServer = options => {
  const server = {
    players: async (...people) => {
      const given = people.map(person => (typeof person === 'string' ? { name: person } : person));
      return (await seedPlayers(server.db, given)).map(player => playerFor(server.url, player));
    },
  };
  before(async () => Object.assign(server, await startTestServer(options)));
  after(() => server.close());
  return server;
};

/** Asserts a reply's status and code, and its field if one is given. Returns its message. */
export const refused = async (replying, status, code, field) => {
  const reply = await replying;
  const { error } = reply.body;
  assert.deepEqual([reply.status, error?.code], [status, code], JSON.stringify(reply.body));
  if (field) assert.equal(error.field, field);
  assert.match(error.message, /^\S.*\.$/);
  return error.message;
};

export const idsOf = items => items.map(item => item.id);

export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

/** The kinds of a player's alerts about a match, oldest first. */
export const alertKinds = async (player, match) =>
  (await player.alerts())
    .filter(alert => alert.match_id === match.id)
    .map(alert => alert.kind)
    .reverse();
