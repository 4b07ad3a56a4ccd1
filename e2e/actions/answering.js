import { ok } from '../../server/test/support/players.js';
import * as moves from '../support/moves.js';

const countAlerts = async (player, wanted) =>
  (await player.alerts()).filter(({ kind }) => kind === wanted).length;

const countBlocked = async player => (await ok(player.get('/blocks'))).players.length;

const openTheirMatch = async ({ phone, open, me, rival }) => {
  // With another waiting, "Next" takes the place of the button that was tapped.
  await rival.record(me, { played_on: '2020-01-10', opponent_games: 0 });
  const match = await rival.record(me);
  await open();
  await moves.openMatch(phone, 'You lost 1-3');
  return match;
};

const review =
  (send, kind, done) =>
  async ({ phone, open, me, rival }) => {
    await rival.correct(await me.record(rival));
    await open();
    await phone.tap(/^Tom Berg suggested/);
    return {
      request: /^POST \/corrections\//,
      send,
      done,
      timesDone: () => countAlerts(rival, kind),
    };
  };

export default {
  'Approve a match': async scene => {
    await openTheirMatch(scene);
    return {
      request: /^POST .*\/approve$/,
      send: 'Approve',
      done: 'Approved by both players',
      timesDone: () => countAlerts(scene.rival, 'approved'),
    };
  },

  'Accept a correction': review('Accept', 'approved', /Approved by both players/),

  'Reject a correction': review('Reject', 'rejected', /Pending · waiting for Tom Berg/),

  'Decline a match': async scene => {
    const match = await openTheirMatch(scene);
    return {
      request: /^POST .*\/decline$/,
      send: ["I didn't play this", 'Decline'],
      done: 'Pending · declined by you',
      timesDone: async () => (await scene.me.match(match)).version - match.version,
    };
  },

  'Undo a decline': async ({ phone, open, me, rival }) => {
    const match = await me.decline(await rival.record(me));
    await open();
    await phone.tap('Declined');
    await moves.openMatch(phone, 'You lost 1-3');
    return {
      request: /^DELETE .*\/decline$/,
      send: 'Undo: I did play this',
      done: 'Pending · waiting for you',
      timesDone: async () => (await me.match(match)).version - match.version,
    };
  },

  'Block a player': async scene => {
    await openTheirMatch(scene);
    return {
      request: /^PUT \/blocks\//,
      send: ['Block Tom Berg', 'Only block'],
      done: 'Unblock Tom Berg',
      timesDone: () => countBlocked(scene.me),
    };
  },

  'Unblock a player': async ({ phone, open, me, rival }) => {
    await ok(me.put(`/blocks/${rival.id}`, {}));
    await open();
    await phone.tap('Settings');
    await phone.tap(/^Blocked players/);
    return {
      request: /^DELETE \/blocks\//,
      send: 'Unblock Tom Berg',
      done: 'Nobody is blocked',
      timesDone: async () => 1 - (await countBlocked(me)),
    };
  },
};
