import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';

import fc from 'fast-check';
import { sql } from 'kysely';

import { openPhone } from '../support/phone.js';
import { createSite } from '../support/site.js';
import { times } from '../support/suite.js';
import { onBothDatabases } from './support/databases.js';
import { openLedger, roundTheTable } from './support/ledger.js';

const KILLS = 50;
const WRITERS = 8;

// Each life ends after so many writes. `notice` writes before that, a player starts to delete their
// account, and a patient life goes on until that has been answered.
const life = fc.record({
  writes: fc.integer({ min: 30, max: 60 }),
  notice: fc.nat(29),
  isPatient: fc.boolean(),
});
const LIVES = fc.sample(life, { seed: 20260401, numRuns: KILLS, unbiased: true });

// fetch reports a lost connection as a TypeError. Any other failure is the server's fault.
const allowLostConnection = error => {
  if (!(error instanceof TypeError)) throw error;
};

const writeUntilKilled = async (server, ledger, pairs, leaver, { writes, notice, isPatient }) => {
  const end = ledger.writes + writes;
  let leaving, isAnswered;
  const onWrite = () => {
    if (ledger.writes === end - notice) {
      leaving = leaver.delete('/account').catch(allowLostConnection);
      leaving.then(() => (isAnswered = true));
    }
    if (ledger.writes >= end && (isAnswered || !isPatient)) server.stop('SIGKILL');
  };
  const keepPlaying = async pair => {
    for (;;) await ledger.play(pair, onWrite);
  };
  await Promise.all(pairs.map(pair => keepPlaying(pair).catch(allowLostConnection)));

  assert.ok(ledger.writes >= end, 'The server went away before it was killed.');
  const { code, stderr } = await server.stop('SIGKILL');
  assert.deepEqual([code, stderr], [null, '']);
  return { hasLeft: (await leaving)?.status === 204 };
};

onBothDatabases(`${KILLS} hard kills during writes lose nothing`, async (t, clusterUrl) => {
  const site = await createSite(t, { clusterUrl });
  const players = await site.players(...times(WRITERS, index => `Player ${index}`));
  const leavers = await site.players(...times(KILLS, index => `Leaver ${index}`));
  const ledger = openLedger();
  let server = await site.start();
  const phone = await openPhone(players[0]);
  // A player's first match also adds their venue, which is no part of the ledger.
  for (const player of players) await player.record('Uncle Ray');
  for (const leaver of leavers) await players[0].correct(await leaver.record(players[0]));

  const toldGone = new Set();
  for (const [index, each] of LIVES.entries()) {
    const pairs = roundTheTable(players);
    const { hasLeft } = await writeUntilKilled(server, ledger, pairs, leavers[index], each);
    if (hasLeft) toldGone.add(leavers[index]);
    server = await site.start();
    await phone.poll();
  }

  await ledger.assertHonoured(site);
  await phone.assertCatchesUp();

  assert.ok(toldGone.size > 0);
  const listed = (await readFile(site.settings.deletedIdsFile, 'utf8')).split('\n');
  for (const leaver of leavers) {
    const isGone = (await leaver.get('/profile')).status === 401;
    assert.ok(isGone || !toldGone.has(leaver));
    assert.equal(listed.includes(leaver.id), isGone);
    if (!isGone) assert.equal((await leaver.matches())[0].status, 'disputed');
  }
  if (!clusterUrl) {
    const { rows } = await site.inspect(db => sql`pragma integrity_check`.execute(db));
    assert.deepEqual(rows, [{ integrity_check: 'ok' }]);
  }
  t.diagnostic(`${ledger.writes} writes and ${toldGone.size} deletions acknowledged`);
});
