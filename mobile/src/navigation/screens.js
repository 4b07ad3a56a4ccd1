import { selectPlayerId, selectProfile } from '../data/session/sessionSlice';
import ResetPasswordScreen from '../features/account/screens/ResetPasswordScreen';
import SignInScreen from '../features/account/screens/SignInScreen';
import PrivacyScreen from '../features/settings/screens/PrivacyScreen';
import { laterScreen } from './laterScreen';
import TabsNavigator from './TabsNavigator';

// The stages of a sign-in at which a screen can be shown. A newcomer has no profile yet.
const SIGNED_OUT = ['signedOut'];
const NEWCOMER = ['newcomer'];
const PLAYER = ['player'];
const SIGNED_IN = [...NEWCOMER, ...PLAYER];
const ANYONE = [...SIGNED_OUT, ...SIGNED_IN];

const screen = (name, stages, path, component) => ({ name, stages, path, component });

/** Every screen of the stack. A stage begins at the first of its screens. */
export const SCREENS = [
  screen('SignIn', SIGNED_OUT, 'sign-in', SignInScreen),
  screen('ResetPassword', SIGNED_OUT, 'reset-password', ResetPasswordScreen),

  screen('ProfileSetup', NEWCOMER, 'welcome', laterScreen('Profile', { root: true })),

  screen('Tabs', PLAYER, '', TabsNavigator),
  screen('RecordMatch', PLAYER, 'record', laterScreen('RecordMatch')),
  screen('MatchDetail', PLAYER, 'match/:id', laterScreen('MatchDetail')),
  screen('EditMatch', PLAYER, 'match/:id/edit', laterScreen('EditMatch')),
  screen('SuggestCorrection', PLAYER, 'match/:id/correct', laterScreen('SuggestCorrection')),
  screen('ReviewCorrection', PLAYER, 'match/:id/review', laterScreen('ReviewCorrection')),
  screen('ApproveMany', PLAYER, 'confirm', laterScreen('ApproveMany')),
  screen('SettleTwins', PLAYER, 'recorded-by-both', laterScreen('SettleTwins')),
  screen('Inbox', PLAYER, 'inbox', laterScreen('Inbox')),
  screen('Import', PLAYER, 'import', laterScreen('Import')),
  screen('Guests', PLAYER, 'guests', laterScreen('Guests')),
  screen('Invitation', PLAYER, 'invite', laterScreen('Invitation')),
  screen('EditProfile', PLAYER, 'profile', laterScreen('Profile')),
  screen('ConfirmEmail', PLAYER, 'confirm-email', laterScreen('ConfirmEmail')),
  screen('ChangeEmail', PLAYER, 'change-email', laterScreen('ChangeEmail')),
  screen('ChangePassword', PLAYER, 'change-password', laterScreen('ChangePassword')),
  screen('Blocked', PLAYER, 'blocked', laterScreen('Blocked')),
  screen('Feedback', PLAYER, 'feedback', laterScreen('Feedback')),
  screen('CorrectVenue', PLAYER, 'venues/:id/correct', laterScreen('CorrectVenue')),

  screen('AddVenue', SIGNED_IN, 'add-venue', laterScreen('AddVenue')),
  screen('DeleteAccount', SIGNED_IN, 'delete-account', laterScreen('DeleteAccount')),

  screen('Privacy', ANYONE, 'privacy', PrivacyScreen),
];

export const screensOf = stage => SCREENS.filter(({ stages }) => stages.includes(stage));

export const isShownAt = (stage, screenName) =>
  screensOf(stage).some(({ name }) => name === screenName);

export const selectStage = state => {
  if (!selectPlayerId(state)) return 'signedOut';
  return selectProfile(state) ? 'player' : 'newcomer';
};
