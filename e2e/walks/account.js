import * as moves from '../support/moves.js';
import { loseSignal } from '../support/network.js';
import { inOrder, tapping, typing } from '../support/steps.js';

const playerWithLongAddress = async ({ players }) => {
  const email = 'maya.featherstonehaugh.lind@riversidesquashclub.example.com';
  const [maya] = await players({ name: 'Maya Lind', email });
  await maya.record('Uncle Ray');
  return maya;
};

export default {
  player: playerWithLongAddress,
  stops: {
    ConfirmEmailOffer: tapping('Hide this offer'),
    ConfirmEmailScreen: tapping(/^Confirm your e-mail/, 'Send code'),
    'ConfirmEmailScreen, with a code': tapping('Send code', 'This server sends no e-mail'),
    ChangeEmailScreen: tapping('Use another address', 'Send code', 'E-mail is required.'),
    'ChangeEmailScreen, with a code': inOrder(
      typing('New e-mail', 'maya@example.com'),
      typing('Current password', moves.PASSWORD),
      tapping('Send code', 'Send another code'),
    ),
    ChangePasswordScreen: tapping('Back', 'Settings', 'Change password', 'At least 8 characters.'),
    SignOutSheet: inOrder(
      tapping('Back', 'Home', 'Record match'),
      loseSignal,
      phone => moves.recordMatch(phone, { guest: 'Aunt Bea', score: [3, 0] }),
      tapping('Back', 'Settings', /^Sign out/, 'Discard and sign out'),
    ),
  },
};
