import { handoversOf, invite, linkGuest } from '../../server/test/support/guests.js';
import { ok } from '../../server/test/support/players.js';
import * as moves from '../support/moves.js';

/** Leaves the list of guests open at Tom. Returns the count of changes to his match from then on. */
const atGuest = async ({ phone, open, me }, prepare) => {
  const match = await me.record('Tom');
  await prepare?.(match);
  const { version, guest_name } = await me.match(match);
  await open();
  await moves.openGuests(phone);
  if (guest_name) await phone.tap(/^Tom, 1 match/);
  return async () => (await me.match(match)).version - version;
};

const invitationsOut = async player => (await handoversOf(player)).invitations.length;

export default {
  'Rename a guest': async scene => {
    const timesDone = await atGuest(scene);
    await scene.phone.tap('Rename');
    await scene.phone.type('Their name', 'Tom Reed');
    return {
      request: /^POST \/guests\/rename/,
      send: 'Save name',
      typed: { 'Their name': 'Tom Reed' },
      done: 'Renamed to Tom Reed.',
      timesDone,
    };
  },

  'Merge two guests': async scene => ({
    timesDone: await atGuest(scene, () => scene.me.record('Tom Reed')),
    request: /^POST \/guests\/rename/,
    send: ['Merge', 'Tom Reed, 1 match', 'Merge as Tom Reed'],
    done: 'Tom Reed, 2 matches',
  }),

  'Link a guest': async scene => ({
    timesDone: await atGuest(scene),
    request: /^POST \/guests\/link/,
    send: ['Link', /^Tom Berg/, 'Link this match'],
    done: /^1 match linked|^Matches against your guest “Tom” went to/,
  }),

  'Undo a link': async scene => ({
    timesDone: await atGuest(scene, match => ok(linkGuest(scene.me, 'Tom', scene.rival, [match]))),
    request: /^POST \/guests\/unlink/,
    send: ['Wrong person? Undo', 'Undo link'],
    done: 'Tom, 1 match',
  }),

  'Invite a guest': async scene => {
    await scene.phone.context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await atGuest(scene);
    await scene.phone.page.evaluate(() => (navigator.share = undefined));
    return {
      request: /^POST \/invitations$/,
      send: /^Invite( again)?$/,
      done: 'Copied. Paste it into a message.',
      timesDone: () => invitationsOut(scene.me),
    };
  },

  'Revoke an invitation': async scene => {
    await atGuest(scene, () => invite(scene.me, 'Tom'));
    await scene.phone.offers('Revoke invitation');
    return {
      request: /^POST \/invitations\/revoke/,
      send: 'Revoke invitation',
      done: 'Tom, 1 match',
      timesDone: async () => 1 - (await invitationsOut(scene.me)),
    };
  },

  'Accept an invitation': async ({ phone, open, me, rival }) => {
    await rival.record('Maya');
    await open();
    await phone.open(`invite#${await invite(rival, 'Maya')}`);
    await phone.offers('Accept invitation');
    return {
      request: /^POST \/invitations\/accept/,
      send: 'Accept invitation',
      done: 'Approve',
      timesDone: async () => (await me.alerts()).length,
    };
  },
};
