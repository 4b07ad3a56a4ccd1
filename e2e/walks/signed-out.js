import * as moves from '../support/moves.js';
import { inOrder, tapping, typing } from '../support/steps.js';

export default {
  stops: {
    SignInScreen: moves.atSignIn,
    'SignInScreen, with errors': tapping('Create account', /is required/),
    PrivacyScreen: tapping('Privacy', 'What is stored'),
    'SignInScreen, signing in': tapping('Back', 'Sign in', 'Reset password'),
    ResetPasswordScreen: tapping('Reset password', 'Send code'),
    'ResetPasswordScreen, with a code': inOrder(
      typing('E-mail', 'maya@example.com'),
      tapping('Send code', 'Set password and sign in', /^Enter the 8-digit code/),
    ),
  },
};
