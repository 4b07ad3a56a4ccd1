import { invite, seedGuestMatches } from '../../server/test/support/guests.js';
import { LONG_NAME } from '../support/busy-player.js';
import * as moves from '../support/moves.js';
import { inOrder, opening, tapping } from '../support/steps.js';

const NAMES = ['Bo', 'Anna Ek', 'Jan', 'Old Bob', LONG_NAME, 'Ján', 'Tom Reed', '李伟', 'A. Ek'];

const tokenAt = new Map();

const openingLink =
  (suffix = '') =>
  phone =>
    phone.open(`invite#${tokenAt.get(new URL(phone.page.url()).origin)}${suffix}`);

const refusingToShare = phone =>
  phone.page.evaluate(() => {
    navigator.share = () => Promise.reject(new DOMException('', 'NotAllowedError'));
  });

export default {
  player: async ({ server, players }) => {
    const [maya, bob, long] = await players('Maya Lind', 'Bob Stone', LONG_NAME, 'Anna Ekman');
    await seedGuestMatches(server.db, maya, NAMES, 40);
    await bob.post('/invitations/accept', { token: await invite(maya, 'Old Bob') });
    await seedGuestMatches(server.db, long, ['Maya'], 12);
    tokenAt.set(server.url, await invite(long, 'Maya'));
    return maya;
  },
  stops: {
    GuestsScreen: inOrder(moves.openGuests, tapping(/^Anna Ek, /)),
    'GuestsScreen, a guest': tapping(/^Anna Ek, /, 'Rename'),
    RenameGuestSheet: tapping('Rename', 'Save name'),
    MergePickerSheet: tapping('Close', 'Merge', 'Merge Anna Ek with'),
    'ConfirmSheet, merging': tapping(/^A\. Ek, /, 'Merge as Anna Ek'),
    LinkSheet: tapping('Cancel', 'Link', /^Anna Ekman/, 'Link all 5 matches'),
    InvitationSheet: inOrder(refusingToShare, tapping('Cancel', 'Invite', 'Share invitation')),
    'GuestsScreen, invited': tapping('Close', 'Revoke invitation'),
    'GuestsScreen, linked': tapping('Linked', 'Wrong person? Undo'),
    'ConfirmSheet, undoing a link': tapping('Wrong person? Undo', 'Undo link'),
    'MatchDetailScreen, to invite': inOrder(opening('to Jan'), tapping('Invite them to confirm')),
    'MatchDetailScreen, invited': inOrder(opening('Anna Ek'), tapping('Revoke invitation')),
    'MatchDetailScreen, linked': inOrder(opening('Bob Stone'), tapping('Wrong person? Undo')),
    InvitationScreen: inOrder(openingLink(), tapping('Accept invitation')),
    'InvitationScreen, dead': inOrder(openingLink('0'), tapping(/no longer works$/)),
    'SignInScreen, invited': inOrder(
      tapping('Back to Home', 'Settings'),
      moves.signOut,
      openingLink(),
      tapping(/invited you$/),
    ),
  },
};
