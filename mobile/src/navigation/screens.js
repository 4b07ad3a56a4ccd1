import { selectPlayerId, selectProfile } from '../data/session/sessionSlice';
import ChangeEmailScreen from '../features/account/screens/ChangeEmailScreen';
import ChangePasswordScreen from '../features/account/screens/ChangePasswordScreen';
import ConfirmEmailScreen from '../features/account/screens/ConfirmEmailScreen';
import DeleteAccountScreen from '../features/account/screens/DeleteAccountScreen';
import ResetPasswordScreen from '../features/account/screens/ResetPasswordScreen';
import SignInScreen from '../features/account/screens/SignInScreen';
import BlockedScreen from '../features/blocks/screens/BlockedScreen';
import ApproveManyScreen from '../features/confirmation/screens/ApproveManyScreen';
import MatchDetailScreen from '../features/confirmation/screens/MatchDetailScreen';
import ReviewCorrectionScreen from '../features/confirmation/screens/ReviewCorrectionScreen';
import SettleTwinsScreen from '../features/confirmation/screens/SettleTwinsScreen';
import SuggestCorrectionScreen from '../features/confirmation/screens/SuggestCorrectionScreen';
import FeedbackScreen from '../features/feedback/screens/FeedbackScreen';
import GuestsScreen from '../features/guests/screens/GuestsScreen';
import ImportScreen from '../features/imports/screens/ImportScreen';
import InboxScreen from '../features/inbox/screens/InboxScreen';
import InvitationScreen from '../features/invitations/screens/InvitationScreen';
import ProfileScreen from '../features/profile/screens/ProfileScreen';
import EditMatchScreen from '../features/recording/screens/EditMatchScreen';
import RecordMatchScreen from '../features/recording/screens/RecordMatchScreen';
import PrivacyScreen from '../features/settings/screens/PrivacyScreen';
import AddVenueScreen from '../features/venues/screens/AddVenueScreen';
import CorrectVenueScreen from '../features/venues/screens/CorrectVenueScreen';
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

  screen('ProfileSetup', NEWCOMER, 'welcome', ProfileScreen),

  screen('Tabs', PLAYER, '', TabsNavigator),
  screen('RecordMatch', PLAYER, 'record', RecordMatchScreen),
  screen('MatchDetail', PLAYER, 'match/:id', MatchDetailScreen),
  screen('EditMatch', PLAYER, 'match/:id/edit', EditMatchScreen),
  screen('SuggestCorrection', PLAYER, 'match/:id/correct', SuggestCorrectionScreen),
  screen('ReviewCorrection', PLAYER, 'match/:id/review', ReviewCorrectionScreen),
  screen('ApproveMany', PLAYER, 'confirm', ApproveManyScreen),
  screen('SettleTwins', PLAYER, 'recorded-by-both', SettleTwinsScreen),
  screen('Inbox', PLAYER, 'inbox', InboxScreen),
  screen('Import', PLAYER, 'import', ImportScreen),
  screen('Guests', PLAYER, 'guests', GuestsScreen),
  screen('Invitation', PLAYER, 'invite', InvitationScreen),
  screen('EditProfile', PLAYER, 'profile', ProfileScreen),
  screen('ConfirmEmail', PLAYER, 'confirm-email', ConfirmEmailScreen),
  screen('ChangeEmail', PLAYER, 'change-email', ChangeEmailScreen),
  screen('ChangePassword', PLAYER, 'change-password', ChangePasswordScreen),
  screen('Blocked', PLAYER, 'blocked', BlockedScreen),
  screen('Feedback', PLAYER, 'feedback', FeedbackScreen),
  screen('CorrectVenue', PLAYER, 'venues/:id/correct', CorrectVenueScreen),

  screen('AddVenue', SIGNED_IN, 'add-venue', AddVenueScreen),
  screen('DeleteAccount', SIGNED_IN, 'delete-account', DeleteAccountScreen),

  screen('Privacy', ANYONE, 'privacy', PrivacyScreen),
];

export const screensOf = stage => SCREENS.filter(({ stages }) => stages.includes(stage));

export const isShownAt = (stage, screenName) =>
  screensOf(stage).some(({ name }) => name === screenName);

export const selectStage = state => {
  if (!selectPlayerId(state)) return 'signedOut';
  return selectProfile(state) ? 'player' : 'newcomer';
};
