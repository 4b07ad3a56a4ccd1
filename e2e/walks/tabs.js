import { busyPlayer, LONG_VENUE } from '../support/busy-player.js';
import { inOrder, tapping, typing } from '../support/steps.js';

export default {
  player: busyPlayer,
  stops: {
    VenuesScreen: tapping('Venues', LONG_VENUE),
    AddVenueScreen: inOrder(
      tapping('Add venue', 'Save venue'),
      typing('Name', 'riverside squashclub'),
      typing('City', 'Leeds'),
    ),
    SimilarVenuesSheet: tapping('Save venue', 'Save anyway'),
    StatisticsScreen: tapping('Use the listed venue', 'Statistics', 'Head-to-head'),
    CommunityScreen: tapping('Community', 'Egypt'),
    SettingsScreen: tapping('Settings', 'Delete account'),
    ProfileScreen: tapping(/Edit profile$/, 'Save profile'),
    BlockedScreen: tapping('Back', /^Blocked players/, 'Unblock Stan Ger'),
    FeedbackScreen: tapping('Back', /^Feedback/, 'Send feedback', 'Message is required.'),
    DeleteAccountScreen: tapping('Back', 'Delete account', 'What others keep'),
    ConfirmDeletion: tapping('Delete my account', 'Keep my account'),
  },
};
