import fc from 'fast-check';

import { may } from '../../../rules/actions';
import { signUpPlayer } from '../../../server/test/support/players';
import { signOut } from '../../src/data/account/accountThunks';
import { approveMatch, declineMatch, deleteMatch } from '../../src/data/matches/matchThunks';
import { saveMatch } from '../../src/data/sending/sendingThunks';
import { poll, refresh } from '../../src/data/sync/syncThunks';
import { newEntry, opponentFields } from '../../src/features/recording/entry';
import { device, resetDevice } from '../device';
import { openStore } from '../support/phone';
import { serverForFile } from '../support/server';

const server = serverForFile();

const meet = async () => {
  const [ana, ben, cas] = await Promise.all(
    ['Ana', 'Ben', 'Cas'].map(name => signUpPlayer(server.url, { name })),
  );
  return {
    ana,
    ben,
    cas,
    venue: await ana.addVenue(),
    phone: await openStore(server.signal.url, ana),
  };
};

/** Holds back the reply to the next request that matches, until `release` is called. */
const holdReply = pattern => {
  let release;
  const released = new Promise(resolve => (release = resolve));
  const committed = new Promise(resolve => {
    server.signal.set(request => {
      if (!pattern.test(request)) return null;
      server.signal.clear();
      return () => {
        resolve();
        return released;
      };
    });
  });
  return { committed, release };
};

const pick = (matches, action, player, n) => {
  const open = matches.filter(match => may(action, match, player.id));
  return open[n % open.length];
};
const byBen = (action, move) => async (world, n) => {
  const match = pick(await world.ben.matches(), action, world.ben, n);
  if (match) await move(world, match, n);
};
const onPhone =
  (action, thunk) =>
  async ({ phone, ana }, n) => {
    const match = pick(phone.history(), action, ana, n);
    if (match) await phone.dispatch(thunk(match));
  };
const dayOf = n => `2024-05-1${n % 3}`;

const MOVES = {
  benRecords: ({ ben, ana }, n) => ben.record(ana, { played_on: dayOf(n) }),
  benEdits: byBen('edit', ({ ben }, match, n) => ben.edit(match, { played_on: dayOf(n) })),
  benNamesAnother: byBen('edit', ({ ben, ana, cas }, match, n) =>
    ben.edit(match, { opponent_id: [ana, cas][n % 2].id }),
  ),
  benDeletes: byBen('delete', ({ ben }, { id }) => ben.delete(`/matches/${id}`)),
  benApproves: byBen('approve', ({ ben }, match) => ben.approve(match)),
  benCorrects: byBen('correct', ({ ben }, match) => ben.correct(match)),
  benRenames: ({ ben }, n) => ben.updateProfile({ display_name: `Ben ${n}` }),
  anaRecords: ({ phone, ana, ben, venue }, n) => {
    const kept = {
      venue,
      played_on: dayOf(n),
      ...opponentFields({ id: ben.id, display_name: 'Ben' }),
    };
    return phone.dispatch(saveMatch({ entry: { ...newEntry(ana.id, kept), recorder_games: 3 } }));
  },
  anaApproves: onPhone('approve', approveMatch),
  anaDeclines: onPhone('decline', declineMatch),
  anaDeletes: onPhone('delete', deleteMatch),
  sync: ({ phone }) => phone.run(refresh()),
  restart: async world => {
    await world.phone.flush();
    world.phone = await openStore(server.signal.url);
  },
};

test("after any moves, renames and broken requests, the phone's history is the server's", async () => {
  const step = fc.record({
    move: fc.constantFrom('benRecords', 'anaRecords', 'sync', 'sync', ...Object.keys(MOVES)),
    n: fc.nat(20),
    faults: fc.array(fc.constantFrom(null, null, null, 'lost', 'reply_lost', 500), {
      maxLength: 3,
    }),
  });
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 25, maxLength: 40 }),
    async steps => {
      resetDevice();
      server.signal.clear();
      const world = await meet();
      for (const { move, n, faults } of steps) {
        const left = [...faults];
        server.signal.set(() => left.shift());
        await MOVES[move](world, n);
      }
      server.signal.clear();
      await world.phone.catchUp();
      const truth = await world.ana.matches();
      expect(world.phone.timeline()).toEqual(truth);
      await MOVES.restart(world);
      expect(world.phone.timeline()).toEqual(truth);
      await world.phone.flush();
    },
  );
  await fc.assert(property, { seed: 2027, numRuns: 15, endOnFailure: true });
});

test('a slow reply cannot bring back a match that the feed has removed', async () => {
  const { ana, ben, phone } = await meet();
  const match = await ben.record(ana);
  await phone.catchUp();

  const reply = holdReply(/decline/);
  const declining = phone.run(declineMatch(match));
  await reply.committed;
  await ben.delete(`/matches/${match.id}`);
  await phone.run(poll());
  reply.release();
  await declining;
  await phone.catchUp();
  expect(phone.history()).toEqual([]);
});

test('a late reply does not outlive its sign-in', async () => {
  const { ana, ben, phone } = await meet();
  await ben.record(ana);
  const reply = holdReply(/^GET \/matches/);
  const polling = phone.run(poll());
  await reply.committed;
  await phone.run(signOut());
  reply.release();
  await polling;
  expect(phone.history()).toEqual([]);
});

test('a poll that finds nothing makes one request and writes nothing', async () => {
  const { ana, ben, phone } = await meet();
  await ben.record(ana);
  await phone.catchUp();
  const requests = [];
  server.signal.set(request => void requests.push(request));
  const writes = jest.spyOn(device.storage, 'set');
  await phone.run(poll());
  await phone.flush();
  expect(requests).toEqual([expect.stringMatching(/^GET \/matches\?since=/)]);
  expect(writes).not.toHaveBeenCalled();
});
