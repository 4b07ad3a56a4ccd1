import * as moves from '../support/moves.js';
import { afterCommit, intercept, status } from '../support/network.js';

const RECORD = /^POST \/matches$/;
const DELETE = /^DELETE \/matches\//;

/** Record match with a result entered, and a count of the matches that it has added. */
const enterWin = async ({ phone, open, me, rival }) => {
  await rival.approve(await me.record(rival, { played_on: '2020-01-10' }));
  await open();
  for (const name of ['Record match', 'Tom Berg', 'I won 3-2']) await phone.tap(name);
  return {
    request: RECORD,
    chosen: ['Tom Berg', 'I won 3-2'],
    timesDone: async () => (await me.matches()).length - 1,
  };
};

const openOwnMatch = async ({ phone, open, me, rival }) => {
  const match = await me.record(rival);
  await open();
  await moves.openMatch(phone, 'You beat Tom Berg');
  return match;
};

export default {
  'Record a match': async scene => ({
    ...(await enterWin(scene)),
    send: 'Save',
    done: 'Pending · waiting for Tom Berg',
    queued: 'Not synced',
  }),

  'Save and add another': async scene => ({
    ...(await enterWin(scene)),
    send: 'Save and add another',
    // The form moves on once the match is on the phone, so only the server can tell the rest.
    done: 'Now the score, in games.',
    inBackground: true,
  }),

  'Discard a match that had arrived': async scene => {
    const { phone, me } = scene;
    await enterWin(scene);
    // Neither the reply nor the feed tells the phone, which goes on trying.
    await intercept(phone, /^GET \/matches/, status(500));
    await phone.refresh();
    await intercept(phone, RECORD, afterCommit(status(500)));
    await phone.tap('Save');
    await phone.tap('Send later');
    await phone.sees('Not synced');
    return {
      request: DELETE,
      send: ['Discard', 'Discard match'],
      done: 'Record match',
      inBackground: true,
      timesDone: async () => 2 - (await me.matches()).length,
    };
  },

  'Edit a match': async scene => {
    const match = await openOwnMatch(scene);
    await scene.phone.tap('Edit');
    await scene.phone.tap('I lost 0-3');
    return {
      request: /^PATCH \/matches\//,
      send: 'Save',
      chosen: ['I lost 0-3'],
      done: 'Recorded by',
      timesDone: async () => (await scene.me.match(match)).version - match.version,
    };
  },

  'Delete a match': async scene => {
    await openOwnMatch(scene);
    return {
      request: DELETE,
      send: ['Delete', 'Delete match'],
      done: /^No matches yet|^This match is no longer available/,
      timesDone: async () => 1 - (await scene.me.matches()).length,
    };
  },

  'Suggest a correction': async ({ phone, open, me, rival }) => {
    const match = await rival.record(me);
    await open();
    await moves.openMatch(phone, 'You lost 1-3');
    await phone.tap('Suggest correction');
    await phone.tap('I lost 2-3');
    await phone.type('Note (optional)', 'I took the fourth.');
    return {
      request: /^POST .*\/corrections$/,
      send: 'Send correction',
      typed: { 'Note (optional)': 'I took the fourth.' },
      chosen: ['I lost 2-3'],
      done: /^Disputed · waiting for /,
      timesDone: async () => (await me.match(match)).corrections.length,
    };
  },
};
