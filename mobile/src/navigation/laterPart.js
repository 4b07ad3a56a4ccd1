// All that sign-in and Home can open without. It is one part, so that no form of a signed-in player
// can be open while any of the app is still to come.

export { default as ChangeEmail } from '../features/account/screens/ChangeEmailScreen';
export { default as ChangePassword } from '../features/account/screens/ChangePasswordScreen';
export { default as ConfirmEmail } from '../features/account/screens/ConfirmEmailScreen';
export { default as DeleteAccount } from '../features/account/screens/DeleteAccountScreen';
export { default as Blocked } from '../features/blocks/screens/BlockedScreen';
export { default as Community } from '../features/community/screens/CommunityScreen';
export { default as ApproveMany } from '../features/confirmation/screens/ApproveManyScreen';
export { default as MatchDetail } from '../features/confirmation/screens/MatchDetailScreen';
export { default as ReviewCorrection } from '../features/confirmation/screens/ReviewCorrectionScreen';
export { default as SettleTwins } from '../features/confirmation/screens/SettleTwinsScreen';
export { default as SuggestCorrection } from '../features/confirmation/screens/SuggestCorrectionScreen';
export { default as Feedback } from '../features/feedback/screens/FeedbackScreen';
export { default as FilterPicker } from '../features/filters/components/FilterPicker';
export { default as Guests } from '../features/guests/screens/GuestsScreen';
export { default as Import } from '../features/imports/screens/ImportScreen';
export { default as Inbox } from '../features/inbox/screens/InboxScreen';
export { default as Invitation } from '../features/invitations/screens/InvitationScreen';
export { default as Profile } from '../features/profile/screens/ProfileScreen';
export { default as EditMatch } from '../features/recording/screens/EditMatchScreen';
export { default as RecordMatch } from '../features/recording/screens/RecordMatchScreen';
export { default as Settings } from '../features/settings/screens/SettingsScreen';
export { default as Statistics } from '../features/statistics/screens/StatisticsScreen';
export { default as AddVenue } from '../features/venues/screens/AddVenueScreen';
export { default as CorrectVenue } from '../features/venues/screens/CorrectVenueScreen';
export { default as Venues } from '../features/venues/screens/VenuesScreen';
